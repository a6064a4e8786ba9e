"""GET /changes."""

from typing import Any

from flask import Response

from paletta.api.blueprint import Blueprint
from paletta.api.caching import build_cached_response, compress
from paletta.api.schemas import ChangesSchema, CursorQuerySchema
from paletta.change_log import load_cursor, load_net_changes
from paletta.domain import Source

blueprint = Blueprint("changes", __name__, description="Changes to transport strikes.")


@blueprint.get("/changes")
@blueprint.arguments(CursorQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ChangesSchema)
@blueprint.alt_response(304, "NOT_MODIFIED")
@compress.compressed()
def list_changes(since: int | None = None) -> Response:
    """List the ids of the strikes that changed after the cursor `since`, by net effect.

    Without `since`, return the current cursor and empty lists.
    """
    return build_cached_response(Source.TRANSPORT, _load_changes, since)


def _load_changes(since: int | None) -> Any:
    cursor = load_cursor()
    ids_by_kind = load_net_changes(cursor if since is None else since, cursor)
    return ChangesSchema().dump({"cursor": cursor, **ids_by_kind})
