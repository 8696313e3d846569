from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from ataba.middleware.authentication import find_optional_user
from ataba.schemas.catalog.items import (
    ItemPage,
    ItemResponse,
    ItemSearchPage,
    ItemSearchQuery,
    StoreItemsQuery,
)
from ataba.schemas.catalog.recommendations import RecommendedStorePage
from ataba.schemas.catalog.stores import (
    CityPointQuery,
    OptionalPointQuery,
    StoreDetailResponse,
    StoreListQuery,
    StorePage,
)
from ataba.services.browse.item_search import get_search_page_json
from ataba.services.browse.menus import get_item_page_json, get_store_item
from ataba.services.browse.recommendations import list_recommended_stores
from ataba.services.browse.stores import get_store_details, get_store_page_json

blueprint = APIBlueprint("stores", __name__)


def build_json_response(body: bytes) -> Response:
    """Send serialized JSON as it is. APIFlask would convert a model to a dict and serialize that."""
    return Response(body, content_type="application/json")


@blueprint.get("/stores")
@blueprint.input(StoreListQuery, location="query", arg_name="query")
@blueprint.output(StorePage)
def get_stores(query: StoreListQuery) -> Response:
    """With `lat` and `lng`, only the stores that deliver to that point are listed."""
    return build_json_response(get_store_page_json(query))


@blueprint.get("/stores/<uuid:store_id>")
@blueprint.input(OptionalPointQuery, location="query", arg_name="query")
@blueprint.output(StoreDetailResponse)
def get_store(store_id: UUID, query: OptionalPointQuery) -> StoreDetailResponse:
    return get_store_details(store_id, query)


@blueprint.get("/stores/<uuid:store_id>/items")
@blueprint.input(StoreItemsQuery, location="query", arg_name="query")
@blueprint.output(ItemPage)
def get_items(store_id: UUID, query: StoreItemsQuery) -> Response:
    return build_json_response(get_item_page_json(store_id, query))


@blueprint.get("/stores/<uuid:store_id>/items/<uuid:item_id>")
@blueprint.output(ItemResponse)
def get_item(store_id: UUID, item_id: UUID) -> ItemResponse:
    return get_store_item(store_id, item_id)


@blueprint.get("/items")
@blueprint.input(ItemSearchQuery, location="query", arg_name="query")
@blueprint.output(ItemSearchPage)
def search_items(query: ItemSearchQuery) -> Response:
    """Search the in-stock items of every store that passes the filters."""
    return build_json_response(get_search_page_json(query))


@blueprint.get("/recommendations")
@blueprint.input(CityPointQuery, location="query", arg_name="query")
@blueprint.output(RecommendedStorePage)
def get_recommendations(query: CityPointQuery) -> RecommendedStorePage:
    """A bearer token is optional, and makes the ranking personal."""
    return list_recommended_stores(find_optional_user(), query)
