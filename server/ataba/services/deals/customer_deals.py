"""The deals that a customer or guest can use now."""

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import contains_eager, undefer

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.deals.common import LiveDealQuery
from ataba.schemas.deals.coupons import LiveCouponPage
from ataba.schemas.deals.flash_sales import LiveFlashSalePage
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import get_row
from ataba.services.deals.live_deals import (
    DISCOUNTS_AVAILABLE_ITEM,
    IS_UNDER_CUSTOMER_LIMIT,
    build_live_coupon_condition,
    build_live_flash_sale_condition,
)
from ataba.services.deals.responses import build_live_coupon_response, build_live_flash_sale_response
from ataba.services.search.stores import DISTANCE_KM

# The statement must join City and set the parameters `lat` and `lng`.
STORE_DELIVERS = and_(Store.status == ApprovalStatus.APPROVED, Store.delivery_radius_km >= DISTANCE_KM)


def list_live_coupons(query: LiveDealQuery, user: User | None) -> LiveCouponPage:
    city = get_row(City, query.city_id)
    statement = (
        select(Coupon)
        .join(Coupon.city)
        .outerjoin(Coupon.store)
        .where(
            Coupon.city_id == city.id,
            City.active,
            build_live_coupon_condition(get_current_time()),
            or_(Coupon.store_id.is_(None), STORE_DELIVERS),
        )
        .params(lat=query.lat, lng=query.lng)
        .options(contains_eager(Coupon.store), undefer(Coupon.display_rank))
    )
    if user is not None:
        statement = statement.where(IS_UNDER_CUSTOMER_LIMIT).params(customer_id=user.id)
    coupons, next_cursor = fetch_page(statement, [Coupon.display_rank, Coupon.ends_at, Coupon.id], query)
    return LiveCouponPage(
        items=[build_live_coupon_response(coupon, city.currency) for coupon in coupons],
        next_cursor=next_cursor,
    )


def list_live_flash_sales(query: LiveDealQuery) -> LiveFlashSalePage:
    city = get_row(City, query.city_id)
    statement = (
        select(FlashSale)
        .join(FlashSale.item)
        .join(Item.store)
        .join(Store.city)
        .where(
            FlashSale.city_id == city.id,
            City.active,
            build_live_flash_sale_condition(get_current_time()),
            DISCOUNTS_AVAILABLE_ITEM,
            STORE_DELIVERS,
        )
        .params(lat=query.lat, lng=query.lng)
        .options(contains_eager(FlashSale.item).contains_eager(Item.store))
    )
    sales, next_cursor = fetch_page(statement, [FlashSale.ends_at, FlashSale.id], query)
    return LiveFlashSalePage(
        items=[build_live_flash_sale_response(sale, city.currency) for sale in sales], next_cursor=next_cursor
    )
