"""Stand-ins for the code and push senders.

The API and the worker are separate processes, so what they send is kept in the `dev_fakes` schema, outside
the migrations and outside the application's transactions.
"""

import json
from uuid import UUID

from sqlalchemy import Engine, text

from ataba.domain.enums import Language

# The simulator signs in dozens of accounts, whose codes would flood the log.
SIMULATED_ACCOUNT_SUFFIX = ".example.org"

CREATE_TABLES = text("""
    SELECT pg_advisory_xact_lock(hashtext('dev_fakes'));
    CREATE SCHEMA IF NOT EXISTS dev_fakes;
    CREATE TABLE IF NOT EXISTS dev_fakes.codes (recipient text PRIMARY KEY, code text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev_fakes.pushes (user_id uuid, title text, body text, data jsonb);
""")


def create_fake_tables(engine: Engine) -> None:
    with engine.begin() as connection:
        connection.execute(CREATE_TABLES)


class FakeCodeSender:
    def __init__(self, engine: Engine) -> None:
        self.engine = engine

    def send_code(self, recipient: str, code: str, language: Language) -> None:
        statement = text(
            "INSERT INTO dev_fakes.codes VALUES (:recipient, :code) "
            "ON CONFLICT (recipient) DO UPDATE SET code = excluded.code"
        )
        with self.engine.begin() as connection:
            connection.execute(statement, {"recipient": recipient, "code": code})
        if not recipient.endswith(SIMULATED_ACCOUNT_SUFFIX):
            print(f"Sign-in code for {recipient}: {code}", flush=True)

    def find_latest_code(self, recipient: str) -> str | None:
        statement = text("SELECT code FROM dev_fakes.codes WHERE recipient = :recipient")
        with self.engine.connect() as connection:
            code: str | None = connection.scalar(statement, {"recipient": recipient})
        return code


class FakePushSender:
    def __init__(self, engine: Engine) -> None:
        self.engine = engine

    def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        statement = text(
            "INSERT INTO dev_fakes.pushes VALUES (:user_id, :title, :body, CAST(:data AS jsonb))"
        )
        with self.engine.begin() as connection:
            connection.execute(
                statement, {"user_id": user_id, "title": title, "body": body, "data": json.dumps(data)}
            )
