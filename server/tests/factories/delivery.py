from decimal import Decimal

from factory import LazyAttribute, LazyFunction, SelfAttribute, SubFactory

from ataba.domain.clock import get_current_time
from ataba.domain.delivery.rules import OFFER_LIFETIME
from ataba.domain.enums import OrderStatus
from ataba.models.delivery.offer import Offer
from tests.factories.base import ModelFactory
from tests.factories.core import RiderFactory
from tests.factories.orders import OrderFactory


class ReadyOrderFactory(OrderFactory):
    status = OrderStatus.READY
    ready_at = LazyFunction(get_current_time)


class JobFactory(ReadyOrderFactory):
    rider = SubFactory(RiderFactory)
    rider_pay = Decimal(30)


class OfferFactory(ModelFactory):
    class Meta:
        model = Offer

    class Params:
        rider = SubFactory(RiderFactory)

    order = SubFactory(ReadyOrderFactory)
    rider_id = SelfAttribute("rider.user_id")
    pay = Decimal(30)
    pickup_distance_km = 0
    created_at = LazyFunction(get_current_time)
    expires_at = LazyAttribute(lambda offer: offer.created_at + OFFER_LIFETIME)
