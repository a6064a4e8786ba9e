"""Reads the airport, port or town that a staff text names, as English display text."""

import re

from paletta.geography import REGIONS
from paletta.parsing.companies import mask_companies
from paletta.parsing.phrases import (
    PhraseTable,
    fold_text,
    format_title_case,
    load_table,
    remove_exclusions,
)
from paletta.parsing.place_names import (
    AREA_LIST,
    AREA_NAMES,
    PROVINCE_CODE,
    TERRITORY,
    TOWN,
    remove_homonyms,
)

# A longer list describes a territory, and does not fit on a line of the app.
_MAX_PLACE_COUNT = 3

_TABLE = load_table("location_names.toml")
_CAPITAL_NAMES = {
    capital: province.name if capital == province.italian_name else capital
    for region in REGIONS
    for province in region.provinces
    for capital in province.capitals
}
_TOWN_NAMES = (
    _CAPITAL_NAMES
    | {town: town for town in (*_TABLE["towns"], *_TABLE["airport_towns"])}
    | _TABLE["town_aliases"]
)
_AIRPORT_NAMES = {
    spelling: name for name, spellings in _TABLE["airports"].items() for spelling in spellings
}
_TOWNS = PhraseTable(_TOWN_NAMES)
_NAMED_AIRPORTS = PhraseTable(_AIRPORT_NAMES)
_AIRPORTS = PhraseTable(_TOWN_NAMES | _TABLE["airport_towns"] | _AIRPORT_NAMES)

_AIRPORT_WORD = re.compile(r"\b(?:AE?ROPORT\w+|AIRPORT)\b")
# `C.A.` is a centro aeroportuale. `SOC. APT` is a bus company, and `(CA)` is Cagliari.
_AIRPORT_ABBREVIATION = re.compile(r"(?<!SOC )(?<!\( )\b(?:APT|CA|TWR)\b")
# An area control centre carries a town's name and is not that town's airport.
_CONTROL_CENTRE = re.compile(r"\bACC\b")
_STRAIT_OF_MESSINA = re.compile(r"\bSTRETTO\b")
_PORT_WORD = re.compile(r"\bPORT[OI] (?:\( \w+ \) )?(?=DI )")
# The infrastructure manager's districts carry a town's name and cover whole regions.
_DISTRICT = re.compile(rf"\b(?:DOIT|DTP|DISTRETTO|DIPARTIMENTO \w+ \() {AREA_LIST}")

_REGION_WITH_TOWN = re.compile(r"\b(?:VENEZIA (?:- )?GIULIA|VAL(?:LE)? D AOSTA)\b")

_MORE_TOWNS = rf"(?: (?:,|ED?) {TOWN}){{0,5}}"
# The context shows that an unlisted name is a town.
_TOWN_LIST = re.compile(
    rf"\bDI (?P<before_code>{TOWN}{_MORE_TOWNS}) \( {PROVINCE_CODE} \)"
    rf"|\b(?:COMUN[EI]|COMUNALE) DI (?P<municipality>{TOWN}{_MORE_TOWNS})(?: \( \w\w \))?"
    rf"|\bDI (?P<with_known_town>{_TOWNS.pattern}{_MORE_TOWNS})$"
)


def parse_location(staff: str) -> str | None:
    """Return the airports, ports or towns that `staff` names, or None when it names none."""
    included_staff = remove_exclusions(fold_text(staff))
    text = remove_homonyms(mask_companies(included_staff))
    if _STRAIT_OF_MESSINA.search(text):
        return "Strait of Messina"
    if _mentions_airport(included_staff) and (airports := _find_places(_AIRPORTS, text)):
        return _format_places(_shorten_airports(airports), "{} airport", "{} airports")
    if port_word := _PORT_WORD.search(text):
        return _format_places(_find_towns(text[port_word.end() :]), "Port of {}", "Ports of {}")
    if TERRITORY.search(text) or _DISTRICT.search(text):
        return None  # A town beside a territory is a head office, or only a part of the territory.
    return _format_places(_find_towns(text), "{}", "{}")


def remove_places(text: str) -> str:
    """Return the folded `text` without the names of its airports, towns, provinces and regions."""
    for regex in (_TOWN_LIST, _NAMED_AIRPORTS.regex, AREA_NAMES.regex, _TOWNS.regex):
        text = regex.sub("", text)
    return text


def _mentions_airport(text: str) -> bool:
    regexes = (_AIRPORT_WORD, _AIRPORT_ABBREVIATION, _NAMED_AIRPORTS.regex)
    return any(regex.search(text) for regex in regexes) and not _CONTROL_CENTRE.search(text)


def _find_places(table: PhraseTable[str], text: str) -> list[str]:
    return table.find_values(_REGION_WITH_TOWN.sub(";", text))


def _shorten_airports(airports: list[str]) -> list[str]:
    """Name a city once: `Milan Linate and Malpensa`, not `Milan, Milan Linate and Milan ...`."""
    cities = {airport.split()[0] for airport in airports if " " in airport}
    first_airport, *other_airports = [airport for airport in airports if airport not in cities]
    city_prefix = f"{first_airport.split()[0]} "
    return [first_airport, *(airport.removeprefix(city_prefix) for airport in other_airports)]


def _find_towns(text: str) -> list[str]:
    towns: list[str] = []
    position = 0
    for match in _TOWN_LIST.finditer(text):
        towns += _find_places(_TOWNS, text[position : match.start()])
        names = match["before_code"] or match["municipality"] or match["with_known_town"]
        towns += _read_town_list(names)
        position = match.end()
    return list(dict.fromkeys(towns + _find_places(_TOWNS, text[position:])))


def _read_town_list(names: str) -> list[str]:
    return [
        _TOWNS.get_value(name) or format_title_case(name)
        for name in re.split(r" (?:,|ED?) ", names.replace("S , ", "S "))
    ]


def _format_places(names: list[str], singular: str, plural: str) -> str | None:
    if not 1 <= len(names) <= _MAX_PLACE_COUNT:
        return None
    if len(names) == 1:
        return singular.format(names[0])
    return plural.format(f"{', '.join(names[:-1])} and {names[-1]}")
