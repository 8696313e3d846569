import pytest

from ataba.domain.browse.recommendations import calculate_order_statistics
from ataba.domain.enums import OrderStatus
from tests.factories.core import UserFactory, create_store_at
from tests.factories.orders import OrderFactory


@pytest.fixture
def customer(app):
    return UserFactory(preferred_cuisines=["pizza"])


@pytest.fixture
def nearest_store(app):
    """The store that ranks first when nothing else distinguishes the stores."""
    return create_store_at(0, name_en="Nearest")


@pytest.fixture
def get_first_recommendation(center_query, nearest_store):
    def fetch_first(client):
        store = client.get("/recommendations", query_string=center_query).json["items"][0]
        return store["nameEn"], store["reason"]

    return fetch_first


def create_delivered_orders(customer, stores):
    for store in stores:
        OrderFactory(customer=customer, store=store, status=OrderStatus.DELIVERED)


def test_guest_gets_the_nearest_store_in_a_new_city(client, get_first_recommendation):
    create_store_at(2)

    assert get_first_recommendation(client) == ("Nearest", "nearby")


def test_many_good_ratings_outrank_one_perfect_rating(client, get_first_recommendation):
    create_store_at(1, rating_sum=5, rating_count=1)
    create_store_at(2, name_en="Established", rating_sum=470, rating_count=100)

    assert get_first_recommendation(client) == ("Established", "top_rated")


def test_guest_gets_the_most_popular_store(client, get_first_recommendation, refresh_statistics):
    create_delivered_orders(UserFactory(), [create_store_at(2, name_en="Popular")])

    refresh_statistics()

    assert get_first_recommendation(client) == ("Popular", "popular")


def test_own_orders_are_counted(create_client, customer, center_query, nearest_store):
    create_delivered_orders(customer, [create_store_at(2, name_en="Usual")] * 3)

    store = create_client(customer.id).get("/recommendations", query_string=center_query).json["items"][0]

    assert (store["nameEn"], store["reason"], store["orderCount"]) == ("Usual", "ordered_before", 3)


def test_cancelled_order_is_ignored(create_client, customer, get_first_recommendation):
    OrderFactory(customer=customer, store=create_store_at(2), status=OrderStatus.CANCELLED)

    assert get_first_recommendation(create_client(customer.id)) == ("Nearest", "nearby")


def test_favorite_is_recommended(create_client, customer, get_first_recommendation):
    client = create_client(customer.id)
    client.put(f"/favorites/{create_store_at(2, name_en='Saved').id}")

    assert get_first_recommendation(client) == ("Saved", "favorite")


def test_preferred_cuisine_is_recommended(create_client, customer, get_first_recommendation):
    create_store_at(2, name_en="Pizzeria", cuisines=["italian", "pizza"])

    assert get_first_recommendation(create_client(customer.id)) == ("Pizzeria", "preferred_cuisine")


def test_store_of_similar_customers_is_recommended(
    create_client, customer, get_first_recommendation, refresh_statistics
):
    distant_store = create_store_at(20)
    create_delivered_orders(customer, [distant_store])
    create_delivered_orders(UserFactory(), [distant_store, create_store_at(2, name_en="Related")])

    refresh_statistics()

    assert get_first_recommendation(create_client(customer.id)) == ("Related", "similar_customers")


def test_store_that_does_not_deliver_to_the_point_is_omitted(list_names):
    create_store_at(20, rating_sum=500, rating_count=100)

    assert list_names("/recommendations") == []


def test_closed_store_follows_the_open_ones(list_names, nearest_store):
    create_store_at(1, name_en="Closed", is_accepting_orders=False, rating_sum=500, rating_count=100)

    assert list_names("/recommendations") == ["Nearest", "Closed"]


def test_refresh_replaces_earlier_statistics(client, get_first_recommendation, refresh_statistics):
    create_delivered_orders(UserFactory(), [create_store_at(1)])
    refresh_statistics()
    create_delivered_orders(UserFactory(), [create_store_at(2, name_en="Trending")] * 2)

    refresh_statistics()

    assert get_first_recommendation(client) == ("Trending", "popular")


def test_similarity_discounts_a_store_that_everyone_uses():
    orders = [(0, "grill"), (0, "bakery")] + [(customer_id, "supermarket") for customer_id in range(4)]

    similarities = calculate_order_statistics(orders)["grill"].similarities

    assert similarities["bakery"] > similarities["supermarket"]
