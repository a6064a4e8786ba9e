from datetime import date
from unittest.mock import ANY

import pytest

from paletta.ingest.identity import hash_row
from tests.support.factories import CANCELLED, build_row


def test_before_the_first_fetch_the_snapshot_is_not_ok(client):
    response = client.get("/strikes")
    assert response.status_code == 200
    assert response.json == {
        "cursor": 0,
        "strikes": [],
        "snapshot": {
            "source": "transport",
            "listDate": None,
            "fetchedAt": None,
            "ok": False,
            "error": "not_fetched",
            "sourceName": "Ministry of Infrastructure and Transport",
            "sourceUrl": "https://scioperi.mit.gov.it/scioperi",
            "licence": {
                "name": "CC BY 3.0 IT",
                "url": "https://creativecommons.org/licenses/by/3.0/it/",
            },
        },
    }


def test_strike_has_every_field(import_rows):
    row = build_row(staff="PERSONALE VIAGGIANTE SOC. ANM DI NAPOLI", note="ADESIONE USB")
    assert import_rows([row]) == [
        {
            "id": hash_row(row),
            "sector": "bus_metro",
            "isGeneralStrike": False,
            "company": "ANM",
            "companies": ["ANM"],
            "staffGroup": "crew",
            "location": "Naples",
            "startDate": "2027-03-20",
            "endDate": "2027-03-20",
            "startTime": "11:00",
            "endTime": "15:00",
            "scope": "local",
            "region": "campania",
            "province": "NA",
            "affectedAreas": [{"region": "campania", "province": "NA"}],
            "sectorHours": [
                {
                    "sector": "bus_metro",
                    "from": "2027-03-20T11:00:00+01:00",
                    "to": "2027-03-20T15:00:00+01:00",
                    "precision": "exact",
                    "durationHours": 4,
                    "isLocalRailOnly": False,
                    "regions": None,
                }
            ],
            "excludedSectors": [],
            "isVirtual": False,
            "hasMinistryOrder": False,
            "status": "active",
            "staffIt": row.staff,
            "hoursIt": row.hours,
            "noteIt": "ADESIONE USB",
            "unions": row.unions,
            "firstSeen": ANY,
            "lastSeen": ANY,
        }
    ]


def test_windows_keep_the_rome_offset_across_a_daylight_saving_change(import_rows):
    [strike] = import_rows([build_row(day="28/03/2027", hours="24 ORE")])
    [window] = strike["sectorHours"]
    assert window["from"] == "2027-03-28T00:00:00+01:00"
    assert window["to"] == "2027-03-29T00:00:00+02:00"


def test_excluded_sectors_are_listed(import_rows):
    [strike] = import_rows([build_row(sector="Generale", note="ESCLUSO IL SETTORE AEREO")])
    assert strike["excludedSectors"] == ["flight"]


@pytest.mark.parametrize(
    ("query", "expected_days"),
    [("", [19, 20, 25]), ("?since=2027-03-20", [20, 25]), ("?since=0001-01-01", [18, 19, 20, 25])],
)
def test_strikes_of_any_status_are_listed_by_date_from_since(
    import_rows, client, query, expected_days
):
    rows = [build_row(number, day=f"{number}/03/2027") for number in (25, 18, 19)]
    import_rows([*rows, build_row(day="20/03/2027", status=CANCELLED)], date(2027, 3, 20))
    strikes = client.get(f"/strikes{query}").json["strikes"]
    assert [int(strike["startDate"][-2:]) for strike in strikes] == expected_days


def test_cursor_is_that_of_the_change_log(import_rows, client):
    import_rows([])
    import_rows([build_row()])
    assert client.get("/strikes").json["cursor"] == client.get("/changes").json["cursor"] > 0
