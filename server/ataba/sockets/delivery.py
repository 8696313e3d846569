from flask_socketio import SocketIO

from ataba.domain.enums import Role
from ataba.middleware.socket_events import register_event
from ataba.schemas.delivery.chat import MessageInput, ReadInput
from ataba.schemas.delivery.locations import LocationReport
from ataba.services.delivery.chat import mark_messages_read, send_message
from ataba.services.delivery.locations import record_location

CHAT_ROLES = (Role.CUSTOMER, Role.RIDER)


def register_handlers(socket_server: SocketIO) -> None:
    register_event(socket_server, "rider.location", LocationReport, record_location, roles=[Role.RIDER])
    register_event(socket_server, "chat.send", MessageInput, send_message, roles=CHAT_ROLES)
    register_event(socket_server, "chat.read", ReadInput, mark_messages_read, roles=CHAT_ROLES)
