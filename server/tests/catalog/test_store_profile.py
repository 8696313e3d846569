from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.core import CityFactory, StoreFactory

THURSDAY_NOON = datetime(2027, 1, 14, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(THURSDAY_NOON, tick=False)


@pytest.fixture
def update_store(store_client):
    return lambda **changes: store_client.patch("/my-store", json=changes).json


def build_hours(*intervals):
    return [{"day": day, "open": open_time, "close": close_time} for day, open_time, close_time in intervals]


def build_override(starts_on, ends_on, *intervals):
    intervals = [{"open": open_time, "close": close_time} for open_time, close_time in intervals]
    return {"label": "Eid", "startsOn": starts_on, "endsOn": ends_on, "intervals": intervals}


def test_customers_see_a_profile_change(client, store, update_store):
    client.get(f"/stores/{store.id}")

    update_store(deliveryFee="١٢٫٥", cuisines=["pizza"])

    body = client.get(f"/stores/{store.id}").json
    assert (body["deliveryFee"], body["cuisines"]) == ("12.50", ["pizza"])


def test_omitted_fields_keep_their_value(store, update_store):
    assert update_store(prepMinutes=25)["nameEn"] == store.name_en


def test_fee_with_too_many_decimal_places_is_refused(update_store):
    assert list(update_store(deliveryFee="1.255")["details"]["fields"]) == ["deliveryFee"]


def test_pin_cannot_move_to_another_city(update_store):
    kuwait = CityFactory(kuwait=True)

    assert update_store(location={"lat": kuwait.lat, "lng": kuwait.lng})["code"] == "different_city"


def test_split_and_overnight_hours_are_saved(update_store):
    hours = build_hours((4, "08:00", "14:00"), (4, "18:00", "03:00"), (5, "03:00", "05:00"))

    assert update_store(hours=hours)["hours"] == hours


@pytest.mark.parametrize(
    ("intervals", "expected_day"),
    [
        ([(2, "08:00", "14:00"), (2, "13:00", "20:00")], 2),
        ([(4, "18:00", "03:00"), (5, "02:00", "10:00")], 5),
        ([(7, "18:00", "03:00"), (1, "02:00", "10:00")], 1),
    ],
)
def test_overlapping_hours_are_refused(update_store, intervals, expected_day):
    body = update_store(hours=build_hours(*intervals))

    assert (body["code"], body["details"]) == ("hours_overlap", {"day": expected_day})


def test_override_without_intervals_closes_the_store(update_store):
    assert update_store(hoursOverrides=[build_override("2027-01-14", "2027-01-14")])["open"] is False


def test_overrides_that_share_a_date_are_refused(update_store):
    overrides = [build_override("2027-02-01", "2027-02-10"), build_override("2027-02-10", "2027-02-12")]

    assert update_store(hoursOverrides=overrides)["code"] == "dates_overlap"


def test_override_that_runs_into_its_next_day_is_refused(update_store):
    override = build_override("2027-02-01", "2027-02-10", ("02:00", "04:00"), ("18:00", "03:00"))

    assert update_store(hoursOverrides=[override])["code"] == "hours_overlap"


def test_override_that_ends_before_it_starts_is_refused(update_store):
    assert (
        update_store(hoursOverrides=[build_override("2027-02-10", "2027-02-01")])["code"]
        == "validation_failed"
    )


@pytest.mark.parametrize(("elapsed_minutes", "expected_open"), [(29, False), (30, True)])
def test_timed_pause_ends_by_itself(store_client, update_store, time_machine, elapsed_minutes, expected_open):
    update_store(pauseMinutes=30)

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert store_client.get("/my-store").json["open"] is expected_open


def test_store_cannot_reopen_while_its_operator_awaits_deletion(create_client):
    store = StoreFactory(owner__is_deletion_pending=True, is_accepting_orders=False)

    response = create_client(store.owner_id).patch("/my-store", json={"isAcceptingOrders": True})

    assert response.json["code"] == "deletion_pending"


def test_switching_on_ends_a_pause(update_store):
    update_store(pauseMinutes=30)

    assert update_store(isAcceptingOrders=True)["open"] is True


@pytest.mark.parametrize(("elapsed_minutes", "expected_extra_minutes"), [(59, 15), (60, 0)])
def test_busy_mode_lasts_for_its_duration(
    store_client, update_store, time_machine, elapsed_minutes, expected_extra_minutes
):
    update_store(busyMode={"extraMinutes": 15, "durationMinutes": 60})

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert store_client.get("/my-store").json["busyExtraMinutes"] == expected_extra_minutes
