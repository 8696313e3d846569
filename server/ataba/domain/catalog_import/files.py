"""Reads the cells of a CSV or XLSX file as text."""

import csv
import json
import subprocess
import sys
from collections.abc import Iterable, Iterator
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import BadZipFile, ZipFile

import chardet

from ataba.domain.catalog_import import workbook_reader
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.spreadsheets import unescape_csv_text

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_MEGABYTES = 200
BYTES_PER_MEGABYTE = 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
ENCODINGS = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1256"]
# Latin text with a few accented letters can score up to 0.03 as Windows-1256.
MIN_ENCODING_CONFIDENCE = 0.04
DELIMITERS = ",;\t"


class Sheet(NamedTuple):
    """One way to read the file: a worksheet, or the text split by one delimiter."""

    name: str | None
    rows: Iterable[list[str]]
    is_delimited: bool = False


def list_sheets(content: bytes) -> list[Sheet]:
    _validate_size(len(content), MAX_FILE_MEGABYTES)
    if content.startswith(ZIP_SIGNATURE):
        return _list_worksheets(content)
    text = _decode_text(content)
    return [Sheet(None, _iterate_csv_rows(text, delimiter), is_delimited=True) for delimiter in DELIMITERS]


def _validate_size(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        raise RefusalError(
            ReasonCode.FILE_TOO_LARGE,
            f"file content must be at most {max_megabytes} MB, got {byte_count} bytes",
        )


def _decode_text(content: bytes) -> str:
    # Unsupported encodings stay candidates, because any bytes are valid Windows-1256.
    result = chardet.detect(content, max_bytes=MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE, compat_names=False)
    encoding = result["encoding"]
    if encoding is None:
        raise RefusalError(ReasonCode.FILE_UNREADABLE, f"file must be XLSX or CSV, got {result['mime_type']}")
    if encoding not in ENCODINGS or result["confidence"] < MIN_ENCODING_CONFIDENCE:
        raise RefusalError(
            ReasonCode.FILE_ENCODING_UNSUPPORTED,
            "text is not recognizable as UTF-8, UTF-16 or Windows-1256; save the file as XLSX or CSV UTF-8",
        )
    # chardet accepts a truncated last character. Its replacement character refuses only that row.
    return content.decode(encoding, errors="replace")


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
    _validate_size(_count_unpacked_bytes(content), MAX_UNPACKED_MEGABYTES)
    rows_by_sheet_name = _run_workbook_reader(content)
    has_several_sheets = len(rows_by_sheet_name) > 1
    return [Sheet(name if has_several_sheets else None, rows) for name, rows in rows_by_sheet_name.items()]


def _count_unpacked_bytes(content: bytes) -> int:
    try:
        with ZipFile(BytesIO(content)) as archive:
            return sum(member.file_size for member in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise RefusalError(ReasonCode.FILE_UNREADABLE, f"file is not a valid workbook: {error}") from error


def _run_workbook_reader(content: bytes) -> dict[str, list[list[str]]]:
    # -P keeps the script's directory off sys.path, where its siblings could shadow other modules.
    reader = subprocess.run(
        [sys.executable, "-P", workbook_reader.__file__], input=content, capture_output=True
    )
    if reader.returncode != 0:
        raise RefusalError(
            ReasonCode.FILE_UNREADABLE,
            f"file is not a valid workbook, or needs over {workbook_reader.MAX_MEMORY_MEGABYTES} MB to read",
        )
    # Cells can repeat one long shared string, so their text can exceed the archive's unpacked size.
    _validate_size(len(reader.stdout), MAX_UNPACKED_MEGABYTES)
    rows_by_sheet_name: dict[str, list[list[str]]] = json.loads(reader.stdout)
    return rows_by_sheet_name
