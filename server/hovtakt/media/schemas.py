from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hovtakt.schemas import Schema, remove_duplicates

MAX_PHOTO_COUNT = 6

PhotoIds = Annotated[
    list[UUID], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
]


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class SignedPhoto(Schema):
    """The URLs are paths relative to the API address and need no bearer token."""

    id: UUID
    url: str
    thumbnail_url: str
    width: int
    height: int
