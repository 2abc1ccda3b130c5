from dev.demo.community import Community
from hovtakt.context import Context


async def seed_live_shares(context: Context, community: Community) -> None: ...
