from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hovtakt.schemas import Name, RequestSchema, Schema


def _collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


CollapsedName = Annotated[Name, AfterValidator(_collapse_whitespace)]


class StableCreate(RequestSchema):
    name: CollapsedName
    region: CollapsedName


class StableMembership(RequestSchema):
    stable_id: UUID | None = Field(description="Null leaves the current stable.")


class StableSummary(Schema):
    id: UUID
    name: str
    region: str


class StableDetail(StableSummary):
    member_count: int = Field(description="The members that the caller may see.")
