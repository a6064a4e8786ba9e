from dataclasses import replace

import pytest

from paletta.ingest.identity import hash_row
from tests.support.factories import CANCELLED, build_row

ROW = build_row()
NO_CHANGES = {"new": [], "updated": [], "cancelled": [], "removed": []}
LISTS = {
    "absent": [],
    "active": [ROW],
    "cancelled": [replace(ROW, status=CANCELLED)],
    "other hours": [replace(ROW, hours="4 ORE: DALLE 18.00 ALLE 22.00")],
    "other day": [build_row(day="25/03/2027")],
    "reworded": [replace(ROW, hours="4 ORE DALLE 11:00 ALLE 15:00", unions="USB")],
    "cancelled, other day": [build_row(day="25/03/2027", status=CANCELLED)],
}


@pytest.mark.parametrize(
    ("states", "expected_kind"),
    [
        (["active"], None),
        (["active", "active"], None),
        (["active", "reworded"], None),
        (["absent", "active"], "new"),
        (["absent", "cancelled"], None),
        (["cancelled", "active"], "new"),
        (["active", "other hours"], "updated"),
        (["active", "other day"], "updated"),
        (["active", "cancelled"], "cancelled"),
        (["active", "absent"], "removed"),
        (["cancelled", "absent"], None),
        (["cancelled", "cancelled, other day"], None),
        (["absent", "active", "other hours"], "new"),
        (["absent", "active", "absent"], None),
        (["active", "absent", "active"], None),
        (["active", "absent", "other hours"], "updated"),
        (["active", "absent", "cancelled"], "cancelled"),
        (["active", "other hours", "cancelled"], "cancelled"),
        (["cancelled", "active", "absent"], None),
    ],
    ids=str,
)
def test_net_effect_since_the_first_import(import_rows, client, states, expected_kind):
    for state in states:
        import_rows(LISTS[state])
    changes = client.get("/changes?since=0").json
    del changes["cursor"]
    assert changes == NO_CHANGES | ({expected_kind: [hash_row(ROW)]} if expected_kind else {})


def test_removed_strike_that_returns_is_new(import_rows, client):
    import_rows([ROW])
    import_rows([])
    cursor = client.get("/changes").json["cursor"]
    import_rows([ROW])
    assert client.get(f"/changes?since={cursor}").json["new"] == [hash_row(ROW)]


@pytest.mark.parametrize("query", ["", "?since={cursor}", f"?since={10**30}"])
def test_absent_current_or_future_cursor_gives_no_changes(import_rows, client, query):
    import_rows([])
    import_rows([ROW])
    cursor = client.get("/strikes").json["cursor"]
    changes = client.get(f"/changes{query.format(cursor=cursor)}").json
    assert changes == NO_CHANGES | {"cursor": cursor}
