"""Writes CSV and XLSX files in which text stays text, and reverses the escaping that this takes."""

import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum, auto
from io import BytesIO, StringIO

from xlsxwriter import Workbook

CellValue = str | int | Decimal | None
Rows = Iterable[Sequence[CellValue]]

# Leading apostrophes are part of the pattern so that adding one more is reversible.
FORMULA_START_PATTERN = re.compile(r"'*\s*[=+\-@\t\r]")
WORKBOOK_OPTIONS = {"in_memory": True, "strings_to_formulas": False, "strings_to_urls": False}


class SpreadsheetFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


def write_spreadsheet(rows: Rows, file_format: SpreadsheetFormat) -> bytes:
    """Return the file. A `str` cell is never evaluated as a formula, so pass amounts as `Decimal`."""
    return _write_csv(rows) if file_format is SpreadsheetFormat.CSV else _write_xlsx(rows)


def unescape_csv_text(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START_PATTERN.match(text) else text


def _escape_csv_value(value: CellValue) -> CellValue:
    return f"'{value}" if isinstance(value, str) and FORMULA_START_PATTERN.match(value) else value


def _write_csv(rows: Rows) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(_escape_csv_value, row) for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _write_xlsx(rows: Rows) -> bytes:
    output = BytesIO()
    with Workbook(output, WORKBOOK_OPTIONS) as workbook:
        worksheet = workbook.add_worksheet()
        for row_index, row in enumerate(rows):
            worksheet.write_row(row_index, 0, row)
    return output.getvalue()
