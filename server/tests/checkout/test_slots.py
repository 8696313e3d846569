from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.factories.core import ItemFactory, StoreFactory, build_daily_hours

CAIRO_ZONE = ZoneInfo("Africa/Cairo")


def parse_cairo_time(local_time):
    return datetime.fromisoformat(local_time).replace(tzinfo=CAIRO_ZONE).astimezone(UTC)


@pytest.fixture
def set_cairo_time(time_machine):
    return lambda local_time: time_machine.move_to(parse_cairo_time(local_time), tick=False)


@pytest.fixture
def list_slot_starts(client):
    def fetch_local_starts(store):
        slots = client.get(f"/stores/{store.id}/slots").json["items"]
        starts = [datetime.fromisoformat(slot["startsAt"]).astimezone(CAIRO_ZONE) for slot in slots]
        return [f"{start:%Y-%m-%d %H:%M}" for start in starts]

    return fetch_local_starts


def test_slots_run_from_one_hour_to_seven_days_ahead(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-01-14 12:10")

    starts = list_slot_starts(StoreFactory())

    assert (starts[0], starts[-1]) == ("2027-01-14 13:30", "2027-01-21 11:30")


def test_store_that_never_closes_offers_slots_across_midnight(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-01-14 20:00")

    starts = list_slot_starts(StoreFactory(prep_minutes=90))

    assert {"2027-01-14 23:30", "2027-01-15 00:00", "2027-01-15 00:30"} <= set(starts)


def test_first_slot_leaves_preparation_time_after_opening(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-01-14 09:00")
    store = StoreFactory(hours=build_daily_hours("13:00", "22:00"), prep_minutes=45)

    assert list_slot_starts(store)[0] == "2027-01-14 14:00"


def test_last_slot_of_the_day_ends_at_closing(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-01-14 20:10")
    store = StoreFactory(hours=build_daily_hours("13:00", "22:15"))

    assert list_slot_starts(store)[:2] == ["2027-01-14 21:30", "2027-01-15 13:30"]


def test_hour_skipped_by_daylight_saving_has_no_slots(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-04-29 22:10")
    store = StoreFactory(hours=build_daily_hours("18:00", "03:00"))

    assert list_slot_starts(store)[:3] == ["2027-04-29 23:30", "2027-04-30 01:00", "2027-04-30 01:30"]


def test_slot_has_its_date_and_hour_in_the_citys_zone(set_cairo_time, client):
    set_cairo_time("2027-04-29 23:00")

    slot = client.get(f"/stores/{StoreFactory().id}/slots").json["items"][0]

    assert (slot["startsAt"], slot["localDate"], slot["localHour"]) == (
        "2027-04-29T22:00:00Z",
        "2027-04-30",
        1,
    )


def test_busy_mode_delays_the_first_slot(set_cairo_time, list_slot_starts):
    set_cairo_time("2027-01-14 12:00")
    store = StoreFactory(
        prep_minutes=50, busy_extra_minutes=15, busy_until=parse_cairo_time("2027-01-14 15:00")
    )

    assert list_slot_starts(store)[0] == "2027-01-14 13:30"


def test_store_that_is_switched_off_has_no_slots(list_slot_starts):
    assert list_slot_starts(StoreFactory(is_accepting_orders=False)) == []


def test_order_after_closing_is_refused_without_a_charge(set_cairo_time, create_customer, payment_gateway):
    set_cairo_time("2027-01-14 22:01")
    customer = create_customer(ItemFactory(store__hours=build_daily_hours("13:00", "22:00")))

    assert customer.place_order(payMethod="card", expectedTotal="110.00").json["code"] == "store_closed"
    assert payment_gateway.list_payments() == []


def test_closed_store_takes_an_order_that_is_released_before_its_slot(set_cairo_time, create_customer):
    set_cairo_time("2027-01-14 09:00")
    customer = create_customer(ItemFactory(store__hours=build_daily_hours("13:00", "22:00")))

    order = customer.place_order(scheduledFor="2027-01-14T12:00:00Z").json

    assert (order["status"], order["placedAt"]) == ("scheduled", "2027-01-14T11:45:00Z")


@pytest.mark.parametrize("lead_time", [timedelta(minutes=30), timedelta(minutes=70), timedelta(days=8)])
def test_time_that_is_not_an_offered_slot_is_refused(set_cairo_time, create_customer, item, lead_time):
    set_cairo_time("2027-01-14 12:00")
    scheduled_for = parse_cairo_time("2027-01-14 12:00") + lead_time

    response = create_customer(item).place_order(scheduledFor=scheduled_for.isoformat())

    assert response.json["code"] == "slot_unavailable"


@pytest.mark.parametrize(("local_time", "expected_minutes"), [("13:59", 35), ("14:00", 20)])
def test_quote_includes_busy_minutes_until_they_end(
    set_cairo_time, create_customer, local_time, expected_minutes
):
    set_cairo_time(f"2027-01-14 {local_time}")
    store = StoreFactory(
        prep_minutes=20, busy_extra_minutes=15, busy_until=parse_cairo_time("2027-01-14 14:00")
    )

    assert create_customer(ItemFactory(store=store)).request_quote().json["etaMinutes"] == expected_minutes


@pytest.mark.parametrize(
    ("local_time", "is_open"),
    [("2027-01-15 02:00", True), ("2027-01-14 02:00", False), ("2027-01-15 03:00", False)],
)
def test_list_page_and_checkout_agree_on_overnight_hours(
    set_cairo_time, create_customer, local_time, is_open
):
    set_cairo_time(local_time)
    item = ItemFactory(store__hours=[{"day": 4, "open": "15:00", "close": "03:00"}])
    customer = create_customer(item)

    assert customer.http.get(f"/stores?cityId={item.city_id}").json["items"][0]["open"] is is_open
    assert customer.http.get(f"/stores/{item.store_id}").json["open"] is is_open
    assert customer.place_order().json.get("code") == (None if is_open else "store_closed")
