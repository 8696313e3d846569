from typing import BinaryIO
from uuid import UUID

import click
from flask.cli import with_appcontext

from ataba.domain.catalog_import.enums import RefusalCause, RowOutcome
from ataba.domain.catalog_import.plan import read_catalog_file
from ataba.domain.catalog_import.tables import Table, format_column_letter
from ataba.domain.errors import RefusalError
from ataba.models.catalog.store import Store
from ataba.schemas.own_store.imports import ImportRowResponse
from ataba.services.catalog_import.direct import import_table
from ataba.services.catalog_import.summaries import describe_row
from ataba.services.core.transactions import get_row


@click.command("import-catalog")
@click.argument("store_id", type=click.UUID)
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="List new and changed rows too, and write nothing.")
@with_appcontext
def run_command(store_id: UUID, file: BinaryIO, dry_run: bool) -> None:
    """Import the CSV or XLSX FILE into the catalog of STORE_ID, and list the rows that are refused."""
    try:
        store = get_row(Store, store_id)
        table, mapping = read_catalog_file(file.read())
        plan = import_table(store, table, mapping, is_dry_run=dry_run)
    except RefusalError as error:
        raise click.ClickException(f"{error.code}: {error.message}") from error

    if table.sheet_name is not None:
        click.echo(f"reading only sheet {table.sheet_name!r}")
    for field, index in sorted(mapping.items()):
        click.echo(f"{field}: {format_column(table, index)}")
    for result in plan.results:
        if result.outcome is RowOutcome.REFUSED or (dry_run and result.outcome is not RowOutcome.UNCHANGED):
            summary = describe_row(result, mapping, store.city.currency)
            click.echo(f"row {summary.row_number}: {result.outcome}: {format_summary(table, summary)}")
    counts = ", ".join(f"{count} {outcome}" for outcome, count in plan.count_outcomes().items())
    click.echo(f"{counts} (dry run; nothing was written)" if dry_run else counts)


def format_column(table: Table, index: int) -> str:
    return f"column {format_column_letter(index)} {table.headers[index]!r}"


def format_summary(table: Table, summary: ImportRowResponse) -> str:
    refusal = summary.refusal
    if refusal is None:
        changes = f" ({', '.join(summary.changed_fields)})" if summary.changed_fields else ""
        return f"{summary.name_en or summary.name_ar!r} at {summary.price}{changes}"
    text = refusal.cause.value
    if refusal.number is not None:
        text += f" ({'row' if refusal.cause is RefusalCause.DUPLICATE_ROW else 'limit'} {refusal.number})"
    if refusal.column_index is not None:
        text += f" in {format_column(table, refusal.column_index)}: {refusal.value!r}"
    return text
