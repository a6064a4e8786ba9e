"""GET /schools."""

from datetime import date
from typing import Any

from flask import Response
from sqlalchemy import select

from paletta.api.blueprint import Blueprint
from paletta.api.caching import build_cached_response, compress
from paletta.api.schemas import DateQuerySchema, SchoolStrikeListSchema
from paletta.domain import Source
from paletta.models import SchoolStrike, db, load_snapshot

blueprint = Blueprint("schools", __name__, description="School strikes.")


@blueprint.get("/schools")
@blueprint.arguments(DateQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, SchoolStrikeListSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
@compress.compressed()
def list_school_strikes(since: date = date.min) -> Response:
    """List one record per school strike and date, on or after `since`.

    Without `since`, list every stored record.
    """
    return build_cached_response(Source.SCHOOLS, _load_school_strike_list, since)


def _load_school_strike_list(since: date) -> Any:
    strikes = db.session.scalars(
        select(SchoolStrike)
        .where(SchoolStrike.date >= since)
        .order_by(SchoolStrike.date, SchoolStrike.id)
    ).all()
    return SchoolStrikeListSchema().dump(
        {"snapshot": load_snapshot(Source.SCHOOLS), "strikes": strikes}
    )
