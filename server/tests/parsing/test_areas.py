import pytest

from paletta.domain import AffectedArea, MinistryRow, Scope, Sector
from paletta.geography import REGIONS
from paletta.parsing.areas import Placement, parse_placement


def parse_row(sector=Sector.BUS_METRO, **overrides):
    fields = dict.fromkeys(MinistryRow.__dataclass_fields__, "")
    fields |= {"relevance": "Locale", "region": "Campania", "province": "Napoli"} | overrides
    return parse_placement(MinistryRow(**fields), sector)


def get_area_codes(**overrides):
    return [area.province or area.region for area in parse_row(**overrides).affected_areas]


@pytest.mark.parametrize("region", ["Italia", "", "Nord Italia"])
def test_region_that_is_not_in_the_table_is_national(region):
    assert parse_row(region=region) == Placement(Scope.NATIONAL, None, None, ())


@pytest.mark.parametrize(
    ("relevance", "province", "sector", "expected"),
    [
        ("Regionale", "Napoli", Sector.BUS_METRO, Scope.REGIONAL),
        ("Interregionale", "Tutte", Sector.FERRY, Scope.REGIONAL),
        ("Locale", "Napoli", Sector.FLIGHT, Scope.REGIONAL),
        ("Locale", "Napoli", Sector.TRAIN, Scope.REGIONAL),
        ("Nazionale", "Tutte", Sector.BUS_METRO, Scope.REGIONAL),
        ("Nazionale", "Napoli", Sector.BUS_METRO, Scope.LOCAL),
        ("Territoriale", "Tutte", Sector.BUS_METRO, Scope.LOCAL),
        ("Da definire", "Napoli", Sector.BUS_METRO, Scope.LOCAL),
    ],
)
def test_scope_follows_relevance_and_sector(relevance, province, sector, expected):
    assert parse_row(sector, relevance=relevance, province=province).scope == expected


def test_every_province_is_found_by_its_italian_name():
    for region in REGIONS:
        for province in region.provinces:
            placement = parse_row(region=region.italian_name, province=province.italian_name)
            assert (placement.region, placement.province) == (region.code, province.code)


@pytest.mark.parametrize(
    ("region", "province", "expected"),
    [
        ("Emilia Romagna", "Forli'-Cesena", "FC"),
        (" LOMBARDIA ", "Monza e della Brianza", "MB"),
        ("Trentino-Alto Adige/Südtirol", "Bolzano/Bozen", "BZ"),
    ],
)
def test_other_spellings_give_the_same_province(region, province, expected):
    assert parse_row(region=region, province=province).province == expected


def test_abolished_province_gives_the_whole_region():
    assert parse_row(region="Sardegna", province="Olbia-Tempio") == Placement(
        Scope.LOCAL, "sardegna", None, (AffectedArea("sardegna", None),)
    )


def test_province_of_another_region_keeps_both_places():
    assert get_area_codes(province="Latina") == ["campania", "LT"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"note": "PROVINCE DI NAPOLI E SALERNO"}, ["NA", "SA"]),
        ({"hours": "4 ORE NEI BACINI DI AVELLINO, CASERTA"}, ["NA", "AV", "CE"]),
        ({"staff": "PERSONALE SOC. SITA SUD DI SALERNO E POTENZA"}, ["NA", "SA", "PZ"]),
        ({"staff": "PERSONALE DBR PIEMONTE E VALLE D'AOSTA"}, ["NA", "piemonte", "valle-d-aosta"]),
        ({"staff": "PERSONALE REGIONE FRIULI VENEZIA GIULIA"}, ["NA", "friuli-venezia-giulia"]),
        ({"staff": "PERSONALE SOC. ROSSI DI MOGLIANO VENETO (TV)"}, ["NA", "TV"]),
        ({"staff": "PERSONALE SOC. BLUJET STRETTO DI MESSINA"}, ["NA", "ME", "RC"]),
    ],
)
def test_places_that_the_text_includes_follow_the_listed_place(fields, expected):
    assert get_area_codes(**fields) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"staff": "PERSONALE SOC. FERROVIE DELLA CALABRIA"},
        {"staff": "FERMO DEL SERVIZIO TAXI"},
        {"staff": "PERSONALE TPL ESCLUSA LA PROVINCIA DI SALERNO"},
        {"staff": "PERSONALE SOC. RFI DOIT ROMA UT NAPOLI"},
        {"note": "GARANTITA ASSISTENZA AI VOLI DELLA REGIONE LIGURIA"},
        {"note": "INCIDENTE SUL LAVORO A BOLOGNA"},
    ],
)
def test_place_that_is_only_mentioned_is_not_affected(fields):
    assert get_area_codes(**fields) == ["NA"]


def test_whole_region_covers_its_provinces():
    assert get_area_codes(province="Tutte", note="PROVINCE DI NAPOLI E LATINA") == [
        "campania",
        "LT",
    ]
