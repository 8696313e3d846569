"""Who may see an order."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from ataba.domain.enums import Role
from ataba.domain.errors import NotFoundError
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.orders.responses import ORDER_LOAD_OPTIONS


def build_visibility_condition(viewer: User) -> ColumnElement[bool]:
    is_confirmed = Order.confirmed_at.is_not(None)
    match viewer.role:
        case Role.CUSTOMER:
            return is_confirmed & (Order.customer_id == viewer.id)
        case Role.RIDER:
            return is_confirmed & (Order.rider_id == viewer.id)
        case Role.STORE_OPERATOR:
            owned_store_id = select(Store.id).where(Store.owner_id == viewer.id).correlate(None)
            return is_confirmed & (Order.store_id == owned_store_id.scalar_subquery())
        case Role.ADMIN:
            return is_confirmed


def get_order_for_viewer(order_id: UUID, viewer: User, lock: bool = False) -> Order:
    """Return the order, or raise NotFoundError unless `viewer` takes part in it or is an admin."""
    statement = select(Order).where(Order.id == order_id, build_visibility_condition(viewer))
    if lock:
        # Relationships load afterwards: rows joined to a statement that waited for the lock would be stale.
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    else:
        statement = statement.options(*ORDER_LOAD_OPTIONS)
    order = db_session.scalar(statement)
    if order is None:
        raise NotFoundError("Order", order_id)
    return order
