from tests.access.callers import (
    ADMIN,
    ANY_CUSTOMER,
    ANY_OPERATOR,
    ANY_RIDER,
    CUSTOMER,
    OPERATOR,
    OWNERS_BY_OTHER_ACCOUNT,
    RIDER,
)
from tests.access.rules.rule import Rule

PARTICIPANTS = CUSTOMER | RIDER | OPERATOR | ADMIN
TRANSITION_REFUSALS = {
    **dict.fromkeys(PARTICIPANTS, "invalid_transition"),
    **dict.fromkeys(OWNERS_BY_OTHER_ACCOUNT, "not_found"),
}

RULES = [
    Rule("GET /orders", ANY_CUSTOMER | ANY_RIDER | ANY_OPERATOR | ADMIN),
    Rule("GET /orders/{job.id}", PARTICIPANTS),
    Rule("GET /orders/{cancelled_order.id}", PARTICIPANTS),
    Rule(
        "PATCH /orders/{placed_order.id}/status",
        CUSTOMER | OPERATOR | ADMIN,
        {"status": "cancelled", "reason": "Ordered twice"},
        refusal_codes=dict.fromkeys(ANY_RIDER, "not_found"),
    ),
    Rule("PATCH /orders/{job.id}/status", OPERATOR, {"status": "ready"}, refusal_codes=TRANSITION_REFUSALS),
    Rule(
        "POST /my-store/orders/{job.id}/lines/{line.id}/missing",
        OPERATOR,
        {"replacementItemId": "{replacement_item.id}", "markOutOfStock": True},
    ),
    Rule("POST /orders/{job.id}/lines/{replacement.line_id}/replacement", CUSTOMER, {"isAccepted": True}),
    Rule("GET /orders/{message.order_id}/messages", CUSTOMER | RIDER),
    Rule("GET /orders/{problem.order_id}/problems", CUSTOMER | RIDER),
    Rule(
        "POST /orders/{delivered_order.id}/problems",
        CUSTOMER | RIDER,
        {"category": "other", "description": "Late"},
    ),
]
