from contextlib import suppress
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, strategies

from ataba.domain.catalog_import.plan import read_catalog_file
from ataba.domain.errors import RefusalError
from tests.factories.catalog_files import build_workbook, list_item_values, list_outcomes, plan_import

MENU = "Name,الاسم,Price\nMint tea,شاي بالنعناع,12.5\nCoffee,قهوة تركي,30\n"
MENU_ROWS = [["Name", "الاسم", "Price"], ["Mint tea", "شاي بالنعناع", 12.5], ["Coffee", "قهوة تركي", 30]]

SAVED_FORMS = {
    "utf_8": MENU.encode(),
    "byte_order_mark": MENU.encode("utf-8-sig"),
    "utf_16_with_tabs": MENU.replace(",", "\t").encode("utf-16"),
    "windows_1256": MENU.encode("cp1256"),
    "windows_line_ends": MENU.replace("\n", "\r\n"),
    "semicolons_and_decimal_commas": MENU.replace(",", ";").replace(".", ","),
    "quoted_semicolons": '"' + MENU.strip().replace(",", '";"').replace("\n", '"\n"') + '"',
    "arabic_indic_digits": MENU.replace("12.5", "١٢٫٥").replace("30", "٣٠"),
    "nul_after_a_name": MENU.replace("Coffee", "Coffee\0"),
    "blank_rows": MENU.replace("\n", "\n\n,,\n"),
    "title_above_the_header": "Price list, winter 2027\n\n" + MENU,
    "excel_separator_line": "sep=;\n" + MENU.replace(",", ";"),
    "delimiter_after_each_item": MENU.replace("12.5", "12.5,").replace("30", "30,"),
    "workbook": build_workbook(Menu=MENU_ROWS),
    "workbook_with_a_cover_sheet": build_workbook(Cover=[["Our menu"]], Menu=[["Winter"], [], *MENU_ROWS]),
}


def get_refusal(content):
    with pytest.raises(RefusalError) as raised:
        read_catalog_file(content)
    return raised.value


@pytest.mark.parametrize("form_name", SAVED_FORMS)
def test_every_saved_form_gives_the_same_items(form_name):
    assert list_item_values(plan_import(SAVED_FORMS[form_name]), "name_en", "name_ar", "price") == [
        ("Mint tea", "شاي بالنعناع", Decimal("12.5")),
        ("Coffee", "قهوة تركي", Decimal(30)),
    ]


def test_row_numbers_count_the_title_and_blank_rows():
    plan = plan_import("Menu\n\nName,Price\n\nTea,5\n")

    assert [result.row.number for result in plan.results] == [5]


def test_workbook_number_loses_its_binary_rounding_error():
    plan = plan_import(build_workbook(Menu=[["Name", "Price"], ["Tea", 4.35 * 100]]))

    assert list_item_values(plan, "price") == [(Decimal(435),)]


def test_workbook_row_numbers_count_leading_blank_rows():
    plan = plan_import(build_workbook(Menu=[[], [], [None, "Name", "Price"], [None, "Tea", 5]]))

    assert [result.row.number for result in plan.results] == [4]


def test_workbook_barcode_keeps_its_digits():
    plan = plan_import(build_workbook(Menu=[["Name", "Price", "Barcode"], ["Tea", 5, 6221234567890]]))

    assert list_item_values(plan, "sku") == [("6221234567890",)]


def test_workbook_cell_with_a_formula_error_refuses_its_row():
    plan = plan_import(build_workbook(Menu=[["Name", "Price", "Section"], ["Tea", 5, "#N/A"]]))

    assert list_outcomes(plan) == ["formula_error"]


def test_workbook_with_several_sheets_names_the_one_that_was_read():
    table, _ = read_catalog_file(SAVED_FORMS["workbook_with_a_cover_sheet"])

    assert table.sheet_name == "Menu"


def test_file_without_a_header_keeps_its_first_row():
    table, _ = read_catalog_file(b"Tea;5\nCoffee;8\n")

    assert [row.cells for row in table.rows] == [["Tea", "5"], ["Coffee", "8"]]


def test_unknown_header_is_not_an_item():
    table, _ = read_catalog_file(b"Tarif\nArticle;Prix\nTea;5,5\n")

    assert (table.headers, len(table.rows)) == (["Article", "Prix"], 1)


@pytest.mark.parametrize(
    ("header", "cell", "expected_field"),
    [
        ("Product Name", "Tea", "name_en"),
        ("Product Name", "شاي", "name_ar"),
        ("nameAr", "7up", "name_ar"),
        ("اسم الصنف", "شاي", "name_ar"),
        ("الاسم بالإنجليزية", "Tea", "name_en"),
        ("PRICE (EGP)", "5", "price"),
        ("price_egp", "5", "price"),
        ("سعر البيع", "5", "price"),
        ("التصنيف", "مشروبات", "section_ar"),
        ("الباركود", "622", "sku"),
        ("الكمية", "4", "in_stock"),
    ],
)
def test_header_is_recognized(header, cell, expected_field):
    _, mapping = read_catalog_file(f"Notes,{header}\nnone,{cell}\n".encode())

    assert mapping == {expected_field: 1}


@pytest.mark.parametrize("header", ["Cost price", "original_price", "سعر الشراء"])
def test_other_kinds_of_price_are_not_recognized(header):
    _, mapping = read_catalog_file(f"Name,{header}\nTea,5\n".encode())

    assert mapping == {"name_en": 0}


@pytest.mark.parametrize("content", [b"", b"Name,Price\n,\n"])
def test_file_without_items_is_refused(content):
    assert get_refusal(content).code == "file_empty"


@pytest.mark.parametrize(
    "content", [SAVED_FORMS["workbook"][:500], bytes(range(256)) * 8], ids=["zip", "binary"]
)
def test_damaged_file_is_refused(content):
    assert get_refusal(content).code == "file_unreadable"


def test_unclosed_quote_is_refused_with_its_row():
    assert get_refusal(b'Name,Price\nTea,5\n"Coffee,8\nJuice,9\n').details == {"rowNumber": 3}


def test_file_over_50000_rows_is_refused():
    assert get_refusal(b"Name,Price\n" + b"Tea,5\n" * 50_001).code == "too_many_rows"


def test_workbook_over_200_megabytes_unpacked_is_refused():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(201 * 1024 * 1024))

    assert get_refusal(output.getvalue()).code == "file_too_large"


@given(
    header=strategies.sampled_from(
        ["", "Name,Price,Stock\n", "Handle,Title,Price\n", "Type,Name,Regular price,Parent\n"]
    ),
    body=strategies.text('015٣.,;"\n\t -/aش<&\x00', max_size=60),
)
def test_any_text_is_planned_or_refused(header, body):
    with suppress(RefusalError):
        assert all(price > 0 for (price,) in list_item_values(plan_import(header + body), "price"))
