from hovtakt.stables.models import Stable
from tests.factories.records import NOW, save_record


async def create_stable(db_session, **overrides):
    defaults = {"name": "Åsgården", "region": "Uppland", "created_at": NOW}
    return await save_record(db_session, Stable(**defaults | overrides))


async def join_stable(db_session, *, stable, users):
    for user in users:
        user.stable_id = stable.id
    await db_session.commit()
