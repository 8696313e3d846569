from ataba.adapters.payment_gateway import PaymentGateway
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.services.core.context import get_adapters


def get_payment_gateway() -> PaymentGateway:
    gateway = get_adapters().payment_gateway
    if gateway is None:
        raise RefusalError(ReasonCode.PAY_METHOD_UNAVAILABLE, "this installation has no payment gateway")
    return gateway
