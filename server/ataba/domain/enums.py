"""Enumerations that several features share. Each value is the member's name in lower case."""

from enum import StrEnum, auto


class Role(StrEnum):
    CUSTOMER = auto()
    RIDER = auto()
    STORE_OPERATOR = auto()
    ADMIN = auto()


class Language(StrEnum):
    EN = auto()
    AR = auto()


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    SYSTEM = auto()


class SignInChannel(StrEnum):
    PHONE = auto()
    EMAIL = auto()


class ApprovalStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    SUSPENDED = auto()


class StoreType(StrEnum):
    RESTAURANT = auto()
    GROCERY = auto()
    PHARMACY = auto()
    SHOP = auto()


class VehicleType(StrEnum):
    MOTORCYCLE = auto()
    BICYCLE = auto()
    CAR = auto()


class OrderKind(StrEnum):
    GOODS = auto()
    PARCEL = auto()


class OrderStatus(StrEnum):
    SCHEDULED = auto()
    PLACED = auto()
    ACCEPTED = auto()
    PREPARING = auto()
    READY = auto()
    PICKED_UP = auto()
    DELIVERED = auto()
    REJECTED = auto()
    CANCELLED = auto()


class ParcelSize(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


class MissingItemPolicy(StrEnum):
    REPLACE_ITEM = auto()
    REMOVE_ITEM = auto()
    CANCEL_ORDER = auto()


class PayMethod(StrEnum):
    CASH = auto()
    CARD = auto()
    WALLET = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    AUTHORIZED = auto()
    CAPTURED = auto()
    FAILED = auto()
    REFUNDED = auto()
    CASH_DUE = auto()
    CASH_COLLECTED = auto()


class CostBearer(StrEnum):
    """The party that funds a discount or a refund."""

    PLATFORM = auto()
    STORE = auto()
    RIDER = auto()
