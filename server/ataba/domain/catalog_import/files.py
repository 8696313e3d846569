"""Reads the cells of a CSV or XLSX file as text."""

import csv
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from decimal import Decimal
from io import BytesIO, StringIO
from typing import Any, NamedTuple
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.spreadsheets import unescape_csv_text

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_MEGABYTES = 200
# Counted for each row, so that the blank rows implied by a high row number are limited too.
ROW_OVERHEAD_BYTES = 32
ZIP_SIGNATURE = b"PK\x03\x04"
ENCODINGS = ["utf_8", "utf_16", "cp1256"]
DELIMITERS = ",;\t"


class Sheet(NamedTuple):
    """One way to read the file: a worksheet, or the text split by one delimiter. `rows` is lazy."""

    name: str | None
    rows: Iterator[list[str]]
    is_delimited: bool = False


class CellSizeCounter:
    """Applies the unpacked limit to a workbook's cells, which can repeat one long shared string."""

    def __init__(self) -> None:
        self.byte_count = 0

    def add_row(self, values: Sequence[object]) -> None:
        text_length = sum(len(value) for value in values if isinstance(value, str))
        self.byte_count += ROW_OVERHEAD_BYTES + len(values) + text_length
        _validate_size(self.byte_count, MAX_UNPACKED_MEGABYTES)


def list_sheets(content: bytes) -> list[Sheet]:
    _validate_size(len(content), MAX_FILE_MEGABYTES)
    if content.startswith(ZIP_SIGNATURE):
        return _list_worksheets(content)
    # An empty sample disables the statistical ranking, which can prefer Windows-1256 for valid UTF-8.
    decodings = from_bytes(content, steps=1, chunk_size=0, cp_isolation=ENCODINGS, preemptive_behaviour=False)
    text = str(decodings.best())
    if "\0" in text.partition("\n")[0]:
        raise RefusalError(ReasonCode.FILE_UNREADABLE, f"file must be XLSX, or CSV in one of {ENCODINGS}")
    return [Sheet(None, _iterate_csv_rows(text, delimiter), is_delimited=True) for delimiter in DELIMITERS]


def _validate_size(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * 1024 * 1024:
        raise RefusalError(
            ReasonCode.FILE_TOO_LARGE,
            f"file content must be at most {max_megabytes} MB, got {byte_count} bytes",
        )


def _iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            yield [unescape_csv_text(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise RefusalError(
            ReasonCode.FILE_UNREADABLE,
            f"row {row_number} is not valid CSV: {error}",
            {"rowNumber": row_number},
        ) from error


def _list_worksheets(content: bytes) -> list[Sheet]:
    with _refuse_damaged_workbook(), ZipFile(BytesIO(content)) as archive:
        unpacked_byte_count = sum(member.file_size for member in archive.infolist())
    _validate_size(unpacked_byte_count, MAX_UNPACKED_MEGABYTES)
    with _refuse_damaged_workbook():
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
    size_counter = CellSizeCounter()
    return [
        Sheet(
            worksheet.title if len(worksheets) > 1 else None, _iterate_worksheet_rows(worksheet, size_counter)
        )
        for worksheet in worksheets
    ]


def _iterate_worksheet_rows(worksheet: Any, size_counter: CellSizeCounter) -> Iterator[list[str]]:
    # Some programs declare a smaller range than they write.
    worksheet.reset_dimensions()
    with _refuse_damaged_workbook():
        for values in worksheet.iter_rows(values_only=True):
            size_counter.add_row(values)
            yield [_format_cell(value) for value in values]


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # Excel shows 15 significant digits; the rest is binary rounding error.
        return f"{Decimal(f'{value:.15g}'):f}"
    return "" if value is None else unescape(str(value))


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except RefusalError:
        raise
    # openpyxl has no exception base class: it raises whatever zipfile, zlib, XML or its own parsing does.
    except Exception as error:
        raise RefusalError(ReasonCode.FILE_UNREADABLE, f"file is not a valid workbook: {error!r}") from error
