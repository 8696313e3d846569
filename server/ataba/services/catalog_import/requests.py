"""What an operator asks of an import. A worker does the work; see `processing`."""

from uuid import UUID, uuid4

from sqlalchemy import select

from ataba.domain.catalog_import.enums import ImportStatus
from ataba.domain.catalog_import.rows import validate_required_columns
from ataba.domain.catalog_import.text import clean_text
from ataba.domain.clock import get_current_time
from ataba.domain.errors import FieldError, NotFoundError, ReasonCode, RefusalError
from ataba.models.accounts.user import User
from ataba.models.catalog.catalog_import import CatalogImport, CatalogImportRow
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.own_store.imports import (
    ImportMappingInput,
    ImportRowPage,
    ImportRowQuery,
    ImportRowResponse,
)
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.catalog_import.summaries import MAX_EXCERPT_LENGTH, get_saved_mapping
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import commit_transaction, enqueue_after_commit

PROCESS_IMPORT_TASK = "catalog.process_import"
RUNNING_STATUSES = (ImportStatus.READING, ImportStatus.APPLYING)


def create_import(user: User, file_name: str, content: bytes) -> CatalogImport:
    """Replace the store's previous import and request a preview."""
    store = get_owned_store(user, lock=True)
    previous_import = db_session.scalar(select(CatalogImport).where(CatalogImport.store_id == store.id))
    if previous_import is not None:
        if previous_import.status in RUNNING_STATUSES:
            raise _build_status_refusal(previous_import)
        db_session.delete(previous_import)
        db_session.flush()
    catalog_import = CatalogImport(
        id=uuid4(), store_id=store.id, file_name=clean_text(file_name)[:MAX_EXCERPT_LENGTH], content=content
    )
    db_session.add(catalog_import)
    return _request_work(catalog_import, ImportStatus.READING)


def get_import(user: User, import_id: UUID) -> CatalogImport:
    return _get_store_import(get_owned_store(user), import_id)


def list_import_rows(user: User, import_id: UUID, query: ImportRowQuery) -> ImportRowPage:
    statement = select(CatalogImportRow).filter_by(
        import_id=get_import(user, import_id).id, outcome=query.outcome
    )
    rows, next_cursor = fetch_page(statement, [CatalogImportRow.row_number], query)
    summaries = [ImportRowResponse.model_validate_json(row.summary) for row in rows]
    return ImportRowPage(items=summaries, next_cursor=next_cursor)


def change_import_mapping(user: User, import_id: UUID, mapping_input: ImportMappingInput) -> CatalogImport:
    catalog_import = _lock_previewed_import(user, import_id)
    column_count = len(catalog_import.columns)
    if len(mapping_input.fields) != column_count:
        raise FieldError(
            "fields", f"fields must have {column_count} entries, got {len(mapping_input.fields)}"
        )
    catalog_import.columns = [
        column | {"field": field}
        for column, field in zip(catalog_import.columns, mapping_input.fields, strict=True)
    ]
    validate_required_columns(get_saved_mapping(catalog_import))
    return _request_work(catalog_import, ImportStatus.READING)


def start_import(user: User, import_id: UUID) -> CatalogImport:
    catalog_import = _lock_previewed_import(user, import_id)
    validate_required_columns(get_saved_mapping(catalog_import))
    return _request_work(catalog_import, ImportStatus.APPLYING)


def _get_store_import(store: Store, import_id: UUID) -> CatalogImport:
    catalog_import = db_session.get(CatalogImport, import_id)
    if catalog_import is None or catalog_import.store_id != store.id:
        raise NotFoundError("CatalogImport", import_id)
    return catalog_import


def _lock_previewed_import(user: User, import_id: UUID) -> CatalogImport:
    catalog_import = _get_store_import(get_owned_store(user, lock=True), import_id)
    if catalog_import.status is not ImportStatus.PREVIEWED:
        raise _build_status_refusal(catalog_import)
    return catalog_import


def _build_status_refusal(catalog_import: CatalogImport) -> RefusalError:
    return RefusalError(
        ReasonCode.IMPORT_ALREADY_STARTED, f"import {catalog_import.id} has status={catalog_import.status}"
    )


def _request_work(catalog_import: CatalogImport, status: ImportStatus) -> CatalogImport:
    catalog_import.status = status
    catalog_import.requested_at = get_current_time()
    enqueue_after_commit(PROCESS_IMPORT_TASK, str(catalog_import.store_id))
    commit_transaction()
    return catalog_import
