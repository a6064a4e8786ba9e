"""Word-level matching of the names that the sources type by hand."""

import re
import tomllib
from collections.abc import Iterable, Mapping
from importlib.resources import files
from typing import Any, Generic, TypeVar

from paletta.parsing.text import normalize_text

Value = TypeVar("Value")

_TOKEN = re.compile(r"[A-Z0-9]+|[,;:()&/-]")
_DOTTED_ABBREVIATION = re.compile(r"\b(?!SOC\.)(?:[A-Z]{1,3}\.){1,8}[A-Z]{1,3}\b")
_EXCLUSION_WORD = r"\b(?:ESCLUS[OAIE]|ESCLUSIONE|ECCEZIONE|ECCETTO|TRANNE)\b"
_EXCLUSION = re.compile(rf"(?<=\( ){_EXCLUSION_WORD}[^)]*|{_EXCLUSION_WORD}[^;]*")

_PARTICLES = frozenset({"DI", "DEL", "DELLA", "DELLO", "DEI", "DEGLI", "DELLE", "E", "ED", "SUL"})
_ELIDED_PARTICLE = re.compile(r"\b(L|D|Dell|Sull|Sant) ")
_SPELLINGS = {"MOBILITA": "Mobilità", "CITTA": "Città", "FLLI": "Fratelli", "S": "S."}


def load_table(file_name: str) -> dict[str, Any]:
    """Return the TOML file `file_name` of this package."""
    return tomllib.loads(files("paletta.parsing").joinpath(file_name).read_text(encoding="utf-8"))


def fold_text(text: str) -> str:
    """Return the words and separators of `text` in upper case, joined by single spaces.

    Periods and apostrophes are dropped, so `Soc.Kyma Mobilità` equals `SOC. KYMA MOBILITA'`
    and `CO.TRA.L.` equals `COTRAL`.
    """
    undotted = _DOTTED_ABBREVIATION.sub(
        lambda match: match[0].replace(".", ""), normalize_text(text)
    )
    return " ".join(_TOKEN.findall(undotted))


def remove_exclusions(text: str) -> str:
    """Return the folded `text` without its `ESCLUSO ...` clauses."""
    return _EXCLUSION.sub("", text)


def join_patterns(patterns: Iterable[str]) -> str:
    """Return a pattern that matches any of `patterns` as whole words."""
    return rf"\b(?:{'|'.join(patterns)})\b"


def format_title_case(name: str) -> str:
    """Return the folded `name` as an Italian proper noun: `Trezzo sull'Adda`."""
    words = [
        word.lower() if word in _PARTICLES else _SPELLINGS.get(word, word.capitalize())
        for word in name.split()
    ]
    return _ELIDED_PARTICLE.sub(_format_elision, " ".join(words)).replace(" - ", "-")


def _format_elision(match: re.Match[str]) -> str:
    is_capitalized = match.start() == 0 or match[1] == "Sant"
    return f"{match[1] if is_capitalized else match[1].lower()}'"


class PhraseTable(Generic[Value]):
    """Finds phrases in folded text. The longest phrase wins, and hyphens are ignored."""

    def __init__(self, values: Mapping[str, Value]) -> None:
        self._values = {_get_key(fold_text(phrase)): value for phrase, value in values.items()}
        keys = sorted(self._values, key=len, reverse=True)
        self.pattern = join_patterns(re.escape(key).replace(r"\ ", " (?:- )?") for key in keys)
        self.regex = re.compile(self.pattern)

    def get_value(self, phrase: str) -> Value | None:
        """Return the value of the folded `phrase`, or None when it is not in the table."""
        return self._values.get(_get_key(phrase))

    def find_values(self, text: str) -> list[Value]:
        """Return the value of each phrase in the folded `text`, in order and without repeats."""
        phrases = self.regex.findall(text)
        return list(dict.fromkeys(self._values[_get_key(phrase)] for phrase in phrases))


def _get_key(phrase: str) -> str:
    return phrase.replace(" - ", " ")
