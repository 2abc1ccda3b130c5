from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from hovtakt.media.schemas import SignedPhoto
from hovtakt.schemas import OMITTED, Name, RequestSchema, Schema
from hovtakt.stables.schemas import StableSummary
from hovtakt.users.models import Language
from hovtakt.visibility import Visibility

_TIME_ZONES = available_timezones()


def _validate_time_zone(value: str) -> str:
    if value not in _TIME_ZONES:
        raise ValueError(f"must be an IANA time zone, got {value!r}")
    return value


TimeZone = Annotated[Name, AfterValidator(_validate_time_zone)]


class UserSummary(Schema):
    """What any rider may see of another."""

    id: UUID
    display_name: str | None
    photo: SignedPhoto | None
    stable: StableSummary | None


class Account(UserSummary):
    """The caller's own data. `displayName` is null until the profile is set up."""

    email: str
    is_email_verified: bool
    has_password: bool
    language: Language
    time_zone: str
    default_visibility: Visibility


class AccountUpdate(RequestSchema):
    display_name: Name = OMITTED
    photo_id: UUID | None = None
    language: Language = OMITTED
    time_zone: TimeZone = OMITTED
    default_visibility: Visibility = OMITTED
