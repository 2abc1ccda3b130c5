from dev.demo.community import Community
from hovtakt.context import Context


async def seed_merits(context: Context, community: Community) -> None: ...
