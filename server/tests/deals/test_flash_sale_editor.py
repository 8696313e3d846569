from decimal import Decimal

import pytest

from tests.concurrency import run_concurrently
from tests.factories.core import CityFactory, ItemFactory
from tests.factories.deals import FlashSaleFactory, get_relative_time


@pytest.fixture
def path(city):
    return f"/admin/cities/{city.id}/flash-sales"


@pytest.fixture
def sale_input(item):
    return {
        "itemId": str(item.id),
        "salePrice": "60",
        "stockCap": 10,
        "startsAt": get_relative_time(minutes=-1).isoformat(),
        "endsAt": get_relative_time(hours=2).isoformat(),
    }


def test_created_sale_applies_at_checkout(admin_client, path, sale_input, customer):
    admin_client.post(path, json=sale_input)

    assert customer.request_quote().json["subtotal"] == "60.00"


def test_ended_sale_leaves_a_menu_that_was_already_read(admin_client, client, path, item):
    sale = FlashSaleFactory(item=item)
    client.get(f"/stores/{item.store_id}/items")

    admin_client.post(f"{path}/{sale.id}/end")

    assert client.get(f"/stores/{item.store_id}/items").json["items"][0]["flashSale"] is None


def test_sale_price_must_be_below_the_item_price(admin_client, path, sale_input):
    response = admin_client.post(path, json=sale_input | {"salePrice": "100"})

    assert response.json["code"] == "flash_price_too_high"


def test_item_of_another_city_is_not_found(admin_client, path, sale_input):
    item = ItemFactory(store__city=CityFactory(kuwait=True))

    assert admin_client.post(path, json=sale_input | {"itemId": str(item.id)}).status_code == 404


def test_only_one_of_concurrent_overlapping_sales_is_created(admin_client, path, sale_input):
    responses = run_concurrently([lambda: admin_client.post(path, json=sale_input)] * 5)

    assert [response.json.get("code") for response in responses].count("flash_sale_overlap") == 4


def test_sale_can_start_when_another_ends(admin_client, path, sale_input, item):
    sale = FlashSaleFactory(item=item, ends_at=get_relative_time(hours=1))

    response = admin_client.post(path, json=sale_input | {"startsAt": sale.ends_at.isoformat()})

    assert response.json["status"] == "scheduled"


def test_sale_can_replace_one_that_was_just_ended(admin_client, path, sale_input, item):
    admin_client.post(f"{path}/{FlashSaleFactory(item=item).id}/end")

    assert admin_client.post(path, json=sale_input).json["status"] == "live"


def test_reimbursed_price_is_fixed_at_creation(database, admin_client, path, sale_input, item):
    sale = admin_client.post(path, json=sale_input).json
    item.price = Decimal(500)
    database.commit()

    response = admin_client.put(f"{path}/{sale['id']}", json=sale_input | {"stockCap": 20})

    assert (response.json["stockCap"], response.json["reimbursedPrice"]) == (20, "100.00")


def test_price_is_locked_once_a_unit_is_sold(admin_client, path, sale_input, item):
    sale = FlashSaleFactory(item=item, sold_count=1)

    response = admin_client.put(f"{path}/{sale.id}", json=sale_input | {"salePrice": "50"})

    assert response.json["code"] == "deal_in_use"


def test_stock_cap_cannot_go_below_the_sold_count(admin_client, path, sale_input, item):
    sale = FlashSaleFactory(item=item, sold_count=5)

    response = admin_client.put(f"{path}/{sale.id}", json=sale_input | {"stockCap": 4})

    assert list(response.json["details"]["fields"]) == ["stockCap"]


def test_sale_price_must_stay_below_the_reimbursed_price(admin_client, path, sale_input, item):
    sale = FlashSaleFactory(item=item, reimbursed_price=Decimal(70))

    response = admin_client.put(f"{path}/{sale.id}", json=sale_input | {"salePrice": "80"})

    assert response.json["code"] == "flash_price_too_high"
