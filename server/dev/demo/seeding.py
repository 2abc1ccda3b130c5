from sqlalchemy import select

from dev.demo.community import Community
from dev.demo.steps import DEMO_STEPS
from hovtakt.context import Resources
from hovtakt.users.models import User


async def seed_empty_database(resources: Resources) -> None:
    """Insert the demo data, unless the database has a user."""
    async with resources.open_context() as context:
        if await context.db_session.scalar(select(User.id).limit(1)) is None:
            community = Community()
            for seed_step in DEMO_STEPS:
                await seed_step(context, community)
                await context.db_session.flush()
    # Connections belong to this event loop, and the server starts another.
    await resources.engine.dispose()
