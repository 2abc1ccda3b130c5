from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from hovtakt.schemas import NO_NUL_PATTERN, RequestSchema, Schema
from hovtakt.users.models import Language
from hovtakt.users.schemas import TimeZone

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

# EmailStr strips surrounding spaces but lowers only the domain.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN),
]


class SignUpRequest(RequestSchema):
    email: EmailAddress
    password: NewPassword
    language: Language
    time_zone: TimeZone


class SignInRequest(RequestSchema):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN)


class RefreshTokenRequest(RequestSchema):
    refresh_token: str = Field(max_length=200)


class AuthTokens(Schema):
    access_token: str
    refresh_token: str
    user_id: UUID
