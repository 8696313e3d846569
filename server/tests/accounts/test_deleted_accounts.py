"""What other users, and the same person signing up again, find after a deletion."""

from sqlalchemy import select

from ataba.domain.enums import ApprovalStatus
from ataba.models.catalog.photo import Photo
from ataba.models.orders.review import Review
from tests.accounts.personal_data import EMAIL, create_customer_data, create_store_operator_data
from tests.factories.core import RiderFactory, StoreFactory, UserFactory


def test_review_of_a_deleted_customer_keeps_its_stars(delete_user, database):
    delete_user(create_customer_data().id)

    assert database.scalars(select(Review.store_stars)).all() == [4]


def test_deleted_store_is_not_found(client, delete_user):
    store = StoreFactory()

    delete_user(store.owner_id)

    assert client.get(f"/stores/{store.id}").status_code == 404


def test_photos_of_a_deleted_store_expire(delete_user, database, run_task):
    delete_user(create_store_operator_data().id)

    run_task("catalog.delete_unused_photos")

    assert database.scalars(select(Photo.id)).all() == []


def test_pending_application_of_a_deleted_rider_is_declined(delete_user, database):
    rider = RiderFactory(status=ApprovalStatus.PENDING)

    delete_user(rider.user_id)

    database.refresh(rider)
    assert rider.status is ApprovalStatus.DECLINED


def test_deleted_email_signs_up_as_a_new_user(client, adapters, delete_user):
    deleted_user = UserFactory(email=EMAIL)
    delete_user(deleted_user.id)
    client.post("/auth/request", json={"email": EMAIL})
    code = adapters.email_code_sender.codes_by_recipient[EMAIL]

    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.json["user"]["id"] != str(deleted_user.id)


def test_deleted_email_cannot_use_an_invite_code_again(create_client, delete_user):
    delete_user(UserFactory(email=EMAIL).id)
    returning_client = create_client(UserFactory(email=EMAIL).id)

    response = returning_client.put("/me/referrer", json={"code": UserFactory().referral_code})

    assert response.json["code"] == "referral_not_allowed"
