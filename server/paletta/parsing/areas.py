"""Reads where a ministry row applies: its scope, listed place and affected areas."""

import re
from dataclasses import dataclass

from paletta.domain import AffectedArea, MinistryRow, Scope, Sector
from paletta.parsing.companies import mask_companies
from paletta.parsing.phrases import fold_text, remove_exclusions
from paletta.parsing.place_names import (
    AREA_NAMES,
    PROVINCE_NAMES,
    REGION_NAMES,
    TERRITORY,
    remove_homonyms,
    replace_towns,
)

_REGIONAL_RELEVANCES = ("REGIONALE", "INTERREGIONALE")
# An airport or a railway serves more than its province: Malpensa is listed under Varese.
_REGIONAL_SECTORS = (Sector.FLIGHT, Sector.TRAIN)

# `GARANTITA ASSISTENZA AI VOLI DA E PER GLI AEROPORTI DELLA REGIONE LIGURIA`
_GUARANTEE = re.compile(r"\bGARANTIT[OAIE]\b[^;]*")
# `SOC. CFP DI BOLOGNA OPERANTE NELLA REGIONE FRIULI`, `DOIT ANCONA UT PESCARA`
_HEAD_OFFICE = re.compile(
    rf"\b(?:DI|DOIT) {PROVINCE_NAMES.pattern} (?=OPERANT[EI] NELLA REGIONE|UT )"
)
_STRAIT_OF_MESSINA = re.compile(r"\b(?:STRETTO DI MESSINA|AREA (?:DELLO )?STRETTO)\b")


@dataclass(frozen=True, slots=True)
class Placement:
    scope: Scope
    region: str | None
    province: str | None
    affected_areas: tuple[AffectedArea, ...]


def parse_placement(row: MinistryRow, sector: Sector) -> Placement:
    """Return where `row` applies.

    A region that is not in the table gives a national strike, and a province that is not in the
    listed region gives that whole region.
    """
    region_area = REGION_NAMES.get_value(fold_text(row.region))
    if region_area is None:
        return Placement(Scope.NATIONAL, None, None, ())

    province_area = PROVINCE_NAMES.get_value(fold_text(row.province))
    listed_area = region_area
    if province_area and province_area.region == region_area.region:
        listed_area = province_area
    other_areas = [
        *([province_area] if province_area else []),
        *_find_staff_areas(row.staff),
        *_find_territories(row.hours),
        *_find_territories(row.note),
    ]
    return Placement(
        scope=_get_scope(fold_text(row.relevance), sector, listed_area),
        region=listed_area.region,
        province=listed_area.province,
        affected_areas=_merge_areas(listed_area, other_areas),
    )


def _get_scope(relevance: str, sector: Sector, listed_area: AffectedArea) -> Scope:
    is_regional = (
        relevance in _REGIONAL_RELEVANCES
        or sector in _REGIONAL_SECTORS
        or (relevance == "NAZIONALE" and listed_area.province is None)
    )
    return Scope.REGIONAL if is_regional else Scope.LOCAL


def _find_staff_areas(staff: str) -> list[AffectedArea]:
    """Return every place in `staff` that is not part of a company's name."""
    text = remove_homonyms(mask_companies(remove_exclusions(fold_text(staff))))
    text = _HEAD_OFFICE.sub("", replace_towns(text))
    return AREA_NAMES.find_values(_STRAIT_OF_MESSINA.sub("MESSINA E REGGIO CALABRIA", text))


def _find_territories(text: str) -> list[AffectedArea]:
    """Return the places that `text` introduces as regions or provinces.

    Notes name places for other reasons too, such as the site of an accident.
    """
    included_text = _GUARANTEE.sub("", remove_exclusions(fold_text(text)))
    return AREA_NAMES.find_values(" ; ".join(TERRITORY.findall(included_text)))


def _merge_areas(
    listed_area: AffectedArea, other_areas: list[AffectedArea]
) -> tuple[AffectedArea, ...]:
    """Return `listed_area`, then each of `other_areas` that no whole region already covers."""
    whole_regions = {area.region for area in (listed_area, *other_areas) if area.province is None}
    uncovered_areas = [
        area for area in other_areas if area.province is None or area.region not in whole_regions
    ]
    return tuple(dict.fromkeys([listed_area, *uncovered_areas]))
