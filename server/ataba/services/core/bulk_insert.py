from collections.abc import Iterable, Sequence
from typing import cast

import psycopg
from psycopg import sql

from ataba.models.base import Base
from ataba.models.database import db_session


def copy_rows(model: type[Base], column_names: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Insert `rows` with COPY in the current transaction. Column defaults declared in Python do not apply."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(psycopg.Connection, db_session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
