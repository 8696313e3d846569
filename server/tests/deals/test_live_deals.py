from decimal import Decimal

import pytest
import time_machine

from ataba.domain.enums import ApprovalStatus
from tests.factories.core import CityFactory, StoreFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory, get_relative_time


@pytest.fixture
def list_deal_ids(client, city):
    def request_deal_ids(resource_name, viewer=client, **parameters):
        page = viewer.get(f"/deals/{resource_name}", query_string={"cityId": city.id, **parameters}).json
        return [deal["id"] for deal in page["items"]]

    return request_deal_ids


@pytest.mark.parametrize(
    ("resource_name", "factory"), [("coupons", CouponFactory), ("flash-sales", FlashSaleFactory)]
)
def test_deal_starts_and_ends_on_time_without_a_task(list_deal_ids, resource_name, factory):
    deal = factory(starts_at=get_relative_time(hours=1))

    assert list_deal_ids(resource_name) == []
    with time_machine.travel(deal.starts_at.timestamp() + 0.001, tick=False):
        assert list_deal_ids(resource_name) == [str(deal.id)]
    with time_machine.travel(deal.ends_at.timestamp() + 0.001, tick=False):
        assert list_deal_ids(resource_name) == []


def test_exhausted_coupon_is_omitted(list_deal_ids):
    CouponFactory(max_uses=1, used_count=1)

    assert list_deal_ids("coupons") == []


def test_coupon_of_another_city_is_omitted(list_deal_ids):
    CouponFactory(city=CityFactory(kuwait=True))

    assert list_deal_ids("coupons") == []


def test_inactive_city_has_no_deals(list_deal_ids):
    coupon = CouponFactory(city=CityFactory(kuwait=True, active=False))

    assert list_deal_ids("coupons", cityId=coupon.city_id) == []


def test_used_coupon_is_omitted_only_for_its_user(list_deal_ids, customer):
    coupon = CouponFactory(per_user_uses=1)

    customer.place_order(couponCode=coupon.code)

    assert list_deal_ids("coupons", customer.http) == []
    assert list_deal_ids("coupons") == [str(coupon.id)]


@pytest.mark.parametrize(("latitude_offset", "expected_count"), [(0.062, 1), (0.064, 0)])
def test_store_coupon_is_listed_within_the_7_km_radius(list_deal_ids, store, latitude_offset, expected_count):
    CouponFactory(store=store)

    assert len(list_deal_ids("coupons", lat=store.lat + latitude_offset, lng=store.lng)) == expected_count


def test_city_wide_coupon_comes_first_across_pages(client, list_deal_ids, city):
    store_coupon = CouponFactory(store=StoreFactory())
    CouponFactory()

    first_page = client.get(f"/deals/coupons?cityId={city.id}&limit=1").json

    assert first_page["items"][0]["store"] is None
    assert list_deal_ids("coupons", cursor=first_page["nextCursor"]) == [str(store_coupon.id)]


@pytest.mark.parametrize(
    "fields",
    [
        {"sold_count": 10},
        {"item__in_stock": False},
        {"item__archived_at": get_relative_time(days=-1)},
        {"item__price": Decimal(60)},
        {"item__store__status": ApprovalStatus.SUSPENDED},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_sale_that_cannot_be_used_is_omitted(list_deal_ids, fields):
    FlashSaleFactory(**fields)

    assert list_deal_ids("flash-sales") == []
