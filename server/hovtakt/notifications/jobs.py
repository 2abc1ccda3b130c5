from datetime import timedelta

from hovtakt.context import Resources
from hovtakt.notifications.queries import delete_notifications

RETENTION_PERIOD = timedelta(days=90)


async def delete_expired_notifications(resources: Resources) -> None:
    async with resources.open_context() as context:
        await delete_notifications(
            context.db_session, created_before=context.now - RETENTION_PERIOD
        )
