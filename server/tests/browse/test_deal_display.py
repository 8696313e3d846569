from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory, get_relative_time


@pytest.fixture
def item(app):
    return ItemFactory(name_en="Strawberries", price=Decimal(100))


@pytest.fixture
def get_store(client, center_query):
    return lambda: client.get("/stores", query_string=center_query).json["items"][0]


@pytest.fixture
def get_menu_sale(client, item):
    return lambda: client.get(f"/stores/{item.store_id}/items").json["items"][0]["flashSale"]


def test_store_lists_its_promotion_before_its_coupon(item, get_store):
    get_store()

    CouponFactory(store=item.store, code="SAVE30", percent=30)
    CouponFactory(store=item.store, code=None, percent=20)

    assert [(deal["code"], deal["percent"]) for deal in get_store()["deals"]] == [(None, 20), ("SAVE30", 30)]


def test_city_wide_coupon_is_not_a_store_deal(item, get_store):
    CouponFactory()

    assert get_store()["deals"] == []


def test_store_deal_ends_on_time(item, get_store, time_machine):
    coupon = CouponFactory(store=item.store, ends_at=get_relative_time(hours=1))
    assert len(get_store()["deals"]) == 1

    time_machine.move_to(coupon.ends_at + timedelta(seconds=1))

    assert get_store()["deals"] == []


def test_store_is_marked_during_a_flash_sale(item, get_store):
    assert get_store()["hasFlashSale"] is False

    FlashSaleFactory(item=item)

    assert get_store()["hasFlashSale"] is True


def test_store_is_not_marked_for_the_sale_of_a_sold_out_item(get_store):
    FlashSaleFactory(item__in_stock=False)

    assert get_store()["hasFlashSale"] is False


def test_sale_price_starts_on_time(item, get_menu_sale, time_machine):
    sale = FlashSaleFactory(item=item, sale_price=Decimal(60), starts_at=get_relative_time(hours=1))
    assert get_menu_sale() is None

    time_machine.move_to(sale.starts_at + timedelta(seconds=1))

    assert get_menu_sale()["salePrice"] == "60.00"


def test_sale_price_ends_on_time(item, get_menu_sale, time_machine):
    sale = FlashSaleFactory(item=item)
    assert get_menu_sale() is not None

    time_machine.move_to(sale.ends_at + timedelta(seconds=1))

    assert get_menu_sale() is None


def test_remaining_count_follows_each_sale(item, get_menu_sale, database):
    sale = FlashSaleFactory(item=item, stock_cap=10)
    get_menu_sale()

    sale.sold_count = 3
    database.commit()

    assert get_menu_sale()["remainingCount"] == 7


def test_sale_above_the_current_price_is_not_shown(item, get_menu_sale):
    FlashSaleFactory(item=item, sale_price=Decimal(110))

    assert get_menu_sale() is None


def test_search_result_has_the_sale_price(client, center_query, item):
    FlashSaleFactory(item=item, sale_price=Decimal(60))

    (result,) = client.get("/items", query_string=center_query | {"q": "straw"}).json["items"]

    assert result["flashSale"]["salePrice"] == "60.00"
