from collections.abc import Sequence
from pathlib import Path
from typing import BinaryIO, TypeVar
from uuid import UUID

from anyio import CapacityLimiter, to_thread

from hovtakt.context import Context
from hovtakt.errors import ForbiddenError, NotFoundError
from hovtakt.media import queries
from hovtakt.media.images import convert_image
from hovtakt.media.models import Photo, PhotoAttachment
from hovtakt.media.schemas import PhotoVariant, SignedPhoto
from hovtakt.media.serializers import serialize_photo
from hovtakt.media.signed_urls import verify_signed_url
from hovtakt.media.storage import get_photo_path, write_photo_files

AttachmentT = TypeVar("AttachmentT", bound=PhotoAttachment)

# A decoded image can take 240 MB, so a worker converts one at a time.
_conversion_limiter = CapacityLimiter(1)


async def reserve_photos(
    context: Context, *, uploader_id: UUID, photo_ids: Sequence[UUID]
) -> Sequence[Photo]:
    """Make `photo_ids` referable, uploaded or not. Raise a 403 if one belongs to another user."""
    if not photo_ids:
        return []
    return await _lock_own_photos(context, uploader_id, photo_ids, is_attachment=True)


async def _lock_own_photos(
    context: Context, uploader_id: UUID, photo_ids: Sequence[UUID], *, is_attachment: bool
) -> Sequence[Photo]:
    photos = await queries.upsert_photos(
        context.db_session,
        uploader_id=uploader_id,
        photo_ids=photo_ids,
        is_attachment=is_attachment,
        now=context.now,
    )
    for photo in photos:
        if photo.uploader_id != uploader_id:
            raise ForbiddenError(f"photo {photo.id} belongs to another user")
    return photos


async def build_attachments(
    context: Context,
    attachment_class: type[AttachmentT],
    *,
    uploader_id: UUID,
    photo_ids: Sequence[UUID],
) -> list[AttachmentT]:
    """Reserve `photo_ids` and return the list to assign to an item's attachment relationship."""
    await reserve_photos(context, uploader_id=uploader_id, photo_ids=photo_ids)
    return [
        attachment_class(photo_id=photo_id, position=position)
        for position, photo_id in enumerate(photo_ids)
    ]


async def upload_photo(
    context: Context, *, uploader_id: UUID, photo_id: UUID, file: BinaryIO
) -> SignedPhoto:
    """Store `file` under `photo_id`. A repeated upload returns the first one unchanged."""
    # Returns the connection to the pool, which a queue of conversions would otherwise exhaust.
    await context.db_session.commit()
    image = await to_thread.run_sync(convert_image, file, limiter=_conversion_limiter)
    [photo] = await _lock_own_photos(context, uploader_id, [photo_id], is_attachment=False)
    if photo.uploaded_at is None:
        media_directory = context.settings.media_directory
        await to_thread.run_sync(write_photo_files, media_directory, photo_id, image)
        photo.width = image.width
        photo.height = image.height
        photo.uploaded_at = context.now
    return serialize_photo(context, photo)


async def resolve_signed_url(
    context: Context, *, photo_id: UUID, variant: PhotoVariant, expires: int, signature: str
) -> Path:
    verify_signed_url(
        context, photo_id=photo_id, variant=variant, expires=expires, signature=signature
    )
    path = get_photo_path(context.settings.media_directory, photo_id, variant)
    if not await to_thread.run_sync(path.is_file):
        raise NotFoundError("photo", photo_id)
    return path
