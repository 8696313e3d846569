"""The order state machine. One table both enforces transitions and reports them to each viewer."""

from enum import StrEnum, auto

from ataba.domain.enums import OrderKind, OrderStatus
from ataba.domain.errors import ReasonCode, RefusalError


class Actor(StrEnum):
    """A user's role, or SYSTEM for timeouts, scheduled release and rider assignment."""

    CUSTOMER = auto()
    RIDER = auto()
    STORE_OPERATOR = auto()
    ADMIN = auto()
    SYSTEM = auto()


PREPARATION_STATUSES = (OrderStatus.ACCEPTED, OrderStatus.PREPARING)
ABORTED_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)
FINISHED_STATUSES = (OrderStatus.DELIVERED, *ABORTED_STATUSES)

_PLATFORM = {Actor.ADMIN, Actor.SYSTEM}

TRANSITIONS: dict[OrderKind, dict[OrderStatus, dict[OrderStatus, set[Actor]]]] = {
    OrderKind.GOODS: {
        OrderStatus.SCHEDULED: {
            OrderStatus.PLACED: {Actor.SYSTEM},
            OrderStatus.CANCELLED: {Actor.CUSTOMER, Actor.STORE_OPERATOR, *_PLATFORM},
        },
        OrderStatus.PLACED: {
            OrderStatus.ACCEPTED: {Actor.STORE_OPERATOR},
            OrderStatus.REJECTED: {Actor.STORE_OPERATOR, Actor.SYSTEM},
            OrderStatus.CANCELLED: {Actor.CUSTOMER, Actor.STORE_OPERATOR, *_PLATFORM},
        },
        OrderStatus.ACCEPTED: {
            OrderStatus.PREPARING: {Actor.STORE_OPERATOR},
            OrderStatus.CANCELLED: {Actor.STORE_OPERATOR, *_PLATFORM},
        },
        OrderStatus.PREPARING: {
            OrderStatus.READY: {Actor.STORE_OPERATOR},
            OrderStatus.CANCELLED: {Actor.STORE_OPERATOR, *_PLATFORM},
        },
        OrderStatus.READY: {OrderStatus.PICKED_UP: {Actor.RIDER}, OrderStatus.CANCELLED: _PLATFORM},
        OrderStatus.PICKED_UP: {OrderStatus.DELIVERED: {Actor.RIDER}, OrderStatus.CANCELLED: {Actor.ADMIN}},
    },
    OrderKind.PARCEL: {
        # A parcel becomes accepted when a rider accepts its offer, and placed again when that rider leaves.
        OrderStatus.PLACED: {
            OrderStatus.ACCEPTED: {Actor.SYSTEM},
            OrderStatus.CANCELLED: {Actor.CUSTOMER, *_PLATFORM},
        },
        OrderStatus.ACCEPTED: {
            OrderStatus.PICKED_UP: {Actor.RIDER},
            OrderStatus.PLACED: {Actor.SYSTEM},
            OrderStatus.CANCELLED: _PLATFORM,
        },
        OrderStatus.PICKED_UP: {OrderStatus.DELIVERED: {Actor.RIDER}, OrderStatus.CANCELLED: {Actor.ADMIN}},
    },
}


def list_allowed_transitions(kind: OrderKind, status: OrderStatus, actor: Actor) -> list[OrderStatus]:
    return [target for target, actors in TRANSITIONS[kind].get(status, {}).items() if actor in actors]


def validate_transition(
    kind: OrderKind, status: OrderStatus, target_status: OrderStatus, actor: Actor
) -> None:
    if target_status not in list_allowed_transitions(kind, status, actor):
        raise RefusalError(
            ReasonCode.INVALID_TRANSITION,
            f"{actor} cannot move a {kind} order from {status} to {target_status}",
            {"status": status},
        )
