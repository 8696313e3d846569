import hmac

from ataba.services.core.context import get_settings


def compute_keyed_hash(text: str) -> str:
    """Return the HMAC-SHA256 of `text` under SECRET_KEY, in hexadecimal."""
    return hmac.new(
        get_settings().secret_key.get_secret_value().encode(), text.encode(), "sha256"
    ).hexdigest()
