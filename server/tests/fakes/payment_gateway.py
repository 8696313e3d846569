"""A PaymentGateway that moves no money.

Its state is in the `fake_gateway` schema, outside the migrations and the application's transactions, so
that API and worker processes share it.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any, Literal, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Connection, Engine, text

from ataba.adapters.payment_gateway import (
    DeclineReason,
    GatewayDeclineError,
    GatewayTimeoutError,
    PaymentToken,
    SetupSession,
)
from ataba.domain.enums import PayMethod

MethodName = Literal["authorize", "capture", "void", "refund"]

CREATE_TABLES = text("""
    SELECT pg_advisory_xact_lock(hashtext('fake_gateway'));
    CREATE SCHEMA IF NOT EXISTS fake_gateway;
    CREATE TABLE IF NOT EXISTS fake_gateway.outcomes (method_name text PRIMARY KEY, outcome text);
    CREATE TABLE IF NOT EXISTS fake_gateway.setups (
        id text PRIMARY KEY, pay_method text, return_url text, token text, brand text, last_digits text
    );
    CREATE TABLE IF NOT EXISTS fake_gateway.payments (
        authorization_key text PRIMARY KEY, status text, currency text, authorized_amount numeric DEFAULT 0,
        captured_amount numeric DEFAULT 0, refunded_amount numeric DEFAULT 0, used_keys text[] DEFAULT '{}'
    );
""")
SELECT_OUTCOME = text("SELECT outcome FROM fake_gateway.outcomes WHERE method_name = :method_name")
AUTHORIZE = text("""
    INSERT INTO fake_gateway.payments VALUES (:key, 'authorized', :currency, :amount)
    ON CONFLICT (authorization_key) DO UPDATE SET status = payments.status RETURNING authorized_amount
""")
CAPTURE = """
    UPDATE fake_gateway.payments
    SET status = 'captured', captured_amount = :amount, used_keys = array_append(used_keys, :key)
    WHERE authorization_key = :authorization_key AND currency = :currency
        AND status = 'authorized' AND :amount <= authorized_amount
"""
VOID = """
    INSERT INTO fake_gateway.payments VALUES (:authorization_key, 'voided')
    ON CONFLICT (authorization_key) DO UPDATE SET status = 'voided' WHERE payments.status <> 'captured'
"""
REFUND = """
    UPDATE fake_gateway.payments
    SET refunded_amount = refunded_amount + :amount, used_keys = array_append(used_keys, :key)
    WHERE authorization_key = :authorization_key AND currency = :currency
        AND :key <> ALL(used_keys) AND refunded_amount + :amount <= captured_amount
"""
SELECT_IS_REPEAT = text(
    "SELECT :key = ANY(used_keys) FROM fake_gateway.payments WHERE authorization_key = :authorization_key"
)


class Outcome(StrEnum):
    """What a call does. Pass a DeclineReason in its place to have the call declined."""

    SUCCESS = auto()
    TIMEOUT_BEFORE_ACTING = auto()
    TIMEOUT_AFTER_ACTING = auto()


class FakePayment(NamedTuple):
    authorization_key: str
    status: Literal["authorized", "captured", "voided"]
    currency: str | None
    authorized_amount: Decimal
    captured_amount: Decimal
    refunded_amount: Decimal


class FakeSetup(NamedTuple):
    pay_method: str
    return_url: str


class FakePaymentGateway:
    """Authorizes any token, except that one ending in `:OUTCOME` always has that outcome."""

    def __init__(
        self, engine: Engine, build_page_url: Callable[[str], str] = "https://gateway.invalid/{}".format
    ) -> None:
        with engine.begin() as connection:
            connection.execute(CREATE_TABLES)
        self.engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self.build_page_url = build_page_url

    def create_setup_session(self, user_id: UUID, pay_method: PayMethod, return_url: str) -> SetupSession:
        setup_id = uuid4().hex
        statement = "INSERT INTO fake_gateway.setups VALUES (:id, :pay_method, :return_url)"
        self._execute_sql(statement, id=setup_id, pay_method=pay_method.value, return_url=return_url)
        return SetupSession(setup_id, self.build_page_url(setup_id))

    def get_payment_token(self, setup_session_id: str) -> PaymentToken | None:
        statement = "SELECT token, brand, last_digits FROM fake_gateway.setups WHERE id = :id AND token <> ''"
        rows = self._execute_sql(statement, id=setup_session_id)
        return PaymentToken(*rows[0]) if rows else None

    def authorize(self, idempotency_key: str, token: str, amount: Decimal, currency: str) -> str:
        with self._simulate_call("authorize", token.partition(":")[2]) as connection:
            parameters = {"key": idempotency_key, "amount": amount, "currency": currency}
            # The amount is 0 if a void arrived first.
            if not connection.scalar(AUTHORIZE, parameters):
                raise GatewayDeclineError(DeclineReason.DECLINED)
        return f"fake_{idempotency_key}"

    def capture(self, idempotency_key: str, authorization_key: str, amount: Decimal, currency: str) -> None:
        keys = {"key": idempotency_key, "authorization_key": authorization_key}
        self._update_payment("capture", CAPTURE, **keys, amount=amount, currency=currency)

    def void(self, idempotency_key: str, authorization_key: str) -> None:
        self._update_payment("void", VOID, key=idempotency_key, authorization_key=authorization_key)

    def refund(self, idempotency_key: str, authorization_key: str, amount: Decimal, currency: str) -> None:
        keys = {"key": idempotency_key, "authorization_key": authorization_key}
        self._update_payment("refund", REFUND, **keys, amount=amount, currency=currency)

    def set_outcome(self, method_name: MethodName, outcome: Outcome | DeclineReason) -> None:
        """Give every later call of `method_name`, in any process, this `outcome`."""
        statement = (
            "INSERT INTO fake_gateway.outcomes VALUES (:method_name, :outcome) "
            "ON CONFLICT (method_name) DO UPDATE SET outcome = excluded.outcome"
        )
        self._execute_sql(statement, method_name=method_name, outcome=outcome.value)

    def find_setup(self, setup_id: str) -> FakeSetup | None:
        statement = "SELECT pay_method, return_url FROM fake_gateway.setups WHERE id = :id"
        rows = self._execute_sql(statement, id=setup_id)
        return FakeSetup(*rows[0]) if rows else None

    def complete_setup(
        self,
        setup_id: str,
        brand: str = "Visa",
        last_digits: str = "4242",
        outcome: Outcome | DeclineReason | None = None,
    ) -> None:
        """Do what a user does on the gateway's page."""
        statement = (
            "UPDATE fake_gateway.setups SET token = :token, brand = :brand, last_digits = :last_digits "
            "WHERE id = :id"
        )
        token = f"{setup_id}:{outcome}" if outcome else setup_id
        self._execute_sql(statement, id=setup_id, token=token, brand=brand, last_digits=last_digits)

    def list_payments(self) -> list[FakePayment]:
        statement = f"SELECT {', '.join(FakePayment._fields)} FROM fake_gateway.payments"
        return [FakePayment(*row) for row in self._execute_sql(statement)]

    def clear_state(self) -> None:
        for table_name in ("outcomes", "setups", "payments"):
            self._execute_sql(f"DELETE FROM fake_gateway.{table_name}")

    def _update_payment(self, method_name: MethodName, statement: str, **parameters: object) -> None:
        with self._simulate_call(method_name) as connection:
            is_updated = connection.execute(text(statement), parameters).rowcount > 0
            if not is_updated and not connection.scalar(SELECT_IS_REPEAT, parameters):
                raise GatewayDeclineError(DeclineReason.DECLINED)

    @contextmanager
    def _simulate_call(self, method_name: MethodName, token_outcome: str = "") -> Iterator[Connection]:
        with self.engine.begin() as connection:
            outcome = token_outcome or connection.scalar(SELECT_OUTCOME, {"method_name": method_name})
            if outcome in list(DeclineReason):
                raise GatewayDeclineError(DeclineReason(str(outcome)))
            if outcome == Outcome.TIMEOUT_BEFORE_ACTING:
                raise GatewayTimeoutError(f"{method_name} timed out before acting")
            yield connection
        if outcome == Outcome.TIMEOUT_AFTER_ACTING:
            raise GatewayTimeoutError(f"{method_name} timed out after acting")

    def _execute_sql(self, statement: str, **parameters: object) -> Sequence[Sequence[Any]]:
        with self.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []
