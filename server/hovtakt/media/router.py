from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.media import service
from hovtakt.media.schemas import PhotoVariant, SignedPhoto
from hovtakt.media.signed_urls import DAY_S

router = create_authenticated_router("media")
public_router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_photo(
    context: RequestContext,
    user: CurrentUser,
    photo_id: Annotated[UUID, Form(alias="id")],
    file: UploadFile,
) -> SignedPhoto:
    """Upload a photo, before or after the item that lists its id. Idempotent by `id`."""
    return await service.upload_photo(
        context, uploader_id=user.id, photo_id=photo_id, file=file.file
    )


@public_router.get(
    "/media/{id}/{variant}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(403, 404)},
)
async def download_photo(
    context: RequestContext, photo_id: PathId, variant: PhotoVariant, expires: int, signature: str
) -> FileResponse:
    path = await service.resolve_signed_url(
        context, photo_id=photo_id, variant=variant, expires=expires, signature=signature
    )
    return FileResponse(path, headers={"Cache-Control": f"private, max-age={DAY_S}, immutable"})
