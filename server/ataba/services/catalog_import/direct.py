from ataba.domain.catalog_import.headers import ColumnMapping
from ataba.domain.catalog_import.plan import ImportPlan, build_import_plan
from ataba.domain.catalog_import.tables import Table
from ataba.models.catalog.store import Store
from ataba.services.catalog_import.storage import load_catalog, write_import_plan
from ataba.services.core.transactions import commit_transaction


def import_table(store: Store, table: Table, mapping: ColumnMapping, *, is_dry_run: bool) -> ImportPlan:
    """Plan and apply an import in this process, without a worker."""
    plan = build_import_plan(table, mapping, load_catalog(store))
    if not is_dry_run:
        write_import_plan(store, plan)
    commit_transaction()
    return plan
