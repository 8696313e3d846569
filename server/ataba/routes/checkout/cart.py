from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, find_optional_user, get_current_user
from ataba.middleware.read_only import run_read_only
from ataba.schemas.checkout.inputs import CartInput, CouponApplication
from ataba.schemas.checkout.quotes import CartPreviewResponse, QuoteResponse, SlotPage
from ataba.services.checkout.cart_preview import build_cart_preview, build_slot_page, quote_with_coupon
from ataba.services.checkout.quotes import build_quote_response

blueprint = APIBlueprint("cart", __name__)


@blueprint.post("/cart/preview")
@run_read_only
@blueprint.input(CartInput, arg_name="cart_input")
@blueprint.output(CartPreviewResponse)
def preview_cart(cart_input: CartInput) -> CartPreviewResponse:
    user = find_optional_user()
    return build_cart_preview(cart_input, user.id if user else None)


@blueprint.post("/coupons/apply")
@run_read_only
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(CouponApplication, arg_name="application")
@blueprint.output(QuoteResponse)
def apply_coupon(application: CouponApplication) -> QuoteResponse:
    return build_quote_response(quote_with_coupon(application, get_current_user().id))


@blueprint.get("/stores/<uuid:store_id>/slots")
@blueprint.output(SlotPage)
def list_store_slots(store_id: UUID) -> SlotPage:
    return build_slot_page(store_id)
