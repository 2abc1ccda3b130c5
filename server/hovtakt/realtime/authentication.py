from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt
from pydantic import ValidationError

from hovtakt.auth.service import authenticate_user
from hovtakt.context import Resources
from hovtakt.errors import UnauthorizedError
from hovtakt.realtime.schemas import AuthenticateMessage


@dataclass(frozen=True, kw_only=True)
class SocketIdentity:
    user_id: UUID
    expires_at: datetime


async def authenticate_socket(resources: Resources, text: str) -> SocketIdentity:
    """Check the `authenticate` message in `text`, or raise `UnauthorizedError`."""
    try:
        access_token = AuthenticateMessage.model_validate_json(text).access_token
    except ValidationError:
        raise UnauthorizedError("expected an authenticate message with accessToken") from None
    async with resources.open_context() as context:
        user = await authenticate_user(context, access_token=access_token)
    # authenticate_user has verified the signature.
    claims = jwt.decode(access_token, options={"verify_signature": False})
    return SocketIdentity(user_id=user.id, expires_at=datetime.fromtimestamp(claims["exp"], UTC))
