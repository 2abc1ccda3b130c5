from datetime import datetime
from uuid import UUID

from pydantic import Field

from hovtakt.schemas import LongText, RequestSchema, Schema
from hovtakt.users.schemas import UserSummary


class CommentCreate(RequestSchema):
    id: UUID
    text: LongText = Field(min_length=1)


class CommentDetail(Schema):
    id: UUID
    author: UserSummary
    text: str
    created_at: datetime
    can_delete: bool
