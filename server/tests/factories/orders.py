"""Factories that insert orders directly, without reservations, payments or events."""

from datetime import timedelta
from decimal import Decimal

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory, Trait

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderKind, OrderStatus, ParcelSize, PaymentStatus, PayMethod
from ataba.domain.orders.transitions import FINISHED_STATUSES
from ataba.models.orders.order import Order
from ataba.models.orders.order_line import OrderLine
from tests.factories.base import ModelFactory
from tests.factories.core import ItemFactory, StoreFactory, UserFactory, get_default_city


class OrderFactory(ModelFactory):
    """A placed cash order of 100 + 10, going 2 km north from the city center."""

    class Meta:
        model = Order

    class Params:
        parcel = Trait(
            kind=OrderKind.PARCEL,
            store=None,
            subtotal=Decimal(0),
            prep_minutes=0,
            parcel_size=ParcelSize.SMALL,
            parcel_description="Documents",
            recipient_name="Mona",
        )

    kind = OrderKind.GOODS
    status = OrderStatus.PLACED
    city = LazyFunction(get_default_city)
    customer = SubFactory(UserFactory)
    store = SubFactory(StoreFactory, city=SelfAttribute("..city"))
    idempotency_key = Sequence(lambda index: f"key-{index}")
    request_hash = ""
    store_name_en = SelfAttribute("store.name_en", default=None)
    store_name_ar = SelfAttribute("store.name_ar", default=None)
    pickup_line = "26 July St"
    pickup_lat = SelfAttribute("city.lat")
    pickup_lng = SelfAttribute("city.lng")
    dropoff_label = "Home"
    dropoff_line = "14 Brazil St, Zamalek"
    dropoff_phone = SelfAttribute("customer.contact_phone")
    dropoff_lat = LazyAttribute(lambda order: order.pickup_lat + 0.018)
    dropoff_lng = SelfAttribute("pickup_lng")
    distance_km = 2.0
    currency = SelfAttribute("city.currency")
    subtotal = Decimal(100)
    delivery_fee = Decimal(10)
    total = LazyAttribute(lambda order: order.subtotal + order.delivery_fee)
    point_value = SelfAttribute("city.point_value")
    points_per_unit = SelfAttribute("city.points_per_unit")
    cashback_percent = SelfAttribute("city.cashback_percent")
    commission_percent = SelfAttribute("city.commission_percent")
    pay_method = PayMethod.CASH
    payment_status = PaymentStatus.CASH_DUE
    prep_minutes = 15
    created_at = LazyFunction(get_current_time)
    confirmed_at = SelfAttribute("created_at")
    placed_at = SelfAttribute("created_at")
    ready_at = LazyAttribute(lambda order: order.placed_at + timedelta(minutes=order.prep_minutes))
    promised_at = LazyAttribute(lambda order: order.ready_at + timedelta(minutes=6))
    eta_at = SelfAttribute("promised_at")
    finished_at = LazyAttribute(lambda order: order.created_at if order.status in FINISHED_STATUSES else None)


class OrderLineFactory(ModelFactory):
    class Meta:
        model = OrderLine

    class Params:
        order = SubFactory(OrderFactory)
        item = SubFactory(ItemFactory, store=SelfAttribute("..order.store"))

    order_id = SelfAttribute("order.id")
    sort = Sequence(int)
    item_id = SelfAttribute("item.id")
    name_en = SelfAttribute("item.name_en")
    name_ar = SelfAttribute("item.name_ar")
    qty = 1
    unit_price = SelfAttribute("item.price")
    line_total = LazyAttribute(lambda line: line.unit_price * line.qty)
    store_total = SelfAttribute("line_total")
