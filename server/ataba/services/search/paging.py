"""Pagination of lists that are ranked for each request, and so have no stored sort key."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self, TypeVar

from ataba.domain.errors import FieldError
from ataba.schemas.base import PageQuery
from ataba.services.core.pagination import decode_cursor, encode_cursor

MAX_OFFSET = 100_000

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class OffsetPage:
    start: int
    end: int

    @classmethod
    def from_query(cls, page_query: PageQuery) -> Self:
        (offset,) = decode_cursor(page_query.cursor, [int]) if page_query.cursor else [0]
        if not 0 <= offset <= MAX_OFFSET:
            raise FieldError("cursor", f"cursor offset must be between 0 and {MAX_OFFSET}, got {offset}")
        return cls(offset, offset + page_query.limit)

    @property
    def row_count(self) -> int:
        """How many leading rows slice_rows needs: one past the page shows that another page follows."""
        return self.end + 1

    def slice_rows(self, rows: Sequence[RowT]) -> tuple[Sequence[RowT], str | None]:
        """Return this page of `rows` and the next cursor."""
        return rows[self.start : self.end], encode_cursor([self.end]) if len(rows) > self.end else None
