from ataba.services.catalog import sections
from tests.factories.core import ItemFactory, MenuSectionFactory


def list_section_values(store_client, field_name):
    return [section[field_name] for section in store_client.get("/my-store/sections").json["items"]]


def test_new_section_goes_last(store, store_client):
    MenuSectionFactory(store=store, name_en="Plates")

    store_client.post("/my-store/sections", json={"nameEn": "Drinks"})

    assert list_section_values(store_client, "nameEn") == ["Plates", "Drinks"]


def test_section_needs_a_name_in_one_language(store_client):
    assert store_client.post("/my-store/sections", json={"nameEn": " "}).status_code == 422


def test_section_past_the_limit_is_refused(store, store_client, monkeypatch):
    monkeypatch.setattr(sections, "MAX_SECTION_COUNT", 1)
    MenuSectionFactory(store=store)

    assert store_client.post("/my-store/sections", json={"nameEn": "Drinks"}).json["code"] == "limit_reached"


def test_section_is_renamed(store, store_client):
    section = MenuSectionFactory(store=store)

    store_client.put(f"/my-store/sections/{section.id}", json={"nameAr": "مشروبات"})

    assert list_section_values(store_client, "nameAr") == ["مشروبات"]


def test_sections_are_reordered(store, store_client):
    section_ids = [str(section.id) for section in reversed(MenuSectionFactory.create_batch(3, store=store))]

    store_client.put("/my-store/section-order", json={"sectionIds": section_ids})

    assert list_section_values(store_client, "id") == section_ids


def test_order_that_omits_a_section_is_refused(store, store_client):
    section, _ = MenuSectionFactory.create_batch(2, store=store)

    response = store_client.put("/my-store/section-order", json={"sectionIds": [section.id]})

    assert list(response.json["details"]["fields"]) == ["sectionIds"]


def test_section_with_items_cannot_be_deleted(store, store_client):
    item = ItemFactory(store=store)

    assert store_client.delete(f"/my-store/sections/{item.section_id}").json["code"] == "section_not_empty"


def test_emptied_section_can_be_deleted(store, store_client):
    item = ItemFactory(store=store)
    store_client.delete(f"/my-store/items/{item.id}")

    store_client.delete(f"/my-store/sections/{item.section_id}")

    assert list_section_values(store_client, "id") == []


def test_sections_report_their_item_count(store, store_client):
    section, _ = MenuSectionFactory.create_batch(2, store=store)
    ItemFactory.create_batch(2, store=store, section=section)

    assert list_section_values(store_client, "itemCount") == [2, 0]
