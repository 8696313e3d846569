"""Rules that coupons, promotions and flash sales share."""

from datetime import datetime
from enum import StrEnum, auto

from ataba.domain.errors import FieldError
from ataba.domain.text import normalize_digits


class Season(StrEnum):
    """Selects the art of a seasonal offer."""

    RAMADAN = auto()
    EID = auto()
    SUMMER = auto()
    WINTER = auto()
    BACK_TO_SCHOOL = auto()
    NEW_YEAR = auto()


class DealStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    EXHAUSTED = auto()
    ENDED = auto()
    REVOKED = auto()


def normalize_code(code: str) -> str:
    """Return the stored form of a typed coupon or referral code."""
    return normalize_digits(code).strip().upper()


def get_deal_status(
    starts_at: datetime, ends_at: datetime, used_count: int, max_count: int | None, now: datetime
) -> DealStatus:
    if ends_at <= now:
        return DealStatus.ENDED
    if now < starts_at:
        return DealStatus.SCHEDULED
    return DealStatus.EXHAUSTED if used_count == max_count else DealStatus.LIVE


def validate_period(starts_at: datetime, ends_at: datetime, now: datetime) -> None:
    if ends_at <= max(starts_at, now):
        raise FieldError("endsAt", f"endsAt must be in the future and after {starts_at}, got {ends_at}")


def truncate_period(starts_at: datetime, ends_at: datetime, now: datetime) -> tuple[datetime, datetime]:
    """Return the period of a deal that is ended at `now`. It is empty if the deal has not started."""
    return min(starts_at, now), min(ends_at, now)
