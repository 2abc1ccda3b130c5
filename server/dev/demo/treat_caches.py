from dev.demo.community import Community
from hovtakt.context import Context


async def seed_treat_caches(context: Context, community: Community) -> None: ...
