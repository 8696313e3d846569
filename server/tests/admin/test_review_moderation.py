import pytest

from ataba.domain.enums import OrderStatus
from tests.factories.orders import OrderFactory


@pytest.fixture
def order(app):
    return OrderFactory(status=OrderStatus.DELIVERED)


@pytest.fixture
def set_hidden(admin_client, create_client, order):
    """Write a review of `order`, and return a function that hides or restores it."""
    review = {
        "orderId": str(order.id),
        "storeStars": 1,
        "qualityStars": 1,
        "deliveryStars": 1,
        "text": "Spam",
    }
    review_id = create_client(order.customer_id).post("/reviews", json=review).json["id"]
    return lambda is_hidden: admin_client.put(
        f"/admin/reviews/{review_id}/visibility", json={"isHidden": is_hidden}
    )


def test_hidden_review_leaves_the_store_page(set_hidden, client, order):
    set_hidden(True)

    assert client.get(f"/stores/{order.store_id}/reviews").json["items"] == []


def test_hidden_review_moves_to_the_hidden_list(set_hidden, admin_client):
    set_hidden(True)

    assert admin_client.get("/admin/reviews").json["items"] == []
    assert admin_client.get("/admin/reviews?isHidden=true").json["items"][0]["text"] == "Spam"


def test_hiding_twice_is_logged_once(set_hidden, list_audit_entries):
    set_hidden(True)
    set_hidden(True)

    assert [entry["action"] for entry in list_audit_entries()] == ["review_hidden"]


def test_restored_review_counts_toward_the_rating_again(set_hidden, database, order):
    set_hidden(True)

    set_hidden(False)

    database.refresh(order.store)
    assert (order.store.rating_count, order.store.rating_sum) == (1, 1)
