"""Runs the most frequent SELECTs on the driver. SQLAlchemy's execution would take most of their CPU time."""

from collections.abc import Mapping
from contextlib import closing
from functools import cache
from typing import Any, TypeVarTuple, cast

import psycopg
from sqlalchemy import Select

from ataba.models.database import db_session, get_engine, is_read_only

ColumnTypes = TypeVarTuple("ColumnTypes")


def fetch_raw_rows(
    statement: Select[*ColumnTypes], parameters: Mapping[str, Any]
) -> list[tuple[*ColumnTypes]]:
    """Run `statement` on the session's connection, without a flush.

    `statement` must be a constant, because its SQL is cached. SQLAlchemy's types convert no parameter and no
    column, so an enum column gives a string.
    """
    sql, constants = _compile_statement(statement)
    values = {**constants, **parameters}
    if db_session.registry.has() or not is_read_only():
        return get_driver_connection().execute(sql, values).fetchall()
    # A read-only request that needs no entity saves the cost of a session.
    with closing(get_engine().raw_connection()) as pooled_connection:
        return cast(psycopg.Connection, pooled_connection.driver_connection).execute(sql, values).fetchall()


def get_driver_connection() -> psycopg.Connection:
    """Return the connection of the session's transaction."""
    return cast(psycopg.Connection, db_session.connection().connection.driver_connection)


@cache
def _compile_statement(statement: Select[*tuple[Any, ...]]) -> tuple[bytes, dict[str, Any]]:
    """Return the SQL and the values of the literals in it."""
    compiled = statement.compile(get_engine())
    constants = {name: bind.value for bind, name in compiled.bind_names.items() if not bind.required}
    return compiled.string.encode(), constants
