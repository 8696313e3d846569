"""The only writer of reward balances, which keeps each one equal to the sum of its ledger entries."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from ataba.domain.rewards import DEBIT_KINDS, POINTS_KINDS, LedgerKind
from ataba.models.database import db_session
from ataba.models.deals.rewards import LedgerEntry, RewardBalance


def lock_reward_balance(user_id: UUID, currency: str) -> RewardBalance:
    """Lock the balance until the transaction ends and return its current values, creating it if needed."""
    statement = (
        insert(RewardBalance)
        .values(user_id=user_id, currency=currency)
        # Unlike DO NOTHING, an update without effect locks and returns the existing row.
        .on_conflict_do_update(index_elements=["user_id", "currency"], set_={"points": RewardBalance.points})
        .returning(RewardBalance)
    )
    return db_session.scalars(statement, execution_options={"populate_existing": True}).one()


def post_ledger_entry(
    user_id: UUID, currency: str, kind: LedgerKind, amount: Decimal | int, order_id: UUID | None
) -> None:
    """Append an entry and update the balance. `kind` gives the sign of `amount`. 0 posts nothing."""
    if amount < 0:
        raise ValueError(f"amount must not be negative, got {amount} for kind={kind}")
    if amount == 0:
        return
    signed_amount = Decimal(-amount if kind in DEBIT_KINDS else amount)
    balance = lock_reward_balance(user_id, currency)
    if kind in POINTS_KINDS:
        balance.points += int(signed_amount)
    else:
        balance.cashback += signed_amount
    db_session.add(
        LedgerEntry(user_id=user_id, currency=currency, kind=kind, amount=signed_amount, order_id=order_id)
    )
