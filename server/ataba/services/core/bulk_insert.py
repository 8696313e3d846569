"""Inserts that bypass the session's unit of work, which costs more CPU time than their SQL."""

from collections.abc import Iterable, Sequence
from functools import cache

from psycopg import sql
from sqlalchemy import Insert, insert

from ataba.models.base import Base
from ataba.models.database import db_session
from ataba.services.core.raw_rows import get_driver_connection


def copy_rows(model: type[Base], column_names: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Insert `rows` with COPY in the current transaction. Column defaults declared in Python do not apply."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with get_driver_connection().cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def insert_objects(model: type[Base], objects: Sequence[Base]) -> None:
    """Insert new `objects` with one statement, and set their defaults and identity columns.

    Relationships are not followed. The objects stay outside the session, so later changes are not saved.
    """
    if not objects:
        return
    column_names = set(model.__table__.columns.keys())
    rows = [
        {name: value for name, value in vars(instance).items() if name in column_names}
        for instance in objects
    ]
    result = db_session.connection().execute(_build_insert(model), rows)
    for instance, generated_values in zip(objects, result.mappings(), strict=True):
        for name in generated_values.keys() - vars(instance).keys():
            setattr(instance, name, generated_values[name])


@cache
def _build_insert(model: type[Base]) -> Insert:
    table = model.metadata.tables[model.__tablename__]
    generated_columns = [column for column in table.columns if column.default or column.identity]
    return insert(table).returning(*generated_columns, sort_by_parameter_order=True)
