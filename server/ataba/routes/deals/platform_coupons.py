from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.coupons import CouponInput, ManagedCouponPage, ManagedCouponResponse
from ataba.services.deals.coupons import (
    create_coupon,
    end_coupon,
    get_platform_issuer,
    list_coupons,
    update_coupon,
)

blueprint = APIBlueprint("platform_coupons", __name__)


@blueprint.get("/admin/cities/<uuid:city_id>/coupons")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ManagedDealQuery, location="query", arg_name="query")
@blueprint.output(ManagedCouponPage)
def list_platform_coupons(city_id: UUID, query: ManagedDealQuery) -> ManagedCouponPage:
    return list_coupons(get_platform_issuer(get_current_user(), city_id), query)


@blueprint.post("/admin/cities/<uuid:city_id>/coupons")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CouponInput, arg_name="coupon_input")
@blueprint.output(ManagedCouponResponse, status_code=201)
def create_platform_coupon(city_id: UUID, coupon_input: CouponInput) -> ManagedCouponResponse:
    return create_coupon(get_platform_issuer(get_current_user(), city_id), coupon_input)


@blueprint.put("/admin/cities/<uuid:city_id>/coupons/<uuid:coupon_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CouponInput, arg_name="coupon_input")
@blueprint.output(ManagedCouponResponse)
def update_platform_coupon(
    city_id: UUID, coupon_id: UUID, coupon_input: CouponInput
) -> ManagedCouponResponse:
    return update_coupon(get_platform_issuer(get_current_user(), city_id), coupon_id, coupon_input)


@blueprint.post("/admin/cities/<uuid:city_id>/coupons/<uuid:coupon_id>/end")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(ManagedCouponResponse)
def end_platform_coupon(city_id: UUID, coupon_id: UUID) -> ManagedCouponResponse:
    return end_coupon(get_platform_issuer(get_current_user(), city_id), coupon_id)
