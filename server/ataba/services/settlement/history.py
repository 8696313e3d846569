"""Pages of settlement entries, newest first."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from ataba.domain.money import format_money
from ataba.models.accounts.user import User
from ataba.models.deals.settlement import SettlementEntry
from ataba.models.orders.order import Order
from ataba.schemas.base import PageQuery
from ataba.schemas.deals.sales import StatementEntryQuery
from ataba.schemas.deals.settlement import SettlementEntryPage, SettlementEntryResponse
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.core.pagination import fetch_page
from ataba.services.settlement.accounts import get_account
from ataba.services.settlement.periods import build_period_condition


def list_account_entries(party_id: UUID, page_query: PageQuery) -> SettlementEntryPage:
    return _fetch_entry_page(SettlementEntry.party_id == party_id, get_account(party_id).currency, page_query)


def list_statement_entries(operator: User, query: StatementEntryQuery) -> SettlementEntryPage:
    store = get_owned_store(operator)
    return _fetch_entry_page(build_period_condition(store, query), store.city.currency, query)


def _fetch_entry_page(
    condition: ColumnElement[bool], currency: str, page_query: PageQuery
) -> SettlementEntryPage:
    entries, next_cursor = fetch_page(
        select(SettlementEntry)
        .where(condition)
        .options(joinedload(SettlementEntry.order).load_only(Order.number)),
        [SettlementEntry.created_at, SettlementEntry.id],
        page_query,
        descending=True,
    )
    responses = [
        SettlementEntryResponse(
            id=entry.id,
            kind=entry.kind,
            currency=currency,
            amount=format_money(entry.amount, currency),
            order_number=entry.order.number if entry.order else None,
            at=entry.created_at,
        )
        for entry in entries
    ]
    return SettlementEntryPage(items=responses, next_cursor=next_cursor)
