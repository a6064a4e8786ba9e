"""GET /health."""

from datetime import UTC, datetime, timedelta
from typing import Any

from paletta.api.blueprint import Blueprint
from paletta.api.schemas import HealthSchema
from paletta.domain import ROME, Source
from paletta.models import ListSnapshot, load_snapshot

# The scheduler fetches every 6 hours. An older success means that it has stopped.
MAX_SUCCESS_AGE = timedelta(hours=7)
# The app trusts a list that is dated today or yesterday.
MAX_LIST_AGE = timedelta(days=1)

blueprint = Blueprint("health", __name__, description="Monitoring.")


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> tuple[dict[str, Any], dict[str, str]]:
    """Report the database state and each source's last success.

    The status is `degraded` when a source is failing or stale.
    Without a database, the answer is 503.
    """
    snapshots = [load_snapshot(source) for source in Source]
    now = datetime.now(UTC)
    status = "ok" if all(_is_fresh(snapshot, now) for snapshot in snapshots) else "degraded"
    return {"status": status, "database": "ok", "sources": snapshots}, {"Cache-Control": "no-store"}


def _is_fresh(snapshot: ListSnapshot, now: datetime) -> bool:
    if not (snapshot.ok and snapshot.last_success_at and snapshot.list_date):
        return False
    return (
        now - snapshot.last_success_at <= MAX_SUCCESS_AGE
        and now.astimezone(ROME).date() - snapshot.list_date <= MAX_LIST_AGE
    )
