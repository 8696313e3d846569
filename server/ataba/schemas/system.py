from datetime import datetime
from typing import Literal

from ataba.domain.enums import PayMethod, SignInChannel
from ataba.schemas.base import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


class ConfigResponse(ResponseModel):
    sign_in_channels: list[SignInChannel]
    pay_methods: list[PayMethod]
    server_time: datetime
    support_email: str | None
    support_phone: str | None
