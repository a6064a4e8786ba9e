from datetime import UTC, datetime, timedelta

import pytest
from werkzeug import Response

from paletta.domain import ROME, Source
from paletta.models import db, load_snapshot


@pytest.fixture
def _refresh_both(source, refresh):
    source.list_date = datetime.now(ROME).date()
    for each in Source:
        refresh(each)


def test_before_the_first_fetch_the_status_is_degraded(client):
    body = client.get("/health").json
    assert (body["status"], body["database"]) == ("degraded", "ok")
    assert [(each["source"], each["lastSuccessAt"]) for each in body["sources"]] == [
        ("transport", None),
        ("schools", None),
    ]


@pytest.mark.usefixtures("_refresh_both")
def test_fresh_sources_are_ok_and_never_cached(client):
    response = client.get("/health")
    assert (response.json["status"], response.cache_control.no_store) == ("ok", True)


@pytest.mark.usefixtures("_refresh_both")
def test_failing_source_is_degraded_and_keeps_its_last_success(source, refresh, client):
    last_success_at = client.get("/health").json["sources"][0]["lastSuccessAt"]
    source.fault = lambda *_: Response(status=404)
    refresh()
    body = client.get("/health").json
    assert (body["status"], body["sources"][0]["lastSuccessAt"]) == ("degraded", last_success_at)


@pytest.mark.usefixtures("_refresh_both")
def test_stopped_scheduler_is_degraded(app, client):
    with app.app_context(), db.session.begin():
        load_snapshot(Source.SCHOOLS).last_success_at = datetime.now(UTC) - timedelta(hours=8)
    assert client.get("/health").json["status"] == "degraded"


@pytest.mark.usefixtures("_refresh_both")
def test_list_date_that_stopped_advancing_is_degraded(source, refresh, client):
    source.list_date -= timedelta(days=2)
    refresh()
    assert client.get("/health").json["status"] == "degraded"
