from sqlalchemy import text

from ataba.models.base import Base
from tests.factories.base import factory_session


def read_all_rows():
    """Return every row of every table, as text."""
    statements = [f"SELECT {name}::text FROM {name}" for name in Base.metadata.tables]
    return set(factory_session.scalars(text(" UNION ALL ".join(statements))))
