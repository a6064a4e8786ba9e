"""Fetches one source and stores the result, or the failure, in one transaction."""

import logging
from datetime import UTC, date, datetime
from uuid import uuid4

from flask import current_app
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from paletta.domain import ROME, Source
from paletta.ingest.schools import reconcile_school_strikes
from paletta.ingest.strikes import reconcile_strikes
from paletta.models import NOT_FETCHED, ListSnapshot, db, load_snapshot
from paletta.operator_mail import report_failure, report_recovery
from paletta.sources.download import Downloader
from paletta.sources.errors import ErrorCode, FetchError
from paletta.sources.ministry import fetch_ministry_list
from paletta.sources.schools import fetch_school_rows

ADVISORY_LOCK_KEYS = {Source.TRANSPORT: 1, Source.SCHOOLS: 2}

logger = logging.getLogger(__name__)


def refresh_source(source: Source, *, force: bool = False) -> bool:
    """Refresh `source` and return whether that succeeded. Only a database error is raised."""
    # A context of its own gives the refresh its own session, which is closed on any exit.
    with current_app.app_context(), db.session.begin():
        # The lock also covers the download, so an older list can never overwrite a newer one.
        db.session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEYS[source])))
        snapshot = load_snapshot(source)
        was_failing = snapshot.error not in (None, NOT_FETCHED)
        failure = _update_snapshot(snapshot, force)

    if failure and not was_failing:
        report_failure(source, failure)
    if was_failing and not failure:
        report_recovery(source)
    return failure is None


def _update_snapshot(snapshot: ListSnapshot, force: bool) -> FetchError | None:
    now = datetime.now(UTC)
    failure = None
    try:
        # The savepoint undoes a partial import and keeps the lock for recording the failure.
        with db.session.begin_nested():
            list_date = _import_list(snapshot, now, force)
    except FetchError as error:
        failure = error
        logger.error("Refresh of source=%s failed: %s", snapshot.source, error)
    except Exception as error:
        if isinstance(error, DBAPIError) and error.connection_invalidated:
            raise  # The transaction and its lock are gone, so nothing can be recorded.
        # A bug must also clear `ok`, or the app would trust a list that is no longer updated.
        failure = FetchError(ErrorCode.INTERNAL_ERROR, type(error).__name__)
        logger.exception("Refresh of source=%s failed", snapshot.source)
    else:
        snapshot.list_date, snapshot.last_success_at = list_date, now
        logger.info("Refreshed source=%s, list_date=%s", snapshot.source, list_date)

    snapshot.error = failure.code if failure else None
    snapshot.fetched_at, snapshot.revision = now, uuid4()
    db.session.add(snapshot)
    return failure


def _import_list(snapshot: ListSnapshot, now: datetime, force: bool) -> date:
    """Download and reconcile the list of `snapshot.source`, and return its list date."""
    config = current_app.config
    if snapshot.source is Source.SCHOOLS:
        rows = fetch_school_rows(
            Downloader(config["SCHOOLS_URL"], config["FETCH_DEADLINE_SECONDS"])
        )
        list_date = now.astimezone(ROME).date()  # The dashboard has no list date.
        reconcile_school_strikes(rows, list_date, now, force=force)
        return list_date
    downloader = Downloader(config["MINISTRY_URL"], config["FETCH_DEADLINE_SECONDS"])
    ministry_list = fetch_ministry_list(downloader)
    reconcile_strikes(ministry_list, now, is_first_import=snapshot.list_date is None, force=force)
    return ministry_list.list_date
