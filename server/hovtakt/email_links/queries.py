from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.email_links.models import EmailLink
from hovtakt.users.models import User


async def find_valid_link(
    db_session: AsyncSession, *, code_hash: str, now: datetime
) -> EmailLink | None:
    return await db_session.scalar(
        select(EmailLink).where(EmailLink.code_hash == code_hash, EmailLink.expires_at > now)
    )


async def delete_user_links(db_session: AsyncSession, *, user: User) -> set[str]:
    """Delete every link to the current address of `user`, and return their code hashes."""
    statement = delete(EmailLink).where(EmailLink.email == user.email)
    return set(await db_session.scalars(statement.returning(EmailLink.code_hash)))
