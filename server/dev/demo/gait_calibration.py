from dev.demo.community import Community
from hovtakt.context import Context


async def seed_gait_calibration(context: Context, community: Community) -> None: ...
