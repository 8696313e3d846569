"""Socket.IO events to users' devices. Each socket is in exactly one room, that of its user."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

import socketio

NAMESPACE = "/"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class EventPublisher:
    def __init__(self, client_manager: socketio.Manager) -> None:
        self.client_manager = client_manager

    def publish_event(self, event_name: str, payload: dict[str, Any], user_ids: Collection[UUID]) -> None:
        # Socket.IO treats an empty room list as a broadcast.
        if user_ids:
            rooms = [get_user_room(user_id) for user_id in user_ids]
            self.client_manager.emit(event_name, payload, namespace=NAMESPACE, room=rooms)

    def unsubscribe_user(self, user_id: UUID) -> None:
        """Stop events to every open socket of `user_id`, in all processes, until it authenticates again."""
        self.client_manager.close_room(get_user_room(user_id), namespace=NAMESPACE)
