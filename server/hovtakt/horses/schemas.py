import re
from datetime import date
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from hovtakt.horses.models import HorseRole, HorseSex
from hovtakt.horses.permissions import HorsePermission
from hovtakt.media.schemas import SignedPhoto
from hovtakt.schemas import MAX_YEAR, MIN_YEAR, OMITTED, CalendarDate, Name, RequestSchema, Schema
from hovtakt.users.schemas import UserSummary


def _normalize_registry_id(value: str) -> str:
    registry_id = re.sub(r"[\s.-]", "", value).upper()
    # Country, birth year, sex (1 male, 2 female) and serial number.
    if not re.fullmatch(r"[A-Z]{2}[0-9]{4}[12][0-9]{5}", registry_id):
        raise ValueError(f"must be a FEIF ID such as IS1986186055, got {value!r}")
    return registry_id


RegistryId = Annotated[Name, AfterValidator(_normalize_registry_id)]
BirthYear = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
ShoeingIntervalDays = Annotated[int, Field(ge=14, le=182, multiple_of=7)]


class Pedigree(Schema):
    """The names of parents and grandparents: `sireDam` is the sire's dam."""

    sire: Name | None = None
    dam: Name | None = None
    sire_sire: Name | None = None
    sire_dam: Name | None = None
    dam_sire: Name | None = None
    dam_dam: Name | None = None


class OptionalHorseFields(Pedigree, RequestSchema):
    birth_year: BirthYear | None = None
    registry_id: RegistryId | None = None
    photo_id: UUID | None = None
    shoeing_interval_days: ShoeingIntervalDays | None = None
    last_shoeing_date: CalendarDate | None = None


class HorseCreate(OptionalHorseFields):
    id: UUID = Field(default_factory=uuid4, description="Send one to make a retry harmless.")
    name: Name
    sex: HorseSex


class HorseUpdate(OptionalHorseFields):
    name: Name = OMITTED
    sex: HorseSex = OMITTED


class HorseSummary(Schema):
    id: UUID
    name: str
    photo: SignedPhoto | None


class HorseDetail(Pedigree, HorseSummary):
    sex: HorseSex
    birth_year: int | None
    registry_id: str | None
    shoeing_interval_days: int | None
    last_shoeing_date: date | None
    shoeing_due_date: date | None
    role: HorseRole | None = Field(description="The caller's role; null for a non-member.")
    permissions: list[HorsePermission]


class HorseList(Schema):
    items: list[HorseDetail]


class HorseMemberInput(RequestSchema):
    role: Literal[HorseRole.COOWNER, HorseRole.RIDER]


class HorseTransfer(RequestSchema):
    user_id: UUID


class HorseMemberDetail(Schema):
    user: UserSummary
    role: HorseRole


class HorseMemberList(Schema):
    items: list[HorseMemberDetail]
