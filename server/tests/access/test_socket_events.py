"""Who can connect, who can send each event, and who receives the server's events."""

import pytest

from tests.access.callers import (
    CUSTOMER,
    OPERATOR,
    RIDER,
    SIGNED_IN,
    UNAPPROVED_OPERATORS,
    UNAPPROVED_RIDERS,
    Caller,
)
from tests.access.rules.events import EVENT_RULES
from tests.access.rules.inputs import POINT
from tests.access.snapshots import read_all_rows


def emit_event(scenario, rule, caller):
    """Connect before the approval status changes, because a socket outlives such a change."""
    socket, payload = scenario.connect_socket(caller), scenario.fill_placeholders(rule.body)
    with scenario.apply_approval_status(caller):
        return socket.emit(rule.route, payload, callback=True)


def connect_every_account(scenario):
    callers = SIGNED_IN - UNAPPROVED_RIDERS - UNAPPROVED_OPERATORS
    return {caller: scenario.connect_socket(caller) for caller in callers}


def list_recipients(sockets, event_name):
    return {
        caller
        for caller, socket in sockets.items()
        if any(event["name"] == event_name for event in socket.get_received())
    }


def test_every_event_has_a_rule(app):
    handlers = app.extensions["socketio"].server.handlers

    event_names = {namespace: set(handlers_by_name) for namespace, handlers_by_name in handlers.items()}

    assert event_names == {"/": {"connect", "disconnect", *(rule.route for rule in EVENT_RULES)}}


def test_only_signed_in_callers_connect(scenario):
    assert {caller for caller in Caller if scenario.connect_socket(caller).is_connected()} == SIGNED_IN


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
def test_admitted_callers_succeed(create_scenario, rule):
    acknowledgements = [emit_event(create_scenario(), rule, caller) for caller in rule.callers]

    assert [list(acknowledgement) for acknowledgement in acknowledgements] == [["data"]] * len(rule.callers)


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
def test_other_callers_are_refused_without_effect(scenario, rule):
    scenario.fill_placeholders(rule.body)
    expected_codes = {caller: rule.get_refusal_code(caller) for caller in SIGNED_IN - rule.callers}
    for caller in expected_codes:
        scenario.get_token(caller)
    expected_rows = read_all_rows()

    codes = {caller: emit_event(scenario, rule, caller)["error"]["code"] for caller in expected_codes}

    assert codes == expected_codes
    assert read_all_rows() == expected_rows


@pytest.mark.parametrize("rule", EVENT_RULES, ids=str)
def test_open_socket_is_refused_after_sign_out(scenario, rule):
    socket = scenario.connect_socket(rule.main_caller)
    scenario.create_client(rule.main_caller).delete("/auth/session")

    acknowledgement = socket.emit(rule.route, scenario.fill_placeholders(rule.body), callback=True)

    assert acknowledgement["error"]["code"] == "unauthorized"


@pytest.mark.parametrize(
    ("event_name", "expected_recipients"),
    [
        ("order.status", CUSTOMER | RIDER | OPERATOR),
        ("rider.location", CUSTOMER),
        ("rider.changed", RIDER),
        ("chat.message", CUSTOMER | RIDER),
        ("chat.read", CUSTOMER | RIDER),
    ],
)
def test_events_of_a_delivery_reach_only_their_participants(scenario, event_name, expected_recipients):
    sockets = connect_every_account(scenario)
    order_id = str(scenario.offer.order_id)
    rider_client = scenario.create_client(Caller.RIDER)

    rider_client.post(f"/rider/offers/{scenario.offer.id}/accept")
    rider_client.patch(f"/orders/{order_id}/status", json={"status": "picked_up"})
    sockets[Caller.RIDER].emit("rider.location", POINT)
    sockets[Caller.RIDER].emit("chat.send", {"orderId": order_id, "clientId": order_id, "text": "Outside"})
    sockets[Caller.CUSTOMER].emit("chat.read", {"orderId": order_id, "sequenceNumber": 2**53})

    assert list_recipients(sockets, event_name) == expected_recipients


@pytest.mark.parametrize(
    ("event_name", "expected_recipients"),
    [("order.notice", RIDER), ("problem.resolved", CUSTOMER), ("account.changed", OPERATOR)],
)
def test_events_of_admin_actions_reach_only_their_subjects(scenario, event_name, expected_recipients):
    sockets = connect_every_account(scenario)
    admin_client = scenario.create_client(Caller.ADMIN)

    admin_client.delete(f"/admin/orders/{scenario.job.id}/rider")
    admin_client.post(f"/admin/problems/{scenario.problem.id}/resolution", json={"resolution": "Refunded"})
    admin_client.patch(
        f"/admin/stores/{scenario.store.id}/status", json={"status": "suspended", "reason": "Fraud"}
    )

    assert list_recipients(sockets, event_name) == expected_recipients
