"""Changes one field at a time in each valid request, so that the value reaches the service behind it."""

import pytest

from tests.access.contract import validate_response
from tests.access.rules import get_rule
from tests.bad_input.fields import (
    RULES_WITH_FIELDS,
    list_extreme_values,
    list_invalid_values,
    list_request_fields,
    send_value,
)


@pytest.mark.parametrize("rule", RULES_WITH_FIELDS, ids=str)
def test_invalid_value_is_refused_with_the_name_of_its_field(scenario, rule):
    for path, schema in list_request_fields(rule.operation):
        for value in list_invalid_values(path, schema):
            response = send_value(scenario, rule, path, value)

            assert response.status_code == 422, f"path={path}, value={value!a:.40}"
            assert list(response.json["details"]["fields"]) == [".".join(map(str, path[1:]))]


@pytest.mark.parametrize("rule", RULES_WITH_FIELDS, ids=str)
def test_extreme_value_gets_a_declared_response(create_scenario, rule):
    scenario = create_scenario()
    for path, schema in list_request_fields(rule.operation):
        for value in list_extreme_values(path, schema):
            response = send_value(scenario, rule, path, value)
            if response.status_code == 409:
                # An earlier value may have succeeded, and so have caused this conflict.
                scenario = create_scenario()
                response = send_value(scenario, rule, path, value)

            validate_response(rule.operation, response)


def test_negative_zero_is_stored_as_zero(scenario):
    response = send_value(scenario, get_rule("POST /my-store/items"), ("body", "price"), "-0")

    assert response.json["price"] == "0.00"
