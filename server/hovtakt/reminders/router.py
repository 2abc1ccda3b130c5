from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import RequestContext
from hovtakt.reminders import service
from hovtakt.reminders.schemas import ReminderList

router = create_authenticated_router("reminders")


@router.get("/reminders")
async def list_reminders(context: RequestContext, user: CurrentUser) -> ReminderList:
    """List the caller's reminders of the next eight weeks, earliest first."""
    return await service.list_upcoming_reminders(context, user=user)
