"""Finds the table of items in a file: its sheet, its header and its rows."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from statistics import median_low, mode
from typing import NamedTuple

from xlsxwriter.utility import xl_col_to_name

from ataba.domain.catalog.limits import MAX_ITEM_COUNT
from ataba.domain.catalog_import.files import Sheet, list_sheets
from ataba.domain.catalog_import.headers import match_header
from ataba.domain.catalog_import.text import clean_text
from ataba.domain.errors import ReasonCode, RefusalError

HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 300
# Excel's last row. Blank rows count only toward this limit.
MAX_ROW_NUMBER = 2**20
# A name and a price.
MIN_COLUMN_COUNT = 2
NUMBER_PATTERN = re.compile(r"\d[\d.,٫/ ]*")


class Row(NamedTuple):
    number: int  # As a spreadsheet shows it, from 1.
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    """`max_cell_count` is the most cells that a row has unless a delimiter has split one of its values."""

    sheet_name: str | None
    headers: list[str]
    rows: list[Row]
    max_cell_count: int

    def list_values(self, column_index: int, limit: int) -> list[str]:
        """Return the first `limit` non-empty cells of a column."""
        return list(islice(filter(None, (row.get_cell(column_index) for row in self.rows)), limit))


class SheetStart:
    """The leading rows of a sheet, which are enough to tell whether it holds the table."""

    def __init__(self, sheet: Sheet) -> None:
        self.sheet = sheet
        self.remaining_rows = _iterate_filled_rows(sheet)
        self.rows: list[Row] = []
        self.error: RefusalError | None = None
        try:
            self.rows.extend(islice(self.remaining_rows, HEADER_SEARCH_ROW_COUNT))
        # Quoted cells are invalid under the wrong delimiter, so this counts only for the chosen sheet.
        except RefusalError as error:
            self.error = error
        self.known_header_count = max(map(_count_known_headers, self.rows), default=0)
        self.usual_value_count = median_low([_count_values(row) for row in self.rows] or [0])


def read_table(content: bytes) -> Table:
    starts = [start for start in map(SheetStart, list_sheets(content)) if start.rows or start.error]
    if not starts:
        raise RefusalError(ReasonCode.FILE_EMPTY, "file has no rows")
    start = max(starts, key=lambda start: (start.known_header_count, start.usual_value_count))
    if start.error:
        raise start.error

    headers, first_item_index = _find_header(start)
    rows = list(islice(chain(start.rows[first_item_index:], start.remaining_rows), MAX_ITEM_COUNT + 1))
    if not rows:
        raise RefusalError(ReasonCode.FILE_EMPTY, "file has no rows below its header")
    if len(rows) > MAX_ITEM_COUNT:
        raise RefusalError(ReasonCode.TOO_MANY_ROWS, f"file must have at most {MAX_ITEM_COUNT} rows")

    column_count = max(len(headers), mode(len(row.cells) for row in rows))
    max_cell_count = (len(headers) or column_count) if start.sheet.is_delimited else MAX_COLUMN_COUNT
    return Table(start.sheet.name, headers + [""] * (column_count - len(headers)), rows, max_cell_count)


def format_column_letter(column_index: int) -> str:
    return str(xl_col_to_name(column_index))


def _find_header(start: SheetStart) -> tuple[list[str], int]:
    """Return the header, which is empty if the table has none, and the index of the first item's row."""
    if start.known_header_count:
        index = [_count_known_headers(row) for row in start.rows].index(start.known_header_count)
        return start.rows[index].cells, index + 1
    # A title has one value, and a header has no numbers.
    index = next((index for index, row in enumerate(start.rows) if _count_values(row) >= MIN_COLUMN_COUNT), 0)
    cells = start.rows[index].cells
    return ([], index) if _has_number(cells) else (cells, index + 1)


def _iterate_filled_rows(sheet: Sheet) -> Iterator[Row]:
    for number, cells in enumerate(sheet.rows, start=1):
        if number > MAX_ROW_NUMBER:
            raise RefusalError(ReasonCode.TOO_MANY_ROWS, f"file must end by row {MAX_ROW_NUMBER}")
        cleaned_cells = [cell and clean_text(cell) for cell in cells[:MAX_COLUMN_COUNT]]
        if any(cleaned_cells):
            yield Row(number, cleaned_cells)


def _count_values(row: Row) -> int:
    return sum(map(bool, row.cells))


def _has_number(cells: Sequence[str]) -> bool:
    return any(NUMBER_PATTERN.fullmatch(cell) for cell in cells)


def _count_known_headers(row: Row) -> int:
    known_count = sum(1 for cell in row.cells if match_header(cell))
    is_title_or_item = _count_values(row) < MIN_COLUMN_COUNT or (known_count == 1 and _has_number(row.cells))
    return 0 if is_title_or_item else known_count
