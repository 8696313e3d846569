"""Quotes and orders for parcels. A parcel has no lines: its whole price is the delivery fee."""

from decimal import Decimal

from ataba.domain.checkout.pricing import SpendableRewards, price_order
from ataba.domain.enums import OrderKind, ParcelSize
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.geo import calculate_distance_km
from ataba.domain.money import ZERO, round_money
from ataba.domain.text import normalize_phone
from ataba.models.accounts.address import Address
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.rewards import RewardBalance
from ataba.models.orders.order import Order
from ataba.schemas.checkout.inputs import ParcelOrderInput, ParcelQuoteInput
from ataba.services.accounts.addresses import get_owned_address
from ataba.services.checkout.placement import place_order
from ataba.services.checkout.quotes import OrderDraft, Quote, build_order_draft, get_available_rewards


def quote_parcel(quote_input: ParcelQuoteInput, customer: User) -> Quote:
    pickup, dropoff = _get_addresses(quote_input, customer)
    city = pickup.city
    if quote_input.recipient_phone:
        normalize_phone(quote_input.recipient_phone, city.country)
    distance_km = calculate_distance_km(pickup.location, dropoff.location)
    balance = get_available_rewards(db_session.get(RewardBalance, (customer.id, city.currency)))
    price = price_order(
        lines=[],
        delivery_fee=_calculate_fee(city, distance_km, quote_input.size),
        coupons=[],
        rewards=SpendableRewards(cashback=balance.cashback if quote_input.use_cashback else ZERO),
        currency=city.currency,
    )
    return Quote(OrderKind.PARCEL, city, price.breakdown, balance, distance_km)


def place_parcel_order(order_input: ParcelOrderInput, customer: User, idempotency_key: str) -> Order:
    return place_order(order_input, customer, idempotency_key, lambda: _draft_order(order_input, customer))


def _get_addresses(quote_input: ParcelQuoteInput, customer: User) -> tuple[Address, Address]:
    pickup = get_owned_address(customer, quote_input.pickup_address_id)
    dropoff = get_owned_address(customer, quote_input.dropoff_address_id)
    if pickup.id == dropoff.id:
        raise FieldError("dropoffAddressId", "dropoffAddressId must differ from pickupAddressId")
    if pickup.city_id != dropoff.city_id:
        raise RefusalError(
            ReasonCode.DIFFERENT_CITY, f"pickup is in city {pickup.city_id} and drop-off in {dropoff.city_id}"
        )
    city = pickup.city
    if not (city.active and city.contains_point(pickup.location) and city.contains_point(dropoff.location)):
        raise RefusalError(
            ReasonCode.CITY_NOT_SERVED, f"city {city.id} must be active and contain both addresses"
        )
    return pickup, dropoff


def _calculate_fee(city: City, distance_km: float, size: ParcelSize) -> Decimal:
    surcharges = {
        ParcelSize.SMALL: ZERO,
        ParcelSize.MEDIUM: city.parcel_medium_surcharge,
        ParcelSize.LARGE: city.parcel_large_surcharge,
    }
    distance_fee = city.parcel_fee_per_km * Decimal(distance_km)
    return round_money(city.parcel_base_fee + distance_fee + surcharges[size], city.currency)


def _draft_order(order_input: ParcelOrderInput, customer: User) -> OrderDraft:
    pickup, dropoff = _get_addresses(order_input, customer)
    return build_order_draft(
        quote_parcel(order_input, customer),
        dropoff=dropoff,
        dropoff_phone=normalize_phone(order_input.recipient_phone, pickup.city.country),
        pickup_line=pickup.line,
        pickup_notes=pickup.notes,
        pickup_phone=customer.contact_phone or customer.phone,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        lines=[],
        parcel_size=order_input.size,
        parcel_description=order_input.description,
        recipient_name=order_input.recipient_name,
    )
