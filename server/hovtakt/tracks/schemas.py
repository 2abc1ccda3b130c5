import re
from typing import Annotated, Self

from pydantic import Field, model_validator

from hovtakt.schemas import RequestSchema, Schema, Timestamp
from hovtakt.sessions.limits import MAX_DURATION_S, MAX_POINT_COUNT, Speed

MAX_SEGMENT_COUNT = 2000

# An encoded number is a run of continuation characters and a final one; a point is two numbers.
ENCODED_POINT_PATTERN = re.compile(r"[_-~]{0,6}[?-^][_-~]{0,6}[?-^]")
MAX_ENCODED_POINT_LENGTH = 14

# The recorder notices the duration limit one fix late, and segment times are not rounded.
SegmentTime = Annotated[float, Field(ge=0, le=MAX_DURATION_S + 60)]


class TrackSegment(RequestSchema):
    """The riding between two pauses. The three lists hold one value per point of `polyline`."""

    started_at: Timestamp
    start_s: SegmentTime = Field(description="Riding time before this segment.")
    duration_s: SegmentTime
    polyline: str = Field(
        pattern=f"^(?:{ENCODED_POINT_PATTERN.pattern})*$", description="Precision 6."
    )
    time_deltas_ms: list[Annotated[int, Field(ge=0, le=MAX_DURATION_S * 1000)]] = Field(
        fail_fast=True, description="The first value counts from the start of the segment."
    )
    speeds_ms: list[Speed] = Field(fail_fast=True)
    accuracies_m: list[Annotated[float, Field(ge=0, le=1000)]] = Field(fail_fast=True)

    @model_validator(mode="after")
    def validate_list_lengths(self) -> Self:
        lengths = [len(self.time_deltas_ms), len(self.speeds_ms), len(self.accuracies_m)]
        if len(set(lengths)) > 1:
            raise ValueError(
                f"timeDeltasMs, speedsMs and accuraciesM must have equal lengths, got {lengths}"
            )
        return self

    @model_validator(mode="after")
    def validate_polyline_length(self) -> Self:
        """Bound the cost of decoding, which comes before the exact check of the point count."""
        max_length = len(self.time_deltas_ms) * MAX_ENCODED_POINT_LENGTH
        if len(self.polyline) > max_length:
            raise ValueError(
                f"polyline must have at most {max_length} characters, got {len(self.polyline)}"
            )
        return self


class Track(RequestSchema):
    segments: list[TrackSegment] = Field(max_length=MAX_SEGMENT_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def validate_point_count(self) -> Self:
        point_count = sum(len(segment.time_deltas_ms) for segment in self.segments)
        if point_count > MAX_POINT_COUNT:
            raise ValueError(f"must have at most {MAX_POINT_COUNT} points, got {point_count}")
        return self


class VisibleTrack(Schema):
    """The part of a track that the caller may see. It has no segments if there is none."""

    segments: list[TrackSegment]
    is_trimmed: bool = Field(description="Whether points near the start and end were removed.")


class PreviewLine(Schema):
    """One continuous line of a simplified track."""

    polyline: str = Field(description="Precision 6.")
    offsets_s: list[int] = Field(description="Riding time at each point.")
