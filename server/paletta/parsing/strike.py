"""Derives every parsed field of a ministry row."""

import re
from dataclasses import replace
from datetime import date, time

from paletta.domain import MinistryRow, ParsedStrike, Precision, Sector, Status, Window
from paletta.parsing.areas import parse_placement
from paletta.parsing.companies import parse_companies
from paletta.parsing.exclusions import find_excluded_sectors
from paletta.parsing.listed_dates import parse_listed_dates
from paletta.parsing.local_railways import parse_local_railway_regions
from paletta.parsing.location import parse_location
from paletta.parsing.periods import ONE_DAY
from paletta.parsing.sector_names import TRANSPORT_SECTORS
from paletta.parsing.sectors import Coverage, parse_coverage
from paletta.parsing.spelling import correct_spelling
from paletta.parsing.staff_group import parse_staff_group
from paletta.parsing.text import normalize_text
from paletta.parsing.text_dates import ListedDays
from paletta.parsing.tokens import has_readable_hours
from paletta.parsing.windows import parse_windows

_VIRTUAL = re.compile(r"(?<!NON )\bVIRTUAL[EI]\b")
_ORDER = re.compile(r"\bORDINANZA\b|\bO\. ?M\.")
_ORDER_EFFECT = re.compile(r"RIDU[CZ]|RIDOTT|DIFFERI|RINVI|POSTICIP|PRECETT|MINISTERIALE")


def parse_strike(row: MinistryRow) -> ParsedStrike:
    """Return the parsed fields of `row`. Unreadable text gives `unspecified` windows."""
    staff, hours, note = normalize_text(row.staff), _get_hours(row), normalize_text(row.note)
    listed = ListedDays(*parse_listed_dates(row))
    coverage = parse_coverage(normalize_text(row.sector), staff, hours, note)
    excluded_sectors = _parse_excluded_sectors(coverage, (staff, hours, note))
    is_virtual = any(_VIRTUAL.search(text) for text in (staff, hours, note))
    windows = [] if is_virtual else parse_windows(hours, listed, coverage, excluded_sectors)
    if coverage.sector is Sector.TRAIN:
        windows = _limit_to_local_railways(windows, note)
    start_date, start_time = _get_start(windows) if windows else (listed.first, None)
    end_date, end_time = _get_end(windows) if windows else (listed.last, None)
    placement = parse_placement(row, coverage.sector)
    return ParsedStrike(
        sector=coverage.sector,
        is_general_strike=coverage.is_general_strike,
        status=_parse_status(row.status),
        listed_start_date=listed.first,
        listed_end_date=listed.last,
        start_date=start_date,
        end_date=end_date,
        start_time=start_time,
        end_time=end_time,
        windows=tuple(windows),
        excluded_sectors=excluded_sectors,
        is_virtual=is_virtual,
        has_ministry_order=bool(_ORDER.search(note) and _ORDER_EFFECT.search(note)),
        scope=placement.scope,
        region=placement.region,
        province=placement.province,
        affected_areas=placement.affected_areas,
        companies=parse_companies(row.staff),
        location=parse_location(row.staff),
        staff_group=parse_staff_group(row.staff, row.sector),
    )


def _get_hours(row: MinistryRow) -> str:
    """Return the normalized hours text, which some rows have in the unions field."""
    hours, unions = normalize_text(row.hours), normalize_text(row.unions)
    is_swapped = has_readable_hours(unions) and not has_readable_hours(hours)
    return correct_spelling(unions if is_swapped else hours)


def _parse_status(status: str) -> Status:
    return Status.CANCELLED if normalize_text(status).startswith("REVOCAT") else Status.ACTIVE


def _parse_excluded_sectors(coverage: Coverage, texts: tuple[str, ...]) -> tuple[Sector, ...]:
    sectors = {sector for text in texts for sector in find_excluded_sectors(text)}
    if coverage.is_single_sector_row:
        sectors.discard(coverage.sector)  # a row can exclude only a part of its own sector
    return tuple(sector for sector in TRANSPORT_SECTORS if sector in sectors)


def _limit_to_local_railways(windows: list[Window], note: str) -> list[Window]:
    regions = parse_local_railway_regions(note)
    return [
        replace(window, is_local_rail_only=True, regions=regions)
        if window.sector is Sector.BUS_METRO
        else window
        for window in windows
    ]


def _get_start(windows: list[Window]) -> tuple[date, str | None]:
    """Return the first day, and the time unless a whole-day window starts then too."""
    first = min(windows, key=lambda w: (w.start.timestamp(), w.precision is Precision.EXACT))
    is_exact = first.precision is Precision.EXACT
    return first.start.date(), f"{first.start:%H:%M}" if is_exact else None


def _get_end(windows: list[Window]) -> tuple[date, str | None]:
    """Return the last covered day, and the time unless a whole-day window ends then too."""
    last = max(windows, key=lambda w: (w.end.timestamp(), w.precision is not Precision.EXACT))
    is_exact = last.precision is Precision.EXACT
    if last.end.time() == time():
        return last.end.date() - ONE_DAY, "24:00" if is_exact else None
    return last.end.date(), f"{last.end:%H:%M}"
