"""Which coupons a cart may use, and why an entered code is refused."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from ataba.domain.checkout.pricing import CouponTerms
from ataba.domain.deals import DealStatus, get_deal_status, normalize_code
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.money import format_money
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.deals.live_deals import (
    IS_UNDER_CUSTOMER_LIMIT,
    build_live_coupon_condition,
)

REASON_CODES_BY_STATUS = {
    DealStatus.SCHEDULED: ReasonCode.COUPON_NOT_STARTED,
    DealStatus.ENDED: ReasonCode.COUPON_EXPIRED,
    DealStatus.EXHAUSTED: ReasonCode.COUPON_EXHAUSTED,
}

TERM_COLUMNS = (Coupon.id, Coupon.percent, Coupon.fixed, Coupon.max_discount, Coupon.min_subtotal)
SELECT_PROMOTIONS = (
    select(*TERM_COLUMNS)
    .where(
        Coupon.city_id == bindparam("city_id"),
        Coupon.code.is_(None),
        or_(Coupon.store_id.is_(None), Coupon.store_id == bindparam("store_id")),
        build_live_coupon_condition(bindparam("now")),
        IS_UNDER_CUSTOMER_LIMIT,
    )
    .order_by(Coupon.created_at, Coupon.id)
)
SELECT_COUPON_BY_CODE = select(Coupon, IS_UNDER_CUSTOMER_LIMIT, *TERM_COLUMNS).where(
    Coupon.city_id == bindparam("city_id"), Coupon.code == bindparam("code")
)


def list_usable_coupons(
    code: str | None, store: Store, customer_id: UUID | None, now: datetime
) -> list[CouponTerms]:
    """Return the coupon with `code`, or the store's promotions if there is no code.

    Raise RefusalError if `code` is unusable at any subtotal.
    """
    parameters = {"city_id": store.city_id, "store_id": store.id, "customer_id": customer_id, "now": now}
    if not code:
        return [CouponTerms(*terms) for terms in fetch_raw_rows(SELECT_PROMOTIONS, parameters)]
    code = normalize_code(code)
    row = db_session.execute(SELECT_COUPON_BY_CODE, {**parameters, "code": code}).first()
    if row is None:
        raise RefusalError(ReasonCode.COUPON_NOT_FOUND, f"city {store.city_id} has no coupon {code!r}")
    coupon, is_under_customer_limit = row[:2]
    _validate_availability(coupon, store, now)
    if not is_under_customer_limit:
        raise RefusalError(ReasonCode.COUPON_ALREADY_USED, f"per_user_uses={coupon.per_user_uses} is reached")
    return [CouponTerms(*row[2:])]


def explain_missing_discount(coupon: CouponTerms, subtotal: Decimal, currency: str) -> RefusalError:
    """Return why the usable `coupon` gave no discount on `subtotal`."""
    if subtotal >= coupon.min_subtotal:
        return RefusalError(ReasonCode.COUPON_NOT_APPLICABLE, f"discount is 0 for subtotal={subtotal}")
    return RefusalError(
        ReasonCode.COUPON_BELOW_MINIMUM,
        f"subtotal must be at least {coupon.min_subtotal}, got {subtotal}",
        {"missingAmount": format_money(coupon.min_subtotal - subtotal, currency), "currency": currency},
    )


def _validate_availability(coupon: Coupon, store: Store, now: datetime) -> None:
    if coupon.store_id not in (None, store.id):
        raise RefusalError(ReasonCode.COUPON_NOT_APPLICABLE, f"coupon is not valid at store {store.id}")
    status = get_deal_status(coupon.starts_at, coupon.ends_at, coupon.used_count, coupon.max_uses, now)
    if status is not DealStatus.LIVE:
        raise RefusalError(REASON_CODES_BY_STATUS[status], f"coupon status is {status}")
