from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.accounts.addresses import AddressInput, AddressPage, AddressResponse
from ataba.services.accounts.addresses import create_address, delete_address, list_addresses, update_address

blueprint = APIBlueprint("addresses", __name__)


@blueprint.get("/addresses")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output(AddressPage)
def list_own_addresses() -> AddressPage:
    addresses = list_addresses(get_current_user())
    return AddressPage(items=[AddressResponse.model_validate(address) for address in addresses])


@blueprint.post("/addresses")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(AddressInput, arg_name="address_input")
@blueprint.output(AddressResponse, status_code=201)
def create_own_address(address_input: AddressInput) -> AddressResponse:
    return AddressResponse.model_validate(create_address(get_current_user(), address_input))


@blueprint.put("/addresses/<uuid:address_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(AddressInput, arg_name="address_input")
@blueprint.output(AddressResponse)
def update_own_address(address_id: UUID, address_input: AddressInput) -> AddressResponse:
    return AddressResponse.model_validate(update_address(get_current_user(), address_id, address_input))


@blueprint.delete("/addresses/<uuid:address_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.output({}, status_code=204)
def delete_own_address(address_id: UUID) -> str:
    delete_address(get_current_user(), address_id)
    return ""
