"""SQL expressions that compare typed text with names. They use no index, so they suit small tables."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, or_

# The share of the search text's trigrams that a name must contain to match despite a typo.
MIN_WORD_SIMILARITY = 0.45


def normalize_search_text(text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `text` without case, diacritics, Arabic letter variants or punctuation, in Latin digits."""
    return func.normalize_search_text(text, type_=Text)


def build_text_match(
    search_text: SQLColumnExpression[str], query_text: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return whether the normalized `search_text` contains `query_text`, exactly or with a typo."""
    normalized_query = normalize_search_text(query_text).select().scalar_subquery()
    return and_(
        normalized_query != "",
        or_(
            func.strpos(search_text, normalized_query) > 0,
            func.word_similarity(normalized_query, search_text) >= MIN_WORD_SIMILARITY,
        ),
    )
