from flask import session
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from ataba.adapters.events import get_user_room
from ataba.domain.errors import ReasonCode
from ataba.services.accounts.sessions import decode_session_id, find_session_user


def authenticate_socket(auth: object = None) -> None:
    """Admit a client whose `auth` is `{token}` with a valid session token, and subscribe it to its events."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = decode_session_id(token) if isinstance(token, str) and token.isascii() else None
    user = find_session_user(session_id)
    if user is None:
        raise SocketRefusedError(ReasonCode.UNAUTHORIZED)
    session["session_id"] = session_id
    join_room(get_user_room(user.id))


def register_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("connect", authenticate_socket)
