from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.class_programs import service
from hovtakt.class_programs.schemas import PreviousProgramRun
from hovtakt.dependencies import PathId, RequestContext

router = create_authenticated_router("class_programs")


@router.get("/sessions/{id}/previous-program-runs")
async def list_previous_program_runs(
    context: RequestContext, user: CurrentUser, session_id: PathId
) -> list[PreviousProgramRun]:
    """For each class in the session, the horse's last completed run that the viewer may see."""
    return await service.list_previous_runs(context, user=user, session_id=session_id)
