"""Reserves and releases an order's coupon use, flash stock, points and cashback.

Rows are locked in this order to prevent deadlocks: the coupon, flash sales by ascending id, the balance.
"""

from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from ataba.domain.rewards import LedgerKind
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from ataba.services.core.transactions import lock_row
from ataba.services.rewards.ledger import lock_reward_balance, post_ledger_entry


class ReservationConflictError(Exception):
    """Another transaction took a coupon use, flash unit or reward after this order was priced."""


def reserve_order_deals(order: Order) -> None:
    """Check each limit again under its row lock, and consume what `order` was priced with."""
    if order.coupon_id is not None:
        coupon = lock_row(Coupon, order.coupon_id)
        if coupon.used_count == coupon.max_uses:
            raise ReservationConflictError(f"coupon {coupon.id} reached max_uses={coupon.max_uses}")
        coupon.used_count += 1
    for flash_sale_id, unit_count in _count_flash_units(order.lines):
        sale = lock_row(FlashSale, flash_sale_id)
        if sale.sold_count + unit_count > sale.stock_cap:
            raise ReservationConflictError(f"flash sale {sale.id} has fewer than {unit_count} units left")
        sale.sold_count += unit_count
    if order.points_used or order.cashback_used:
        _spend_rewards(order)


def release_order_reservations(order: Order) -> None:
    """Call once, in the transaction that cancels or rejects the locked `order`."""
    if order.coupon_id is not None:
        lock_row(Coupon, order.coupon_id).used_count -= 1
    release_flash_units(line for line in order.lines if line.removed_at is None)
    return_rewards(order, order.points_used, order.cashback_used)


def release_flash_units(lines: Iterable[OrderLine]) -> None:
    for flash_sale_id, unit_count in _count_flash_units(lines):
        lock_row(FlashSale, flash_sale_id).sold_count -= unit_count


def return_rewards(order: Order, points: int, cashback: Decimal) -> None:
    post_ledger_entry(order.customer_id, order.currency, LedgerKind.POINTS_RETURN, points, order.id)
    post_ledger_entry(order.customer_id, order.currency, LedgerKind.CASHBACK_RETURN, cashback, order.id)


def _spend_rewards(order: Order) -> None:
    points, cashback = order.points_used, order.cashback_used
    balance = lock_reward_balance(order.customer_id, order.currency)
    if points > balance.points or cashback > balance.cashback:
        raise ReservationConflictError(f"balance is less than points={points} and cashback={cashback}")
    post_ledger_entry(order.customer_id, order.currency, LedgerKind.POINTS_SPEND, points, order.id)
    post_ledger_entry(order.customer_id, order.currency, LedgerKind.CASHBACK_SPEND, cashback, order.id)


def _count_flash_units(lines: Iterable[OrderLine]) -> list[tuple[UUID, int]]:
    """Return the unit count of each flash sale in `lines`, by ascending flash sale id."""
    unit_counts: Counter[UUID] = Counter()
    for line in lines:
        if line.flash_sale_id is not None:
            unit_counts[line.flash_sale_id] += line.flash_qty
    return sorted(unit_counts.items())
