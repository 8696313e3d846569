from decimal import Decimal
from uuid import uuid4

import pytest

from ataba.domain.catalog_import import plan as plan_module
from ataba.domain.catalog_import.catalog import CatalogSection
from tests.factories.catalog_files import (
    DRINKS,
    build_catalog_item,
    list_item_values,
    list_outcomes,
    plan_import,
)


@pytest.mark.parametrize(
    ("row", "expected_cause", "expected_field"),
    [
        (",5,A2,yes", "missing_name", "name_en"),
        ("x" * 151 + ",5,A2,yes", "text_too_long", "name_en"),
        ("#REF!,5,A2,yes", "formula_error", "name_en"),
        ("Coffee,0,A2,yes", "zero_price", "price"),
        ("Coffee,5,6.22103E+12,yes", "rounded_sku", "sku"),
        ("Coffee,5,A1,yes", "duplicate_row", "sku"),
        ("Coffee,5,A2,perhaps", "invalid_stock", "in_stock"),
        ("Coffee,12,5,,", "extra_cells", None),
        ("Total,5,,", "total_row", None),
    ],
)
def test_refused_row_names_its_cause_and_field(row, expected_cause, expected_field):
    _, result = plan_import(f"Name,Price,SKU,In stock\nTea,5,A1,yes\n{row}\n").results

    assert (result.error.cause, result.error.field) == (expected_cause, expected_field)


@pytest.mark.parametrize(
    ("cell", "expected_stock"), [("Yes", True), ("١٢", True), ("", True), ("0", False), ("غير متوفر", False)]
)
def test_stock_is_a_word_or_a_quantity(cell, expected_stock):
    assert list_item_values(plan_import(f"Name,Price,Stock\nTea,5,{cell}\n"), "in_stock") == [
        (expected_stock,)
    ]


@pytest.mark.parametrize(
    ("sku", "cell"), [("17152", "17152.0"), ("17152", "17,152"), ("17152", "١٧١٥٢"), ("17152.0", "17152")]
)
def test_numeric_sku_matches_in_any_spelling(sku, cell):
    plan = plan_import(f"SKU;Name;Price\n{cell};Tea;10\n", [build_catalog_item(sku=sku)])

    assert list_outcomes(plan) == ["unchanged"]


def test_exact_sku_has_priority_over_another_spelling():
    items = [build_catalog_item(sku="1"), build_catalog_item(sku="1.0")]

    plan = plan_import("SKU,Name,Price\n1,Tea,10\n1.0,Tea,10\n", items)

    assert list_item_values(plan, "id") == [(item.id,) for item in items]


def test_sku_matches_a_renamed_item():
    item = build_catalog_item(sku="A1")

    plan = plan_import("SKU,Name,Price\nA1,Black tea,10\n", [item])

    assert list_item_values(plan, "id", "name_en") == [(item.id, "Black tea")]


@pytest.mark.parametrize("content", ["Name,Price\n TEA ,12\n", "الصنف,السعر\nشاى احمر,12\n"])
def test_name_matches_despite_case_and_letter_variants(content):
    item = build_catalog_item(name_ar="شاي أحمر")

    assert list_item_values(plan_import(content, [item]), "id", "price") == [(item.id, Decimal(12))]


def test_row_adds_the_english_name_of_an_arabic_item():
    item = build_catalog_item(name_en="", name_ar="شاي")

    plan = plan_import("Name,الاسم,Price\nTea,شاي,10\n", [item])

    assert list_item_values(plan, "id", "name_en") == [(item.id, "Tea")]


def test_item_without_a_sku_goes_to_the_first_row_with_its_name():
    plan = plan_import("SKU,Name,Price\nA1,Tea,10\nA2,Tea,12\n", [build_catalog_item()])

    assert list_outcomes(plan) == ["changed", "new"]


def test_same_name_with_another_sku_is_a_new_item():
    assert list_outcomes(plan_import("SKU,Name,Price\nA2,Tea,10\n", [build_catalog_item(sku="A1")])) == [
        "new"
    ]


def test_same_name_in_another_section_is_a_new_item():
    assert list_outcomes(plan_import("Section,Name,Price\nPantry,Tea,90\n", [build_catalog_item()])) == [
        "new"
    ]


def test_item_in_the_default_section_moves_to_the_section_of_its_row():
    general = CatalogSection(uuid4(), "General", "أصناف عامة", 1)
    item = build_catalog_item(section_id=general.id)

    plan = plan_import("Section,Name,Price\nDrinks,Tea,10\n", [item], [DRINKS, general])

    assert list_item_values(plan, "id", "section_id") == [(item.id, DRINKS.id)]


def test_name_of_two_existing_items_is_refused():
    plan = plan_import("Name,Price\nTea,12\n", [build_catalog_item(), build_catalog_item()])

    assert list_outcomes(plan) == ["ambiguous_item"]


def test_repeated_name_points_to_its_first_row():
    _, result = plan_import("Name,Price\nTea,5\ntea,8\n").results

    assert (result.error.cause, result.error.number) == ("duplicate_row", 2)


def test_two_rows_cannot_update_one_item():
    item = build_catalog_item(sku="A1")

    plan = plan_import(f"Ataba ID,SKU,Name,Price\n{item.id},,Tea,11\n,A1,Tea,12\n", [item])

    assert list_outcomes(plan) == ["changed", "duplicate_row"]


def test_item_cannot_take_the_sku_of_another():
    item, other_item = build_catalog_item(), build_catalog_item(sku="A1")

    plan = plan_import(f"Ataba ID,SKU,Name,Price\n{item.id},A1,Tea,10\n", [item, other_item])

    assert list_outcomes(plan) == ["sku_taken"]


def test_empty_cells_keep_the_current_values():
    item = build_catalog_item(description_en="With mint", in_stock=False)

    plan = plan_import("Name,Price,Description,Stock,Section\nTea,10,,,\n", [item])

    assert list_outcomes(plan) == ["unchanged"]


def test_section_is_found_by_its_arabic_name():
    assert list_item_values(plan_import("القسم,الصنف,السعر\nمشروبات,شاي,5\n"), "section_id") == [(DRINKS.id,)]


def test_new_sections_follow_file_order_with_readable_names():
    plan = plan_import("Category,Name,Price\nfresh_fruit,Fig,5\nBakery,Bun,3\nFresh Fruit,Date,9\n")

    assert [(section.name_en, section.sort) for section in plan.new_sections] == [
        ("Fresh fruit", 1),
        ("Bakery", 2),
    ]


def test_row_past_the_section_limit_is_refused():
    rows = "".join(f"Aisle {number},Tea,5\n" for number in range(200))

    assert list_outcomes(plan_import(f"Section,Name,Price\n{rows}"))[-2:] == ["new", "too_many_sections"]


def test_row_past_the_item_limit_is_refused(monkeypatch):
    monkeypatch.setattr(plan_module, "MAX_ITEM_COUNT", 1)

    plan = plan_import("Name,Price\nCoffee,8\nTea,12\n", [build_catalog_item()])

    assert list_outcomes(plan) == ["too_many_items", "changed"]
