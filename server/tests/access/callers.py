"""Every kind of client that can send a request, and the groups that rules admit."""

from enum import StrEnum, auto

from ataba.domain.enums import ApprovalStatus


class Caller(StrEnum):
    GUEST = auto()
    # An admin's session id, signed with another key.
    FORGED_TOKEN = auto()
    SIGNED_OUT_ADMIN = auto()
    ADMIN = auto()

    # These three own the resources of a scenario.
    CUSTOMER = auto()
    RIDER = auto()
    OPERATOR = auto()

    # Approved accounts that own none of them.
    OTHER_CUSTOMER = auto()
    OTHER_RIDER = auto()
    OTHER_OPERATOR = auto()

    # Accounts that have chosen a role and not applied yet.
    NEW_RIDER = auto()
    NEW_OPERATOR = auto()

    # The owners themselves, so that only the approval status can cause a refusal.
    PENDING_RIDER = auto()
    DECLINED_RIDER = auto()
    SUSPENDED_RIDER = auto()
    PENDING_OPERATOR = auto()
    DECLINED_OPERATOR = auto()
    SUSPENDED_OPERATOR = auto()


RIDER_STATUSES = {
    Caller.PENDING_RIDER: ApprovalStatus.PENDING,
    Caller.DECLINED_RIDER: ApprovalStatus.DECLINED,
    Caller.SUSPENDED_RIDER: ApprovalStatus.SUSPENDED,
}
STORE_STATUSES = {
    Caller.PENDING_OPERATOR: ApprovalStatus.PENDING,
    Caller.DECLINED_OPERATOR: ApprovalStatus.DECLINED,
    Caller.SUSPENDED_OPERATOR: ApprovalStatus.SUSPENDED,
}
OWNERS_BY_OTHER_ACCOUNT = {
    Caller.OTHER_CUSTOMER: Caller.CUSTOMER,
    Caller.OTHER_RIDER: Caller.RIDER,
    Caller.OTHER_OPERATOR: Caller.OPERATOR,
}

EVERYONE = set(Caller)
UNAUTHENTICATED = {Caller.GUEST, Caller.FORGED_TOKEN, Caller.SIGNED_OUT_ADMIN}
SIGNED_IN = EVERYONE - UNAUTHENTICATED
ADMIN = {Caller.ADMIN}
CUSTOMER = {Caller.CUSTOMER}
RIDER = {Caller.RIDER}
OPERATOR = {Caller.OPERATOR}
ANY_CUSTOMER = {Caller.CUSTOMER, Caller.OTHER_CUSTOMER}
ANY_RIDER = {Caller.RIDER, Caller.OTHER_RIDER}
ANY_OPERATOR = {Caller.OPERATOR, Caller.OTHER_OPERATOR}
UNAPPROVED_RIDERS = set(RIDER_STATUSES)
UNAPPROVED_OPERATORS = set(STORE_STATUSES)
