"""Finding orders by number or by the customer's phone."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, select

from ataba.domain.errors import RefusalError
from ataba.domain.text import normalize_digits, normalize_phone
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.orders.order import Order
from ataba.schemas.admin.orders import AdminOrderQuery
from ataba.schemas.orders.responses import OrderPage
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import get_row
from ataba.services.orders.access import build_visibility_condition
from ataba.services.orders.responses import ORDER_LOAD_OPTIONS, build_order_responses

# Eighteen digits always fit a BIGINT.
ORDER_NUMBER_PATTERN = re.compile(r"#?\s*([0-9]{1,18})")


def search_orders(admin: User, query: AdminOrderQuery) -> OrderPage:
    """Return the orders of any city that match `query.q`, or without it those of the city. Newest first."""
    city = get_row(City, query.city_id)
    condition = _build_search_condition(query.q, city.country) if query.q else Order.city_id == city.id
    statement = select(Order).where(condition, build_visibility_condition(admin)).options(*ORDER_LOAD_OPTIONS)
    if query.only_active:
        statement = statement.where(Order.finished_at.is_(None))
    orders, next_cursor = fetch_page(statement, [Order.created_at, Order.id], query, descending=True)
    return OrderPage(items=build_order_responses(orders, admin), next_cursor=next_cursor)


def _build_search_condition(search_text: str, country: str) -> ColumnElement[bool]:
    is_from_customer = Order.customer_id.in_(_find_user_ids_by_phone(search_text, country))
    number_match = ORDER_NUMBER_PATTERN.fullmatch(normalize_digits(search_text))
    return is_from_customer | (Order.number == int(number_match[1])) if number_match else is_from_customer


def _find_user_ids_by_phone(search_text: str, country: str) -> list[UUID]:
    try:
        phone = normalize_phone(search_text, country)
    except RefusalError:
        return []
    return list(
        db_session.scalars(select(User.id).where((User.phone == phone) | (User.contact_phone == phone)))
    )
