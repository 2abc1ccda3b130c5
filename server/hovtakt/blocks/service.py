from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from hovtakt.blocks.models import Block
from hovtakt.context import Context
from hovtakt.follows.service import lock_user_pair, remove_follower
from hovtakt.live_shares.viewers import remove_mutual_viewers
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.posts.queries import delete_tags
from hovtakt.users.models import User
from hovtakt.users.queries import USER_NAME_KEYSET, USER_SUMMARY_OPTIONS
from hovtakt.users.schemas import UserSummary
from hovtakt.users.serializers import serialize_user_summary
from hovtakt.users.service import require_visible_user


async def block_user(context: Context, *, user: User, blocked_id: UUID) -> None:
    await lock_user_pair(context, user=user, other_user_id=blocked_id)
    if await context.db_session.get(Block, {"blocker_id": user.id, "blocked_id": blocked_id}):
        return
    await require_visible_user(context, user=user, user_id=blocked_id)
    context.db_session.add(Block(blocker_id=user.id, blocked_id=blocked_id, created_at=context.now))
    for rider_id, other_id in [(user.id, blocked_id), (blocked_id, user.id)]:
        await remove_follower(context, rider_id=rider_id, follower_id=other_id)
        await delete_tags(context.db_session, author_id=other_id, rider_id=rider_id)
    await remove_mutual_viewers(context, user_id=user.id, other_user_id=blocked_id)


async def unblock_user(context: Context, *, user: User, blocked_id: UUID) -> None:
    await context.db_session.execute(
        delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id)
    )


async def list_blocked_users(
    context: Context, *, user: User, page: PageRequest
) -> Page[UserSummary]:
    return await fetch_page(
        context.db_session,
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id, User.deleted_at.is_(None))
        .options(*USER_SUMMARY_OPTIONS),
        keyset=USER_NAME_KEYSET,
        page=page,
        serialize=partial(_serialize_blocked_user, context),
    )


def _serialize_blocked_user(context: Context, blocked_user: User) -> UserSummary:
    # A blocked user cannot block in return, so the list must not reveal where they ride.
    return serialize_user_summary(context, blocked_user).model_copy(update={"stable": None})
