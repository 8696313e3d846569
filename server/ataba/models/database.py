"""The engines, and the session of the current request or task."""

from collections.abc import Mapping
from contextvars import ContextVar
from typing import Any, Self, cast

import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.orm import Session, scoped_session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
# Shorter than the app waits for a socket acknowledgement, after which it sends the event again over HTTP.
POOL_TIMEOUT_SECONDS = 6
SESSION_SETTINGS = {
    "timezone": "UTC",
    "lock_timeout": "10s",
    # Compiling a statement or starting a parallel worker takes longer than the statements themselves.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 assumes spinning disks, and makes the planner read all cities' rows to join one city's.
    "random_page_cost": "1.1",
}

_read_only_engine: ContextVar[Engine | None] = ContextVar("read_only_engine", default=None)


class RepreparingCursor(psycopg.Cursor[Any]):
    """Runs a statement again if a migration has changed its result type since it was prepared."""

    def execute(self, *args: Any, **kwargs: Any) -> Self:
        try:
            return super().execute(*args, **kwargs)
        except psycopg.errors.FeatureNotSupported:
            super().execute("DEALLOCATE ALL")
            return super().execute(*args, **kwargs)


class RoutingSession(Session):
    def get_bind(self, *_args: Any, **_kwargs: Any) -> Engine:
        return get_engine()


# Objects keep their values after a commit, so building a response issues no further SQL.
db_session = scoped_session(sessionmaker(class_=RoutingSession, expire_on_commit=False))


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    database_url: str,
    pool_size: int = 5,
    session_settings: Mapping[str, str] = SESSION_SETTINGS,
    cursor_class: type[psycopg.Cursor[Any]] = psycopg.Cursor,
    **engine_options: Any,
) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold personal data and would otherwise appear in logged exceptions.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "cursor_factory": cursor_class,
            "options": " ".join(f"-c {name}={value}" for name, value in session_settings.items()),
        },
        **engine_options,
    )
    event.listen(engine, "checkout", _reject_closed_connection)
    return engine


def create_read_only_engine(database_url: str, pool_size: int) -> Engine:
    """Return an engine that refuses writes and opens no transaction.

    At READ COMMITTED each statement has its own snapshot anyway. This saves BEGIN and ROLLBACK, and keeps the
    prepared statements that psycopg drops on a rollback.
    """
    session_settings = {**SESSION_SETTINGS, "default_transaction_read_only": "on"}
    return create_database_engine(
        database_url,
        pool_size,
        session_settings,
        RepreparingCursor,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )


def use_read_only_engine(engine: Engine) -> None:
    """Run the current request's statements on `engine`, until close_session."""
    _read_only_engine.set(engine)


def is_read_only() -> bool:
    return _read_only_engine.get() is not None


def get_engine() -> Engine:
    """Return the engine of `db_session` without creating a session."""
    return _read_only_engine.get() or cast(Engine, db_session.session_factory.kw["bind"])


def close_session() -> None:
    """End the session of a request or task. Its work is done, so a connection lost since then is no error."""
    _read_only_engine.set(None)
    try:
        db_session.remove()
    except OperationalError:
        db_session.registry.clear()


def _reject_closed_connection(connection: psycopg.Connection, *_pool_arguments: object) -> None:
    """Have the pool replace a connection that PostgreSQL closed. Unlike pool_pre_ping, it sends nothing."""
    try:
        # The first read takes PostgreSQL's shutdown message, and the second finds the EOF. Neither blocks.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise DisconnectionError from error
