"""The coupon editors. A store manages the coupons that it funds, and admins those that the platform funds."""

from dataclasses import dataclass
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError

from ataba.domain.clock import get_current_time
from ataba.domain.deals import truncate_period, validate_period
from ataba.domain.enums import CostBearer
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.money import ZERO, validate_precision
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.coupons import CouponInput, ManagedCouponPage, ManagedCouponResponse
from ataba.services.admin.audit import record_coupon_action
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.core.transactions import commit_transaction, get_row
from ataba.services.deals.coupon_queries import fetch_coupon_page, lock_coupon
from ataba.services.deals.responses import build_managed_coupon_response

FIELDS_LOCKED_AFTER_USE = ("store_id", "code", "percent", "fixed", "max_discount")


@dataclass(frozen=True)
class CouponIssuer:
    """The operator of `store`, or an admin acting for `city` if `store` is None."""

    user: User
    city: City
    store: Store | None

    @property
    def funded_by(self) -> CostBearer:
        return CostBearer.STORE if self.store else CostBearer.PLATFORM


def get_store_issuer(operator: User) -> CouponIssuer:
    store = get_owned_store(operator)
    return CouponIssuer(operator, store.city, store)


def get_platform_issuer(admin: User, city_id: UUID) -> CouponIssuer:
    return CouponIssuer(admin, get_row(City, city_id), None)


def list_coupons(issuer: CouponIssuer, query: ManagedDealQuery) -> ManagedCouponPage:
    return fetch_coupon_page(_select_coupons(issuer), query, issuer.city.currency)


def create_coupon(issuer: CouponIssuer, coupon_input: CouponInput) -> ManagedCouponResponse:
    coupon = Coupon(city_id=issuer.city.id, funded_by=issuer.funded_by, used_count=0)
    _save_input(issuer, coupon, coupon_input)
    return _commit_change(issuer, coupon, AuditAction.COUPON_CREATED)


def update_coupon(issuer: CouponIssuer, coupon_id: UUID, coupon_input: CouponInput) -> ManagedCouponResponse:
    coupon = lock_coupon(_select_coupons(issuer), coupon_id)
    _save_input(issuer, coupon, coupon_input)
    return _commit_change(issuer, coupon, AuditAction.COUPON_UPDATED)


def end_coupon(issuer: CouponIssuer, coupon_id: UUID) -> ManagedCouponResponse:
    coupon = lock_coupon(_select_coupons(issuer), coupon_id)
    coupon.starts_at, coupon.ends_at = truncate_period(coupon.starts_at, coupon.ends_at, get_current_time())
    return _commit_change(issuer, coupon, AuditAction.COUPON_ENDED)


def _select_coupons(issuer: CouponIssuer) -> Select[Coupon]:
    is_owned = Coupon.store_id == issuer.store.id if issuer.store else Coupon.city_id == issuer.city.id
    return select(Coupon).where(is_owned, Coupon.funded_by == issuer.funded_by)


def _save_input(issuer: CouponIssuer, coupon: Coupon, coupon_input: CouponInput) -> None:
    _validate_input(coupon_input, issuer.city.currency)
    values = coupon_input.model_dump() | {
        "store_id": _resolve_store_id(issuer, coupon_input.store_id),
        "min_subtotal": coupon_input.min_subtotal or ZERO,
    }
    if coupon.used_count and any(values[name] != getattr(coupon, name) for name in FIELDS_LOCKED_AFTER_USE):
        raise RefusalError(
            ReasonCode.DEAL_IN_USE, f"code, store and discount are locked at usedCount={coupon.used_count}"
        )
    if coupon_input.max_uses is not None and coupon_input.max_uses < coupon.used_count:
        raise FieldError("maxUses", f"maxUses must be at least usedCount={coupon.used_count}")

    for field_name, value in values.items():
        setattr(coupon, field_name, value)
    db_session.add(coupon)
    try:
        db_session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise RefusalError(
            ReasonCode.COUPON_CODE_TAKEN, f"code={coupon_input.code} already exists in this city"
        ) from error


def _validate_input(coupon_input: CouponInput, currency: str) -> None:
    if not (coupon_input.title_en or coupon_input.title_ar):
        raise FieldError("titleEn", "titleEn or titleAr is required")
    if (coupon_input.percent is None) == (coupon_input.fixed is None):
        raise FieldError("percent", "exactly one of percent and fixed is required")
    if coupon_input.max_discount is not None and coupon_input.percent is None:
        raise FieldError("maxDiscount", "maxDiscount requires percent")
    for field_name, amount in (("fixed", coupon_input.fixed), ("maxDiscount", coupon_input.max_discount)):
        if amount == 0:
            raise FieldError(field_name, f"{field_name} must be greater than 0")
        validate_precision(amount or ZERO, currency, field_name)
    validate_precision(coupon_input.min_subtotal or ZERO, currency, "minSubtotal")
    validate_period(coupon_input.starts_at, coupon_input.ends_at, get_current_time())


def _resolve_store_id(issuer: CouponIssuer, store_id: UUID | None) -> UUID | None:
    if issuer.store:
        return issuer.store.id
    if store_id is not None and get_row(Store, store_id).city_id != issuer.city.id:
        raise FieldError("storeId", f"storeId={store_id} is not in city {issuer.city.id}")
    return store_id


def _commit_change(issuer: CouponIssuer, coupon: Coupon, action: AuditAction) -> ManagedCouponResponse:
    if issuer.store is None:
        record_coupon_action(issuer.user, action, coupon)
    response = build_managed_coupon_response(coupon, issuer.city.currency)
    commit_transaction()
    return response
