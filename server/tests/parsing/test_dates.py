from datetime import date

import pytest

from paletta.parsing.listed_dates import parse_listed_date
from tests.parsing.strike_rows import format_windows, parse_row


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("09/06/2026", date(2026, 6, 9)),
        (" 9/6/2026 ", date(2026, 6, 9)),
        ("31/02/2026", None),
        ("31/12/9999", None),
        ("2026-06-09", None),
        ("", None),
    ],
)
def test_listed_date(text, expected):
    assert parse_listed_date(text) == expected


@pytest.mark.parametrize("end_date", ["09/06/2026", "10/06/2106", "12/06/2027", "", "N.D."])
def test_mistyped_end_date_is_the_start_date(end_date):
    strike = parse_row(end_date=end_date)
    assert (strike.listed_end_date, strike.end_date) == (date(2026, 6, 10), date(2026, 6, 10))


@pytest.mark.parametrize(
    "hours",
    [
        "24 ORE: DALLE 21.00 DEL 10/6 ALLE 21.00 DELL'11/6",
        "24 ORE: DALLE 21.00 DEL10/06 ALLE ORE 21.00 DEL' 11 /6",
        "21.00 DEL 10/6-21.00 DEL 11/6",
        "DALLE 21 DEL 10 ALLE 21 DELL'11 GIUGNO 2026",
        "DALLE 21.00 DI MERCOLEDÌ 10/6/2026 ALLE 21.00 DI GIOVEDI' 11/6/26",
        "DALLE 21.00 DEL 10/6 ( 24 ORE )",
        "24 ORE: DALLE 21.00 ALLE 21.00",
        "INTERO TURNO ( TRA LE 21.00 DEL 10/6 E LE 21.00 DELL'11/6 )",
    ],
)
def test_spellings_of_a_range_over_two_days(hours):
    assert format_windows(parse_row(hours, end_date="11/06/2026")) == "10 21:00-11 21:00"


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("4 ORE: DALLE 17 ALLE 21", "10 17:00-21:00, 11 17:00-21:00, 12 17:00-21:00"),
        ("DAL 10 AL 12/6 DALLE 8 ALLE 22", "10 08:00-22:00, 11 08:00-22:00, 12 08:00-22:00"),
        ("DALLE 8 ALLE 22 DEL 10/6 E DEL 12/6", "10 08:00-22:00, 12 08:00-22:00"),
        ("10/6 14 ORE: 8.00-22.00 / 12/6 12 ORE: 8.00-20.00", "10 08:00-22:00, 12 08:00-20:00"),
        ("10/6 8-22 12/6 8-20", "10 08:00-22:00, 12 08:00-20:00"),
        ("57 ORE: DALLE 9.00 ALLE 18.00", "10 09:00-12 18:00"),
        ("INTERO TURNO DI LAVORO DAL 10 AL 12/6", "all_day 10-12"),
        ("10 E 12/6 INTERA PRESTAZIONE", "all_day 10, all_day 12"),
        ("72 ORE", "all_day 10-12"),
        ("24 ORE", "unspecified 10-12"),
        ("DAL 10/6 AD OLTRANZA", "unspecified 10-12"),
        (
            "11/6 INTERA PRESTAZIONE; 10,12 E 13/6 CON MODALITA' TERRITORIALI",
            "unspecified 10, all_day 11, unspecified 12-13",
        ),
    ],
)
def test_row_listed_on_three_days(hours, expected):
    assert format_windows(parse_row(hours, end_date="12/06/2026")) == expected


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("DALLE 21 DEL 9/6 ALLE 21 DEL 10/6", "9 21:00-10 21:00"),
        ("DALLE 21 DEL GIORNO PRECEDENTE ALLE 21", "9 21:00-10 21:00"),
        ("DALLE 21 ALLE 21 DEL 10/6", "9 21:00-10 21:00"),
        ("10/6 8-22 - 17/6 8-22", "10 08:00-22:00, 17 08:00-22:00"),
        ("48 ORE", "unspecified 10-11"),
    ],
)
def test_text_extends_beyond_the_listed_day(hours, expected):
    assert format_windows(parse_row(hours)) == expected


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("DALLE 03.00 DEL 10/9 ALLE 02.00 DELL'11/9", "unspecified 10"),
        ("DALLE 9 ALLE 13 DEL 18/6", "unspecified 10"),
        ("DALLE 9 ALLE 13 DEL 10/6/2025", "unspecified 10"),
        ("INTERA GIORNATA DEL 31/6", "unspecified 10"),
        ("DALLE 21 DEL 9/6 ALLE 21 DEL 10/7", "unspecified 9-10"),
        ("DALLE 21 DEL 10/6 ALLE 21 DEL 10/6", "unspecified 10"),
        ("DALLE 9 ALLE 13 DEL 12/6", "unspecified 10, 12 09:00-13:00"),
        ("24 ORE: DALLE 21 DEL 9/6 ALLE 2 DEL 10/6", "unspecified 9-10, 9 21:00-10 02:00"),
        ("24 ORE: DALLE 21.00 ALLE 21.00", "unspecified 9-11"),
        ("DALLE 9 DEL 10/6 ALLE 21 EL 11/6", "unspecified 10-11, 10 09:00-21:00"),
    ],
)
def test_mistyped_or_ambiguous_date_widens_the_answer(hours, expected):
    assert format_windows(parse_row(hours)) == expected


def test_daily_ranges_over_a_long_span_become_one_window():
    strike = parse_row("DALLE 9 ALLE 13", end_date="20/12/2026")
    assert [(window.precision, window.end.date()) for window in strike.windows] == [
        ("unspecified", date(2026, 12, 21))
    ]


@pytest.mark.parametrize(
    ("start_date", "hours", "expected"),
    [
        (
            "01/01/2027",
            "21 DEL 31/12 - 21 DELL'1/1",
            "2026-12-31T21:00+01:00 2027-01-01T21:00+01:00",
        ),
        (
            "31/12/2026",
            "21 DEL 31/12 - 21 DELL'1/1",
            "2026-12-31T21:00+01:00 2027-01-01T21:00+01:00",
        ),
        (
            "01/03/2028",
            "21 DEL 29/2 - 21 DELL'1/3",
            "2028-02-29T21:00+01:00 2028-03-01T21:00+01:00",
        ),
        ("29/03/2026", "24 ORE", "2026-03-29T00:00+01:00 2026-03-30T00:00+02:00"),
        ("29/03/2026", "DALLE 2.30 ALLE 6.00", "2026-03-29T03:00+02:00 2026-03-29T06:00+02:00"),
        ("28/03/2026", "DALLE 3.00 ALLE 2.00", "2026-03-28T03:00+01:00 2026-03-29T03:00+02:00"),
        ("25/10/2026", "24 ORE", "2026-10-25T00:00+02:00 2026-10-26T00:00+01:00"),
        ("24/10/2026", "DALLE 22.00 ALLE 2.30", "2026-10-24T22:00+02:00 2026-10-25T02:30+01:00"),
        ("24/10/2026", "23 ORE: 3.00-2.00", "2026-10-24T03:00+02:00 2026-10-25T02:00+02:00"),
    ],
)
def test_year_and_daylight_saving_boundaries(start_date, hours, expected):
    (window,) = parse_row(hours, start_date).windows
    instants = [each.isoformat(timespec="minutes") for each in (window.start, window.end)]
    assert instants == expected.split()


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("DALLE 21 DEL 9/6 ALLE 20.59 DEL 10/6", (9, "21:00", 10, "20:59")),
        ("DALLE 20.00 ALLE 24.00", (10, "20:00", 10, "24:00")),
        ("24 ORE", (10, None, 10, None)),
        ("MOVIMENTO 0-24; OFFICINE 4 ORE", (10, None, 10, None)),
        ("MOVIMENTO 21 DEL 9/6 - 21 DEL 10/6; OFFICINE 4 ORE", (9, "21:00", 10, None)),
    ],
)
def test_strike_spans_its_windows(hours, expected):
    strike = parse_row(hours)
    span = (strike.start_date.day, strike.start_time, strike.end_date.day, strike.end_time)
    assert span == expected
