from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.admin.reviews import AdminReviewPage, AdminReviewQuery, ReviewVisibility
from ataba.services.admin.reviews import list_reviews, update_review_visibility

blueprint = APIBlueprint("admin_reviews", __name__, url_prefix="/admin")


@blueprint.get("/reviews")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(AdminReviewQuery, location="query", arg_name="query")
@blueprint.output(AdminReviewPage)
def list_all_reviews(query: AdminReviewQuery) -> AdminReviewPage:
    return list_reviews(query)


@blueprint.put("/reviews/<uuid:review_id>/visibility")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ReviewVisibility, arg_name="visibility")
@blueprint.output({}, status_code=204)
def set_review_visibility(review_id: UUID, visibility: ReviewVisibility) -> str:
    update_review_visibility(get_current_user(), review_id, visibility.is_hidden)
    return ""
