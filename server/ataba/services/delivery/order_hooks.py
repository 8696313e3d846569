from ataba.domain.orders.transitions import FINISHED_STATUSES
from ataba.models.delivery.offer import Offer, OfferStatus
from ataba.models.orders.order import Order
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.eligibility import needs_rider
from ataba.services.delivery.offers import announce_rider_change, close_offers


def update_dispatch_after_transition(order: Order) -> None:
    """Call after the locked `order` got a new status, and after a parcel order is confirmed."""
    if needs_rider(order):
        request_dispatch_cycle(order.city_id)
    elif order.status in FINISHED_STATUSES:
        if order.rider_id is None:
            close_offers(OfferStatus.WITHDRAWN, Offer.order_id == order.id)
        else:
            announce_rider_change([order.rider_id])
            request_dispatch_cycle(order.city_id)
