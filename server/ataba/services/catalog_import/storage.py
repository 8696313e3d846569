"""Loads a store's catalog for an import or export, and writes an import plan to it."""

from collections.abc import Callable, Sequence

from sqlalchemy import insert, select, update

from ataba.domain.catalog_import.catalog import Catalog, CatalogItem, CatalogSection
from ataba.domain.catalog_import.enums import RowOutcome
from ataba.domain.catalog_import.plan import ImportPlan, RowResult
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.services.catalog.ownership import lock_catalog, mark_catalog_changed
from ataba.services.catalog.sections import list_sections
from ataba.services.core.bulk_insert import copy_rows

BATCH_SIZE = 2000


def load_catalog(store: Store) -> Catalog:
    """Return the unarchived sections and items, which stay locked until the transaction ends."""
    lock_catalog(store.id)
    item_rows = db_session.execute(
        select(*(getattr(Item, name) for name in CatalogItem._fields))
        .where(Item.store_id == store.id, Item.archived_at.is_(None))
        .order_by(Item.sort, Item.id)
    )
    items = [CatalogItem(*row) for row in item_rows]
    sections = [
        CatalogSection(section.id, section.name_en, section.name_ar, section.sort)
        for section in list_sections(store.id)
    ]
    return Catalog(store.city.currency, sections, items)


def write_import_plan(
    store: Store, plan: ImportPlan, report_progress: Callable[[int], None] = lambda _written_count: None
) -> None:
    """Write `plan` in the caller's transaction, which must be the one that loaded its catalog."""
    if plan.new_sections:
        sections = [section._asdict() | {"store_id": store.id} for section in plan.new_sections]
        db_session.execute(insert(MenuSection), sections)
    written_count = 0
    for outcome in (RowOutcome.CHANGED, RowOutcome.NEW):
        results = [result for result in plan.results if result.outcome is outcome]
        for start in range(0, len(results), BATCH_SIZE):
            batch = results[start : start + BATCH_SIZE]
            if outcome is RowOutcome.NEW:
                _insert_items(store, [result.item for result in batch if result.item])
            else:
                _update_items(batch)
            written_count += len(batch)
            report_progress(written_count)
    mark_catalog_changed(store.id)


def _insert_items(store: Store, items: Sequence[CatalogItem]) -> None:
    shared_values = {"store_id": store.id, "city_id": store.city_id, "addon_groups": "[]"}
    copy_rows(
        Item, [*CatalogItem._fields, *shared_values], ((*item, *shared_values.values()) for item in items)
    )


def _update_items(results: Sequence[RowResult]) -> None:
    # Setting only the changed columns spares PostgreSQL from generating `search_text` again.
    changes = [{"id": result.item.id, **result.get_changed_values()} for result in results if result.item]
    db_session.execute(update(Item), changes)
