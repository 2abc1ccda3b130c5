from dev.demo.community import Community
from hovtakt.context import Context


async def seed_challenges(context: Context, community: Community) -> None: ...
