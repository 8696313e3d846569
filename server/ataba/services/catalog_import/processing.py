"""The worker's side of an import. Each step is one transaction, so a crash leaves the catalog as it was."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from ataba.domain.catalog_import.enums import ImportStatus, RowOutcome
from ataba.domain.catalog_import.headers import ColumnMapping
from ataba.domain.catalog_import.plan import RowResult, build_import_plan, read_catalog_file
from ataba.domain.catalog_import.rows import has_required_columns
from ataba.domain.clock import get_current_time
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.models.catalog.catalog_import import CatalogImport, CatalogImportRow
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.services.catalog.ownership import lock_catalog
from ataba.services.catalog_import.requests import PROCESS_IMPORT_TASK, RUNNING_STATUSES
from ataba.services.catalog_import.storage import load_catalog, write_import_plan
from ataba.services.catalog_import.summaries import describe_columns, describe_row, get_saved_mapping
from ataba.services.core.bulk_insert import copy_rows
from ataba.services.core.transactions import commit_transaction, enqueue_after_commit, get_row

RETRY_DELAY = timedelta(seconds=30)
IMPORT_TIMEOUT = timedelta(minutes=5)
IMPORT_LIFETIME = timedelta(days=1)


def process_import(store_id: str) -> None:
    """Do the work that the store's import waits for, if any."""
    store = get_row(Store, UUID(store_id))
    # A second run waits here, and then finds the work done.
    lock_catalog(store.id)
    catalog_import = db_session.scalar(select(CatalogImport).where(CatalogImport.store_id == store.id))
    if catalog_import is None or catalog_import.status not in RUNNING_STATUSES:
        return
    try:
        _run_step(store, catalog_import)
    except RefusalError as error:
        catalog_import.status = ImportStatus.FAILED
        catalog_import.error_code = error.code
        catalog_import.error_row_number = error.details.get("rowNumber")
    commit_transaction()


def sweep_imports() -> None:
    """Enqueue again the imports whose task was lost, and delete old imports with their files."""
    now = get_current_time()
    db_session.execute(delete(CatalogImport).where(CatalogImport.requested_at < now - IMPORT_LIFETIME))
    stalled_store_ids = db_session.scalars(
        select(CatalogImport.store_id).where(
            CatalogImport.status.in_(RUNNING_STATUSES), CatalogImport.requested_at < now - RETRY_DELAY
        )
    )
    for store_id in stalled_store_ids:
        enqueue_after_commit(PROCESS_IMPORT_TASK, str(store_id))
    commit_transaction()


def _run_step(store: Store, catalog_import: CatalogImport) -> None:
    if get_current_time() - catalog_import.requested_at > IMPORT_TIMEOUT:
        raise RefusalError(ReasonCode.SERVICE_UNAVAILABLE, f"import did not finish within {IMPORT_TIMEOUT}")
    table, suggested_mapping = read_catalog_file(catalog_import.content)
    if not catalog_import.columns:
        catalog_import.sheet_name = table.sheet_name
        catalog_import.columns = [
            column.model_dump() for column in describe_columns(table, suggested_mapping)
        ]
    mapping = get_saved_mapping(catalog_import)
    if not has_required_columns(mapping):
        catalog_import.status, catalog_import.error_code = ImportStatus.PREVIEWED, ReasonCode.COLUMNS_MISSING
        return

    # Applying plans again, because the catalog may have changed since the preview.
    plan = build_import_plan(table, mapping, load_catalog(store))
    if catalog_import.status is ImportStatus.APPLYING:
        write_import_plan(
            store, plan, lambda applied_count: _report_progress(catalog_import.id, applied_count)
        )
        catalog_import.status, listed_outcomes = ImportStatus.APPLIED, {RowOutcome.REFUSED}
    else:
        catalog_import.status, listed_outcomes = (
            ImportStatus.PREVIEWED,
            set(RowOutcome) - {RowOutcome.UNCHANGED},
        )
    catalog_import.counts, catalog_import.error_code = plan.count_outcomes(), None
    listed_results = [result for result in plan.results if result.outcome in listed_outcomes]
    _replace_rows(catalog_import.id, listed_results, mapping, store.city.currency)


def _replace_rows(
    import_id: UUID, results: Sequence[RowResult], mapping: ColumnMapping, currency: str
) -> None:
    db_session.execute(delete(CatalogImportRow).where(CatalogImportRow.import_id == import_id))
    rows = (
        (
            import_id,
            result.outcome.value,
            result.row.number,
            describe_row(result, mapping, currency).model_dump_json(),
        )
        for result in results
    )
    copy_rows(CatalogImportRow, ["import_id", "outcome", "row_number", "summary"], rows)


def _report_progress(import_id: UUID, applied_count: int) -> None:
    """Commit on a second connection, so that the operator sees progress before the import commits."""
    with db_session.get_bind().engine.begin() as connection:
        connection.execute(
            update(CatalogImport).where(CatalogImport.id == import_id).values(applied_count=applied_count)
        )
