from datetime import UTC, datetime, timedelta

import pytest
from apscheduler.schedulers.background import BackgroundScheduler
from werkzeug import Response

from paletta.domain import ROME
from paletta.scheduler import schedule_refreshes
from tests.support.database import open_app


@pytest.fixture
def scheduler():
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.start(paused=True)
    yield scheduler
    scheduler.shutdown()


def run_job(scheduler, job_id):
    job = scheduler.get_job(job_id)
    job.func(*job.args)


@pytest.mark.parametrize("month", [1, 7])
@pytest.mark.parametrize("job_id", ["transport-daily", "schools-daily"])
def test_daily_refresh_is_at_0530_in_rome(scheduler, app, job_id, month):
    schedule_refreshes(scheduler, app)
    midnight = datetime(2030, month, 1, tzinfo=ROME)
    run_time = scheduler.get_job(job_id).trigger.get_next_fire_time(None, midnight)
    assert run_time == midnight.replace(hour=5, minute=30)


@pytest.mark.parametrize("job_id", ["transport-interval", "schools-interval"])
def test_interval_refresh_is_due_at_start_and_every_six_hours(scheduler, app, job_id):
    schedule_refreshes(scheduler, app)
    job = scheduler.get_job(job_id)
    assert job.next_run_time <= datetime.now(UTC)
    assert job.trigger.interval == timedelta(hours=6)


def test_success_schedules_no_retry(scheduler, app, client):
    schedule_refreshes(scheduler, app)
    run_job(scheduler, "transport-daily")
    assert client.get("/strikes").json["snapshot"]["ok"] is True
    assert scheduler.get_job("transport-retry") is None


def test_each_failure_moves_the_one_retry_to_15_minutes_later(scheduler, app, source):
    schedule_refreshes(scheduler, app)
    source.fault = lambda *_: Response(status=404)
    run_job(scheduler, "transport-daily")
    started_at = datetime.now(UTC)
    run_job(scheduler, "transport-retry")
    [retry] = [job for job in scheduler.get_jobs() if job.id.endswith("retry")]
    assert started_at <= retry.next_run_time - timedelta(minutes=15) <= datetime.now(UTC)


def test_unreachable_database_schedules_a_retry(scheduler):
    with open_app("postgresql://127.0.0.1:1/paletta") as app:
        schedule_refreshes(scheduler, app)
        run_job(scheduler, "schools-daily")
    assert scheduler.get_job("schools-retry") is not None
