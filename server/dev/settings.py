import secrets

from pydantic import SecretStr
from sqlalchemy import make_url

from ataba.config import Settings
from dev.databases import DATABASE_URL, REDIS_URL, SERVER_DIRECTORY

STATE_DIRECTORY = SERVER_DIRECTORY / "var"


def load_secret_key() -> SecretStr:
    """Return this checkout's random key. The dev API listens on the LAN, so a published key is unsafe."""
    key_path = STATE_DIRECTORY / "secret_key"
    if not key_path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return SecretStr(key_path.read_text())


def build_dev_settings() -> Settings:
    database_name = str(make_url(DATABASE_URL).database)
    return Settings(
        database_url=DATABASE_URL,
        redis_url=REDIS_URL,
        redis_key_prefix=database_name,
        secret_key=load_secret_key(),
        photo_directory=STATE_DIRECTORY / database_name / "photos",
        smtp_host="127.0.0.1",
        mail_sender="Ataba <no-reply@example.org>",
        support_email="support@example.org",
        support_phone="+12025550123",
        cors_origins=[r"http://(localhost|127\.0\.0\.1):\d+$"],
        sign_in_rate_limit_per_ip="10000/minute",
    )
