from uuid import UUID

from hovtakt.schemas import Schema


class FollowedIds(Schema):
    """Everything that the caller follows."""

    user_ids: list[UUID]
    horse_ids: list[UUID]


class FollowerCount(Schema):
    count: int
