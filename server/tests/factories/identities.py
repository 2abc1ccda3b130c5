from uuid import uuid4

from hovtakt.identities.models import Identity, IdentityProvider
from tests.factories.records import save_record


async def create_identity(db_session, *, user, **overrides):
    defaults = {"provider": IdentityProvider.APPLE, "subject": uuid4().hex, "user_id": user.id}
    return await save_record(db_session, Identity(**defaults | overrides))
