"""The column that search reads on stores and items. The first migration defines its SQL functions."""

from typing import Annotated

from sqlalchemy import Computed
from sqlalchemy.orm import mapped_column

# Both normalized names, with a space on each side of every word: " english name | arabic name ".
SearchText = Annotated[str, mapped_column(Computed("build_search_text(name_en, name_ar)", persisted=True))]
LANGUAGE_SEPARATOR = "|"
