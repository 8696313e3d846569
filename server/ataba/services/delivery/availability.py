"""A rider's availability, and the figures shown beside it."""

from ataba.domain.clock import get_current_date
from ataba.domain.delivery.rules import MAX_CONSECUTIVE_EXPIRED_OFFERS, is_over_cash_limit
from ataba.domain.money import format_money
from ataba.models.accounts.user import User
from ataba.models.delivery.rider import Rider
from ataba.schemas.delivery.riders import RiderStatusResponse
from ataba.services.accounts.users import (
    lock_user,
    validate_no_pending_deletion,
)
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.delivery.cycle_requests import request_dispatch_cycle
from ataba.services.delivery.earnings import sum_daily_earnings
from ataba.services.delivery.offers import set_rider_unavailable
from ataba.services.settlement.entries import get_payable_amount


def build_rider_status(user: User) -> RiderStatusResponse:
    rider = get_row(Rider, user.id)
    city = rider.city
    (today,) = sum_daily_earnings(rider, [get_current_date(city.time_zone)])
    return RiderStatusResponse(
        is_available=rider.is_available,
        has_missed_offers=rider.consecutive_expired_offer_count >= MAX_CONSECUTIVE_EXPIRED_OFFERS,
        currency=city.currency,
        today_earnings=format_money(today.amount, city.currency),
        today_delivery_count=today.order_count,
        unpaid_earnings=format_money(get_payable_amount(user.id), city.currency),
        cash_balance=format_money(rider.cash_balance, city.currency),
        cash_limit=format_money(city.rider_cash_limit, city.currency),
        is_over_cash_limit=is_over_cash_limit(rider.cash_balance, city.rider_cash_limit),
    )


def update_availability(user: User, is_available: bool) -> None:
    lock_user(user)
    rider = lock_row(Rider, user.id)
    if is_available:
        validate_no_pending_deletion(user)
        rider.is_available = True
        rider.consecutive_expired_offer_count = 0
        request_dispatch_cycle(rider.city_id)
    else:
        set_rider_unavailable(rider)
    commit_transaction()
