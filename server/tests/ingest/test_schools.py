from datetime import datetime, timedelta

import pytest

from paletta.domain import ROME, Source
from tests.support.factories import build_school_strike

TODAY = datetime.now(ROME).date()
UPCOMING = build_school_strike(1, TODAY + timedelta(days=5))
PAST = build_school_strike(2, TODAY - timedelta(days=5))


@pytest.fixture
def import_strikes(source, refresh, client):
    def run_import(*strikes, force=False):
        source.school_strikes = list(strikes)
        refresh(Source.SCHOOLS, force=force)
        return client.get("/schools").json

    return run_import


def get_statuses(body):
    return [strike["status"] for strike in body["strikes"]]


def test_list_date_is_the_rome_date_of_the_fetch(import_strikes):
    snapshot = import_strikes(PAST)["snapshot"]
    fetched_at = datetime.fromisoformat(snapshot["fetchedAt"])
    assert snapshot["listDate"] == fetched_at.astimezone(ROME).date().isoformat()


def test_cancelled_strike_keeps_its_id(import_strikes):
    [before] = import_strikes(UPCOMING)["strikes"]
    [after] = import_strikes(UPCOMING | {"statoSciopero": "REVOCATO"})["strikes"]
    assert (after["id"], after["status"]) == (before["id"], "cancelled")


def test_strike_repeated_across_pages_is_one_record(import_strikes):
    assert get_statuses(import_strikes(UPCOMING, UPCOMING)) == ["active"]


def test_missing_upcoming_strike_is_removed(import_strikes):
    import_strikes(PAST, UPCOMING)
    assert get_statuses(import_strikes(PAST)) == ["active", "removed"]


def test_missing_past_strike_stays_active(import_strikes):
    import_strikes(PAST, UPCOMING)
    assert get_statuses(import_strikes(UPCOMING)) == ["active", "active"]


def test_strike_that_returns_is_active_again(import_strikes):
    import_strikes(PAST, UPCOMING)
    import_strikes(PAST)
    assert get_statuses(import_strikes(PAST, UPCOMING)) == ["active", "active"]


@pytest.mark.parametrize(("force", "error", "count"), [(False, "mass_removal", 0), (True, None, 5)])
def test_mass_removal_needs_force(import_strikes, force, error, count):
    import_strikes(*(build_school_strike(10 + n, TODAY + timedelta(days=5)) for n in range(5)))
    body = import_strikes(PAST, force=force)
    assert (body["snapshot"]["error"], get_statuses(body).count("removed")) == (error, count)


def test_failed_fetch_changes_no_record(import_strikes):
    before = import_strikes(UPCOMING)
    after = import_strikes()
    assert (after["snapshot"]["ok"], after["strikes"]) == (False, before["strikes"])


def test_nul_and_lone_surrogate_are_stored_as_spaces(import_strikes):
    body = import_strikes(UPCOMING | {"denominazioneSciopero": "A\x00B\ud800C"})
    assert body["strikes"][0]["noteIt"] == "A B C"


def test_overtime_ban_does_not_affect_classes(import_strikes):
    title = "Sciopero delle prestazioni orarie aggiuntive"
    body = import_strikes(UPCOMING | {"denominazioneSciopero": title})
    assert body["strikes"][0]["affectsClasses"] is False
