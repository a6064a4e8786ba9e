"""Reads the companies that a staff text names, as display names."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from paletta.parsing.name_boundaries import BOUNDARY_WORD, GENERIC_WORD, LEGAL_FORM, NON_NAME_WORD
from paletta.parsing.phrases import (
    PhraseTable,
    fold_text,
    format_title_case,
    load_table,
    remove_exclusions,
)
from paletta.parsing.place_names import AREA_NAMES

# Stands for a company in masked text. Folded text cannot contain it.
COMPANY_MASK = "@"


class _Mention(NamedTuple):
    name: str
    start: int
    end: int


def _index_spellings(section: dict[str, list[str]]) -> dict[str, str]:
    return {spelling: name for name, others in section.items() for spelling in (name, *others)}


_TABLE = load_table("company_names.toml")
_DISTINCTIVE_NAMES = PhraseTable(_index_spellings(_TABLE["distinctive"]))
_KNOWN_NAMES = PhraseTable(
    _index_spellings(_TABLE["distinctive"]) | _index_spellings(_TABLE["ambiguous"])
)

# A marker announces a name (`SOC.`) or a list of names (`SOCC.`).
_PLURAL_MARKER = r"SOCC|DELLE SOC(?:IETA)?|COMPAGNIE(?: AEREE)?"
_TRADE = r"DI (?:NAVIGAZIONE|HANDLING|VIGILANZA|GESTIONE|TRASPORT[OI]|TPL)(?: AEROPORTUALE)?"
_SINGULAR_MARKER = rf"SOC(?:IETA)?(?: {_TRADE})?|SC|COMPAGNIA(?: AEREA| {_TRADE})?|GRUPPO"
_NAME_OR_MARKER = re.compile(
    rf"(?P<name>{_DISTINCTIVE_NAMES.pattern})"
    rf"|\b(?:(?P<plural>{_PLURAL_MARKER})|{_SINGULAR_MARKER})(?: [:,-])? "
    r"|\b(?=CONSORZIO )"
)
# `SOCC. TPL REGIONE UMBRIA BUSITALIA`: the sector and its territory can precede the names.
_LIST_HEADING = re.compile(
    rf"(?:TPL|TRASPORTO PUBBLICO(?: LOCALE)?)(?! LINEA| FVG)(?: REGIONE {AREA_NAMES.pattern})? ?"
)
# `RYANAIR LIMITED,`, `CAPTRAIN I.,`, `CMT TERNI,`
_NAME_SUFFIX = rf"{LEGAL_FORM}|ITALIA|(?:I|{AREA_NAMES.pattern})(?= ,)"
_SEPARATOR = re.compile(rf"(?: (?:{_NAME_SUFFIX})){{0,2}} (?:[,/-]|ED?) ")
# `GRUPPO FSI E IMPRESE FERROVIARIE`, `IMPRESE ... FERROVIARIA ... E DELLA SOC. MERCITALIA RAIL`
_RAIL_COMPANIES = r"IMPRESE (?:CHE SVOLGONO ATTIVITA )?FERROVIARI[AE]\b"
_EVERY_RAIL_COMPANY = re.compile(
    rf"\bED? (?:\w+ ){{0,3}}{_RAIL_COMPANIES}|{_RAIL_COMPANIES} (?:\w+ ){{0,4}}E (?:DELL[AE] )?SOC"
)
_FORMER_NAME = re.compile(r"\( EX [^()]*\)")

_NEXT_WORD = (
    rf"(?!{BOUNDARY_WORD}|{AREA_NAMES.pattern}|{_DISTINCTIVE_NAMES.pattern})[A-Z]{{2,20}}\b"
)
# `FERROVIE DEL` or `UMBRIA`: the word after it belongs to the name, even a place or a unit.
_NAME_PREFIX = rf"(?:{GENERIC_WORD} ){{1,3}}(?:(?:DI|DEL|DELL[AEO]?|DEI) )?|{AREA_NAMES.pattern} "
# `ROSSI`, `5T`, `L'OPEROSA`, `B & B`
_FIRST_WORD = r"[A-Z] & [A-Z]|(?:[A-Z] )?\w{2,20}|\d"
_NAME_START = (
    rf"(?:{_NAME_PREFIX})?(?!{NON_NAME_WORD}|(?:COMPAGNIA|GRUPPO|SOCIETA)\b)(?:{_FIRST_WORD})\b"
)
_NAME_IN_LIST = re.compile(rf"{_NAME_START}(?: (?:& )?{_NEXT_WORD}){{0,3}}")
# Outside a list, `E` joins the parts of one name: `ROSSI E FIGLI`.
_SINGLE_NAME = re.compile(rf"{_NAME_START}(?: (?:[&E] )?{_NEXT_WORD}){{0,3}}")

_MAX_ACRONYM_LENGTH = 4
_SHORT_WORDS = re.compile(
    r"AIR|ALA|AUTO|BLU|BLUE|BUS|CITY|COOP|DE|EURO|FAST|FLY|IL|L|LA|LE|NEW|RAIL|SAN|SKY|STAR"
)
_CONSONANTS = re.compile(r"[^AEIOUY]{2,}")


def parse_companies(staff: str) -> tuple[str, ...]:
    """Return the display name of each company that `staff` names and does not exclude.

    A company named beside every rail company is omitted, since it would understate the strike.
    """
    text = _FORMER_NAME.sub("", remove_exclusions(fold_text(staff)))
    if _EVERY_RAIL_COMPANY.search(text):
        return ()
    return tuple(dict.fromkeys(mention.name for mention in _find_mentions(text)))


def mask_companies(text: str) -> str:
    """Return the folded `text` with `COMPANY_MASK` in place of each company's name."""
    text = _FORMER_NAME.sub("", text)
    segments = []
    position = 0
    for mention in _find_mentions(text):
        segments.append(text[position : mention.start])
        position = mention.end
    return COMPANY_MASK.join([*segments, text[position:]])


def _find_mentions(text: str) -> Iterator[_Mention]:
    position = 0
    while match := _NAME_OR_MARKER.search(text, position):
        start = match.start() if match["name"] else match.end()
        mentions = list(_read_names(text, start, is_list=bool(match["plural"])))
        yield from mentions
        position = mentions[-1].end if mentions else max(match.end(), match.start() + 1)


def _read_names(text: str, position: int, *, is_list: bool) -> Iterator[_Mention]:
    """Yield the name at `position` and the names joined to it.

    Unless `is_list`, a joined name must be a known one: `SOC. EAV, PERSONALE VIAGGIANTE`.
    """
    if is_list and (heading := _LIST_HEADING.match(text, position)):
        position = heading.end()
    unknown_name: re.Pattern[str] | None = _NAME_IN_LIST if is_list else _SINGLE_NAME
    while mention := _read_name(text, position, unknown_name):
        yield mention
        separator = _SEPARATOR.match(text, mention.end)
        if separator is None:
            return
        position = separator.end()
        unknown_name = _NAME_IN_LIST if is_list else None


def _read_name(text: str, position: int, unknown_name: re.Pattern[str] | None) -> _Mention | None:
    if match := _KNOWN_NAMES.regex.match(text, position):
        return _Mention(_KNOWN_NAMES.find_values(match[0])[0], *match.span())
    match = unknown_name.match(text, position) if unknown_name else None
    if match is None or AREA_NAMES.get_value(match[0]):
        return None
    return _Mention(_format_name(match[0]), *match.span())


def _format_name(folded_name: str) -> str:
    """Return the display name of a company that is not in the table."""
    words = format_title_case(folded_name).split()
    return " ".join(
        word.upper() if _is_acronym(word.upper(), is_first=index == 0) else word
        for index, word in enumerate(words)
    )


def _is_acronym(word: str, *, is_first: bool) -> bool:
    """A short first word is usually an acronym (`ATAF`), and a later one a name (`Zani`)."""
    is_short = len(word) <= _MAX_ACRONYM_LENGTH and not _SHORT_WORDS.fullmatch(word)
    return (is_first and is_short) or bool(_CONSONANTS.fullmatch(word))
