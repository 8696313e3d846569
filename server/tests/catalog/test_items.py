from uuid import uuid4

import pytest

from tests.factories.core import CityFactory, ItemFactory, MenuSectionFactory

SIZE_GROUP = {
    "nameEn": "Size",
    "min": 1,
    "max": 1,
    "options": [{"nameEn": "Regular", "price": "0"}, {"nameEn": "Large", "price": "20"}],
}


@pytest.fixture
def create_item(store, store_client):
    defaults = {"sectionId": MenuSectionFactory(store=store).id, "nameEn": "Falafel", "price": "25"}
    return lambda **fields: store_client.post("/my-store/items", json=defaults | fields).json


def list_names(store_client, **query):
    return [item["nameEn"] for item in store_client.get("/my-store/items", query_string=query).json["items"]]


def test_new_item_goes_last_in_its_section(store_client, create_item):
    for name in ("Tea", "Coffee", "Juice"):
        create_item(nameEn=name)

    assert list_names(store_client) == ["Tea", "Coffee", "Juice"]


@pytest.mark.parametrize(("price", "expected_price"), [("5", "5.000"), ("١٫٢٥٠", "1.250")])
def test_price_takes_the_digits_of_the_currency(create_client, price, expected_price):
    section = MenuSectionFactory(store__city=CityFactory(kuwait=True))
    item = {"sectionId": section.id, "nameEn": "Machboos", "price": price}

    assert (
        create_client(section.store.owner_id).post("/my-store/items", json=item).json["price"]
        == expected_price
    )


def test_price_with_too_many_decimal_places_is_refused(create_item):
    assert list(create_item(price="1.255")["details"]["fields"]) == ["price"]


def test_sku_is_unique_within_the_store(create_item):
    create_item(sku="A1")

    assert create_item(sku="A1")["code"] == "sku_taken"


def test_sku_of_a_deleted_item_can_be_reused(store_client, create_item):
    store_client.delete(f"/my-store/items/{create_item(sku='A1')['id']}")

    assert create_item(sku="A1")["sku"] == "A1"


@pytest.mark.parametrize(("minimum", "maximum"), [(2, 1), (0, 3)])
def test_addon_range_must_fit_the_options(create_item, minimum, maximum):
    assert (
        create_item(addonGroups=[SIZE_GROUP | {"min": minimum, "max": maximum}])["code"]
        == "validation_failed"
    )


def test_edit_keeps_addon_ids(store_client, create_item):
    item = create_item(addonGroups=[SIZE_GROUP], sku="A1")

    response = store_client.put(f"/my-store/items/{item['id']}", json=item | {"price": "30"})

    assert response.json["addonGroups"] == item["addonGroups"]


def test_addon_ids_are_unique_whatever_the_request_holds(create_item):
    option = {"id": uuid4(), "nameEn": "Large", "price": "20"}

    (group,) = create_item(addonGroups=[SIZE_GROUP | {"options": [option, option]}])["addonGroups"]

    assert len({option["id"] for option in group["options"]}) == 2


def test_customers_see_the_stock_switch_at_once(client, store, store_client):
    item = ItemFactory(store=store)
    client.get(f"/stores/{store.id}/items")

    store_client.put(f"/my-store/items/{item.id}/stock", json={"inStock": False})

    assert client.get(f"/stores/{store.id}/items").json["items"][0]["inStock"] is False


def test_deleted_item_is_archived(database, store, store_client):
    item = ItemFactory(store=store)

    store_client.delete(f"/my-store/items/{item.id}")

    database.refresh(item)
    assert item.archived_at is not None


def test_list_searches_both_names(store, store_client):
    ItemFactory(store=store, name_en="Tea", name_ar="شاي")
    ItemFactory(store=store, name_en="Coffee", name_ar="قهوة")

    assert list_names(store_client, q="قهوه") == ["Coffee"]


def test_list_filters_sold_out_items(store, store_client):
    ItemFactory(store=store, name_en="Tea", in_stock=False)
    ItemFactory(store=store, name_en="Coffee")

    assert list_names(store_client, soldOut=True) == ["Tea"]


@pytest.mark.parametrize("path", ["/my-store/items", "/my-store/sections"])
def test_statement_count_does_not_grow_with_the_list(store, store_client, record_statements, path):
    ItemFactory(store=store)
    with record_statements() as short_list_statements:
        store_client.get(path)
    ItemFactory.create_batch(5, store=store)

    with record_statements() as long_list_statements:
        store_client.get(path)

    assert len(long_list_statements) == len(short_list_statements)
