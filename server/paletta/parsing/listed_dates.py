"""Reads the start and end date columns of a row."""

import re
from datetime import date, timedelta

from paletta.domain import MinistryRow

MAX_LISTED_SPAN = timedelta(days=366)
# The adapter rejects a row without a readable start date. This value keeps the parser total.
FALLBACK_DATE = date(1970, 1, 1)

# The year is 19xx to 21xx, so that date arithmetic on the result cannot overflow.
_LISTED_DATE = re.compile(r"([0-9]{1,2})/([0-9]{1,2})/((?:19|20|21)[0-9]{2})")


def parse_listed_date(text: str) -> date | None:
    """Return the date of a DD/MM/YYYY `text`, or None when it is not a calendar date."""
    match = _LISTED_DATE.fullmatch("".join(text.split()))
    if match is None:
        return None
    day, month, year = map(int, match.groups())
    try:
        return date(year, month, day)
    except ValueError:
        return None


def parse_listed_dates(row: MinistryRow) -> tuple[date, date]:
    """Return the first and last listed day. A mistyped end date (year 2107) is the start date."""
    start = parse_listed_date(row.start_date) or FALLBACK_DATE
    end = parse_listed_date(row.end_date)
    if end is None or not start <= end <= start + MAX_LISTED_SPAN:
        return start, start
    return start, end
