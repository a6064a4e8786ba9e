"""Downloads the school strikes of the public-sector strike dashboard."""

import json
from collections.abc import Iterator, Mapping
from datetime import UTC, date, datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from paletta.domain import ROME, SchoolRow, Status
from paletta.sources.download import Downloader, Query
from paletta.sources.errors import ErrorCode, FetchError
from paletta.sources.text import normalize_whitespace

PAGE_SIZE = 50
MAX_PAGE_COUNT = 10
EDUCATION_SECTOR_ID = 121
QUERY: Query = {
    "pageSize": PAGE_SIZE,
    "ScioperoDeiProssimi30Giorni": "false",
    "CompartoId": EDUCATION_SECTOR_ID,
    "OrderBy": "DataInizioSciopero",
    "Ascending": "true",
}
MAX_STRIKE_DATE = datetime(2200, 1, 1, tzinfo=UTC)


class _StatusField(fields.Field[Status]):
    """Reads a string or {descrizione: string}. An unknown status is active."""

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> Status:
        text = value.get("descrizione") if isinstance(value, Mapping) else value
        if not isinstance(text, str):
            raise ValidationError("Not a string or an object with descrizione.")
        return Status.CANCELLED if text.strip().upper().startswith("REVOCAT") else Status.ACTIVE


class _SourceSchema(Schema):
    class Meta:
        unknown = EXCLUDE


class _StrikeDateSchema(_SourceSchema):
    instant = fields.AwareDateTime(
        "timestamp_ms",
        data_key="data",
        default_timezone=UTC,
        required=True,
        validate=validate.Range(max=MAX_STRIKE_DATE),
    )
    unions = fields.List(
        fields.String(), data_key="sigleSindacaliCheIndicono", required=True, allow_none=True
    )
    staff = fields.String(data_key="soggettiCoinvolti", required=True, allow_none=True)


class _StrikeSchema(_SourceSchema):
    id = fields.UUID(required=True)
    title = fields.String(data_key="denominazioneSciopero", required=True, allow_none=True)
    status = _StatusField(data_key="statoSciopero", required=True)
    dates = fields.Nested(_StrikeDateSchema, data_key="dateSciopero", many=True, required=True)


def fetch_school_rows(downloader: Downloader) -> list[SchoolRow]:
    """Return one row per strike and date, or raise FetchError.

    The list is newest first, so the pages after MAX_PAGE_COUNT hold only past strikes.
    """
    rows: list[SchoolRow] = []
    for page_number in range(1, MAX_PAGE_COUNT + 1):
        body = downloader.download_page({"pageNumber": page_number, **QUERY}, "application/json")
        strikes = _load_strikes(body)
        rows += (row for strike in strikes for row in _build_rows(strike))
        if len(strikes) < PAGE_SIZE:
            break
    if not rows:
        raise FetchError(ErrorCode.INCOMPLETE_LIST, "list is empty, but always holds past strikes")
    return rows


def _load_strikes(body: str) -> list[dict[str, Any]]:
    try:
        strikes: list[dict[str, Any]] = _StrikeSchema(many=True).load(json.loads(body))
    except (ValueError, RecursionError, ValidationError) as error:
        raise FetchError(ErrorCode.INVALID_FORMAT, str(error)[:300]) from error
    return strikes


def _build_rows(strike: dict[str, Any]) -> Iterator[SchoolRow]:
    """Yield one row per date. Entries that repeat a date are merged, so no staff text is lost."""
    entries_by_date: dict[date, list[dict[str, Any]]] = {}
    for entry in strike["dates"]:
        entries_by_date.setdefault(entry["instant"].astimezone(ROME).date(), []).append(entry)
    for strike_date, entries in entries_by_date.items():
        yield SchoolRow(
            strike_id=str(strike["id"]),
            date=strike_date,
            title=normalize_whitespace(strike["title"] or ""),
            staff=_join_distinct([entry["staff"] or "" for entry in entries]),
            unions=_join_distinct([name for entry in entries for name in entry["unions"] or ()]),
            status=strike["status"],
        )


def _join_distinct(texts: list[str]) -> str:
    return ", ".join(dict.fromkeys(filter(None, map(normalize_whitespace, texts))))
