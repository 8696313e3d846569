import pytest
from sqlalchemy import select

from ataba.domain.errors import FieldError
from ataba.models.orders.order import Order
from ataba.schemas.base import PageQuery
from ataba.services.core.pagination import encode_cursor, fetch_page
from tests.factories.orders import OrderFactory

SORT_COLUMNS = [Order.created_at, Order.id]


def test_pages_return_each_row_once_when_sort_values_tie(app):
    first_order = OrderFactory()
    orders = [first_order, *OrderFactory.create_batch(2, created_at=first_order.created_at)]

    first_page, cursor = fetch_page(select(Order), SORT_COLUMNS, PageQuery(limit=2))
    second_page, last_cursor = fetch_page(select(Order), SORT_COLUMNS, PageQuery(limit=2, cursor=cursor))

    assert [order.id for order in [*first_page, *second_page]] == sorted(order.id for order in orders)
    assert last_cursor is None


@pytest.mark.parametrize("cursor", ["x", "عتبة", "MQ==", encode_cursor([1]), encode_cursor(["a", "b"])])
def test_invalid_cursor_is_a_field_error(cursor):
    with pytest.raises(FieldError):
        fetch_page(select(Order), SORT_COLUMNS, PageQuery(cursor=cursor))
