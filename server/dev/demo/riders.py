from datetime import timedelta

from dev.demo.community import Community
from dev.demo.ids import build_demo_id
from hovtakt.auth.passwords import hash_password
from hovtakt.context import Context
from hovtakt.users.models import Language, User

# Every rider signs in as <key>@example.com with this password.
DEMO_PASSWORD = "tolt-i-skogen"
DEMO_EMAIL = "elin@example.com"
DEMO_TIME_ZONE = "Europe/Stockholm"

RIDERS = {
    "elin": ("Elin Lindqvist", "asgarden"),
    "maja": ("Maja Åkesson", "asgarden"),
    "oskar": ("Oskar Sjöberg", "asgarden"),
    "sara": ("Sara Nyberg", "ekbacken"),
    "karin": ("Karin Berg", "ekbacken"),
    "johan": ("Johan Holm", "norrsken"),
    "thordis": ("Þórdís Guðmundsdóttir", "norrsken"),
}


async def seed_riders(context: Context, community: Community) -> None:
    password_hash = await hash_password(DEMO_PASSWORD)
    for index, (key, (display_name, stable_key)) in enumerate(RIDERS.items()):
        community.riders[key] = User(
            id=build_demo_id("41de4000", index),
            email=f"{key}@example.com",
            email_verified_at=context.now,
            password_hash=password_hash,
            display_name=display_name,
            stable_id=community.stables[stable_key].id,
            language=Language.SWEDISH,
            time_zone=DEMO_TIME_ZONE,
            created_at=context.now - timedelta(days=180),
        )
    context.db_session.add_all(community.riders.values())
