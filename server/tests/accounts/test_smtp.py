"""Sign-in e-mail through the production sender, against an SMTP server on loopback."""

import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from ataba.adapters.smtp import SmtpCodeSender
from benchmarks.processes import find_free_port

EMAIL = "mona@example.org"


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd defines the name.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingSmtpHandler(), "127.0.0.1", find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def configure_sender(settings, replace_adapters, smtp_server):
    def replace_sender(smtp_security):
        changes = {"smtp_port": smtp_server.port, "smtp_security": smtp_security}
        replace_adapters(email_code_sender=SmtpCodeSender(settings.model_copy(update=changes)))

    return replace_sender


def test_emailed_code_signs_in(client, configure_sender, smtp_server):
    configure_sender("none")
    client.post("/auth/request", json={"email": EMAIL})
    (message,) = smtp_server.handler.messages

    code = re.search(r"\d{6}", message.get_content()).group()

    assert client.post("/auth/verify", json={"email": message["To"], "code": code}).status_code == 200


def test_email_is_in_the_requested_language(client, configure_sender, smtp_server):
    configure_sender("none")

    client.post("/auth/request", json={"email": EMAIL, "language": "ar"})

    assert [message["Subject"] for message in smtp_server.handler.messages] == ["رمز الدخول إلى عتبة"]


def test_code_is_not_sent_in_plain_text_when_starttls_is_unsupported(client, configure_sender, smtp_server):
    configure_sender("starttls")

    response = client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, smtp_server.handler.messages) == (202, [])
