"""Reads one time range (DALLE 21.00 DEL 5/6 ALLE 21.00 DEL 6/6) or one duration (4 ORE)."""

import re
from dataclasses import dataclass
from datetime import timedelta

from paletta.parsing.text_dates import (
    DAY,
    DAY_BEFORE,
    LIST_SEPARATOR,
    MONTH,
    OF_DAY,
    TextDate,
    parse_text_date,
)

# After a comma and a space, two digits that can be an hour start the next range: 9-13, 15-19.
_MINUTES = r"(?:(?: ?[.:]{1,2} ?|[,;])\d\d| ?, ?(?:0[01]|2[5-9]|[3-5]\d)|[.,:]0)(?!\d)"
# A number without minutes is not a time when it starts a date or a duration.
_TIME = rf"\d{{1,2}}(?>{_MINUTES}|(?!\d| ?/ ?\d| ?OR[AE]\b))"
_HOURS_WORD = r"(?:(?:ORE|H)\.? ?)?"
_FROM = rf"(?:DA(?:L+[EA])?|DELLE|[TF]RA LE) ?{_HOURS_WORD}"
_TO = rf"(?:(?:FINO )?A(?:L+[EA])?|E LE|-|/(?= ?\d\d?[.,:]\d\d)) ?{_HOURS_WORD}"
_SERVICE = r"(?:DE?[LI] )?(?:SERV[A-Z]*|TURN[OI]|ESERCIZIO|CORSE|GIORNATA|PRESTAZIONE)"
_SERVICE_START = rf"(?:DA|DALL ?'|DALL) ?INIZIO {_SERVICE}"
_SERVICE_END = rf"(?:(?:FINO )?(?:A|AL|ALLA)|-) ?(?:(?:FINE|TERMINE) ?{_SERVICE}|F\. ?S\.)"
_DATE = rf"(?>{DAY_BEFORE}|{OF_DAY}{DAY}(?:{MONTH}|\.\d\d?(?:\.\d{{2,4}})?(?!\d))?)"
_BARE_DATE = rf"(?>{DAY}{MONTH})"
# DALLE 8.00 ALLE 22.00 DEL 5 E 6/6 is a daily range, whose dates are a token of their own.
_NO_FURTHER_DATE = rf"(?!(?:{LIST_SEPARATOR}| AL ?){DAY}(?:{MONTH}| ?(?:,|E) ?\d))"

TIME_RANGE = re.compile(
    rf"(?:(?P<from>{_FROM})?(?P<start>{_TIME})|{_SERVICE_START})"
    rf"(?: ?(?P<start_date>{_DATE}|{_BARE_DATE}))?+"
    rf"(?: ?(?:{_TO}(?P<end>{_TIME})|(?P<service_end>{_SERVICE_END}))"
    rf"(?: ?(?P<end_date>(?(start_date)(?:{_DATE}|{_BARE_DATE})|{_DATE}{_NO_FURTHER_DATE})))?"
    # A start without an end needs DALLE, and no unreadable end after it (A CHIUSURA).
    r"|(?(from)(?! ?(?:A|AL+[AE]?|[FS]INO)\b)|(?!)))",
    re.ASCII,
)
DURATION = re.compile(
    r"(?P<hours>\d{1,3})(?:[.,:](?P<fraction>\d\d?))? ?(?:OR[AE]|H)(?![A-Z])"
    r"(?: E (?:(?P<half>MEZZ[AO])|(?P<minutes>\d\d)(?: ?'| ?MIN[A-Z]*|(?= ?:| DAL))))?"
    r"|(?P<only_minutes>\d{1,3}) ?MIN[A-Z]*",
    re.ASCII,
)


@dataclass(frozen=True, slots=True)
class TimeRange:
    """Times are offsets from midnight. `end` is None when the text gives no end time."""

    start: timedelta
    end: timedelta | None
    start_date: TextDate | None
    end_date: TextDate | None
    is_until_service_end: bool
    is_valid: bool


def parse_time_range(match: re.Match[str]) -> TimeRange:
    """Return the range of a `TIME_RANGE` match. A time such as 33.59 makes it invalid."""
    start, end = _parse_time(match["start"] or "0"), _parse_time(match["end"] or "0")
    return TimeRange(
        start=start or timedelta(),
        end=end if match["end"] else None,
        start_date=parse_text_date(match["start_date"]) if match["start_date"] else None,
        end_date=parse_text_date(match["end_date"]) if match["end_date"] else None,
        is_until_service_end=bool(match["service_end"]),
        is_valid=start is not None and end is not None,
    )


def parse_duration_hours(match: re.Match[str]) -> float | None:
    """Return the hours of a `DURATION` match, or None for 0 ORE."""
    minutes = int(match["minutes"] or match["only_minutes"] or (30 if match["half"] else 0))
    if fraction := match["fraction"]:  # 3,5 ORE and 3.30 ORE are equal
        minutes += int(fraction) * 6 if len(fraction) == 1 else int(fraction)
    return round(int(match["hours"] or 0) + minutes / 60, 2) or None


def _parse_time(text: str) -> timedelta | None:
    hour, minute, *_ = *map(int, re.findall("[0-9]+", text)), 0
    return timedelta(hours=hour, minutes=minute) if hour <= 24 and minute <= 59 else None
