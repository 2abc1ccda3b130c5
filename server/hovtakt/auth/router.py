from fastapi import APIRouter

from hovtakt.auth import service
from hovtakt.auth.schemas import AuthTokens, RefreshTokenRequest, SignInRequest, SignUpRequest
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201, responses=describe_errors(409))
async def sign_up(context: RequestContext, body: SignUpRequest) -> AuthTokens:
    return await service.sign_up(context, body=body)


@router.post("/auth/sign-in", responses=describe_errors(401, 429))
async def sign_in(context: RequestContext, body: SignInRequest) -> AuthTokens:
    return await service.sign_in(context, body=body)


@router.post("/auth/refresh", responses=describe_errors(401))
async def refresh_tokens(context: RequestContext, body: RefreshTokenRequest) -> AuthTokens:
    return await service.refresh_tokens(context, refresh_token=body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: RequestContext, body: RefreshTokenRequest) -> None:
    await service.sign_out(context, refresh_token=body.refresh_token)
