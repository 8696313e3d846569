"""Items that the store finds missing, handled by the policy that the customer chose at checkout."""

from uuid import UUID

from sqlalchemy import exists, select, update

from ataba.domain.clock import get_current_time
from ataba.domain.enums import MissingItemPolicy, OrderStatus
from ataba.domain.errors import FieldError, NotFoundError, ReasonCode, RefusalError
from ataba.domain.orders.reasons import SystemReason
from ataba.domain.orders.timing import REPLACEMENT_TIMEOUT
from ataba.domain.orders.transitions import PREPARATION_STATUSES, Actor
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from ataba.models.orders.replacement import ReplacementProposal
from ataba.schemas.orders.requests import MissingItemReport
from ataba.services.catalog.ownership import get_owned_store, mark_catalog_changed
from ataba.services.checkout.repricing import remove_order_line, replace_order_line
from ataba.services.core.sweeps import sweep_rows
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.notifications.pushes import notify_replacement_proposed
from ataba.services.orders.access import get_order_for_viewer
from ataba.services.orders.events import announce_order_change
from ataba.services.orders.lifecycle import apply_transition


def report_missing_item(order_id: UUID, line_id: UUID, report: MissingItemReport, operator: User) -> Order:
    order = get_order_for_viewer(order_id, operator, lock=True)
    line = _get_editable_line(order, line_id)
    if report.mark_out_of_stock:
        # Every catalog write locks items before the store; the reverse order would deadlock with an import.
        db_session.execute(update(Item).where(Item.id == line.item_id).values(in_stock=False))
        mark_catalog_changed(get_owned_store(operator).id)

    if report.replacement_item_id is not None:
        _propose_replacement(order, line, report.replacement_item_id)
    else:
        _remove_line(order, line)
    commit_transaction()
    return order


def answer_replacement(order_id: UUID, line_id: UUID, is_accepted: bool, customer: User) -> Order:
    order = get_order_for_viewer(order_id, customer, lock=True)
    proposal = db_session.get(ReplacementProposal, line_id)
    if proposal is None or proposal.order_id != order.id or proposal.expires_at <= get_current_time():
        raise RefusalError(ReasonCode.REPLACEMENT_UNAVAILABLE, f"line {line_id} has no open replacement")
    db_session.delete(proposal)
    if is_accepted:
        replace_order_line(order, proposal.line, proposal.item, proposal.item_price)
        announce_order_change(order)
    else:
        _remove_line(order, proposal.line)
    commit_transaction()
    return order


def expire_replacements() -> None:
    # One line per transaction: a second line would lock its flash sale after the reward balance.
    statement = select(ReplacementProposal.line_id).where(
        ReplacementProposal.expires_at <= get_current_time()
    )
    sweep_rows(statement, _remove_unanswered_line)


def validate_no_pending_replacement(order: Order) -> None:
    if db_session.scalar(select(exists().where(ReplacementProposal.order_id == order.id))):
        raise RefusalError(ReasonCode.REPLACEMENT_PENDING, f"order {order.id} has an open replacement")


def _get_editable_line(order: Order, line_id: UUID) -> OrderLine:
    if order.status not in PREPARATION_STATUSES:
        raise RefusalError(ReasonCode.ORDER_NOT_EDITABLE, f"lines cannot change in status={order.status}")
    line = next((line for line in order.lines if line.id == line_id and line.removed_at is None), None)
    if line is None:
        raise NotFoundError("OrderLine", line_id)
    if db_session.get(ReplacementProposal, line_id) is not None:
        raise RefusalError(ReasonCode.REPLACEMENT_PENDING, f"line {line_id} has an open replacement")
    return line


def _propose_replacement(order: Order, line: OrderLine, item_id: UUID) -> None:
    if order.missing_item_policy is not MissingItemPolicy.REPLACE_ITEM:
        raise FieldError(
            "replacementItemId", f"missingItemPolicy={order.missing_item_policy} allows no replacement"
        )
    statement = select(Item.price).where(
        Item.id == item_id,
        Item.id != line.item_id,
        Item.store_id == order.store_id,
        Item.in_stock,
        Item.archived_at.is_(None),
    )
    item_price = db_session.scalar(statement)
    if item_price is None:
        raise RefusalError(
            ReasonCode.REPLACEMENT_UNAVAILABLE, f"item {item_id} is not another in-stock item of the store"
        )
    expires_at = get_current_time() + REPLACEMENT_TIMEOUT
    db_session.add(
        ReplacementProposal(
            line=line, order_id=order.id, item_id=item_id, item_price=item_price, expires_at=expires_at
        )
    )
    announce_order_change(order)
    notify_replacement_proposed(order)


def _remove_unanswered_line(line_id: UUID) -> None:
    order = lock_row(Order, get_row(OrderLine, line_id).order_id)
    if proposal := db_session.get(ReplacementProposal, line_id):
        db_session.delete(proposal)
        _remove_line(order, proposal.line)


def _remove_line(order: Order, line: OrderLine) -> None:
    """Remove `line`, or cancel `order` if that is its policy or no other line would remain."""
    has_other_lines = any(other is not line and other.removed_at is None for other in order.lines)
    if has_other_lines and order.missing_item_policy is not MissingItemPolicy.CANCEL_ORDER:
        remove_order_line(order, line)
        announce_order_change(order)
    else:
        apply_transition(order, OrderStatus.CANCELLED, actor=Actor.SYSTEM, reason=SystemReason.ITEM_MISSING)
