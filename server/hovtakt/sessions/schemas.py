from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from hovtakt.horses.schemas import HorseSummary
from hovtakt.media.schemas import PhotoIds, SignedPhoto
from hovtakt.schemas import OMITTED, CalendarDate, LongText, RequestSchema, Schema, Timestamp
from hovtakt.sessions import limits
from hovtakt.sessions.models import SessionSource, SessionType
from hovtakt.sessions.program_runs import ProgramIdentifier, ProgramRun, validate_phase_times
from hovtakt.sessions.sections import GaitRun, Section, SectionCorrection, validate_coverage
from hovtakt.tracks.schemas import PreviewLine, Track
from hovtakt.users.schemas import UserSummary
from hovtakt.visibility import Visibility

CompanionIds = Annotated[list[UUID], Field(max_length=limits.MAX_COMPANION_COUNT)]


class SessionCreate(RequestSchema):
    id: UUID
    horse_id: UUID
    type: SessionType
    source: SessionSource
    started_at: Timestamp
    local_date: CalendarDate = Field(description="The rider's calendar date at `startedAt`.")
    duration_s: int = Field(ge=1, le=limits.MAX_DURATION_S)
    distance_m: int = Field(ge=0, le=limits.MAX_DISTANCE_M)
    visibility: Visibility
    notes: LongText = ""
    companion_ids: CompanionIds = Field(default_factory=list)
    photo_ids: PhotoIds = Field(default_factory=list)
    sections: list[Section] = Field(
        default_factory=list, max_length=limits.MAX_SECTION_COUNT, fail_fast=True
    )
    track: Track | None = None
    class_program_id: ProgramIdentifier | None = None
    program_runs: list[ProgramRun] = Field(
        default_factory=list, max_length=limits.MAX_PROGRAM_RUN_COUNT, fail_fast=True
    )
    is_imported: bool = False
    plan_item_id: UUID | None = None
    plan_week_start: CalendarDate | None = Field(
        default=None,
        description="The week in which `planItemId` is ticked; by default that of `localDate`.",
    )

    @model_validator(mode="after")
    def validate_measurements(self) -> Self:
        if self.distance_m > self.duration_s * limits.MAX_MEAN_SPEED_MS:
            raise ValueError(
                f"mean speed must be at most {limits.MAX_MEAN_SPEED_MS} m/s, "
                f"got distanceM {self.distance_m} in durationS {self.duration_s}"
            )
        if abs((self.local_date - self.started_at.date()).days) > 1:
            raise ValueError(
                f"localDate must be within one day of startedAt {self.started_at}, "
                f"got {self.local_date}"
            )
        if self.source is SessionSource.MANUAL and (self.track or self.sections):
            raise ValueError("track and sections require source gps, got manual")
        validate_coverage(self.sections, self.duration_s)
        validate_phase_times(self.program_runs, self.duration_s)
        return self


class SessionUpdate(RequestSchema):
    """Measured data is locked, so any other field is a 422. A list replaces the stored one."""

    notes: LongText = OMITTED
    photo_ids: PhotoIds = OMITTED
    companion_ids: CompanionIds = OMITTED


class VisibilityUpdate(RequestSchema):
    visibility: Visibility


class SectionsUpdate(RequestSchema):
    sections: list[SectionCorrection] = Field(
        min_length=1, max_length=limits.MAX_SECTION_COUNT, fail_fast=True
    )


class SessionSummary(Schema):
    id: UUID
    rider: UserSummary
    horse: HorseSummary | None = Field(description="Null if the horse has been deleted.")
    type: SessionType
    source: SessionSource
    visibility: Visibility
    started_at: datetime
    local_date: date
    duration_s: int
    distance_m: int
    notes: str
    is_imported: bool
    class_program_id: str | None
    photos: list[SignedPhoto] = Field(description="The photos whose uploads have arrived.")
    gait_runs: list[GaitRun]
    route_preview: list[PreviewLine] | None


class SessionDetail(SessionSummary):
    photo_ids: list[UUID] = Field(description="All attached photos, uploaded or not.")
    companions: list[UserSummary]
    sections: list[Section]
    program_runs: list[ProgramRun]
