from contextlib import ExitStack

import pytest
from sqlalchemy import text, update
from sqlalchemy.exc import InternalError

from ataba.models.city import City
from ataba.models.database import create_read_only_engine, db_session
from tests.factories.core import CityFactory, UserFactory

RENAME_CITIES = update(City).values(name_en="Renamed")


@pytest.fixture
def read_connection(settings):
    engine = create_read_only_engine(settings.database_url, pool_size=1)
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture
def samples_table(database):
    database.execute(text("CREATE TABLE samples AS SELECT 1 AS value"))
    yield
    database.execute(text("DROP TABLE samples"))


@pytest.mark.usefixtures("samples_table")
def test_prepared_statement_survives_a_change_of_its_column_type(read_connection, database):
    select_value = text("SELECT value FROM samples")
    read_connection.connection.driver_connection.prepare_threshold = 0
    read_connection.scalar(select_value)

    database.execute(text("ALTER TABLE samples ALTER value TYPE text"))

    assert read_connection.scalar(select_value) == "1"


def test_get_request_cannot_write(app):
    with app.test_request_context("/cities"):
        app.preprocess_request()

        with pytest.raises(InternalError, match="read-only"):
            db_session.execute(RENAME_CITIES)


def test_write_after_a_get_request_is_in_a_transaction(client, database):
    city = CityFactory(name_en="Cairo")
    client.get("/cities")

    db_session.execute(RENAME_CITIES)
    db_session.rollback()

    database.refresh(city)
    assert city.name_en == "Cairo"


def test_write_request_is_answered_while_every_read_connection_is_in_use(app, create_client, settings):
    user_client = create_client(UserFactory().id)

    with ExitStack() as stack:
        for _ in range(settings.database_pool_size):
            stack.enter_context(app.extensions["read_only_engine"].connect())
        response = user_client.patch("/me", json={"name": "Mona"})

    assert response.status_code == 200
