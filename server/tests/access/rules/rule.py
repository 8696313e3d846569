from dataclasses import dataclass, field

from tests.access.callers import OWNERS_BY_OTHER_ACCOUNT, UNAUTHENTICATED, Caller
from tests.access.contract import OPERATIONS, normalize_route


@dataclass(frozen=True)
class Rule:
    """A valid request and the callers for whom it succeeds. Placeholders name attributes of Resources."""

    route: str
    callers: set[Caller]
    body: object = None
    query: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    file: bytes | None = None
    # Reason codes by caller, where they differ from those of get_refusal_code.
    refusal_codes: dict = field(default_factory=dict)
    # A request that an admitted caller sends first.
    prerequisite: "Rule | None" = None

    def __str__(self):
        return self.route

    @property
    def operation(self):
        return OPERATIONS[normalize_route(self.route)]

    @property
    def is_read_only(self):
        return self.route.startswith("GET")

    @property
    def main_caller(self):
        return next(caller for caller in Caller if caller in self.callers)

    def get_refusal_code(self, caller):
        if caller in self.refusal_codes:
            return self.refusal_codes[caller]
        if caller in UNAUTHENTICATED:
            return "unauthorized"
        return "not_found" if OWNERS_BY_OTHER_ACCOUNT.get(caller) in self.callers else "forbidden"
