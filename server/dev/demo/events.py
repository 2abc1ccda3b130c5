from dev.demo.community import Community
from hovtakt.context import Context


async def seed_events(context: Context, community: Community) -> None: ...
