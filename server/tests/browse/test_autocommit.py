from sqlalchemy import update

from ataba.models.city import City
from ataba.models.database import db_session


def test_connections_return_to_the_pool_with_transactions_enabled(list_names, city, database, settings):
    for _ in range(settings.database_pool_size):
        list_names("/stores")

    db_session.execute(update(City).values(name_en="Uncommitted"))
    db_session.rollback()

    database.refresh(city)
    assert city.name_en == "Cairo"
