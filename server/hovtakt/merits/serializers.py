from hovtakt.merits.models import Assessment, CompetitionResult
from hovtakt.merits.schemas import AssessmentDetail, AssessmentInput, ResultDetail
from hovtakt.merits.totals import calculate_totals, get_weights


def serialize_result(result: CompetitionResult) -> ResultDetail:
    return ResultDetail.model_validate(result, from_attributes=True)


def serialize_assessment(assessment: Assessment) -> AssessmentDetail:
    entered_fields = AssessmentInput.model_validate(assessment, from_attributes=True)
    totals = calculate_totals(entered_fields)
    return AssessmentDetail(
        **dict(entered_fields),
        id=assessment.id,
        conformation_total=totals.conformation_total,
        riding_total=totals.riding_total,
        total=assessment.published_total or totals.total,
        weights=get_weights(assessment.date),
    )
