from fastapi import APIRouter, BackgroundTasks

from hovtakt.auth import credentials, service
from hovtakt.auth.dependencies import AuthSessionId, CurrentUser
from hovtakt.auth.schemas import (
    AuthTokens,
    EmailChange,
    PasswordChange,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
)
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.mail.mailer import send_optional_mail
from hovtakt.rate_limits.dependencies import ClientIp

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201, responses=describe_errors(409, 429))
async def sign_up(
    context: RequestContext, tasks: BackgroundTasks, client_ip: ClientIp, body: SignUpRequest
) -> AuthTokens:
    tokens, mail = await service.sign_up(context, body=body, client_ip=client_ip)
    tasks.add_task(send_optional_mail, context.gateways.mailer, mail)
    return tokens


@router.post("/auth/sign-in", responses=describe_errors(401, 429))
async def sign_in(context: RequestContext, body: SignInRequest) -> AuthTokens:
    return await service.sign_in(context, body=body)


@router.post("/auth/refresh", responses=describe_errors(401))
async def refresh_tokens(context: RequestContext, body: RefreshTokenRequest) -> AuthTokens:
    return await service.refresh_tokens(context, refresh_token=body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: RequestContext, body: RefreshTokenRequest) -> None:
    await service.sign_out(context, refresh_token=body.refresh_token)


@router.put("/me/email", status_code=204, responses=describe_errors(401, 403, 409, 429))
async def change_email(
    context: RequestContext,
    tasks: BackgroundTasks,
    user: CurrentUser,
    client_ip: ClientIp,
    body: EmailChange,
) -> None:
    """Correct an address that is not verified yet."""
    mail = await credentials.change_email(context, user=user, body=body, client_ip=client_ip)
    tasks.add_task(send_optional_mail, context.gateways.mailer, mail)


@router.put("/me/password", status_code=204, responses=describe_errors(401, 403, 429))
async def change_password(
    context: RequestContext, user: CurrentUser, auth_session_id: AuthSessionId, body: PasswordChange
) -> None:
    """Set a password and sign out all other devices."""
    await credentials.change_password(
        context, user=user, auth_session_id=auth_session_id, body=body
    )
