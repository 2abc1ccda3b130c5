from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from hovtakt.notifications.push import SocketPushGateway
from hovtakt.notifications.schemas import PushMessage


class FakePushGateway(SocketPushGateway):
    """Records committed sends in memory. It still delivers over /live, for the preview."""

    def __init__(self) -> None:
        self._sent_messages: defaultdict[UUID, list[PushMessage]] = defaultdict(list)

    def get_messages(self, user_id: UUID) -> list[PushMessage]:
        return self._sent_messages[user_id]

    async def send(
        self, db_session: AsyncSession, messages_by_user_id: Mapping[UUID, PushMessage]
    ) -> None:
        def record_messages(_: Session) -> None:
            for user_id, message in messages_by_user_id.items():
                self._sent_messages[user_id].append(message)

        event.listen(db_session.sync_session, "after_commit", record_messages, once=True)
        await super().send(db_session, messages_by_user_id)
