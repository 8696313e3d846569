"""Production entry of the API and the `flask` commands: e-mail sign-in and cash, with no other adapter."""

from ataba.adapters.registry import build_default_adapters
from ataba.app import create_app
from ataba.config import Settings

settings = Settings()
app = create_app(settings, build_default_adapters(settings))
