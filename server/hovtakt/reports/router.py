from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.reports import service
from hovtakt.reports.schemas import ReportCreate

router = create_authenticated_router("reports")


@router.post("/reports", status_code=204, responses=describe_errors(429))
async def create_report(context: RequestContext, user: CurrentUser, body: ReportCreate) -> None:
    """Report a feed item, a comment or a user. A repeat replaces the reason and the note."""
    await service.create_report(context, user=user, body=body)
