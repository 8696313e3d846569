from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.checkout.payment_methods import (
    PaymentMethodInput,
    PaymentMethodPage,
    PaymentMethodResponse,
    PaymentSetupInput,
    PaymentSetupResponse,
)
from ataba.services.payments.methods import (
    list_saved_methods,
    remove_payment_method,
    save_payment_method,
    start_payment_setup,
)

blueprint = APIBlueprint("payment_methods", __name__)


@blueprint.get("/payment-methods")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output(PaymentMethodPage)
def list_payment_methods() -> PaymentMethodPage:
    methods = list_saved_methods(get_current_user())
    return PaymentMethodPage(items=[PaymentMethodResponse.model_validate(method) for method in methods])


@blueprint.post("/payment-setups")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(PaymentSetupInput, arg_name="setup_input")
@blueprint.output(PaymentSetupResponse, status_code=201)
def create_payment_setup(setup_input: PaymentSetupInput) -> PaymentSetupResponse:
    return start_payment_setup(get_current_user(), setup_input)


@blueprint.post("/payment-methods")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(PaymentMethodInput, arg_name="method_input")
@blueprint.output(PaymentMethodResponse, status_code=201)
def create_payment_method(method_input: PaymentMethodInput) -> PaymentMethodResponse:
    return PaymentMethodResponse.model_validate(save_payment_method(get_current_user(), method_input))


@blueprint.delete("/payment-methods/<uuid:payment_method_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output({}, status_code=204)
def delete_payment_method(payment_method_id: UUID) -> str:
    remove_payment_method(get_current_user(), payment_method_id)
    return ""
