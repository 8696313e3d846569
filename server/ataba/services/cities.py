"""Which city serves a point."""

from collections.abc import Sequence

from sqlalchemy import select

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.geo import Point, calculate_distance_km
from ataba.models.city import City
from ataba.models.database import db_session


def list_active_cities() -> Sequence[City]:
    return db_session.scalars(select(City).where(City.active).order_by(City.created_at, City.name_en)).all()


def match_city(point: Point) -> City:
    """Return the nearest active city whose service radius contains `point`."""
    serving_cities = [city for city in list_active_cities() if city.contains_point(point)]
    if not serving_cities:
        raise RefusalError(ReasonCode.CITY_NOT_SERVED, "lat and lng are outside every active city's radius")
    return min(serving_cities, key=lambda city: calculate_distance_km(city.center, point))
