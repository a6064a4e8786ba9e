"""Reads the dates inside the hours text, which omit the year and sometimes the month."""

import re
from dataclasses import dataclass, replace
from datetime import date, timedelta

MAX_DISTANCE_FROM_LISTED_DAYS = timedelta(days=7)

_MONTH_NAMES = (
    *("GENNAIO", "FEBBRAIO", "MARZO", "APRILE", "MAGGIO", "GIUGNO"),
    *("LUGLIO", "AGOSTO", "SETTEMBRE", "OTTOBRE", "NOVEMBRE", "DICEMBRE"),
)
DAY = r"\d{1,2}(?!\d)°?"
# The lookahead keeps the next date or time out of the year: 5/6 / 12/6.
_NUMERIC_MONTH = r" ?/ ?\d{1,2}(?!\d)(?: ?/ ?(?:\d{4}|\d\d(?! ?[/.:] ?\d))(?!\d))?"
MONTH = rf"(?:{_NUMERIC_MONTH}| ?(?:{'|'.join(_MONTH_NAMES)})(?: 20\d\d)?)"
_WEEKDAY = r"(?:GIORN[OI]|(?:LUNE|MARTE|MERCOLE|GIOVE|VENER)DI'?|SABATO|DOMENICA)"
OF_DAY = rf"(?:(?:DEL{{1,3}} ?'?|DEI|DI) ?(?:{_WEEKDAY} ?)?)"
DAY_BEFORE = r"DEL GIORNO (?:PRECEDENTE|PRIMA)"
_FROM_DAY = rf"DALL? ?'? ?(?:{_WEEKDAY} )?"
_TO_DAY = rf"(?:FINO )?ALL? ?'? ?(?:{_WEEKDAY} )?"
LIST_SEPARATOR = rf" ?(?:,|ED?) ?(?:IL |L ?' ?|{OF_DAY})?"

# The bound on the list's length keeps a failed match from rescanning a long text.
DATES = re.compile(
    rf"(?P<span>(?:{_FROM_DAY})?{DAY}{MONTH}? ?(?:{_TO_DAY}|- ?){DAY}{MONTH}"
    rf"|{_FROM_DAY}{DAY}{MONTH} {_TO_DAY}{DAY})"
    rf"|(?P<open_end>{_FROM_DAY}{DAY}{MONTH})"
    rf"|(?P<open_start>{_TO_DAY}{DAY}{MONTH})"
    rf"|(?P<suffix>{OF_DAY})?(?:{DAY}{MONTH}?{LIST_SEPARATOR}){{0,30}}{DAY}{MONTH}"
    rf"|(?P<day_span>{OF_DAY}{DAY} ?- ?{DAY}{MONTH})",
    re.ASCII,
)
_ONE_DATE = re.compile(rf"{DAY}{MONTH}?", re.ASCII)


@dataclass(frozen=True, slots=True)
class TextDate:
    day: int
    month: int | None = None
    year: int | None = None


@dataclass(frozen=True, slots=True)
class DateSpan:
    """An inclusive span. None stands for the first or the last listed day."""

    first: TextDate | None = None
    last: TextDate | None = None


LISTED_SPAN = DateSpan()
_DAY_BEFORE = TextDate(day=-1)


def parse_text_date(text: str) -> TextDate:
    if re.fullmatch(DAY_BEFORE, text):
        return _DAY_BEFORE
    day, *numbers = map(int, re.findall("[0-9]+", text))
    months = [index for index, name in enumerate(_MONTH_NAMES, start=1) if name in text]
    month, year, *_ = *months, *numbers, None, None
    return TextDate(day, month, year)


def parse_date_spans(match: re.Match[str]) -> tuple[DateSpan, ...]:
    """Return the spans of a `DATES` match."""
    dates = [parse_text_date(text) for text in _ONE_DATE.findall(match[0])]
    for index in reversed(range(len(dates) - 1)):  # 4 E 5/7
        if dates[index].month is None and dates[index].day < dates[index + 1].day:
            dates[index] = replace(dates[index], month=dates[index + 1].month)
    if match["span"] or match["day_span"]:
        return (DateSpan(dates[0], dates[1]),)
    if match["open_end"]:
        return (DateSpan(first=dates[0]),)
    if match["open_start"]:
        return (DateSpan(last=dates[0]),)
    return tuple(DateSpan(each, each) for each in dates)


def list_days(first: date, last: date) -> list[date]:
    return [first + timedelta(days=offset) for offset in range((last - first).days + 1)]


class ListedDays:
    """The listed days of a row, against which text dates are resolved."""

    def __init__(self, first: date, last: date) -> None:
        self.first, self.last = first, last
        self.days = list_days(first, last)
        self._candidates: dict[int, list[date]] = {}
        margin = MAX_DISTANCE_FROM_LISTED_DAYS
        nearby_days = list_days(first - margin, last + margin)
        for day in sorted(nearby_days, key=lambda day: not first <= day <= last):
            self._candidates.setdefault(day.day, []).append(day)

    def resolve_date(self, text_date: TextDate) -> date | None:
        """Return the matching day within a week of the listed days, or None for a typo."""
        if text_date == _DAY_BEFORE:
            return self.first - timedelta(days=1)
        for day in self._candidates.get(text_date.day, ()):
            has_year = text_date.year in (None, day.year, day.year % 100)
            if has_year and text_date.month in (None, day.month):
                return day
        return None

    def resolve_span(self, span: DateSpan) -> list[date]:
        """Return the days of `span`, or an empty list when it has a typo."""
        first = self.resolve_date(span.first) if span.first else self.first
        last = self.resolve_date(span.last) if span.last else self.last
        return list_days(first, last) if first and last else []
