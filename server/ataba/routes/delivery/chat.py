from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.base import PageQuery
from ataba.schemas.delivery.chat import MessagePage
from ataba.services.delivery.chat import list_messages

blueprint = APIBlueprint("chat", __name__)


@blueprint.get("/orders/<uuid:order_id>/messages")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER, Role.RIDER])
@blueprint.input(PageQuery, location="query", arg_name="page_query")
@blueprint.output(MessagePage)
def list_order_messages(order_id: UUID, page_query: PageQuery) -> MessagePage:
    return list_messages(get_current_user(), order_id, page_query)
