import hmac

from hovtakt.settings import Settings


def sign_message(settings: Settings, *, purpose: str, message: str) -> str:
    """Return a hexadecimal HMAC-SHA256. A signature for one `purpose` is invalid for any other."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{message}".encode(), "sha256").hex()
