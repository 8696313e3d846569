"""Sends the valid request of every rule as every caller."""

import re
from dataclasses import replace

import pytest

from tests.access.callers import EVERYONE, Caller
from tests.access.contract import OPERATIONS, normalize_route, validate_response
from tests.access.rules import RULE_MODULES, RULES
from tests.access.snapshots import read_all_rows

# Resources that a request may name beside others, so that one ownership check could hide a missing one.
NESTED_RESOURCE_NAMES = [
    "address",
    "second_address",
    "card",
    "section",
    "item",
    "replacement_item",
    "photo",
    "line",
    "replacement",
    "store_coupon",
]
NESTED_REFERENCES = [
    (rule, name)
    for rule in RULES
    for name in NESTED_RESOURCE_NAMES
    if rule.callers in ({Caller.CUSTOMER}, {Caller.OPERATOR})
    and f"{{{name}." in f"{rule.route} {rule.body}"
    # A preview succeeds, and marks the line as unavailable.
    and (rule.route, name) != ("POST /cart/preview", "item")
]


def test_every_operation_has_a_rule():
    assert {normalize_route(rule.route) for rule in RULES} == set(OPERATIONS)


def test_only_metrics_are_outside_the_openapi_document(app):
    routes = {
        f"{method} {re.sub('<.+?>', '{}', url_rule.rule)}"
        for url_rule in app.url_map.iter_rules()
        for method in url_rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes - set(OPERATIONS) == {"GET /metrics"}


@pytest.mark.parametrize("rule", RULES, ids=str)
def test_admitted_callers_succeed(create_scenario, rule):
    scenario = create_scenario()
    for caller in sorted(rule.callers):
        scenario = scenario if rule.is_read_only else create_scenario()
        if rule.prerequisite:
            scenario.send_request(rule.prerequisite, caller)

        response = scenario.send_request(scenario.build_request(rule), caller)

        assert response.status_code < 300, f"caller={caller}, body={response.text}"
        validate_response(rule.operation, response)


@pytest.mark.parametrize("module", RULE_MODULES)
def test_other_callers_are_refused_without_effect(scenario, module):
    requests = [scenario.build_request(rule) for rule in module.RULES]
    for caller in Caller:
        scenario.get_token(caller)
    expected_rows = read_all_rows()

    for request in requests:
        for caller in sorted(EVERYONE - request.callers):
            code = (scenario.send_request(request, caller).json or {}).get("code")

            assert code == request.get_refusal_code(caller), f"route={request.route}, caller={caller}"
    assert read_all_rows() == expected_rows


@pytest.mark.parametrize(("rule", "resource_name"), NESTED_REFERENCES, ids=str)
def test_one_resource_of_another_owner_is_refused(create_scenario, rule, resource_name):
    scenario = create_scenario()
    # Creates the owner's resources first, so that none of them is built on the foreign one.
    scenario.build_request(rule)
    setattr(scenario, resource_name, create_scenario()[resource_name])

    response = scenario.send_request(scenario.build_request(rule), rule.main_caller)

    assert response.status_code in (404, 409, 422)


def test_operator_cannot_edit_a_platform_coupon_of_their_store(scenario, database):
    scenario.platform_coupon.store = scenario.store
    database.commit()

    response = scenario.create_client(Caller.OPERATOR).post(
        f"/my-store/coupons/{scenario.platform_coupon.id}/end"
    )

    assert response.status_code == 404


def test_user_cannot_choose_the_admin_role(scenario):
    response = scenario.create_client(Caller.CUSTOMER).patch("/me", json={"role": "admin"})

    assert list(response.json["details"]["fields"]) == ["role"]


@pytest.mark.parametrize("caller", [Caller.SUSPENDED_RIDER, Caller.SUSPENDED_OPERATOR])
def test_suspended_account_cannot_change_its_role(scenario, caller):
    with scenario.apply_approval_status(caller):
        response = scenario.create_client(caller).patch("/me", json={"role": "customer"})

    assert response.json["code"] == "role_locked"


@pytest.mark.parametrize(
    "rule", [rule for rule in RULES if re.fullmatch("PUT .+/application", rule.route)], ids=str
)
def test_applicant_cannot_set_the_approval_status(scenario, rule):
    request = scenario.build_request(replace(rule, body=rule.body | {"status": "approved"}))

    assert scenario.send_request(request, rule.main_caller).json["status"] == "pending"
