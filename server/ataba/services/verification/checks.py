"""The invariants that `flask verify-ledger` checks.

They share no code with the services, so a defect in a service does not affect its check. Each is one SQL
statement and therefore reads one snapshot, which makes it safe to run while orders are in progress.
"""

from typing import NamedTuple


class Check(NamedTuple):
    """`sql` selects three columns: the id of a subject, its stored value and the expected value."""

    subject_name: str
    value_name: str
    sql: str


REWARD_CHECKS = [
    Check(
        "user",
        "points balance",
        """
        SELECT user_id || ' ' || currency, coalesce(points, 0),
            coalesce(sum(amount) FILTER (WHERE starts_with(kind, 'points_')), 0)
        FROM reward_balances FULL JOIN ledger_entries USING (user_id, currency)
        GROUP BY user_id, currency, points
        """,
    ),
    Check(
        "user",
        "cashback balance",
        """
        SELECT user_id || ' ' || currency, coalesce(cashback, 0),
            coalesce(sum(amount) FILTER (WHERE NOT starts_with(kind, 'points_')), 0)
        FROM reward_balances FULL JOIN ledger_entries USING (user_id, currency)
        GROUP BY user_id, currency, cashback
        """,
    ),
    Check(
        "order",
        "spent {points,cashback} in the ledger",
        """
        SELECT number, ARRAY[coalesce(-points, 0), coalesce(-cashback, 0)],
            CASE WHEN status IN ('cancelled', 'rejected') THEN '{0,0}'
            ELSE ARRAY[points_used, cashback_used] END
        FROM orders LEFT JOIN (
            SELECT order_id,
                sum(amount) FILTER (WHERE kind IN ('points_spend', 'points_return')) AS points,
                sum(amount) FILTER (WHERE kind IN ('cashback_spend', 'cashback_return')) AS cashback
            FROM ledger_entries GROUP BY order_id
        ) AS entries ON order_id = orders.id
        """,
    ),
    Check(
        "order",
        "earned {points,cashback} in the ledger",
        """
        SELECT number, ARRAY[coalesce(points, 0), coalesce(cashback, 0)],
            CASE WHEN status = 'delivered' THEN ARRAY[floor(total * points_per_unit), cashback_earned]
            ELSE '{0,0}' END
        FROM orders LEFT JOIN (
            SELECT order_id,
                sum(amount) FILTER (WHERE kind = 'points_earn') AS points,
                sum(amount) FILTER (WHERE kind = 'cashback_earn') AS cashback
            FROM ledger_entries GROUP BY order_id
        ) AS entries ON order_id = orders.id
        """,
    ),
    Check(
        "user",
        "count of bonuses for being referred",
        """
        SELECT user_id, count(*), 1
        FROM ledger_entries JOIN orders ON orders.id = order_id AND customer_id = user_id
        WHERE ledger_entries.kind = 'referral' GROUP BY user_id
        """,
    ),
]

COUNTER_CHECKS = [
    Check(
        "coupon",
        "used_count",
        """
        SELECT coupons.id, used_count, count(orders.id)
        FROM coupons LEFT JOIN orders ON coupon_id = coupons.id AND status NOT IN ('cancelled', 'rejected')
        GROUP BY coupons.id
        """,
    ),
    Check(
        "flash sale",
        "sold_count",
        """
        SELECT flash_sales.id, sold_count, coalesce(sum(flash_qty), 0)
        FROM flash_sales LEFT JOIN (order_lines JOIN orders ON orders.id = order_id)
            ON flash_sale_id = flash_sales.id AND removed_at IS NULL
            AND status NOT IN ('cancelled', 'rejected')
        GROUP BY flash_sales.id
        """,
    ),
]

TOTAL_CHECKS = [
    Check(
        "order",
        "total",
        """
        SELECT number, total, greatest(subtotal + delivery_fee - discount - points_amount - cashback_used, 0)
        FROM orders
        """,
    ),
    Check(
        "order",
        "subtotal",
        """
        SELECT number, subtotal, coalesce(sum(line_total), 0)
        FROM orders LEFT JOIN order_lines ON order_id = orders.id AND removed_at IS NULL
        GROUP BY orders.id
        """,
    ),
    Check(
        "order",
        "refunded_amount",
        """
        SELECT number, refunded_amount, coalesce(sum(amount), 0)
        FROM orders LEFT JOIN refunds ON order_id = orders.id
        GROUP BY orders.id
        """,
    ),
]

PAYMENT_CHECKS = [
    Check(
        "order",
        "payment_status",
        """
        SELECT number, payment_status, CASE
            WHEN confirmed_at IS NULL AND status = 'cancelled' THEN 'failed'
            WHEN confirmed_at IS NULL THEN 'pending'
            WHEN status NOT IN ('delivered', 'cancelled', 'rejected')
                THEN CASE WHEN pay_method = 'cash' THEN 'cash_due' ELSE 'authorized' END
            WHEN payment_status = 'authorized' AND EXISTS (
                SELECT FROM payment_operations
                WHERE order_id = orders.id AND kind <> 'refund' AND completed_at IS NULL
            ) THEN 'authorized'
            WHEN status <> 'delivered' OR (total > 0 AND refunded_amount = total) THEN 'refunded'
            WHEN pay_method = 'cash' THEN 'cash_collected'
            ELSE 'captured'
        END
        FROM orders
        """,
    ),
    Check(
        "order",
        "{capture,refund} amount sent to the gateway",
        """
        SELECT number, ARRAY[coalesce(captured, 0), coalesce(refunded, 0)],
            CASE WHEN status = 'delivered' AND pay_method <> 'cash' THEN ARRAY[total, refunded_amount]
            ELSE '{0,0}' END
        FROM orders LEFT JOIN (
            SELECT order_id,
                sum(amount) FILTER (WHERE kind = 'capture') AS captured,
                sum(amount) FILTER (WHERE kind = 'refund') AS refunded
            FROM payment_operations GROUP BY order_id
        ) AS operations ON order_id = orders.id
        """,
    ),
    Check(
        "order",
        "amount refunded as cashback",
        """
        SELECT number, coalesce(sum(amount), 0), CASE WHEN pay_method = 'cash' THEN refunded_amount ELSE 0 END
        FROM orders
        LEFT JOIN ledger_entries ON order_id = orders.id AND ledger_entries.kind = 'cashback_refund'
        GROUP BY orders.id
        """,
    ),
]

SETTLEMENT_CHECKS = [
    Check(
        "store or rider",
        "payable balance",
        """
        SELECT party_id, coalesce(payable_balances.amount, 0),
            coalesce(sum(settlement_entries.amount) FILTER (WHERE NOT starts_with(kind, 'cash_')), 0)
        FROM payable_balances FULL JOIN settlement_entries USING (party_id)
        GROUP BY party_id, payable_balances.amount
        """,
    ),
    Check(
        "rider",
        "cash_balance",
        """
        SELECT user_id, cash_balance, coalesce(sum(amount), 0)
        FROM riders LEFT JOIN settlement_entries ON party_id = user_id AND starts_with(kind, 'cash_')
        GROUP BY user_id
        """,
    ),
    Check(
        "order",
        "settled {store items,rider pay,collected cash}",
        """
        SELECT number, ARRAY[coalesce(items, 0), coalesce(pay, 0), coalesce(cash, 0)],
            CASE WHEN status = 'delivered' THEN ARRAY[
                coalesce(store_total, 0),
                coalesce(rider_pay, 0),
                CASE WHEN pay_method = 'cash' THEN total ELSE 0 END
            ] ELSE '{0,0,0}' END
        FROM orders LEFT JOIN (
            SELECT order_id,
                sum(amount + coupon_amount + commission_amount) FILTER (WHERE kind = 'sale') AS items,
                sum(amount) FILTER (WHERE kind = 'delivery_pay') AS pay,
                sum(amount) FILTER (WHERE kind = 'cash_collection') AS cash
            FROM settlement_entries GROUP BY order_id
        ) AS entries ON entries.order_id = orders.id
        LEFT JOIN (
            SELECT order_id, sum(store_total) AS store_total
            FROM order_lines WHERE removed_at IS NULL GROUP BY order_id
        ) AS lines ON lines.order_id = orders.id
        """,
    ),
    Check(
        "order",
        "sum of refund charges",
        """
        SELECT number, coalesce(charged, 0), coalesce(refunded, 0)
        FROM (
            SELECT order_id, -sum(amount) AS charged
            FROM settlement_entries WHERE kind = 'refund_charge' GROUP BY order_id
        ) AS charges FULL JOIN (
            SELECT order_id, sum(amount) AS refunded FROM refunds WHERE bearer <> 'platform' GROUP BY order_id
        ) AS party_refunds USING (order_id)
        JOIN orders ON orders.id = order_id
        """,
    ),
]

CHECKS = [*REWARD_CHECKS, *COUNTER_CHECKS, *TOTAL_CHECKS, *PAYMENT_CHECKS, *SETTLEMENT_CHECKS]
