"""The balances of stores and riders, as admins see them."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, literal, select, tuple_, union_all

from ataba.domain.delivery.rules import is_over_cash_limit
from ataba.domain.errors import NotFoundError
from ataba.domain.money import ZERO, format_money
from ataba.domain.settlement import SettlementParty
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.settlement import PayableBalance
from ataba.models.delivery.rider import Rider
from ataba.schemas.deals.settlement import (
    SettlementAccount,
    SettlementAccountPage,
    SettlementAccountQuery,
    SettlementTotals,
)
from ataba.services.core.pagination import decode_cursor, encode_cursor
from ataba.services.core.transactions import get_row
from ataba.services.search.text import build_text_match, normalize_search_text

# Amounts have at most three decimal places. The cursor holds thousandths, an integer with checked bounds.
CURSOR_SCALE = 3

# A store or rider has an account from its first settlement entry on.
# Users are outer-joined so that PostgreSQL omits the join when a statement reads none of their columns.
ACCOUNTS = union_all(
    select(
        Store.id,
        literal(SettlementParty.STORE.value).label("party"),
        Store.city_id,
        Store.name_en,
        Store.name_ar,
        Store.search_text,
        Store.phone,
        User.deleted_at,
        PayableBalance.amount.label("payable"),
        literal(ZERO).label("cash"),
    )
    .outerjoin_from(Store, User, User.id == Store.owner_id)
    .join(PayableBalance, PayableBalance.party_id == Store.id),
    select(
        Rider.user_id,
        literal(SettlementParty.RIDER.value),
        Rider.city_id,
        User.name.label("name_en"),
        User.name.label("name_ar"),
        normalize_search_text(User.name),
        func.coalesce(User.contact_phone, User.phone),
        User.deleted_at,
        PayableBalance.amount,
        Rider.cash_balance,
    )
    .outerjoin_from(Rider, User)
    .join(PayableBalance, PayableBalance.party_id == Rider.user_id),
).subquery()


def get_settlement_totals(city_id: UUID) -> SettlementTotals:
    city = get_row(City, city_id)
    is_store = ACCOUNTS.c.party == SettlementParty.STORE.value
    store_payable, rider_payable, rider_cash = db_session.execute(
        select(
            func.sum(ACCOUNTS.c.payable).filter(is_store),
            func.sum(ACCOUNTS.c.payable).filter(~is_store),
            func.sum(ACCOUNTS.c.cash),
        ).where(ACCOUNTS.c.city_id == city_id)
    ).one()
    return SettlementTotals(
        currency=city.currency,
        store_payable=format_money(store_payable or ZERO, city.currency),
        rider_payable=format_money(rider_payable or ZERO, city.currency),
        rider_cash=format_money(rider_cash or ZERO, city.currency),
    )


def list_accounts(city_id: UUID, query: SettlementAccountQuery) -> SettlementAccountPage:
    """Return the accounts with the most to settle first."""
    city = get_row(City, city_id)
    unsettled_amount = func.abs(ACCOUNTS.c.payable) + ACCOUNTS.c.cash
    statement = select(ACCOUNTS, unsettled_amount.label("unsettled_amount")).where(
        ACCOUNTS.c.city_id == city_id, ACCOUNTS.c.party == query.party.value
    )
    if query.q:
        statement = statement.where(build_text_match(ACCOUNTS.c.search_text, query.q))
    if query.cursor:
        scaled_amount, account_id = decode_cursor(query.cursor, [int, UUID])
        cursor_key = (Decimal(scaled_amount).scaleb(-CURSOR_SCALE), account_id)
        statement = statement.where(tuple_(unsettled_amount, ACCOUNTS.c.id) < cursor_key)
    statement = statement.order_by(unsettled_amount.desc(), ACCOUNTS.c.id.desc()).limit(query.limit + 1)
    rows = db_session.execute(statement).all()

    page = SettlementAccountPage(items=[_build_account(row, city) for row in rows[: query.limit]])
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        page.next_cursor = encode_cursor([int(last_row.unsettled_amount.scaleb(CURSOR_SCALE)), last_row.id])
    return page


def get_account(party_id: UUID) -> SettlementAccount:
    row = db_session.execute(select(ACCOUNTS).where(ACCOUNTS.c.id == party_id)).first()
    if row is None:
        raise NotFoundError("Settlement account", party_id)
    return _build_account(row, get_row(City, row.city_id))


def _build_account(row: Row[*tuple[Any, ...]], city: City) -> SettlementAccount:
    return SettlementAccount(
        id=row.id,
        party=row.party,
        name_en=row.name_en,
        name_ar=row.name_ar,
        phone=row.phone,
        is_deleted=row.deleted_at is not None,
        currency=city.currency,
        payable=format_money(row.payable, city.currency),
        cash=format_money(row.cash, city.currency),
        is_over_cash_limit=is_over_cash_limit(row.cash, city.rider_cash_limit),
    )
