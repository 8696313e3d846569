from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.coupons import ManagedCouponPage, ManagedCouponResponse
from ataba.services.deals.coupon_moderation import list_store_funded_coupons, revoke_coupon

blueprint = APIBlueprint("coupon_moderation", __name__)


@blueprint.get("/admin/cities/<uuid:city_id>/store-coupons")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ManagedDealQuery, location="query", arg_name="query")
@blueprint.output(ManagedCouponPage)
def list_city_store_coupons(city_id: UUID, query: ManagedDealQuery) -> ManagedCouponPage:
    return list_store_funded_coupons(city_id, query)


@blueprint.post("/admin/cities/<uuid:city_id>/store-coupons/<uuid:coupon_id>/revoke")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(ManagedCouponResponse)
def revoke_store_coupon(city_id: UUID, coupon_id: UUID) -> ManagedCouponResponse:
    return revoke_coupon(get_current_user(), city_id, coupon_id)
