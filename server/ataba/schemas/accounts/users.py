from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ataba.domain.catalog.cuisines import Cuisine
from ataba.domain.enums import ApprovalStatus, Language, Role, Theme
from ataba.schemas.base import RequestModel, ResponseModel
from ataba.schemas.fields import CountryCode, Text


class UserResponse(ResponseModel):
    id: UUID
    role: Role
    name: str = Field(description="Empty until onboarding is complete.")
    phone: str | None
    email: str | None
    contact_phone: str | None
    language: Language
    theme: Theme
    preferred_cuisines: list[Cuisine]
    notify_orders: bool
    notify_offers: bool
    notify_chat: bool
    referral_code: str
    is_deletion_pending: bool
    created_at: datetime
    approval_status: ApprovalStatus | None = Field(
        default=None, description="Null for a rider or store operator who has not applied yet."
    )
    approval_reason: str | None = None


class UserUpdate(RequestModel):
    """Omitted and null fields keep their value."""

    name: Text | None = Field(default=None, min_length=1, max_length=60)
    role: Literal[Role.CUSTOMER, Role.RIDER, Role.STORE_OPERATOR] | None = None
    contact_phone: Text | None = Field(default=None, max_length=32, description="Empty text removes it.")
    country: CountryCode | None = Field(default=None, description="The country of a national contactPhone.")
    language: Language | None = None
    theme: Theme | None = None
    preferred_cuisines: list[Cuisine] | None = Field(default=None, max_length=len(Cuisine))
    notify_orders: bool | None = None
    notify_offers: bool | None = None
    notify_chat: bool | None = None
