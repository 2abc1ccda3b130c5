from uuid import UUID

from hovtakt.reports.models import ReportReason, ReportTargetType
from hovtakt.schemas import LongText, RequestSchema


class ReportCreate(RequestSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: LongText = ""
