from contextlib import ExitStack

import pytest
from sqlalchemy import update
from sqlalchemy.exc import InternalError

from ataba.models.city import City
from ataba.models.database import db_session
from tests.factories.core import CityFactory, UserFactory

RENAME_CITIES = update(City).values(name_en="Renamed")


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
