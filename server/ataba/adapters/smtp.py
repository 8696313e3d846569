"""Sign-in codes by e-mail."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from ataba.config import Settings
from ataba.domain.enums import Language

SMTP_TIMEOUT_SECONDS = 8

SUBJECTS = {Language.EN: "Your Ataba sign-in code", Language.AR: "رمز الدخول إلى عتبة"}
BODY_TEMPLATES = {
    Language.EN: (
        "Your Ataba code is {code}\n\nIt works for 10 minutes. If you didn't ask for it, ignore this e-mail."
    ),
    Language.AR: "رمز الدخول إلى عتبة هو {code}\n\nالرمز صالح لمدة 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.",
}


class SmtpConnection(Connection):
    """Adds a timeout and certificate verification, neither of which Flask-Mail sets."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            host = smtplib.SMTP_SSL(
                settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
            )
        else:
            host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if settings.smtp_security == "starttls":
                host.starttls(context=tls_context)
            if settings.smtp_username and settings.smtp_password:
                host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host


class SmtpCodeSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_code(self, recipient: str, code: str, language: Language) -> None:
        message = Message(
            subject=SUBJECTS[language],
            recipients=[recipient],
            body=BODY_TEMPLATES[language].format(code=code),
            sender=self.settings.mail_sender,
        )
        with SmtpConnection(self.settings) as connection:
            connection.send(message)
