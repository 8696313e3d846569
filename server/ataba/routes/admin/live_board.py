from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth
from ataba.schemas.admin.live_board import LiveBoardResponse
from ataba.services.admin.live_board import build_live_board

blueprint = APIBlueprint("admin_live_board", __name__, url_prefix="/admin")


@blueprint.get("/cities/<uuid:city_id>/live-board")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(LiveBoardResponse)
def get_live_board(city_id: UUID) -> LiveBoardResponse:
    return build_live_board(city_id)
