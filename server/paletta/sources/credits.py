"""The name, public page and licence of each source."""

from dataclasses import dataclass

from paletta.domain import Source


@dataclass(frozen=True, slots=True)
class Licence:
    name: str
    url: str


@dataclass(frozen=True, slots=True)
class Credit:
    name: str
    url: str
    licence: Licence | None


CREDITS = {
    Source.TRANSPORT: Credit(
        name="Ministry of Infrastructure and Transport",
        url="https://scioperi.mit.gov.it/scioperi",
        licence=Licence("CC BY 3.0 IT", "https://creativecommons.org/licenses/by/3.0/it/"),
    ),
    Source.SCHOOLS: Credit(
        name="Department of Public Administration",
        url="https://crusc-gepas.perlapa.gov.it/home",
        licence=None,  # The source's licence is unconfirmed.
    ),
}
