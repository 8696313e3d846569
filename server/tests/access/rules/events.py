"""Who may send each socket event. `route` is the event's name and `body` its payload."""

from tests.access.callers import ANY_RIDER, CUSTOMER, RIDER
from tests.access.rules.inputs import POINT
from tests.access.rules.rule import Rule

SEND_MESSAGE = Rule(
    "chat.send", CUSTOMER | RIDER, {"orderId": "{job.id}", "clientId": "{unused_id}", "text": "Hello"}
)

EVENT_RULES = [
    Rule("rider.location", ANY_RIDER, POINT | {"heading": 90, "at": "{tomorrow}T00:00:00Z"}),
    SEND_MESSAGE,
    Rule("chat.read", CUSTOMER | RIDER, {"orderId": "{message.order_id}", "sequenceNumber": 2**53}),
]
