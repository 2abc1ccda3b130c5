from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hovtakt.auth.service import authenticate_user
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.users.models import User

BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def _get_current_user(context: RequestContext, token: BearerToken) -> User:
    return await authenticate_user(context, access_token=token.credentials)


CurrentUser = Annotated[User, Depends(_get_current_user)]


def create_authenticated_router(tag: str) -> APIRouter:
    """Create a router on which every route requires a bearer token."""
    return APIRouter(
        tags=[tag],
        dependencies=[Depends(_get_current_user)],
        responses=describe_errors(401, 403, 404),
    )
