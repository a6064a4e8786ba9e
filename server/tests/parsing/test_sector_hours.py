"""The hours of rows with several sectors, listed on 10 June."""

import pytest

from tests.parsing.strike_rows import RAIL_STAFF, format_windows, parse_general_row, parse_row

ALL_DAY, UNSPECIFIED = "all_day 10", "unspecified 10"


def format_main_sectors(strike):
    return tuple(format_windows(strike, sector) for sector in ("train", "bus_metro", "flight"))


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("INTERA GIORNATA", (ALL_DAY, ALL_DAY, ALL_DAY)),
        (
            "INTERA GIORNATA - FERROV. DA 21.00 DEL 9/6 A 21.00 DEL 10/6; TPL 4 ORE",
            ("9 21:00-10 21:00", UNSPECIFIED, ALL_DAY),
        ),
        ("AEREO: 4 ORE: 10-14 - TPL: 9-13", (UNSPECIFIED, "10 09:00-13:00", "10 10:00-14:00")),
        ("4 ORE: FERROVIARIO 9-13", ("10 09:00-13:00", UNSPECIFIED, UNSPECIFIED)),
        ("24 ORE: 0-23 - AEREO 10-14", ("10 00:00-23:00", "10 00:00-23:00", "10 10:00-14:00")),
        ("24 ORE - FERROVIARIO E AUTOSTRADE: 0 ORE", (UNSPECIFIED, ALL_DAY, ALL_DAY)),
        (
            "24 ORE: FERROVIARIO 9-17 - SETTORE TRASPORTI ULTIME 4 ORE DEL TURNO",
            ("10 09:00-17:00", UNSPECIFIED, UNSPECIFIED),
        ),
        ("TPL 9-13; ALTRI SETTORI INTERA GIORNATA", (ALL_DAY, "10 09:00-13:00", ALL_DAY)),
    ],
)
def test_sector_takes_its_own_clause_or_the_opening_one(hours, expected):
    assert format_main_sectors(parse_general_row(hours)) == expected


@pytest.mark.parametrize(
    "clause",
    [
        "AEREO, TPL: 9-13",
        "SETTORE TRASPORTO AEREO E *TPL 4 ORE DALLE 9 ALLE 13",
        "AEREO - T.P.L.: 9-13",
        "TRASP. AEREO/TRASPORTO PUBBLICO LOCALE 9-13",
        "DALLE 9 ALLE 13 PER AEREO E TPL",
        "9-13 PER IL TPL, 9-13 PER IL SETTORE AEREO",
    ],
)
def test_shared_heading(clause):
    strike = parse_general_row(f"24 ORE; {clause}")
    assert format_main_sectors(strike) == (ALL_DAY, "10 09:00-13:00", "10 09:00-13:00")


@pytest.mark.parametrize(
    "clause",
    [
        "AUTOSTRADE: DALLE 22.00 DEL 9/6 ALLE 22.00 DEL 10/6",
        "APPALTI FERROVIARI 9-13",
        "TRASP. MERCI SU ROTAIA: DALLE 21.00 DEL 9/6 ALLE 21.00 DEL 10/6",
        "TRENITALIA 9-17",
        "TPL ROMA 9-13",
        "AEREO - SOGAER 4 ORE: 10-14",
        "AEREO 12-16 LIMITATAMENTE A CATANIA",
        "UNA CATEGORIA NUOVA 9-13",
    ],
)
def test_clause_for_part_of_a_sector_keeps_the_opening_clause(clause):
    strike = parse_general_row(f"INTERA GIORNATA: {clause}")
    assert format_main_sectors(strike) == (ALL_DAY, ALL_DAY, ALL_DAY)


@pytest.mark.parametrize("heading", ["FERROIARIO", "FERRVIARIO", "FEROVIARIO", "FERROVAIRIO"])
def test_misspelled_heading_keeps_the_evening_before(heading):
    strike = parse_general_row(f"24 ORE; AEREO 10-14; {heading} 21 DEL 9/6 - 21 DEL 10/6")
    assert format_main_sectors(strike) == ("9 21:00-10 21:00", ALL_DAY, "10 10:00-14:00")


def test_rail_freight_clause_adds_to_the_freight_windows():
    strike = parse_general_row("24 ORE - MERCI SU ROTAIA: DALLE 21 DEL 9/6 ALLE 21 DEL 10/6")
    assert format_windows(strike, "freight") == f"9 21:00-10 21:00, {ALL_DAY}"


def test_clause_continues_after_a_dash():
    hours = "4 ORE; MARITTIMO: ISOLE MAGGIORI 24 ORE DA 1/2 ORA PRIMA - ISOLE MINORI 0-24; TPL 9-13"
    strike = parse_general_row(hours)
    assert (format_windows(strike, "ferry"), format_windows(strike, "train")) == (
        ALL_DAY,
        UNSPECIFIED,
    )


def test_opening_clause_under_an_unknown_heading_narrows_no_sector():
    strike = parse_general_row("TRNEI 9-17; TPL 9-13")
    assert format_windows(strike, "flight") == f"{UNSPECIFIED}, 10 09:00-17:00"


@pytest.mark.parametrize(
    "hours",
    [
        "10/6 FERROVIARIO 8 ORE: 9-17 - 11/6 TPL E MARITTIMO 4 ORE - 12/6 AEREO: 4 ORE: 10-14",
        "10/6: FERROVIARIO 9-17 - 11/6: MARITTIMO 4 ORE; TPL 4 ORE - 12/6: AEREO 10-14",
        "10/6 FERROVIARIO 9-17, 11/6 TPL 4 ORE 12/6 AEREO 10-14",
        "FERROVIARIO 9-17 DEL 10/6, TPL 4 ORE DELL'11/6, AEREO 10-14 DEL 12/6",
        "FERROVIARIO 10/6 9-17; TPL 11/6 4 ORE; AEREO 4 ORE IL 12/6: 10-14",
    ],
)
def test_sectors_on_different_days(hours):
    expected = ("10 09:00-17:00", "unspecified 11", "12 10:00-14:00")
    assert format_main_sectors(parse_general_row(hours)) == expected


def test_date_between_two_clauses_counts_for_both():
    strike = parse_general_row("TPL 4 ORE 11/6 AEREO 10-14")
    assert format_main_sectors(strike)[1:] == (
        "unspecified 10-11",
        "10 10:00-14:00, 11 10:00-14:00",
    )


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ("8 ORE: TRENITALIA 9-17; TRENORD 10-18", "10 09:00-18:00"),
        ("TRASPORTO PASSEGGERI 8 ORE: 9-17; TRASPORTO MERCI 24 ORE", "10 09:00-17:00"),
        ("8 ORE: 9-17 - APPALTI FERROVIARI: INTERO TURNO", "10 09:00-17:00"),
        ("8 ORE: 9-17 - SETTORE FERROVIARIO 10-18", "10 09:00-18:00"),
        ("24 ORE - TRENORD 9-17", ALL_DAY),
        ("TRASPORTO MERCI SU ROTAIA 9-17", UNSPECIFIED),
    ],
)
def test_train_hours_of_a_rail_strike(hours, expected):
    assert format_windows(parse_row(hours, sector="Ferroviario"), "train") == expected


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("*PER TPL SOCC. GTT, FER.ADR. SANGRITANA - TUA, EAV", ("abruzzo", "campania", "piemonte")),
        ("ESCLUSA SOC. FER. SUD EST - PER TPL SOCC. TFT", ("toscana",)),
        ("PER TPL SAD - ESCLUSA SOC. TRENITALIA CALABRIA", ("trentino-alto-adige",)),
        ("PER TPL SOCC. GTT, FERROVIA NUOVA", None),
        ("PER TPL VARIE SOCC. TPL CHE UTILIZZANO SERV. FERROVIARIO", None),
        ("", None),
    ],
)
def test_local_transit_in_a_rail_strike_covers_local_railways_only(note, expected):
    hours = "FERROVIARIO 9-17; *TPL: INTERA PRESTAZIONE"
    strike = parse_row(hours, sector="Plurisettoriale", staff=RAIL_STAFF, note=note)
    assert [(each.sector, each.is_local_rail_only, each.regions) for each in strike.windows] == [
        ("train", False, None),
        ("bus_metro", True, expected),
    ]


def test_local_railways_named_only_in_the_note_take_the_opening_clause():
    strike = parse_row("9-17", sector="Plurisettoriale", staff=RAIL_STAFF, note="PER TPL SOCC. GTT")
    assert format_windows(strike) == "10 09:00-17:00"


def test_local_transit_in_a_general_strike_is_not_limited_to_railways():
    strike = parse_general_row("FERROVIARIO 9-17; TPL 24 ORE")
    assert {window.is_local_rail_only for window in strike.windows} == {False}
