from ataba.domain.money import round_money
from ataba.domain.spreadsheets import CellValue
from ataba.domain.text import select_translation
from ataba.models.accounts.user import User
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.catalog_import.storage import load_catalog
from ataba.services.core.raw_rows import get_driver_connection
from ataba.services.core.transactions import commit_transaction

HEADERS = [
    ("Name (English)", "الاسم بالإنجليزية"),
    ("Name (Arabic)", "الاسم بالعربية"),
    ("Price", "السعر"),
    ("Section (English)", "القسم بالإنجليزية"),
    ("Section (Arabic)", "القسم بالعربية"),
    ("Description (English)", "الوصف بالإنجليزية"),
    ("Description (Arabic)", "الوصف بالعربية"),
    ("In stock", "متوفر"),
    ("Item code", "كود الصنف"),
    ("Ataba ID", "معرف عتبة"),
]
STOCK_LABELS = {True: ("Yes", "نعم"), False: ("No", "لا")}


def build_export_rows(user: User) -> list[list[CellValue]]:
    """Return a header in the user's language, then the store's items in menu order."""
    # A GET request runs in autocommit mode, where the catalog's lock would end with its own statement.
    with get_driver_connection().transaction():
        catalog = load_catalog(get_owned_store(user))
    # Releases the connection before the file is written.
    commit_transaction()
    sections_by_id = {section.id: section for section in catalog.sections}
    rows: list[list[CellValue]] = [[select_translation(user.language, *header) for header in HEADERS]]
    for item in sorted(catalog.items, key=lambda item: sections_by_id[item.section_id].sort):
        section = sections_by_id[item.section_id]
        rows.append(
            [
                item.name_en,
                item.name_ar,
                round_money(item.price, catalog.currency),
                section.name_en,
                section.name_ar,
                item.description_en,
                item.description_ar,
                select_translation(user.language, *STOCK_LABELS[item.in_stock]),
                item.sku,
                str(item.id),
            ]
        )
    return rows
