"""Prepares source text for storage."""

import re

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate (JSON's "\ud800").
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


def normalize_whitespace(text: str) -> str:
    """Return `text` on one line with single spaces. A control character counts as a space."""
    return " ".join(_CONTROL_CHARACTERS.sub(" ", text).split())
