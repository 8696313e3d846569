from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.catalog.stores import OptionalPointQuery, StorePage
from ataba.services.browse.favorites import add_favorite, list_favorite_stores, remove_favorite

blueprint = APIBlueprint("favorites", __name__)


@blueprint.get("/favorites")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(OptionalPointQuery, location="query", arg_name="query")
@blueprint.output(StorePage)
def list_favorites(query: OptionalPointQuery) -> StorePage:
    return list_favorite_stores(get_current_user(), query)


@blueprint.put("/favorites/<uuid:store_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output({}, status_code=204)
def save_favorite(store_id: UUID) -> str:
    add_favorite(get_current_user(), store_id)
    return ""


@blueprint.delete("/favorites/<uuid:store_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output({}, status_code=204)
def delete_favorite(store_id: UUID) -> str:
    remove_favorite(get_current_user(), store_id)
    return ""
