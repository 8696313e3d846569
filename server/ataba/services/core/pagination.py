"""Keyset pagination. A cursor is the sort key of the previous page's last row, as base64 of JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from ataba.domain.errors import FieldError
from ataba.models.database import db_session
from ataba.schemas.base import PageQuery
from ataba.schemas.fields import InstantInput, Text

RowT = TypeVar("RowT")

# A cursor is client input, so its values are limited to what PostgreSQL accepts.
CONSTRAINED_TYPES: dict[type, Any] = {
    str: Text,
    datetime: InstantInput,
    int: Annotated[int, Field(gt=-(2**63), lt=2**63)],
}


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            _get_type_adapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise FieldError("cursor", "cursor must be the nextCursor of a previous page") from error


def fetch_page(
    statement: Select[RowT],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    page_query: PageQuery,
    *,
    descending: bool = False,
) -> tuple[Sequence[RowT], str | None]:
    """Return one page of entities and the next cursor. `sort_columns` must be unique together."""
    if page_query.cursor:
        values = decode_cursor(page_query.cursor, [column.type.python_type for column in sort_columns])
        sort_key, cursor_key = tuple_(*sort_columns), tuple_(*map(literal, values))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db_session.scalars(statement.order_by(*ordering).limit(page_query.limit + 1)).all()
    if len(rows) <= page_query.limit:
        return rows, None
    page_rows = rows[: page_query.limit]
    return page_rows, encode_cursor([getattr(page_rows[-1], column.key) for column in sort_columns])


@cache
def _get_type_adapter(value_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(CONSTRAINED_TYPES.get(value_type, value_type))
