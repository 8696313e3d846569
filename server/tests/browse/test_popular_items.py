import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, StoreType
from ataba.services.browse.popular_items import MAX_POPULAR_ITEM_COUNT
from tests.factories.core import ItemFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


@pytest.fixture
def store(app):
    return StoreFactory(type=StoreType.RESTAURANT)


@pytest.fixture
def fetch_popular_item_ids(client, store, refresh_statistics):
    store_id = store.id

    def fetch_after_refresh():
        refresh_statistics()
        return client.get(f"/stores/{store_id}").json["popularItemIds"]

    return fetch_after_refresh


def create_ordered_item(store, order_count, removed_at=None, status=OrderStatus.DELIVERED, **order_fields):
    """Return the id of a new item with `order_count` orders, by default each from a new customer."""
    item = ItemFactory(store=store)
    for order in OrderFactory.create_batch(order_count, store=store, status=status, **order_fields):
        OrderLineFactory(order=order, item=item, removed_at=removed_at)
    return str(item.id)


def test_store_without_orders_has_no_popular_items(fetch_popular_item_ids):
    create_ordered_item(StoreFactory(type=StoreType.RESTAURANT), 2)

    assert fetch_popular_item_ids() == []


def test_items_are_ranked_by_customer_count(store, fetch_popular_item_ids):
    second_id, first_id = create_ordered_item(store, 2), create_ordered_item(store, 3)

    assert fetch_popular_item_ids() == [first_id, second_id]


def test_one_customer_does_not_make_an_item_popular(store, fetch_popular_item_ids):
    create_ordered_item(store, 3, customer=UserFactory())

    assert fetch_popular_item_ids() == []


def test_cancelled_orders_do_not_count(store, fetch_popular_item_ids):
    delivered_item_id = create_ordered_item(store, 2)
    create_ordered_item(store, 2, status=OrderStatus.CANCELLED)

    assert fetch_popular_item_ids() == [delivered_item_id]


def test_removed_lines_do_not_count(store, fetch_popular_item_ids):
    create_ordered_item(store, 2, removed_at=get_current_time())

    assert fetch_popular_item_ids() == []


def test_popular_item_count_is_limited(store, fetch_popular_item_ids):
    for _ in range(MAX_POPULAR_ITEM_COUNT + 1):
        create_ordered_item(store, 2)

    assert len(fetch_popular_item_ids()) == MAX_POPULAR_ITEM_COUNT
