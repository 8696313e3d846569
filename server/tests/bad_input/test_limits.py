"""Each stated limit admits its own value, and refuses the next with a message that names the limit."""

from dataclasses import replace

import pytest

from tests.access.callers import Caller
from tests.access.rules import RULES, get_rule
from tests.bad_input.fields import list_request_fields, send_value

KILOBYTE = 1024
LIMITS_BY_PATH = {("query", "limit"): 200, ("query", "q"): 100, ("body", "lines", 0, "qty"): 99}
LIMITED_FIELDS = [
    pytest.param(rule, path, id=f"{rule} {path[-1]}")
    for rule in RULES
    for path, _ in list_request_fields(rule.operation)
    if path in LIMITS_BY_PATH
]


def send_size(scenario, rule, path, size):
    return send_value(scenario, rule, path, "a" * size if path[-1] == "q" else size)


def send_lines(scenario, line_count):
    request = scenario.build_request(get_rule("POST /orders"))
    body = request.body | {
        "lines": request.body["lines"] * line_count,
        "expectedTotal": line_count * 100 + 10,
    }
    return scenario.send_request(replace(request, body=body), Caller.CUSTOMER)


@pytest.mark.parametrize(("rule", "path"), LIMITED_FIELDS)
def test_field_is_refused_only_past_its_limit(scenario, rule, path):
    limit = LIMITS_BY_PATH[path]

    at_limit, past_limit = (send_size(scenario, rule, path, size) for size in (limit, limit + 1))

    assert at_limit.status_code != 422
    assert str(limit) in str(past_limit.json["details"]["fields"])


def test_order_of_200_lines_is_placed(scenario):
    assert len(send_lines(scenario, 200).json["lines"]) == 200


def test_order_of_201_lines_is_refused(scenario):
    assert "at most 200" in send_lines(scenario, 201).json["details"]["fields"]["lines"][0]


def test_json_body_of_256_kilobytes_is_accepted(scenario):
    response = scenario.create_client(Caller.CUSTOMER).patch("/me", data=b"{}".ljust(256 * KILOBYTE))

    assert response.status_code == 200


def test_json_body_over_256_kilobytes_is_refused(scenario):
    response = scenario.create_client(Caller.CUSTOMER).patch("/me", data=b"{}".ljust(256 * KILOBYTE + 1))

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": 256 * KILOBYTE})


@pytest.mark.parametrize(("path", "max_megabytes"), [("/photos", 15), ("/my-store/imports", 20)])
def test_oversized_upload_is_refused_before_its_body_is_read(scenario, path, max_megabytes):
    response = scenario.create_client(Caller.OPERATOR).post(
        path,
        data=b"",
        content_type="multipart/form-data; boundary=b",
        environ_overrides={"CONTENT_LENGTH": str((max_megabytes * KILOBYTE + 5) * KILOBYTE)},
    )

    assert (response.status_code, response.json["message"]) == (
        413,
        f"file must be at most {max_megabytes} MB",
    )
