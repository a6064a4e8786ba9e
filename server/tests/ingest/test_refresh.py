import time
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from threading import Event

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError
from werkzeug import Response

from paletta.ingest import refresh as refresh_module
from paletta.ingest.strikes import reconcile_strikes
from paletta.models import StrikeChange, db
from paletta.sources.download import MAX_PAGE_BYTES
from tests.support.factories import CANCELLED, build_row, build_rows

TIMEOUT_SECONDS = 20
WAITING_LOCKS_QUERY = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database "
    "WHERE locktype = 'advisory' AND NOT granted AND datname = current_database()"
)
# Against build_rows(3): one cancelled, one unchanged, one removed and one new.
NEXT_ROWS = [build_row(0, status=CANCELLED), build_row(1), build_row(3)]


def count_log_entries(app):
    with app.app_context():
        return db.session.scalar(select(func.count(StrikeChange.id)))


def wait_until_lock_is_contended(app):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with app.app_context():
        while not db.session.scalar(WAITING_LOCKS_QUERY):
            assert time.monotonic() < deadline, "no refresh is waiting for the advisory lock"
            time.sleep(0.01)


def drip_bytes():
    while True:
        time.sleep(0.02)
        yield b" "


@pytest.mark.parametrize(
    ("fault", "error"),
    [
        (lambda *_: Response(status=404), "http_error"),
        (lambda *_: Response("<html>Sito in manutenzione</html>"), "invalid_format"),
        (lambda _request, body: Response(body[:-20]), "incomplete_list"),
        (lambda _request, body: Response(body + " " * MAX_PAGE_BYTES), "too_large"),
    ],
)
def test_failed_fetch_changes_only_the_snapshot(import_rows, source, client, fault, error):
    strikes = import_rows(build_rows(3))
    source.fault = fault
    assert import_rows(NEXT_ROWS, date(2027, 3, 11)) == strikes
    snapshot = client.get("/strikes").json["snapshot"]
    assert (snapshot["ok"], snapshot["error"], snapshot["listDate"]) == (False, error, "2027-03-10")


def test_fetch_past_the_deadline_changes_no_strike(app, import_rows, source, client):
    strikes = import_rows(build_rows(3))
    app.config["FETCH_DEADLINE_SECONDS"] = 0.2
    source.fault = lambda *_: Response(drip_bytes())
    assert import_rows(NEXT_ROWS) == strikes
    assert client.get("/strikes").json["snapshot"]["error"] == "timeout"


def test_first_success_after_a_failure_reports_no_changes(app, import_rows, source):
    source.fault = lambda *_: Response(status=404)
    import_rows([])
    source.fault = None
    assert len(import_rows(build_rows(3))) == 3
    assert count_log_entries(app) == 0


@pytest.fixture
def fail_after_writing(monkeypatch):
    def inject_failure(statement="SELECT 1 / 0"):
        def reconcile_and_fail(*args, **kwargs):
            reconcile_strikes(*args, **kwargs)
            db.session.flush()
            db.session.execute(text(statement))

        monkeypatch.setattr(refresh_module, "reconcile_strikes", reconcile_and_fail)

    return inject_failure


def test_connection_lost_midway_changes_nothing(import_rows, client, fail_after_writing):
    strikes = import_rows(build_rows(3))
    fail_after_writing("SELECT pg_terminate_backend(pg_backend_pid())")
    with pytest.raises(OperationalError):
        import_rows(NEXT_ROWS)
    assert client.get("/strikes").json["strikes"] == strikes


def test_refresh_that_fails_midway_is_rolled_back(app, import_rows, client, fail_after_writing):
    strikes = import_rows(build_rows(3))
    fail_after_writing()
    assert import_rows(NEXT_ROWS) == strikes
    assert count_log_entries(app) == 0
    assert client.get("/strikes").json["snapshot"]["error"] == "internal_error"


def test_retry_after_a_midway_failure_logs_each_change_once(
    app, import_rows, fail_after_writing, monkeypatch
):
    import_rows(build_rows(3))
    fail_after_writing()
    import_rows(NEXT_ROWS)
    monkeypatch.undo()
    import_rows(NEXT_ROWS)
    assert count_log_entries(app) == 3


@pytest.fixture
def refresh_concurrently(app, source, refresh):
    """Run two refreshes. The second starts, and sees `second_rows`, during the first's download."""

    def run_refreshes(first_rows, second_rows):
        has_request, may_respond = Event(), Event()

        def delay_response(_request, body):
            has_request.set()
            may_respond.wait(TIMEOUT_SECONDS)
            return Response(body)

        source.rows, source.fault = first_rows, delay_response
        with ThreadPoolExecutor() as executor:
            first = executor.submit(refresh)
            has_request.wait(TIMEOUT_SECONDS)
            source.rows, source.fault = second_rows, None
            second = executor.submit(refresh)
            wait_until_lock_is_contended(app)
            may_respond.set()
            return first.result(), second.result()

    return run_refreshes


def test_concurrent_first_imports_store_each_strike_once(refresh_concurrently, client):
    assert refresh_concurrently(build_rows(3), build_rows(3)) == (True, True)
    body = client.get("/strikes").json
    assert (len(body["strikes"]), body["cursor"]) == (3, 0)


def test_concurrent_refreshes_log_each_change_once(app, import_rows, refresh_concurrently):
    import_rows(build_rows(3))
    assert refresh_concurrently(NEXT_ROWS, NEXT_ROWS) == (True, True)
    assert count_log_entries(app) == 3


def test_slow_earlier_download_does_not_overwrite_a_later_one(refresh_concurrently, client):
    refresh_concurrently([build_row()], [build_row(status=CANCELLED)])
    assert client.get("/strikes").json["strikes"][0]["status"] == "cancelled"
