"""What this installation offers, which follows from its adapters."""

from ataba.adapters.code_sender import CodeSender
from ataba.domain.enums import PayMethod, SignInChannel
from ataba.services.core.context import get_adapters


def get_code_senders() -> dict[SignInChannel, CodeSender]:
    adapters = get_adapters()
    senders = {
        SignInChannel.PHONE: adapters.phone_code_sender,
        SignInChannel.EMAIL: adapters.email_code_sender,
    }
    return {channel: sender for channel, sender in senders.items() if sender is not None}


def list_pay_methods() -> list[PayMethod]:
    return [PayMethod.CASH] if get_adapters().payment_gateway is None else list(PayMethod)
