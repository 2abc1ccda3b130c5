from uuid import UUID

from pydantic import Field

from hovtakt.horses.schemas import HorseSummary
from hovtakt.schemas import RequestSchema, Schema
from hovtakt.users.schemas import UserSummary


class OwnedHorseOutcome(Schema):
    horse: HorseSummary
    successor: UserSummary | None = Field(description="Null if the horse would be deleted.")


class DeletionPreview(Schema):
    horses: list[OwnedHorseOutcome]
    status_token: str = Field(description="Authorizes `POST /deletion-status`.")


class DeletionStatusRequest(RequestSchema):
    user_id: UUID
    status_token: str = Field(pattern="^[0-9a-f]{64}$")


class DeletionStatus(Schema):
    is_deleted: bool
