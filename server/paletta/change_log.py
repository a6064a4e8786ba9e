"""Reads the change log."""

from collections import defaultdict
from collections.abc import Sequence
from enum import StrEnum

from sqlalchemy import func, select

from paletta.domain import Status
from paletta.models import StrikeChange, db


class ChangeKind(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    CANCELLED = "cancelled"
    REMOVED = "removed"


def load_cursor() -> int:
    """Return the id of the last entry. Refreshes hold a lock, so ids commit in order."""
    return db.session.scalar(select(func.max(StrikeChange.id))) or 0


def load_net_changes(since: int, cursor: int) -> dict[ChangeKind, list[str]]:
    """Return the strike ids by the net effect of the entries after `since`, up to `cursor`."""
    entries = db.session.scalars(
        select(StrikeChange)
        .where(StrikeChange.id > min(since, cursor), StrikeChange.id <= cursor)
        .order_by(StrikeChange.id)
    )
    entries_by_strike = defaultdict(list)
    for entry in entries:
        entries_by_strike[entry.strike_id].append(entry)

    ids_by_kind: dict[ChangeKind, list[str]] = {kind: [] for kind in ChangeKind}
    for strike_id, strike_entries in entries_by_strike.items():
        if kind := _get_net_change(strike_entries):
            ids_by_kind[kind].append(strike_id)
    return ids_by_kind


def _get_net_change(entries: Sequence[StrikeChange]) -> ChangeKind | None:
    before, after = entries[0].previous_status, entries[-1].status
    if before is after:
        is_rescheduled = any(entry.is_rescheduled for entry in entries)
        return ChangeKind.UPDATED if after is Status.ACTIVE and is_rescheduled else None
    if after is Status.ACTIVE:
        return ChangeKind.NEW
    if before is None:
        return None  # A strike that the client never saw as active needs no "called off" alert.
    if after is Status.CANCELLED:
        return ChangeKind.CANCELLED
    return ChangeKind.REMOVED if before is Status.ACTIVE else None
