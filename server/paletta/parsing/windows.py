"""Chooses the clauses that apply to each affected sector, and builds its windows."""

from collections.abc import Iterable
from dataclasses import dataclass, replace

from paletta.domain import ROME, Sector, Window
from paletta.parsing.clauses import Clause, Statement, parse_clauses
from paletta.parsing.merging import list_covered_days, merge_periods
from paletta.parsing.periods import ONE_HOUR, Interval, Period, WholeDays, resolve_statement
from paletta.parsing.sector_names import TRANSPORT_SECTORS, Extent, drop_qualified_groups
from paletta.parsing.sectors import Coverage
from paletta.parsing.text_dates import ListedDays
from paletta.parsing.tokens import Kind


@dataclass(frozen=True, slots=True)
class _ResolvedStatement:
    statement: Statement
    periods: list[Period]


@dataclass(frozen=True, slots=True)
class _ResolvedClause:
    extents: dict[Sector, set[Extent]]
    statements: list[_ResolvedStatement]
    is_qualified: bool  # TPL ROMA 9-13 says nothing about the rest of the sector


def parse_windows(
    hours: str, listed: ListedDays, coverage: Coverage, excluded_sectors: Iterable[Sector]
) -> list[Window]:
    """Return the windows of each affected sector from the normalized `hours`."""
    is_general = coverage.sector is Sector.GENERAL
    clauses = parse_clauses(
        hours, has_sector_headings=is_general or coverage.sector is Sector.TRAIN
    )
    opening, *headed = (_resolve_clause(each, listed, is_general=is_general) for each in clauses)
    stated = [opening, *headed] if clauses[0].statements else headed
    unexplained_days = _find_unexplained_days(stated, listed)
    sectors = coverage.affected_sectors.difference(excluded_sectors)
    windows = []
    for sector in (each for each in TRANSPORT_SECTORS if each in sectors):
        statements = _select_statements(sector, opening, headed, coverage.sector)
        periods = [period for statement in statements for period in statement.periods]
        windows += merge_periods(sector, [*periods, unexplained_days])
    return windows


def _resolve_clause(clause: Clause, listed: ListedDays, *, is_general: bool) -> _ResolvedClause:
    extents: dict[Sector, set[Extent]] = {}
    for name in drop_qualified_groups(clause.names):
        for sector in name.sectors:
            extents.setdefault(sector, set()).add(name.extent)
    statements = clause.statements or [Statement()]
    is_qualified = statements[0].has_label or statements[0].is_place_limited
    if is_general and is_qualified and not clause.names:
        statements = [*statements, Statement()]  # the label can be a misspelled sector
    resolved = [_ResolvedStatement(each, resolve_statement(each, listed)) for each in statements]
    return _ResolvedClause(extents, _drop_explained(resolved, is_general=is_general), is_qualified)


def _select_statements(
    sector: Sector, opening: _ResolvedClause, headed: list[_ResolvedClause], row_sector: Sector
) -> list[_ResolvedStatement]:
    """A sector's own clause replaces a group's, which replaces the opening clause.

    A clause for a sub-sector, a company or a place adds to them and replaces nothing.
    """
    named = [clause for clause in headed if sector in clause.extents]
    own = [clause for clause in named if Extent.GROUP not in clause.extents[sector]]
    for clauses, extent in ((own, Extent.WHOLE), (named, Extent.GROUP)):
        if any(extent in each.extents[sector] and not each.is_qualified for each in clauses):
            # In a rail strike, an opening range is about trains too.
            kept = [e for e in opening.statements if sector is row_sector and e.statement.ranges]
            return kept + [statement for clause in clauses for statement in clause.statements]
    added = [statement for clause in named for statement in clause.statements]
    if row_sector is Sector.GENERAL:
        return opening.statements + added
    # A rail strike consists of its parts: TRENITALIA 9-17; TRENORD 10-18 leaves nothing unknown.
    has_opening = bool(opening.statements[0].statement.kinds)
    if not has_opening and any(not each.statement.is_place_limited for each in added):
        return added
    return _drop_explained(opening.statements + added, is_general=False)


def _drop_explained(
    statements: list[_ResolvedStatement], *, is_general: bool
) -> list[_ResolvedStatement]:
    """Drop each bare duration whose times the next statement gives, and pass its hours on."""
    kept: list[_ResolvedStatement] = []
    for each in statements:
        if kept and _is_explained_by(kept[-1].statement, each, is_general=is_general):
            hours = kept.pop().statement.duration_hours
            periods = [replace(p, duration_hours=p.duration_hours or hours) for p in each.periods]
            kept.append(replace(each, periods=periods))
        else:
            kept.append(each)
    return kept


def _is_explained_by(
    statement: Statement, following: _ResolvedStatement, *, is_general: bool
) -> bool:
    """True for 4 ORE: URBANO 9-13, and false for 24 ORE - FUNICOLARE 9-13."""
    if not statement.kinds or not statement.kinds <= {Kind.DURATION, Kind.ALL_DAY}:
        return False
    if following.statement.is_place_limited or (is_general and following.statement.has_label):
        return False
    hours = statement.duration_hours or 24
    intervals = [period for period in following.periods if isinstance(period, Interval)]
    range_hours = sum((interval.end - interval.start) / ONE_HOUR for interval in intervals)
    return range_hours >= max(hours - 1, hours * 0.75)


def _find_unexplained_days(clauses: list[_ResolvedClause], listed: ListedDays) -> WholeDays:
    """Return the first and last listed day if no clause reaches them: one of the two has a typo."""
    days = {listed.first, listed.last}
    for period in (p for clause in clauses for each in clause.statements for p in each.periods):
        days.difference_update(list_covered_days(period))
        if isinstance(period, Interval):  # ALLE 24.00 DEL 5/6 can be listed until 6/6
            days.discard(period.end.astimezone(ROME).date())
            days.discard((period.start - ONE_HOUR / 60).astimezone(ROME).date())
    return WholeDays(frozenset(days))
