"""A script that converts the workbook on standard input to JSON: the rows of each visible sheet, by name.

calamine holds a sheet as a dense grid, and aborts when an allocation fails. A small file with a distant cell
or a repeated long string can need gigabytes, so it runs in a process of its own, with a memory limit.
"""

import json
import resource
import sys
from decimal import Decimal
from io import BytesIO

from python_calamine import CalamineWorkbook, CellError, SheetTypeEnum, SheetVisibleEnum

MAX_MEMORY_MEGABYTES = 1024


def limit_memory() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Only Linux counts memory mappings toward RLIMIT_DATA.
    if sys.platform == "linux":
        max_bytes = MAX_MEMORY_MEGABYTES * 1024 * 1024
        resource.setrlimit(resource.RLIMIT_DATA, (max_bytes, max_bytes))


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Excel shows 15 significant digits; the rest is binary rounding error.
        return f"{Decimal(f'{value:.15g}'):f}"
    return value.value if isinstance(value, CellError) else str(value)


def read_rows(workbook: CalamineWorkbook, sheet_name: str) -> list[list[str]]:
    sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
    rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    return [[format_cell(value) for value in values] for values in rows]


def main() -> None:
    limit_memory()
    workbook = CalamineWorkbook.from_filelike(BytesIO(sys.stdin.buffer.read()))
    rows_by_sheet_name = {
        sheet.name: read_rows(workbook, sheet.name)
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    }
    sys.stdout.buffer.write(json.dumps(rows_by_sheet_name, ensure_ascii=False).encode())


if __name__ == "__main__":
    main()
