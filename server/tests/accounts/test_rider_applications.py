from uuid import uuid4

import pytest

from ataba.domain.enums import ApprovalStatus, Role
from tests.factories.core import CityFactory, RiderFactory, UserFactory, get_default_city


@pytest.fixture
def applicant_client(create_client):
    return create_client(UserFactory(role=Role.RIDER).id)


def submit_application(client, **fields):
    body = {"cityId": str(get_default_city().id), "vehicleType": "motorcycle", "plateNumber": "ABC 123"}
    return client.put("/rider/application", json=body | fields)


def test_submitted_application_is_pending(applicant_client):
    submit_application(applicant_client)

    assert applicant_client.get("/me").json["approvalStatus"] == "pending"


def test_application_is_not_found_before_submission(applicant_client):
    assert applicant_client.get("/rider/application").status_code == 404


def test_pending_application_can_be_edited(applicant_client):
    submit_application(applicant_client)

    submit_application(applicant_client, vehicleType="car")

    assert applicant_client.get("/rider/application").json["vehicleType"] == "car"


def test_resubmission_replaces_the_decline(create_client):
    rider = RiderFactory(status=ApprovalStatus.DECLINED, status_reason="The plate is unreadable")
    rider_client = create_client(rider.user_id)

    submit_application(rider_client)

    account = rider_client.get("/me").json
    assert (account["approvalStatus"], account["approvalReason"]) == ("pending", None)


@pytest.mark.parametrize("status", [ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED])
def test_approved_or_suspended_rider_cannot_resubmit(create_client, status):
    response = submit_application(create_client(RiderFactory(status=status).user_id))

    assert response.json["code"] == "application_not_editable"


def test_motor_vehicle_requires_a_plate_number(applicant_client):
    response = submit_application(applicant_client, plateNumber=None)

    assert list(response.json["details"]["fields"]) == ["plateNumber"]


def test_bicycle_has_no_plate_number(applicant_client):
    assert submit_application(applicant_client, vehicleType="bicycle").json["plateNumber"] is None


def test_plate_number_is_stored_with_latin_digits(applicant_client):
    assert submit_application(applicant_client, plateNumber="س ص ١٢٣").json["plateNumber"] == "س ص 123"


def test_inactive_city_is_refused(applicant_client):
    city = CityFactory(kuwait=True, active=False)

    assert submit_application(applicant_client, cityId=str(city.id)).json["code"] == "city_not_served"


def test_unknown_city_is_refused(applicant_client):
    assert submit_application(applicant_client, cityId=str(uuid4())).json["code"] == "city_not_served"


def test_customer_cannot_apply(create_client):
    assert submit_application(create_client(UserFactory().id)).status_code == 403
