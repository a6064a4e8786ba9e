"""Decides which rows are the same strike. The ministry's rows have no id and are often edited."""

import hashlib
import json
from collections import defaultdict
from collections.abc import Hashable, Iterator, Mapping
from dataclasses import dataclass, fields

from paletta.domain import MinistryRow
from paletta.parsing.text import normalize_text

ID_LENGTH = 16
# Within a group that shares a match key, a row is compared with this many neighbours on each
# side, in sorted order. Real groups are smaller; the limit keeps a bulk edit linear.
MAX_NEIGHBOUR_DISTANCE = 10

_IDENTITY_FIELDS = [field.name for field in fields(MinistryRow) if field.name != "status"]


@dataclass(frozen=True, slots=True)
class Candidate:
    """A row, prepared for matching."""

    values: tuple[str, ...]
    keys: tuple[Hashable, ...]


def hash_row(row: MinistryRow, salt: str = "") -> str:
    """Return the hash of every field of `row` but its status."""
    content = json.dumps([getattr(row, name) for name in _IDENTITY_FIELDS]) + salt
    return hashlib.sha256(content.encode()).hexdigest()[:ID_LENGTH]


def build_candidate(row: MinistryRow, start_date: str, company: str | None) -> Candidate:
    values = {name: normalize_text(getattr(row, name)) for name in _IDENTITY_FIELDS}
    keys = (
        (values["received_at"], start_date),
        (values["received_at"], values["staff"]),
        (start_date, values["staff"], values["unions"]),
        (start_date, values["proclamation_date"], values["province"], company),
    )
    return Candidate(
        values=tuple(values.values()),
        # Two rows do not share a value by both leaving it empty.
        keys=tuple((index, *key) for index, key in enumerate(keys) if all(key)),
    )


def pair_candidates(
    unknown_rows: Mapping[str, Candidate], missing_strikes: Mapping[str, Candidate]
) -> dict[str, str]:
    """Return strike ids by row hash: one to one, sharing a key, most equal fields first."""
    rows, strikes = dict(unknown_rows), dict(missing_strikes)
    pairs: dict[str, str] = {}
    # A second pass happens only for rows whose neighbours were all taken in the first.
    while possible_pairs := set(_find_possible_pairs(rows, strikes)):
        ranked_pairs = sorted(
            (_count_differences(rows[row_hash], strikes[strike_id]), row_hash, strike_id)
            for row_hash, strike_id in possible_pairs
        )
        for _difference_count, row_hash, strike_id in ranked_pairs:
            if row_hash in rows and strike_id in strikes:
                pairs[row_hash] = strike_id
                del rows[row_hash], strikes[strike_id]
    return pairs


def _find_possible_pairs(
    rows: Mapping[str, Candidate], strikes: Mapping[str, Candidate]
) -> Iterator[tuple[str, str]]:
    strike_groups = _group_by_key(strikes)
    for key, row_hashes in _group_by_key(rows).items():
        strike_ids = strike_groups.get(key, [])
        for row_index, row_hash in enumerate(row_hashes):
            index = row_index * len(strike_ids) // len(row_hashes)
            start = max(0, index - MAX_NEIGHBOUR_DISTANCE)
            for strike_id in strike_ids[start : index + MAX_NEIGHBOUR_DISTANCE + 1]:
                yield row_hash, strike_id


def _group_by_key(candidates: Mapping[str, Candidate]) -> dict[Hashable, list[str]]:
    groups = defaultdict(list)
    for name, candidate in sorted(candidates.items(), key=lambda item: item[1].values):
        for key in candidate.keys:
            groups[key].append(name)
    return groups


def _count_differences(first: Candidate, second: Candidate) -> int:
    return sum(left != right for left, right in zip(first.values, second.values, strict=True))
