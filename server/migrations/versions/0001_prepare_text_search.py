"""Prepare text search"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    if not op.get_bind().scalar(sa.text("SELECT cardinality(show_trgm('عتبة'))")):
        raise RuntimeError(
            "the database's LC_CTYPE does not classify Arabic letters, so search cannot work; "
            "recreate it with `createdb --template=template0 --encoding=UTF8 --locale=C.UTF-8 NAME`"
        )


def downgrade() -> None:
    op.execute("DROP EXTENSION btree_gin")
    op.execute("DROP EXTENSION pg_trgm")
