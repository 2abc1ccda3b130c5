from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from hovtakt.events.schemas import EventSummary
from hovtakt.horses.schemas import HorseSummary
from hovtakt.media.schemas import PhotoIds, SignedPhoto
from hovtakt.schemas import LongText, RequestSchema, Schema
from hovtakt.users.schemas import UserSummary

MAX_TAG_COUNT = 30

TaggedIds = Annotated[list[UUID], Field(max_length=MAX_TAG_COUNT)]


class PostInput(RequestSchema):
    text: LongText = ""
    photo_ids: PhotoIds = Field(default_factory=list)
    tagged_user_ids: TaggedIds = Field(default_factory=list)
    tagged_horse_ids: TaggedIds = Field(default_factory=list)
    event_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not (self.text or self.photo_ids or self.event_id):
            raise ValueError("text, photoIds or eventId is required")
        return self


class PostDetail(Schema):
    text: str
    is_edited: bool
    photo_ids: list[UUID] = Field(description="All attached photos, uploaded or not.")
    photos: list[SignedPhoto] = Field(description="The photos whose uploads have arrived.")
    tagged_users: list[UserSummary]
    tagged_horses: list[HorseSummary]
    event: EventSummary | None
