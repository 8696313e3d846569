from tests.access.callers import ADMIN, EVERYONE, SIGNED_IN, Caller
from tests.access.rules.rule import Rule

REQUEST_DELETION = Rule("POST /deletion-requests", SIGNED_IN - ADMIN)

RULES = [
    Rule("POST /auth/request", EVERYONE, {"phone": "{customer.contact_phone}", "country": "EG"}),
    Rule("POST /auth/verify", EVERYONE, {"email": "{customer.email}", "code": "{sign_in_code}"}),
    Rule("DELETE /auth/session", SIGNED_IN),
    Rule("GET /me", SIGNED_IN),
    Rule("PATCH /me", SIGNED_IN, {"name": "Mona", "contactPhone": "01001234567", "country": "EG"}),
    REQUEST_DELETION,
    Rule(
        "GET /deletion-requests/current",
        SIGNED_IN - ADMIN,
        refusal_codes={Caller.ADMIN: "not_found"},
        prerequisite=REQUEST_DELETION,
    ),
    Rule("DELETE /deletion-requests/current", SIGNED_IN),
]
