from hovtakt.blocks.models import Block
from tests.factories.records import NOW, save_record


async def block_user(db_session, *, blocker, blocked):
    block = Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=NOW)
    return await save_record(db_session, block)
