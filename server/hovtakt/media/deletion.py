from anyio import to_thread
from sqlalchemy import ColumnElement, and_, delete, exists, select

from hovtakt.context import Context
from hovtakt.media.models import Photo
from hovtakt.media.storage import delete_photo_files
from hovtakt.models import metadata

BATCH_SIZE = 500

# Derived from the foreign keys, so that a new table with photos needs no change here.
_IS_UNATTACHED = and_(
    *(
        ~exists().where(foreign_key.parent == Photo.id)
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Photo.__table__
    )
)


async def delete_photos(context: Context, *, condition: ColumnElement[bool]) -> int:
    """Return the count. Files go before the commit, so a crash leaves the rows for a retry."""
    result = await context.db_session.scalars(delete(Photo).where(condition).returning(Photo.id))
    photo_ids = result.all()
    await to_thread.run_sync(delete_photo_files, context.settings.media_directory, photo_ids)
    return len(photo_ids)


async def delete_unattached_photos(context: Context, *, condition: ColumnElement[bool]) -> int:
    """Delete up to BATCH_SIZE matching photos that no row refers to, and return the count."""
    locked_ids = await context.db_session.scalars(
        select(Photo.id)
        .where(condition, _IS_UNATTACHED)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # Only a second statement sees an attachment that committed while the locks were being taken.
    return await delete_photos(context, condition=Photo.id.in_(locked_ids.all()) & _IS_UNATTACHED)
