from uuid import UUID

from hovtakt.schemas import Schema


class StableSummary(Schema):
    id: UUID
    name: str
    region: str
