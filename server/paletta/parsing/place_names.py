"""The names of regions and provinces, as they appear in folded text."""

import re

from paletta.domain import AffectedArea
from paletta.geography import REGIONS
from paletta.parsing.name_boundaries import BOUNDARY_WORD
from paletta.parsing.phrases import PhraseTable, fold_text, join_patterns

_REGION_AREAS = {
    name: AffectedArea(region.code, None)
    for region in REGIONS
    for name in (region.italian_name, *region.aliases)
}
_PROVINCE_AREAS = {
    name: AffectedArea(region.code, province.code)
    for region in REGIONS
    for province in region.provinces
    for name in (province.italian_name, *province.capitals, *province.aliases)
}

REGION_NAMES = PhraseTable(_REGION_AREAS)
PROVINCE_NAMES = PhraseTable(_PROVINCE_AREAS)
# One table, so that VENEZIA does not match inside FRIULI VENEZIA GIULIA.
AREA_NAMES = PhraseTable(_REGION_AREAS | _PROVINCE_AREAS)

_PROVINCES = {province.code: province for region in REGIONS for province in region.provinces}
PROVINCE_CODE = join_patterns(_PROVINCES)

# The shape of any town's name: `S. VITTORE OLONA`, `TREZZO SULL'ADDA`, `SAN DONA' DI PIAVE`.
_TOWN_WORD = rf"(?!{BOUNDARY_WORD})[A-Z]{{2,20}}\b"
TOWN = rf"(?:S (?:, )?)?{_TOWN_WORD}(?: (?:(?:-|SULL?|DELLA|DEL|DI|AL|D) )?{_TOWN_WORD}){{0,2}}"
_TOWN_WITH_CODE = re.compile(rf"\bDI {TOWN} \( ({PROVINCE_CODE}) \)")

_TERRITORY_TYPE = (
    r"\b(?:REGION[EI]|PROVINC(?:IA|E|IE)(?: AUTONOM[AE])?|BACIN[OI](?: TERRITORIAL[EI])?"
    r"|(?:CITTA|AREA) METROPOLITANA|ARE[AE]|COMPRENSORIO|COMPARTIMENTO)"
)
_PREPOSITION = r"(?:(?:DI|DEL|DELLA|DELLE|DELL) )?"
AREA_LIST = (
    rf"{_PREPOSITION}{AREA_NAMES.pattern}"
    rf"(?: (?:(?:[,/-]|ED?) ){{0,2}}{_PREPOSITION}{AREA_NAMES.pattern})*"
)
# `PROVINCE DI NAPOLI E SALERNO`, `REGIONE LAZIO`, `BACINO DI PAVIA`
TERRITORY = re.compile(rf"{_TERRITORY_TYPE} {AREA_LIST}")

# Fermo is a province, and also the word for a stoppage of taxis or lorries.
_STOPPAGE = re.compile(r"^FERMO\b|\bFERMO (?=NAZIONALE|REGIONALE|SERVIZI|DEL|DEI)")


def remove_homonyms(text: str) -> str:
    """Return the folded `text` without the common nouns that are spelled like a province."""
    return _STOPPAGE.sub("", text)


def replace_towns(text: str) -> str:
    """Return the folded `text` with the province's name in place of each `DI TOWN (CODE)`.

    A town's name can contain another place's name: `MOGLIANO VENETO (TV)`.
    """
    return _TOWN_WITH_CODE.sub(lambda match: fold_text(_PROVINCES[match[1]].italian_name), text)
