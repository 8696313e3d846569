from collections.abc import Callable

import structlog
from sqlalchemy import ColumnElement, select

from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.core.transactions import commit_transaction, roll_back_transaction

logger = structlog.get_logger()


def sweep_orders(is_due: ColumnElement[bool], handle_order: Callable[[Order], None]) -> None:
    """Pass each unfinished order that meets `is_due` to `handle_order`, locked, in its own transaction.

    An order that is locked elsewhere or whose handling fails is left for the next sweep.
    """
    conditions = (is_due, Order.finished_at.is_(None), Order.confirmed_at.is_not(None))
    for order_id in db_session.scalars(select(Order.id).where(*conditions).order_by(Order.placed_at)).all():
        statement = select(Order).where(Order.id == order_id, *conditions)
        try:
            order = db_session.scalar(statement.with_for_update(key_share=True, skip_locked=True))
            if order is not None:
                handle_order(order)
            commit_transaction()
        except Exception:
            roll_back_transaction()
            logger.exception("order_sweep_failed", order_id=str(order_id))
