from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hovtakt.auth.service import authenticate_user
from hovtakt.auth.tokens import decode_access_token
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.users.models import User

BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
OptionalBearerToken = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def _get_current_user(context: RequestContext, token: BearerToken) -> User:
    return await authenticate_user(context, access_token=token.credentials)


async def _find_current_user(context: RequestContext, token: OptionalBearerToken) -> User | None:
    return await _get_current_user(context, token) if token else None


async def _get_auth_session_id(context: RequestContext, token: BearerToken) -> UUID:
    return decode_access_token(context, token.credentials)


CurrentUser = Annotated[User, Depends(_get_current_user)]
OptionalUser = Annotated[User | None, Depends(_find_current_user)]
AuthSessionId = Annotated[UUID, Depends(_get_auth_session_id)]


def create_authenticated_router(tag: str) -> APIRouter:
    """Create a router on which every route requires a bearer token."""
    return APIRouter(
        tags=[tag],
        dependencies=[Depends(_get_current_user)],
        responses=describe_errors(401, 403, 404),
    )
