"""`store_client` is the operator of one store; everything that it asks for belongs to another."""

import pytest

from tests.factories.core import ItemFactory, MenuSectionFactory
from tests.uploads import post_file


@pytest.fixture
def other_item(app):
    return ItemFactory(name_en="Tea", sku="A1", in_stock=False)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/my-store/items/{item_id}"),
        ("PUT", "/my-store/items/{item_id}/stock"),
        ("DELETE", "/my-store/items/{item_id}"),
        ("PUT", "/my-store/sections/{section_id}"),
        ("DELETE", "/my-store/sections/{section_id}"),
    ],
)
def test_catalog_of_another_store_cannot_be_changed(store, store_client, other_item, method, path):
    body = {"sectionId": MenuSectionFactory(store=store).id, "nameEn": "Mine", "price": "1", "inStock": True}
    url = path.format(item_id=other_item.id, section_id=other_item.section_id)

    assert store_client.open(url, method=method, json=body).status_code == 404


def test_item_cannot_enter_a_section_of_another_store(store_client, other_item):
    body = {"sectionId": other_item.section_id, "nameEn": "Mine", "price": "1"}

    assert store_client.post("/my-store/items", json=body).status_code == 404


def test_sections_of_another_store_cannot_be_reordered(store_client, other_item):
    response = store_client.put("/my-store/section-order", json={"sectionIds": [other_item.section_id]})

    assert response.status_code == 422


@pytest.mark.parametrize(
    "path", ["sections", "items", "items?q=tea", "items?soldOut=true", "items?sectionId={}"]
)
def test_lists_hold_nothing_of_another_store(store_client, other_item, path):
    assert store_client.get(f"/my-store/{path.format(other_item.section_id)}").json["items"] == []


def test_export_holds_nothing_of_another_store(store_client, other_item):
    assert len(store_client.get("/my-store/catalog?format=csv").text.splitlines()) == 1


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/rows?outcome=new"), ("PUT", "/mapping"), ("POST", "/apply")]
)
def test_import_of_another_store_is_not_found(store_client, create_client, other_item, method, suffix):
    upload = post_file(create_client(other_item.store.owner_id), "/my-store/imports", b"Name,Price\nTea,5\n")
    url = f"/my-store/imports/{upload.json['id']}{suffix}"

    assert store_client.open(url, method=method, json={"fields": []}).status_code == 404


def test_import_cannot_change_an_item_of_another_store(
    database, store_client, other_item, run_enqueued_tasks
):
    content = f"Ataba ID,SKU,Name,Price\n{other_item.id},A1,Tea,1\n".encode()
    import_path = f"/my-store/imports/{post_file(store_client, '/my-store/imports', content).json['id']}"
    run_enqueued_tasks()

    store_client.post(f"{import_path}/apply")
    run_enqueued_tasks()

    database.refresh(other_item)
    assert (store_client.get(import_path).json["status"], other_item.price) == ("applied", 100)
