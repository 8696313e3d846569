import pytest


@pytest.fixture
def list_audit_entries(admin_client):
    """Return a function that gives the audit log, newest entry first."""
    return lambda: admin_client.get("/admin/audit-entries").json["items"]


@pytest.fixture
def get_order_details(admin_client):
    return lambda order: admin_client.get(f"/admin/orders/{order.id}").json
