from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.base import PageQuery
from ataba.schemas.orders.reviews import OwnReviewResponse, ReviewCreation, ReviewUpdate, StoreReviewPage
from ataba.services.reviews.listing import list_visible_reviews
from ataba.services.reviews.writing import create_review, update_review

blueprint = APIBlueprint("reviews", __name__)


@blueprint.post("/reviews")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(ReviewCreation, arg_name="creation")
@blueprint.output(OwnReviewResponse, status_code=HTTPStatus.CREATED.value)
def submit_review(creation: ReviewCreation) -> OwnReviewResponse:
    return OwnReviewResponse.model_validate(create_review(creation, get_current_user()))


@blueprint.put("/reviews/<uuid:review_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(ReviewUpdate, arg_name="content")
@blueprint.output(OwnReviewResponse)
def edit_review(review_id: UUID, content: ReviewUpdate) -> OwnReviewResponse:
    return OwnReviewResponse.model_validate(update_review(review_id, content, get_current_user()))


@blueprint.get("/stores/<uuid:store_id>/reviews")
@blueprint.input(PageQuery, location="query", arg_name="page_query")
@blueprint.output(StoreReviewPage)
def list_store_reviews(store_id: UUID, page_query: PageQuery) -> StoreReviewPage:
    return list_visible_reviews(store_id, page_query)
