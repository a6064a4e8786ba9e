"""Derives every parsed field of a ministry row."""

from datetime import datetime, time, timedelta

from paletta.domain import (
    ROME,
    MinistryRow,
    ParsedStrike,
    Precision,
    Scope,
    Sector,
    StaffGroup,
    Status,
    Window,
)
from paletta.parsing.listed_dates import parse_listed_dates
from paletta.parsing.text import normalize_text

_SECTORS = {
    "FERROVIARIO": Sector.TRAIN,
    "TRASPORTO PUBBLICO LOCALE": Sector.BUS_METRO,
    "AEREO": Sector.FLIGHT,
    "MARITTIMO": Sector.FERRY,
    "TAXI": Sector.TAXI_NCC,
    "NCC": Sector.TAXI_NCC,
    "TRASPORTO MERCI": Sector.FREIGHT,
}


def parse_strike(row: MinistryRow) -> ParsedStrike:
    """Return the parsed fields of `row`, with `unspecified` windows on the listed days."""
    first_day, last_day = parse_listed_dates(row)
    sector = _SECTORS.get(normalize_text(row.sector), Sector.GENERAL)
    sectors = dict.fromkeys(_SECTORS.values()) if sector is Sector.GENERAL else [sector]
    start = datetime.combine(first_day, time(), ROME)
    end = datetime.combine(last_day + timedelta(days=1), time(), ROME)
    is_cancelled = normalize_text(row.status).startswith("REVOCAT")
    return ParsedStrike(
        sector=sector,
        is_general_strike=sector is Sector.GENERAL,
        status=Status.CANCELLED if is_cancelled else Status.ACTIVE,
        listed_start_date=first_day,
        listed_end_date=last_day,
        start_date=first_day,
        end_date=last_day,
        start_time=None,
        end_time=None,
        windows=tuple(Window(each, start, end, Precision.UNSPECIFIED) for each in sectors),
        excluded_sectors=(),
        is_virtual=False,
        has_ministry_order=False,
        scope=Scope.NATIONAL,
        region=None,
        province=None,
        affected_areas=(),
        companies=(),
        location=None,
        staff_group=StaffGroup.UNKNOWN,
    )
