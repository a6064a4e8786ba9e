"""Reconciles the ministry's list with the stored strikes, and writes the change log."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, fields
from datetime import date, datetime

from sqlalchemy import or_, select

from paletta.domain import MinistryRow, ParsedStrike, Status
from paletta.ingest.identity import Candidate, build_candidate, hash_row, pair_candidates
from paletta.ingest.limits import REPARSE_PERIOD, reject_mass_removal
from paletta.models import Strike, StrikeChange, db
from paletta.parsing.listed_dates import parse_listed_date
from paletta.parsing.strike import parse_strike
from paletta.sources.ministry import MinistryList

# The status is not among them, because `removed` comes from the list and not from the row.
_DERIVED_FIELDS = [field.name for field in fields(ParsedStrike) if field.name != "status"]


@dataclass(frozen=True, slots=True)
class ParsedRow:
    row: MinistryRow
    parsed: ParsedStrike


def reconcile_strikes(
    ministry_list: MinistryList, now: datetime, *, is_first_import: bool, force: bool
) -> None:
    """Apply `ministry_list` in the caller's transaction. `force` accepts a mass removal."""
    list_date = ministry_list.list_date
    listed_rows = _merge_duplicates(ministry_list.rows)
    stored_strikes = _load_related_strikes(listed_rows, list_date)
    # The old text goes through today's parser, so that a parser fix is never logged as a change.
    stored_rows = _parse_stored_rows(stored_strikes.values(), listed_rows)
    ids_by_hash = _match_rows(listed_rows, stored_rows)

    upcoming_ids = {
        strike.id
        for strike in stored_strikes.values()
        if strike.status is Status.ACTIVE
        and _get_last_list_date(stored_rows[strike.id]) >= list_date
    }
    missing_ids = stored_strikes.keys() - ids_by_hash.values()
    removed_ids = missing_ids & upcoming_ids
    if not force:
        reject_mass_removal(len(removed_ids), len(upcoming_ids))

    changes = []
    for row_hash, listed in listed_rows.items():
        if strike_id := ids_by_hash.get(row_hash):
            strike = stored_strikes[strike_id]
            is_rescheduled = _is_rescheduled(stored_rows[strike_id].parsed, listed.parsed)
        else:
            # The hash is taken when a strike was first seen with this text and edited since.
            salt = now.isoformat() if row_hash in stored_strikes else ""
            strike, is_rescheduled = Strike(id=hash_row(listed.row, salt), first_seen=now), False
            db.session.add(strike)
        strike.last_seen = now
        changes.append(_update_strike(strike, listed, listed.parsed.status, is_rescheduled))
    for strike_id in sorted(missing_ids):
        strike = stored_strikes[strike_id]
        status = Status.REMOVED if strike_id in removed_ids else strike.status
        changes.append(_update_strike(strike, stored_rows[strike_id], status, False))

    db.session.flush()
    if not is_first_import:
        db.session.add_all(change for change in changes if change)


def _merge_duplicates(rows: Iterable[MinistryRow]) -> dict[str, ParsedRow]:
    """Return the rows by hash. Identical rows are one strike, active while any copy is."""
    rows_by_hash: dict[str, ParsedRow] = {}
    for row in rows:
        row_hash, parsed = hash_row(row), parse_strike(row)
        if row_hash not in rows_by_hash or parsed.status is Status.ACTIVE:
            rows_by_hash[row_hash] = ParsedRow(row, parsed)
    return rows_by_hash


def _load_related_strikes(listed_rows: dict[str, ParsedRow], list_date: date) -> dict[str, Strike]:
    """Return by id the recent strikes, and each older one that a listed row could match."""
    oldest_date = list_date - REPARSE_PERIOD
    query = select(Strike).where(
        or_(
            Strike.end_date >= oldest_date,
            Strike.listed_end_date >= oldest_date,
            Strike.id.in_(listed_rows),
            Strike.received_at.in_({each.row.received_at for each in listed_rows.values()} - {""}),
            Strike.listed_start_date.in_(
                {each.parsed.listed_start_date for each in listed_rows.values()}
            ),
        )
    )
    return {strike.id: strike for strike in db.session.scalars(query)}


def _parse_stored_rows(
    strikes: Iterable[Strike], listed_rows: dict[str, ParsedRow]
) -> dict[str, ParsedRow]:
    already_parsed = {listed.row: listed for listed in listed_rows.values()}
    return {
        strike.id: already_parsed.get(strike.row) or ParsedRow(strike.row, parse_strike(strike.row))
        for strike in strikes
    }


def _get_last_list_date(stored: ParsedRow) -> date:
    """Return the last day on which a missing row means that its strike was withdrawn.

    The list drops a row after its typed end date, even one that is before its start date.
    """
    end_date = stored.parsed.listed_end_date
    return min(end_date, parse_listed_date(stored.row.end_date) or end_date)


def _match_rows(
    listed_rows: dict[str, ParsedRow], stored_rows: dict[str, ParsedRow]
) -> dict[str, str]:
    """Return strike ids by row hash: first for unchanged rows, then for edited ones."""
    ids_by_hash, missing_strikes = {}, {}
    for strike_id, stored in stored_rows.items():
        if (row_hash := hash_row(stored.row)) in listed_rows:
            ids_by_hash[row_hash] = strike_id
        else:
            missing_strikes[strike_id] = _build_candidate(stored)
    unknown_rows = {
        row_hash: _build_candidate(listed)
        for row_hash, listed in listed_rows.items()
        if row_hash not in ids_by_hash
    }
    return ids_by_hash | pair_candidates(unknown_rows, missing_strikes)


def _build_candidate(parsed_row: ParsedRow) -> Candidate:
    parsed = parsed_row.parsed
    company = parsed.companies[0] if parsed.companies else None
    return build_candidate(parsed_row.row, parsed.listed_start_date.isoformat(), company)


def _is_rescheduled(before: ParsedStrike, after: ParsedStrike) -> bool:
    return _get_schedule(before) != _get_schedule(after)


def _get_schedule(parsed: ParsedStrike) -> Sequence[object]:
    windows = {(each.sector, each.start, each.end, each.precision) for each in parsed.windows}
    return parsed.start_date, parsed.end_date, windows


def _update_strike(
    strike: Strike, parsed_row: ParsedRow, status: Status, is_rescheduled: bool
) -> StrikeChange | None:
    """Write `parsed_row` and `status` to `strike`. Return the log entry for a real change."""
    previous_status = strike.status
    strike.row = parsed_row.row
    strike.received_at = parsed_row.row.received_at
    strike.status = status
    for name in _DERIVED_FIELDS:
        setattr(strike, name, getattr(parsed_row.parsed, name))
    if status is previous_status and not is_rescheduled:
        return None
    return StrikeChange(
        strike_id=strike.id,
        previous_status=previous_status,
        status=status,
        is_rescheduled=is_rescheduled,
    )
