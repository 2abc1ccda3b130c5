from dataclasses import dataclass, field
from datetime import timedelta

from dev.demo.community import Community
from dev.demo.ids import build_demo_id
from dev.demo.riders import DEMO_TIME_ZONE
from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.horses.models import Horse, HorseMember, HorseRole, HorseSex
from hovtakt.horses.schemas import Pedigree

SHOEING_INTERVAL_DAYS = 49


@dataclass(frozen=True, kw_only=True)
class DemoHorse:
    name: str
    sex: HorseSex
    registry_id: str
    pedigree: Pedigree = field(default_factory=Pedigree)
    days_since_shoeing: int
    stable_key: str
    roles: dict[str, HorseRole]
    has_pace: bool = False


HORSES = {
    "hrafna": DemoHorse(
        name="Hrafna från Åsgården",
        sex=HorseSex.MARE,
        registry_id="SE2016204417",
        pedigree=Pedigree(
            sire="Svartur frá Litlu-Brekku",
            dam="Nótt från Åsgården",
            sire_sire="Kolfinnur frá Efra-Seli",
            sire_dam="Tinna frá Litlu-Brekku",
            dam_sire="Dagfari frá Syðri-Völlum",
            dam_dam="Gríma från Lövsta",
        ),
        days_since_shoeing=37,
        stable_key="asgarden",
        roles={"elin": HorseRole.OWNER, "maja": HorseRole.RIDER},
    ),
    "gloi": DemoHorse(
        name="Glói från Ekbacken",
        sex=HorseSex.GELDING,
        registry_id="SE2014103892",
        pedigree=Pedigree(sire="Logi frá Efra-Seli", dam="Sól från Ekbacken"),
        days_since_shoeing=47,
        stable_key="ekbacken",
        roles={"sara": HorseRole.OWNER, "elin": HorseRole.COOWNER},
    ),
    "stjarna": DemoHorse(
        name="Stjarna",
        sex=HorseSex.MARE,
        registry_id="SE2021206135",
        days_since_shoeing=53,
        stable_key="asgarden",
        roles={"maja": HorseRole.OWNER, "elin": HorseRole.RIDER},
    ),
    "vindur": DemoHorse(
        name="Vindur frá Syðri-Völlum",
        sex=HorseSex.STALLION,
        registry_id="IS2013155268",
        pedigree=Pedigree(sire="Stormur frá Hlíðarenda", dam="Gola frá Syðri-Völlum"),
        days_since_shoeing=9,
        stable_key="norrsken",
        roles={"johan": HorseRole.OWNER, "thordis": HorseRole.RIDER},
        has_pace=True,
    ),
    "freyja": DemoHorse(
        name="Freyja från Lövsta",
        sex=HorseSex.MARE,
        registry_id="SE2011202754",
        days_since_shoeing=20,
        stable_key="ekbacken",
        roles={"karin": HorseRole.OWNER},
    ),
    "mani": DemoHorse(
        name="Máni från Skogstorp",
        sex=HorseSex.GELDING,
        registry_id="SE2018105021",
        days_since_shoeing=30,
        stable_key="asgarden",
        roles={"oskar": HorseRole.OWNER},
    ),
}


async def seed_horses(context: Context, community: Community) -> None:
    today = get_local_date(context.now, DEMO_TIME_ZONE)
    for index, (key, horse) in enumerate(HORSES.items()):
        created_at = context.now - timedelta(days=170 - index)
        community.horses[key] = Horse(
            id=build_demo_id("4057a200", index),
            name=horse.name,
            sex=horse.sex,
            birth_year=int(horse.registry_id[2:6]),
            registry_id=horse.registry_id,
            **dict(horse.pedigree),
            shoeing_interval_days=SHOEING_INTERVAL_DAYS,
            last_shoeing_date=today - timedelta(days=horse.days_since_shoeing),
            created_at=created_at,
            members=[
                HorseMember(
                    user_id=community.riders[rider_key].id, role=role, created_at=created_at
                )
                for rider_key, role in horse.roles.items()
            ],
        )
    context.db_session.add_all(community.horses.values())
