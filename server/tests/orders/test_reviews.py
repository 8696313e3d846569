from datetime import UTC, datetime, timedelta

import pytest

from ataba.domain.enums import OrderStatus
from ataba.models.database import db_session
from ataba.models.orders.review import Review
from ataba.services.reviews.ratings import set_review_hidden
from tests.concurrency import run_concurrently
from tests.factories.core import RiderFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory

STARS = {"storeStars": 4, "qualityStars": 5, "deliveryStars": 3}


def create_delivered_order(**fields):
    return OrderFactory(status=OrderStatus.DELIVERED, rider=RiderFactory(), **fields)


@pytest.fixture
def submit_review(create_client):
    def send_review(order, **fields):
        body = {"orderId": order.id, **STARS, **fields}
        return create_client(order.customer_id).post("/reviews", json=body).json

    return send_review


@pytest.fixture
def edit_review(create_client):
    def send_edit(review, user_id, **fields):
        return create_client(user_id).put(f"/reviews/{review['id']}", json={**STARS, **fields})

    return send_edit


@pytest.fixture
def list_reviews(client):
    return lambda store: client.get(f"/stores/{store.id}/reviews").json


@pytest.fixture
def set_hidden(app):
    def commit_visibility(review, is_hidden):
        with app.app_context():
            set_review_hidden(db_session.get_one(Review, review["id"]), is_hidden)
            db_session.commit()

    return commit_visibility


def test_guests_read_a_review_under_the_authors_first_name(submit_review, list_reviews):
    order = create_delivered_order(customer__name="Mona Adel")

    submit_review(order, text="Still hot")

    (review,) = list_reviews(order.store)["items"]
    assert review.items() >= {"authorName": "Mona", "text": "Still hot", **STARS}.items()


def test_order_includes_its_review(submit_review, get_order):
    order = create_delivered_order()

    review = submit_review(order)

    assert get_order(order)["review"] == review


def test_summary_breaks_down_the_store_stars(submit_review, list_reviews):
    store = StoreFactory()
    for stars in (5, 5, 1):
        submit_review(create_delivered_order(store=store), storeStars=stars)

    assert list_reviews(store)["summary"] == {
        "ratingAvg": 3.7,
        "qualityAvg": 5,
        "deliveryAvg": 3,
        "ratingCount": 3,
        "starCounts": [1, 0, 0, 0, 2],
    }


def test_parcel_review_rates_only_the_rider(submit_review, get_order):
    order = create_delivered_order(parcel=True)

    submit_review(order, storeStars=None, qualityStars=None)

    assert get_order(order)["rider"]["ratingAvg"] == 3


@pytest.mark.parametrize(
    ("is_parcel", "fields"),
    [
        (False, {"storeStars": None}),
        (False, {"qualityStars": 0}),
        (False, {"deliveryStars": 6}),
        (False, {"text": "x" * 501}),
        (True, {"storeStars": 4}),
    ],
)
def test_invalid_field_is_named(submit_review, is_parcel, fields):
    refusal = submit_review(create_delivered_order(parcel=is_parcel), **fields)

    assert refusal["details"]["fields"].keys() == fields.keys()


@pytest.mark.parametrize("status", [OrderStatus.PICKED_UP, OrderStatus.CANCELLED])
def test_only_a_delivered_order_is_reviewed(submit_review, status):
    assert submit_review(OrderFactory(status=status))["code"] == "order_not_delivered"


def test_another_customers_order_cannot_be_reviewed(submit_review):
    assert submit_review(create_delivered_order(), orderId=create_delivered_order().id)["code"] == "not_found"


def test_concurrent_reviews_of_one_order_create_one(create_client):
    order = create_delivered_order()
    client, body = create_client(order.customer_id), {"orderId": order.id, **STARS}

    responses = run_concurrently([lambda: client.post("/reviews", json=body)] * 4)

    assert [response.json.get("code") for response in responses].count("review_exists") == 3


def test_edit_replaces_the_stars_in_the_rating(submit_review, edit_review, list_reviews):
    order = create_delivered_order()

    edit_review(submit_review(order), order.customer_id, storeStars=2)

    summary = list_reviews(order.store)["summary"]
    assert (summary["ratingAvg"], summary["ratingCount"]) == (2, 1)


@pytest.mark.parametrize(
    ("age", "expected_code"), [(timedelta(days=7, seconds=-1), None), (timedelta(days=7), "review_locked")]
)
def test_review_is_editable_for_seven_days(submit_review, edit_review, time_machine, age, expected_code):
    time_machine.move_to(datetime(2027, 1, 14, 12, tzinfo=UTC), tick=False)
    order = create_delivered_order()
    review = submit_review(order)
    time_machine.shift(age)

    assert edit_review(review, order.customer_id).json.get("code") == expected_code


def test_another_customers_review_cannot_be_edited(submit_review, edit_review):
    assert edit_review(submit_review(create_delivered_order()), UserFactory().id).status_code == 404


def test_hidden_review_stays_out_of_list_and_rating_after_an_edit(
    submit_review, edit_review, set_hidden, list_reviews
):
    order = create_delivered_order()
    review = submit_review(order)
    set_hidden(review, True)

    edit_review(review, order.customer_id, storeStars=1)

    page = list_reviews(order.store)
    assert (page["items"], page["summary"]["ratingCount"]) == ([], 0)


def test_restored_review_counts_once(submit_review, set_hidden, list_reviews):
    order = create_delivered_order()
    review = submit_review(order)

    for is_hidden in (True, False, False):
        set_hidden(review, is_hidden)

    assert list_reviews(order.store)["summary"]["ratingCount"] == 1


def test_statement_count_does_not_grow_with_the_list(submit_review, list_reviews, record_statements):
    store = StoreFactory()
    statement_counts = []

    for review_count in (1, 4):
        for _ in range(review_count):
            submit_review(create_delivered_order(store=store))
        with record_statements() as statements:
            list_reviews(store)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_rider_rating_is_rounded_half_up(get_order):
    order = OrderFactory(rider=RiderFactory(rating_sum=17, rating_count=4))

    assert get_order(order)["rider"]["ratingAvg"] == 4.3
