"""The response check that the other tests rely on must be able to fail."""

import pytest
from schemathesis.errors import FailureGroup

from tests.access.contract import OPERATIONS, validate_response


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        pytest.param(200, '{"status": "ok", "token": "a"}', id="undeclared field"),
        pytest.param(201, '{"status": "ok"}', id="undeclared status"),
        pytest.param(409, '{"code": "unknown", "message": "", "details": {}}', id="undeclared code"),
        pytest.param(500, '{"code": "internal_error", "message": "", "details": {}}', id="server error"),
    ],
)
def test_response_outside_the_contract_fails_validation(client, status_code, body):
    response = client.get("/health")
    response.status_code, response.data = status_code, body

    with pytest.raises((AssertionError, FailureGroup)):
        validate_response(OPERATIONS["GET /health"], response)
