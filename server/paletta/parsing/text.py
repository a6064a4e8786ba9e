"""Folds the spelling differences that carry no meaning."""

import unicodedata

_PUNCTUATION = str.maketrans(
    dict.fromkeys("\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}", "'")
    | dict.fromkeys("\N{GRAVE ACCENT}\N{ACUTE ACCENT}", "'")
    | dict.fromkeys("\N{LEFT DOUBLE QUOTATION MARK}\N{RIGHT DOUBLE QUOTATION MARK}", '"')
    | dict.fromkeys("\N{EN DASH}\N{EM DASH}\N{MINUS SIGN}", "-")
)


def normalize_text(text: str) -> str:
    """Return `text` in upper case with no accents, ASCII quotes and dashes, and single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.translate(_PUNCTUATION))
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.upper().split())
