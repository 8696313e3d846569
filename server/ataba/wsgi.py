"""Production entry of the API and the `flask` commands: e-mail sign-in and cash, with no other adapter."""

from ataba.adapters.registry import build_default_adapters
from ataba.app import create_app
from ataba.config import load_settings
from ataba.log_config import configure_logging

configure_logging()
settings = load_settings()
app = create_app(settings, build_default_adapters(settings))
