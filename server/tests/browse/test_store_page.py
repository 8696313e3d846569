from decimal import Decimal

import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from ataba.models.database import db_session
from ataba.services.catalog.ownership import mark_catalog_changed
from tests.factories.core import (
    CityFactory,
    ItemFactory,
    MenuSectionFactory,
    StoreFactory,
    build_addon_group,
    create_store_at,
)


@pytest.fixture
def store(app):
    return StoreFactory()


def create_section(store, name, sort, item_names):
    section = MenuSectionFactory(store=store, name_en=name, sort=sort)
    for index, item_name in enumerate(item_names):
        ItemFactory(store=store, section=section, name_en=item_name, sort=index)
    return section


def test_store_lists_its_nonempty_sections_in_order(client, store):
    create_section(store, "Drinks", 2, ["Tea"])
    create_section(store, "Empty", 0, [])
    create_section(store, "Plates", 1, ["Falafel", "Fattoush"])

    sections = client.get(f"/stores/{store.id}").json["sections"]

    assert [(section["nameEn"], section["itemCount"]) for section in sections] == [
        ("Plates", 2),
        ("Drinks", 1),
    ]


def test_store_reports_a_point_outside_its_delivery_radius(client, center_query):
    store = create_store_at(8, delivery_radius_km=7)

    assert client.get(f"/stores/{store.id}", query_string=center_query).json["deliversToPoint"] is False


def test_store_omits_overrides_that_have_ended(client):
    overrides = [
        {"label": label, "starts_on": "2020-01-01", "ends_on": ends_on, "intervals": []}
        for label, ends_on in [("Past", "2020-01-02"), ("Current", "2199-01-01")]
    ]
    store = StoreFactory(hours_overrides=overrides)

    response = client.get(f"/stores/{store.id}")

    assert [override["label"] for override in response.json["hoursOverrides"]] == ["Current"]


@pytest.mark.parametrize("path_suffix", ["", "/items", "/items/{item.id}"])
def test_suspension_hides_a_store_that_was_cached(client, database, store, path_suffix):
    path = f"/stores/{store.id}" + path_suffix.format(item=ItemFactory(store=store))
    assert client.get(path).status_code == 200

    store.status = ApprovalStatus.SUSPENDED
    database.commit()

    assert client.get(path).status_code == 404


def test_store_of_an_inactive_city_is_not_found(client):
    store = StoreFactory(city=CityFactory(active=False))

    assert client.get(f"/stores/{store.id}").status_code == 404


def test_items_are_paged_by_section_then_position(list_name_pages, store):
    create_section(store, "Drinks", 2, ["Tea", "Coffee"])
    create_section(store, "Plates", 1, ["Kofta", "Falafel", "Fattoush"])

    pages = list_name_pages(f"/stores/{store.id}/items", limit=2)

    assert pages == [["Kofta", "Falafel"], ["Fattoush", "Tea"], ["Coffee"]]


def test_items_can_be_limited_to_a_section(list_names, store):
    create_section(store, "Plates", 1, ["Falafel"])
    drinks = create_section(store, "Drinks", 2, ["Tea"])

    assert list_names(f"/stores/{store.id}/items", sectionId=drinks.id) == ["Tea"]


def test_archived_item_is_omitted(list_names, store):
    ItemFactory(store=store, archived_at=get_current_time())

    assert list_names(f"/stores/{store.id}/items") == []


def test_item_has_its_addon_groups(client, store):
    item = ItemFactory(store=store, addon_groups=[build_addon_group(minimum=1)])

    (group,) = client.get(f"/stores/{store.id}/items/{item.id}").json["addonGroups"]

    assert (group["nameEn"], group["min"], group["options"][1]["price"]) == ("Size", 1, "20.00")


def test_item_of_another_store_is_not_found(client, store):
    assert client.get(f"/stores/{store.id}/items/{ItemFactory().id}").status_code == 404


def test_price_in_kuwait_has_three_digits(client):
    item = ItemFactory(store__city=CityFactory(kuwait=True), price=Decimal(5))

    assert client.get(f"/stores/{item.store_id}/items").json["items"][0]["price"] == "5.000"


def test_price_change_is_visible_in_the_next_response(client, database, store):
    item = ItemFactory(store=store)
    client.get(f"/stores/{store.id}/items")

    item.price = Decimal(120)
    database.commit()
    mark_catalog_changed(store.id)
    db_session.commit()

    assert client.get(f"/stores/{store.id}/items").json["items"][0]["price"] == "120.00"


def test_statement_count_is_three_until_the_menu_is_cached(client, store, record_statements):
    ItemFactory.create_batch(5, store=store)

    with record_statements() as first_statements:
        client.get(f"/stores/{store.id}/items")
    with record_statements() as second_statements:
        client.get(f"/stores/{store.id}/items")

    assert (len(first_statements), len(second_statements)) == (3, 1)
