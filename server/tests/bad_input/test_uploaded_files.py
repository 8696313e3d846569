"""Small files that are damaged, or that expand to far more than their size."""

import struct
import sys
import zlib
from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl.packaging.manifest import Manifest, Override
from openpyxl.xml.constants import SHARED_STRINGS, XLSX
from openpyxl.xml.functions import tostring
from PIL import ExifTags, Image

from ataba.domain.catalog.photos import render_photo_sizes
from ataba.domain.errors import RefusalError
from tests.access.callers import Caller
from tests.access.rules.store import encode_image
from tests.factories.catalog_files import build_workbook, list_item_values, plan_import
from tests.uploads import post_file

WORKBOOK = build_workbook(Menu=[["Name", "Price"], ["Tea", 5]])
SHEET_PATH = "xl/worksheets/sheet1.xml"
XML_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
BYTE_CHANGES = st.lists(
    st.tuples(st.floats(0, 1, exclude_max=True), st.integers(0, 255)), min_size=1, max_size=3
)
# Pillow warns about damage that it can skip. Raised as an error, the warning would force a refusal.
ignore_damaged_image_warnings = pytest.mark.filterwarnings("ignore::UserWarning:PIL")


def declare_png_size(width, height):
    """Return a small PNG file whose header declares other dimensions."""
    content = encode_image()
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def build_exif():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera", ExifTags.Base.XResolution: 72})
    return exif.tobytes()


def change_bytes(content, changes):
    changed = bytearray(content)
    for relative_position, value in changes:
        changed[int(relative_position * len(content))] = value
    return bytes(changed)


def replace_members(contents_by_path):
    output = BytesIO()
    with ZipFile(BytesIO(WORKBOOK)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for path, content in (
            {path: source.read(path) for path in source.namelist()} | contents_by_path
        ).items():
            target.writestr(path, content)
    return output.getvalue()


def build_sheet_xml(rows_xml):
    return f"<worksheet {XML_NAMESPACE}><sheetData>{rows_xml}</sheetData></worksheet>"


# Pillow warns about a large header before the server's own check refuses it.
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    "size", [(10_000, 5_001), (10_000, 10_000), (1, 2**31 - 1), (100_000, 100_000)], ids=str
)
def test_photo_over_50_megapixels_is_refused_from_its_header(scenario, size):
    response = post_file(scenario.create_client(Caller.OPERATOR), "/photos", declare_png_size(*size))

    assert (response.status_code, response.json["message"]) == (413, "file must have at most 50 megapixels")


@pytest.mark.parametrize(
    ("image_format", "size", "mode"),
    [("PNG", (1, 100_000), "1"), ("PNG", (9, 9), "I;16"), ("PNG", (9, 9), "LA"), ("JPEG", (9, 9), "CMYK")],
)
def test_photo_of_an_unusual_shape_or_mode_is_accepted(scenario, image_format, size, mode):
    content = encode_image(image_format, size, mode)

    assert post_file(scenario.create_client(Caller.OPERATOR), "/photos", content).status_code == 201


@ignore_damaged_image_warnings
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@given(changes=BYTE_CHANGES)
def test_damaged_photo_is_rendered_or_refused(image_format, changes):
    with suppress(RefusalError):
        assert render_photo_sizes(change_bytes(encode_image(image_format), changes))


@ignore_damaged_image_warnings
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_with_damaged_metadata_is_rendered_or_refused(image_format):
    exif = build_exif()
    for index in range(len(exif)):
        for damaged_exif in (
            exif[:index],
            *(exif[:index] + bytes([value]) + exif[index + 1 :] for value in (2, 5, 255)),
        ):
            with suppress(RefusalError):
                assert render_photo_sizes(encode_image(image_format, exif=damaged_exif))


@settings(max_examples=40)
@given(changes=BYTE_CHANGES)
def test_damaged_workbook_is_planned_or_refused(changes):
    with suppress(RefusalError):
        assert plan_import(change_bytes(WORKBOOK, changes)).results


def test_workbook_that_repeats_a_shared_string_past_200_megabytes_is_refused():
    manifest = Manifest()
    manifest.Override = [
        Override("/xl/workbook.xml", XLSX),
        Override("/xl/sharedStrings.xml", SHARED_STRINGS),
    ]
    content = replace_members(
        {
            "[Content_Types].xml": tostring(manifest.to_tree()),
            "xl/sharedStrings.xml": f"<sst {XML_NAMESPACE}><si><t>{'a' * 1024 * 1024}</t></si></sst>",
            SHEET_PATH: build_sheet_xml("<row>" + '<c t="s"><v>0</v></c>' * 201 + "</row>"),
        }
    )

    with pytest.raises(RefusalError, match="at most 200 MB"):
        plan_import(content)


def test_workbook_with_a_row_number_in_the_billions_is_refused():
    content = replace_members({SHEET_PATH: build_sheet_xml('<row r="9000000000"><c><v>5</v></c></row>')})

    with pytest.raises(RefusalError, match="not a valid workbook"):
        plan_import(content)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces the reader's memory limit")
def test_workbook_whose_grid_exceeds_the_memory_limit_is_refused():
    rows_xml = '<row r="1"><c r="A1"><v>5</v></c></row><row r="99999"><c r="ZZ99999"><v>5</v></c></row>'
    content = replace_members({SHEET_PATH: build_sheet_xml(rows_xml)})

    with pytest.raises(RefusalError, match="needs over 1024 MB"):
        plan_import(content)


def test_workbook_with_an_xml_entity_is_refused():
    rows_xml = '<row><c t="inlineStr"><is><t>&name;</t></is></c><c><v>5</v></c></row>'
    content = replace_members({SHEET_PATH: '<!DOCTYPE a [<!ENTITY name "Tea">]>' + build_sheet_xml(rows_xml)})

    with pytest.raises(RefusalError, match="not a valid workbook"):
        plan_import(content)


def test_description_with_a_malformed_html_declaration_is_imported():
    plan = plan_import("Handle,Title,Body (HTML),Variant Price\ntea,Tea,Hot <![x y]> <![ mint,5\n")

    assert list_item_values(plan, "name_en") == [("Tea",)]
