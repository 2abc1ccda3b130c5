from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from hovtakt.notifications.kinds import NotificationCategory, NotificationText
from hovtakt.notifications.models import DisabledCategory, Notification, PushToken
from hovtakt.pagination import TIMESTAMP_CURSOR, Keyset
from hovtakt.users.access import is_user_visible
from hovtakt.users.models import Language, User
from hovtakt.users.queries import USER_SUMMARY_OPTIONS

NOTIFICATION_KEYSET = Keyset(
    columns=(Notification.created_at, Notification.id),
    cursor_type=TIMESTAMP_CURSOR,
    is_descending=True,
)


def select_notifications(user_id: UUID) -> Select[Notification]:
    return (
        select(Notification)
        .where(_is_listed(user_id))
        .options(joinedload(Notification.actor).options(*USER_SUMMARY_OPTIONS))
    )


async def count_unread(db_session: AsyncSession, *, user_id: UUID) -> int:
    statement = select(func.count()).where(_is_listed(user_id), ~Notification.is_read)
    return (await db_session.execute(statement)).scalar_one()


async def mark_read_until(db_session: AsyncSession, *, user_id: UUID, until: datetime) -> None:
    await db_session.execute(
        update(Notification)
        .where(_is_listed(user_id), ~Notification.is_read, Notification.created_at <= until)
        .values(is_read=True)
    )


async def mark_read(db_session: AsyncSession, *, user_id: UUID, notification_id: UUID) -> None:
    await db_session.execute(
        update(Notification).filter_by(id=notification_id, user_id=user_id).values(is_read=True)
    )


async def find_recipient_languages(
    db_session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    category: NotificationCategory,
    actor_id: UUID | None,
) -> dict[UUID, Language]:
    """Return the language of each of `user_ids` who may get `category` from the actor."""
    is_disabled = exists().where(
        DisabledCategory.user_id == User.id, DisabledCategory.category == category
    )
    statement = select(User.id, User.language).where(
        User.id.in_(user_ids), User.deleted_at.is_(None), ~is_disabled
    )
    if actor_id:
        statement = statement.where(User.id != actor_id, is_user_visible(User.id, actor_id))
    return dict((await db_session.execute(statement)).all())


async def insert_notifications(
    db_session: AsyncSession, *, user_ids: Collection[UUID], **columns: object
) -> Sequence[Notification]:
    """Insert a copy for each user who has none with the same key, and return the new rows."""
    # A common order keeps concurrent senders of one key from deadlocking.
    rows = [{"user_id": user_id, **columns} for user_id in sorted(user_ids)]
    statement = insert(Notification).on_conflict_do_nothing().returning(Notification)
    return (await db_session.scalars(statement, rows)).all()


async def restore_withdrawn(
    db_session: AsyncSession,
    *,
    key: str,
    user_ids: Collection[UUID],
    actor_id: UUID | None,
    texts: dict[Language, NotificationText],
) -> None:
    await db_session.execute(
        update(Notification)
        .where(
            Notification.key == key, Notification.user_id.in_(user_ids), Notification.is_withdrawn
        )
        .values(is_withdrawn=False, actor_id=actor_id, texts=texts)
    )


async def update_texts(
    db_session: AsyncSession,
    *,
    key: str,
    user_ids: Collection[UUID],
    texts: dict[Language, NotificationText],
) -> None:
    await db_session.execute(
        update(Notification)
        .where(
            Notification.key == key, Notification.user_id.in_(user_ids), ~Notification.is_withdrawn
        )
        .values(texts=texts)
    )


async def mark_withdrawn(
    db_session: AsyncSession, *, key: str, user_ids: Collection[UUID] | None
) -> Sequence[Notification]:
    has_key = or_(Notification.key == key, Notification.key.startswith(f"{key}:", autoescape=True))
    statement = update(Notification).where(has_key, ~Notification.is_withdrawn)
    if user_ids is not None:
        statement = statement.where(Notification.user_id.in_(user_ids))
    statement = statement.values(is_withdrawn=True, texts={})
    return (await db_session.scalars(statement.returning(Notification))).all()


async def delete_notifications(db_session: AsyncSession, *, created_before: datetime) -> None:
    await db_session.execute(delete(Notification).where(Notification.created_at < created_before))


async def list_disabled_categories(
    db_session: AsyncSession, *, user_id: UUID
) -> list[NotificationCategory]:
    statement = select(DisabledCategory.category).filter_by(user_id=user_id)
    return sorted(await db_session.scalars(statement))


async def set_category_enabled(
    db_session: AsyncSession, *, user_id: UUID, category: NotificationCategory, is_enabled: bool
) -> None:
    row = {"user_id": user_id, "category": category}
    if is_enabled:
        await db_session.execute(delete(DisabledCategory).filter_by(**row))
    else:
        await db_session.execute(insert(DisabledCategory).values(row).on_conflict_do_nothing())


async def replace_push_token(
    db_session: AsyncSession, *, auth_session_id: UUID, token: str
) -> None:
    """Also take `token` from an account that signed out of the same phone while offline."""
    await db_session.execute(
        delete(PushToken).where(
            or_(PushToken.auth_session_id == auth_session_id, PushToken.token == token)
        )
    )
    await db_session.execute(
        insert(PushToken)
        .values(auth_session_id=auth_session_id, token=token)
        .on_conflict_do_nothing()
    )


def _is_listed(user_id: UUID) -> ColumnElement[bool]:
    actor_id = func.coalesce(Notification.actor_id, Notification.user_id)
    return and_(
        Notification.user_id == user_id,
        ~Notification.is_withdrawn,
        is_user_visible(actor_id, user_id),
    )
