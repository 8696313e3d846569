from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.common import ManagedDealQuery
from ataba.schemas.deals.flash_sales import (
    FlashSaleInput,
    FlashSaleUpdate,
    ManagedFlashSalePage,
    ManagedFlashSaleResponse,
)
from ataba.services.deals.flash_sales import (
    create_flash_sale,
    end_flash_sale,
    list_flash_sales,
    update_flash_sale,
)

blueprint = APIBlueprint("flash_sales", __name__)


@blueprint.get("/admin/cities/<uuid:city_id>/flash-sales")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ManagedDealQuery, location="query", arg_name="query")
@blueprint.output(ManagedFlashSalePage)
def list_city_flash_sales(city_id: UUID, query: ManagedDealQuery) -> ManagedFlashSalePage:
    return list_flash_sales(city_id, query)


@blueprint.post("/admin/cities/<uuid:city_id>/flash-sales")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(FlashSaleInput, arg_name="sale_input")
@blueprint.output(ManagedFlashSaleResponse, status_code=201)
def create_city_flash_sale(city_id: UUID, sale_input: FlashSaleInput) -> ManagedFlashSaleResponse:
    return create_flash_sale(get_current_user(), city_id, sale_input)


@blueprint.put("/admin/cities/<uuid:city_id>/flash-sales/<uuid:sale_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(FlashSaleUpdate, arg_name="sale_update")
@blueprint.output(ManagedFlashSaleResponse)
def update_city_flash_sale(
    city_id: UUID, sale_id: UUID, sale_update: FlashSaleUpdate
) -> ManagedFlashSaleResponse:
    return update_flash_sale(get_current_user(), city_id, sale_id, sale_update)


@blueprint.post("/admin/cities/<uuid:city_id>/flash-sales/<uuid:sale_id>/end")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(ManagedFlashSaleResponse)
def end_city_flash_sale(city_id: UUID, sale_id: UUID) -> ManagedFlashSaleResponse:
    return end_flash_sale(get_current_user(), city_id, sale_id)
