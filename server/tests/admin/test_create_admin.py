import pytest
from sqlalchemy import select

from ataba.domain.enums import Role
from ataba.models.accounts.user import User
from tests.factories.core import UserFactory


@pytest.fixture
def run_command(app):
    return lambda identity, name="Dina": app.test_cli_runner().invoke(
        args=["create-admin", identity, "--name", name]
    )


def test_created_admin_signs_in_with_a_code(run_command, client, adapters):
    run_command("Dina@Example.org")
    client.post("/auth/request", json={"email": "dina@example.org"})
    code = adapters.email_code_sender.codes_by_recipient["dina@example.org"]

    user = client.post("/auth/verify", json={"email": "dina@example.org", "code": code}).json["user"]

    assert (user["role"], user["name"]) == ("admin", "Dina")


def test_phone_identity_is_normalized(run_command, database):
    run_command("+20 100 123 4567")

    assert database.scalar(select(User.phone)) == "+201001234567"


def test_second_run_renames_the_admin(run_command, database):
    run_command("dina@example.org")

    run_command("dina@example.org", name="Dina Adel")

    assert database.scalars(select(User.name)).all() == ["Dina Adel"]


def test_account_with_another_role_is_not_promoted(run_command, database):
    customer = UserFactory()

    result = run_command(customer.email)

    assert result.exit_code == 1
    assert database.scalar(select(User.role)) is Role.CUSTOMER


def test_invalid_identity_is_explained(run_command):
    result = run_command("dina@")

    assert result.exit_code == 1
    assert "email is not valid" in result.output


def test_blank_name_is_refused(run_command):
    assert run_command("dina@example.org", name=" ").exit_code == 2
