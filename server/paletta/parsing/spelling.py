"""Corrects misspellings of the words whose loss would hide strike time."""

import re
from difflib import get_close_matches

_KEYWORDS = ("FERROVIARIO", "MARITTIMO", "AUTOSTRADE", "TERMINE")
# One missing, added or replaced letter passes. FERROTRAMVIARIA, a company, does not.
_MIN_SIMILARITY = 0.85
_LONG_WORD = re.compile(r"\b[A-Z]{6,12}\b")


def correct_spelling(text: str) -> str:
    """Return the normalized `text` with each near match of a keyword replaced by the keyword."""
    corrections = {
        word: matches[0]
        for word in set(_LONG_WORD.findall(text))
        if (matches := get_close_matches(word, _KEYWORDS, n=1, cutoff=_MIN_SIMILARITY))
    }
    return _LONG_WORD.sub(lambda match: corrections.get(match[0], match[0]), text)
