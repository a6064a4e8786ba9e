import pytest

from paletta.parsing.companies import parse_companies
from paletta.parsing.phrases import fold_text, load_table

TABLE = load_table("company_names.toml")
SPELLINGS = [
    (spelling, name)
    for section in TABLE.values()
    for name, spellings in section.items()
    for spelling in (name, *spellings)
]


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOC. ATAC DI ROMA DEPOSITO MAGLIANA", "ATAC"),
        ("PERSONALE SOC. A.T.A.C. S.P.A.", "ATAC"),
        ("PERSONALE SOCC. GRUPPO ATM DI MILANO", "ATM"),
        ("PERSONALE SOC. TRENITALIA DBR ABRUZZO", "Trenitalia"),
        ("PERSONALE MOBILE SOC. TRENITALIA-TPER", "Trenitalia Tper"),
        ("PERSONALE SOC. ITALO NTV", "Italo"),
        ("PILOTI DELLA COMPAGNIA AEREA SOC. EASYJET ITALIAN BRANCH", "easyJet"),
        ("PERSONALE SOC. AUTOLINEE TOSCANE (EX AMAT) DI FIRENZE", "Autolinee Toscane"),
        ("PERSONALE SOC. MOBILITA' DI MARCA DI TREVISO", "MOM"),
        ("PERSONALE SOC. FSE - FERROVIE SUD EST E S.A. DI BARI", "Ferrovie del Sud Est"),
        ("PERSONALE FS SECURITY REGIONE CAMPANIA", "FS Security"),
    ],
)
def test_known_company_has_its_display_name(staff, expected):
    assert parse_companies(staff) == (expected,)


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOC. AUTOLINEE RIVA DI LECCO", "Autolinee Riva"),
        ("PERSONALE SOC. AUTOLINEE 7 DI NAPOLI", "Autolinee 7"),
        ("PERSONALE SOC.INTERBUS DI ENNA", "Interbus"),
        ("PERSONALE SOC. CTP NAPOLI", "CTP"),
        ("PERSONALE SOC. S.A.D. DI BOLZANO", "SAD"),
        ("PERSONALE SOC. AMAG MOBILITA'", "AMAG Mobilità"),
        ('PERSONALE SOC. "ROSSI & FIGLI" S.R.L.', "Rossi & Figli"),
        ("PERSONALE SOC. ROSSI E FIGLI DI BARI", "Rossi e Figli"),
        ("PERSONALE SOC. F.LLI ROSSI", "Fratelli Rossi"),
        ("PERSONALE SOC. L'OPEROSA OPERANTE PRESSO LOTTO 1", "L'Operosa"),
        ("PERSONALE SOC. AEROPORTI DI PUGLIA SCALO DI BARI", "Aeroporti di Puglia"),
        ("PERSONALE SOC. UMBRIA TPL", "Umbria TPL"),
        ("PERSONALE SOC. MEDWAY ITALIA", "Medway"),
        ("PERSONALE SOC. DI VIGILANZA SECURPOL ADDETTO AI VARCHI", "Securpol"),
        ("PERSONALE CONSORZIO COTRI DI ROMA", "Consorzio Cotri"),
    ],
)
def test_unlisted_company_is_read_from_its_context(staff, expected):
    assert parse_companies(staff) == (expected,)


@pytest.mark.parametrize(
    ("staff", "expected"),
    [
        ("PERSONALE SOCC. ACTV, VELA E AVM DI VENEZIA", ("ACTV", "Vela", "AVM")),
        ("PERSONALE SOCC. TIEMME E SICILBUS DI SIENA E AREZZO", ("Tiemme", "Sicilbus")),
        ("PERSONALE SOCC. CMT TERNI, AUTOSERVIZI FONTI", ("CMT", "Autoservizi Fonti")),
        ("PERSONALE SOCC. TPL REGIONE UMBRIA BUSITALIA, ACAP", ("Busitalia", "ACAP")),
        ("PERSONALE SOCC. TRENITALIA E PARTECIPATE, TRENORD", ("Trenitalia", "Trenord")),
        ("PERSONALE COMPAGNIE AEREE RYANAIR LIMITED, LAUDA", ("Ryanair", "Lauda")),
        ("PERSONALE SOC. GLOSER IN APPALTO PRESSO SOC. AMT", ("Gloser", "AMT")),
    ],
)
def test_companies_keep_the_order_of_the_text(staff, expected):
    assert parse_companies(staff) == expected


@pytest.mark.parametrize(
    "staff",
    [
        "",
        "PERSONALE SOC.",
        "PERSONALE AZIENDE TPL DELLA REGIONE CAMPANIA",
        "PERSONALE SOCC. TRASPORTO PUBBLICO PROVINCIA DI BOLZANO",
        "PERSONALE SOCIETA' DI HANDLING AEROPORTUALE",
        "PERSONALE SOCIETA' CONCESSIONARIE AUTOSTRADALI",
        "PERSONALE COMPAGNIE AEREE STRANIERE",
        "PERSONALE DI TERRA AEROPORTI DI ROMA FIUMICINO E CIAMPINO",
        "PERSONALE AZIENDE TPL REGIONE LAZIO ESCLUSA SOC. ATAC",
    ],
)
def test_text_that_includes_no_company_gives_none(staff):
    assert parse_companies(staff) == ()


def test_every_spelling_in_the_table_gives_its_display_name():
    actual = [
        (spelling, *parse_companies(f"PERSONALE SOC. {spelling}")) for spelling, _ in SPELLINGS
    ]
    assert actual == SPELLINGS


def test_no_spelling_belongs_to_two_companies():
    pairs = {(fold_text(spelling), name) for spelling, name in SPELLINGS}
    assert len(pairs) == len({spelling for spelling, _ in pairs})


@pytest.mark.parametrize(
    "staff",
    [
        "PERSONALE SOCC. GRUPPO FSI E TUTTE LE IMPRESE FERROVIARIE PRIVATE",
        (
            "PERSONALE IMPRESE CHE SVOLGONO ATTIVITA' FERROVIARIA DI TRASPORTO PASSEGGERI"
            " E DELLA SOC. MERCITALIA RAIL"
        ),
    ],
)
def test_company_named_beside_every_rail_company_is_omitted(staff):
    assert parse_companies(staff) == ()
