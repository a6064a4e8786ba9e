"""The words that name a sector in the sector, staff, hours and note text."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto

from paletta.domain import Sector

PASSENGER_SECTORS = (Sector.TRAIN, Sector.BUS_METRO, Sector.FLIGHT, Sector.FERRY, Sector.TAXI_NCC)
TRANSPORT_SECTORS = (*PASSENGER_SECTORS, Sector.FREIGHT)


class Extent(Enum):
    WHOLE = auto()  # FERROVIARIO
    PART = auto()  # a sub-sector or a company: MERCI SU ROTAIA, TRENITALIA
    GROUP = auto()  # several sectors under one name: SETTORE TRASPORTI


@dataclass(frozen=True, slots=True)
class SectorName:
    extent: Extent
    sectors: tuple[Sector, ...]


ALL_TRANSPORT = SectorName(Extent.GROUP, TRANSPORT_SECTORS)
PASSENGER_TRANSPORT = SectorName(Extent.GROUP, PASSENGER_SECTORS)

_RAILWAY = r"FER+OV[A-Z]*"

# The first pattern that matches at an index wins, so a sub-sector precedes its sector.
_PARTS = {
    Sector.OTHER: [
        rf"APP(?:ALT[IO] |\. ?)(?:{_RAILWAY}|FERR|FSI?)|APPALT[IO]",
        r"AUTOSTRAD[A-Z]*|ANAS|TRAFORI|STRADAL[EI]|ELICOTTER[A-Z]*|FUNIVI[A-Z]*|AUTONOLEGGIO?",
        r"VIGILI DEL FUOCO|VV\.? ?FF?|SANITA|SCUOL[AE]|CARBURANTI|IGIENE|PUBBLICO IMPIEGO",
    ],
    Sector.FREIGHT: [
        rf"MERCI (?:SU )?(?:ROTAIA|{_RAILWAY}|FERRO|GOMMA)|CARGO",
        rf"{_RAILWAY} MERCI(?! ?(?:E|,|/) ?(?:VIAGGIATORI|PASSEGGERI))",
    ],
    Sector.TRAIN: [
        r"FERROVIE DELLO STATO(?: ITALIANE)?|FSI?|RFI|TRENITALIA(?:[ -]TPER)?|TRENORD|ITALO|NTV",
        r"MERCITALIA|FERSERVIZI|FERROVIENORD|(?:BUSITALIA )?RAIL",
    ],
    Sector.BUS_METRO: [
        r"TPL (?:SU )?(?:ROTAIA|FERRO|GOMMA)|AUTOLINEE|AUTOBUS",
        r"ATAC|ATM|COTRAL|GTT|ANM|EAV|AMT|TPER|ACTV|ARST|BUSITALIA",
    ],
    Sector.FLIGHT: [
        r"AERE?OPORT[A-Z]*|VOL[IO]|HANDL(?:ING|ERS?)",
        r"ENAV|ALITALIA|AIRWAYS|AIRLINES|EASYJET|RYANAIR",
    ],
    Sector.FERRY: [r"PORT[IO]|PORTUAL[EI]|TRAGHETTI|RIMORCHIATORI|TIRRENIA|MOBY|CARONTE"],
    Sector.TAXI_NCC: [r"NCC|N\.C\.C|NOLEGGIO CON CONDUCENTE"],
}
_WHOLES = {
    Sector.TRAIN: [rf"{_RAILWAY}|FERR|TRENI"],
    Sector.BUS_METRO: [
        r"TPL|T\.P\.L|AUTOFERRO[A-Z]*|PUBB[A-Z]*\.? ?LOC[A-Z]*",
        r"TRASP(?:ORT[OI] |\. ?)(?:PUBBLIC[OI](?: LOCAL[EI])?|LOCAL[EI])",
    ],
    Sector.FLIGHT: [r"AERE[OIA]|AREO|AERO|AVIAZIONE"],
    Sector.FERRY: [r"MAR+IT+IM[A-Z]*|MARITT?"],
    Sector.TAXI_NCC: [r"TAXI|TASSISTI"],
    Sector.FREIGHT: [r"MERCI|LOGISTICA|LOG\.CA|AUTOTRASPORT[A-Z]*"],
}
_GROUPS = {
    PASSENGER_TRANSPORT: r"TRASP(?:ORT[OI] |\. ?)(?:DI )?(?:PASSEGGERI|VIAGGIATORI|PERSONE)",
    # TRASPORTI alone is also part of company names (TRENTINO TRASPORTI).
    ALL_TRANSPORT: r"(?:(?<=SETTOR[EI] )|(?<=COMPART[OI] )|(?<=DE[IL] )|(?<=TIPI DI )"
    r"|(?<=TUTTI I ))TRASPORT[OI]",
}

_ENTRIES = [
    *((SectorName(Extent.PART, (key,)), "|".join(value)) for key, value in _PARTS.items()),
    *((SectorName(Extent.WHOLE, (key,)), "|".join(value)) for key, value in _WHOLES.items()),
    *_GROUPS.items(),
]
SECTOR_NAME = re.compile(
    "(?<![A-Z])(?:" + "|".join(f"({pattern})" for _, pattern in _ENTRIES) + ")(?![A-Z])"
)


def get_sector_name(match: re.Match[str]) -> SectorName:
    """Return the table entry of a `SECTOR_NAME` match, which has one group per entry."""
    return _ENTRIES[(match.lastindex or 1) - 1][0]


def find_sector_names(text: str) -> list[SectorName]:
    return [get_sector_name(match) for match in SECTOR_NAME.finditer(text)]


def drop_qualified_groups(names: Iterable[SectorName]) -> set[SectorName]:
    """Drop the group names beside a specific one: SETTORE TRASPORTO AEREO names only flights."""
    unique_names = set(names)
    return {name for name in unique_names if name.extent is not Extent.GROUP} or unique_names


def collect_sectors(names: Iterable[SectorName]) -> set[Sector]:
    """Return the transport sectors of `names`."""
    return {sector for name in names for sector in name.sectors} - {Sector.OTHER}
