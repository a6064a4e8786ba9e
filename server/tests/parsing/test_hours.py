"""The hours of a single-sector row that is listed on 10 June, unless a case says otherwise."""

import pytest

from tests.parsing.strike_rows import format_windows, parse_row


@pytest.mark.parametrize(
    "hours",
    [
        "4 ORE: DALLE 9.00 ALLE 13.00",
        "4 ore: dalle 09:00 alle ore 13,00",
        "4 ORE. DALE 9.00ALLLE13..00",
        "4 ORE: DALLE 9.00 ALLA 13.0",
        "4 ORE: 9-13",
        "4 ORE - 9.00 / 13.00",
        "DA 9.00 A 13.00 DEL 10/6",
        "TRA LE 9 E LE 13",
        "4 ORE DALLE 9.00",
        "4 ORE: LINEE 1-6 DALLE 9 ALLE 13",
        "4 ORE: DALLE 9 ALLE 13 (ART. 2 CO. 7 L. 146/90)",
        "4 ORE: DALLE 9 ALLE 13 (SALVO FASCE ORARIE DI GARANZIA)",
        "4 ORE: DALLE 9 ALLE 13 - SCIOPERO DELLO STRAORDINARIO DAL 5/6 AL 15/6",
    ],
)
def test_spellings_of_one_range(hours):
    assert format_windows(parse_row(hours)) == "10 09:00-13:00"


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("8 ORE: 8.30 - 12.30 E 15.30 - 19.30", "10 08:30-12:30, 10 15:30-19:30"),
        ("8 ORE: 9-13, 15-19", "10 09:00-13:00, 10 15:00-19:00"),
        ("4 ORE: TRIESTE 09.00-13.00/UDINE 17.00-21.00", "10 09:00-13:00, 10 17:00-21:00"),
        ("4 ORE: URBANO 17.30-21.30; EXTRAURBANO 17-21", "10 17:00-21:30"),
        ("4 ORE: SETTORE FERROVIA 18-22 - SETTORE AUTOMOBILISTICO 19-23", "10 18:00-23:00"),
        ("4 ORE: MOVIMENTO 9-13; OFFICINE ULTIME 4 ORE", "unspecified 10, 10 09:00-13:00"),
    ],
)
def test_several_ranges_are_all_kept(hours, expected):
    assert format_windows(parse_row(hours)) == expected


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("4 ORE: DALLE 20.00 ALLE 24.00", "10 20:00-11 00:00"),
        ("4 ORE: DALLE 20.30 ALLE 00.30", "10 20:30-11 00:30"),
        ("4 ORE: DALLE 21.30 ALLE 1.30 DELL'11/6", "10 21:30-11 01:30"),
        ("DALLE 20.00 A FINE SERVIZIO", "10 20:00-11 00:00"),
        ("4 ORE: DALLE 18.00 A FINE SERVIZIO", "10 18:00-11 00:00"),
        ("4 ORE: DALLE 22.30 A TERMINE TURNO", "10 22:30-11 02:30"),
        ("4 ORE: URBANO DALLE 22.00 A FINE SERVIZIO", "10 22:00-11 02:00"),
        (
            "24 ORE: DA INIZIO SERVIZIO ALLE 5.30 E DALLE 20.00 A FINE SERVIZIO",
            "10 00:00-05:30, 10 20:00-11 00:00",
        ),
    ],
)
def test_range_that_reaches_midnight(hours, expected):
    assert format_windows(parse_row(hours)) == expected


@pytest.mark.parametrize(
    "hours",
    [
        "24 ORE",
        "24 ORE VARIE MODALITÀ",
        "INTERA GIORNATA",
        "8 ORE: INTERA PRESTAZIONE/TURNO DEL 10/6",
        "INTERO TURNO PER OGNI TURNO",
        "INTERA GIORNATA LAVORATIVA DEL 10/6 DA INIZIO A FINE SERVIZIO",
    ],
)
def test_all_day_wordings(hours):
    assert format_windows(parse_row(hours)) == "all_day 10"


@pytest.mark.parametrize(
    "hours",
    [
        "",
        "OSR FILT-CGIL/FIT-CISL",
        "4 ORE",
        "4 ORE VARIE MODALITA'",
        "FINO A 24 ORE",
        "PRIME 4 ORE DI OGNI TURNO",
        "4 ORE A FINE SERVIZIO",
        "MEZZO TURNO DI LAVORO",
        "DALLE 9.00",
        "FINO ALLE 13.00",
        "4 ORE: DALLE 18.00 A CHIUSURA",
        "24 ORE: DALLE 00.01 ALLE 33.59",
        "4 ORE: DALLE 17.00 ALLE 12.00",
        "4 ORE: DALLE 8.30 DALLE 12.30",
        "24 ORE (FASCE GARANTITE 6-9 E 12-15)",
    ],
)
def test_unknown_or_unreadable_hours_span_the_listed_day(hours):
    assert format_windows(parse_row(hours)) == "unspecified 10"


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("24 ORE - LIMITATAMENTE AI VOLI DA E PER CATANIA 4 ORE: 12-16", "all_day 10"),
        ("24 ORE - 12-16 LIMITATAMENTE AI VOLI DA E PER CATANIA", "all_day 10"),
        ("24 ORE; CATANIA DALLE 12 ALLE 16", "all_day 10"),
        ("24 ORE: 00.00-23.00 - VOLI DA/PER VENEZIA 4 ORE: 10-14", "10 00:00-23:00"),
        ("4 ORE - LIMITATAMENTE A CATANIA 12-16", "unspecified 10, 10 12:00-16:00"),
        ("24 ORE: 12-16 PER I VOLI DA E PER CATANIA", "unspecified 10, 10 12:00-16:00"),
    ],
)
def test_range_for_one_place_never_narrows_the_main_clause(hours, expected):
    assert format_windows(parse_row(hours, sector="Aereo"), "flight") == expected


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("4 ORE: DALLE 9.00 ALLE 13.00", 4),
        ("4 ORE: URBANO DALLE 9.00 ALLE 13.00", 4),
        ("ULTIME 2 ORE DEL TURNO", 2),
        ("3 ORE E 30': DALLE 20.30 ALLE 24.00", 3.5),
        ("1 ORA E MEZZA", 1.5),
        ("3,5 ORE", 3.5),
        ("45 MINUTI", 0.75),
        ("0 ORE", None),
        ("INTERA GIORNATA", None),
        ("DALLE 9.00 ALLE 13.00", None),
    ],
)
def test_duration_is_the_stated_one(hours, expected):
    assert [window.duration_hours for window in parse_row(hours).windows] == [expected]


def test_hours_in_the_unions_field_are_read():
    strike = parse_row("OSR FILT-CGIL", unions="4 ORE: DALLE 9.00 ALLE 13.00")
    assert format_windows(strike) == "10 09:00-13:00"


def test_unions_field_is_ignored_when_the_hours_field_has_hours():
    assert format_windows(parse_row("24 ORE", unions="4 ORE: 9-13")) == "all_day 10"


def test_times_in_the_note_are_not_windows():
    note = "ASTENSIONE DAL LAVORO STRAORDINARIO DALLE 00.00 DEL 9/6 ALLE 23.59 DEL 12/6"
    assert format_windows(parse_row("4 ORE: 9-13", note=note)) == "10 09:00-13:00"


def test_end_time_cut_off_by_the_field_limit_is_unspecified():
    hours = "MOVIMENTO " * 23 + "DALLE 9.00 ALLE 10"
    assert format_windows(parse_row(f"ADDETTI {hours}")) == "unspecified 10, 10 09:00-10:00"
