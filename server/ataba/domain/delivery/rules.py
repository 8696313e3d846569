"""Time limits, pay and the cash limit of riders."""

from datetime import timedelta
from decimal import Decimal

from ataba.domain.enums import PaymentStatus
from ataba.domain.money import round_money

OFFER_LIFETIME = timedelta(seconds=45)
MAX_OPEN_OFFERS_PER_RIDER = 3
MAX_CONSECUTIVE_EXPIRED_OFFERS = 3
# After an offer expires, other riders get this long before the same rider is asked again.
REOFFER_DELAY = timedelta(minutes=1)
# A rider whose latest location is older gets no offers and cannot accept one.
MAX_LOCATION_AGE = timedelta(minutes=2)
# Measured from the time at which the order is ready.
NO_RIDER_TIMEOUT = timedelta(minutes=45)
MAX_PAID_PICKUP_KM = 5


def calculate_rider_pay(
    base_pay: Decimal, pay_per_km: Decimal, pickup_km: float, dropoff_km: float, currency: str
) -> Decimal:
    paid_km = Decimal(f"{min(pickup_km, MAX_PAID_PICKUP_KM) + dropoff_km:.3f}")
    return round_money(base_pay + pay_per_km * paid_km, currency)


def has_cash_to_collect(payment_status: PaymentStatus, total: Decimal) -> bool:
    return payment_status is PaymentStatus.CASH_DUE and total > 0


def is_over_cash_limit(cash_balance: Decimal, cash_limit: Decimal) -> bool:
    return cash_balance > cash_limit
