"""Splits the normalized hours text into tokens."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from paletta.parsing.exclusions import EXCLUSION_MARKER
from paletta.parsing.sector_names import ALL_TRANSPORT, SECTOR_NAME, SectorName, get_sector_name
from paletta.parsing.text_dates import DATES, DateSpan, parse_date_spans
from paletta.parsing.time_ranges import (
    DURATION,
    TIME_RANGE,
    TimeRange,
    parse_duration_hours,
    parse_time_range,
)


class Kind(Enum):
    RANGE = auto()  # DALLE 9.00 ALLE 13.00
    DURATION = auto()  # 4 ORE
    ALL_DAY = auto()  # INTERA GIORNATA
    SHIFT_RELATIVE = auto()  # ULTIME 4 ORE DEL TURNO: the times depend on each shift
    VARIES = auto()  # VARIE MODALITA': the times depend on each company
    UNREADABLE = auto()  # a number that no pattern reads
    DATES = auto()  # 4 E 5/7
    SECTOR = auto()  # FERROVIARIO
    LABEL = auto()  # any other word: a company, a place, a staff category
    PLACE_LIMIT = auto()  # LIMITATAMENTE AI VOLI DA E PER
    EXCEPTION = auto()  # starts text about when or where there is no strike
    OVERTIME = auto()  # starts text about an overtime ban
    SEMICOLON = auto()
    DASH = auto()
    COLON = auto()
    COMMA = auto()
    OPEN_PARENTHESIS = auto()
    CLOSE_PARENTHESIS = auto()
    FILLER = auto()


HOURS_KINDS = frozenset(
    {Kind.RANGE, Kind.DURATION, Kind.ALL_DAY, Kind.SHIFT_RELATIVE, Kind.VARIES, Kind.UNREADABLE}
)
TIMING_KINDS = HOURS_KINDS | {Kind.DATES}


@dataclass(frozen=True, slots=True)
class Token:
    kind: Kind
    time_range: TimeRange | None = None
    duration_hours: float | None = None
    date_spans: tuple[DateSpan, ...] = ()
    is_suffix: bool = False  # DEL 5/6 refers to the text before it
    sector_name: SectorName | None = None


def _compile_words(*patterns: str) -> re.Pattern[str]:
    return re.compile(rf"(?:{'|'.join(patterns)})(?![A-Z])", re.ASCII)


_OTHER_SECTORS = _compile_words(r"(?:ALTR[IE]|RESTANTI) (?:SETTORI|COMPARTI|CATEGORIE)")
_SHIFT_RELATIVE = _compile_words(
    r"(?:DA )?(?:1 ?/ ?2|\d|UN ?'?|MEZZ ?'?) ?OR[AE] (?:PRIM[AE]|DA(?:LL[AE])? PARTENZ[AE])",
    r"1 ?/ ?2 (?:ORA|TURNO)|PRIME|ULTI?M[AE]|META|MEZZ[AO]|RITARD[IO]|PARTENZ[AE]",
    r"(?:INIZIO|FINE|TERMINE)(?: DI| DEL)?(?: OGNI| CIASCUN)? (?:TURN[OI]|SERVIZIO|PRESTAZIONE)",
    r"(?:PER|X)(?: OGNI| CIASCUN)? TURNO",
)
_ALL_DAY = _compile_words(
    r"INTER[AO] (?:GIORN[A-Z]*|TURN[OI]|PREST[A-Z]*)|TUTTA LA GIORNATA|TUTTO IL GIORNO|H ?24",
    r"(?:DA|DALL ?') ?INIZIO(?: SERVIZIO| TURNO)? A (?:FINE|TERMINE) (?:SERVIZIO|TURNO)",
)
_VARIES = _compile_words(
    r"(?:VARIE|DIVERSE|DIFFERENTI) MOD[A-Z]*|OLTRANZA|DA (?:DEFINIRE|STABILIRE)",
    r"MOD[A-Z]*[.']? ?(?:TERR|VARI|DIVERS|DIFFER|AZIENDAL|LOCAL|NON|DA|STABILIT|DEFINIT)[A-Z]*",
)
_FILLER = _compile_words(
    r"ART\.? ?\d{1,2}|(?:COMMA|CO?\.) ?\d(?![\d.,:]\d)",
    r"(?:L\.?|LEGGE) ?(?:N\. ?)?146 ?/ ?(?:19)?90",
    r"A|AD|AL|ALL[AE]?|CON|DA|DAL|DALL[AE]?|DE[IL]|DELL[AEO]?|DI|I|IL|IN|L|LA|LE|PER|SU|CHE",
    r"SETT|SETTOR[EI]|COMPART[OI]|TRASP|TRASPORT[OI]|ATTIVITA|SERVIZIO?|AZIENDE|IMPRESE|SVOLGONO",
    r"PERS|PERSONALE|ADDETT[OI]|LAVORATORI|PASSEGGERI|VIAGGIATORI|CIRCOLAZIONE|TUTT[AEIO]",
    r"SCIOPERO|DURATA|OR[AE]|ORARIO|LAVORO|LAVORATIV[AO]|GIORN[OI]|GIORNAT[AE]|GIORNALIER[AO]",
    r"TURN[OI]|PRESTAZIONE|OGNI|CIASCUN|MODALITA|SEGUENTI|SUCCESSIVO|COMPLESSIVE|CONSECUTIVE",
)

# The first pattern that matches at an index wins. Any other character is skipped.
_PATTERNS = (
    (Kind.SHIFT_RELATIVE, _SHIFT_RELATIVE),
    (Kind.ALL_DAY, _ALL_DAY),
    (Kind.VARIES, _VARIES),
    (Kind.UNREADABLE, _compile_words(r"FINO A \d{1,3} ?ORE")),
    (Kind.DATES, DATES),
    (Kind.DURATION, DURATION),
    (Kind.RANGE, TIME_RANGE),
    (Kind.PLACE_LIMIT, _compile_words(r"LIMITATAMENTE|DA ?(?:E|/) ?PER|SOL[AEIO]|SOLTANTO")),
    (Kind.EXCEPTION, EXCLUSION_MARKER),
    (Kind.EXCEPTION, _compile_words(r"GARAN[TZ][A-Z]*|FASCE|SALVO")),
    (Kind.OVERTIME, _compile_words(r"STR?AORDINARI[AEO]?")),
    (Kind.SECTOR, SECTOR_NAME),
    (Kind.SECTOR, _OTHER_SECTORS),
    (Kind.COMMA, re.compile(r",|ED?(?![A-Z])")),
    (Kind.FILLER, _FILLER),
    # Numbers that are names: LINEE 1-6, the motorway A1, the shift 2°.
    (Kind.LABEL, re.compile(r"LINE[AE] \d{1,3}(?: ?[-,E] ?\d{1,3}(?![.:\d])){0,9}(?![.:]?\d)")),
    (Kind.LABEL, re.compile(r"[A-Z]{1,2}\d(?![.,:]?\d)|\d°|[A-Z]+")),
    (Kind.UNREADABLE, re.compile(r"\d+(?:[.,:]\d+)?")),
    (Kind.SEMICOLON, re.compile(";")),
    (Kind.DASH, re.compile("[-/]")),
    (Kind.COLON, re.compile(":")),
    (Kind.OPEN_PARENTHESIS, re.compile(r"\(")),
    (Kind.CLOSE_PARENTHESIS, re.compile(r"\)")),
)
# The source cuts a field at 255 characters, which can turn ALLE 21.00 into ALLE 2.
_TRUNCATED_LENGTH = 250
_INCOMPLETE_END_TIME = re.compile(r"(?:\bALLE|\bA|-) ?\d\d?(?:[.,:]\d?)?$")
_TOKEN_START = re.compile(r"[-A-Z0-9;:,/()]")


def tokenize_hours(text: str) -> list[Token]:
    """Return the tokens of the normalized `text`, without filler words."""
    tokens = []
    index = 0
    while start := _TOKEN_START.search(text, index):
        kind, match = next(
            (kind, match)
            for kind, pattern in _PATTERNS
            if (match := pattern.match(text, start.start()))
        )
        if kind is not Kind.FILLER:
            tokens.append(_build_token(kind, match))
        index = match.end()
    if len(text) >= _TRUNCATED_LENGTH and _INCOMPLETE_END_TIME.search(text):
        tokens.append(Token(Kind.UNREADABLE))
    return tokens


def has_readable_hours(text: str) -> bool:
    kinds = {token.kind for token in tokenize_hours(text)}
    return bool(kinds & (HOURS_KINDS - {Kind.UNREADABLE}))


def _build_token(kind: Kind, match: re.Match[str]) -> Token:
    if kind is Kind.RANGE:
        return Token(kind, time_range=parse_time_range(match))
    if kind is Kind.DURATION:
        return Token(kind, duration_hours=parse_duration_hours(match))
    if kind is Kind.DATES:
        is_suffix = bool(match["suffix"] or match["day_span"])
        return Token(kind, date_spans=parse_date_spans(match), is_suffix=is_suffix)
    if kind is Kind.SECTOR:
        name = get_sector_name(match) if match.re is SECTOR_NAME else ALL_TRANSPORT
        return Token(kind, sector_name=name)
    return Token(kind)
