"""Reads which group of staff a ministry row calls out."""

import re

from paletta.domain import StaffGroup
from paletta.parsing.companies import COMPANY_MASK, mask_companies, parse_companies
from paletta.parsing.location import remove_places
from paletta.parsing.phrases import fold_text, join_patterns, load_table, remove_exclusions

_TABLE = load_table("staff_groups.toml")


def _compile_roles(section: dict[str, list[str]]) -> list[tuple[StaffGroup, re.Pattern[str]]]:
    return [
        (StaffGroup(group), re.compile(join_patterns(patterns)))
        for group, patterns in section.items()
    ]


_COMMON_ROLES = _compile_roles(_TABLE["roles"])
_AIR_ROLES = _COMMON_ROLES + _compile_roles(_TABLE["air_roles"])
_SURFACE_ROLES = _COMMON_ROLES + _compile_roles(_TABLE["surface_roles"])
_COMPANY_GROUPS = {
    company: StaffGroup(group)
    for group, companies in _TABLE["companies"].items()
    for company in companies
}
_NEUTRAL_WORD = re.compile(join_patterns(_TABLE["neutral_words"]))
_WORKFORCE_WORD = re.compile(r"\b(?:PERSONALE|LAVORAT\w+|DIPENDENTI|ADDETTI|GENERALE|FERMO)\b")
_WORD = re.compile(r"\w")

_CONTRACT = re.compile(r"\b(?:APPALT[OI]|SOMMINISTRAT[OI])\b")
# `ANCHE IN APPALTO` and `E DEGLI APPALTI` add contractors to a wider strike.
_ADDED_CONTRACT = re.compile(
    rf"(?:,|\b(?:ED?|ANCHE|COMPRES.|INCLUS.)) (?:\w+ ){{0,4}}{_CONTRACT.pattern}"
)
_CLIENT = re.compile(rf"\b(?:PRESSO|PULIZI[AE](?: \w+){{0,6}}) (?:LA )?(?:SOC )?{COMPANY_MASK}")

# Any part of such a company's staff has the company's trade. ENAV has planners too.
_UNIFORM_GROUPS = (StaffGroup.GROUND_HANDLING, StaffGroup.SECURITY, StaffGroup.MAINTENANCE)


def parse_staff_group(staff: str, ministry_sector: str) -> StaffGroup:
    """Return the one group that `staff` calls out.

    A text that names several groups, or a subset of the staff that fits none, gives `UNKNOWN`.
    """
    folded_staff, sector = fold_text(staff), fold_text(ministry_sector)
    included_staff = remove_exclusions(folded_staff)
    text = mask_companies(included_staff)
    if sector == "APPALTI FERROVIARI" or _names_contractor(text):
        return StaffGroup.CONTRACTOR

    roles = _AIR_ROLES if sector in ("AEREO", "ELICOTTERI") else _SURFACE_ROLES
    company_group = _get_company_group(parse_companies(staff), roles)
    if company_group is StaffGroup.CONTRACTOR:
        return company_group
    if groups := _find_groups(text, roles):
        return groups.pop() if len(groups) == 1 else StaffGroup.UNKNOWN
    is_whole_workforce = included_staff == folded_staff and _names_whole_workforce(text)
    if is_whole_workforce or company_group in _UNIFORM_GROUPS:
        return company_group
    return StaffGroup.UNKNOWN


def _names_contractor(text: str) -> bool:
    client = _CLIENT.search(text)
    works_for_client = client is not None and COMPANY_MASK in text[: client.start()]
    return works_for_client or bool(_CONTRACT.search(_ADDED_CONTRACT.sub("", text)))


def _find_groups(text: str, roles: list[tuple[StaffGroup, re.Pattern[str]]]) -> set[StaffGroup]:
    return {group for group, pattern in roles if pattern.search(text)}


def _get_company_group(
    companies: tuple[str, ...], roles: list[tuple[StaffGroup, re.Pattern[str]]]
) -> StaffGroup:
    """Return the trade that all of `companies` share, else `ALL_STAFF`."""
    groups: set[StaffGroup] = set()
    for company in companies:
        if company in _COMPANY_GROUPS:
            groups.add(_COMPANY_GROUPS[company])
        else:
            groups |= _find_groups(fold_text(company), roles) or {StaffGroup.ALL_STAFF}
    return groups.pop() if len(groups) == 1 else StaffGroup.ALL_STAFF


def _names_whole_workforce(text: str) -> bool:
    """Return whether the masked `text` has only companies, places and neutral words.

    Any other word may restrict the strike to a depot, a line or a trade.
    """
    remainder = _NEUTRAL_WORD.sub("", remove_places(text))
    return bool(_WORKFORCE_WORD.search(text)) and not _WORD.search(remainder)
