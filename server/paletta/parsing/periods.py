"""Turns one statement of hours into periods of real time."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from paletta.domain import ROME, Precision
from paletta.parsing.clauses import Statement
from paletta.parsing.text_dates import (
    LISTED_SPAN,
    MAX_DISTANCE_FROM_LISTED_DAYS,
    ListedDays,
    list_days,
)
from paletta.parsing.time_ranges import TimeRange
from paletta.parsing.tokens import Kind

# Two ranges a day for a month. Beyond it, whole days replace the ranges.
MAX_INTERVAL_COUNT = 62
ONE_DAY = timedelta(days=1)
ONE_HOUR = timedelta(hours=1)
_NOON = timedelta(hours=12)


@dataclass(frozen=True, slots=True)
class Interval:
    """Exact hours, in UTC so that comparison and subtraction hold across a clock change."""

    start: datetime
    end: datetime
    duration_hours: float | None


@dataclass(frozen=True, slots=True)
class WholeDays:
    days: frozenset[date]
    precision: Precision = Precision.UNSPECIFIED
    duration_hours: float | None = None


Period = Interval | WholeDays


def resolve_statement(statement: Statement, listed: ListedDays) -> list[Period]:
    """Return the periods of `statement`. Whatever is unclear becomes `unspecified` days."""
    spans = set(statement.date_spans or statement.shared_date_spans or [LISTED_SPAN])
    resolved_spans = [listed.resolve_span(span) for span in spans]
    days = sorted({day for span_days in resolved_spans for day in span_days})
    if not all(resolved_spans) or len(statement.ranges) * len(days) > MAX_INTERVAL_COUNT:
        return [_widen_to_days(statement, statement.ranges, days, listed)]
    periods = [
        period
        for each in statement.ranges
        for period in _resolve_range(each, statement, days, listed)
    ]
    if Kind.UNREADABLE in statement.kinds:
        periods.append(_widen_to_days(statement, [], days, listed))
    elif not statement.ranges or Kind.VARIES in statement.kinds:
        periods.append(_build_whole_days(statement, days))
    return periods


def to_instant(day: date, offset: timedelta = timedelta(), *, fold: int = 0) -> datetime:
    """Return the UTC instant at which Rome's clock reads `offset` past the midnight of `day`."""
    wall_time = datetime.combine(day, time()) + offset
    return wall_time.replace(tzinfo=ROME, fold=fold).astimezone(UTC)


def _build_whole_days(statement: Statement, days: list[date]) -> WholeDays:
    hours = statement.duration_hours or 0
    day_count, remainder = divmod(hours, 24)
    if not remainder and len(days) < day_count <= MAX_DISTANCE_FROM_LISTED_DAYS.days:
        # 48 ORE under one listed day
        longer_span = list_days(days[0], days[0] + (day_count - 1) * ONE_DAY)
        return WholeDays(frozenset([*days, *longer_span]), Precision.UNSPECIFIED, hours)
    # 24 ORE under two listed days does not say which hours.
    is_all_day = Kind.ALL_DAY in statement.kinds or hours >= 24 * len(days)
    precision = Precision.ALL_DAY if is_all_day else Precision.UNSPECIFIED
    return WholeDays(frozenset(days), precision, statement.duration_hours)


def _widen_to_days(
    statement: Statement, ranges: Iterable[TimeRange], days: list[date], listed: ListedDays
) -> WholeDays:
    """Return the listed days, plus every plausible date of an unclear statement."""
    text_dates = {text for each in ranges for text in (each.start_date, each.end_date) if text}
    range_days = {day for text in text_dates if (day := listed.resolve_date(text))}
    span_days = list_days(min([listed.first, *range_days]), max([listed.last, *range_days]))
    return WholeDays(frozenset([*days, *span_days]), duration_hours=statement.duration_hours)


def _resolve_range(
    time_range: TimeRange, statement: Statement, days: list[date], listed: ListedDays
) -> list[Period]:
    unclear = _widen_to_days(statement, [time_range], days, listed)
    end = _get_end_offset(time_range, statement)
    if end is None or not time_range.is_valid:
        return [unclear]
    if not time_range.start_date and _is_start_day_ambiguous(time_range, end, days, listed):
        nearby_days = {listed.first - ONE_DAY, listed.first + ONE_DAY}
        return [WholeDays(unclear.days | nearby_days, duration_hours=statement.duration_hours)]
    intervals = [
        _build_interval(start_day, time_range.start, end_day, end_offset, statement.duration_hours)
        for start_day, end_day, end_offset in _list_occurrences(time_range, end, days, listed)
    ]
    if not intervals or any(interval.end <= interval.start for interval in intervals):
        return [unclear]
    if time_range.start_date and not time_range.end_date and statement.date_spans:
        return [*intervals, unclear]  # DALLE 21 DEL 5/6 ALLE 21 IL 7/6: a date follows the range
    return _check_against_duration(intervals, statement, unclear)


def _check_against_duration(
    intervals: list[Interval], statement: Statement, unclear: WholeDays
) -> list[Period]:
    """Widen the occurrences of a statement's only range when its duration contradicts them."""
    hours = statement.duration_hours
    if not hours or len(statement.ranges) > 1:
        return [*intervals]
    first, last = intervals[0], intervals[-1]
    if abs(last.end - first.start - hours * ONE_HOUR) < ONE_HOUR:
        return [Interval(first.start, last.end, hours)]  # 33 ORE: 9-18, listed on two days
    # 24 ORE: DALLE 21.00 DEL 5/6 ALLE 2.00 DEL 6/6, or 24 ORE: 12-16 LIMITATAMENTE A CATANIA
    is_doubtful = statement.ranges[0].start_date or statement.is_place_limited
    is_too_short = 2 * (last.end - first.start) < hours * ONE_HOUR
    return [*intervals, unclear] if is_doubtful and is_too_short else [*intervals]


def _get_end_offset(time_range: TimeRange, statement: Statement) -> timedelta | None:
    """Return the range's end as an offset from the midnight of its start, or None if unknown."""
    start, end, hours = time_range.start, time_range.end, statement.duration_hours
    is_only_range = len(statement.ranges) == 1
    if time_range.is_until_service_end:
        # In 24 ORE: 8.30-17.00 E DALLE 20.00 A FINE SERVIZIO, 24 hours is the day's length.
        is_own_duration = hours and is_only_range
        hours = hours or statement.preceding_duration_hours or 0
        return max(ONE_DAY, start + hours * ONE_HOUR) if hours < 24 or is_own_duration else ONE_DAY
    if end is None:  # DALLE 21.00 DEL 27/11 (24 ORE)
        is_plain = statement.kinds <= {Kind.RANGE, Kind.DURATION, Kind.DATES}
        return start + hours * ONE_HOUR if hours and is_plain and is_only_range else None
    if end > start:
        return end
    # 4 ORE: DALLE 17.00 ALLE 12.00 is a typo, not a night.
    is_too_long = hours and end + ONE_DAY - start > (hours + 1) * ONE_HOUR
    return None if is_too_long and not time_range.start_date else end + ONE_DAY


def _is_start_day_ambiguous(
    time_range: TimeRange, end: timedelta, days: list[date], listed: ListedDays
) -> bool:
    """Tell whether an overnight range can start on the first listed day or the evening before."""
    if end <= ONE_DAY or time_range.is_until_service_end:
        return False
    ends_in_morning = end - ONE_DAY < _NOON
    if time_range.end_date:  # DALLE 22.00 ALLE 2.00 DEL 5/6, listed on 5/6
        return ends_in_morning and listed.resolve_date(time_range.end_date) == listed.first
    return days == listed.days == [listed.first] and not ends_in_morning  # DALLE 21 ALLE 21


def _list_occurrences(
    time_range: TimeRange, end: timedelta, days: list[date], listed: ListedDays
) -> list[tuple[date, date, timedelta]]:
    """Return the start day, end day and end offset of each occurrence, or none for a typo."""
    start_day = listed.resolve_date(time_range.start_date) if time_range.start_date else None
    end_day = listed.resolve_date(time_range.end_date) if time_range.end_date else None
    if (time_range.start_date and not start_day) or (time_range.end_date and not end_day):
        return []
    if start_day and end_day and time_range.end is not None:
        return [(start_day, end_day, time_range.end)]
    if start_day and end_day and end_day > start_day:  # A FINE SERVIZIO DEL 6/6
        return [(start_day, end_day, ONE_DAY)]
    if start_day:
        return [(start_day, start_day, end)]
    if end_day:
        is_overnight = end > ONE_DAY and time_range.end is not None
        day = end_day - ONE_DAY if is_overnight else end_day
        return [(day, day, end)]
    if end > ONE_DAY and days == listed.days and len(days) > 1:
        days = days[:-1]  # the last listed day is the morning on which the range ends
    return [(day, day, end) for day in days]


def _build_interval(
    start_day: date, start: timedelta, end_day: date, end: timedelta, hours: float | None
) -> Interval:
    start_instant = to_instant(start_day, start)
    if start_instant > to_instant(start_day, start, fold=1):
        # The clock skips this time in spring, so the strike starts at the change.
        start_instant = to_instant(start_day, start // ONE_HOUR * ONE_HOUR)
    # The clock reads this time twice in autumn. The second counts unless the duration rules it out.
    first_end, second_end = to_instant(end_day, end), to_instant(end_day, end, fold=1)
    is_complete = hours and first_end - start_instant > (hours - 0.5) * ONE_HOUR
    return Interval(start_instant, first_end if is_complete else max(first_end, second_end), hours)
