import pytest

from paletta.domain import StaffGroup
from paletta.parsing.companies import parse_companies
from paletta.parsing.phrases import load_table
from paletta.parsing.staff_group import parse_staff_group

AIR = "Aereo"
RAIL = "Ferroviario"
LOCAL = "Trasporto pubblico locale"


@pytest.mark.parametrize(
    ("staff", "sector", "expected"),
    [
        ("PERSONALE DI MACCHINA E DI BORDO GRUPPO FSI", RAIL, StaffGroup.CREW),
        ("OPERATORI DI ESERCIZIO SOC. FSE DI BARI", LOCAL, StaffGroup.CREW),
        ("ASSISTENTI DI VOLO SOC. VUELING", AIR, StaffGroup.CREW),
        ("PERSONALE DI TERRA COMPAGNIA AEREA KLM", AIR, StaffGroup.GROUND_HANDLING),
        ("PERSONALE ADDETTO ALLA SECURITY DELLA SOC. SEA", AIR, StaffGroup.SECURITY),
        ("PERSONALE SOC. RFI DOIT ROMA", RAIL, StaffGroup.MAINTENANCE),
        ("PERSONALE SOC. TRENITALIA MANUTENZIONE E PULIZIA", RAIL, StaffGroup.MAINTENANCE),
        ("PERSONALE UFFICI SOC. TRENITALIA", RAIL, StaffGroup.OFFICE),
    ],
)
def test_role_in_the_text_gives_the_group(staff, sector, expected):
    assert parse_staff_group(staff, sector) == expected


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOC. ENAV APT NAPOLI", StaffGroup.AIR_TRAFFIC_CONTROL),
        ("PERSONALE SOC. TECHNO SKY - GRUPPO ENAV", StaffGroup.MAINTENANCE),
        ("PERSONALE SOC. SWISSPORT ITALIA DI MILANO LINATE", StaffGroup.GROUND_HANDLING),
        ("PERSONALE SOC. ASC HANDLING AEROPORTO DI CATANIA", StaffGroup.GROUND_HANDLING),
        ("PERSONALE SOC. ITALPOL AEROPORTO DI MALPENSA T1", StaffGroup.SECURITY),
        ("PERSONALE SOC. GATE GOURMET ITALIA", StaffGroup.CONTRACTOR),
    ],
)
def test_company_with_one_trade_gives_the_group(staff, expected):
    assert parse_staff_group(staff, AIR) == expected


@pytest.mark.parametrize(
    ("staff", "sector"),
    [
        ("PERSONALE MANUTENZIONE SOC. ROSSI", "Appalti ferroviari"),
        ("PERSONALE SOC. GLOSER IN APPALTO", LOCAL),
        ("PERSONALE SOC. AUTOFFICINA POMPONI OPERANTE PRESSO ATAC", LOCAL),
        ("PERSONALE SOC. GAMBA PULIZIA SU NAVI E UFFICI DELLA SOC. CAREMAR", "Marittimo"),
    ],
)
def test_staff_of_a_supplier_are_contractors(staff, sector):
    assert parse_staff_group(staff, sector) == StaffGroup.CONTRACTOR


@pytest.mark.parametrize(
    ("staff", "sector"),
    [
        ("PERSONALE SOC. ATAC DI ROMA", LOCAL),
        ("PERSONALE SOC. AUTOLINEE RIVA DI VASTO (CH)", LOCAL),
        ("PERSONALE AZIENDE TPL DELLA REGIONE CAMPANIA", LOCAL),
        ("PERSONALE DELLE IMPRESE FERROVIARIE", RAIL),
        ("PERSONALE SOCC. SACAL E SACAL GH", AIR),
        ("SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE", "Generale"),
    ],
)
def test_text_with_no_restriction_is_all_staff(staff, sector):
    assert parse_staff_group(staff, sector) == StaffGroup.ALL_STAFF


@pytest.mark.parametrize(
    ("staff", "sector"),
    [
        ("PERSONALE SOC. ATAC DI ROMA DEPOSITO MAGLIANA", LOCAL),
        ("PERSONALE DIVISIONE TRASPORTO FERROVIARIO SOC. EAV", LOCAL),
        ("PERSONALE SOC. ANM DI NAPOLI (ESCLUSO PERSONALE MACCHINISTA)", LOCAL),
        ("PERSONALE NON VIAGGIANTE SOC. AMT", LOCAL),
        ("PERSONALE SOC. RFI SETTORE CIRCOLAZIONE", RAIL),
        ("PERSONALE AUTISTI SOC. SEA", AIR),
        ("PERSONALE SOC. ENAV COMPARTO FPDIM", AIR),
    ],
)
def test_subset_that_fits_no_group_is_unknown(staff, sector):
    assert parse_staff_group(staff, sector) == StaffGroup.UNKNOWN


@pytest.mark.parametrize(
    ("staff", "sector"),
    [
        ("PERSONALE SOC. RFI SETTORE CIRCOLAZIONE E SETTORE UFFICI", RAIL),
        ("PERSONALE GRUPPO FSI, TRENORD E DITTE IN APPALTO", RAIL),
        ("PERSONALE DI TERRA E DI VOLO SOC. ITA AIRWAYS", AIR),
        ("PERSONALE SOC. TOSCANA AEROPORTI E HANDLING", AIR),
    ],
)
def test_mix_of_groups_is_unknown(staff, sector):
    assert parse_staff_group(staff, sector) == StaffGroup.UNKNOWN


@pytest.mark.parametrize("staff", ["", "OSR UGL FERROVIE"])
def test_text_that_names_no_workers_is_unknown(staff):
    assert parse_staff_group(staff, RAIL) == StaffGroup.UNKNOWN


def test_companies_with_one_trade_are_listed_by_display_name():
    sections = load_table("staff_groups.toml")["companies"].values()
    names = [name for section in sections for name in section]
    assert [parse_companies(f"SOC. {name}")[0] for name in names] == names
