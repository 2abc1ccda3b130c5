from dataclasses import replace

from dev.demo.community import Community
from hovtakt.awards.queries import list_awards
from hovtakt.awards.service import set_award_shared
from hovtakt.context import Context

SHARED_AWARD_COUNT = 3


async def seed_awards(context: Context, community: Community) -> None:
    """Earlier steps have earned the awards. Each rider has seen theirs and shared the latest."""
    for rider in community.riders.values():
        awards = await list_awards(context.db_session, user_id=rider.id)
        for award in awards:
            award.is_celebrated = True
        for award in awards[:SHARED_AWARD_COUNT]:
            shared_context = replace(context, now=award.reached_at)
            await set_award_shared(shared_context, user=rider, award_id=award.id, is_shared=True)
