import logging
from typing import Any

from apiflask import APIFlask
from flask_cors import CORS
from flask_mail import Mail
from flask_socketio import SocketIO
from werkzeug.middleware.proxy_fix import ProxyFix

from ataba.adapters.rate_limiter import RateLimiter
from ataba.adapters.registry import Adapters
from ataba.config import Settings
from ataba.middleware.errors import register_error_handlers
from ataba.middleware.observability import ObservabilityMiddleware
from ataba.middleware.read_only import route_safe_request
from ataba.middleware.request_parsing import ApiRequest
from ataba.middleware.security_headers import SecurityHeadersMiddleware
from ataba.middleware.socket_compression import NoSocketCompressionMiddleware
from ataba.models.database import close_session, create_database_engine, create_read_only_engine, db_session
from ataba.module_loading import import_package_modules
from ataba.openapi import configure_openapi

MAX_JSON_BODY_BYTES = 256 * 1024


def create_api() -> APIFlask:
    """Return the HTTP routes alone, which is all that the OpenAPI document depends on."""
    app = APIFlask(
        "ataba",
        title="Ataba API",
        version="1.0.0",
        docs_path=None,
        spec_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None, which APIFlask does not declare.
    )
    configure_openapi(app)
    import_package_modules("ataba.models")
    for module in import_package_modules("ataba.routes"):
        app.register_blueprint(module.blueprint)
    return app


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = create_api()
    app.request_class = ApiRequest
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.extensions.update(settings=settings, adapters=adapters, rate_limiter=RateLimiter(settings))

    register_database(app, settings)
    Mail(app)
    app.wsgi_app = ObservabilityMiddleware(SecurityHeadersMiddleware(app.wsgi_app))  # type: ignore[method-assign]  # Flask's documented way to add WSGI middleware.
    register_error_handlers(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Content-Disposition"], max_age=3600)
    for module in import_package_modules("ataba.cli"):
        app.cli.add_command(module.run_command)
    register_socket_server(app, adapters)

    proxy_count = settings.trusted_proxy_count
    wsgi_app = NoSocketCompressionMiddleware(app.wsgi_app)
    app.wsgi_app = ProxyFix(wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]  # Flask's documented way to add WSGI middleware.
    return app


def register_database(app: APIFlask, settings: Settings) -> None:
    """Reads have a pool of their own, so a burst of them leaves connections for orders and locations."""
    database_url, pool_size = settings.database_url, settings.database_pool_size
    db_session.configure(bind=create_database_engine(database_url, pool_size))
    app.extensions["read_only_engine"] = create_read_only_engine(database_url, pool_size)
    app.before_request(route_safe_request)
    app.teardown_appcontext(lambda _error: close_session())


def register_socket_server(app: APIFlask, adapters: Adapters) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent",
        "client_manager": adapters.event_publisher.client_manager,
        # Without long polling, several processes need no sticky sessions.
        "transports": ["websocket"],
        # Sockets authenticate with a token and never a cookie, so the Origin header grants nothing.
        "cors_allowed_origins": [],
        "max_http_buffer_size": MAX_JSON_BODY_BYTES,
        # The default loggers add a handler that prints exception messages, which log_config redacts.
        "logger": logging.getLogger("socketio"),
        "engineio_logger": logging.getLogger("engineio"),
    }
    socket_server = SocketIO(app, **options)
    for module in import_package_modules("ataba.sockets"):
        module.register_handlers(socket_server)
