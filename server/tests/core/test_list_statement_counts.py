"""Lists whose statement count no test of their own feature covers."""

from uuid import uuid4

import pytest

from ataba.domain.enums import OrderStatus, Role
from ataba.models.browse.favorite import Favorite
from ataba.models.delivery.message import Message
from tests.factories.admin import ProblemReportFactory
from tests.factories.checkout import PaymentMethodFactory
from tests.factories.core import CityFactory, RiderFactory, StoreFactory, UserFactory
from tests.factories.delivery import JobFactory, OfferFactory
from tests.factories.orders import OrderFactory, OrderLineFactory


@pytest.fixture
def order(database):
    return JobFactory()


@pytest.fixture
def extend_every_list(database, order):
    """Return a function that adds one entry to each list of the participants of `order`."""

    def add_entries():
        CityFactory(kuwait=True)
        RiderFactory()
        PaymentMethodFactory(user_id=order.customer_id)
        ProblemReportFactory(order=order, resolved_at=order.created_at)
        OrderLineFactory(order=OfferFactory(rider=order.rider).order)
        OrderLineFactory(order=OrderFactory(status=OrderStatus.DELIVERED, rider=order.rider))
        OrderLineFactory(order=JobFactory(status=OrderStatus.PREPARING, store=order.store))
        database.add(Favorite(user_id=order.customer_id, store_id=StoreFactory().id))
        parties = {"sender_id": order.rider_id, "recipient_id": order.customer_id}
        database.add(Message(order_id=order.id, client_id=uuid4(), text="On my way", **parties))
        database.commit()

    return add_entries


@pytest.mark.parametrize(
    ("role", "path_template"),
    [
        (Role.CUSTOMER, "/cities"),
        (Role.CUSTOMER, "/favorites"),
        (Role.CUSTOMER, "/recommendations?cityId={order.city_id}"),
        (Role.CUSTOMER, "/payment-methods"),
        (Role.CUSTOMER, "/orders/{order.id}/messages"),
        (Role.CUSTOMER, "/orders/{order.id}/problems"),
        (Role.RIDER, "/rider/offers"),
        (Role.RIDER, "/orders"),
        (Role.STORE_OPERATOR, "/orders"),
        (Role.ADMIN, "/orders"),
        (Role.ADMIN, "/admin/cities"),
        (Role.ADMIN, "/admin/orders/{order.id}/rider-candidates"),
    ],
)
def test_statement_count_does_not_grow_with_the_list(
    create_client, record_statements, order, extend_every_list, role, path_template
):
    user_ids = {
        Role.CUSTOMER: order.customer_id,
        Role.RIDER: order.rider_id,
        Role.STORE_OPERATOR: order.store.owner_id,
        Role.ADMIN: UserFactory(role=Role.ADMIN).id,
    }
    client = create_client(user_ids[role])

    def count_items_and_statements():
        with record_statements() as statements:
            items = client.get(path_template.format(order=order)).json["items"]
        return len(items), len(statements)

    extend_every_list()
    short_item_count, short_statement_count = count_items_and_statements()
    extend_every_list()
    extend_every_list()
    long_item_count, long_statement_count = count_items_and_statements()

    assert long_item_count > short_item_count
    assert long_statement_count == short_statement_count
