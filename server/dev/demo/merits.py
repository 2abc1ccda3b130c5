from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.feed.publishing import publish_merit
from hovtakt.merits.marks import ConformationMarks, RidingMarks
from hovtakt.merits.models import Assessment, CompetitionResult, CompetitionRound

# Horse key, age in days, event, discipline, round and score.
RESULTS = [
    ("hrafna", 260, "Vårtölten", "T3", "preliminary", 5.77),
    ("hrafna", 215, "Åsgårdens klubbmästerskap", "T3", "preliminary", 6.03),
    ("hrafna", 214, "Åsgårdens klubbmästerskap", "T3", "b_final", 6.17),
    ("hrafna", 150, "Mälardalscupen", "T3", "preliminary", 5.97),
    ("hrafna", 92, "Ekbackens sporttävling", "T3", "preliminary", 6.33),
    ("hrafna", 20, "Ridhuscupen", "T3", "a_final", 6.56),
    ("hrafna", 215, "Åsgårdens klubbmästerskap", "V2", "preliminary", 5.83),
    ("hrafna", 150, "Mälardalscupen", "V2", "preliminary", 6.2),
    ("hrafna", 92, "Ekbackens sporttävling", "V2", "preliminary", 6.1),
    ("gloi", 92, "Ekbackens sporttävling", "V2", "preliminary", 6.13),
    ("gloi", 1, "Kvällstölten", "V2", "preliminary", 6.43),
    ("vindur", 150, "Mälardalscupen", "F1", "preliminary", 6.7),
    ("vindur", 149, "Mälardalscupen", "F1", "a_final", 6.93),
    ("vindur", 12, "Norrskenspasset", "Stilpass PP1", "preliminary", 7.08),
]

# Horse key, age in days, event, and the conformation and ridden marks in field order.
ASSESSMENTS = [
    (
        "hrafna",
        950,
        "Strömsholm",
        [8, 8.5, 8, 8.5, 7.5, 7.5, 8, 9],
        [8.5, 8.5, 8, 5, 8.5, 8, 8.5, 8.5, 8],
    ),
    (
        "freyja",
        3,
        "Strömsholm",
        [8, 8, 8.5, 8, 8, 7.5, 8.5, 8.5],
        [8.5, 8, 8, 7, 8, 7.5, 8.5, 8.5, 8],
    ),
    (
        "vindur",
        6,
        "Romme",
        [7.5, 8.5, 9, 8.5, 8, 7.5, 8.5, 8],
        [8.5, 8, 8, 9, 8.5, 7.5, 9, 8.5, 7.5],
    ),
]


async def seed_merits(context: Context, community: Community) -> None:
    def build_shared_fields(horse_key: str, age_days: int, event: str) -> dict[str, Any]:
        created_at = context.now - timedelta(days=age_days)
        return {
            "id": uuid4(),
            "horse_id": community.horses[horse_key].id,
            "event": event,
            "date": created_at.date(),
            "created_at": created_at,
        }

    results = [
        CompetitionResult(
            **build_shared_fields(horse_key, age_days, event),
            discipline=discipline,
            round=CompetitionRound(round_name),
            score=score,
        )
        for horse_key, age_days, event, discipline, round_name, score in RESULTS
    ]
    assessments = [
        Assessment(
            **build_shared_fields(horse_key, age_days, event),
            conformation_parts=ConformationMarks(
                **dict(zip(ConformationMarks.model_fields, conformation_marks, strict=True))
            ),
            riding_parts=RidingMarks(
                **dict(zip(RidingMarks.model_fields, riding_marks, strict=True))
            ),
        )
        for horse_key, age_days, event, conformation_marks, riding_marks in ASSESSMENTS
    ]
    for merit in [*results, *assessments]:
        context.db_session.add(merit)
        await publish_merit(context, merit)
