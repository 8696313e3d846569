from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.own_store.catalog import ItemInput, OwnItemPage, OwnItemQuery, OwnItemResponse, StockInput
from ataba.services.catalog import items
from ataba.services.catalog.item_list import list_own_items

blueprint = APIBlueprint("own_items", __name__, url_prefix="/my-store")


@blueprint.get("/items")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(OwnItemQuery, location="query", arg_name="item_query")
@blueprint.output(OwnItemPage)
def list_items(item_query: OwnItemQuery) -> OwnItemPage:
    return list_own_items(get_current_user(), item_query)


@blueprint.post("/items")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(ItemInput, arg_name="item_input")
@blueprint.output(OwnItemResponse, status_code=201)
def create_item(item_input: ItemInput) -> OwnItemResponse:
    return items.create_item(get_current_user(), item_input)


@blueprint.put("/items/<uuid:item_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(ItemInput, arg_name="item_input")
@blueprint.output(OwnItemResponse)
def replace_item(item_id: UUID, item_input: ItemInput) -> OwnItemResponse:
    return items.replace_item(get_current_user(), item_id, item_input)


@blueprint.put("/items/<uuid:item_id>/stock")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(StockInput, arg_name="stock")
@blueprint.output(OwnItemResponse)
def set_item_stock(item_id: UUID, stock: StockInput) -> OwnItemResponse:
    return items.set_item_stock(get_current_user(), item_id, stock.in_stock)


@blueprint.delete("/items/<uuid:item_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output({}, status_code=204)
def archive_item(item_id: UUID) -> str:
    items.archive_item(get_current_user(), item_id)
    return ""
