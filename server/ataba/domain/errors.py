"""The reason codes of the API and the exception that carries one."""

from enum import StrEnum, auto
from typing import Any


class ReasonCode(StrEnum):
    # Any request
    VALIDATION_FAILED = auto()
    MALFORMED_REQUEST = auto()
    REQUEST_TOO_LARGE = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    LIMIT_REACHED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Accounts
    INVALID_PHONE = auto()
    INVALID_EMAIL = auto()
    CHANNEL_UNAVAILABLE = auto()
    RESEND_TOO_SOON = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    SIGN_IN_LOCKED = auto()
    ROLE_LOCKED = auto()
    APPLICATION_NOT_EDITABLE = auto()
    APPROVAL_STATUS_CHANGED = auto()
    DELETION_PENDING = auto()
    ACTIVE_ORDERS_EXIST = auto()

    # Cities and stores
    CITY_NOT_SERVED = auto()
    CURRENCY_LOCKED = auto()
    STORE_CLOSED = auto()
    OUTSIDE_DELIVERY_AREA = auto()
    DIFFERENT_CITY = auto()
    HOURS_OVERLAP = auto()
    DATES_OVERLAP = auto()

    # Catalog
    SECTION_NOT_EMPTY = auto()
    SKU_TAKEN = auto()
    PHOTO_UNREADABLE = auto()
    PHOTO_TOO_LARGE = auto()
    FILE_UNREADABLE = auto()
    FILE_ENCODING_UNSUPPORTED = auto()
    FILE_TOO_LARGE = auto()
    FILE_EMPTY = auto()
    TOO_MANY_ROWS = auto()
    COLUMNS_MISSING = auto()
    IMPORT_ALREADY_STARTED = auto()

    # Checkout
    ITEM_UNAVAILABLE = auto()
    INVALID_ADDONS = auto()
    BELOW_MINIMUM_ORDER = auto()
    ORDER_TOO_LARGE = auto()
    PRICE_CHANGED = auto()
    SLOT_UNAVAILABLE = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    PAY_METHOD_UNAVAILABLE = auto()
    PAYMENT_DECLINED = auto()
    PAYMENT_TIMEOUT = auto()
    PAYMENT_IN_PROGRESS = auto()
    PAYMENT_SETUP_INCOMPLETE = auto()

    # Deals and rewards
    COUPON_NOT_FOUND = auto()
    COUPON_NOT_STARTED = auto()
    COUPON_EXPIRED = auto()
    COUPON_EXHAUSTED = auto()
    COUPON_ALREADY_USED = auto()
    COUPON_BELOW_MINIMUM = auto()
    COUPON_NOT_APPLICABLE = auto()
    COUPON_CODE_TAKEN = auto()
    FLASH_SALE_OVERLAP = auto()
    FLASH_PRICE_TOO_HIGH = auto()
    DEAL_IN_USE = auto()
    DEAL_REVOKED = auto()
    REFERRAL_CODE_NOT_FOUND = auto()
    REFERRAL_NOT_ALLOWED = auto()
    REFERRAL_CLOSED = auto()

    # Orders
    INVALID_TRANSITION = auto()
    REASON_REQUIRED = auto()
    CASH_NOT_COLLECTED = auto()
    PIN_INCORRECT = auto()
    PIN_LOCKED = auto()
    ORDER_NOT_EDITABLE = auto()
    ORDER_NOT_DELIVERED = auto()
    REPLACEMENT_PENDING = auto()
    REPLACEMENT_UNAVAILABLE = auto()
    REVIEW_EXISTS = auto()
    REVIEW_LOCKED = auto()
    PROBLEM_ALREADY_OPEN = auto()
    ALREADY_RESOLVED = auto()
    REFUND_TOO_LARGE = auto()
    PAYMENT_NOT_CAPTURED = auto()
    AMOUNT_EXCEEDS_BALANCE = auto()

    # Delivery
    OFFER_UNAVAILABLE = auto()
    RIDER_BUSY = auto()
    RIDER_UNAVAILABLE = auto()
    LOCATION_REQUIRED = auto()
    CASH_LIMIT_REACHED = auto()
    CHAT_UNAVAILABLE = auto()
    CHAT_READ_ONLY = auto()


class RefusalError(Exception):
    """A request that the server declines.

    `message` is technical English for developers. The app translates `code` and may interpolate
    `details`, whose keys are camelCase and whose values are JSON-serializable.
    """

    def __init__(self, code: ReasonCode, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(RefusalError):
    """The resource does not exist, or the viewer may not know that it does."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ReasonCode.NOT_FOUND, f"{resource_name} {resource_id} not found")


class FieldError(RefusalError):
    """A request field is invalid for a reason that its schema cannot express."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(ReasonCode.VALIDATION_FAILED, message, {"fields": {field_name: [message]}})


def validate_below_limit(count: int, limit: int, subject: str) -> None:
    """Raise RefusalError unless one more can be added to `count`. `subject` is like "addresses per user"."""
    if count >= limit:
        raise RefusalError(
            ReasonCode.LIMIT_REACHED, f"at most {limit} {subject} are allowed", {"limit": limit}
        )
