from enum import StrEnum, auto


class SystemReason(StrEnum):
    """Reason keys that the server records in an OrderEvent. The app translates them."""

    STORE_UNANSWERED = auto()
    STORE_UNAVAILABLE = auto()
    STORE_SUSPENDED = auto()
    ITEM_MISSING = auto()
    NO_RIDER = auto()
    PAYMENT_FAILED = auto()
