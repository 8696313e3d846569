from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

SECURITY_HEADERS = [
    ("Strict-Transport-Security", "max-age=31536000; includeSubDomains"),
    ("X-Content-Type-Options", "nosniff"),
    ("Content-Security-Policy", "script-src 'none'; object-src 'none'; frame-ancestors 'none'"),
    ("Referrer-Policy", "no-referrer"),
]


class SecurityHeadersMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        def start_secured_response(status: str, headers: list[tuple[str, str]], exc_info: Any = None) -> Any:
            cache_headers = [] if "Cache-Control" in dict(headers) else [("Cache-Control", "no-store")]
            return start_response(status, [*headers, *SECURITY_HEADERS, *cache_headers], exc_info)

        return self.wsgi_app(environ, start_secured_response)
