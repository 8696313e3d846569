"""The interface that an operator implements for card and wallet payments.

Every money-moving method takes an `idempotency_key`. A repeated call with the same key has no further
effect and returns the first result.
"""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from ataba.domain.enums import PayMethod


class DeclineReason(StrEnum):
    INSUFFICIENT_FUNDS = auto()
    EXPIRED = auto()
    DECLINED = auto()


class GatewayDeclineError(Exception):
    """The gateway refused the operation and did not perform it."""

    def __init__(self, reason: DeclineReason) -> None:
        super().__init__(f"gateway declined the operation: reason={reason}")
        self.reason = reason


class GatewayTimeoutError(Exception):
    """The gateway gave no answer, so the operation may or may not have been performed."""


@dataclass(frozen=True)
class SetupSession:
    id: str
    url: str


@dataclass(frozen=True)
class PaymentToken:
    token: str
    brand: str
    last_digits: str


class PaymentGateway(Protocol):
    def create_setup_session(self, user_id: UUID, pay_method: PayMethod, return_url: str) -> SetupSession:
        """Return the gateway's own page for saving a card or wallet; it redirects to `return_url`."""

    def get_payment_token(self, setup_session_id: str) -> PaymentToken | None:
        """Return the saved card or wallet, or None if the user has not completed the page."""

    def authorize(self, idempotency_key: str, token: str, amount: Decimal, currency: str) -> str:
        """Reserve `amount` and return the gateway's reference for the payment."""

    def capture(self, idempotency_key: str, authorization_key: str, amount: Decimal, currency: str) -> None:
        """Collect `amount` of the authorization made with `authorization_key` and release the remainder."""

    def void(self, idempotency_key: str, authorization_key: str) -> None:
        """Release the authorization made with `authorization_key`.

        Succeeds if there is none. An `authorize` call that arrives later must then reserve nothing.
        """

    def refund(self, idempotency_key: str, authorization_key: str, amount: Decimal, currency: str) -> None:
        """Return `amount` of the captured payment."""
