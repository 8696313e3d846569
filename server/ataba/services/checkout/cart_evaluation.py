"""Prices a cart and collects every reason why it cannot be ordered. Takes no lock."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import contains_eager, defer

from ataba.domain.catalog.hours import is_open_at
from ataba.domain.checkout.pricing import LinePrice, SpendableRewards, price_order
from ataba.domain.checkout.slots import list_slots
from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderKind
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError
from ataba.domain.geo import calculate_distance_km
from ataba.domain.money import MAX_AMOUNT, ZERO, format_money
from ataba.domain.rewards import Rewards
from ataba.models.accounts.address import Address
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.rewards import RewardBalance
from ataba.schemas.checkout.inputs import CartInput
from ataba.services.checkout.cart_lines import MatchedLine, RefusedLine, build_line_terms, match_cart_lines
from ataba.services.checkout.coupons import explain_missing_discount, list_usable_coupons
from ataba.services.checkout.quotes import Quote, get_available_rewards

CUSTOMER_ID = bindparam("customer_id", type_=Address.user_id.type)
UNUSED_STORE_COLUMNS = (
    Store.search_text,
    Store.cuisines,
    Store.status_reason,
    Store.submitted_at,
    Store.consecutive_unanswered_count,
    Store.rating_sum,
    Store.rating_count,
    Store.catalog_version,
)
SELECT_STORE_ADDRESS_AND_BALANCE = (
    select(Store, Address, RewardBalance)
    .join(Store.city)
    .outerjoin(Address, and_(Address.id == bindparam("address_id"), Address.user_id == CUSTOMER_ID))
    .outerjoin(
        RewardBalance, and_(RewardBalance.user_id == CUSTOMER_ID, RewardBalance.currency == City.currency)
    )
    .options(
        contains_eager(Store.city).load_only(
            City.currency,
            City.time_zone,
            City.active,
            City.lat,
            City.lng,
            City.radius_km,
            City.commission_percent,
            City.points_per_unit,
            City.point_value,
            City.cashback_percent,
        ),
        *map(defer, UNUSED_STORE_COLUMNS),
    )
    .where(Store.id == bindparam("store_id"))
)


@dataclass(frozen=True)
class EvaluatedCart:
    """The dictionaries are keyed by line index. `problems` includes the line and coupon problems."""

    quote: Quote
    store: Store
    address: Address | None
    lines: dict[int, MatchedLine]
    line_prices: dict[int, LinePrice]
    refused_lines: dict[int, RefusedLine]
    coupon_problem: RefusalError | None
    problems: list[RefusalError]


def evaluate_cart(cart: CartInput, customer_id: UUID | None) -> EvaluatedCart:
    now = get_current_time()
    store, address, balance = _load_store_address_and_balance(cart, customer_id)
    city = store.city
    lines, refused_lines = match_cart_lines(cart.lines, store.id, now)
    try:
        coupons, coupon_problem = list_usable_coupons(cart.coupon_code, store, customer_id, now), None
    except RefusalError as error:
        coupons, coupon_problem = [], error

    price = price_order(
        lines=[build_line_terms(line) for line in lines.values()],
        delivery_fee=store.delivery_fee,
        coupons=coupons,
        rewards=SpendableRewards(
            points=balance.points if cart.use_points else 0,
            point_value=city.point_value,
            cashback=balance.cashback if cart.use_cashback else ZERO,
        ),
        currency=city.currency,
    )
    if cart.coupon_code and coupons and price.coupon_id is None:
        coupon_problem = explain_missing_discount(coupons[0], price.breakdown.subtotal, city.currency)

    quote = Quote(
        kind=OrderKind.GOODS,
        city=city,
        breakdown=price.breakdown,
        balance=balance,
        distance_km=calculate_distance_km(store.location, address.location) if address else None,
        prep_minutes=store.get_prep_minutes(cart.scheduled_for or now),
        coupon=db_session.get_one(Coupon, price.coupon_id) if price.coupon_id else None,
    )
    problems = [
        *_find_timing_problems(store, cart.scheduled_for, now),
        *_find_area_problems(store, address),
        *_find_line_problems(cart, refused_lines),
        *_find_amount_problems(store, quote),
        *([coupon_problem] if coupon_problem else []),
    ]
    line_prices = dict(zip(lines, price.lines, strict=True))
    return EvaluatedCart(quote, store, address, lines, line_prices, refused_lines, coupon_problem, problems)


def _load_store_address_and_balance(
    cart: CartInput, customer_id: UUID | None
) -> tuple[Store, Address | None, Rewards]:
    parameters = {"store_id": cart.store_id, "address_id": cart.address_id, "customer_id": customer_id}
    row = db_session.execute(SELECT_STORE_ADDRESS_AND_BALANCE, parameters).first()
    if row is None or row.Store.status in (ApprovalStatus.PENDING, ApprovalStatus.DECLINED):
        raise NotFoundError("Store", cart.store_id)
    store, address, balance = row
    if cart.address_id is not None and address is None:
        raise NotFoundError("Address", cart.address_id)
    return store, address, get_available_rewards(balance)


def _find_timing_problems(
    store: Store, scheduled_for: datetime | None, now: datetime
) -> Iterator[RefusalError]:
    if scheduled_for is None:
        if not is_open_at(store.schedule, now):
            yield RefusalError(ReasonCode.STORE_CLOSED, f"store {store.id} is closed at {now.isoformat()}")
    elif all(
        slot.starts_at != scheduled_for for slot in list_slots(store.schedule, store.get_prep_minutes, now)
    ):
        yield RefusalError(ReasonCode.SLOT_UNAVAILABLE, f"no slot starts at {scheduled_for.isoformat()}")


def _find_area_problems(store: Store, address: Address | None) -> Iterator[RefusalError]:
    if address is None:
        return
    distance_km = calculate_distance_km(store.location, address.location)
    is_in_city = address.city_id == store.city_id and store.city.contains_point(address.location)
    if not is_in_city or distance_km > store.delivery_radius_km:
        yield RefusalError(
            ReasonCode.OUTSIDE_DELIVERY_AREA,
            f"address must be in the store's city and within {store.delivery_radius_km} km, "
            f"got {distance_km:.1f} km",
        )


def _find_line_problems(cart: CartInput, refused_lines: dict[int, RefusedLine]) -> Iterator[RefusalError]:
    for code in sorted({line.problem for line in refused_lines.values()}):
        indexes = [index for index, line in refused_lines.items() if line.problem is code]
        details = {"lineIndexes": indexes, "itemIds": [str(cart.lines[index].item_id) for index in indexes]}
        yield RefusalError(code, f"lines at indexes {indexes} cannot be ordered: {code}", details)


def _find_amount_problems(store: Store, quote: Quote) -> Iterator[RefusalError]:
    subtotal, currency = quote.breakdown.subtotal, quote.city.currency
    if subtotal < store.min_order:
        yield RefusalError(
            ReasonCode.BELOW_MINIMUM_ORDER,
            f"subtotal must be at least {store.min_order}, got {subtotal}",
            {"minOrder": format_money(store.min_order, currency), "currency": currency},
        )
    if subtotal + store.delivery_fee > MAX_AMOUNT:
        yield RefusalError(
            ReasonCode.ORDER_TOO_LARGE, f"subtotal={subtotal} plus the fee must be at most {MAX_AMOUNT}"
        )
