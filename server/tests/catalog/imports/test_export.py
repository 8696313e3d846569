import csv
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import text

from ataba.models.database import db_session
from ataba.services.catalog_import import storage
from tests.factories.core import CityFactory, ItemFactory, MenuSectionFactory, StoreFactory, UserFactory

DIFFICULT_NAMES = [
    "=1+1",
    "+20 pack",
    "-5% fat",
    "@home",
    "'=quoted",
    '12" pizza; "XL", hot',
    "_x0041_",
    "007",
    "{=1+1}",
    "<r>&</r>",
]
EXPORTED_FIELDS = ["nameEn", "nameAr", "descriptionEn", "price", "inStock", "sku"]


@pytest.fixture
def store(app):
    return StoreFactory(city=CityFactory(kuwait=True))


def create_difficult_items(store):
    section = MenuSectionFactory(store=store)
    for name in DIFFICULT_NAMES:
        ItemFactory(
            store=store, section=section, name_en=name, sku=name, description_en="a\nb", price="1.250"
        )
    ItemFactory(store=store, name_en="", in_stock=False)


def export_catalog(user_client, file_format):
    return user_client.get(f"/my-store/catalog?format={file_format}").data


def list_exported_values(user_client):
    items = user_client.get("/my-store/items").json["items"]
    return [[item[field_name] for field_name in EXPORTED_FIELDS] for item in items]


def test_csv_text_cannot_start_a_formula(store, store_client):
    ItemFactory(store=store, name_en="=1+1")

    _, row = csv.reader(export_catalog(store_client, "csv").decode("utf-8-sig").splitlines())

    assert row[0] == "'=1+1"


def test_workbook_text_is_not_a_formula(store, store_client):
    ItemFactory(store=store, name_en="=1+1")

    cell = load_workbook(BytesIO(export_catalog(store_client, "xlsx"))).active["A2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_export_imports_back_unchanged(store, store_client, preview_import, file_format):
    create_difficult_items(store)
    section = MenuSectionFactory(store=store)
    ItemFactory.create_batch(2, store=store, section=section, name_en="Bag\x07", name_ar="كيس", price=0)

    counts = store_client.get(preview_import(export_catalog(store_client, file_format))).json["counts"]

    assert counts == {"new": 0, "changed": 0, "unchanged": 13, "refused": 0}


@pytest.mark.parametrize("language", ["en", "ar"])
@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_export_recreates_the_items_in_another_store(
    store, store_client, create_client, preview_import, apply_import, file_format, language
):
    source_store = StoreFactory(city=store.city, owner=UserFactory(role="store_operator", language=language))
    create_difficult_items(source_store)
    source_client = create_client(source_store.owner_id)

    apply_import(preview_import(export_catalog(source_client, file_format)))

    assert list_exported_values(store_client) == list_exported_values(source_client)


def test_export_still_holds_the_catalog_lock_when_it_reads_the_sections(store_client, monkeypatch):
    lock_counts = []

    def count_own_locks(_store_id):
        statement = text(
            "SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()"
        )
        lock_counts.append(db_session.scalar(statement))
        return []

    monkeypatch.setattr(storage, "list_sections", count_own_locks)

    export_catalog(store_client, "csv")

    assert lock_counts == [1]
