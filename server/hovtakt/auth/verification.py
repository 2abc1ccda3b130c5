"""What follows when a link or an identity provider proves that the caller controls an address."""

from dataclasses import dataclass

from hovtakt.auth import queries
from hovtakt.auth.schemas import AccountDefaults, VerifiedSignIn
from hovtakt.auth.service import create_user, revoke_auth_sessions, start_auth_session
from hovtakt.context import Context
from hovtakt.errors import ConflictError
from hovtakt.users.models import User


@dataclass(frozen=True, kw_only=True)
class AddressClaim:
    user: User
    is_password_revoked: bool


async def claim_address(
    context: Context, *, email: str, defaults: AccountDefaults, caller: User | None
) -> AddressClaim:
    """Lock the account of `email`, creating it if there is none, and mark it verified."""
    await create_user(context, email=email, password_hash=None, defaults=defaults)
    user = await queries.lock_user(context.db_session, User.email == email)
    if user is None:
        raise ConflictError("the account of email changed during the request")
    is_trusted = user.email_verified_at is not None or user is caller
    user.email_verified_at = user.email_verified_at or context.now
    if is_trusted:
        return AddressClaim(user=user, is_password_revoked=False)

    # Anyone can sign up with an address, so the earlier credentials may be a stranger's.
    had_password = user.password_hash is not None
    user.password_hash = None
    await revoke_auth_sessions(context, user_id=user.id)
    return AddressClaim(user=user, is_password_revoked=had_password)


async def start_verified_session(
    context: Context, *, claim: AddressClaim, is_password_reset: bool
) -> VerifiedSignIn:
    can_reset_password = is_password_reset or claim.is_password_revoked
    tokens = await start_auth_session(
        context, user_id=claim.user.id, can_reset_password=can_reset_password
    )
    return VerifiedSignIn(
        **dict(tokens),
        can_reset_password=can_reset_password,
        is_password_revoked=claim.is_password_revoked,
    )
