from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hovtakt.schemas import Schema


class Reminder(Schema):
    id: str = Field(description="The `key` of the notification that the server sends.")
    date: date
    fire_at: datetime
    title: str
    body: str
    url: str
    plan_item_ids: list[UUID] = Field(description="Empty for a shoeing reminder.")


class ReminderList(Schema):
    items: list[Reminder]
