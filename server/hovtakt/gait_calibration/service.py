from uuid import UUID

from hovtakt.context import Context
from hovtakt.gait_calibration import queries
from hovtakt.gait_calibration.schemas import CorrectedRide, CorrectedRideList, GaitSample
from hovtakt.horses.permissions import HorsePermission
from hovtakt.horses.service import require_permission
from hovtakt.users.models import User


async def list_corrected_rides(
    context: Context, *, user: User, horse_id: UUID
) -> CorrectedRideList:
    await require_permission(
        context, user=user, horse_id=horse_id, permission=HorsePermission.LOG_SESSION
    )
    rows = await queries.list_corrected_rides(
        context.db_session, viewer_id=user.id, horse_id=horse_id
    )
    rides = [
        CorrectedRide(
            session_id=session_id,
            sections=[
                GaitSample.model_validate(section, from_attributes=True) for section in sections
            ],
        )
        for session_id, sections in rows
    ]
    return CorrectedRideList(items=rides)


async def reset_calibration(context: Context, *, user: User, horse_id: UUID) -> None:
    await require_permission(context, user=user, horse_id=horse_id, permission=HorsePermission.EDIT)
    await queries.upsert_reset(context.db_session, horse_id=horse_id, reset_at=context.now)
