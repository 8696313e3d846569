from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.admin.partners import (
    AdminRiderPage,
    AdminStorePage,
    ApprovalResponse,
    ApprovalUpdate,
    PartnerQuery,
)
from ataba.services.admin.approvals import update_rider_status, update_store_status
from ataba.services.admin.partners import list_riders, list_stores

blueprint = APIBlueprint("admin_partners", __name__, url_prefix="/admin")


@blueprint.get("/stores")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(PartnerQuery, location="query", arg_name="query")
@blueprint.output(AdminStorePage)
def list_all_stores(query: PartnerQuery) -> AdminStorePage:
    return list_stores(query)


@blueprint.get("/riders")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(PartnerQuery, location="query", arg_name="query")
@blueprint.output(AdminRiderPage)
def list_all_riders(query: PartnerQuery) -> AdminRiderPage:
    return list_riders(query)


@blueprint.patch("/stores/<uuid:store_id>/status")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ApprovalUpdate, arg_name="update")
@blueprint.output(ApprovalResponse)
def update_store_approval(store_id: UUID, update: ApprovalUpdate) -> ApprovalResponse:
    return ApprovalResponse.model_validate(update_store_status(get_current_user(), store_id, update))


@blueprint.patch("/riders/<uuid:user_id>/status")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ApprovalUpdate, arg_name="update")
@blueprint.output(ApprovalResponse)
def update_rider_approval(user_id: UUID, update: ApprovalUpdate) -> ApprovalResponse:
    return ApprovalResponse.model_validate(update_rider_status(get_current_user(), user_id, update))
