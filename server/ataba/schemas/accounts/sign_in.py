from typing import Self

from pydantic import Field, model_validator

from ataba.domain.enums import Language
from ataba.schemas.accounts.users import UserResponse
from ataba.schemas.base import RequestModel, ResponseModel
from ataba.schemas.fields import CountryCode, Digits, Text


class SignInIdentity(RequestModel):
    email: Text | None = Field(default=None, max_length=254)
    phone: Text | None = Field(default=None, max_length=32)
    country: CountryCode | None = None

    @model_validator(mode="after")
    def validate_single_channel(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("exactly one of email and phone is required")
        return self


class CodeRequest(SignInIdentity):
    language: Language = Language.EN


class CodeRequestResponse(ResponseModel):
    recipient: str
    resend_after_seconds: int


class CodeVerification(SignInIdentity):
    code: Digits = Field(min_length=6, max_length=6)


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse
