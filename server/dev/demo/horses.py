from dataclasses import dataclass
from datetime import timedelta

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.horses.models import Horse, HorseMember, HorseRole, HorseSex


@dataclass(frozen=True, kw_only=True)
class DemoHorse:
    name: str
    sex: HorseSex
    registry_id: str
    sire: str | None = None
    dam: str | None = None
    stable_key: str
    roles: dict[str, HorseRole]
    has_pace: bool = False


HORSES = {
    "hrafna": DemoHorse(
        name="Hrafna från Åsgården",
        sex=HorseSex.MARE,
        registry_id="SE2016204417",
        sire="Svartur frá Litlu-Brekku",
        dam="Nótt från Åsgården",
        stable_key="asgarden",
        roles={"elin": HorseRole.OWNER, "maja": HorseRole.RIDER},
    ),
    "gloi": DemoHorse(
        name="Glói från Ekbacken",
        sex=HorseSex.GELDING,
        registry_id="SE2014103892",
        sire="Logi frá Efra-Seli",
        dam="Sól från Ekbacken",
        stable_key="ekbacken",
        roles={"sara": HorseRole.OWNER, "elin": HorseRole.COOWNER},
    ),
    "stjarna": DemoHorse(
        name="Stjarna",
        sex=HorseSex.MARE,
        registry_id="SE2021206135",
        stable_key="asgarden",
        roles={"maja": HorseRole.OWNER, "elin": HorseRole.RIDER},
    ),
    "vindur": DemoHorse(
        name="Vindur frá Syðri-Völlum",
        sex=HorseSex.STALLION,
        registry_id="IS2013155268",
        sire="Stormur frá Hlíðarenda",
        dam="Gola frá Syðri-Völlum",
        stable_key="norrsken",
        roles={"johan": HorseRole.OWNER, "thordis": HorseRole.RIDER},
        has_pace=True,
    ),
    "freyja": DemoHorse(
        name="Freyja från Lövsta",
        sex=HorseSex.MARE,
        registry_id="SE2011202754",
        stable_key="ekbacken",
        roles={"karin": HorseRole.OWNER},
    ),
    "mani": DemoHorse(
        name="Máni från Skogstorp",
        sex=HorseSex.GELDING,
        registry_id="SE2018105021",
        stable_key="asgarden",
        roles={"oskar": HorseRole.OWNER},
    ),
}


async def seed_horses(context: Context, community: Community) -> None:
    for index, (key, horse) in enumerate(HORSES.items()):
        created_at = context.now - timedelta(days=170 - index)
        community.horses[key] = Horse(
            name=horse.name,
            sex=horse.sex,
            birth_year=int(horse.registry_id[2:6]),
            registry_id=horse.registry_id,
            sire=horse.sire,
            dam=horse.dam,
            created_at=created_at,
            members=[
                HorseMember(
                    user_id=community.riders[rider_key].id, role=role, created_at=created_at
                )
                for rider_key, role in horse.roles.items()
            ],
        )
    context.db_session.add_all(community.horses.values())
