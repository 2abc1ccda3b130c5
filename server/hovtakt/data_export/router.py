from datetime import timedelta

from fastapi import Request
from fastapi.responses import StreamingResponse

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.data_export.archive import stream_archive
from hovtakt.dependencies import RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.rate_limits.service import RateLimit, consume_attempt

EXPORT_LIMIT = RateLimit(name="export", max_attempt_count=5, window=timedelta(hours=1))
ZIP_MEDIA_TYPE = "application/zip"

router = create_authenticated_router("export")


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}, **describe_errors(429)},
)
async def export_data(
    context: RequestContext, user: CurrentUser, request: Request
) -> StreamingResponse:
    """Download the caller's records as JSON, sessions as CSV, rides as GPX, and photos."""
    await consume_attempt(context, limit=EXPORT_LIMIT, subject=str(user.id))
    return StreamingResponse(
        stream_archive(request.app.state.resources, user),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="hovtakt.zip"'},
    )
