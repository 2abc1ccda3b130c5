from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.errors import InvalidFieldError
from hovtakt.schemas import NO_NUL_PATTERN, Schema, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

TIMESTAMP_CURSOR = TypeAdapter(tuple[Timestamp, UUID])
TEXT_CURSOR = TypeAdapter(tuple[Annotated[str, Field(pattern=NO_NUL_PATTERN)], UUID])

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True, kw_only=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True, kw_only=True)
class Keyset:
    """A total order: non-null `columns` that end in a unique one, and the types of their values."""

    columns: tuple[SQLColumnExpression[Any], ...]
    cursor_type: TypeAdapter[Any]
    is_descending: bool = False

    def encode_cursor(self, values: tuple[Any, ...]) -> str:
        return urlsafe_b64encode(self.cursor_type.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return tuple(self.cursor_type.validate_json(urlsafe_b64decode(cursor)))
        except ValueError as error:
            raise InvalidFieldError("cursor", "must be a nextCursor of this list") from error


async def _parse_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageQuery = Annotated[PageRequest, Depends(_parse_page_request)]


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[*ColumnTs],
    *,
    keyset: Keyset,
    page: PageRequest,
    serialize: Callable[[*ColumnTs], ItemT],
) -> Page[ItemT]:
    """Run the unordered `statement` for one page and pass each row's columns to `serialize`."""
    if page.cursor:
        sort_key, boundary = tuple_(*keyset.columns), keyset.decode_cursor(page.cursor)
        statement = statement.where(
            sort_key < boundary if keyset.is_descending else sort_key > boundary
        )
    ordering = [column.desc() if keyset.is_descending else column for column in keyset.columns]
    result = await db_session.execute(
        statement.add_columns(*keyset.columns).order_by(*ordering).limit(page.limit + 1)
    )
    rows = result.all()

    key_length = len(keyset.columns)
    next_cursor = None
    if len(rows) > page.limit:
        next_cursor = keyset.encode_cursor(tuple(rows[page.limit - 1][-key_length:]))
    item_rows: list[Any] = [row[:-key_length] for row in rows[: page.limit]]
    return Page(items=[serialize(*row) for row in item_rows], next_cursor=next_cursor)
