import pytest

from ataba.domain.enums import ApprovalStatus, Role
from tests.factories.core import RiderFactory, StoreFactory, UserFactory
from tests.factories.orders import OrderFactory


@pytest.fixture
def user_client(create_client):
    return create_client(UserFactory(name="Mona").id)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "منى"),
        ("language", "ar"),
        ("theme", "dark"),
        ("preferredCuisines", ["pizza", "sushi"]),
        ("notifyOrders", False),
        ("notifyOffers", False),
        ("notifyChat", False),
    ],
)
def test_updated_field_is_stored(user_client, field_name, value):
    user_client.patch("/me", json={field_name: value})

    assert user_client.get("/me").json[field_name] == value


def test_omitted_field_keeps_its_value(user_client):
    assert user_client.patch("/me", json={"theme": "dark"}).json["name"] == "Mona"


def test_blank_name_is_refused(user_client):
    assert user_client.patch("/me", json={"name": "  "}).json["code"] == "validation_failed"


def test_contact_phone_is_normalized(user_client):
    response = user_client.patch("/me", json={"contactPhone": "٠١٠٠١٢٣٤٥٦٧", "country": "EG"})

    assert response.json["contactPhone"] == "+201001234567"


def test_contact_phone_does_not_become_a_sign_in_identity(user_client):
    assert user_client.patch("/me", json={"contactPhone": "+201001234567"}).json["phone"] is None


def test_empty_contact_phone_removes_it(user_client):
    assert user_client.patch("/me", json={"contactPhone": ""}).json["contactPhone"] is None


def test_invalid_contact_phone_changes_nothing(user_client):
    user_client.patch("/me", json={"name": "Salma", "contactPhone": "12", "country": "EG"})

    assert user_client.get("/me").json["name"] == "Mona"


@pytest.mark.parametrize("role", ["rider", "store_operator"])
def test_new_partner_role_is_not_approved(user_client, role):
    account = user_client.patch("/me", json={"role": role}).json

    assert (account["role"], account["approvalStatus"]) == (role, None)


def test_admin_role_cannot_be_chosen(user_client):
    assert user_client.patch("/me", json={"role": "admin"}).json["code"] == "validation_failed"


def test_admin_cannot_change_role(create_client):
    admin_client = create_client(UserFactory(role=Role.ADMIN).id)

    assert admin_client.patch("/me", json={"role": "customer"}).json["code"] == "role_locked"


def test_first_order_locks_the_role(create_client):
    customer_client = create_client(OrderFactory().customer_id)

    assert customer_client.patch("/me", json={"role": "rider"}).json["code"] == "role_locked"


@pytest.mark.parametrize(
    "status", [ApprovalStatus.PENDING, ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED]
)
def test_application_locks_the_role(create_client, status):
    rider_client = create_client(RiderFactory(status=status).user_id)

    assert rider_client.patch("/me", json={"role": "customer"}).json["code"] == "role_locked"


def test_declined_applicant_can_become_a_customer(create_client):
    rider_client = create_client(RiderFactory(status=ApprovalStatus.DECLINED).user_id)

    assert rider_client.patch("/me", json={"role": "customer"}).json["role"] == "customer"


def test_suspended_operator_sees_the_reason(create_client):
    store = StoreFactory(status=ApprovalStatus.SUSPENDED, status_reason="Expired license")

    assert create_client(store.owner_id).get("/me").json["approvalReason"] == "Expired license"
