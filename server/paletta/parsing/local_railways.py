"""Reads the local railways that join a rail strike under the heading TPL."""

import re

from paletta.parsing.exclusions import EXCLUSION_MARKER, remove_exclusions

_LIST_START = re.compile(r"\bPER (?:IL |LE )?(?:AZIENDE |SETTORE )?TPL\b|\* ?TPL\b")
_LIST_END = re.compile(rf"{EXCLUSION_MARKER.pattern}|\bADESION[EI]\b|\bORDINANZA\b|\bART\b")
_ITEM_SEPARATOR = re.compile(r"[,;]| ED? ")

_RAILWAYS_BY_REGION = {
    "abruzzo": r"SANGRITANA|TUA|F\.? ?A\.? ?S",
    "basilicata": r"APPULO|FAL",
    "calabria": r"CALABRIA",
    "campania": r"EAV|CIRCUMVESUVIANA",
    "emilia-romagna": r"EMILIA|TPER",
    "friuli-venezia-giulia": r"UDINE|FUC",
    "lazio": r"ASTRAL|ATAC|COTRAL",
    "liguria": r"CASELLA",
    "lombardia": r"FNM|FERROVIE ?NORD(?! BARESE)|TRENORD",
    "piemonte": r"GTT|SSIF|FNM|FERROVIE ?NORD(?! BARESE)",
    "puglia": r"FERROTRA[MN]VIARIA|BARESE|GARGANO|SUD ?-? ?EST|FSE|APPULO|FAL",
    "sardegna": r"ARST",
    "sicilia": r"CIRCUMETNEA|FCE",
    "toscana": r"TFT|TOSCANO|LFI",
    "trentino-alto-adige": r"SAD|TRENTINO",
    "umbria": r"UMBRA|UMBRIA|FCU",
    "veneto": r"SIST(?:EMI)?\.? ?TERRITORIALI|INFRASTRUTTURE VENETE",
}
_PATTERNS = {region: re.compile(rf"\b(?:{text})\b") for region, text in _RAILWAYS_BY_REGION.items()}


def has_local_railway_list(note: str) -> bool:
    return bool(_LIST_START.search(remove_exclusions(note)))


def parse_local_railway_regions(note: str) -> tuple[str, ...] | None:
    """Return the regions of the railways in the normalized `note`, or None for everywhere."""
    start = _LIST_START.search(note)
    railway_list = _LIST_END.split(note[start.end() if start else 0 :], maxsplit=1)[0]
    regions: set[str] = set()
    for item in _ITEM_SEPARATOR.split(railway_list):
        item_regions = {region for region, pattern in _PATTERNS.items() if pattern.search(item)}
        if not item_regions and re.search("[A-Z]{3}", item):
            return None  # a railway that is not in the table can be in any region
        regions |= item_regions
    return tuple(sorted(regions)) or None
