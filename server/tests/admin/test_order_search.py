import pytest

from ataba.domain.enums import OrderStatus
from tests.factories.core import CityFactory, UserFactory, get_default_city
from tests.factories.orders import OrderFactory


@pytest.fixture
def search_numbers(admin_client):
    def list_matching_numbers(**query):
        response = admin_client.get("/admin/orders", query_string={"cityId": get_default_city().id, **query})
        return [order["number"] for order in response.json["items"]]

    return list_matching_numbers


def test_city_orders_are_listed_newest_first(search_numbers):
    first_order, second_order = OrderFactory.create_batch(2)
    OrderFactory(city=CityFactory(kuwait=True))

    assert search_numbers() == [second_order.number, first_order.number]


def test_active_filter_omits_finished_orders(search_numbers):
    order = OrderFactory()
    OrderFactory(status=OrderStatus.DELIVERED)

    assert search_numbers(onlyActive=True) == [order.number]


@pytest.mark.parametrize("search_text", ["482", "#482", "٤٨٢"])
def test_order_of_any_city_is_found_by_number(search_numbers, search_text):
    OrderFactory()
    OrderFactory(number=482, city=CityFactory(kuwait=True))

    assert search_numbers(q=search_text) == [482]


@pytest.mark.parametrize("search_text", ["01221234567", "+20 122 123 4567", "٠١٢٢١٢٣٤٥٦٧"])
def test_order_is_found_by_the_customer_phone(search_numbers, search_text):
    OrderFactory()
    order = OrderFactory(customer=UserFactory(contact_phone="+201221234567"))

    assert search_numbers(q=search_text) == [order.number]


@pytest.mark.parametrize("search_text", ["pizza", "9" * 40, "%"])
def test_other_text_matches_nothing(search_numbers, search_text):
    OrderFactory()

    assert search_numbers(q=search_text) == []


def test_unconfirmed_order_is_not_found(search_numbers):
    assert search_numbers(q=OrderFactory(confirmed_at=None).number) == []
