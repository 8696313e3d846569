import json
from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import patch
from uuid import uuid4

import psycopg
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from ataba.adapters.photo_storage import DiskPhotoStorage
from ataba.adapters.registry import Adapters
from ataba.app import create_app
from ataba.celery_app import create_celery_app
from ataba.config import Settings
from ataba.domain.enums import Role
from ataba.models.accounts.user import User
from ataba.models.base import Base
from ataba.models.database import create_database_engine, db_session, get_engine
from ataba.services.accounts.sessions import create_session
from dev.databases import REDIS_URL, create_temporary_database
from tests.access.scenario import Scenario
from tests.factories.base import ModelFactory, factory_session
from tests.factories.core import UserFactory
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.recorders import (
    RecordingCodeSender,
    RecordingEventPublisher,
    RecordingPushSender,
    RecordingTaskQueue,
)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


def build_recording_adapters(photo_directory, client_manager=None):
    code_sender = RecordingCodeSender()
    return Adapters(
        email_code_sender=code_sender,
        phone_code_sender=code_sender,
        push_sender=RecordingPushSender(),
        photo_storage=DiskPhotoStorage(photo_directory),
        event_publisher=RecordingEventPublisher(client_manager),
        task_queue=RecordingTaskQueue(),
    )


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("ataba_test") as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=f"ataba_test_{uuid4().hex}",
            secret_key=uuid4().hex,
            photo_directory=tmp_path_factory.mktemp("photos"),
            smtp_host="127.0.0.1",
            mail_sender="Ataba <no-reply@example.org>",
            sign_in_rate_limit_per_ip="100000/minute",
        )


@pytest.fixture(scope="session")
def session_app(settings):
    # On a loaded machine, the 50 requests of a race wait for a connection longer than production allows.
    with patch("ataba.models.database.POOL_TIMEOUT_SECONDS", 120):
        app = create_app(settings, build_recording_adapters(settings.photo_directory))
    app.testing = True
    factory_engine = create_database_engine(settings.database_url)
    factory_session.configure(bind=factory_engine.execution_options(isolation_level="AUTOCOMMIT"))
    yield app
    factory_engine.dispose()
    db_session.get_bind().dispose()
    app.extensions["read_only_engine"].dispose()


@pytest.fixture(scope="session")
def celery(session_app):
    return create_celery_app(session_app)


@pytest.fixture
def app(session_app, settings, tmp_path):
    """The application, with empty tables and new recording adapters. It has no payment gateway."""
    client_manager = session_app.extensions["adapters"].event_publisher.client_manager
    session_app.extensions.update(
        settings=settings, adapters=build_recording_adapters(tmp_path, client_manager)
    )
    # Otherwise generated names and codes would depend on which tests ran before.
    for factory_class in ModelFactory.__subclasses__():
        factory_class.reset_sequence()
    yield session_app
    db_session.remove()
    factory_session.rollback()
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    factory_session.execute(text(";".join(statements)))
    factory_session.remove()


@pytest.fixture
def adapters(app):
    return app.extensions["adapters"]


@pytest.fixture
def replace_adapters(app):
    def apply_changes(**changes):
        app.extensions["adapters"] = replace(app.extensions["adapters"], **changes)

    return apply_changes


@pytest.fixture(scope="session")
def session_gateway(settings):
    engine = create_database_engine(settings.database_url)
    yield FakePaymentGateway(engine)
    engine.dispose()


@pytest.fixture
def payment_gateway(session_gateway, replace_adapters):
    """A fake gateway without payments, handed to the application."""
    replace_adapters(payment_gateway=session_gateway)
    yield session_gateway
    session_gateway.clear_state()


@pytest.fixture
def database(app):
    """The session that factories write to. Call `database.refresh(row)` to see the application's changes."""
    return factory_session


@pytest.fixture
def client(app):
    """A guest's HTTP client."""
    return app.test_client()


@pytest.fixture
def create_token(app):
    def create_user_token(user_id):
        with app.app_context():
            token = create_session(db_session.get_one(User, user_id))
            db_session.commit()
        return token

    return create_user_token


@pytest.fixture
def create_client(app, create_token):
    """Return a function that gives the HTTP client of a signed-in user, by user id."""

    def create_user_client(user_id):
        user_client = app.test_client()
        user_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user_id)}"
        return user_client

    return create_user_client


@pytest.fixture
def admin_client(create_client):
    return create_client(UserFactory(role=Role.ADMIN, name="Dina").id)


@pytest.fixture
def connect_socket(app, create_token):
    """Return a function that gives the connected Socket.IO test client of a user, by user id."""
    return lambda user_id: app.extensions["socketio"].test_client(app, auth={"token": create_token(user_id)})


@pytest.fixture
def create_scenario(app, create_token, payment_gateway):
    """Return a function that gives a new customer, rider and store with the resources that they own."""
    return lambda: Scenario(app, create_token)


@pytest.fixture
def scenario(create_scenario):
    return create_scenario()


@pytest.fixture
def run_task(app, celery):
    """Return a function that runs a Celery task by name, with its arguments passed through JSON."""
    return lambda task_name, *arguments: celery.tasks[task_name](*json.loads(json.dumps(arguments)))


@pytest.fixture
def run_enqueued_tasks(adapters, run_task):
    def drain_queue():
        while adapters.task_queue.tasks:
            task = adapters.task_queue.tasks.pop(0)
            run_task(task.name, *task.arguments)

    return drain_queue


@pytest.fixture
def engines(app):
    """The application's read-write and read-only engines."""
    return [get_engine(), app.extensions["read_only_engine"]]


@pytest.fixture
def record_statements(engines):
    """Return a context manager that yields the list of SQL statements which the application executes."""

    @contextmanager
    def listen_to_engines():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        def execute_raw_statement(connection, statement, parameters):
            statements.append(statement.decode())
            return connection.cursor().execute(statement, parameters)

        for engine in engines:
            event.listen(engine, "before_cursor_execute", append_statement)
        try:
            with patch.object(psycopg.Connection, "execute", execute_raw_statement):
                yield statements
        finally:
            for engine in engines:
                event.remove(engine, "before_cursor_execute", append_statement)

    return listen_to_engines
