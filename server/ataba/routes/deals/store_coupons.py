from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.coupons import CouponInput, ManagedCouponPage, ManagedCouponResponse
from ataba.services.deals.coupons import (
    create_coupon,
    end_coupon,
    get_store_issuer,
    list_coupons,
    update_coupon,
)

blueprint = APIBlueprint("store_coupons", __name__)


@blueprint.get("/my-store/coupons")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(ManagedDealQuery, location="query", arg_name="query")
@blueprint.output(ManagedCouponPage)
def list_store_coupons(query: ManagedDealQuery) -> ManagedCouponPage:
    return list_coupons(get_store_issuer(get_current_user()), query)


@blueprint.post("/my-store/coupons")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(CouponInput, arg_name="coupon_input")
@blueprint.output(ManagedCouponResponse, status_code=201)
def create_store_coupon(coupon_input: CouponInput) -> ManagedCouponResponse:
    return create_coupon(get_store_issuer(get_current_user()), coupon_input)


@blueprint.put("/my-store/coupons/<uuid:coupon_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(CouponInput, arg_name="coupon_input")
@blueprint.output(ManagedCouponResponse)
def update_store_coupon(coupon_id: UUID, coupon_input: CouponInput) -> ManagedCouponResponse:
    return update_coupon(get_store_issuer(get_current_user()), coupon_id, coupon_input)


@blueprint.post("/my-store/coupons/<uuid:coupon_id>/end")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output(ManagedCouponResponse)
def end_store_coupon(coupon_id: UUID) -> ManagedCouponResponse:
    return end_coupon(get_store_issuer(get_current_user()), coupon_id)
