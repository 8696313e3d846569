from unittest.mock import Mock

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ataba.schemas.delivery.chat import MessageInput, ReadInput
from ataba.schemas.delivery.locations import LocationReport
from tests.access.rules.events import EVENT_RULES, SEND_MESSAGE
from tests.bad_input.fields import iterate_fields, list_extreme_values, list_invalid_values, replace_field

PAYLOAD_MODELS = {"rider.location": LocationReport, "chat.send": MessageInput, "chat.read": ReadInput}
# Socket.IO's decoder drops a packet that has a longer integer, before any handler runs.
MAX_INTEGER = 10**99
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text() | st.binary(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=4,
)


def list_payload_fields(rule):
    return list(iterate_fields(PAYLOAD_MODELS[rule.route].model_json_schema()))


def emit_value(scenario, rule, path, value):
    payload = replace_field(scenario.fill_placeholders(rule.body), path, value)
    return scenario.connect_socket(rule.main_caller).emit(rule.route, payload, callback=True)


def is_result_or_refusal(acknowledgement):
    return "data" in acknowledgement or acknowledgement["error"]["code"] in ("validation_failed", "not_found")


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
def test_invalid_value_is_refused_with_the_name_of_its_field(scenario, rule):
    for path, schema in list_payload_fields(rule):
        for value in list_invalid_values(path, schema):
            sent_value = min(value, MAX_INTEGER) if isinstance(value, int) else value

            acknowledgement = emit_value(scenario, rule, path, sent_value)

            assert tuple(acknowledgement["error"]["details"]["fields"]) == path


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
def test_extreme_value_is_acknowledged(scenario, rule):
    for path, schema in list_payload_fields(rule):
        for value in list_extreme_values(path, schema):
            assert is_result_or_refusal(emit_value(scenario, rule, path, value))


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
@settings(max_examples=40, suppress_health_check=list(HealthCheck))
@given(data=st.data(), value=JSON_VALUES)
def test_generated_value_is_acknowledged(scenario, rule, data, value):
    field_name = data.draw(st.sampled_from(list(rule.body)))

    assert is_result_or_refusal(emit_value(scenario, rule, [field_name], value))


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
@pytest.mark.parametrize("arguments", [(), (None,), ("text",), (b"\x00",), ([[]],), (1, 2, 3)], ids=repr)
def test_payload_that_is_not_an_object_fails_validation(scenario, rule, arguments):
    acknowledgement = scenario.connect_socket(rule.main_caller).emit(rule.route, *arguments, callback=True)

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize(
    "auth",
    ["token", ["token"], {"token": 1}, {"token": "\x00"}, {"token": "\ud800"}, {"token": ""}],
    ids=ascii,
)
def test_malformed_credentials_do_not_connect(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_failing_handler_is_acknowledged_as_an_internal_error(scenario, monkeypatch):
    monkeypatch.setattr("ataba.services.delivery.chat.notify_message", Mock(side_effect=RuntimeError))

    acknowledgement = emit_value(scenario, SEND_MESSAGE, ["text"], "Hello")

    assert acknowledgement["error"]["code"] == "internal_error"
