import hmac
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import ForbiddenError
from hovtakt.media.schemas import PhotoVariant
from hovtakt.signing import sign_message

DAY_S = 86_400


def build_signed_url(context: Context, *, photo_id: UUID, variant: PhotoVariant) -> str:
    """Return a URL valid for 24 to 48 hours. It is constant within a UTC day, for image caches."""
    expires = (int(context.now.timestamp()) // DAY_S + 2) * DAY_S
    signature = _sign_url(context, photo_id, variant, expires)
    return f"/media/{photo_id}/{variant}?expires={expires}&signature={signature}"


def verify_signed_url(
    context: Context, *, photo_id: UUID, variant: PhotoVariant, expires: int, signature: str
) -> None:
    expected_signature = _sign_url(context, photo_id, variant, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ForbiddenError("signature does not match the URL")
    if expires <= context.now.timestamp():
        raise ForbiddenError(f"URL expired at Unix time {expires}")


def _sign_url(context: Context, photo_id: UUID, variant: PhotoVariant, expires: int) -> str:
    message = f"{photo_id}/{variant}/{expires}"
    return sign_message(context.settings, purpose="media-url", message=message)
