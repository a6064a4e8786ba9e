import json
from datetime import date

import pytest
from werkzeug import Response

from paletta.sources.download import Downloader
from paletta.sources.errors import FetchError
from paletta.sources.schools import fetch_school_rows
from tests.support.factories import build_school_date, build_school_strike

DAY = date(2027, 3, 12)
NEXT_DAY = date(2027, 3, 13)


def fetch_rows(source, *strikes):
    source.school_strikes = list(strikes)
    return fetch_school_rows(Downloader(source.get_environment()["SCHOOLS_URL"], 30))


def build_strike_on(*dates):
    return build_school_strike(dateSciopero=list(dates))


@pytest.mark.parametrize(
    ("strike_count", "row_count", "request_count"), [(49, 49, 1), (50, 50, 2), (520, 500, 10)]
)
def test_pages_are_read_until_one_is_short_up_to_ten(
    source, strike_count, row_count, request_count
):
    rows = fetch_rows(source, *map(build_school_strike, range(strike_count)))
    assert (len(rows), len(source.requests)) == (row_count, request_count)


def test_request_asks_for_the_education_sector_as_json(source):
    fetch_rows(source, build_school_strike())
    request = source.requests[0]
    assert (request.args["CompartoId"], request.headers["Accept"]) == ("121", "application/json")


def test_each_date_is_a_row(source):
    rows = fetch_rows(source, build_strike_on(build_school_date(DAY), build_school_date(NEXT_DAY)))
    assert [row.date for row in rows] == [DAY, NEXT_DAY]


def test_repeated_date_is_merged(source):
    second = build_school_date(
        DAY, soggettiCoinvolti="Dirigenti", sigleSindacaliCheIndicono=["ANP"]
    )
    [row] = fetch_rows(source, build_strike_on(build_school_date(DAY), second))
    assert (row.staff, row.unions) == ("Personale docente e ATA, Dirigenti", "COBAS SCUOLA, ANP")


@pytest.mark.parametrize("timestamp", [1804809600000, "1804809600000", 1804806000000])
def test_date_is_a_number_or_a_numeric_string_at_utc_or_rome_midnight(source, timestamp):
    [row] = fetch_rows(source, build_strike_on(build_school_date(NEXT_DAY, data=timestamp)))
    assert row.date == DAY


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("PUBBLICATO", "active"),
        ("REVOCATO", "cancelled"),
        ({"descrizione": " Revocato"}, "cancelled"),
        ({"descrizione": "IN ESAME"}, "active"),
    ],
)
def test_status_is_a_string_or_an_object(source, value, expected):
    [row] = fetch_rows(source, build_school_strike(statoSciopero=value))
    assert row.status == expected


def test_null_text_is_empty(source):
    entry = build_school_date(DAY, soggettiCoinvolti=None, sigleSindacaliCheIndicono=None)
    [row] = fetch_rows(source, build_strike_on(entry))
    assert (row.staff, row.unions) == ("", "")


def test_empty_first_page_fails(source):
    with pytest.raises(FetchError, match="incomplete_list"):
        fetch_rows(source)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("", id="empty body"),
        pytest.param("<html>Manutenzione</html>", id="not JSON"),
        pytest.param('{"items": []}', id="not an array"),
        pytest.param("[" * 100_000, id="deep nesting"),
        pytest.param(json.dumps([build_school_strike()])[:-9], id="truncated"),
        pytest.param(json.dumps([build_school_strike()]).replace("dateS", "s"), id="renamed key"),
        pytest.param(json.dumps([build_strike_on(build_school_date(DAY, data="12/3"))]), id="date"),
        pytest.param(json.dumps([build_strike_on(build_school_date(DAY, data=1e30))]), id="range"),
    ],
)
def test_malformed_body_fails(source, body):
    source.fault = lambda *_: Response(body)
    with pytest.raises(FetchError, match="invalid_format"):
        fetch_rows(source)
