from datetime import date

import pytest

from tests.parsing.strike_rows import BUS, GENERAL_STAFF, RAIL_STAFF, list_sectors, parse_row

ALL_SECTORS = "train bus_metro flight ferry taxi_ncc freight"


@pytest.mark.parametrize(
    ("value", "sector", "affected"),
    [
        ("Ferroviario", "train", "train"),
        (BUS, "bus_metro", "bus_metro"),
        ("Aereo", "flight", "flight"),
        ("Marittimo", "ferry", "ferry"),
        ("Taxi", "taxi_ncc", "taxi_ncc"),
        ("Ncc", "taxi_ncc", "taxi_ncc"),
        ("Trasporto merci", "freight", "freight"),
        ("Generale", "general", ALL_SECTORS),
        ("Appalti ferroviari", "other", ""),
        ("Elicotteri", "other", ""),
        ("Circolazione e sicurezza stradale", "other", ""),
        ("Trasporto aereo", "flight", "flight"),
        ("Nuovo settore", "general", ALL_SECTORS),
        ("", "general", ALL_SECTORS),
    ],
)
def test_sector_column(value, sector, affected):
    strike = parse_row(sector=value)
    assert (strike.sector, list_sectors(strike)) == (sector, affected)


@pytest.mark.parametrize(
    ("staff", "hours", "sector", "affected"),
    [
        (RAIL_STAFF, "24 ORE", "train", "train"),
        ("PERSONALE SOCC. GRUPPO FSI, TRENORD, TRENITALIA TPER", "24 ORE", "train", "train"),
        ("IMPRESE FERROVIARIE DI TRASPORTO PASSEGGERI E MERCI", "24 ORE", "train", "train freight"),
        (RAIL_STAFF, "FERROVIARIO E TPL 9-17", "train", "train bus_metro"),
        ("ATTIVITA' FERROVIARIE, MARITTIMO ED AEREO", "24 ORE", "general", "train flight ferry"),
        ("PERSONALE FERROVIARIO E DELLA LOGISTICA", "24 ORE", "general", "train freight"),
        ("SOCC. TRASPORTO PUBBLICO PROVINCIA DI BOLZANO", "24 ORE", "general", "bus_metro"),
        ("PERSONALE SETTORE TRASPORTI", "24 ORE", "general", ALL_SECTORS),
        ("PERSONALE DIPENDENTE", "AEREO 10-14", "general", "flight"),
        (GENERAL_STAFF, "4 ORE: FERROVIARIO 9-13; TPL 4 ORE", "general", "train bus_metro"),
        (GENERAL_STAFF, "24 ORE; AUTOSTRADE 9-13", "general", ALL_SECTORS),
        ("SCIOPERO GENERALE AREA INDUSTRIALE", "8 ORE", "general", ALL_SECTORS),
        ("ADDETTI ALLA RISTORAZIONE COLLETTIVA", "24 ORE", "other", ""),
        ("PERSONALE APPALTI FERROVIARI", "24 ORE", "other", ""),
    ],
)
def test_multi_sector_row_affects_the_sectors_that_it_names(staff, hours, sector, affected):
    strike = parse_row(hours, sector="Plurisettoriale", staff=staff)
    assert (strike.sector, list_sectors(strike)) == (sector, affected)


def test_excluded_sector_is_not_a_named_sector():
    staff = f"{GENERAL_STAFF} CON ESCLUSIONE DEL SETTORE DEL TRASPORTO AEREO"
    strike = parse_row(sector="Plurisettoriale", staff=staff)
    assert list_sectors(strike) == "train bus_metro ferry taxi_ncc freight"


def test_note_can_list_the_sectors_of_a_multi_sector_row():
    strike = parse_row(sector="Plurisettoriale", note="SETTORI INDUSTRIA, PORTUALI, MARITTIMI")
    assert list_sectors(strike) == "ferry"


@pytest.mark.parametrize(
    ("sector", "staff", "expected"),
    [
        ("Generale", "SCIOPERO DI SOLIDARIETA'", True),
        ("Plurisettoriale", GENERAL_STAFF, True),
        ("Plurisettoriale", "PERSONALE MARITTIMO ED AEREO", False),
        ("Aereo", "SCIOPERO GENERALE PERSONALE HANDLERS", False),
    ],
)
def test_general_strike_flag(sector, staff, expected):
    assert parse_row(sector=sector, staff=staff).is_general_strike is expected


@pytest.mark.parametrize(
    ("staff", "affected"),
    [
        ("PERSONALE DIVISIONE TRASPORTO FERROVIARIO SOC. EAV", "train bus_metro"),
        ("PERSONALE SOC. TRENITALIA DIVISIONE BUSINESS REGIONALE", "train bus_metro"),
        ("MACCHINISTI E CAPITRENO SOC. EAV", "train bus_metro"),
        ("PERSONALE SOC. FERROVIE SUD EST", "bus_metro"),
        ("PERSONALE TRASPORTO FERROVIARIO TOSCANO", "bus_metro"),
        ("PERSONALE AREA FERRO SOC. ANM", "bus_metro"),
    ],
)
def test_railway_division_of_a_local_operator_has_train_windows(staff, affected):
    assert list_sectors(parse_row(staff=staff)) == affected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("In Programma", "active"),
        ("Effettuato", "active"),
        ("Revocato (include le azioni di revoca, sospensione e differimento)", "cancelled"),
        ("REVOCATO", "cancelled"),
        ("In verifica", "active"),
    ],
)
def test_status(status, expected):
    assert parse_row(status=status).status == expected


@pytest.mark.parametrize("field", ["staff", "hours", "note"])
def test_virtual_strike_has_the_listed_dates_and_no_windows(field):
    strike = parse_row(end_date="11/06/2026", **{field: "SCIOPERO VIRTUALE"})
    assert (strike.is_virtual, strike.windows) == (True, ())
    assert (strike.start_date, strike.end_date) == (date(2026, 6, 10), date(2026, 6, 11))


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("ORDINANZA MINISTERIALE N. 198 T DI RIDUZIONE A 4 ORE - DALLE 09.00 ALLE 13.00", True),
        ("ORDINANZA N. 199 T DEL 16/5 DI DIFFERIMENTO AD ALTRA DATA", True),
        ("CONTRO L'ORDINANZA COMUNALE SUL TRAFFICO", False),
        ("ART. 2 CO. 7 L. 146/90", False),
    ],
)
def test_ministry_order_is_flagged_and_changes_nothing_else(note, expected):
    strike = parse_row(note=note)
    assert strike.has_ministry_order is expected
    assert (strike.status, strike.windows) == ("active", parse_row().windows)
