"""What a goods quote and a parcel quote have in common."""

from dataclasses import dataclass
from typing import NamedTuple

from ataba.domain.checkout.pricing import Breakdown
from ataba.domain.enums import OrderKind
from ataba.domain.geo import calculate_travel_minutes
from ataba.domain.money import ZERO, format_money
from ataba.domain.rewards import Rewards, calculate_earned_rewards
from ataba.models.accounts.address import Address
from ataba.models.city import City
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.rewards import RewardBalance
from ataba.models.orders.order import Order
from ataba.schemas.checkout.quotes import QuoteResponse


@dataclass(frozen=True)
class Quote:
    kind: OrderKind
    city: City
    breakdown: Breakdown
    balance: Rewards
    distance_km: float | None
    prep_minutes: int = 0
    coupon: Coupon | None = None


class OrderDraft(NamedTuple):
    """A quote and the order that it describes, which is not inserted yet."""

    quote: Quote
    order: Order


def get_available_rewards(balance: RewardBalance | None) -> Rewards:
    return Rewards(balance.points, balance.cashback) if balance else Rewards(0, ZERO)


def build_order_draft(quote: Quote, dropoff: Address, **kind_specific_fields: object) -> OrderDraft:
    city, coupon = quote.city, quote.coupon
    order = Order(
        **vars(quote.breakdown),
        **kind_specific_fields,
        kind=quote.kind,
        city=city,
        city_id=city.id,
        currency=city.currency,
        point_value=city.point_value,
        points_per_unit=city.points_per_unit,
        cashback_percent=city.cashback_percent,
        commission_percent=city.commission_percent,
        address_id=dropoff.id,
        dropoff_label=dropoff.label,
        dropoff_line=dropoff.line,
        dropoff_notes=dropoff.notes,
        dropoff_lat=dropoff.lat,
        dropoff_lng=dropoff.lng,
        distance_km=quote.distance_km,
        prep_minutes=quote.prep_minutes,
    )
    if coupon is not None:
        order.coupon_id, order.coupon_code, order.discount_funded_by = (
            coupon.id,
            coupon.code,
            coupon.funded_by,
        )
    return OrderDraft(quote, order)


def build_quote_response(quote: Quote) -> QuoteResponse:
    city, breakdown, currency = quote.city, quote.breakdown, quote.city.currency
    earned = calculate_earned_rewards(breakdown.total, city.points_per_unit, city.cashback_percent, currency)
    return QuoteResponse(
        kind=quote.kind,
        currency=currency,
        subtotal=format_money(breakdown.subtotal, currency),
        delivery_fee=format_money(breakdown.delivery_fee, currency),
        discount=format_money(breakdown.discount, currency),
        coupon_code=quote.coupon.code if quote.coupon else None,
        points_used=breakdown.points_used,
        points_amount=format_money(breakdown.points_amount, currency),
        cashback_used=format_money(breakdown.cashback_used, currency),
        total=format_money(breakdown.total, currency),
        points_earned=earned.points,
        cashback_earned=format_money(earned.cashback, currency),
        points_balance=quote.balance.points,
        cashback_balance=format_money(quote.balance.cashback, currency),
        time_zone=city.time_zone,
        distance_km=quote.distance_km,
        eta_minutes=_calculate_eta_minutes(quote),
    )


def _calculate_eta_minutes(quote: Quote) -> int | None:
    if quote.distance_km is None:
        return None
    return quote.prep_minutes + calculate_travel_minutes(quote.distance_km)
