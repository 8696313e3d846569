"""Spreadsheet downloads. A route declares `@blueprint.doc(responses=SPREADSHEET_RESPONSES)`."""

from io import BytesIO
from typing import Any

from flask import Response, send_file

from ataba.domain.spreadsheets import Rows, SpreadsheetFormat, write_spreadsheet
from ataba.services.core.threads import run_in_thread

MEDIA_TYPES = {
    SpreadsheetFormat.CSV: "text/csv",
    SpreadsheetFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

SPREADSHEET_RESPONSES: dict[Any, Any] = {
    200: {
        "description": "A spreadsheet",
        "content": {
            media_type: {"schema": {"type": "string", "format": "binary"}}
            for media_type in MEDIA_TYPES.values()
        },
    }
}


def send_spreadsheet(rows: Rows, file_format: SpreadsheetFormat, file_stem: str) -> Response:
    """Return `rows`, the first of which is the header, as an attachment named after `file_stem`."""
    loaded_rows = list(rows)
    content = run_in_thread(lambda: write_spreadsheet(loaded_rows, file_format))
    return send_file(
        BytesIO(content),
        MEDIA_TYPES[file_format],
        as_attachment=True,
        download_name=f"{file_stem}.{file_format}",
    )
