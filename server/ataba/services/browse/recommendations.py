"""Recommended stores, and the periodic refresh of the statistics behind them."""

from uuid import UUID

from sqlalchemy import Text, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.browse.recommendations import (
    MAX_HISTORY_ORDER_COUNT,
    MAX_STATISTICS_ORDER_COUNT,
    Candidate,
    CustomerProfile,
    calculate_order_statistics,
    rank_stores,
)
from ataba.domain.enums import OrderStatus
from ataba.models.accounts.user import User
from ataba.models.browse.store_statistics import StoreStatistics
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.schemas.catalog.recommendations import RecommendedStore, RecommendedStorePage
from ataba.schemas.catalog.stores import CityPointQuery
from ataba.services.browse.favorites import list_favorite_store_ids
from ataba.services.browse.popular_items import rank_popular_items
from ataba.services.browse.stores import fetch_store_responses
from ataba.services.cities import list_active_cities
from ataba.services.core.transactions import commit_transaction, enqueue_after_commit
from ataba.services.search.stores import DELIVERS_TO_POINT, DISTANCE_KM

RECOMMENDATION_COUNT = 20
REFRESH_CITY_STATISTICS_TASK = "browse.refresh_city_statistics"

IS_DELIVERED_BY_STORE = (Order.status == OrderStatus.DELIVERED) & Order.store_id.is_not(None)
SELECT_CANDIDATES = (
    select(
        Store.id.cast(Text),
        Store.cuisines,
        Store.rating_sum,
        Store.rating_count,
        func.coalesce(StoreStatistics.popularity, 0),
    )
    .outerjoin_from(Store, StoreStatistics)
    .where(DELIVERS_TO_POINT)
    .order_by(DISTANCE_KM, Store.id)
)


def list_recommended_stores(user: User | None, query: CityPointQuery) -> RecommendedStorePage:
    """Return the best stores for `user`, or for a guest, with the open ones first."""
    candidates = [Candidate(*row) for row in db_session.execute(SELECT_CANDIDATES, query.model_dump())]
    profile = CustomerProfile() if user is None else _load_profile(user)
    ranking = rank_stores(candidates, profile, _load_similarities(profile), RECOMMENDATION_COUNT)
    recommendations = {UUID(recommendation.store_id): recommendation for recommendation in ranking}
    stores = fetch_store_responses(recommendations.keys(), query)
    recommended_stores = [
        RecommendedStore(
            **vars(stores[store_id]),
            reason=recommendation.reason,
            order_count=recommendation.order_count,
            preferred_cuisine=recommendation.preferred_cuisine,
        )
        for store_id, recommendation in recommendations.items()
        if store_id in stores
    ]
    return RecommendedStorePage(items=sorted(recommended_stores, key=lambda store: not store.open))


def enqueue_statistics_refreshes() -> None:
    for city in list_active_cities():
        enqueue_after_commit(REFRESH_CITY_STATISTICS_TASK, str(city.id))
    commit_transaction()


def refresh_city_statistics(city_id: UUID) -> None:
    """Replace the StoreStatistics of the city's stores, from its most recent delivered orders."""
    orders = db_session.execute(
        select(Order.customer_id.cast(Text), Order.store_id.cast(Text))
        .where(Order.city_id == city_id, IS_DELIVERED_BY_STORE)
        .order_by(Order.created_at.desc())
        .limit(MAX_STATISTICS_ORDER_COUNT)
    ).all()
    popular_item_ids = rank_popular_items(city_id)
    rows = [
        {
            "store_id": UUID(store_id),
            "popular_item_ids": popular_item_ids.get(UUID(store_id), []),
            **statistics._asdict(),
        }
        for store_id, statistics in calculate_order_statistics(orders).items()
    ]
    city_store_ids = select(Store.id).filter_by(city_id=city_id)
    db_session.execute(delete(StoreStatistics).where(StoreStatistics.store_id.in_(city_store_ids)))
    if rows:
        # A conflict means that a concurrent run has just written the same statistics.
        db_session.execute(insert(StoreStatistics).on_conflict_do_nothing(), rows)
    commit_transaction()


def _load_profile(user: User) -> CustomerProfile:
    ordered_store_ids = db_session.scalars(
        select(Order.store_id.cast(Text))
        .where(Order.customer_id == user.id, IS_DELIVERED_BY_STORE)
        .order_by(Order.created_at.desc())
        .limit(MAX_HISTORY_ORDER_COUNT)
    ).all()
    favorite_store_ids = {str(store_id) for store_id in list_favorite_store_ids(user)}
    return CustomerProfile(ordered_store_ids, favorite_store_ids, user.preferred_cuisines)


def _load_similarities(profile: CustomerProfile) -> dict[str, dict[str, float]]:
    store_ids = {UUID(store_id) for store_id in [*profile.ordered_store_ids, *profile.favorite_store_ids]}
    statement = select(StoreStatistics).where(StoreStatistics.store_id.in_(store_ids))
    return {str(row.store_id): row.similarities for row in db_session.scalars(statement)}
