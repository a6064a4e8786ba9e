"""GET /strikes."""

from datetime import date, timedelta
from typing import Any

from flask import Response
from sqlalchemy import select

from paletta.api.blueprint import Blueprint
from paletta.api.caching import build_cached_response, compress
from paletta.api.schemas import DateQuerySchema, StrikeListSchema
from paletta.change_log import load_cursor
from paletta.domain import Source
from paletta.models import Strike, db, load_snapshot

blueprint = Blueprint("strikes", __name__, description="Transport strikes.")


@blueprint.get("/strikes")
@blueprint.arguments(DateQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, StrikeListSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
@compress.compressed()
def list_strikes(since: date | None = None) -> Response:
    """List the strikes of any status that end on or after `since`.

    The default for `since` is the day before the list date.
    """
    return build_cached_response(Source.TRANSPORT, _load_strike_list, since)


def _load_strike_list(since: date | None) -> Any:
    snapshot = load_snapshot(Source.TRANSPORT)
    strikes: list[Strike] = []
    if snapshot.list_date is not None:
        since = since or snapshot.list_date - timedelta(days=1)
        strikes += db.session.scalars(
            select(Strike)
            .where(Strike.end_date >= since)
            .order_by(Strike.start_date, Strike.start_time.nulls_first(), Strike.id)
        )
    return StrikeListSchema().dump(
        {"snapshot": snapshot, "cursor": load_cursor(), "strikes": strikes}
    )
