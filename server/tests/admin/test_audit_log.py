from ataba.domain.enums import ApprovalStatus
from tests.factories.core import CityFactory, RiderFactory
from tests.factories.orders import OrderFactory


def test_log_is_newest_first(admin_client, list_audit_entries):
    path = f"/admin/cities/{CityFactory().id}/activation"

    admin_client.put(path, json={"active": False})
    admin_client.put(path, json={"active": True})

    assert [entry["action"] for entry in list_audit_entries()] == ["city_activated", "city_deactivated"]


def test_cancellation_is_logged_with_its_admin_and_reason(admin_client, list_audit_entries):
    order = OrderFactory()

    admin_client.patch(f"/orders/{order.id}/status", json={"status": "cancelled", "reason": "Test order"})

    (entry,) = list_audit_entries()
    assert (entry["action"], entry["adminName"], entry["reason"]) == ("order_cancelled", "Dina", "Test order")


def test_entry_keeps_no_copy_of_a_person_name(admin_client, list_audit_entries, database):
    rider = RiderFactory(status=ApprovalStatus.PENDING, user__name="Karim")
    admin_client.patch(f"/admin/riders/{rider.user_id}/status", json={"status": "approved"})

    rider.user.name = ""
    database.commit()

    (entry,) = list_audit_entries()
    assert "Karim" not in entry.values()
