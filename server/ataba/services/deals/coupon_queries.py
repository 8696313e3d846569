"""Paging and locking within a `statement` that selects the coupons that a user manages."""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import joinedload

from ataba.domain.clock import get_current_time
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.schemas.deals.common import DealScope, ManagedDealQuery
from ataba.schemas.deals.coupons import ManagedCouponPage
from ataba.services.core.pagination import fetch_page
from ataba.services.deals.responses import build_managed_coupon_response


def fetch_coupon_page(statement: Select[Coupon], query: ManagedDealQuery, currency: str) -> ManagedCouponPage:
    is_current = Coupon.ends_at > get_current_time()
    statement = statement.where(is_current if query.scope is DealScope.CURRENT else ~is_current)
    coupons, next_cursor = fetch_page(
        statement.options(joinedload(Coupon.store)), [Coupon.created_at, Coupon.id], query, descending=True
    )
    return ManagedCouponPage(
        items=[build_managed_coupon_response(coupon, currency) for coupon in coupons], next_cursor=next_cursor
    )


def lock_coupon(statement: Select[Coupon], coupon_id: UUID) -> Coupon:
    """Lock the coupon for a change. A revoked coupon is refused, because it can no longer change."""
    coupon = db_session.scalar(statement.where(Coupon.id == coupon_id).with_for_update(key_share=True))
    if coupon is None:
        raise NotFoundError("Coupon", coupon_id)
    if coupon.revoked_at is not None:
        raise RefusalError(ReasonCode.DEAL_REVOKED, f"coupon {coupon_id} was revoked at {coupon.revoked_at}")
    return coupon
