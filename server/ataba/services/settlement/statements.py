"""The statement of what a store is owed: its totals, and its rows for export."""

from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from ataba.domain.clock import get_day_start
from ataba.domain.money import ZERO, format_money, round_money
from ataba.domain.settlement import SettlementKind
from ataba.domain.spreadsheets import CellValue
from ataba.domain.text import select_translation
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.deals.settlement import PayableBalance, SettlementEntry
from ataba.models.orders.order import Order
from ataba.schemas.deals.sales import SalesPeriod, StatementResponse
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.settlement.periods import build_period_condition

COLUMN_TITLES = (
    ("Date", "التاريخ"),
    ("Description", "البيان"),
    ("Order", "رقم الطلب"),
    ("Items", "قيمة الأصناف"),
    ("Your discounts", "خصومات متجرك"),
    ("Commission", "العمولة"),
    ("Amount", "المبلغ"),
    ("Balance", "الرصيد"),
    ("Currency", "العملة"),
)
OPENING_BALANCE_LABEL = ("Opening balance", "الرصيد الافتتاحي")
KIND_LABELS = {
    SettlementKind.SALE: ("Sale", "مبيعات"),
    SettlementKind.CANCELLATION_PAY: ("Pay for a cancelled order", "تعويض عن طلب ملغى"),
    SettlementKind.REFUND_CHARGE: ("Refund to a customer", "مبلغ مردود لعميل"),
    SettlementKind.PAYOUT: ("Payout", "دفعة مسدّدة"),
}


def get_statement(operator: User, period: SalesPeriod) -> StatementResponse:
    store = get_owned_store(operator)
    currency = store.city.currency
    amounts = db_session.execute(
        select(
            _build_opening_balance(store, period).label("opening_balance"),
            _sum_entries(SettlementEntry.items_amount).label("items_amount"),
            (-_sum_entries(SettlementEntry.coupon_amount)).label("coupon_amount"),
            (-_sum_entries(SettlementEntry.commission_amount)).label("commission_amount"),
            _sum_entries(SettlementEntry.amount, SettlementKind.REFUND_CHARGE).label("refund_amount"),
            _sum_entries(SettlementEntry.amount, SettlementKind.PAYOUT).label("payout_amount"),
        ).where(build_period_condition(store, period))
    ).one()
    return StatementResponse(
        **{name: format_money(amount, currency) for name, amount in amounts._asdict().items()},
        closing_balance=format_money(sum(amounts, ZERO), currency),
        currency=currency,
    )


def list_statement_rows(operator: User, period: SalesPeriod) -> list[list[CellValue]]:
    """Return a header, the opening balance, and each entry with the running balance."""
    store = get_owned_store(operator)
    currency, language = store.city.currency, operator.language
    balance = db_session.scalars(select(_build_opening_balance(store, period))).one()
    entries = db_session.execute(
        select(*SettlementEntry.__table__.columns, Order.number)
        .outerjoin_from(SettlementEntry, Order)
        .where(build_period_condition(store, period))
        .order_by(SettlementEntry.created_at, SettlementEntry.id)
    )

    def build_row(
        date_text: str, label: tuple[str, str], order_number: int | None, amounts: list[Decimal | None]
    ) -> list[CellValue]:
        cells = [None if amount is None else round_money(amount, currency) for amount in amounts]
        return [date_text, select_translation(language, *label), order_number, *cells, currency]

    rows: list[list[CellValue]] = [
        [select_translation(language, *title) for title in COLUMN_TITLES],
        build_row(str(period.start_date), OPENING_BALANCE_LABEL, None, [None, None, None, None, balance]),
    ]
    for entry in entries:
        balance += entry.amount
        local_time = entry.created_at.astimezone(ZoneInfo(store.city.time_zone))
        parts = [entry.items_amount, -entry.coupon_amount, -entry.commission_amount]
        amounts = [*(part or None for part in parts), entry.amount, balance]
        rows.append(build_row(f"{local_time:%Y-%m-%d %H:%M}", KIND_LABELS[entry.kind], entry.number, amounts))
    return rows


def _sum_entries(
    column: InstrumentedAttribute[Decimal], kind: SettlementKind | None = None
) -> ColumnElement[Decimal]:
    total = func.sum(column).filter(SettlementEntry.kind == kind) if kind else func.sum(column)
    return func.coalesce(total, ZERO)


def _build_opening_balance(store: Store, period: SalesPeriod) -> ColumnElement[Decimal]:
    """Subtract later entries from the current balance, which avoids reading the whole history."""
    current_balance = select(PayableBalance.amount).where(PayableBalance.party_id == store.id)
    later_amount = select(_sum_entries(SettlementEntry.amount)).where(
        SettlementEntry.party_id == store.id,
        SettlementEntry.created_at >= get_day_start(period.start_date, store.city.time_zone),
    )
    return (
        func.coalesce(current_balance.scalar_subquery(), ZERO)
        - later_amount.correlate(None).scalar_subquery()
    )
