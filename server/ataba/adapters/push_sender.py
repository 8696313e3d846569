from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Deliver a notification to the devices of `user_id`. An exception drops the notification."""
