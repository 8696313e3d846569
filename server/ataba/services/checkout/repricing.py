"""The money side of a missing item. Each function takes a locked order."""

from decimal import Decimal

from ataba.domain.checkout.pricing import Breakdown, reduce_subtotal
from ataba.domain.clock import get_current_time
from ataba.domain.enums import CostBearer
from ataba.domain.money import ZERO, round_money
from ataba.models.catalog.item import Item
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from ataba.services.checkout.reservations import release_flash_units, return_rewards


def calculate_replacement_total(line: OrderLine, item_price: Decimal) -> Decimal:
    """Return what the quantity of `line` costs at `item_price`, capped at the total of `line`."""
    return min(item_price * line.qty, line.line_total)


def replace_order_line(order: Order, line: OrderLine, item: Item, item_price: Decimal) -> None:
    """Remove `line` and add a line of `item`. The store bears the difference if `item` costs more.

    The new line takes over the flash units of `line`, so the platform still funds their discount.
    """
    line_total = calculate_replacement_total(line, item_price)
    replacement = OrderLine(
        sort=max(order_line.sort for order_line in order.lines) + 1,
        item_id=item.id,
        name_en=item.name_en,
        name_ar=item.name_ar,
        qty=line.qty,
        note=line.note,
        unit_price=round_money(line_total / line.qty, order.currency),
        line_total=line_total,
        store_total=min(item_price * line.qty, line.store_total),
        flash_sale_id=line.flash_sale_id,
        flash_qty=line.flash_qty,
    )
    order.lines.append(replacement)
    _reprice_without_line(order, line)


def remove_order_line(order: Order, line: OrderLine) -> None:
    release_flash_units([line])
    _reprice_without_line(order, line)


def _reprice_without_line(order: Order, line: OrderLine) -> None:
    """Mark `line` as removed, lower the order's amounts, and return the rewards that it no longer uses."""
    line.removed_at = get_current_time()
    original = Breakdown(**{name: getattr(order, name) for name in Breakdown.__dataclass_fields__})
    subtotal = sum((kept_line.line_total for kept_line in order.lines if kept_line.removed_at is None), ZERO)
    reduced = reduce_subtotal(original, subtotal, order.point_value, order.currency)
    for name, value in vars(reduced).items():
        setattr(order, name, value)
    if reduced.discount and order.discount_funded_by is None:
        order.discount_funded_by = CostBearer.PLATFORM
    return_rewards(
        order, original.points_used - reduced.points_used, original.cashback_used - reduced.cashback_used
    )
