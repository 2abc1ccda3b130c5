from collections.abc import Iterable

from hovtakt.context import Context
from hovtakt.media.models import Photo, PhotoAttachment
from hovtakt.media.schemas import PhotoVariant, SignedPhoto
from hovtakt.media.signed_urls import build_signed_url


def serialize_photo(context: Context, photo: Photo) -> SignedPhoto:
    return SignedPhoto(
        id=photo.id,
        url=build_signed_url(context, photo_id=photo.id, variant=PhotoVariant.FULL),
        thumbnail_url=build_signed_url(context, photo_id=photo.id, variant=PhotoVariant.THUMBNAIL),
        width=photo.width,
        height=photo.height,
    )


def serialize_optional_photo(context: Context, photo: Photo | None) -> SignedPhoto | None:
    """Return None also for a photo whose upload has not arrived."""
    return serialize_photo(context, photo) if photo and photo.uploaded_at else None


def serialize_uploaded_photos(context: Context, photos: Iterable[Photo]) -> list[SignedPhoto]:
    """Skip the photos whose uploads have not arrived."""
    return [serialize_photo(context, photo) for photo in photos if photo.uploaded_at]


def serialize_attachments(
    context: Context, attachments: Iterable[PhotoAttachment]
) -> list[SignedPhoto]:
    return serialize_uploaded_photos(context, (attachment.photo for attachment in attachments))
