"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///ataba_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def build_database_url(database_name: str, server_url: str = DATABASE_URL) -> str:
    """Return the URL of `database_name` on the PostgreSQL server of `server_url`."""
    url = make_url(server_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def create_database(database_url: str) -> None:
    """Create the database if it does not exist."""
    database_name = str(make_url(database_url).database)
    with psycopg.connect(build_database_url("postgres", database_url), autocommit=True) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
            connection.execute(statement.format(sql.Identifier(database_name), _find_utf8_locale(connection)))


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with psycopg.connect(build_database_url("postgres", database_url), autocommit=True) as connection:
        connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(database_name))
        )


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_url = build_database_url(f"{name_prefix}_{uuid4().hex[:12]}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _find_utf8_locale(connection: psycopg.Connection) -> str:
    """Return a UTF-8 locale of the server's operating system; Linux and macOS have different ones."""
    row = connection.execute(
        "SELECT collctype FROM pg_collation WHERE collctype ~* '^(C|en_US)\\.utf-?8$' "
        "ORDER BY lower(collctype)"
    ).fetchone()
    if row is None:
        raise RuntimeError("the PostgreSQL server has neither the C.UTF-8 nor the en_US.UTF-8 locale")
    return str(row[0])
