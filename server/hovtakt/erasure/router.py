from fastapi import APIRouter, BackgroundTasks, Request

from hovtakt.auth.dependencies import CurrentUser
from hovtakt.dependencies import RequestContext
from hovtakt.erasure import service
from hovtakt.erasure.jobs import attempt_provider_revocation
from hovtakt.erasure.schemas import DeletionPreview, DeletionStatus, DeletionStatusRequest
from hovtakt.error_responses import describe_errors

router = APIRouter(tags=["erasure"], responses=describe_errors(401, 403))


@router.get("/me/deletion-preview")
async def preview_deletion(context: RequestContext, user: CurrentUser) -> DeletionPreview:
    return await service.preview_deletion(context, user=user)


@router.delete("/me", status_code=204)
async def delete_me(
    context: RequestContext, user: CurrentUser, request: Request, background_tasks: BackgroundTasks
) -> None:
    """Revoke all tokens, hide the account and free its address. A job then erases its data."""
    await service.delete_account(context, user_id=user.id)
    background_tasks.add_task(attempt_provider_revocation, request.app.state.resources, user.id)


@router.post("/deletion-status")
async def get_deletion_status(
    context: RequestContext, body: DeletionStatusRequest
) -> DeletionStatus:
    """Tell a client that lost the response to `DELETE /me`, and has no valid token, the outcome."""
    return await service.get_deletion_status(context, body=body)
