"""Builds catalog files, and plans their import without a database."""

from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from openpyxl import Workbook

from ataba.domain.catalog_import.catalog import Catalog, CatalogItem, CatalogSection
from ataba.domain.catalog_import.plan import build_import_plan, read_catalog_file

DRINKS = CatalogSection(uuid4(), "Drinks", "مشروبات", 0)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_catalog_item(**fields):
    return CatalogItem(uuid4(), DRINKS.id, 0, Decimal(10), name_en="Tea")._replace(**fields)


def plan_import(content, items=(), sections=(DRINKS,), currency="EGP"):
    table, mapping = read_catalog_file(content.encode() if isinstance(content, str) else content)
    return build_import_plan(table, mapping, Catalog(currency, sections, items))


def list_item_values(plan, *field_names):
    items = [result.item for result in plan.results if result.item]
    return [tuple(getattr(item, field_name) for field_name in field_names) for item in items]


def list_outcomes(plan):
    """Return each row's outcome, or its cause if it is refused."""
    return [result.error.cause if result.error else result.outcome for result in plan.results]
