"""Reads whether a school strike affects classes, and where. Unclear text gives the wider answer."""

import re

from paletta.domain import Scope
from paletta.parsing.phrases import fold_text, remove_exclusions
from paletta.parsing.place_names import AREA_LIST, AREA_NAMES, TERRITORY

# Overtime bans, and short strikes from marking or from the INVALSI tests.
_PARTIAL_ACTION = re.compile(
    r"\b(?:(?:PRESTAZIONI|ATTIVITA|ORE)(?: ORARIE)? (?:AGGIUNTIVE|ECCEDENTI)"
    r"|(?:LAVORO|DELLO|DALLO) STRAORDINARIO|SCIOPERO (?:BREVE|DI MANSIONE)|INVALSI|SCRUTINI)\b"
)
_LESSON_TIME = re.compile(r"\b(?:INTERA GIORNATA|(?:PRIMA|ULTIMA) ORA|LEZION[EI]|GENERALE)\b")

_OTHER_INSTITUTION = re.compile(r"\b(?:UNIVERSIT\w+|ATENE[OI]|CULTURA|AFAM|ENTI DI RICERCA)\b")
_SCHOOL = re.compile(
    r"\b(?:SCUOL[AE]|SCOLASTIC\w+|ISTRUZIONE|ATA|EDUCATIV\w+|INFANZIA|ASIL[OI]|ISTITUTI TECNICI"
    r"|GENERALE|PLURISETTORIALE|DOCENT[EI](?! UNIVERSIT| DELL[EA]? UNIVERSIT| A CONTRATTO))\b"
)

_NAMED_PLACES = re.compile(rf"{TERRITORY.pattern}|\b(?:COMUN[EI]|REGIONALE) {AREA_LIST}")
# With one of these words, a place may be an addition or an exception to a national strike.
_WIDENING_WORD = re.compile(
    r"\b(?:NAZIONAL[EI]|ITALIA|ESTERO|ANCHE|NONCHE|(?:INCLUS|COMPRES|REVOCAT|SOSPES)[OAIE]|SALVO)\b"
)


def affects_classes(title: str, staff: str) -> bool:
    """Return False only when the strike is a partial action, or of no school's staff."""
    text = _join_fields(title, staff)
    if _PARTIAL_ACTION.search(text) and not _LESSON_TIME.search(text):
        return False
    return bool(_SCHOOL.search(text)) or not _OTHER_INSTITUTION.search(text)


def parse_school_scope(title: str, staff: str) -> tuple[Scope, str | None]:
    """Return the scope and region code. Places in several regions give a national scope."""
    text = _join_fields(title, staff)
    areas = AREA_NAMES.find_values(" ; ".join(_NAMED_PLACES.findall(text)))
    if len({area.region for area in areas}) != 1 or _WIDENING_WORD.search(text):
        return Scope.NATIONAL, None
    is_local = all(area.province for area in areas)
    return Scope.LOCAL if is_local else Scope.REGIONAL, areas[0].region


def _join_fields(title: str, staff: str) -> str:
    return " ; ".join(remove_exclusions(fold_text(field)) for field in (title, staff))
