from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.identities.models import Identity, IdentityProvider
from hovtakt.identities.providers import VerifiedIdentity
from hovtakt.users.models import User


async def find_identity_user(
    db_session: AsyncSession, *, provider: IdentityProvider, subject: str
) -> User | None:
    return await db_session.scalar(
        select(User)
        .join(Identity)
        .where(Identity.provider == provider, Identity.subject == subject)
        .where(User.deleted_at.is_(None))
    )


async def upsert_identity(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    provider: IdentityProvider,
    identity: VerifiedIdentity,
) -> None:
    key = {"provider": provider, "subject": identity.subject, "user_id": user_id}
    changes = {"refresh_token": identity.refresh_token}
    await db_session.execute(
        insert(Identity)
        .values(**key, **changes)
        .on_conflict_do_update(index_elements=list(key), set_=changes)
    )


async def list_identities(db_session: AsyncSession, *, user_id: UUID) -> Sequence[Identity]:
    return (await db_session.scalars(select(Identity).where(Identity.user_id == user_id))).all()
