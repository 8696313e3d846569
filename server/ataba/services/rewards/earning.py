"""The rewards of a delivered order. Each function takes a locked order."""

from decimal import Decimal

from sqlalchemy import select, update

from ataba.domain.clock import get_current_time
from ataba.domain.rewards import LedgerKind, Rewards, calculate_earned_rewards, prorate_rewards
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.services.rewards.ledger import lock_reward_balance, post_ledger_entry


def grant_order_rewards(order: Order) -> None:
    """Set `points_earned` and `cashback_earned`, credit them, and pay the referral bonus if it is due."""
    # The bonus comes first because it locks two balances, which must be locked in ascending user id.
    _pay_referral_bonus(order)
    order.points_earned, order.cashback_earned = calculate_earned_rewards(
        order.total, order.points_per_unit, order.cashback_percent, order.currency
    )
    _post_order_entry(order, LedgerKind.CASHBACK_EARN, order.cashback_earned)
    _post_order_entry(order, LedgerKind.POINTS_EARN, order.points_earned)


def reverse_order_rewards(order: Order, refund_amount: Decimal) -> None:
    """Debit the rewards that `refund_amount` earned, down to a balance of 0.

    `order.refunded_amount` must already include `refund_amount`. Prorating the cumulative amounts keeps
    rounding errors from adding up over several refunds.
    """
    if refund_amount > order.refunded_amount:
        raise ValueError(
            f"refunded_amount={order.refunded_amount} must include refund_amount={refund_amount}"
        )
    earned = Rewards(order.points_earned, order.cashback_earned)
    before = prorate_rewards(earned, order.refunded_amount - refund_amount, order.total, order.currency)
    after = prorate_rewards(earned, order.refunded_amount, order.total, order.currency)
    balance = lock_reward_balance(order.customer_id, order.currency)
    _post_order_entry(order, LedgerKind.POINTS_REVERSAL, min(after.points - before.points, balance.points))
    _post_order_entry(
        order, LedgerKind.CASHBACK_REVERSAL, min(after.cashback - before.cashback, balance.cashback)
    )


def refund_as_cashback(order: Order, amount: Decimal) -> None:
    _post_order_entry(order, LedgerKind.CASHBACK_REFUND, amount)


def _post_order_entry(order: Order, kind: LedgerKind, amount: Decimal | int) -> None:
    post_ledger_entry(order.customer_id, order.currency, kind, amount, order.id)


def _pay_referral_bonus(order: Order) -> None:
    # Of two concurrent deliveries to one customer, only one matches this conditional update.
    referrer_id = db_session.scalar(
        update(User)
        .where(
            User.id == order.customer_id, User.referred_by_id.is_not(None), User.referral_settled_at.is_(None)
        )
        .values(referral_settled_at=get_current_time())
        .returning(User.referred_by_id)
    )
    if referrer_id is None:
        return
    recipient_ids = db_session.scalars(
        select(User.id)
        .where(User.id.in_([order.customer_id, referrer_id]), User.deleted_at.is_(None))
        .order_by(User.id)
    ).all()
    for user_id in recipient_ids:
        post_ledger_entry(user_id, order.currency, LedgerKind.REFERRAL, order.city.referral_bonus, order.id)
