"""Downloads the ministry's strike list and rejects any page that is not complete."""

import re
from dataclasses import dataclass
from datetime import date

from bs4 import BeautifulSoup, Tag

from paletta.domain import MinistryRow
from paletta.parsing.listed_dates import parse_listed_date
from paletta.sources.download import Downloader, Query
from paletta.sources.errors import ErrorCode, FetchError
from paletta.sources.text import normalize_whitespace

MAX_PAGE_COUNT = 50
# Without stato=all, the list omits cancelled rows.
QUERY: Query = {"stato": "all", "per_page": 100, "sort": "dataRicezione", "direction": "asc"}
ATTRIBUTES_BY_FIELD = {
    "start_date": "data-inizio",
    "end_date": "data-fine",
    "unions": "data-sindacato",
    "sector": "data-settore",
    "staff": "data-categoria",
    "hours": "data-modalita",
    "relevance": "data-rilevanza",
    "proclamation_date": "data-proclamazione",
    "received_at": "data-ricezione",
    "note": "data-note",
    "status": "data-stato",
    "region": "data-regione",
    "province": "data-provincia",
}

_HEADING = re.compile(r"aggiornato alla data ?: ?(\d+/\d+/\d+)", re.IGNORECASE)
_FOOTER = re.compile(r"Showing (\d{1,9}) to \d+ of (\d{1,9}) results", re.IGNORECASE)
_EMPTY_LIST = re.compile(r"Nessuno sciopero trovato", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class MinistryList:
    list_date: date
    rows: list[MinistryRow]


@dataclass(frozen=True, slots=True)
class MinistryPage:
    list_date: date
    rows: list[MinistryRow]
    offset: int  # the number of rows on earlier pages, according to the footer
    total: int
    has_next_page: bool


def fetch_ministry_list(downloader: Downloader) -> MinistryList:
    """Return every row of every page, or raise FetchError."""
    pages = [_fetch_page(downloader, 1)]
    while pages[-1].has_next_page:
        if len(pages) == MAX_PAGE_COUNT:
            raise FetchError(ErrorCode.TOO_LARGE, f"list exceeds {MAX_PAGE_COUNT=}")
        pages.append(_fetch_page(downloader, len(pages) + 1))
    return _join_pages(pages)


def _fetch_page(downloader: Downloader, page_number: int) -> MinistryPage:
    query = {**QUERY, "page": page_number}
    return parse_ministry_page(downloader.download_page(query, "text/html"))


def _join_pages(pages: list[MinistryPage]) -> MinistryList:
    list_date, total = pages[0].list_date, pages[0].total
    rows: list[MinistryRow] = []
    for page in pages:
        if (page.list_date, page.total) != (list_date, total):
            raise FetchError(ErrorCode.INCOMPLETE_LIST, "list date or total changed between pages")
        if page.offset != len(rows):
            detail = f"row_count={len(rows)} does not match footer offset={page.offset}"
            raise FetchError(ErrorCode.INCOMPLETE_LIST, detail)
        rows += page.rows
    if len(rows) != total:
        detail = f"row_count={len(rows)} does not match footer total={total}"
        raise FetchError(ErrorCode.INCOMPLETE_LIST, detail)
    return MinistryList(list_date, rows)


def parse_ministry_page(html: str) -> MinistryPage:
    if "</html>" not in html.lower():
        raise FetchError(ErrorCode.INCOMPLETE_LIST, "page is truncated: no </html>")
    document = BeautifulSoup(html, "html.parser")
    table = _find_list_table(document)
    rows = _parse_rows(table)
    table.decompose()  # A row's text must not be mistaken for the heading or the footer.
    text = _get_text(document)

    heading = _HEADING.search(text)
    list_date = parse_listed_date(heading[1]) if heading else None
    if list_date is None:
        raise FetchError(ErrorCode.INVALID_FORMAT, "page has no heading with a list date")
    footer = _FOOTER.search(text)
    return MinistryPage(
        list_date=list_date,
        rows=rows,
        offset=int(footer[1]) - 1 if footer else 0,
        total=int(footer[2]) if footer else len(rows),
        has_next_page=document.find("a", rel="next") is not None,
    )


def _get_text(element: Tag) -> str:
    return normalize_whitespace(element.get_text(" "))


def _find_list_table(document: BeautifulSoup) -> Tag:
    for table in document.find_all("table"):
        if _has_strike_rows(table) or _EMPTY_LIST.search(_get_text(table)):
            return table
    raise FetchError(ErrorCode.INVALID_FORMAT, "page has no table of strikes")


def _has_strike_rows(table: Tag) -> bool:
    return table.find("tr", attrs={ATTRIBUTES_BY_FIELD["start_date"]: True}) is not None


def _parse_rows(table: Tag) -> list[MinistryRow]:
    if not _has_strike_rows(table):
        return []
    return [_parse_row(element) for element in table.find_all("tr") if not _is_header(element)]


def _is_header(element: Tag) -> bool:
    return element.find("td") is None and element.find("th") is not None


def _parse_row(element: Tag) -> MinistryRow:
    missing = [name for name in ATTRIBUTES_BY_FIELD.values() if not element.has_attr(name)]
    if missing:
        raise FetchError(ErrorCode.INVALID_FORMAT, f"row has no attribute {missing[0]}")
    values = {
        field: normalize_whitespace(str(element[name]))
        for field, name in ATTRIBUTES_BY_FIELD.items()
    }
    row = MinistryRow(**values)
    if parse_listed_date(row.start_date) is None:
        detail = f"row has an unreadable start_date={row.start_date[:40]!r}"
        raise FetchError(ErrorCode.INVALID_FORMAT, detail)
    return row
