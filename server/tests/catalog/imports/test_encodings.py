import pytest

from ataba.domain.errors import RefusalError
from tests.factories.catalog_files import build_catalog_item, list_item_values, list_outcomes, plan_import

ASCII_ROWS = "".join(f"Item {number},5\n" for number in range(20_000))


def build_csv(*names):
    return "Name,Price\n" + "".join(f"{name},5\n" for name in names)


@pytest.mark.parametrize("name", ["Tea™", "Pizza🍕", "Café <meta charset=windows-1256>"])
def test_short_utf_8_file_is_not_read_as_windows_1256(name):
    assert list_item_values(plan_import(build_csv(name)), "name_en") == [(name,)]


def test_utf_8_file_whose_only_arabic_is_in_its_last_row_is_read():
    plan = plan_import(build_csv() + ASCII_ROWS + "شاي,5\n")

    assert list_item_values(plan, "name_en")[-1] == ("شاي",)


@pytest.mark.parametrize("encoding", ["cp1256", "utf-16"])
@pytest.mark.parametrize("header", ["Name,Price", "الاسم,السعر"])
def test_file_with_one_arabic_item_is_read(header, encoding):
    plan = plan_import(f"{header}\nشاي,5\n".encode(encoding))

    assert list_item_values(plan, "name_ar") == [("شاي",)]


@pytest.mark.parametrize(
    "name", ["أرز", "فيتامينC", "خلاط®", "Café", "McVitie’s", "شيبس وpepsi", "چبن ¼ كيلو", "6×1لتر", "حجم×2"]
)
def test_windows_1256_file_that_is_mostly_english_is_read(name):
    plan = plan_import(build_csv("Rice", "Green tea", name).encode("cp1256"))

    assert name in list_item_values(plan, "name_en", "name_ar")[-1]


@pytest.mark.parametrize("encoding", ["utf-16-le", "utf-16-be"])
def test_utf_16_without_a_byte_order_mark_is_refused(encoding):
    with pytest.raises(RefusalError) as raised:
        plan_import(build_csv("شاي").encode(encoding))

    assert raised.value.code == "file_unreadable"


UNSUPPORTED_CONTENTS = {
    "windows_1252_in_upper_case": build_csv("NESCAFÉ Gold").encode("cp1252"),
    "windows_1252": build_csv("Jalapeño", "Häagen-Dazs").encode("cp1252"),
    "windows_1252_that_resembles_arabic": build_csv("Açaí bowl").encode("cp1252"),
    "windows_1252_in_the_last_row": (build_csv() + ASCII_ROWS + "Jalapeño,5\n").encode("cp1252"),
    "windows_1252_after_a_capital": build_csv("Käse").encode("cp1252"),
    "windows_1252_in_capitals": build_csv("JALAPEÑO").encode("cp1252"),
    "mac_roman_with_one_accent": build_csv("Müsli").encode("mac-roman"),
    "shift_jis_with_one_word": build_csv("天ぷら").encode("shift-jis"),
    "damaged_utf_8_in_latin_script": build_csv("Pão", "Tea").encode().replace(b"T", b"\xe9"),
    "iso_8859_6": build_csv("شاي بالنعناع", "قهوة تركي").encode("iso8859-6"),
    "dos_arabic": build_csv("شاي بالنعناع", "قهوة تركي").encode("cp720"),
    "mac_roman": build_csv("Crème brûlée", "Café").encode("mac-roman"),
    "shift_jis": build_csv("寿司", "ラーメン").encode("shift-jis"),
    "damaged_utf_8": build_csv("شاي بالنعناع", "قهوة تركي").encode().replace(b"\xb4", b"?"),
    "damaged_utf_8_with_byte_order_mark": build_csv("شاي", "Tea").encode("utf-8-sig").replace(b"T", b"\xe9"),
}


@pytest.mark.parametrize("content_name", UNSUPPORTED_CONTENTS)
def test_unsupported_encoding_is_refused(content_name):
    with pytest.raises(RefusalError) as raised:
        plan_import(UNSUPPORTED_CONTENTS[content_name])

    assert raised.value.code == "file_encoding_unsupported"


def test_name_saved_as_question_marks_does_not_replace_the_current_one():
    content = "Name,Name (Arabic),Price\nTea,شاي 250 جم,12\n".encode("cp1252", errors="replace")

    plan = plan_import(content, items=[build_catalog_item(name_ar="شاي 250 جم")])

    assert list_outcomes(plan) == ["lost_characters"]


def test_section_saved_as_question_marks_is_not_created():
    plan = plan_import("Name,Section,Price\nCake,حلويات,12\n".encode("cp1252", errors="replace"))

    assert (list_outcomes(plan), plan.new_sections) == (["lost_characters"], [])


def test_question_marks_after_a_word_are_text():
    assert list_outcomes(plan_import(build_csv("Hungry??? Box"))) == ["new"]


def test_question_marks_that_the_item_already_has_are_unchanged():
    plan = plan_import("Name,Price\n??? Box,10\n", items=[build_catalog_item(name_en="??? Box")])

    assert list_outcomes(plan) == ["unchanged"]
