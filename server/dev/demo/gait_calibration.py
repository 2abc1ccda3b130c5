from dev.demo.community import Community
from hovtakt.context import Context
from hovtakt.sessions.sections import Gait, SectionCorrection, Tempo
from hovtakt.sessions.service import correct_sections

MAX_TOLT_SPEED_MS = 5.5
REVIEWED_SESSION_COUNT = 20


async def seed_gait_calibration(context: Context, community: Community) -> None:
    """Give Hrafna a fast tölt: Elin corrects the slow canter of her latest rides."""
    for body in community.sessions["elin"][-REVIEWED_SESSION_COUNT:]:
        corrections = [
            SectionCorrection(idx=section.idx, gait=Gait.TOLT, tempo=Tempo.FAST)
            for section in body.sections
            if section.gait is Gait.CANTER and section.avg_speed_ms < MAX_TOLT_SPEED_MS
        ]
        if corrections and body.horse_id == community.horses["hrafna"].id and not body.program_runs:
            await correct_sections(
                context, user=community.riders["elin"], session_id=body.id, corrections=corrections
            )
