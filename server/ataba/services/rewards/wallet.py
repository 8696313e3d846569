"""A customer's balances and their history."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ataba.domain.money import ZERO, format_money
from ataba.domain.rewards import POINTS_KINDS, LedgerKind
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.rewards import LedgerEntry, RewardBalance
from ataba.models.orders.order import Order
from ataba.schemas.base import PageQuery
from ataba.schemas.deals.rewards import (
    LedgerEntryPage,
    LedgerEntryResponse,
    RewardBalanceResponse,
    WalletResponse,
)
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import get_row
from ataba.services.rewards.referrals import get_referral_status


def get_wallet(user: User, city_id: UUID) -> WalletResponse:
    city = get_row(City, city_id)
    statement = select(RewardBalance).where(RewardBalance.user_id == user.id).order_by(RewardBalance.currency)
    balances = {balance.currency: balance for balance in db_session.scalars(statement)}
    city_balance = balances.pop(city.currency, RewardBalance(points=0, cashback=ZERO))
    return WalletResponse(
        **dict(_build_balance_response(city_balance, city.currency)),
        points_amount=format_money(city_balance.points * city.point_value, city.currency),
        other_balances=[
            _build_balance_response(balance, currency)
            for currency, balance in balances.items()
            if balance.points or balance.cashback
        ],
        referral_bonus=format_money(city.referral_bonus, city.currency),
        referral_code=user.referral_code,
        referral_status=get_referral_status(user),
    )


def list_ledger_entries(user: User, page_query: PageQuery) -> LedgerEntryPage:
    statement = (
        select(LedgerEntry)
        .where(LedgerEntry.user_id == user.id)
        .options(
            joinedload(LedgerEntry.order).load_only(Order.number, Order.store_name_en, Order.store_name_ar)
        )
    )
    entries, next_cursor = fetch_page(
        statement, [LedgerEntry.created_at, LedgerEntry.sequence_number], page_query, descending=True
    )
    return LedgerEntryPage(items=[_build_entry_response(entry) for entry in entries], next_cursor=next_cursor)


def _build_balance_response(balance: RewardBalance, currency: str) -> RewardBalanceResponse:
    return RewardBalanceResponse(
        currency=currency, points=balance.points, cashback=format_money(balance.cashback, currency)
    )


def _build_entry_response(entry: LedgerEntry) -> LedgerEntryResponse:
    # The order of a referrer's bonus belongs to another customer.
    order = None if entry.kind is LedgerKind.REFERRAL else entry.order
    is_points = entry.kind in POINTS_KINDS
    return LedgerEntryResponse(
        id=entry.id,
        kind=entry.kind,
        currency=entry.currency,
        amount=str(int(entry.amount)) if is_points else format_money(entry.amount, entry.currency),
        order_number=order.number if order else None,
        store_name_en=order.store_name_en if order else None,
        store_name_ar=order.store_name_ar if order else None,
        at=entry.created_at,
    )
