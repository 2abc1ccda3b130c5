"""Substring search that ignores case and accents. Migration 0001 defines the SQL functions."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Computed, Index, SQLColumnExpression, and_, func, select, true
from sqlalchemy.orm import MappedColumn, mapped_column

from hovtakt.schemas import MAX_NAME_LENGTH, NO_NUL_PATTERN

SearchQuery = Annotated[str, Query(alias="q", max_length=MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN)]


def create_search_column(source_column_name: str) -> MappedColumn[str]:
    """Declare a generated column that holds the normalized text of another column."""
    return mapped_column(
        Computed(
            f"normalize_search_text(COALESCE({source_column_name}, ''::text))", persisted=True
        ),
        deferred=True,
        deferred_raiseload=True,
    )


def create_search_index(search_column_name: str) -> Index:
    """Declare the trigram index that serves `matches_search`."""
    return Index(
        None,
        search_column_name,
        postgresql_using="gin",
        postgresql_ops={search_column_name: "gin_trgm_ops"},
    )


def matches_search(search_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """True where `search_column` contains every word of `query`. LIKE wildcards are literal."""
    # Outside a subquery, a generic plan would build the pattern again for every row.
    patterns = [select(func.build_search_pattern(word)).scalar_subquery() for word in query.split()]
    return and_(true(), *(search_column.like(pattern) for pattern in patterns))
