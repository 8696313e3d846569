from tests.access.callers import ANY_RIDER, RIDER, UNAPPROVED_RIDERS, Caller
from tests.access.rules.inputs import CITY, POINT
from tests.access.rules.orders import TRANSITION_REFUSALS
from tests.access.rules.rule import Rule

RULES = [
    Rule(
        "GET /rider/application", ANY_RIDER | UNAPPROVED_RIDERS, refusal_codes={Caller.NEW_RIDER: "not_found"}
    ),
    Rule(
        "PUT /rider/application",
        {Caller.NEW_RIDER, Caller.PENDING_RIDER, Caller.DECLINED_RIDER},
        CITY | {"vehicleType": "car", "plateNumber": "ABC 123"},
        refusal_codes=dict.fromkeys(ANY_RIDER | {Caller.SUSPENDED_RIDER}, "application_not_editable"),
    ),
    Rule("GET /rider/status", ANY_RIDER),
    Rule("PUT /rider/availability", ANY_RIDER, {"isAvailable": True}),
    Rule("POST /rider/location", ANY_RIDER, POINT),
    Rule("GET /rider/offers", ANY_RIDER),
    Rule("POST /rider/offers/{offer.id}/accept", RIDER),
    Rule("POST /rider/offers/{offer.id}/decline", RIDER),
    Rule(
        "PATCH /orders/{ready_job.id}/status",
        RIDER,
        {"status": "picked_up"},
        refusal_codes=TRANSITION_REFUSALS,
    ),
    Rule("DELETE /rider/jobs/{ready_job.id}", RIDER),
    Rule("GET /rider/earnings", ANY_RIDER),
    Rule("GET /rider/earnings/entries", ANY_RIDER, query={"firstDate": "{today}", "dayCount": 2}),
]
