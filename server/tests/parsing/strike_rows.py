"""Builds ministry rows, and prints windows in a form that fits a table of cases."""

from datetime import timedelta

from paletta.domain import MinistryRow, Precision
from paletta.parsing.strike import parse_strike

BUS = "Trasporto pubblico locale"
GENERAL_STAFF = "SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE"
RAIL_STAFF = "PERSONALE IMPRESE CHE SVOLGONO ATTIVITA' FERROVIARIA"


def parse_row(hours="24 ORE", start_date="10/06/2026", **fields):
    defaults = {
        "end_date": start_date,
        "unions": "OSR FILT-CGIL",
        "sector": BUS,
        "staff": "PERSONALE SOC. ESEMPIO",
        "relevance": "Nazionale",
        "proclamation_date": "20/05/2026",
        "received_at": "20/05/2026 10:00",
        "note": "",
        "status": "In Programma",
        "region": "Italia",
        "province": "Tutte",
    }
    return parse_strike(MinistryRow(hours=hours, start_date=start_date, **defaults | fields))


def parse_general_row(hours="24 ORE", **fields):
    return parse_row(hours, **{"sector": "Generale", "staff": GENERAL_STAFF} | fields)


def format_windows(strike, sector="bus_metro"):
    """Return, for example, '9 21:00-10 21:00, all_day 11-12'. The numbers are days of the month."""
    return ", ".join(_format_window(each) for each in strike.windows if each.sector == sector)


def list_sectors(strike):
    return " ".join(dict.fromkeys(window.sector for window in strike.windows))


def _format_window(window):
    start, end = window.start, window.end
    if window.precision is Precision.EXACT:
        end_day = "" if end.date() == start.date() else f"{end.day} "
        return f"{start.day} {start:%H:%M}-{end_day}{end:%H:%M}"
    last_date = end.date() - timedelta(days=1)
    last_day = "" if last_date == start.date() else f"-{last_date.day}"
    return f"{window.precision} {start.day}{last_day}"
