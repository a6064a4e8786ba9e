from paletta.geography import REGIONS

PROVINCES = {province.code: province for region in REGIONS for province in region.provinces}


def test_table_has_20_regions():
    assert len({region.code for region in REGIONS}) == 20


def test_table_has_107_provinces_with_unique_codes():
    assert sum(len(region.provinces) for region in REGIONS) == len(PROVINCES) == 107


def test_regions_are_sorted_by_english_name():
    names = [region.name for region in REGIONS]
    assert names == sorted(names)


def test_capitals_default_to_the_english_and_italian_names():
    assert PROVINCES["MI"].capitals == ("Milan", "Milano")


def test_capital_with_one_name_is_listed_once():
    assert PROVINCES["BO"].capitals == ("Bologna",)


def test_province_can_have_several_capitals():
    assert PROVINCES["BT"].capitals == ("Barletta", "Andria", "Trani")
