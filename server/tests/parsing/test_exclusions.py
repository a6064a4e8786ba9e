import pytest

from tests.parsing.strike_rows import format_windows, list_sectors, parse_general_row, parse_row

PASSENGER_SECTORS = "train bus_metro flight ferry taxi_ncc"
ALL_SECTORS = f"{PASSENGER_SECTORS} freight"


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("ESCLUSO SETTORE AEREO E PERSONALE SOC. ATAC DI ROMA", "flight"),
        ("ESCLUSE SOCC. ATAC E COTRAL E TRASPORTO AEREO", "flight"),
        ("ESCUSE AZIENDE FERROVIARIE INTERREGIONALI ED IMPRESE SETTORE TRASPORTO AEREO", "flight"),
        ("ESCLUSO SETTORE TRASPORTO AEREO ORDINANZA MINISTERIALE N. 196T", "flight"),
        ("ADESIONE OS USB - SETTORE AEREO ESCLUSO", "flight"),
        (
            "ESCLUSO PERSONALE AZIENDE CHE SVOLGONO ATTIVITA' FERROVIARIA MERCI E VIAGGIATORI",
            "train",
        ),
        ("ESCLUSI SETTORI FERROVIARIO, APPALTI FERROVIARI, MARITTIMO E CARBURANTI", "train ferry"),
        ("CON ESCLUSIONE DELLE AZIENDE DI TRASPORTO PUBBLICO", "bus_metro"),
        ("ESCLUSO SERVIZIO TRASPORTO PASSEGGERI E ZONE ELETTORALI", PASSENGER_SECTORS),
        ("ESCLUSI SETTORI TRASPORTO PASSEGGERI (AEREO, FERROVIARIO E TPL)", PASSENGER_SECTORS),
        ("AD ESCLUSIONE INTERO SETTORE TRASPORTI*", ALL_SECTORS),
        ("ESCLUSI TUTTI I TIPI DI TRASPORTI, DI TERRA, CIELO E MARE", ALL_SECTORS),
        ("ESCLUSI I TRASPORTI AD ECCEZIONE DI AEREO, TAXI, MERCI E TPL", "train ferry"),
    ],
)
def test_excluded_sectors_have_no_windows(note, expected):
    strike = parse_general_row(note=note)
    assert " ".join(strike.excluded_sectors) == expected
    assert set(list_sectors(strike).split()) == set(ALL_SECTORS.split()) - set(expected.split())


@pytest.mark.parametrize(
    "note",
    [
        "ESCLUSO PERSONALE SOCC. TRENORD, FERROVIE SUD EST E FNM",
        "ESCLUSE VARIE SOCC. TPL CHE UTILIZZANO SERV. FERROVIARIO",
        "ESCLUSO SETTORE APPALTI FERROVIARI E TRASPORTO MERCI SU ROTAIA",
        "ESCLUSI APPALTI FERROVIARI E MARITTIMI",
        "ESCLUSO TRASPORTO MARITTIMO DA E PER LE ISOLE",
        "ESCLUSI I VOLI DA E PER L'AEROPORTO DI PALERMO",
        "ESCLUSIONE DELLA REG. SARDEGNA E TPL REG. SICILIA",
        "ESCLUSI SETTORI FERROVIARIO E TPL DELLA REGIONE SICILIA",
        "ESCLUSO TPL (ROMA, MILANO)",
        "ESCLUSO TPL, LIMITATAMENTE ALLA SICILIA",
        "PER LA REGIONE SICILIA ESCLUSO TPL",
        "ESCLUSO SETTORE AEREO DALLE 10 ALLE 14",
        "ESCLUSI I SETTORI INTERESSATI DA ASTENSIONI PRECEDENTEMENTE PROCLAMATE",
        "ADESIONE DELLA O.S. CUB TRASPORTI CON ECCEZIONE DEL COMPARTO AEREO",
        "REVOCATA L'ESCLUSIONE DEL SETTORE AEREO",
        "ESCLUSIVAMENTE SETTORE AEREO",
    ],
)
def test_excluding_part_of_a_sector_keeps_the_sector(note):
    strike = parse_general_row(note=note)
    assert (strike.excluded_sectors, list_sectors(strike)) == ((), ALL_SECTORS)


@pytest.mark.parametrize(
    "fields",
    [
        {"staff": "SCIOPERO GENERALE CON ESCLUSIONE DEL SETTORE FERROVIARIO"},
        {"hours": "INTERA GIORNATA - ESCLUSO SETTORE FERROVIARIO"},
        {"hours": "24 ORE; FERROVIARIO 9-17", "note": "ESCLUSO SETTORE FERROVIARIO"},
    ],
)
def test_exclusion_in_any_field_overrides_the_hours(fields):
    assert list_sectors(parse_general_row(**fields)) == "bus_metro flight ferry taxi_ncc freight"


def test_clause_after_an_exclusion_is_not_excluded():
    strike = parse_general_row(
        "24 ORE ESCLUSO AEREO, FERROVIARIO DALLE 21 DEL 9/6 ALLE 21 DEL 10/6"
    )
    assert strike.excluded_sectors == ("flight",)
    assert format_windows(strike, "train") == "9 21:00-10 21:00"


def test_passenger_exclusion_inside_a_clause_applies_to_that_sector():
    strike = parse_general_row("24 ORE; MARITTIMO 24 ORE ESCLUSO TRASPORTO PASSEGGERI")
    assert strike.excluded_sectors == ("ferry",)


def test_single_sector_row_never_excludes_its_own_sector():
    strike = parse_row(note="ESCLUSO TPL")
    assert (strike.excluded_sectors, list_sectors(strike)) == ((), "bus_metro")
