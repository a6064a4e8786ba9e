"""Reads which whole sectors a text excludes.

A wrong exclusion hides a strike, so a list item counts only when it consists of a sector's name
and of known filler words. Any other word (a company, a place) makes it a partial exclusion.
"""

import re

from paletta.domain import Sector
from paletta.parsing.sector_names import (
    ALL_TRANSPORT,
    PASSENGER_SECTORS,
    SECTOR_NAME,
    Extent,
    collect_sectors,
    drop_qualified_groups,
    find_sector_names,
)

_EXCEPTION = r"ECCEZIONE|ECCETTO|TRANNE"
EXCLUSION_MARKER = re.compile(rf"(?<!NON )\b(?:ESCL?US(?:[OAIE]|ION[EI])|ESCL|{_EXCEPTION})\b")
_EXCEPTION_MARKER = re.compile(rf"\b(?:{_EXCEPTION}|SALVO|MA NON)\b")
_PHRASE_BOUNDARY = re.compile(
    rf"[;-](?! ?(?:AD |CON )?(?:{_EXCEPTION}))|\.(?= ?ESCL)"
    r"|(?=\b(?:ADESION[EI]|ORDINANZA|GARANTIT[AEIO]|PER (?:IL )?TPL SOCC?)\b)"
)
# The exclusion holds for one union or place only, or is withdrawn.
_CONDITION = re.compile(
    r"^ ?(?:ADESION[EI]|PER|IN|NEL+A?)\b|\b(?:LIMITATAMENTE|SOLO|REVOC[A-Z]+)\b"
)
_HOURS = re.compile(r"\d[.,:]\d\d|\d ?OR[AE]\b|\bDALLE ?\d|INTER[AO] (?:GIORN|TURN|PREST)")
_ITEM_SEPARATOR = re.compile(r"(,|\bED?\b|/)")
# FERROVIARIA MERCI E VIAGGIATORI is one item.
_BOTH_TRAFFIC_TYPES = re.compile(
    r"MERCI E (?:VIAGGIATORI|PASSEGGERI)|(?<!TRASPORTO )(?:VIAGGIATORI|PASSEGGERI) E MERCI"
)
# TRASPORTO PASSEGGERI (AEREO, FERROVIARIO, ...) lists examples of the group.
_EXAMPLES_START = re.compile(r"(PASSEGGERI|TRASPORT[OI]) ?\((?= ?(?:AER|FER|MAR|TPL)[A-Z]* ?,)")
_COMPANY_MARKER = re.compile(r"\bSOC(?:C|IETA)?\b")
_SECTOR_MARKER = re.compile(r"\b(?:SETT|SETTOR[EI]|COMPART[OI]|TRASPORTO (?!PUBBL))\b")
_PLACE_MARKER = re.compile(r"\b(?:REG|REGION[EI]|PROV|PROVINC[A-Z]+|CITTA|BACIN[OI])\b")
_WORD = re.compile(r"[A-Z0-9]+")
_FILLER_WORD = re.compile(
    r"I|IL|L|LA|LE|LO|GLI|DI|DE[IL]|DELL[AEO]?|DEGLI|PER|AL|CHE|SVOLGONO|TUTT[AEIO]|INTER[AEIO]"
    r"|TIPI|SETT|SETTOR[EI]|COMPART[OI]|SERVIZIO?|ATTIVITA|AZIENDE|IMPRESE|PERS|PERSONALE"
    r"|LAVORATORI|ADDETT[OI]|TRASP|TRASPORT[OI]|PASSEGGERI|VIAGGIATORI|DALLO|SCIOPERO"
)


def find_excluded_sectors(text: str) -> set[Sector]:
    """Return the sectors that the normalized `text` excludes entirely."""
    return {sector for phrase in _PHRASE_BOUNDARY.split(text) for sector in _read_phrase(phrase)}


def remove_exclusions(text: str) -> str:
    """Return the normalized `text` without its exclusion lists."""
    phrases = _PHRASE_BOUNDARY.split(text)
    return " - ".join(EXCLUSION_MARKER.split(phrase, maxsplit=1)[0] for phrase in phrases)


def _read_phrase(phrase: str) -> set[Sector]:
    marker = EXCLUSION_MARKER.search(phrase)
    if marker is None or _CONDITION.search(phrase):
        return set()
    before, after = phrase[: marker.start()], phrase[marker.end() :]
    if not _WORD.search(after):  # SETTORE AEREO ESCLUSO
        return _read_item(before)
    if before.count("(") > before.count(")"):
        after = after.partition(")")[0]
    if _HOURS.search(after):
        # In ESCLUSO AEREO, FERROVIARIO E TPL 4 ORE, only the first item is an exclusion.
        # In TRANNE AEREO, 4 ORE, flights have other hours.
        after = "" if _EXCEPTION_MARKER.match(marker[0]) else _ITEM_SEPARATOR.split(after)[0]
    sectors = _read_lists(after)
    # MARITTIMO 24 ORE ESCLUSO TRASPORTO PASSEGGERI is about ferries.
    subjects = collect_sectors(drop_qualified_groups(find_sector_names(before)))
    return sectors & subjects if subjects and sectors.issuperset(PASSENGER_SECTORS) else sectors


def _read_lists(text: str) -> set[Sector]:
    # ESCLUSO SETTORE TRASPORTI AD ECCEZIONE DEL FERROVIARIO keeps trains on strike.
    excluded, *exceptions = _EXCEPTION_MARKER.split(text)
    kept_sectors = collect_sectors(find_sector_names(" ".join(exceptions)))
    if exceptions and not kept_sectors:
        return set()
    lists = EXCLUSION_MARKER.split(re.sub(r"\b(?:AD|CON|FATTA) $", "", excluded))
    return {sector for items in lists for sector in _read_list(items)} - kept_sectors


def _read_list(text: str) -> set[Sector]:
    parts = _ITEM_SEPARATOR.split(_EXAMPLES_START.sub(r"\1,", _BOTH_TRAFFIC_TYPES.sub("", text)))
    items, separators = parts[::2], [",", *parts[1::2]]
    has_plural_heading = "SETTORI" in items[0]
    sectors: set[Sector] = set()
    is_company_list = follows_partial_item = False
    for separator, item in zip(separators, items, strict=True):
        has_sector_name = bool(SECTOR_NAME.search(item))
        if has_plural_heading and has_sector_name and _PLACE_MARKER.search(item):
            return set()  # SETTORI FERROVIARIO E TPL DELLA REGIONE SICILIA
        is_company_list = bool(_COMPANY_MARKER.search(item)) or (
            is_company_list and not _SECTOR_MARKER.search(item)
        )
        # MARITTIMI in APPALTI FERROVIARI E MARITTIMI continues the previous item.
        is_continuation = (
            follows_partial_item and separator != "," and SECTOR_NAME.fullmatch(item.strip(" ."))
        )
        item_sectors = set() if is_company_list or is_continuation else _read_item(item)
        sectors |= item_sectors
        follows_partial_item = has_sector_name and not item_sectors
    return sectors


def _read_item(item: str) -> set[Sector]:
    words = _WORD.findall(SECTOR_NAME.sub(" ", item))
    if not all(_FILLER_WORD.fullmatch(word) for word in words):
        return set()
    names = drop_qualified_groups(find_sector_names(item))
    if not names and "TRASPORTI" in words:
        names = {ALL_TRANSPORT}
    if len(names) != 1 or any(name.extent is Extent.PART for name in names):
        return set()
    return collect_sectors(names)
