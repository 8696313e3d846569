"""Customers get the `Live*` form of a deal. The people who manage it get the `Managed*` form."""

from ataba.domain.clock import get_current_time
from ataba.domain.deals import DealStatus, get_deal_status
from ataba.domain.money import format_money
from ataba.models.catalog.store import Store
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.stores import StoreSummary
from ataba.schemas.deals.coupons import LiveCouponResponse, ManagedCouponResponse
from ataba.schemas.deals.flash_sales import FlashSaleItem, LiveFlashSaleResponse, ManagedFlashSaleResponse
from ataba.services.photos.urls import build_photo_url


def build_live_coupon_response(coupon: Coupon, currency: str) -> LiveCouponResponse:
    return LiveCouponResponse(
        id=coupon.id,
        store=_build_store_summary(coupon.store) if coupon.store else None,
        code=coupon.code,
        title_en=coupon.title_en,
        title_ar=coupon.title_ar,
        season=coupon.season,
        currency=currency,
        percent=coupon.percent,
        fixed=None if coupon.fixed is None else format_money(coupon.fixed, currency),
        max_discount=None if coupon.max_discount is None else format_money(coupon.max_discount, currency),
        min_subtotal=format_money(coupon.min_subtotal, currency),
        per_user_uses=coupon.per_user_uses,
        ends_at=coupon.ends_at,
    )


def build_managed_coupon_response(coupon: Coupon, currency: str) -> ManagedCouponResponse:
    status = get_deal_status(
        coupon.starts_at, coupon.ends_at, coupon.used_count, coupon.max_uses, get_current_time()
    )
    return ManagedCouponResponse(
        **dict(build_live_coupon_response(coupon, currency)),
        status=DealStatus.REVOKED if coupon.revoked_at else status,
        starts_at=coupon.starts_at,
        max_uses=coupon.max_uses,
        used_count=coupon.used_count,
    )


def build_live_flash_sale_response(sale: FlashSale, currency: str) -> LiveFlashSaleResponse:
    return LiveFlashSaleResponse(
        id=sale.id,
        store=_build_store_summary(sale.item.store),
        item=FlashSaleItem(
            id=sale.item.id,
            name_en=sale.item.name_en,
            name_ar=sale.item.name_ar,
            photo_url=build_photo_url(sale.item.photo_id),
            price=format_money(sale.item.price, currency),
        ),
        currency=currency,
        sale_price=format_money(sale.sale_price, currency),
        stock_cap=sale.stock_cap,
        sold_count=sale.sold_count,
        ends_at=sale.ends_at,
    )


def build_managed_flash_sale_response(sale: FlashSale, currency: str) -> ManagedFlashSaleResponse:
    return ManagedFlashSaleResponse(
        **dict(build_live_flash_sale_response(sale, currency)),
        status=get_deal_status(
            sale.starts_at, sale.ends_at, sale.sold_count, sale.stock_cap, get_current_time()
        ),
        starts_at=sale.starts_at,
        reimbursed_price=format_money(sale.reimbursed_price, currency),
    )


def _build_store_summary(store: Store) -> StoreSummary:
    return StoreSummary(
        id=store.id,
        type=store.type,
        name_en=store.name_en,
        name_ar=store.name_ar,
        photo_url=build_photo_url(store.photo_id),
    )
