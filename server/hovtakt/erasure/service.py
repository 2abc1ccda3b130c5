import hmac
import logging
from uuid import UUID

from hovtakt.auth.queries import lock_user
from hovtakt.auth.service import revoke_auth_sessions
from hovtakt.challenges.queries import release_challenges
from hovtakt.context import Context
from hovtakt.email_links.queries import delete_user_links
from hovtakt.erasure import queries
from hovtakt.erasure.horses import list_horse_outcomes, release_horses
from hovtakt.erasure.schemas import DeletionPreview, DeletionStatus, DeletionStatusRequest
from hovtakt.errors import ForbiddenError
from hovtakt.events.service import release_events
from hovtakt.live_shares.viewers import remove_all_viewers
from hovtakt.media.deletion import delete_photos
from hovtakt.media.models import Photo
from hovtakt.signing import sign_message
from hovtakt.users.models import User

logger = logging.getLogger(__name__)


async def preview_deletion(context: Context, *, user: User) -> DeletionPreview:
    return DeletionPreview(
        horses=await list_horse_outcomes(context, owner_id=user.id),
        status_token=_build_status_token(context, user.id),
    )


async def get_deletion_status(context: Context, *, body: DeletionStatusRequest) -> DeletionStatus:
    if not hmac.compare_digest(body.status_token, _build_status_token(context, body.user_id)):
        raise ForbiddenError(f"statusToken does not belong to user {body.user_id}")
    user = await context.db_session.get(User, body.user_id)
    return DeletionStatus(is_deleted=user is None or user.deleted_at is not None)


async def delete_account(context: Context, *, user_id: UUID) -> None:
    """Do the immediate part of a deletion. Every access rule hides a user with `deleted_at`."""
    user = await lock_user(context.db_session, User.id == user_id)
    if user is None:
        # A concurrent request has deleted the account.
        return
    user.deleted_at = context.now
    await revoke_auth_sessions(context, user_id=user_id)
    # Rate-limit counters are left to expire: a reset would allow unlimited mail to one address.
    await delete_user_links(context.db_session, user=user)
    await _release_shared_records(context, user_id)
    # The operator repeats these deletions after restoring an older backup.
    logger.info("Account deleted", extra={"userId": user_id})


async def erase_account(context: Context, *, user_id: UUID) -> None:
    """Erase the rows and files of a deleted user, unless another worker is erasing them."""
    db_session = context.db_session
    if not await queries.try_lock_deleted_user(db_session, user_id=user_id):
        return
    # Requests that were running during the deletion may have added records.
    await _release_shared_records(context, user_id)
    await queries.reassign_horse_photos(db_session, uploader_id=user_id)
    await delete_photos(context, condition=Photo.uploader_id == user_id)
    await queries.delete_user(db_session, user_id=user_id)


async def _release_shared_records(context: Context, user_id: UUID) -> None:
    await remove_all_viewers(context, rider_id=user_id)
    await release_horses(context, user_id=user_id)
    await release_challenges(context.db_session, organizer_id=user_id)
    await release_events(context, organizer_id=user_id)


def _build_status_token(context: Context, user_id: UUID) -> str:
    return sign_message(context.settings, purpose="deletion-status", message=str(user_id))
