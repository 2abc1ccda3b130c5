from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.pagination import TEXT_CURSOR, Keyset
from hovtakt.stables.models import Stable
from hovtakt.text_search import matches_search
from hovtakt.users.models import User
from hovtakt.users.queries import select_listed_user_count

STABLE_NAME_KEYSET = Keyset(columns=(Stable.search_name, Stable.id), cursor_type=TEXT_CURSOR)


def select_stables(viewer_id: UUID) -> Select[Stable, int]:
    """Select each stable with the number of its members that the viewer may see."""
    member_count = select_listed_user_count(viewer_id).where(User.stable_id == Stable.id)
    return select(Stable, member_count.scalar_subquery())


def select_matching_stables(*, viewer_id: UUID, query: str) -> Select[Stable, int]:
    name_and_region = Stable.search_name + " " + Stable.search_region
    return select_stables(viewer_id).where(matches_search(name_and_region, query))


async def upsert_stable(
    db_session: AsyncSession, *, name: str, region: str, created_at: datetime
) -> UUID:
    """Return the id of the stable with this normalized name and region, inserting it if needed."""
    result = await db_session.execute(
        insert(Stable)
        .values(name=name, region=region, created_at=created_at)
        # DO NOTHING would return no row.
        .on_conflict_do_update(
            index_elements=[Stable.search_name, Stable.search_region], set_={"name": Stable.name}
        )
        .returning(Stable.id)
    )
    return result.scalar_one()
