"""SQL expressions that compare typed text with names. They use no index, so they suit small tables."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, or_

# The share of the search text's trigrams that a name must contain to match despite a typo.
MIN_WORD_SIMILARITY = 0.45


def normalize_search_text(text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `text` without case, diacritics, Arabic letter variants or punctuation, in Latin digits."""
    return func.normalize_search_text(text, type_=Text)


def build_substring_match(
    search_text: SQLColumnExpression[str], query_text: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return whether the normalized `search_text` contains `query_text` exactly."""
    return func.strpos(search_text, _select_normalized(query_text)) > 0


def build_text_match(
    search_text: SQLColumnExpression[str], query_text: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return whether the normalized `search_text` contains `query_text`, exactly or with a typo."""
    return or_(
        build_substring_match(search_text, query_text),
        func.word_similarity(_select_normalized(query_text), search_text) >= MIN_WORD_SIMILARITY,
    )


def _select_normalized(query_text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return a subquery, which is evaluated once. Mere punctuation gives NULL, which matches nothing."""
    return func.nullif(normalize_search_text(query_text), "", type_=Text).select().scalar_subquery()
