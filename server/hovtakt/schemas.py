"""Base classes and constrained types shared by the schemas of all domains."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 100
MAX_TEXT_LENGTH = 2000
MIN_YEAR = 1900
MAX_YEAR = 2100
MAX_FIELD_COUNT = 100

# PostgreSQL cannot store NUL. Pydantic refuses lone surrogates in any constrained string.
NO_NUL_PATTERN = r"^[^\x00]*$"

# Default of a PATCH field that may be absent but not null. Defaults are not validated.
OMITTED: Any = None

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class RequestSchema(Schema):
    """A request body or a part of one. An unknown field is a 422."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def validate_field_count(cls, data: Any) -> Any:
        # Each unknown field becomes an error of about 1 kB, and a body can hold 500,000 of them.
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(f"must have at most {MAX_FIELD_COUNT} fields, got {len(data)}")
        return data

    def apply_to(self, record: object) -> None:
        """Copy the fields present in the request to the attributes of the same name."""
        for field_name in self.model_fields_set:
            setattr(record, field_name, getattr(self, field_name))


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    """Keep the first occurrence of each item."""
    return list(dict.fromkeys(items))


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
LongText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH, pattern=NO_NUL_PATTERN),
]
CalendarDate = Annotated[date, AfterValidator(_validate_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)
]
