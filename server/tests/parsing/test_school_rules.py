import pytest

from paletta.domain import Scope
from paletta.parsing.schools import affects_classes, parse_school_scope


@pytest.mark.parametrize(
    ("title", "staff"),
    [
        ("Sciopero generale del 9 marzo", "Tutto Il Personale"),
        ("Sciopero Scuola e Università", "Personale docente e ATA"),
        ("Sciopero del comparto Istruzione e Ricerca", "Compresi i docenti universitari"),
        ("Sciopero della scuola, escluse le prove INVALSI", "Personale docente"),
        ("Sciopero dell'intera giornata e delle prove INVALSI", "Personale docente"),
        ("Sciopero breve della prima ora", "Personale docente"),
        ("Sciopero del 12 gennaio", ""),
    ],
)
def test_strike_of_school_staff_or_unclear_strike_affects_classes(title, staff):
    assert affects_classes(title, staff)


@pytest.mark.parametrize(
    ("title", "staff"),
    [
        ("Sciopero delle Università", "Personale tecnico-amministrativo e bibliotecario"),
        ("Sciopero del 5 marzo", "Docenti universitari"),
        ("Sciopero del settore Cultura", "Tutto il personale diretto e in appalto"),
        ("Astensione dalle prestazioni orarie aggiuntive", "Personale della scuola"),
        ("Sciopero breve dal 13 al 21 giugno", "Personale docente"),
        ("Sciopero personale docente scuola primaria (INVALSI)", "Personale docente"),
    ],
)
def test_partial_action_or_strike_outside_schools_affects_no_classes(title, staff):
    assert not affects_classes(title, staff)


@pytest.mark.parametrize(
    ("title", "staff", "expected"),
    [
        ("Sciopero", "Docenti della Regione Sardegna", (Scope.REGIONAL, "sardegna")),
        ("Sciopero regionale della Lombardia", "Docenti", (Scope.REGIONAL, "lombardia")),
        ("Sciopero provincia autonoma di Trento", "", (Scope.LOCAL, "trentino-alto-adige")),
        ("Sciopero", "Scuole dell'infanzia del Comune di Roma", (Scope.LOCAL, "lazio")),
    ],
)
def test_one_named_territory_narrows_the_scope(title, staff, expected):
    assert parse_school_scope(title, staff) == expected


@pytest.mark.parametrize(
    "title",
    [
        "Sciopero del personale della scuola",
        "Sciopero con manifestazione a Roma",
        "Sciopero delle regioni Lazio e Umbria",
        "Sciopero generale ad esclusione della regione Toscana",
        "Sciopero generale, compresa la provincia di Bolzano",
        "Sciopero nazionale proclamato dalla segreteria della regione Lazio",
    ],
)
def test_any_other_text_is_national(title):
    assert parse_school_scope(title, "Tutto il personale") == (Scope.NATIONAL, None)
