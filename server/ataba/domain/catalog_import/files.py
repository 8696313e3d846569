"""Reads the cells of a CSV or XLSX file as text."""

import csv
import json
import re
import subprocess
import sys
from collections.abc import Iterable, Iterator
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes

from ataba.domain.catalog_import import workbook_reader
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.spreadsheets import unescape_csv_text

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_MEGABYTES = 200
BYTES_PER_MEGABYTE = 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
ENCODINGS = ["utf_8", "utf_16", "cp1256"]
# Any bytes are valid Windows-1256. Those of another encoding give spellings that neither language has.
MOJIBAKE_PATTERN = re.compile(
    r"""
    # One Arabic letter in a Latin word. Three letters are also prefixes, which may precede one.
    (?:[a-z]|[A-Z]{3})[ء-ے](?![ء-ے]) | [A-Z][ء-ے][A-Za-z] | \b(?![وبل])[ء-ے][a-z]
    # An accented letter beside an Arabic one
    | [ء-ے][à-ü] | [à-ü][ء-ے]
    # The first two bytes of a UTF-8 letter or punctuation mark
    | [آأ][¢-©¬-¹] | [طظ][¢-©¬-¹][طظ] | â€
    # Urdu letters and rare signs, whose bytes are common in Mac Roman, DOS Arabic and Shift JIS
    | [ٹڈڑںےژƒˆ‰‹‚„†‡§¤]
    """,
    re.VERBOSE,
)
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
    # An empty sample disables the statistical ranking, which misjudges short and bilingual files.
    decodings = from_bytes(content, steps=1, chunk_size=0, cp_isolation=ENCODINGS, preemptive_behaviour=False)
    decoding = decodings.best()
    text = str(decoding)
    if decoding is None or "\0" in text.partition("\n")[0]:
        raise RefusalError(ReasonCode.FILE_UNREADABLE, f"file must be XLSX, or CSV in one of {ENCODINGS}")
    if decoding.encoding == "cp1256" and MOJIBAKE_PATTERN.search(text):
        raise RefusalError(
            ReasonCode.FILE_ENCODING_UNSUPPORTED,
            f"text must be in one of {ENCODINGS}; save the file as XLSX or CSV UTF-8",
        )
    return text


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
