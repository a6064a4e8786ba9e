import pytest

from paletta.parsing.location import parse_location


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOC. ENAV AEROPORTO DI NAPOLI", "Naples airport"),
        ("PERSONALE SOC. ENAV APT NAPOLI CAPODICHINO", "Naples airport"),
        ("PERSONALE SOC. ENAV C.A. DI BRINDISI", "Brindisi airport"),
        ("PERSONALE SOC. SWISSPORT DI MILANO LINATE", "Milan Linate airport"),
        ("PERSONALE SOC. ALHA AIRPORT DI FIUMICINO", "Rome Fiumicino airport"),
        ("PERSONALE AEROPORTO ORIO AL SERIO DI BERGAMO", "Bergamo airport"),
        ("PERSONALE AEROPORTO MALPENSA DI MILANO", "Milan Malpensa airport"),
        ("PERSONALE AEROPORTI DI MILANO LINATE E MALPENSA", "Milan Linate and Malpensa airports"),
        ("PERSONALE AEROPORTI DI PISA E FIRENZE", "Pisa and Florence airports"),
    ],
)
def test_airport_has_its_english_name(staff, expected):
    assert parse_location(staff) == expected


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("LAVORATORI SOCC. CULP, TERMINAL MESSINA PRESSO PORTO DI GENOVA", "Port of Genoa"),
        ("LAVORATORI DEI PORTI DI NAPOLI E SALERNO", "Ports of Naples and Salerno"),
        ("PERSONALE PORTO (APPRODI) DI TREMESTIERI (ME)", "Port of Tremestieri"),
        ("PERSONALE SOC. CARONTE E TOURIST AREA STRETTO", "Strait of Messina"),
    ],
)
def test_port_has_its_english_name(staff, expected):
    assert parse_location(staff) == expected


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOC. ATM DI MILANO", "Milan"),
        ("PERSONALE SOC. ENAV ACC ROMA", "Rome"),
        ("PERSONALE SOC. APT DI GORIZIA", "Gorizia"),
        ("PERSONALE SOC. STEAT DI FERMO", "Fermo"),
        ("PERSONALE SOC. ATAM DI REGGIO CALABRIA", "Reggio Calabria"),
        ("PERSONALE SOC. CSP DI CIVITAVECCHIA (RM)", "Civitavecchia"),
        ("PERSONALE SOC. TROTTA BUS COMUNE DI FIUMICINO (RM)", "Fiumicino"),
        ("PERSONALE SOC. MOVIBUS DI S.VITTORE OLONA (MI)", "S. Vittore Olona"),
        ("PERSONALE SOC. ROSSI DI CANOSA DI PUGLIA (BT)", "Canosa di Puglia"),
        ("PERSONALE SOC. ROSSI DI MASSA LUBRENSE (NA)", "Massa Lubrense"),
        ("PERSONALE SOC. NET DI MONZA E TREZZO SULL'ADDA", "Monza and Trezzo sull'Adda"),
        ("ADDETTI AL SERVIZIO TAXI TERRITORIO COMUNALE DI ROMA CAPITALE", "Rome"),
    ],
)
def test_town_has_its_english_name(staff, expected):
    assert parse_location(staff) == expected


@pytest.mark.parametrize(
    "staff",
    [
        "PERSONALE SOC. TRIESTE TRASPORTI",
        "PERSONALE SOC. AUTOLINEE TOSCANE PROVINCIA DI PISA",
        "PERSONALE SOC. RFI DOIT ROMA",
        "PERSONALE SOC. TRENITALIA DBR FRIULI VENEZIA GIULIA",
        "PERSONALE SOC. TRENITALIA PIEMONTE E VALLE D'AOSTA",
        "PERSONALE SOC. CFP DI BOLOGNA OPERANTE NELLA REGIONE VENETO",
        "PERSONALE SOC. ROSSI DI BOLZANO, MERANO, BRENNERO E SAN CANDIDO",
        "PERSONALE SOC. ENAV ESCLUSO AEROPORTO DI NAPOLI",
        "LAVORATORI COMPARTO AEREO E INDOTTO AEROPORTI",
        "FERMO NAZIONALE SERVIZIO TAXI",
    ],
)
def test_text_that_is_not_limited_to_a_few_places_has_no_location(staff):
    assert parse_location(staff) is None
