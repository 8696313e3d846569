"""SQL conditions for the deals that apply at an instant. No task starts or ends a deal.

`now` is an instant, or a bind parameter in a prebuilt statement.
"""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_

from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale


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
