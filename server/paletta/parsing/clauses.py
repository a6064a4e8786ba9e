"""Groups the hours text into clauses: sector names, and the statements of hours under them.

    INTERA GIORNATA - FERROVIARIO 8 ORE: 9-17; TPL: URBANO 9-13, EXTRAURBANO 4 ORE

has an opening clause without names, a rail clause, and a local-transit clause of two statements.
"""

from dataclasses import dataclass, field, replace

from paletta.parsing.sector_names import SectorName
from paletta.parsing.segments import Segment, split_segments
from paletta.parsing.text_dates import LISTED_SPAN, DateSpan
from paletta.parsing.time_ranges import TimeRange
from paletta.parsing.tokens import HOURS_KINDS, TIMING_KINDS, Kind, Token, tokenize_hours


@dataclass(slots=True)
class Statement:
    """One duration with its ranges and dates. An empty statement means unknown hours."""

    kinds: set[Kind] = field(default_factory=set)
    duration_hours: float | None = None
    ranges: list[TimeRange] = field(default_factory=list)
    date_spans: list[DateSpan] = field(default_factory=list)
    shared_date_spans: tuple[DateSpan, ...] = ()  # from a date that heads several statements
    preceding_duration_hours: float | None = None  # 4 in 4 ORE: URBANO DALLE 22 A FINE SERVIZIO
    has_label: bool = False
    is_place_limited: bool = False


@dataclass(slots=True)
class Clause:
    names: list[SectorName] = field(default_factory=list)
    statements: list[Statement] = field(default_factory=list)


def parse_clauses(hours: str, *, has_sector_headings: bool) -> list[Clause]:
    """Return the clauses of the normalized `hours`. The first is the opening clause.

    Without `has_sector_headings` a sector name is a label, such as SETTORE FERROVIA in the row
    of a bus company, and every statement is in the opening clause.
    """
    tokens = tokenize_hours(hours)
    if not has_sector_headings:
        tokens = [Token(Kind.LABEL) if token.kind is Kind.SECTOR else token for token in tokens]
    segments = split_segments(tokens)
    builder = _ClauseBuilder(is_ordered_by_date=sum(bool(s.leading_dates) for s in segments) > 1)
    for segment in segments:
        builder.add_segment(segment)
    return builder.clauses


class _ClauseBuilder:
    def __init__(self, *, is_ordered_by_date: bool) -> None:
        self.clauses = [Clause()]
        self._is_ordered_by_date = is_ordered_by_date
        self._shared_date_spans: tuple[DateSpan, ...] = ()
        self._last_duration_hours: float | None = None
        self._is_heading_open = False
        self._gap: set[Kind] = set()  # the kinds since the last timing token or sector name
        self._previous_kind: Kind | None = None

    def add_segment(self, segment: Segment) -> None:
        self._gap.add(Kind.DASH)
        self._is_heading_open &= segment.follows_dash  # AEREO - TPL: 4 ORE is one heading
        if segment.leading_dates:
            # A lone leading date does not say that the later clauses are on that day only.
            listed_spans = () if self._is_ordered_by_date else (LISTED_SPAN,)
            self._shared_date_spans = (*segment.leading_dates, *listed_spans)
        for token in segment.tokens:
            if token.sector_name:
                self._add_sector_name(token.sector_name)
            elif token.kind in TIMING_KINDS:
                self._add_timing(token, segment)
            else:
                self._gap.add(Kind.LABEL if token.kind is Kind.PLACE_LIMIT else token.kind)

    def _add_sector_name(self, name: SectorName) -> None:
        if not self._is_heading_open:
            self.clauses.append(Clause())
        self.clauses[-1].names.append(name)
        self._is_heading_open = True
        self._gap.clear()

    def _add_timing(self, token: Token, segment: Segment) -> None:
        statements = self.clauses[-1].statements
        if not statements or self._starts_statement(statements[-1], token):
            statements.append(
                Statement(
                    shared_date_spans=self._shared_date_spans,
                    preceding_duration_hours=self._last_duration_hours,
                    is_place_limited=segment.is_place_limited,
                )
            )
        statement = statements[-1]
        statement.has_label |= Kind.LABEL in self._gap and not statement.kinds & HOURS_KINDS
        statement.kinds.add(token.kind)
        statement.date_spans += token.date_spans
        if token.time_range:
            is_valid = token.time_range.is_valid and token.kind is Kind.RANGE
            statement.ranges.append(replace(token.time_range, is_valid=is_valid))
        if token.kind is Kind.DURATION:
            statement.duration_hours = self._last_duration_hours = token.duration_hours
        self._is_heading_open = False
        self._previous_kind = token.kind
        self._gap.clear()

    def _starts_statement(self, current: Statement, token: Token) -> bool:
        if not current.kinds & HOURS_KINDS or token.kind is Kind.UNREADABLE:
            return False
        if token.kind is Kind.DATES:
            return Kind.DASH in self._gap
        if Kind.LABEL in self._gap:
            return True
        if token.kind is Kind.RANGE:
            if current.ranges:  # 8-12 DEL 5 E 6/6 E 14-18 DEL 7 E 8/6
                return self._previous_kind is Kind.DATES
            return bool(self._gap - {Kind.COLON})  # only 24 ORE: 9-17 binds the range for certain
        if token.kind is Kind.DURATION:
            return Kind.DURATION in current.kinds or bool(current.ranges and Kind.DASH in self._gap)
        return bool(current.ranges)
