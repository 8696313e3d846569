from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from ataba.domain.browse.cuisine_keywords import CUISINE_KEYWORDS
from ataba.domain.catalog.cuisines import Cuisine
from ataba.domain.enums import ApprovalStatus, StoreType
from ataba.services.core.pagination import encode_cursor
from tests.factories.core import CityFactory, StoreFactory, build_daily_hours, create_store_at

CAIRO_NOON = datetime(2027, 1, 14, 10, tzinfo=UTC)


@pytest.fixture
def get_first_store(client, center_query):
    return lambda: client.get("/stores", query_string=center_query).json["items"][0]


def test_stores_are_sorted_by_distance(list_names):
    create_store_at(3, name_en="Far")
    create_store_at(1, name_en="Near")

    assert list_names("/stores") == ["Near", "Far"]


def test_stores_can_be_sorted_by_rating(list_names):
    create_store_at(1, name_en="Good", rating_sum=42, rating_count=10)
    create_store_at(3, name_en="Best", rating_sum=48, rating_count=10)

    assert list_names("/stores", sort="rating") == ["Best", "Good"]


def test_open_first_moves_closed_stores_to_the_last_page(list_name_pages):
    create_store_at(1, name_en="Closed", is_accepting_orders=False)
    create_store_at(2, name_en="Near")
    create_store_at(3, name_en="Far")

    assert list_name_pages("/stores", openFirst=True, limit=2) == [["Near", "Far"], ["Closed"]]


def test_open_first_finds_an_open_store_beyond_many_closed_ones(list_names):
    for _ in range(5):
        create_store_at(1, name_en="Closed", is_accepting_orders=False)
    create_store_at(2, name_en="Open")

    assert list_names("/stores", openFirst=True, limit=1) == ["Open"]


def test_pages_return_each_store_once(list_name_pages):
    for distance_km in (1, 2, 3):
        create_store_at(distance_km, name_en=f"{distance_km} km")

    assert list_name_pages("/stores", limit=2) == [["1 km", "2 km"], ["3 km"]]


def test_eta_is_preparation_plus_travel_at_20_kmh(get_first_store):
    create_store_at(1.9, prep_minutes=15)

    store = get_first_store()

    assert (store["distanceKm"], store["etaMinutes"]) == (1.9, 21)


def test_store_that_does_not_deliver_to_the_point_is_omitted(list_names):
    create_store_at(5, delivery_radius_km=4.9)

    assert list_names("/stores") == []


def test_every_store_of_the_city_is_listed_without_a_point(list_names):
    create_store_at(20, name_en="Suburb")
    StoreFactory(city=CityFactory(kuwait=True))

    assert list_names("/stores", lat=None, lng=None) == ["Suburb"]


@pytest.mark.parametrize("status", sorted(set(ApprovalStatus) - {ApprovalStatus.APPROVED}))
def test_unapproved_store_is_omitted(list_names, status):
    StoreFactory(status=status)

    assert list_names("/stores") == []


@pytest.mark.parametrize(
    "query", [{"category": "grocery"}, {"cuisine": "produce"}, {"minRating": 4.5}, {"maxKm": 2}]
)
def test_filter_keeps_only_matching_stores(list_names, query):
    create_store_at(
        1, name_en="Match", type=StoreType.GROCERY, cuisines=["produce"], rating_sum=89, rating_count=20
    )
    create_store_at(3, cuisines=["pizza"], rating_sum=44, rating_count=10)

    assert list_names("/stores", **query) == ["Match"]


@pytest.mark.parametrize("text", ["bayt", "BAYT AL SHAAM", "بَيْت", "شام", "shawerma", "شاورمه"])
def test_text_finds_a_store_by_name_or_cuisine(list_names, text):
    StoreFactory(name_en="Bayt Al Sham", name_ar="بيت الشام", cuisines=["shawarma"])
    StoreFactory(name_en="Koi Kitchen", name_ar="مطبخ كوي", cuisines=["sushi"])

    assert list_names("/stores", q=text) == ["Bayt Al Sham"]


def test_name_that_contains_the_text_precedes_a_nearer_similar_name(list_names):
    create_store_at(1, name_en="Night Owl Market")
    create_store_at(3, name_en="Pizza Night")

    assert list_names("/stores", q="pizza night") == ["Pizza Night", "Night Owl Market"]


def test_punctuation_matches_no_store(list_names):
    StoreFactory(cuisines=["pizza"])

    assert list_names("/stores", q="%") == []


def test_every_cuisine_has_search_keywords():
    assert set(CUISINE_KEYWORDS) == set(Cuisine)


def test_edit_is_visible_in_the_next_response(get_first_store, database):
    store = StoreFactory()
    get_first_store()

    store.delivery_fee = Decimal(25)
    database.commit()

    assert get_first_store()["deliveryFee"] == "25.00"


def test_store_closes_on_time_without_a_write(get_first_store, time_machine):
    time_machine.move_to(CAIRO_NOON)
    StoreFactory(hours=build_daily_hours("09:00", "13:00"))
    assert get_first_store()["closesAt"] == "2027-01-14T11:00:00Z"

    time_machine.shift(timedelta(hours=1))

    store = get_first_store()
    assert (store["open"], store["opensAt"]) == (False, "2027-01-15T07:00:00Z")


def test_busy_mode_ends_on_time_without_a_write(get_first_store, time_machine):
    time_machine.move_to(CAIRO_NOON)
    StoreFactory(prep_minutes=20, busy_extra_minutes=15, busy_until=CAIRO_NOON + timedelta(minutes=1))
    assert get_first_store()["prepMinutes"] == 35

    time_machine.shift(timedelta(minutes=1))

    assert get_first_store()["prepMinutes"] == 20


def test_statement_count_is_two_until_the_stores_are_cached(list_names, record_statements):
    StoreFactory.create_batch(5)

    with record_statements() as first_statements:
        list_names("/stores")
    with record_statements() as second_statements:
        list_names("/stores")

    assert (len(first_statements), len(second_statements)) == (2, 1)


@pytest.mark.parametrize(
    "query",
    [{"lng": None}, {"lat": "nan"}, {"q": "a" * 101}, {"q": "\0"}, {"cursor": encode_cursor([-1])}],
    ids=["lat without lng", "NaN", "long text", "NUL", "negative offset"],
)
def test_invalid_query_is_refused(client, center_query, query):
    assert client.get("/stores", query_string=center_query | query).json["code"] == "validation_failed"
