from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.admin.cities import (
    AdminCityPage,
    AdminCityResponse,
    CityActivation,
    CityInput,
    CountryOptionPage,
)
from ataba.services.admin.cities import create_city, list_admin_cities, set_city_active, update_city
from ataba.services.admin.countries import list_countries

blueprint = APIBlueprint("admin_cities", __name__, url_prefix="/admin")


@blueprint.get("/countries")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(CountryOptionPage)
def list_country_options() -> CountryOptionPage:
    return CountryOptionPage(items=list_countries())


@blueprint.get("/cities")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(AdminCityPage)
def list_all_cities() -> AdminCityPage:
    return AdminCityPage(items=list_admin_cities())


@blueprint.post("/cities")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CityInput, arg_name="city_input")
@blueprint.output(AdminCityResponse, status_code=201)
def add_city(city_input: CityInput) -> AdminCityResponse:
    return create_city(get_current_user(), city_input)


@blueprint.put("/cities/<uuid:city_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CityInput, arg_name="city_input")
@blueprint.output(AdminCityResponse)
def replace_city(city_id: UUID, city_input: CityInput) -> AdminCityResponse:
    return update_city(get_current_user(), city_id, city_input)


@blueprint.put("/cities/<uuid:city_id>/activation")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(CityActivation, arg_name="activation")
@blueprint.output(AdminCityResponse)
def update_city_activation(city_id: UUID, activation: CityActivation) -> AdminCityResponse:
    return set_city_active(get_current_user(), city_id, activation.active)
