from datetime import date

import pytest

from paletta.domain import Source
from tests.support.factories import build_school_strike


def test_before_the_first_fetch_the_snapshot_is_not_ok(client):
    body = client.get("/schools").json
    assert (body["snapshot"]["ok"], body["strikes"]) == (False, [])


def test_snapshot_names_no_licence(client):
    assert client.get("/schools").json["snapshot"]["licence"] is None


def test_school_strike_has_every_field(refresh, client):
    refresh(Source.SCHOOLS)
    body = client.get("/schools").json
    assert body["strikes"] == [
        {
            "id": "00000000-0000-0000-0000-000000000000_2027-03-10",
            "date": "2027-03-10",
            "unions": "COBAS SCUOLA",
            "scope": "national",
            "region": None,
            "noteIt": "Sciopero nazionale del personale della scuola",
            "staffIt": "Personale docente e ATA",
            "status": "active",
            "affectsClasses": True,
            "fetchedAt": body["snapshot"]["fetchedAt"],
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [("", ["2020-05-04", "2027-03-10"]), ("?since=2027-03-10", ["2027-03-10"])],
)
def test_records_are_listed_by_date_from_since(source, refresh, client, query, expected):
    source.school_strikes = [build_school_strike(1), build_school_strike(2, date(2020, 5, 4))]
    refresh(Source.SCHOOLS)
    strikes = client.get(f"/schools{query}").json["strikes"]
    assert [strike["date"] for strike in strikes] == expected
