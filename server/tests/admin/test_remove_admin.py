import pytest

from ataba.domain.enums import Role
from tests.factories.core import CityFactory, UserFactory


@pytest.fixture
def run_command(app):
    return lambda identity: app.test_cli_runner().invoke(args=["remove-admin", identity])


@pytest.fixture
def admin(app):
    return UserFactory(role=Role.ADMIN, name="Laila")


def test_removed_admin_is_signed_out(run_command, admin, create_client):
    removed_client = create_client(admin.id)

    run_command(admin.email)

    assert removed_client.get("/admin/cities").status_code == 401


def test_removed_admin_signs_in_as_a_new_customer(run_command, admin, client, adapters):
    run_command(admin.email)

    client.post("/auth/request", json={"email": admin.email})
    code = adapters.email_code_sender.codes_by_recipient[admin.email]
    user = client.post("/auth/verify", json={"email": admin.email, "code": code}).json["user"]

    assert user["role"] == "customer"


def test_audit_log_still_names_a_removed_admin(run_command, admin, create_client, admin_client):
    create_client(admin.id).put(f"/admin/cities/{CityFactory().id}/activation", json={"active": False})

    assert run_command(admin.email).exit_code == 0

    assert admin_client.get("/admin/audit-entries").json["items"][0]["adminName"] == "Laila"


def test_account_with_another_role_is_not_removed(run_command):
    result = run_command(UserFactory().email)

    assert result.exit_code == 1
    assert "not found" in result.output
