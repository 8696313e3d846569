"""SQL conditions for the deals that apply at an instant. No task starts or ends a deal.

`now` is an instant, or a bind parameter in a prebuilt statement.
"""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select

from ataba.domain.enums import OrderStatus
from ataba.models.catalog.item import Item
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from ataba.models.orders.order import Order

CUSTOMER_USE_COUNT = (
    select(func.count())
    .where(
        Order.coupon_id == Coupon.id,
        Order.customer_id == bindparam("customer_id"),
        Order.status != OrderStatus.CANCELLED,
        Order.status != OrderStatus.REJECTED,
    )
    .scalar_subquery()
)
IS_UNDER_CUSTOMER_LIMIT = or_(Coupon.per_user_uses.is_(None), Coupon.per_user_uses > CUSTOMER_USE_COUNT)
DISCOUNTS_AVAILABLE_ITEM = and_(
    FlashSale.item_id == Item.id, FlashSale.sale_price < Item.price, Item.in_stock, Item.archived_at.is_(None)
)


def build_live_coupon_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return and_(
        Coupon.starts_at <= now,
        Coupon.ends_at > now,
        or_(Coupon.max_uses.is_(None), Coupon.used_count < Coupon.max_uses),
    )


def build_live_flash_sale_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return and_(
        FlashSale.starts_at <= now, FlashSale.ends_at > now, FlashSale.sold_count < FlashSale.stock_cap
    )
