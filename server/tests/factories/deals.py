"""Factories of deals that are live from an hour ago until tomorrow."""

from datetime import timedelta
from decimal import Decimal

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory

from ataba.domain.clock import get_current_time
from ataba.domain.enums import CostBearer
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from tests.factories.base import ModelFactory
from tests.factories.core import ItemFactory, get_default_city


def get_relative_time(**offset):
    return get_current_time() + timedelta(**offset)


class DealFactory(ModelFactory):
    class Meta:
        abstract = True

    starts_at = LazyFunction(lambda: get_relative_time(hours=-1))
    ends_at = LazyFunction(lambda: get_relative_time(days=1))


class CouponFactory(DealFactory):
    """A city-wide coupon of 10% that the platform funds."""

    class Meta:
        model = Coupon

    city = LazyFunction(get_default_city)
    funded_by = CostBearer.PLATFORM
    code = Sequence(lambda index: f"COUPON{index}")
    title_en = "Welcome"
    title_ar = "أهلًا بك"
    percent = 10


class FlashSaleFactory(DealFactory):
    class Meta:
        model = FlashSale

    item = SubFactory(ItemFactory)
    city_id = SelfAttribute("item.city_id")
    store_id = SelfAttribute("item.store_id")
    sale_price = Decimal(60)
    reimbursed_price = SelfAttribute("item.price")
    stock_cap = 10
