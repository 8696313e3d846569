from typing import Literal
from uuid import UUID

from pydantic import Field

from ataba.domain.enums import PayMethod
from ataba.schemas.base import Page, RequestModel, ResponseModel
from ataba.schemas.fields import Text

SavedPayMethod = Literal[PayMethod.CARD, PayMethod.WALLET]


class PaymentSetupInput(RequestModel):
    type: SavedPayMethod
    return_url: str = Field(max_length=500, pattern=r"^(ataba|https?)://[A-Za-z0-9._:/-]+$")


class PaymentSetupResponse(ResponseModel):
    setup_token: str
    url: str


class PaymentMethodInput(RequestModel):
    type: SavedPayMethod
    setup_token: Text = Field(min_length=1, max_length=1000)


class PaymentMethodResponse(ResponseModel):
    id: UUID
    type: PayMethod
    brand: str
    last_digits: str


class PaymentMethodPage(Page[PaymentMethodResponse]):
    pass
