"""The gunicorn worker class. The master imports this module, so it must import nothing else of the server."""

from contextlib import suppress
from socket import SHUT_RD, socket
from typing import Any

from gunicorn.http.message import Request
from gunicorn.workers.ggevent import GeventWorker


class DrainingWorker(GeventWorker):  # type: ignore[misc]  # gunicorn has no annotations.
    """Closes WebSockets and idle keep-alive connections at shutdown, and waits only for HTTP requests.

    GeventWorker waits for every connection, so each restart would keep the port closed for graceful_timeout.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.open_connections: set[socket] = set()
        self.busy_connections: set[socket] = set()

    def handle(self, listener: socket, client: socket, addr: object) -> None:
        self.open_connections.add(client)
        try:
            super().handle(listener, client, addr)
        finally:
            self.open_connections.discard(client)

    def handle_request(self, listener_name: object, req: Request, sock: socket, addr: object) -> None:
        if "UPGRADE" not in dict(req.headers):
            self.busy_connections.add(sock)
        try:
            super().handle_request(listener_name, req, sock, addr)
        finally:
            self.busy_connections.discard(sock)

    def notify(self) -> None:
        """gunicorn calls this heartbeat every second, during shutdown too."""
        super().notify()
        if not self.alive:
            for connection in self.open_connections - self.busy_connections:
                # On a duplicate, shutdown gives the reader an EOF; on the original, gevent raises in it.
                with suppress(OSError), connection.dup() as duplicate:
                    duplicate.shutdown(SHUT_RD)
