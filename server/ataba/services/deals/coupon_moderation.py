"""Admins see the coupons that stores fund and can revoke one, but cannot edit it."""

from uuid import UUID

from sqlalchemy import Select, select

from ataba.domain.clock import get_current_time
from ataba.domain.deals import truncate_period
from ataba.domain.enums import CostBearer
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.deals.coupon import Coupon
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.coupons import ManagedCouponPage, ManagedCouponResponse
from ataba.services.admin.audit import record_coupon_action
from ataba.services.core.transactions import commit_transaction, get_row
from ataba.services.deals.coupon_queries import fetch_coupon_page, lock_coupon
from ataba.services.deals.responses import build_managed_coupon_response


def list_store_funded_coupons(city_id: UUID, query: ManagedDealQuery) -> ManagedCouponPage:
    return fetch_coupon_page(_select_store_funded_coupons(city_id), query, get_row(City, city_id).currency)


def revoke_coupon(admin: User, city_id: UUID, coupon_id: UUID) -> ManagedCouponResponse:
    coupon = lock_coupon(_select_store_funded_coupons(city_id), coupon_id)
    now = get_current_time()
    coupon.revoked_at = now
    coupon.starts_at, coupon.ends_at = truncate_period(coupon.starts_at, coupon.ends_at, now)
    record_coupon_action(admin, AuditAction.COUPON_REVOKED, coupon)
    response = build_managed_coupon_response(coupon, coupon.city.currency)
    commit_transaction()
    return response


def _select_store_funded_coupons(city_id: UUID) -> Select[Coupon]:
    return select(Coupon).where(Coupon.city_id == city_id, Coupon.funded_by == CostBearer.STORE)
