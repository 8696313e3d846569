"""Prepare text search"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

CREATE_NORMALIZATION_FUNCTION = r"""
CREATE FUNCTION normalize_search_text(content text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
    -- NFKD separates accents, hamza and madda from their base letters.
    content := lower(normalize(content, NFKD));
    -- Remove combining marks, tatweel and apostrophes.
    content := regexp_replace(content, '[\u0300-\u036f\u064b-\u065f\u0670\u0640\u0027\u2019]', '', 'g');
    content := translate(content, 'ٱىیةکگچپڤ', 'اييهككجبف');
    content := translate(content, '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫', '01234567890123456789.');
    -- Make each number a word: "2.5mg" becomes "2.5 mg".
    content := regexp_replace(content, '[0-9]+(\.[0-9]+)?', ' \& ', 'g');
    -- Replace everything but letters, digits and decimal points with single spaces.
    RETURN trim(regexp_replace(content, '([^[:alnum:].]|\.(?![0-9]))+', ' ', 'g'));
END
$$
"""

# A RETURN body is resolved at creation, so the function works under the empty search_path of pg_restore.
CREATE_SEARCH_TEXT_FUNCTION = """
CREATE FUNCTION build_search_text(name_en text, name_ar text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ' ' || normalize_search_text(name_en) || ' | ' || normalize_search_text(name_ar) || ' '
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    if not op.get_bind().scalar(sa.text("SELECT cardinality(show_trgm('عتبة'))")):
        raise RuntimeError(
            "the database's LC_CTYPE does not classify Arabic letters, so search cannot work; "
            "recreate it with `createdb --template=template0 --encoding=UTF8 --locale=C.UTF-8 NAME`"
        )
    op.get_bind().exec_driver_sql(CREATE_NORMALIZATION_FUNCTION)
    op.execute(CREATE_SEARCH_TEXT_FUNCTION)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_search_text, normalize_search_text")
    op.execute("DROP EXTENSION btree_gin")
    op.execute("DROP EXTENSION pg_trgm")
