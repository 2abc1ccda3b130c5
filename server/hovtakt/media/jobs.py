from datetime import timedelta

from hovtakt.context import Resources
from hovtakt.media.deletion import delete_unattached_photos
from hovtakt.media.models import Photo

# The item of an upload can wait in the outbox of an offline phone, which stays signed in a year.
NEVER_ATTACHED_RETENTION_PERIOD = timedelta(days=365)


async def delete_unused_photos(resources: Resources) -> None:
    """Delete photos that were removed from their items, and old uploads that never got one."""
    while True:
        async with resources.open_context() as context:
            is_expired = Photo.created_at < context.now - NEVER_ATTACHED_RETENTION_PERIOD
            deleted_count = await delete_unattached_photos(
                context, condition=Photo.was_attached | is_expired
            )
        if deleted_count == 0:
            return
