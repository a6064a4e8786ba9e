"""Italy's regions and provinces, loaded from geography.toml."""

import tomllib
from dataclasses import dataclass
from importlib.resources import files
from typing import Any


@dataclass(frozen=True, slots=True)
class Province:
    code: str
    name: str
    italian_name: str
    capitals: tuple[str, ...]  # capital towns, in English and Italian
    aliases: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class Region:
    code: str
    name: str
    italian_name: str
    provinces: tuple[Province, ...]
    aliases: tuple[str, ...]


def _build_province(code: str, fields: dict[str, Any]) -> Province:
    name = fields["name"]
    italian_name = fields.get("italian_name", name)
    return Province(
        code=code,
        name=name,
        italian_name=italian_name,
        capitals=tuple(fields.get("capitals", dict.fromkeys([name, italian_name]))),
        aliases=tuple(fields.get("aliases", ())),
    )


def _build_region(code: str, fields: dict[str, Any]) -> Region:
    return Region(
        code=code,
        name=fields["name"],
        italian_name=fields["italian_name"],
        provinces=tuple(_build_province(*item) for item in fields["provinces"].items()),
        aliases=tuple(fields.get("aliases", ())),
    )


_TABLE = tomllib.loads(files("paletta").joinpath("geography.toml").read_text(encoding="utf-8"))

REGIONS = tuple(_build_region(code, fields) for code, fields in _TABLE.items())
