"""Development entry of the API, the worker and the `flask` commands: hands the stand-ins to create_app."""

from dataclasses import replace

import structlog

from ataba.adapters.registry import build_default_adapters
from ataba.app import create_app
from ataba.models.database import create_database_engine
from dev.fakes import FakeCodeSender, FakePushSender, create_fake_tables
from dev.payment_page import build_page_url, create_payment_page
from dev.routes import create_dev_blueprint
from dev.settings import build_dev_settings
from tests.fakes.payment_gateway import FakePaymentGateway

# Request lines would bury the sign-in codes.
structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))

settings = build_dev_settings()
fakes_engine = create_database_engine(settings.database_url, pool_size=2)
create_fake_tables(fakes_engine)
code_sender = FakeCodeSender(fakes_engine)
payment_gateway = FakePaymentGateway(fakes_engine, build_page_url)

adapters = replace(
    build_default_adapters(settings),
    email_code_sender=code_sender,
    phone_code_sender=code_sender,
    push_sender=FakePushSender(fakes_engine),
    payment_gateway=payment_gateway,
)
app = create_app(settings, adapters)
app.register_blueprint(create_payment_page(payment_gateway))
app.register_blueprint(create_dev_blueprint(code_sender))
