"""The store list and the store page."""

from collections.abc import Collection
from functools import cache, lru_cache
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Select, Uuid, any_, bindparam, func, select

from ataba.domain.clock import get_current_date
from ataba.domain.errors import NotFoundError
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.catalog.stores import (
    OptionalPointQuery,
    StoreDetailResponse,
    StoreListQuery,
    StoreResponse,
    StoreSection,
    StoreSort,
)
from ataba.services.browse.json_fragments import build_page_json
from ataba.services.browse.popular_items import list_popular_item_ids
from ataba.services.browse.store_responses import (
    SELECT_STORE_VERSIONS,
    CachedStore,
    build_store_responses,
    fetch_cached_stores,
    serialize_stores,
)
from ataba.services.core.transactions import get_row
from ataba.services.search.paging import OffsetPage
from ataba.services.search.stores import (
    DISTANCE_KM,
    IS_CLOSE_MATCH,
    IS_LISTED,
    MATCHES_FILTERS,
    MATCHES_TEXT,
    RATING,
)

MAX_CACHED_SECTION_LIST_COUNT = 500
CANDIDATES_PER_OPEN_STORE = 2

SELECT_STORES_BY_ID = SELECT_STORE_VERSIONS.where(
    IS_LISTED, Store.id == any_(bindparam("store_ids", type_=ARRAY(Uuid)))
)


def get_store_page_json(query: StoreListQuery) -> bytes:
    """Return a StorePage as JSON."""
    page = OffsetPage.from_query(query)
    fetch_stores = _fetch_open_stores_first if query.open_first else _fetch_matching_stores
    page_stores, next_cursor = page.slice_rows(fetch_stores(query, page.row_count))
    return build_page_json(serialize_stores(page_stores, query), next_cursor)


def fetch_listed_stores(store_ids: Collection[UUID]) -> list[CachedStore]:
    """Return those of `store_ids` that customers may see: approved stores in an active city."""
    return fetch_cached_stores(SELECT_STORES_BY_ID, {"store_ids": list(store_ids)})


def fetch_store_responses(
    store_ids: Collection[UUID], query: OptionalPointQuery
) -> dict[UUID, StoreResponse]:
    stores = fetch_listed_stores(store_ids)
    return {response.id: response for response in build_store_responses(stores, query)}


def get_store_response(store_id: UUID, query: OptionalPointQuery) -> StoreResponse:
    response = fetch_store_responses([store_id], query).get(store_id)
    if response is None:
        raise NotFoundError("Store", store_id)
    return response


def get_store_details(store_id: UUID, query: OptionalPointQuery) -> StoreDetailResponse:
    response = get_store_response(store_id, query)
    store = get_row(Store, store_id)
    sections = _list_sections(store_id, store.catalog_version)
    local_date = get_current_date(response.time_zone).isoformat()
    return StoreDetailResponse(
        **vars(response),
        address_line=store.address_line,
        phone=store.phone,
        hours=store.hours,
        hours_overrides=[override for override in store.hours_overrides if override["ends_on"] >= local_date],
        sections=sections,
        item_count=sum(section.item_count for section in sections),
        popular_item_ids=list_popular_item_ids(store_id),
    )


def _fetch_matching_stores(query: StoreListQuery, row_count: int | None) -> list[CachedStore]:
    statement = _build_store_list_statement(query.sort, has_text=bool(query.q))
    return fetch_cached_stores(statement, {**query.model_dump(), "row_count": row_count})


def _fetch_open_stores_first(query: StoreListQuery, row_count: int) -> list[CachedStore]:
    """Opening hours are evaluated in Python, so every store is read if too few leading ones are open."""
    candidate_count = row_count * CANDIDATES_PER_OPEN_STORE
    stores = _fetch_matching_stores(query, candidate_count)
    if len(stores) == candidate_count and sum(store.response.open for store in stores) < row_count:
        stores = _fetch_matching_stores(query, row_count=None)
    return sorted(stores, key=lambda store: not store.response.open)


@cache
def _build_store_list_statement(sort: StoreSort, *, has_text: bool) -> Select[str, str]:
    statement = SELECT_STORE_VERSIONS.where(MATCHES_FILTERS)
    if has_text:
        statement = statement.where(MATCHES_TEXT).order_by(IS_CLOSE_MATCH.desc())
    if sort is StoreSort.RATING:
        statement = statement.order_by(RATING.desc(), Store.rating_count.desc())
    return statement.order_by(DISTANCE_KM, Store.id).limit(bindparam("row_count", type_=Integer))


@lru_cache(MAX_CACHED_SECTION_LIST_COUNT)
def _list_sections(store_id: UUID, _catalog_version: int) -> list[StoreSection]:
    """Return the sections that have items. `_catalog_version` is only part of the cache key."""
    statement = (
        select(
            MenuSection.id,
            MenuSection.name_en,
            MenuSection.name_ar,
            MenuSection.sort,
            func.count().label("item_count"),
        )
        .join(Item)
        .where(
            MenuSection.store_id == store_id, MenuSection.archived_at.is_(None), Item.archived_at.is_(None)
        )
        .group_by(MenuSection.id)
        .order_by(MenuSection.sort, MenuSection.id)
    )
    return [StoreSection.model_validate(row) for row in db_session.execute(statement)]
