from typing import Annotated
from uuid import UUID

from fastapi import Path

from hovtakt.auth.dependencies import CurrentUser, create_authenticated_router
from hovtakt.dependencies import PathId, RequestContext
from hovtakt.error_responses import describe_errors
from hovtakt.horses import members, service
from hovtakt.horses.schemas import (
    HorseCreate,
    HorseDetail,
    HorseList,
    HorseMemberInput,
    HorseMemberList,
    HorseTransfer,
    HorseUpdate,
)

PathUserId = Annotated[UUID, Path(alias="userId")]

router = create_authenticated_router("horses")


@router.get("/horses")
async def list_horses(context: RequestContext, user: CurrentUser) -> HorseList:
    """List the horses on which the caller has a role. Unpaginated: the app needs all offline."""
    return await service.list_horses(context, user=user)


@router.post("/horses", status_code=201, responses=describe_errors(409))
async def create_horse(
    context: RequestContext, user: CurrentUser, body: HorseCreate
) -> HorseDetail:
    return await service.create_horse(context, user=user, body=body)


@router.get("/horses/{id}")
async def get_horse(context: RequestContext, user: CurrentUser, horse_id: PathId) -> HorseDetail:
    return await service.get_horse(context, user=user, horse_id=horse_id)


@router.patch("/horses/{id}")
async def update_horse(
    context: RequestContext, user: CurrentUser, horse_id: PathId, body: HorseUpdate
) -> HorseDetail:
    return await service.update_horse(context, user=user, horse_id=horse_id, body=body)


@router.delete("/horses/{id}", status_code=204)
async def delete_horse(context: RequestContext, user: CurrentUser, horse_id: PathId) -> None:
    await service.delete_horse(context, user=user, horse_id=horse_id)


@router.get("/horses/{id}/members")
async def list_horse_members(
    context: RequestContext, user: CurrentUser, horse_id: PathId
) -> HorseMemberList:
    return await members.list_members(context, user=user, horse_id=horse_id)


@router.put("/horses/{id}/members/{userId}", status_code=204)
async def set_horse_member(
    context: RequestContext,
    user: CurrentUser,
    horse_id: PathId,
    member_id: PathUserId,
    body: HorseMemberInput,
) -> None:
    """Add a member, or change their role."""
    await members.set_member(
        context, user=user, horse_id=horse_id, member_id=member_id, role=body.role
    )


@router.delete("/horses/{id}/members/{userId}", status_code=204)
async def remove_horse_member(
    context: RequestContext, user: CurrentUser, horse_id: PathId, member_id: PathUserId
) -> None:
    """Remove a member. With the caller's own id, leave."""
    await members.remove_member(context, user=user, horse_id=horse_id, member_id=member_id)


@router.post("/horses/{id}/transfer", status_code=204)
async def transfer_horse(
    context: RequestContext, user: CurrentUser, horse_id: PathId, body: HorseTransfer
) -> None:
    """Make a member the owner. The caller becomes a co-owner."""
    await members.transfer_horse(context, user=user, horse_id=horse_id, member_id=body.user_id)
