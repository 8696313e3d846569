"""Past orders and reviews. They go through the real routes at past times, so the ledgers agree."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from functools import cache
from itertools import cycle
from math import ceil
from typing import Any, NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select, update

from ataba.domain.clock import get_current_time
from ataba.models.accounts.address import Address
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order import Order
from ataba.services.accounts.sessions import create_session
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.delivery.offers import offer_order_to_rider
from dev.app import app
from dev.seed.accounts import TEST_STORE_KEY
from dev.seed.data_files import Record, read_data_file
from dev.seed.deals import create_flash_sale

# Every seeded store is open at this local time.
ORDER_TIME = time(13, 5)
HISTORY_DAY_COUNT = 7
DEFAULT_ORDER_COUNT = 2
ORDER_COUNTS = {TEST_STORE_KEY: 9, "bayt-al-sham": 4, "koi-kitchen": 3}
# These stores never close, so they take the orders of the last few hours.
RECENT_STORE_KEYS = [TEST_STORE_KEY, "bayt-al-sham", "green-basket", "forno-nile"]
RECENT_ORDER_AGES_MINUTES = [560, 470, 440, 350, 330, 310, 250, 190, 170, 150, 130, 90, 70, 50]


class PastOrder(NamedTuple):
    """Without `lines`, the order is for two of the store's first items."""

    store: Store
    placed_at: datetime
    lines: list[Record] | None = None


def create_history(
    stores: dict[str, Store], addresses: list[Address], riders: list[Rider], admin: User
) -> None:
    reviews = cycle(read_data_file("reviews.toml")["reviews"])

    def create_orders(schedule: list[PastOrder]) -> None:
        for index, (store, placed_at, lines) in enumerate(schedule):
            city_addresses = [address for address in addresses if address.city_id == store.city_id]
            city_riders = [rider for rider in riders if rider.city_id == store.city_id][:3]
            address = city_addresses[index % len(city_addresses)]
            with time_machine.travel(placed_at.timestamp()) as clock:
                order_lines = lines or _build_lines(store, address.user_id, first_item_index=index % 2)
                order_id = _place_order(store, address, order_lines)
                _deliver_order(order_id, store, city_riders[index % len(city_riders)], clock)
                _review_order(order_id, address.user_id, next(reviews))

    create_orders(_schedule_past_orders(stores))
    create_orders(_start_past_flash_sales(stores))
    with time_machine.travel(get_current_time() - timedelta(hours=10)):
        _deposit_cash(admin)
    create_orders(_schedule_recent_orders(stores))
    db_session.execute(update(Rider).values(is_available=False))


def _schedule_past_orders(stores: dict[str, Store]) -> list[PastOrder]:
    schedule: list[PastOrder] = []
    for store_key, store in stores.items():
        for _ in range(ORDER_COUNTS.get(store_key, DEFAULT_ORDER_COUNT)):
            index = len(schedule)
            placed_at = _get_order_time(store, days_ago=1 + index % HISTORY_DAY_COUNT)
            schedule.append(PastOrder(store, placed_at + timedelta(minutes=index)))
    return schedule


def _start_past_flash_sales(stores: dict[str, Store]) -> list[PastOrder]:
    """Create yesterday's flash sales, and return the orders that buy part of their stock."""
    schedule: list[PastOrder] = []
    for record in read_data_file("deals.toml")["flash_sales"]:
        store = stores[record["store"]]
        sale = create_flash_sale(record, store, starts_at=_get_order_time(store, days_ago=1))
        for quantity in record["ordered_quantities"]:
            schedule.append(PastOrder(store, sale.starts_at, [{"itemId": sale.item.id, "qty": quantity}]))
    commit_transaction()
    return schedule


def _get_order_time(store: Store, days_ago: int) -> datetime:
    order_date = get_current_time().date() - timedelta(days=days_ago)
    return datetime.combine(order_date, ORDER_TIME, ZoneInfo(store.city.time_zone))


def _schedule_recent_orders(stores: dict[str, Store]) -> list[PastOrder]:
    return [
        PastOrder(stores[store_key], get_current_time() - timedelta(minutes=age_minutes))
        for store_key, age_minutes in zip(cycle(RECENT_STORE_KEYS), RECENT_ORDER_AGES_MINUTES)
    ]


def _deposit_cash(admin: User) -> None:
    balances = db_session.execute(select(Rider.user_id, Rider.cash_balance).where(Rider.cash_balance > 0))
    for rider_id, cash_balance in balances.all():
        transfer = {"idempotencyKey": uuid4(), "kind": "cash_deposit", "amount": cash_balance}
        _call_api(admin.id, "POST", f"/admin/settlement-accounts/{rider_id}/transfers", transfer)


@cache
def _get_token(user_id: UUID) -> str:
    token = create_session(get_row(User, user_id))
    commit_transaction()
    return token


def _call_api(user_id: UUID, method: str, path: str, body: object = None) -> Any:
    headers = {"Authorization": f"Bearer {_get_token(user_id)}", "Idempotency-Key": str(uuid4())}
    with app.app_context():
        response = app.test_client().open(path, method=method, json=body, headers=headers)
    if response.status_code >= 400:
        raise RuntimeError(f"{method} {path} returned {response.text}")
    return response.json if response.data else None


def _build_lines(store: Store, customer_id: UUID, first_item_index: int) -> list[Record]:
    items = _call_api(customer_id, "GET", f"/stores/{store.id}/items")["items"]
    return [
        {
            "itemId": item["id"],
            "qty": max(1, ceil(store.min_order / 2 / Decimal(item["price"]))),
            "addons": [group["options"][0]["id"] for group in item["addonGroups"] if group["min"]],
        }
        for item in items[first_item_index : first_item_index + 2]
    ]


def _place_order(store: Store, address: Address, lines: list[Record]) -> str:
    cart = {"storeId": store.id, "addressId": address.id, "lines": lines}
    total = _call_api(address.user_id, "POST", "/orders/quote", cart)["total"]
    order = _call_api(
        address.user_id, "POST", "/orders", {**cart, "payMethod": "cash", "expectedTotal": total}
    )
    return str(order["id"])


def _deliver_order(order_id: str, store: Store, rider: Rider, clock: time_machine.Traveller) -> None:
    def advance_order(user_id: UUID, status: str, after_minutes: int) -> None:
        clock.shift(timedelta(minutes=after_minutes))
        _call_api(
            user_id,
            "PATCH",
            f"/orders/{order_id}/status",
            {"status": status, "cashCollected": status == "delivered"},
        )

    advance_order(store.owner_id, "accepted", 1)
    advance_order(store.owner_id, "preparing", 1)
    advance_order(store.owner_id, "ready", store.prep_minutes - 2)
    _call_api(rider.user_id, "PUT", "/rider/availability", {"isAvailable": True})
    locked_rider = lock_row(Rider, rider.user_id)
    locked_rider.lat, locked_rider.lng = store.city.center
    locked_rider.located_at = get_current_time()
    db_session.flush()
    offer_order_to_rider(lock_row(Order, UUID(order_id)), locked_rider)
    commit_transaction()
    offer = _call_api(rider.user_id, "GET", "/rider/offers")["items"][0]
    _call_api(rider.user_id, "POST", f"/rider/offers/{offer['id']}/accept")
    advance_order(rider.user_id, "picked_up", 2)
    advance_order(rider.user_id, "delivered", 9)


def _review_order(order_id: str, customer_id: UUID, review: Record) -> None:
    stars = dict(zip(["storeStars", "qualityStars", "deliveryStars"], review["stars"], strict=True))
    _call_api(customer_id, "POST", "/reviews", {"orderId": order_id, "text": review["text"], **stars})
