"""Refreshes both sources on a schedule, in a process of its own."""

import logging
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from paletta.domain import ROME, Source
from paletta.ingest.refresh import refresh_source

REFRESH_INTERVAL = timedelta(hours=6)
RETRY_DELAY = timedelta(minutes=15)

# A run that is late, as after a suspended host, still happens, and only once.
_JOB_OPTIONS = {"coalesce": True, "misfire_grace_time": None, "replace_existing": True}

logger = logging.getLogger(__name__)


def schedule_refreshes(scheduler: BaseScheduler, app: Flask) -> None:
    """Refresh each source now, every REFRESH_INTERVAL from now, and daily at 05:30 in Rome."""
    for source in Source:
        options = {"args": (scheduler, app, source), "timezone": ROME, **_JOB_OPTIONS}
        scheduler.add_job(_run_refresh, "cron", id=f"{source}-daily", hour=5, minute=30, **options)
        scheduler.add_job(
            _run_refresh,
            "interval",
            id=f"{source}-interval",
            seconds=REFRESH_INTERVAL.total_seconds(),
            next_run_time=datetime.now(UTC),
            **options,
        )


def _run_refresh(scheduler: BaseScheduler, app: Flask, source: Source) -> None:
    try:
        with app.app_context():
            if refresh_source(source):
                return
    except SQLAlchemyError:
        logger.exception("Refresh of source=%s failed: database error", source)
    scheduler.add_job(
        _run_refresh,
        "date",
        id=f"{source}-retry",
        run_date=datetime.now(UTC) + RETRY_DELAY,
        args=(scheduler, app, source),
        **_JOB_OPTIONS,
    )
