from collections.abc import Collection
from uuid import UUID

from ataba.domain.orders.transitions import Actor
from ataba.models.orders.order import Order
from ataba.schemas.orders.responses import OrderStatusEvent
from ataba.services.core.transactions import publish_after_commit


def announce_order_change(
    order: Order, extra_user_ids: Collection[UUID] = (), *, actor: Actor | None = None
) -> None:
    """Increment the version of the locked `order`, and publish it to its participants after the commit."""
    order.version += 1
    user_ids = {order.customer_id, *extra_user_ids}
    if order.store is not None:
        user_ids.add(order.store.owner_id)
    if order.rider_id is not None:
        user_ids.add(order.rider_id)
    event = OrderStatusEvent(
        order_id=order.id,
        number=order.number,
        kind=order.kind,
        status=order.status,
        version=order.version,
        actor=actor,
    )
    publish_after_commit("order.status", event, user_ids)
