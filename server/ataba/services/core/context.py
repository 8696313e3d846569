"""Access to the settings and adapters that were passed to create_app."""

from typing import cast

from flask import current_app

from ataba.adapters.registry import Adapters
from ataba.config import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
