"""Writes CSV and XLSX files in which text stays text, and reverses the escaping that this takes."""

import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum, auto
from io import BytesIO, StringIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell

CellValue = str | int | Decimal | None
Rows = Iterable[Sequence[CellValue]]

# Leading apostrophes are part of the pattern so that adding one more is reversible.
FORMULA_START_PATTERN = re.compile(r"'*\s*[=+\-@\t\r]")
# Characters that XML cannot hold, and an underscore that would be read as the start of their escape.
XML_UNSAFE_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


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
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet()

    def build_cell(value: CellValue) -> object:
        if not isinstance(value, str):
            return value
        cell = WriteOnlyCell(
            worksheet, XML_UNSAFE_PATTERN.sub(lambda match: f"_x{ord(match[0]):04X}_", value)
        )
        cell.data_type = "s"
        return cell if value else None

    for row in rows:
        worksheet.append([build_cell(value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
