"""SQL conditions that select stores. Their bind parameters are the fields of StoreListQuery."""

import json

from sqlalchemy import (
    ColumnElement,
    Double,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB

from ataba.domain.browse.cuisine_keywords import CUISINE_KEYWORDS
from ataba.domain.enums import ApprovalStatus
from ataba.domain.geo import EARTH_RADIUS_KM
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.services.search.text import build_substring_match, build_text_match, normalize_search_text


def _build_haversine(degrees: SQLColumnExpression[float]) -> ColumnElement[float]:
    return func.power(func.sin(func.radians(degrees) * 0.5), 2, type_=Double)


def _build_distance_km() -> ColumnElement[float]:
    """Return the SQL form of calculate_distance_km, from `lat` and `lng` or else the city center."""
    lat = func.coalesce(bindparam("lat", type_=Double), City.lat)
    lng = func.coalesce(bindparam("lng", type_=Double), City.lng)
    cosine_product = func.cos(func.radians(lat)) * func.cos(func.radians(Store.lat))
    haversine = _build_haversine(Store.lat - lat) + cosine_product * _build_haversine(Store.lng - lng)
    return 2 * EARTH_RADIUS_KM * func.asin(func.least(1, func.sqrt(haversine)), type_=Double)


def _build_cuisine_match(query_text: ColumnElement[str]) -> ColumnElement[bool]:
    keywords_by_cuisine = literal(json.dumps(CUISINE_KEYWORDS)).cast(JSONB)
    cuisines = func.jsonb_each_text(keywords_by_cuisine).table_valued("key", "value")
    matching_cuisines = select(func.array_agg(cuisines.c.key)).where(
        build_text_match(normalize_search_text(cuisines.c.value), query_text)
    )
    return Store.cuisines.bool_op("&&")(matching_cuisines.scalar_subquery())


DISTANCE_KM = _build_distance_km()
# Rounded like Store.rating_avg, so a store that shows 4.5 passes a minimum of 4.5.
RATING = func.round(Store.rating_sum / func.greatest(Store.rating_count, 1, type_=Store.rating_count.type), 1)

IS_LISTED = and_(Store.city_id == City.id, City.active, Store.status == ApprovalStatus.APPROVED)
DELIVERS_TO_POINT = and_(
    IS_LISTED,
    Store.city_id == bindparam("city_id"),
    or_(bindparam("lat", type_=Double).cast(Double).is_(None), Store.delivery_radius_km >= DISTANCE_KM),
)
MATCHES_FILTERS = and_(
    DELIVERS_TO_POINT,
    or_(bindparam("category", type_=Text).is_(None), Store.type == bindparam("category", type_=Text)),
    or_(
        bindparam("cuisine", type_=Text).is_(None), bindparam("cuisine", type_=Text) == Store.cuisines.any_()
    ),
    or_(bindparam("min_rating", type_=Double) == 0, bindparam("min_rating", type_=Double) <= RATING),
    or_(
        bindparam("max_km", type_=Double).cast(Double).is_(None),
        bindparam("max_km", type_=Double) >= DISTANCE_KM,
    ),
)

QUERY_TEXT = bindparam("q", type_=Text)
MATCHES_CUISINE_TEXT = _build_cuisine_match(QUERY_TEXT)
MATCHES_TEXT = or_(MATCHES_CUISINE_TEXT, build_text_match(Store.search_text, QUERY_TEXT))
IS_CLOSE_MATCH = or_(build_substring_match(Store.search_text, QUERY_TEXT), MATCHES_CUISINE_TEXT).is_(True)
