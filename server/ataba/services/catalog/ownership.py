from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from ataba.domain.errors import NotFoundError
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session


def get_owned_store(user: User, *, lock: bool = False) -> Store:
    """Return the store that `user` operates, with its city. `lock` serializes writes to it."""
    statement = select(Store).where(Store.owner_id == user.id).options(joinedload(Store.city, innerjoin=True))
    if lock:
        statement = statement.with_for_update(of=Store, key_share=True).execution_options(
            populate_existing=True
        )
    store = db_session.scalar(statement)
    if store is None:
        raise NotFoundError("Store of user", user.id)
    return store


def lock_catalog(store_id: UUID) -> None:
    """Serialize writes to the store's sections and items until the transaction ends.

    The lock is advisory because an import holds it for seconds, and orders must not wait on the store's row.
    """
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"catalog:{store_id}", 0))))


def lock_owned_catalog(user: User) -> Store:
    store = get_owned_store(user)
    lock_catalog(store.id)
    return store


def mark_catalog_changed(store_id: UUID) -> None:
    """Invalidate the store's cached menus. Call it in every transaction that changes a section or item."""
    db_session.execute(
        update(Store).where(Store.id == store_id).values(catalog_version=Store.catalog_version + 1)
    )
