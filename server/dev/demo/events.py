from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo.community import Community
from dev.demo.riders import DEMO_TIME_ZONE
from hovtakt.context import Context
from hovtakt.dates import get_local_date
from hovtakt.events.models import Event, EventKind, EventSignup


@dataclass(frozen=True, kw_only=True)
class DemoEvent:
    kind: EventKind
    title: str
    location: str
    description: str = ""
    day_offset: int
    start_time: time
    # The first rider is the organizer.
    rider_keys: list[str]
    is_cancelled: bool = False


EVENTS = [
    DemoEvent(
        kind=EventKind.TRAINING,
        title="Töltträning på ovalbanan",
        location="Åsgården, Uppsala",
        description="Vi tränar takt och tempoväxlingar två och två. Var uppvärmd när vi börjar.",
        day_offset=3,
        start_time=time(18),
        rider_keys=["elin", "maja", "oskar", "sara"],
    ),
    DemoEvent(
        kind=EventKind.OTHER,
        title="Långritt med korvgrillning",
        location="Ekbackens stall, Knivsta",
        description="Ungefär 15 km i lugnt tempo, med paus vid vindskyddet. Ta med grimma.",
        day_offset=8,
        start_time=time(10, 30),
        rider_keys=["sara", "karin", "maja"],
    ),
    DemoEvent(
        kind=EventKind.COMPETITION,
        title="Klubbmästerskap i tölt och fyrgång",
        location="Stall Norrsken, Östersund",
        description="T3, T7, V2 och V5 med finaler efter lunch. Besiktningen öppnar klockan åtta.",
        day_offset=22,
        start_time=time(9),
        rider_keys=["johan", "thordis", "sara", "karin", "oskar"],
    ),
    DemoEvent(
        kind=EventKind.TRAINING,
        title="Passclinic med Þórdís",
        location="Stall Norrsken, Östersund",
        day_offset=29,
        start_time=time(13),
        rider_keys=["thordis", "johan"],
        is_cancelled=True,
    ),
    DemoEvent(
        kind=EventKind.OTHER,
        title="Fixardag i stallet",
        location="Åsgården, Uppsala",
        day_offset=-12,
        start_time=time(10),
        rider_keys=["maja", "elin", "oskar"],
    ),
]


async def seed_events(context: Context, community: Community) -> None:
    today = get_local_date(context.now, DEMO_TIME_ZONE)
    created_at = context.now - timedelta(days=20)
    for event in EVENTS:
        event_id = uuid4()
        rider_ids = [community.riders[key].id for key in event.rider_keys]
        start_date = today + timedelta(days=event.day_offset)
        context.db_session.add(
            Event(
                id=event_id,
                organizer_id=rider_ids[0],
                kind=event.kind,
                title=event.title,
                description=event.description,
                start_at=datetime.combine(start_date, event.start_time, ZoneInfo(DEMO_TIME_ZONE)),
                location=event.location,
                is_cancelled=event.is_cancelled,
                created_at=created_at,
            )
        )
        await context.db_session.flush()
        context.db_session.add_all(
            EventSignup(event_id=event_id, user_id=rider_id, created_at=created_at)
            for rider_id in rider_ids
        )
