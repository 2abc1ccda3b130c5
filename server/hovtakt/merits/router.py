from typing import Annotated
from uuid import UUID

from fastapi import Path

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.merits import service
from hovtakt.merits.models import Assessment, CompetitionResult
from hovtakt.merits.schemas import (
    AssessmentInput,
    AssessmentList,
    AssessmentMarks,
    AssessmentTotals,
    ResultInput,
    ResultList,
)
from hovtakt.merits.serializers import serialize_assessment, serialize_result
from hovtakt.merits.totals import calculate_totals

PathMeritId = Annotated[UUID, Path(alias="meritId")]

router = create_authenticated_router("merits")


@router.get("/horses/{id}/results")
async def list_results(context: RequestContext, user: CurrentUser, horse_id: PathId) -> ResultList:
    """List all of the horse's competition results, newest first."""
    results = await service.list_merits(context, CompetitionResult, user=user, horse_id=horse_id)
    return ResultList(items=[serialize_result(result) for result in results])


@router.put("/horses/{id}/results/{meritId}", status_code=204, responses=describe_errors(409))
async def save_result(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    merit_id: PathMeritId,
    body: ResultInput,
) -> None:
    await service.save_merit(
        context, CompetitionResult, user=user, horse_id=horse_id, merit_id=merit_id, body=body
    )


@router.delete("/horses/{id}/results/{meritId}", status_code=204)
async def delete_result(
    context: RequestContext, user: CurrentUser, horse_id: PathId, merit_id: PathMeritId
) -> None:
    await service.delete_merit(
        context, CompetitionResult, user=user, horse_id=horse_id, merit_id=merit_id
    )


@router.get("/horses/{id}/assessments")
async def list_assessments(
    context: RequestContext, user: CurrentUser, horse_id: PathId
) -> AssessmentList:
    """List all of the horse's breeding assessments, newest first."""
    assessments = await service.list_merits(context, Assessment, user=user, horse_id=horse_id)
    return AssessmentList(items=[serialize_assessment(assessment) for assessment in assessments])


@router.put("/horses/{id}/assessments/{meritId}", status_code=204, responses=describe_errors(409))
async def save_assessment(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    merit_id: PathMeritId,
    body: AssessmentInput,
) -> None:
    await service.save_merit(
        context, Assessment, user=user, horse_id=horse_id, merit_id=merit_id, body=body
    )


@router.delete("/horses/{id}/assessments/{meritId}", status_code=204)
async def delete_assessment(
    context: RequestContext, user: CurrentUser, horse_id: PathId, merit_id: PathMeritId
) -> None:
    await service.delete_merit(context, Assessment, user=user, horse_id=horse_id, merit_id=merit_id)


@router.post("/assessments/totals")
async def calculate_assessment_totals(body: AssessmentMarks) -> AssessmentTotals:
    """Calculate the totals of unsaved marks."""
    return calculate_totals(body)
