from datetime import UTC, datetime, timedelta

import pytest

from ataba.domain.attention import FlagKind, OrderProgress, list_delay_flags
from ataba.domain.enums import OrderKind, OrderStatus

NOW = datetime(2027, 1, 14, 12, tzinfo=UTC)
ON_TIME_ORDER = OrderProgress(
    kind=OrderKind.GOODS,
    status=OrderStatus.PREPARING,
    placed_at=NOW,
    ready_at=NOW,
    promised_at=NOW,
    has_rider=False,
    rider_located_at=None,
)


def list_flag_kinds(now=NOW, **changes):
    return [flag.kind for flag in list_delay_flags(ON_TIME_ORDER._replace(**changes), now)]


@pytest.mark.parametrize(
    ("state", "start_field", "minutes", "expected_kind"),
    [
        ({"status": OrderStatus.PLACED}, "placed_at", 5, FlagKind.UNANSWERED),
        ({"status": OrderStatus.READY}, "ready_at", 10, FlagKind.NO_RIDER),
        ({"status": OrderStatus.PLACED, "kind": OrderKind.PARCEL}, "ready_at", 10, FlagKind.NO_RIDER),
        ({"has_rider": True}, "rider_located_at", 5, FlagKind.RIDER_SILENT),
        ({}, "promised_at", 20, FlagKind.LATE),
    ],
)
def test_flag_is_raised_exactly_at_its_threshold(state, start_field, minutes, expected_kind):
    changes = {**state, start_field: NOW - timedelta(minutes=minutes)}

    assert list_flag_kinds(NOW - timedelta(seconds=1), **changes) == []
    assert list_flag_kinds(NOW, **changes) == [expected_kind]


def test_order_in_preparation_is_not_waiting_for_a_rider():
    assert list_flag_kinds(ready_at=NOW - timedelta(minutes=15)) == []


def test_parcel_has_no_store_to_answer_it():
    placed_at = NOW - timedelta(minutes=6)

    assert list_flag_kinds(kind=OrderKind.PARCEL, status=OrderStatus.PLACED, placed_at=placed_at) == []
