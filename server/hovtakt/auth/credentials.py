"""Changes of address and password. A bearer token alone, as on a stolen phone, allows neither."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from hovtakt.auth import queries
from hovtakt.auth.models import AuthSession
from hovtakt.auth.passwords import hash_password
from hovtakt.auth.schemas import EmailChange, PasswordChange
from hovtakt.auth.service import EmailTakenError, lock_user_by_password, revoke_auth_sessions
from hovtakt.context import Context
from hovtakt.email_links.issuing import consume_link_attempt, issue_link
from hovtakt.email_links.models import LinkPurpose
from hovtakt.email_links.queries import delete_user_links
from hovtakt.errors import ConflictError, ForbiddenError, UnauthorizedError
from hovtakt.mail.mailer import Mail
from hovtakt.users.models import User


class WrongPasswordError(ForbiddenError):
    code = "wrong_password"


class PasswordResetExpiredError(ForbiddenError):
    code = "password_reset_expired"


class EmailAlreadyVerifiedError(ConflictError):
    code = "email_already_verified"


async def change_email(context: Context, *, user: User, body: EmailChange, client_ip: str) -> Mail:
    """Correct an unverified address, and return the verification mail for the new one."""
    await consume_link_attempt(context, email=body.email, client_ip=client_ip)
    await _require_password(context, user, body.password)
    if user.email_verified_at:
        raise EmailAlreadyVerifiedError("a verified email cannot be changed")
    await delete_user_links(context.db_session, user=user)
    user.email = body.email
    try:
        await context.db_session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return issue_link(
        context, email=user.email, purpose=LinkPurpose.VERIFICATION, language=user.language
    )


async def change_password(
    context: Context, *, user: User, auth_session_id: UUID, body: PasswordChange
) -> None:
    """Set the password, and revoke the user's links and all other auth sessions."""
    if body.current_password is not None:
        await _require_password(context, user, body.current_password)
    auth_session = await _lock_auth_session(context, user, auth_session_id)
    expires_at = auth_session.password_reset_expires_at
    if body.current_password is None and (expires_at is None or expires_at <= context.now):
        raise PasswordResetExpiredError("currentPassword is required without a recent reset link")
    auth_session.password_reset_expires_at = None
    user.password_hash = await hash_password(body.password)
    await delete_user_links(context.db_session, user=user)
    await revoke_auth_sessions(context, user_id=user.id, kept_id=auth_session_id)


async def _require_password(context: Context, user: User, password: str) -> None:
    """Lock and reload `user`, or raise a 403. A 401 would make the app refresh its token."""
    if await lock_user_by_password(context, email=user.email, password=password) is not user:
        raise WrongPasswordError("password does not match the account")


async def _lock_auth_session(context: Context, user: User, auth_session_id: UUID) -> AuthSession:
    """Revocation holds the user's lock, so a session that is read under it is still valid."""
    await queries.lock_user(context.db_session, User.id == user.id)
    auth_session = await context.db_session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise UnauthorizedError("access token has been revoked")
    return auth_session
