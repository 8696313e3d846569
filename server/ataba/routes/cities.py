from apiflask import APIBlueprint

from ataba.domain.geo import Point
from ataba.schemas.base import PointInput
from ataba.schemas.cities import CityPage, CityResponse
from ataba.services.cities import list_active_cities, match_city

blueprint = APIBlueprint("cities", __name__)


@blueprint.get("/cities")
@blueprint.output(CityPage)
def list_cities() -> CityPage:
    return CityPage(items=[CityResponse.model_validate(city) for city in list_active_cities()])


@blueprint.get("/cities/match")
@blueprint.input(PointInput, location="query", arg_name="point")
@blueprint.output(CityResponse)
def get_matching_city(point: PointInput) -> CityResponse:
    return CityResponse.model_validate(match_city(Point(point.lat, point.lng)))
