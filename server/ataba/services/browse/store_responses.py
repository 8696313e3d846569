"""Store responses, cached in each process and checked against the database on every request."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from cachetools import FIFOCache
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, Text, bindparam, exists, func, literal_column, select
from sqlalchemy.orm import contains_eager

from ataba.domain.catalog.hours import get_open_state
from ataba.domain.clock import get_current_time
from ataba.domain.geo import Point, calculate_distance_km, calculate_travel_minutes
from ataba.domain.money import format_money
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from ataba.schemas.catalog.stores import OptionalPointQuery, StoreDeal, StoreResponse
from ataba.services.browse.json_fragments import merge_json_objects
from ataba.services.core.raw_rows import fetch_raw_rows
from ataba.services.deals.live_deals import (
    DISCOUNTS_AVAILABLE_ITEM,
    build_live_coupon_condition,
    build_live_flash_sale_condition,
)
from ataba.services.photos.urls import build_photo_url

MAX_CACHED_STORE_COUNT = 5000
# An open state looks only a week ahead, so one that foresees no change is still recomputed.
MAX_CACHE_AGE = timedelta(days=1)
POINT_FIELDS = {"distance_km", "eta_minutes", "delivers_to_point"}

NOW = bindparam("now", type_=Coupon.starts_at.type)
IS_LIVE_STORE_COUPON = (Coupon.store_id == Store.id) & build_live_coupon_condition(NOW)
HAS_FLASH_SALE = exists().where(
    FlashSale.store_id == Store.id, build_live_flash_sale_condition(NOW), DISCOUNTS_AVAILABLE_ITEM
)

# PostgreSQL's xmin changes with every update of a row, so no writer has to invalidate the cache.
STORE_VERSION: ColumnElement[str] = func.concat_ws(
    " ",
    literal_column("stores.xmin"),
    literal_column("cities.xmin"),
    HAS_FLASH_SALE,
    select(func.array_agg(func.concat(Coupon.id, literal_column("coupons.xmin"))))
    .where(IS_LIVE_STORE_COUPON)
    .correlate(Store)
    .scalar_subquery(),
    type_=Text,
)
# Add a condition that includes IS_LISTED, and an order, then pass it to fetch_cached_stores.
SELECT_STORE_VERSIONS = select(Store.id.cast(Text), STORE_VERSION)

SELECT_STORES_WITH_DEALS = (
    select(Store, STORE_VERSION, HAS_FLASH_SALE, Coupon)
    .join(Store.city)
    .outerjoin(Coupon, IS_LIVE_STORE_COUPON)
    .where(Store.id.in_(bindparam("store_ids")))
    .order_by(Coupon.code.is_not(None), Coupon.percent.desc().nulls_last(), Coupon.fixed.desc(), Coupon.id)
    .options(contains_eager(Store.city))
)


class CachedStore(NamedTuple):
    """`response` describes the store from its own location. `shared_json` is it without POINT_FIELDS."""

    version: str
    valid_from: datetime
    valid_until: datetime
    location: Point
    city_center: Point
    response: StoreResponse
    shared_json: bytes


# Keyed by the id as text, which is several times faster to read and to hash than a UUID.
_cached_stores: FIFOCache[str, CachedStore] = FIFOCache(MAX_CACHED_STORE_COUNT)


def fetch_cached_stores(statement: Select[str, str], parameters: dict[str, Any]) -> list[CachedStore]:
    """Return the stores that `statement` selects, in its order, and reload those that have changed."""
    now = get_current_time()
    stores: dict[str, CachedStore | None] = {}
    for store_id, version in fetch_raw_rows(statement, {**parameters, "now": now}):
        store = _cached_stores.get(store_id)
        is_current = store and store.version == version and store.valid_from <= now < store.valid_until
        stores[store_id] = store if is_current else None
    if stale_ids := [UUID(store_id) for store_id, store in stores.items() if store is None]:
        loaded_stores = _load_stores(stale_ids, now)
        _cached_stores.update(loaded_stores)
        stores.update(loaded_stores)
    return [store for store in stores.values() if store]


def serialize_stores(stores: Sequence[CachedStore], query: OptionalPointQuery) -> list[bytes]:
    """Return each StoreResponse as JSON, with the distance and time to the point of `query`."""
    point = None if query.lat is None or query.lng is None else Point(query.lat, query.lng)
    return [_serialize_store(store, point or store.city_center) for store in stores]


def build_store_responses(stores: Sequence[CachedStore], query: OptionalPointQuery) -> list[StoreResponse]:
    return [StoreResponse.model_validate_json(store_json) for store_json in serialize_stores(stores, query)]


def _serialize_store(store: CachedStore, point: Point) -> bytes:
    distance_km = calculate_distance_km(store.location, point)
    point_fields = {
        "distanceKm": round(distance_km, 2),
        "etaMinutes": store.response.prep_minutes + calculate_travel_minutes(distance_km),
        "deliversToPoint": distance_km <= store.response.delivery_radius_km,
    }
    return merge_json_objects(store.shared_json, to_json(point_fields))


def _load_stores(store_ids: Sequence[UUID], now: datetime) -> dict[str, CachedStore]:
    rows = db_session.execute(SELECT_STORES_WITH_DEALS, {"store_ids": store_ids, "now": now})
    coupons_by_store: defaultdict[tuple[Store, str, bool], list[Coupon]] = defaultdict(list)
    for store, version, has_flash_sale, coupon in rows:
        coupons_by_store[store, version, has_flash_sale].extend([coupon] if coupon else [])
    return {
        str(store.id): _build_cached_store(store, version, coupons, has_flash_sale, now)
        for (store, version, has_flash_sale), coupons in coupons_by_store.items()
    }


def _build_cached_store(
    store: Store, version: str, coupons: Sequence[Coupon], has_flash_sale: bool, now: datetime
) -> CachedStore:
    currency = store.city.currency
    is_open, changes_at = get_open_state(store.schedule, now)
    prep_minutes = store.get_prep_minutes(now)
    response = StoreResponse(
        id=store.id,
        city_id=store.city_id,
        type=store.type,
        name_en=store.name_en,
        name_ar=store.name_ar,
        cuisines=store.cuisines,
        photo_url=build_photo_url(store.photo_id),
        lat=store.lat,
        lng=store.lng,
        rating_avg=store.rating_avg,
        rating_count=store.rating_count,
        currency=currency,
        time_zone=store.city.time_zone,
        delivery_fee=format_money(store.delivery_fee, currency),
        min_order=format_money(store.min_order, currency),
        prep_minutes=prep_minutes,
        open=is_open,
        opens_at=None if is_open else changes_at,
        closes_at=changes_at if is_open else None,
        deals=[_build_store_deal(coupon, currency) for coupon in coupons],
        has_flash_sale=has_flash_sale,
        delivery_radius_km=store.delivery_radius_km,
        distance_km=0,
        eta_minutes=prep_minutes,
        delivers_to_point=True,
    )
    change_times = [changes_at, store.busy_until, now + MAX_CACHE_AGE]
    valid_until = min(instant for instant in change_times if instant and instant > now)
    shared_json = to_json(response, exclude=POINT_FIELDS)
    return CachedStore(version, now, valid_until, store.location, store.city.center, response, shared_json)


def _build_store_deal(coupon: Coupon, currency: str) -> StoreDeal:
    return StoreDeal(
        id=coupon.id,
        code=coupon.code,
        title_en=coupon.title_en,
        title_ar=coupon.title_ar,
        percent=coupon.percent,
        fixed=None if coupon.fixed is None else format_money(coupon.fixed, currency),
        min_subtotal=format_money(coupon.min_subtotal, currency),
    )
