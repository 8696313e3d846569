from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, select

from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.core.sweeps import sweep_rows


def sweep_orders(is_due: ColumnElement[bool], handle_order: Callable[[Order], None]) -> None:
    """Pass each unfinished order that meets `is_due` to `handle_order`, locked, in its own transaction.

    An order that is locked elsewhere is left for the next sweep.
    """
    due_orders = select(Order).where(is_due, Order.finished_at.is_(None))

    def lock_and_handle_order(order_id: UUID) -> None:
        statement = due_orders.where(Order.id == order_id).with_for_update(key_share=True, skip_locked=True)
        if order := db_session.scalar(statement):
            handle_order(order)

    sweep_rows(due_orders.with_only_columns(Order.id).order_by(Order.placed_at), lock_and_handle_order)
