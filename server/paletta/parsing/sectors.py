"""Decides a row's sector, and which sectors its strike affects before exclusions."""

import re
from dataclasses import dataclass

from paletta.domain import Sector
from paletta.parsing.exclusions import remove_exclusions
from paletta.parsing.local_railways import has_local_railway_list
from paletta.parsing.sector_names import (
    ALL_TRANSPORT,
    PASSENGER_SECTORS,
    TRANSPORT_SECTORS,
    Extent,
    collect_sectors,
    drop_qualified_groups,
    find_sector_names,
)

_GENERAL_STRIKE = re.compile(
    r"SCIOPERO (?:NAZIONALE )?GENERALE|TUTT[IE] (?:I|LE) (?:SETTORI|COMPARTI|CATEGORIE)"
    r"|PUBBLIC[A-Z]+ E PRIVAT|PRIVAT[A-Z] E PUBBLIC"
)
_RAIL = re.compile(r"FER+OV|ROTAIA")
_ROAD_FREIGHT = re.compile(r"LOGISTICA|AUTOTRASPORT|GOMMA")
# FERROVIE in a company's name is not enough, nor is TRASPORTO FERROVIARIO TOSCANO.
_RAILWAY_DIVISION = re.compile(
    r"\b(?:DIVISIONE|DIREZIONE|SETTORE|ESERCIZIO|SERVIZIO|COMPARTO|AREA|RAMO|PERSONALE)"
    r" (?:TRASPORTO )?FERROVIA(?:RI[AO])?\b(?! TOSCANO| CIRCUM)"
    r"|\bDIVISIONE FERRO\b|\bCAP[IO] ?TRENO\b|\bTRENITALIA\b|\bTRENORD\b"
)


@dataclass(frozen=True, slots=True)
class Coverage:
    sector: Sector
    affected_sectors: frozenset[Sector]
    is_general_strike: bool = False
    is_single_sector_row: bool = False


def parse_coverage(ministry_sector: str, staff: str, hours: str, note: str) -> Coverage:
    """Return the coverage of a row from its normalized fields."""
    staff, hours = remove_exclusions(staff), remove_exclusions(hours)
    if ministry_sector.startswith("PLURISETTORIAL"):
        return _parse_multi_sector_coverage(staff, hours, note)
    names = drop_qualified_groups(find_sector_names(ministry_sector))
    sectors = {sector for name in names for sector in name.sectors}
    if len(sectors) != 1:
        is_general = "GENERALE" in ministry_sector or bool(_GENERAL_STRIKE.search(staff))
        return Coverage(Sector.GENERAL, frozenset(TRANSPORT_SECTORS), is_general)
    (sector,) = sectors
    if sector is Sector.TRAIN:
        sectors |= _find_rail_strike_sectors(hours, note)
    if sector is Sector.BUS_METRO and _RAILWAY_DIVISION.search(staff):
        sectors.add(Sector.TRAIN)
    return Coverage(sector, frozenset(sectors - {Sector.OTHER}), is_single_sector_row=True)


def _parse_multi_sector_coverage(staff: str, hours: str, note: str) -> Coverage:
    staff_sectors = _find_staff_sectors(staff)
    if _names_only_railways(staff, staff_sectors):
        sectors = staff_sectors | _find_specific_sectors(hours)
        return Coverage(Sector.TRAIN, frozenset(sectors | _find_rail_strike_sectors(hours, note)))
    sectors = staff_sectors | _find_specific_sectors(hours)
    if note.startswith("SETTOR"):  # SETTORI INDUSTRIA, PORTUALI, MARITTIMI continues the staff text
        sectors |= _find_specific_sectors(remove_exclusions(note))
    sectors = sectors or collect_sectors(find_sector_names(hours))
    is_general = bool(_GENERAL_STRIKE.search(staff))
    if not sectors and not is_general:
        return Coverage(Sector.OTHER, frozenset())
    return Coverage(Sector.GENERAL, frozenset(sectors or TRANSPORT_SECTORS), is_general)


def _find_specific_sectors(text: str) -> set[Sector]:
    return collect_sectors(n for n in find_sector_names(text) if n.extent is not Extent.GROUP)


def _find_staff_sectors(staff: str) -> set[Sector]:
    sectors = _find_specific_sectors(staff)
    # In IMPRESE FERROVIARIE DI TRASPORTO PASSEGGERI, the group name only describes the railways.
    if sectors.intersection(PASSENGER_SECTORS):
        return sectors
    if re.search(r"\bTRASPORTI\b(?! MERCI)", staff):
        return collect_sectors([ALL_TRANSPORT])
    names = find_sector_names(staff)
    return collect_sectors(name for name in names if not (sectors and name == ALL_TRANSPORT))


def _names_only_railways(staff: str, staff_sectors: set[Sector]) -> bool:
    if not staff_sectors or not staff_sectors <= {Sector.TRAIN, Sector.FREIGHT}:
        return False
    names_rail = Sector.TRAIN in staff_sectors or bool(_RAIL.search(staff))
    return names_rail and not _ROAD_FREIGHT.search(staff)


def _find_rail_strike_sectors(hours: str, note: str) -> set[Sector]:
    """Return the sectors that join a rail strike: rail freight and local railways."""
    sectors = _find_specific_sectors(hours) & {Sector.BUS_METRO, Sector.FREIGHT}
    return sectors | {Sector.BUS_METRO} if has_local_railway_list(note) else sectors
