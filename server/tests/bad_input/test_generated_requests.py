"""Requests that Schemathesis generates from openapi.json, with a fixed seed.

Set FUZZ_EXAMPLE_COUNT for a longer run than the default.
"""

import os
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.access.contract import validate_response
from tests.bad_input.fields import RULES_WITH_FIELDS

BODY_TYPES = (dict, list, str, int, float, bytes)


def draw_merged_fields(data, valid_fields, generated_fields):
    """Replace up to two of `valid_fields`. The others keep their real ids, which lead into the service."""
    if not generated_fields or not isinstance(generated_fields, dict):
        return valid_fields
    names = data.draw(st.lists(st.sampled_from(sorted(generated_fields)), min_size=1, max_size=2))
    return valid_fields | {name: generated_fields[name] for name in names}


@pytest.mark.parametrize("rule", RULES_WITH_FIELDS, ids=str)
@settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8)),
    # Requests change the database, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data(), mode=st.sampled_from(GenerationMode))
def test_generated_request_gets_a_declared_response(scenario, rule, data, mode):
    case = data.draw(rule.operation.as_strategy(mode))
    valid_request = scenario.build_request(rule)
    generated_request = replace(
        valid_request, query=case.query, body=case.body if isinstance(case.body, BODY_TYPES) else None
    )
    merged_request = replace(
        valid_request,
        query=draw_merged_fields(data, valid_request.query, case.query),
        body=draw_merged_fields(data, valid_request.body, case.body),
    )

    for request in (generated_request, merged_request):
        validate_response(rule.operation, scenario.send_request(request, rule.main_caller))
