import secrets
from datetime import timedelta
from uuid import UUID

from hovtakt.auth import queries
from hovtakt.auth.models import AuthSession
from hovtakt.auth.passwords import hash_password, verify_password
from hovtakt.auth.schemas import AccountDefaults, AuthTokens, SignInRequest, SignUpRequest
from hovtakt.auth.tokens import decode_access_token, encode_access_token, hash_token
from hovtakt.context import Context
from hovtakt.email_links.issuing import consume_link_attempt, issue_link
from hovtakt.email_links.models import LinkPurpose
from hovtakt.errors import ConflictError, UnauthorizedError
from hovtakt.mail.mailer import Mail
from hovtakt.rate_limits.service import RateLimit, consume_attempt, reset_attempts
from hovtakt.realtime.publishing import close_user_sockets
from hovtakt.signing import sign_message
from hovtakt.users.models import User
from hovtakt.users.queries import find_user_by_email, insert_user

REFRESH_TOKEN_LIFETIME = timedelta(days=365)
PASSWORD_RESET_LIFETIME = timedelta(minutes=15)
SIGN_IN_LIMIT = RateLimit(name="sign-in", max_attempt_count=10, window=timedelta(minutes=15))


class EmailTakenError(ConflictError):
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("email already belongs to an account")


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


async def sign_up(
    context: Context, *, body: SignUpRequest, client_ip: str
) -> tuple[AuthTokens, Mail]:
    """Create an account with an unverified address. Return its tokens and verification mail."""
    await consume_link_attempt(context, email=body.email, client_ip=client_ip)
    password_hash = await hash_password(body.password)
    user = await create_user(context, email=body.email, password_hash=password_hash, defaults=body)
    if user is None:
        raise EmailTakenError
    mail = issue_link(
        context, email=user.email, purpose=LinkPurpose.VERIFICATION, language=user.language
    )
    return await start_auth_session(context, user_id=user.id), mail


async def create_user(
    context: Context, *, email: str, password_hash: str | None, defaults: AccountDefaults
) -> User | None:
    """Return None if `email` already belongs to an account."""
    return await insert_user(
        context.db_session,
        email=email,
        password_hash=password_hash,
        language=defaults.language,
        time_zone=defaults.time_zone,
        created_at=context.now,
    )


async def sign_in(context: Context, *, body: SignInRequest) -> AuthTokens:
    user = await lock_user_by_password(context, email=body.email, password=body.password)
    if user is None:
        raise InvalidCredentialsError("email and password do not match an account")
    return await start_auth_session(context, user_id=user.id)


async def lock_user_by_password(context: Context, *, email: str, password: str) -> User | None:
    """Return the locked user with `email` and `password`. Commits, to count the attempt."""
    user = await find_user_by_email(context.db_session, email=email)
    # Counting before verifying keeps concurrent guesses within the limit.
    await consume_attempt(context, limit=SIGN_IN_LIMIT, subject=email)
    is_password_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        return None
    await reset_attempts(context, limit=SIGN_IN_LIMIT, subject=email)
    # The password may have been revoked while it was being verified.
    return await queries.lock_user(
        context.db_session, (User.id == user.id) & (User.password_hash == user.password_hash)
    )


async def start_auth_session(
    context: Context, *, user_id: UUID, can_reset_password: bool = False
) -> AuthTokens:
    """Issue tokens to a user whose identity the caller has verified."""
    refresh_token = secrets.token_hex(32)
    auth_session = AuthSession(
        user_id=user_id,
        token_hash=hash_token(refresh_token),
        expires_at=context.now + REFRESH_TOKEN_LIFETIME,
    )
    if can_reset_password:
        auth_session.password_reset_expires_at = context.now + PASSWORD_RESET_LIFETIME
    context.db_session.add(auth_session)
    await context.db_session.flush()
    return _build_tokens(context, auth_session, refresh_token)


async def refresh_tokens(context: Context, *, refresh_token: str) -> AuthTokens:
    """Rotate `refresh_token`, which stays valid until its successor is used.

    The successor is derived from the token, so a retry after a lost response gets the same one.
    """
    token_hash = hash_token(refresh_token)
    auth_session = await queries.lock_auth_session(
        context.db_session, token_hash=token_hash, now=context.now
    )
    if auth_session is None:
        raise UnauthorizedError("refreshToken is unknown, superseded or expired")
    next_token = sign_message(context.settings, purpose="refresh-token", message=refresh_token)
    auth_session.previous_token_hash = token_hash
    auth_session.token_hash = hash_token(next_token)
    auth_session.expires_at = context.now + REFRESH_TOKEN_LIFETIME
    return _build_tokens(context, auth_session, next_token)


async def sign_out(context: Context, *, refresh_token: str) -> None:
    token_hash = hash_token(refresh_token)
    if user_id := await queries.delete_auth_session(context.db_session, token_hash=token_hash):
        await close_user_sockets(context.db_session, user_id=user_id)


async def revoke_auth_sessions(
    context: Context, *, user_id: UUID, kept_id: UUID | None = None
) -> None:
    """Sign out every device of the user, except the auth session `kept_id`."""
    await queries.delete_user_auth_sessions(context.db_session, user_id=user_id, kept_id=kept_id)
    await close_user_sockets(context.db_session, user_id=user_id)


async def authenticate_user(context: Context, *, access_token: str) -> User:
    """Return the user that `access_token` belongs to, or raise a 401."""
    auth_session_id = decode_access_token(context, access_token)
    user = await queries.find_signed_in_user(context.db_session, auth_session_id=auth_session_id)
    if user is None:
        raise UnauthorizedError("access token has been revoked")
    return user


def _build_tokens(context: Context, auth_session: AuthSession, refresh_token: str) -> AuthTokens:
    access_token = encode_access_token(
        context, user_id=auth_session.user_id, auth_session_id=auth_session.id
    )
    return AuthTokens(
        access_token=access_token, refresh_token=refresh_token, user_id=auth_session.user_id
    )
