"""Disconnects the sockets of this process whose session has expired or was revoked."""

from uuid import UUID

import structlog
from flask import Flask
from socketio import Server

from ataba.middleware.read_only import start_read_only_access
from ataba.services.accounts.sessions import fetch_session_identities

CHECK_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


class SocketSessionMonitor:
    """A revocation normally arrives at once through Redis, but one sent while Redis is down is lost."""

    def __init__(self, server: Server) -> None:
        self.server = server
        self.session_ids_by_socket: dict[str, UUID] = {}
        self.is_started = False

    def add_socket(self, socket_id: str, session_id: UUID) -> None:
        self.session_ids_by_socket[socket_id] = session_id

    def remove_socket(self, socket_id: str) -> None:
        self.session_ids_by_socket.pop(socket_id, None)

    def start_checks(self, app: Flask) -> None:
        if not self.is_started:
            self.is_started = True
            self.server.start_background_task(self._run_checks, app)

    def disconnect_revoked_sockets(self) -> None:
        # A copy, because sockets connect and disconnect during the query.
        session_ids_by_socket = self.session_ids_by_socket.copy()
        identities = fetch_session_identities(session_ids_by_socket.values())
        for socket_id, session_id in session_ids_by_socket.items():
            if session_id not in identities:
                self.server.disconnect(socket_id, ignore_queue=True)

    def _run_checks(self, app: Flask) -> None:
        while True:
            self.server.sleep(CHECK_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    start_read_only_access()
                    self.disconnect_revoked_sockets()
            except Exception:
                logger.exception("socket_session_check_failed")
