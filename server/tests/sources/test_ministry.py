from dataclasses import replace

import pytest
from werkzeug import Response

from paletta.sources import ministry
from paletta.sources.download import Downloader
from paletta.sources.errors import FetchError
from paletta.sources.ministry import fetch_ministry_list, parse_ministry_page
from tests.support.factories import (
    LIST_DATE,
    build_row,
    build_rows,
    render_ministry_page,
    render_row,
)


def fetch_list(source):
    return fetch_ministry_list(Downloader(source.get_environment()["MINISTRY_URL"], 30))


def test_every_page_is_read(source):
    source.rows = build_rows(230)
    ministry_list = fetch_list(source)
    assert (ministry_list.list_date, ministry_list.rows) == (LIST_DATE, source.rows)


def test_request_asks_for_cancelled_rows(source):
    fetch_list(source)
    assert source.requests[0].args["stato"] == "all"


def test_empty_list_has_no_rows(source):
    assert fetch_list(source).rows == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" PERSONALE\n\t ATM\N{NO-BREAK SPACE}", "PERSONALE ATM"),
        ("PERSONALE\x00ATM\x1b\x7f\x85", "PERSONALE ATM"),
        ('<b>ATTIVITA\'</b> & "ATM"', '<b>ATTIVITA\'</b> & "ATM"'),
    ],
)
def test_text_is_kept_with_only_whitespace_normalized(text, expected):
    page = parse_ministry_page(render_ministry_page([build_row(staff=text)]))
    assert page.rows[0].staff == expected


def test_row_text_is_not_read_as_the_footer():
    page = parse_ministry_page(
        render_ministry_page([build_row(staff="Showing 1 to 5 of 9 results")])
    )
    assert page.total == 1


def test_other_tables_are_ignored():
    other_table = "<table><tr><td>Dettaglio</td></tr></table>"
    html = render_ministry_page([build_row()]).replace("<table>", f"{other_table}<table>")
    assert parse_ministry_page(html).rows == [build_row()]


def test_mistyped_end_date_does_not_fail_the_page():
    row = replace(build_row(), end_date="")
    assert parse_ministry_page(render_ministry_page([row])).rows == [row]


@pytest.mark.parametrize(
    ("old", "new", "error_code"),
    [
        pytest.param("aggiornato", "", "invalid_format", id="no heading"),
        pytest.param("10/03/2027</h4>", "40/03/2027</h4>", "invalid_format", id="bad list date"),
        pytest.param("table>", "div>", "invalid_format", id="no table"),
        pytest.param("data-note", "data-nota", "invalid_format", id="renamed attribute"),
        pytest.param("data-", "x-", "invalid_format", id="all attributes renamed"),
        pytest.param('inizio="20/03', 'inizio="31/02', "invalid_format", id="bad start date"),
        pytest.param("</body></html>", "", "incomplete_list", id="truncated"),
        pytest.param(render_row(build_row(3)), "", "incomplete_list", id="row lost on page 1"),
        pytest.param(render_row(build_row(103)), "", "incomplete_list", id="row lost on page 2"),
        pytest.param('rel="next"', "", "incomplete_list", id="no link to page 2"),
        pytest.param("Showing", "Mostra", "incomplete_list", id="unreadable footer"),
    ],
)
def test_damaged_page_fails(source, old, new, error_code):
    source.rows = build_rows(110)
    source.fault = lambda _request, body: Response(body.replace(old, new))
    with pytest.raises(FetchError, match=error_code):
        fetch_list(source)


def test_list_that_grows_between_pages_fails(source):
    def add_row(_request, body):
        source.rows = build_rows(111)
        return Response(body)

    source.rows, source.fault = build_rows(110), add_row
    with pytest.raises(FetchError, match="changed between pages"):
        fetch_list(source)


def test_too_many_pages_fail(source):
    html = render_ministry_page([build_row()]).replace("<nav>", '<nav><a rel="next"></a>')
    source.fault = lambda *_: Response(html)
    with pytest.raises(FetchError, match="too_large"):
        fetch_list(source)
    assert len(source.requests) == ministry.MAX_PAGE_COUNT
