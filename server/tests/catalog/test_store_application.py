import pytest

from ataba.domain.enums import ApprovalStatus, Role
from tests.factories.core import CityFactory, StoreFactory, UserFactory, build_daily_hours

APPLICATION = {
    "type": "grocery",
    "nameEn": "Green Basket",
    "nameAr": "السلة الخضراء",
    "addressLine": "9 Tahrir St",
    "lat": 30.05,
    "lng": 31.24,
    "hours": build_daily_hours("09:00", "23:00"),
}


def submit_application(user_client, **changes):
    return user_client.put("/my-store/application", json=APPLICATION | changes)


@pytest.fixture
def applicant_client(create_client):
    CityFactory()
    return create_client(UserFactory(role=Role.STORE_OPERATOR).id)


def test_application_waits_for_approval(applicant_client):
    submit_application(applicant_client)

    assert applicant_client.get("/me").json["approvalStatus"] == "pending"


def test_pin_determines_the_city(applicant_client):
    kuwait = CityFactory(kuwait=True)

    response = submit_application(applicant_client, lat=kuwait.lat, lng=kuwait.lng)

    assert (response.json["city"]["id"], response.json["deliveryFee"]) == (str(kuwait.id), "0.000")


def test_pin_outside_every_city_is_refused(applicant_client):
    assert submit_application(applicant_client, lat=31.2, lng=29.9).json["code"] == "city_not_served"


def test_national_phone_number_takes_the_country_of_the_city(applicant_client):
    assert submit_application(applicant_client, phone="٠١٠٠١٢٣٤٥٦٧").json["phone"] == "+201001234567"


def test_customer_cannot_apply(create_client):
    assert submit_application(create_client(UserFactory().id)).status_code == 403


def test_declined_applicant_reads_the_reason(create_client):
    store = StoreFactory(status=ApprovalStatus.DECLINED, status_reason="Wrong pin")

    assert create_client(store.owner_id).get("/my-store").json["statusReason"] == "Wrong pin"


def test_resubmission_returns_the_same_store_to_the_queue(create_client):
    store = StoreFactory(status=ApprovalStatus.DECLINED, status_reason="Wrong pin")

    body = submit_application(create_client(store.owner_id)).json

    assert (body["id"], body["status"], body["statusReason"]) == (str(store.id), "pending", None)


@pytest.mark.parametrize("status", [ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED])
def test_store_that_was_approved_cannot_apply_again(create_client, status):
    response = submit_application(create_client(StoreFactory(status=status).owner_id))

    assert response.json["code"] == "application_not_editable"


def test_applicant_cannot_edit_the_profile(applicant_client):
    submit_application(applicant_client)

    assert applicant_client.patch("/my-store", json={"prepMinutes": 5}).status_code == 403
