from dataclasses import replace
from datetime import date

import pytest

from paletta.ingest import strikes as ingest
from paletta.ingest.identity import hash_row
from paletta.parsing.strike import parse_strike
from tests.support.factories import CANCELLED, build_row, build_rows

ROW = build_row()
EDITED_ROW = replace(ROW, hours="24 ORE", note="ADESIONE USB")
CANCELLED_ROW = replace(ROW, status=CANCELLED)


def get_statuses(strikes):
    return [strike["status"] for strike in strikes]


def test_edited_row_keeps_its_id_and_first_seen(import_rows):
    [before] = import_rows([ROW])
    [after] = import_rows([EDITED_ROW])
    assert (after["id"], after["firstSeen"]) == (hash_row(ROW), before["firstSeen"])
    assert after["hoursIt"] == "24 ORE"


def test_original_text_beside_its_edit_is_a_second_strike(import_rows):
    import_rows([ROW])
    import_rows([EDITED_ROW])
    ids = {strike["hoursIt"]: strike["id"] for strike in import_rows([ROW, EDITED_ROW])}
    assert ids[EDITED_ROW.hours] == hash_row(ROW) != ids[ROW.hours]


def test_listed_strike_is_not_paired_with_a_similar_new_row(import_rows):
    import_rows([ROW])
    assert len(import_rows([ROW, EDITED_ROW])) == 2


def test_strike_postponed_long_after_its_date_keeps_its_id(import_rows):
    import_rows([ROW])
    [strike] = import_rows([build_row(day="20/09/2027")], date(2027, 9, 1))
    assert (strike["id"], strike["startDate"]) == (hash_row(ROW), "2027-09-20")


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([ROW, ROW], "active"),
        ([ROW, CANCELLED_ROW], "active"),
        ([CANCELLED_ROW, ROW], "active"),
        ([CANCELLED_ROW, CANCELLED_ROW], "cancelled"),
    ],
)
def test_identical_rows_are_one_strike_active_while_any_copy_is(import_rows, rows, expected):
    assert get_statuses(import_rows(rows)) == [expected]


def test_unknown_status_is_active(import_rows):
    assert get_statuses(import_rows([build_row(status="In esame")])) == ["active"]


@pytest.mark.parametrize(
    ("list_date", "expected"), [(date(2027, 3, 20), "removed"), (date(2027, 3, 21), "active")]
)
def test_missing_strike_is_removed_only_until_its_listed_end(import_rows, list_date, expected):
    import_rows([ROW])
    assert get_statuses(import_rows([], list_date)) == [expected]


@pytest.mark.parametrize(
    ("end_date", "list_date"),
    [("11/03/2027", date(2027, 3, 12)), ("20/03/2107", date(2027, 3, 21))],
)
def test_mistyped_end_date_causes_no_removal(import_rows, end_date, list_date):
    import_rows([build_row(end_date=end_date)])
    assert get_statuses(import_rows([], list_date)) == ["active"]


def test_missing_cancelled_strike_stays_cancelled(import_rows):
    import_rows([CANCELLED_ROW])
    assert get_statuses(import_rows([])) == ["cancelled"]


def test_row_that_returns_is_active_again(import_rows):
    import_rows([ROW])
    import_rows([])
    assert get_statuses(import_rows([ROW])) == ["active"]


def test_last_seen_advances_only_while_the_row_is_listed(import_rows):
    [first], [listed], [missing] = import_rows([ROW]), import_rows([ROW]), import_rows([])
    assert first["lastSeen"] < listed["lastSeen"] == missing["lastSeen"]


@pytest.mark.parametrize(
    ("stored_count", "listed_count", "removed_count"), [(9, 4, 0), (10, 5, 5), (4, 0, 4)]
)
def test_removal_of_five_and_over_half_is_rejected(
    import_rows, stored_count, listed_count, removed_count
):
    import_rows(build_rows(stored_count))
    assert get_statuses(import_rows(build_rows(listed_count))).count("removed") == removed_count


def test_finished_strikes_do_not_dilute_a_mass_removal(import_rows, client):
    import_rows(build_rows(5) + [build_row(index, day="11/03/2027") for index in range(10, 30)])
    import_rows([], date(2027, 3, 12))
    assert client.get("/strikes").json["snapshot"]["error"] == "mass_removal"


def test_force_accepts_a_mass_removal(import_rows):
    import_rows(build_rows(9))
    assert get_statuses(import_rows([], force=True)) == ["removed"] * 9


def test_control_characters_and_long_text_are_stored(import_rows):
    received_at = "".join(hash_row(row) for row in build_rows(500))
    [strike] = import_rows([build_row(note="A\x00B\x08'; --", received_at=received_at)])
    assert strike["noteIt"] == "A B '; --"


@pytest.fixture
def fix_parser(monkeypatch):
    def parse_with_fix(row):
        return replace(parse_strike(row), windows=(), companies=("Fixed",))

    return lambda: monkeypatch.setattr(ingest, "parse_strike", parse_with_fix)


@pytest.mark.parametrize("rows", [[ROW], []], ids=["listed", "no longer listed"])
def test_parser_fix_reaches_stored_strikes(import_rows, fix_parser, rows):
    import_rows([ROW])
    fix_parser()
    [strike] = import_rows(rows, date(2027, 3, 21))
    assert (strike["company"], strike["sectorHours"]) == ("Fixed", [])


@pytest.mark.parametrize("row", [ROW, replace(ROW, unions="USB")], ids=["same text", "edited"])
def test_parser_fix_logs_no_change(import_rows, fix_parser, client, row):
    import_rows([ROW])
    fix_parser()
    import_rows([row])
    assert client.get("/changes").json["cursor"] == 0
