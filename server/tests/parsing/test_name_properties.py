"""Properties that every parser of names and places shares."""

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from paletta.domain import MinistryRow, Sector
from paletta.parsing.areas import parse_placement
from paletta.parsing.companies import parse_companies
from paletta.parsing.location import parse_location
from paletta.parsing.schools import affects_classes, parse_school_scope
from paletta.parsing.staff_group import parse_staff_group

WORDS = """
    PERSONALE SOC. SOCC. SOCIETÀ GRUPPO CONSORZIO COMPAGNIA DI DELLA E ED , - / ( ) & S. S.P.A. EX
    ATAC TRENITALIA TPER ENAV ROSSI AUTOLINEE F.LLI L'OPEROSA 7 AEROPORTO APT PORTO COMUNE PROVINCE
    REGIONE MILANO LINATE ROMA FORLI'-CESENA CALABRIA (MI) FERMO ESCLUSO APPALTO PRESSO MACCHINISTI
    HANDLING SCUOLA UNIVERSITÀ INVALSI
"""
word_lists = st.lists(st.sampled_from(WORDS.split()), max_size=16)
texts = word_lists.map(" ".join) | st.text()


def parse_all(text):
    fields = dict.fromkeys(MinistryRow.__dataclass_fields__, text) | {"region": "Lazio"}
    return {
        "placement": parse_placement(MinistryRow(**fields), Sector.BUS_METRO),
        "companies": parse_companies(text),
        "location": parse_location(text),
        "staff_group": parse_staff_group(text, "Aereo"),
        "affects_classes": affects_classes(text, text),
        "school_scope": parse_school_scope(text, text),
    }


@seed(1)
@settings(deadline=None)
@given(word_lists, st.sampled_from([" ", "  ", "\t", "\n", "\N{NO-BREAK SPACE}"]))
def test_case_and_spacing_do_not_change_the_result(words, space):
    assert parse_all(space + space.join(words).lower()) == parse_all(" ".join(words))


@seed(2)
@settings(deadline=None)
@given(texts)
def test_any_text_gives_distinct_areas_with_the_listed_region_first(text):
    areas = parse_all(text)["placement"].affected_areas
    assert areas[0].region == "lazio"
    assert len(areas) == len(set(areas))


@seed(3)
@settings(deadline=None, max_examples=500)
@given(texts)
def test_company_name_is_never_empty_and_never_contains_a_marker(text):
    for name in parse_companies(text):
        assert name
        assert not {"PERSONALE", "SOC", "SOCC"} & set(name.upper().split())
