"""Merges the periods of one sector into a short, ordered list of windows."""

from collections.abc import Iterable
from datetime import date, timedelta
from itertools import groupby

from paletta.domain import ROME, Precision, Sector, Window
from paletta.parsing.periods import (
    MAX_INTERVAL_COUNT,
    ONE_DAY,
    Interval,
    Period,
    WholeDays,
    to_instant,
)
from paletta.parsing.text_dates import list_days


def merge_periods(sector: Sector, periods: Iterable[Period]) -> list[Window]:
    """Return windows that cover exactly `periods`, or whole days when those would be too many."""
    unique_periods = list(dict.fromkeys(periods))
    whole_days = [period for period in unique_periods if isinstance(period, WholeDays)]
    intervals = _merge_intervals([each for each in unique_periods if isinstance(each, Interval)])
    all_days = {d for each in whole_days if each.precision is Precision.ALL_DAY for d in each.days}
    windows = _merge_whole_days(sector, whole_days, all_days) + [
        _build_window(sector, interval, Precision.EXACT)
        for interval in intervals
        if not all_days.issuperset(list_covered_days(interval))
    ]
    if len(windows) > MAX_INTERVAL_COUNT:
        days = {day for period in unique_periods for day in list_covered_days(period)}
        return [_build_day_window(sector, min(days), max(days), Precision.UNSPECIFIED, None)]
    return sorted(windows, key=lambda window: (window.start.timestamp(), window.end.timestamp()))


def list_covered_days(period: Period) -> list[date]:
    if isinstance(period, WholeDays):
        return list(period.days)
    last_instant = period.end - timedelta(microseconds=1)
    return list_days(period.start.astimezone(ROME).date(), last_instant.astimezone(ROME).date())


def _merge_intervals(intervals: list[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals, key=lambda each: (each.start, -each.end.timestamp())):
        if not merged or interval.start > merged[-1].end:
            merged.append(interval)
        elif interval.end > merged[-1].end:
            # No stated duration describes the union of two ranges.
            merged[-1] = Interval(merged[-1].start, interval.end, None)
    return merged


def _merge_whole_days(
    sector: Sector, whole_days: list[WholeDays], all_days: set[date]
) -> list[Window]:
    """Return one window for each run of consecutive days with the same precision."""
    durations: dict[date, set[float | None]] = {}
    for period in whole_days:
        days = period.days if period.precision is Precision.ALL_DAY else period.days - all_days
        for day in days:
            durations.setdefault(day, set()).add(period.duration_hours)

    def get_run_key(item: tuple[int, date]) -> tuple[int, bool]:
        index, day = item
        return day.toordinal() - index, day in all_days

    windows = []
    for (_, is_all_day), items in groupby(enumerate(sorted(durations)), key=get_run_key):
        run = [day for _, day in items]
        stated_hours = {hours for day in run for hours in durations[day] if hours}
        precision = Precision.ALL_DAY if is_all_day else Precision.UNSPECIFIED
        hours = stated_hours.pop() if len(stated_hours) == 1 else None
        windows.append(_build_day_window(sector, run[0], run[-1], precision, hours))
    return windows


def _build_day_window(
    sector: Sector, first: date, last: date, precision: Precision, hours: float | None
) -> Window:
    interval = Interval(to_instant(first), to_instant(last + ONE_DAY), hours)
    return _build_window(sector, interval, precision)


def _build_window(sector: Sector, interval: Interval, precision: Precision) -> Window:
    start, end = interval.start.astimezone(ROME), interval.end.astimezone(ROME)
    return Window(sector, start, end, precision, interval.duration_hours)
