import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, StoreType
from tests.factories.core import CityFactory, ItemFactory, StoreFactory, create_store_at

ITEM_NAMES = {
    "Chicken shawarma": "شاورما دجاج",
    "Crème brûlée": "كريم بروليه",
    "Turkish coffee": "قهوة تركية",
    "White rice 5kg": "أرز أبيض 5 كجم",
    "White rice 25kg": "أرز أبيض ٢٥ كجم",
}


@pytest.fixture
def store(app):
    store = StoreFactory()
    for name_en, name_ar in ITEM_NAMES.items():
        ItemFactory(store=store, name_en=name_en, name_ar=name_ar)
    return store


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        pytest.param("shaw", "Chicken shawarma", id="partial word"),
        pytest.param("tu", "Turkish coffee", id="two letters"),
        pytest.param("shawarma CHICKEN", "Chicken shawarma", id="word order and case"),
        pytest.param("chiken shawerma", "Chicken shawarma", id="typos"),
        pytest.param("chikcen", "Chicken shawarma", id="swapped letters"),
        pytest.param("creme brulee", "Crème brûlée", id="accents"),
        pytest.param("قهوه تركيه", "Turkish coffee", id="teh marbuta"),
        pytest.param("قَهْـــوَة", "Turkish coffee", id="diacritics and tatweel"),
        pytest.param("الشاورما", "Chicken shawarma", id="definite article"),
        pytest.param("ارز ابيض 25", "White rice 25kg", id="hamza and Latin digits"),
        pytest.param("أرز ٥كجم", "White rice 5kg", id="Arabic-Indic digits"),
        pytest.param("rice ۲۵", "White rice 25kg", id="Persian digits"),
    ],
)
def test_best_match_is_first(list_names, store, text, expected_name):
    assert list_names(f"/stores/{store.id}/items", q=text)[0] == expected_name


@pytest.mark.parametrize("text", ["sushi", "%", "_", "\\", "'; --", "|"])
def test_unrelated_text_or_punctuation_finds_nothing(list_names, store, text):
    assert list_names("/items", q=text) == []


def test_exact_name_ranks_above_longer_names(list_names):
    for name in ["Chocolate milkshake", "Milk", "Buttermilk"]:
        ItemFactory(name_en=name)

    assert list_names("/items", q="milk")[0] == "Milk"


def test_store_search_ignores_other_stores(list_names, store):
    ItemFactory(name_en="Iced coffee")

    assert list_names(f"/stores/{store.id}/items", q="coffee") == ["Turkish coffee"]


def test_city_result_names_its_store(client, center_query, store):
    (result,) = client.get("/items", query_string=center_query | {"q": "coffee"}).json["items"]

    assert result["store"]["nameEn"] == store.name_en


@pytest.mark.parametrize(
    "build_attributes",
    [
        pytest.param(lambda: {"in_stock": False}, id="out of stock"),
        pytest.param(lambda: {"archived_at": get_current_time()}, id="archived"),
        pytest.param(lambda: {"store__status": ApprovalStatus.SUSPENDED}, id="suspended store"),
        pytest.param(lambda: {"store": create_store_at(20)}, id="outside the delivery radius"),
        pytest.param(lambda: {"store__city": CityFactory(kuwait=True)}, id="another city"),
    ],
)
def test_city_search_omits_items_that_cannot_be_ordered(list_names, build_attributes):
    ItemFactory(name_en="Coffee", **build_attributes())

    assert list_names("/items", q="coffee") == []


def test_city_search_applies_store_filters(list_names, store):
    ItemFactory(name_en="Ground coffee", store__type=StoreType.GROCERY)

    assert list_names("/items", q="coffee", category="grocery") == ["Ground coffee"]


def test_pages_return_each_result_once(list_name_pages, store):
    pages = list_name_pages("/items", q="rice", limit=1)

    assert sorted(pages) == [["White rice 25kg"], ["White rice 5kg"]]


def test_statement_count_does_not_grow_with_the_results(list_names, record_statements):
    ItemFactory(name_en="Tea")
    ItemFactory.create_batch(5, name_en="Coffee")

    with record_statements() as single_result_statements:
        list_names("/items", q="tea")
    with record_statements() as five_result_statements:
        list_names("/items", q="coffee")

    assert len(five_result_statements) == len(single_result_statements)
