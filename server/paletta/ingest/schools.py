"""Reconciles the schools dashboard with the stored school strikes."""

from collections.abc import Iterable
from datetime import date, datetime

from sqlalchemy import or_, select

from paletta.domain import SchoolRow, Status
from paletta.ingest.limits import REPARSE_PERIOD, reject_mass_removal
from paletta.models import SchoolStrike, db
from paletta.parsing.schools import affects_classes, parse_school_scope


def reconcile_school_strikes(
    rows: Iterable[SchoolRow], list_date: date, now: datetime, *, force: bool
) -> None:
    """Apply `rows` in the caller's transaction. `force` accepts a mass removal."""
    rows_by_id = {f"{row.strike_id}_{row.date}": row for row in rows}
    query = select(SchoolStrike).where(
        or_(SchoolStrike.date >= list_date - REPARSE_PERIOD, SchoolStrike.id.in_(rows_by_id))
    )
    strikes = {strike.id: strike for strike in db.session.scalars(query)}

    upcoming_ids = {
        strike.id
        for strike in strikes.values()
        if strike.status is Status.ACTIVE and strike.date >= list_date
    }
    removed_ids = upcoming_ids - rows_by_id.keys()
    if not force:
        reject_mass_removal(len(removed_ids), len(upcoming_ids))
    for strike_id in removed_ids:
        strikes[strike_id].status = Status.REMOVED

    for strike_id, row in rows_by_id.items():
        strike = strikes.setdefault(strike_id, SchoolStrike(id=strike_id, date=row.date))
        strike.title, strike.staff, strike.unions = row.title, row.staff, row.unions
        strike.status, strike.fetched_at = row.status, now
    for strike in strikes.values():
        strike.affects_classes = affects_classes(strike.title, strike.staff)
        strike.scope, strike.region = parse_school_scope(strike.title, strike.staff)
    db.session.add_all(strikes.values())
