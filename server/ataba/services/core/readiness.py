from sqlalchemy import select

from ataba.models.city import City
from ataba.models.database import db_session


def check_database() -> None:
    """Raise unless PostgreSQL answers. Redis is not checked, because ordering works without it."""
    db_session.execute(select(City.id).limit(1))
