"""Groups tokens into segments in one canonical order: sector names first, then their hours."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from paletta.parsing.text_dates import LISTED_SPAN, DateSpan
from paletta.parsing.tokens import HOURS_KINDS, TIMING_KINDS, Kind, Token

_SEPARATORS = (Kind.SEMICOLON, Kind.DASH)


@dataclass(frozen=True, slots=True)
class Segment:
    """The tokens between two semicolons or dashes."""

    tokens: tuple[Token, ...]
    follows_dash: bool
    is_place_limited: bool
    leading_dates: tuple[DateSpan, ...]  # 2/2 in 2/2 TPL 4 ORE


def split_segments(tokens: list[Token]) -> list[Segment]:
    segments: list[Segment] = []
    for follows_dash, raw_tokens in _split_tokens(tokens):
        own_tokens = list(_remove_exceptions(raw_tokens))
        has_leading_dates = own_tokens and own_tokens[0].kind is Kind.DATES
        segments.append(
            Segment(
                tokens=tuple(_move_sectors_first(own_tokens, is_first_segment=not segments)),
                follows_dash=follows_dash,
                is_place_limited=any(token.kind is Kind.PLACE_LIMIT for token in own_tokens),
                leading_dates=own_tokens[0].date_spans if has_leading_dates else (),
            )
        )
    return segments


def _split_tokens(tokens: list[Token]) -> Iterator[tuple[bool, list[Token]]]:
    """Yield the tokens of each segment, and whether a dash precedes them."""
    follows_dash = False
    group: list[Token] = []
    kinds: set[Kind] = set()
    for index, token in enumerate(tokens):
        next_kinds = (each.kind for each in tokens[index + 1 : index + 3])
        next_kind = next((kind for kind in next_kinds if kind is not Kind.COLON), None)
        is_separator = token.kind in _SEPARATORS or _ends_trailing_sector(group, token, next_kind)
        is_shared = _is_date_between_clauses(group, kinds, token, next_kind)
        if is_shared:
            token = replace(token, date_spans=(*token.date_spans, LISTED_SPAN))
            group.append(token)
        if is_separator or is_shared or _is_leading_date(kinds, token, next_kind):
            yield follows_dash, group
            follows_dash, group, kinds = token.kind is Kind.DASH, [], set()
        if not is_separator:
            group.append(token)
            kinds.add(token.kind)
    yield follows_dash, group


def _ends_trailing_sector(group: list[Token], token: Token, next_kind: Kind | None) -> bool:
    """True for the comma of 9-13 TPL, 10-14 AEREO."""
    if not group or token.kind is not Kind.COMMA or next_kind not in HOURS_KINDS:
        return False
    return group[0].kind in HOURS_KINDS and group[-1].kind is Kind.SECTOR


def _is_date_between_clauses(
    group: list[Token], previous_kinds: set[Kind], token: Token, next_kind: Kind | None
) -> bool:
    """True for 2/2 in TPL 4 ORE 2/2 AEREO 10-14, which can belong to either sector."""
    if token.kind is not Kind.DATES or next_kind is not Kind.SECTOR or Kind.DATES in previous_kinds:
        return False
    is_one_suffix_date = token.is_suffix and len(token.date_spans) == 1
    has_clause = Kind.SECTOR in previous_kinds and group[-1].kind is not Kind.COMMA
    return has_clause and not is_one_suffix_date


def _is_leading_date(previous_kinds: set[Kind], token: Token, next_kind: Kind | None) -> bool:
    """True for 2/2 in FERROVIARIO 9-17 2/2 TPL 4 ORE, and in 1/2 8-22 2/2 8-20."""
    if token.kind is not Kind.DATES or token.is_suffix:
        return False
    has_own_hours = next_kind in HOURS_KINDS and bool(previous_kinds & {Kind.RANGE, Kind.DATES})
    return has_own_hours or (next_kind is Kind.SECTOR and bool(previous_kinds & TIMING_KINDS))


def _remove_exceptions(tokens: list[Token]) -> Iterator[Token]:
    """Drop exclusions, guaranteed bands and overtime bans, whose times are not strike hours."""
    last_hours_index = max(
        (index for index, token in enumerate(tokens) if token.kind in HOURS_KINDS), default=-1
    )
    marker: Kind | None = None
    for index, token in enumerate(tokens):
        # ESCLUSO AEREO, FERROVIARIO 9-17
        starts_clause = (
            token.kind is Kind.SECTOR
            and 0 < index < last_hours_index
            and tokens[index - 1].kind in (Kind.COMMA, Kind.COLON)
        )
        if token.kind in (Kind.EXCEPTION, Kind.OVERTIME):
            marker = token.kind
        elif marker is None or starts_clause or token.kind is Kind.CLOSE_PARENTHESIS:
            marker = None
            yield token
        elif marker is Kind.EXCEPTION and token.kind in TIMING_KINDS:
            # The times can still be the strike's, so they widen the answer to whole days.
            yield replace(token, kind=Kind.UNREADABLE)


def _move_sectors_first(tokens: list[Token], *, is_first_segment: bool) -> list[Token]:
    """Reorder 2/2 TPL 4 ORE and DALLE 9 ALLE 13 PER IL TPL so that TPL comes first."""
    kinds = [token.kind for token in tokens]
    if Kind.SECTOR not in kinds:
        return tokens
    start = end = kinds.index(Kind.SECTOR)
    while end < len(kinds) and kinds[end] not in TIMING_KINDS:
        end += 1
    hours_before = HOURS_KINDS.intersection(kinds[:start])
    if hours_before:
        is_trailing = end == len(kinds)
        is_infix = not is_first_segment and Kind.RANGE not in hours_before  # ; 4 ORE TPL 9-13
        # In INTERA GIORNATA: FERROVIARIO, the hours are the opening clause.
        if kinds[start - 1] is Kind.COLON or not (is_trailing or is_infix):
            return tokens
    elif Kind.DATES not in kinds[:start]:
        return tokens
    return [*tokens[start:end], *tokens[:start], *tokens[end:]]
