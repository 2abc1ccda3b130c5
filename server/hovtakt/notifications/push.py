from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.notifications.queries import replace_push_token
from hovtakt.notifications.schemas import PushMessage
from hovtakt.realtime.publishing import Delivery, publish_messages


class PushGateway(Protocol):
    """Both methods run inside `db_session`'s transaction and take effect only if it commits."""

    async def register(
        self, db_session: AsyncSession, *, auth_session_id: UUID, token: str
    ) -> None: ...

    async def send(
        self, db_session: AsyncSession, messages_by_user_id: Mapping[UUID, PushMessage]
    ) -> None: ...


class SocketPushGateway:
    """Delivers over /live, so it reaches only an app that is running."""

    async def register(
        self, db_session: AsyncSession, *, auth_session_id: UUID, token: str
    ) -> None:
        await replace_push_token(db_session, auth_session_id=auth_session_id, token=token)

    async def send(
        self, db_session: AsyncSession, messages_by_user_id: Mapping[UUID, PushMessage]
    ) -> None:
        deliveries = [
            Delivery(user_ids=[user_id], message=message)
            for user_id, message in messages_by_user_id.items()
        ]
        await publish_messages(db_session, deliveries)
