from uuid import UUID

from sqlalchemy import bindparam, delete, select

from ataba.domain.errors import validate_below_limit
from ataba.models.accounts.user import User
from ataba.models.browse.favorite import Favorite
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.base import MAX_PAGE_SIZE
from ataba.schemas.catalog.stores import OptionalPointQuery, StorePage
from ataba.services.accounts.users import (
    lock_user,
)
from ataba.services.browse.store_responses import (
    SELECT_STORE_VERSIONS,
    build_store_responses,
    fetch_cached_stores,
)
from ataba.services.browse.stores import get_store_response
from ataba.services.core.transactions import commit_transaction
from ataba.services.search.stores import IS_LISTED

# All favorites fit in one page, from which the app marks every store that it shows.
MAX_FAVORITE_COUNT = MAX_PAGE_SIZE

IS_LISTED_FAVORITE = IS_LISTED & (Favorite.store_id == Store.id) & (Favorite.user_id == bindparam("user_id"))
SELECT_FAVORITE_STORES = SELECT_STORE_VERSIONS.where(IS_LISTED_FAVORITE).order_by(Favorite.created_at.desc())


def list_favorite_stores(user: User, query: OptionalPointQuery) -> StorePage:
    stores = fetch_cached_stores(SELECT_FAVORITE_STORES, {"user_id": user.id})
    return StorePage(items=build_store_responses(stores, query))


def list_favorite_store_ids(user: User) -> set[UUID]:
    return set(db_session.scalars(select(Store.id).where(IS_LISTED_FAVORITE), {"user_id": user.id}))


def add_favorite(user: User, store_id: UUID) -> None:
    get_store_response(store_id, OptionalPointQuery())
    lock_user(user)
    store_ids = list_favorite_store_ids(user)
    if store_id in store_ids:
        return
    validate_below_limit(len(store_ids), MAX_FAVORITE_COUNT, "favorites per user")
    db_session.merge(Favorite(user_id=user.id, store_id=store_id))
    commit_transaction()


def remove_favorite(user: User, store_id: UUID) -> None:
    db_session.execute(delete(Favorite).filter_by(user_id=user.id, store_id=store_id))
    commit_transaction()
