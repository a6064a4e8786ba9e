import re
from datetime import date, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from paletta.parsing.periods import MAX_INTERVAL_COUNT
from paletta.parsing.text import normalize_text
from tests.parsing.strike_rows import BUS, list_sectors, parse_general_row, parse_row

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)

SECTORS = ["Generale", "Plurisettoriale", "Ferroviario", BUS, "Aereo"]
HEADINGS = ["", "FERROVIARIO", "TPL E AEREO", "AUTOSTRADE", "URBANO", "SETTORE TRASPORTI"]
DURATIONS = ["", "4 ORE", "24 ORE", "48 ORE", "INTERA GIORNATA", "4 ORE VARIE MODALITA'"]
WORDS = [
    *HEADINGS,
    *DURATIONS,
    *("DALLE", "ALLE", "DEL", "DAL", "AL", "E", "A FINE SERVIZIO", "ORE", "ESCLUSO", "TRANNE"),
    *("FASCE", "LIMITATAMENTE", "STRAORDINARIO", "DEL GIORNO PRECEDENTE", "MARZO", "SOCC."),
    *("0", "2", "24", "999", "2.00", "2.30", "3.00", "24.59", "33.59", "28/3", "29/3", "25/10"),
    *"-;:,/()*",
]

# Both clock changes of 2026, the year's end, and the limits of a listed date.
start_dates = st.sampled_from(
    [date(2026, 3, 28), date(2026, 10, 24), date(2026, 12, 31), date(1900, 1, 1), date(2199, 1, 1)]
)
texts = st.one_of(st.text(), st.lists(st.sampled_from(WORDS), max_size=25).map(" ".join))
times = st.builds("{}.{:02}".format, st.integers(0, 24), st.integers(0, 59))
text_dates = st.sampled_from(["", " DEL 9/6", " DEL 10/6", " DELL'11/6", " DEL 10/9"])
ranges = st.one_of(
    st.just(""),
    st.builds("DALLE {}{} ALLE {}{}".format, times, text_dates, times, text_dates),
    st.builds("{}-{}".format, times, times),
    st.builds("DALLE {} A FINE SERVIZIO".format, times),
)
clauses = st.builds(
    "{} {}: {}".format, st.sampled_from(HEADINGS), st.sampled_from(DURATIONS), ranges
)
hours_texts = st.lists(clauses, min_size=1, max_size=4).map("; ".join)


@seeded
@given(st.lists(texts, min_size=8, max_size=8), st.sampled_from(SECTORS) | st.text())
def test_any_text_is_parsed(values, sector):
    names = ["start_date", "end_date", "unions", "staff", "hours", "note", "status", "region"]
    strike = parse_row(sector=sector, **dict(zip(names, values, strict=True)))
    assert strike.start_date <= strike.end_date


@seeded
@given(texts | hours_texts, st.sampled_from(SECTORS), start_dates, st.integers(0, 400))
def test_every_window_ends_after_it_starts(hours, sector, start, day_count):
    end = start + timedelta(days=day_count)
    strike = parse_row(hours, f"{start:%d/%m/%Y}", end_date=f"{end:%d/%m/%Y}", sector=sector)
    assert all(window.start.timestamp() < window.end.timestamp() for window in strike.windows)


@seeded
@given(texts | hours_texts)
def test_every_sector_of_a_general_strike_has_windows_or_is_excluded(hours):
    strike = parse_general_row(hours)
    assert len({*list_sectors(strike).split(), *strike.excluded_sectors}) == 6


@seeded
@given(hours_texts, st.sampled_from(SECTORS))
def test_case_does_not_change_the_result(hours, sector):
    assert parse_row(hours.lower(), sector=sector.upper()) == parse_row(hours, sector=sector)


@seeded
@given(hours_texts, st.sampled_from(SECTORS), st.sampled_from(["", " ", "  ", "\t", "\xa0"]))
def test_spacing_does_not_change_the_result(hours, sector, space):
    respaced = re.sub(r" *([-;:/.']) *", rf"{space}\1{space}", hours).replace(" ", f" {space}")
    assert parse_row(respaced, sector=sector) == parse_row(hours, sector=sector)


@seeded
@given(hours_texts, st.sampled_from(SECTORS), st.sampled_from(",:"))
def test_time_separator_does_not_change_the_result(hours, sector, separator):
    respelled = hours.replace(".", separator)
    assert parse_row(respelled, sector=sector) == parse_row(hours, sector=sector)


def test_window_count_is_bounded_for_a_long_text():
    hours = "; ".join(
        f"URBANO {h}.{m:02}-{h}.{m + 1:02}" for h in range(24) for m in range(0, 58, 2)
    )
    assert 0 < len(parse_row(hours).windows) <= MAX_INTERVAL_COUNT


def test_normalization_folds_case_accents_apostrophes_and_spacing():
    assert normalize_text(" Modalità\xa0 dell’8/7 – x ") == "MODALITA DELL'8/7 - X"
