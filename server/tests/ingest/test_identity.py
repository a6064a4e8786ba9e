from dataclasses import replace

import pytest

from paletta.ingest.identity import build_candidate, hash_row, pair_candidates
from tests.support.factories import CANCELLED, build_row

ROW = build_row()
OTHER_TIME = "02/03/2027 09:00"


def pair_rows(unknown_rows, missing_rows, company=None):
    def build_candidates(rows):
        return {name: build_candidate(row, row.start_date, company) for name, row in rows.items()}

    return pair_candidates(build_candidates(unknown_rows), build_candidates(missing_rows))


def test_hash_ignores_the_status():
    assert hash_row(replace(ROW, status=CANCELLED)) == hash_row(ROW)


def test_hash_separates_the_fields():
    assert hash_row(build_row(hours="A", note="B")) != hash_row(build_row(hours="AB", note=""))


@pytest.mark.parametrize(
    "edits",
    [
        pytest.param({"staff": "ALTRO", "unions": "USB"}, id="received time and start date"),
        pytest.param({"start_date": "25/03/2027", "unions": "USB"}, id="received time and staff"),
        pytest.param({"received_at": OTHER_TIME}, id="start date, staff and unions"),
        pytest.param({"received_at": OTHER_TIME, "staff": ROW.staff.lower()}, id="any case"),
    ],
)
def test_rows_that_share_a_key_are_paired(edits):
    assert pair_rows({"row": replace(ROW, **edits)}, {"strike": ROW}) == {"row": "strike"}


@pytest.mark.parametrize(("company", "expected"), [("ANM", {"row": "strike"}), (None, {})])
def test_dates_and_province_pair_rows_only_with_a_company(company, expected):
    assert pair_rows({"row": build_row(1)}, {"strike": ROW}, company) == expected


@pytest.mark.parametrize(
    "edits",
    [
        pytest.param({"start_date": "25/03/2027", "staff": "ALTRO"}, id="received time only"),
        pytest.param({"start_date": "25/03/2027", "received_at": OTHER_TIME}, id="staff only"),
        pytest.param({"received_at": OTHER_TIME, "unions": "USB"}, id="start date and staff only"),
    ],
)
def test_rows_that_share_no_key_are_not_paired(edits):
    assert pair_rows({"row": replace(ROW, **edits)}, {"strike": ROW}) == {}


def test_empty_received_time_is_not_shared():
    row, strike = build_row(1, received_at=""), build_row(2, received_at="")
    assert pair_rows({"row": row}, {"strike": strike}) == {}


def test_row_with_the_most_equal_fields_takes_the_strike():
    rows = {"far": replace(ROW, note="A", unions="USB"), "near": replace(ROW, note="B")}
    assert pair_rows(rows, {"strike": ROW}) == {"near": "strike"}


def test_large_group_with_one_key_is_paired_row_by_row():
    strikes = {str(index): build_row(index, received_at=OTHER_TIME) for index in range(200)}
    rows = {name: replace(row, unions="USB") for name, row in strikes.items()}
    assert pair_rows(rows, strikes) == {name: name for name in strikes}


def test_large_group_of_unequal_sides_pairs_every_row_of_the_smaller():
    strikes = {str(index): build_row(index, received_at=OTHER_TIME) for index in range(200)}
    rows = {str(index): build_row(1000 + index, received_at=OTHER_TIME) for index in range(150)}
    assert len(set(pair_rows(rows, strikes).values())) == len(rows)
