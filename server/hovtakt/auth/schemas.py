from typing import Annotated
from uuid import UUID

from pydantic import Field

from hovtakt.auth.email_address import EmailAddress
from hovtakt.schemas import NO_NUL_PATTERN, RequestSchema, Schema
from hovtakt.users.models import Language
from hovtakt.users.schemas import TimeZone

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

CurrentPassword = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN)
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN),
]


class AccountDefaults(RequestSchema):
    """Used only if the request creates an account."""

    language: Language
    time_zone: TimeZone


class SignUpRequest(AccountDefaults):
    email: EmailAddress
    password: NewPassword


class SignInRequest(RequestSchema):
    email: EmailAddress
    password: CurrentPassword


class EmailChange(RequestSchema):
    email: EmailAddress
    password: CurrentPassword


class PasswordChange(RequestSchema):
    """`currentPassword` may be left out after a sign-in that returned `canResetPassword`."""

    password: NewPassword
    current_password: CurrentPassword | None = None


class RefreshTokenRequest(RequestSchema):
    refresh_token: str = Field(max_length=200)


class AuthTokens(Schema):
    access_token: str
    refresh_token: str
    user_id: UUID


class VerifiedSignIn(AuthTokens):
    """`isPasswordRevoked`: the first verification of the address removed the earlier password."""

    can_reset_password: bool
    is_password_revoked: bool
