"""Uses every feature, for the erasure and export tests. A new table needs a row here."""

from dataclasses import dataclass, field
from uuid import uuid4

from httpx import AsyncClient

from hovtakt.horses.models import Horse
from hovtakt.notifications.models import DisabledCategory
from hovtakt.reminders.models import ReminderRun
from hovtakt.users.models import User
from tests.factories.blocks import block_user
from tests.factories.challenges import create_challenge
from tests.factories.events import build_event_body, create_event
from tests.factories.feed import like_item, save_comment, save_post, save_result
from tests.factories.horses import create_horse
from tests.factories.identities import create_identity
from tests.factories.live_shares import put_share
from tests.factories.media import upload_photo
from tests.factories.merits import build_assessment_body
from tests.factories.plans import save_plan_item
from tests.factories.records import NOW, save_record
from tests.factories.sessions import save_ride, save_session
from tests.factories.stables import create_stable, join_stable
from tests.factories.treat_caches import create_cache, post_find
from tests.factories.users import create_user


@dataclass
class ActiveRider:
    """`marker` is part of every text that the rider has written."""

    marker: str
    user: User
    client: AsyncClient
    horse: Horse
    photo_ids: list = field(default_factory=list)


async def create_active_riders(db_session, create_client):
    """Return two riders who have each used every feature, with the other as counterpart."""
    riders = [await _create_rider(db_session, create_client, name) for name in ("elin", "sara")]
    stable = await create_stable(db_session)
    await join_stable(db_session, stable=stable, users=[rider.user for rider in riders])
    for rider, counterpart in (riders, reversed(riders)):
        await _use_account(db_session, rider)
        await _use_horse(rider, counterpart)
        await _use_diary(rider, counterpart)
        await _use_feed(rider, counterpart)
        await _use_community(rider, counterpart, stable)
    return riders


async def _raise_for_status(response):
    response.raise_for_status()


async def _create_rider(db_session, create_client, name):
    marker = f"{name}-marker"
    user = await create_user(db_session, email=f"{marker}@example.com", display_name=marker)
    client = await create_client(user)
    client.event_hooks["response"].append(_raise_for_status)
    horse = await create_horse(db_session, owner=user, name=marker)
    return ActiveRider(marker, user, client, horse)


async def _upload_photo(rider):
    rider.photo_ids.append((await upload_photo(rider.client))["id"])
    return rider.photo_ids[-1]


async def _use_account(db_session, rider):
    client, user = rider.client, rider.user
    await client.patch("/me", json={"photoId": await _upload_photo(rider)})
    await client.put("/me/push-token", json={"token": rider.marker})
    link_request = {"email": user.email, "purpose": "signIn", "language": "sv"}
    await client.post("/auth/email-link", json=link_request)
    await _upload_photo(rider)
    await create_identity(db_session, user=user, refresh_token=f"{rider.marker}-apple-token")
    await save_record(db_session, DisabledCategory(user_id=user.id, category="shoeing"))
    await save_record(db_session, ReminderRun(user_id=user.id, local_date=NOW.date()))
    stranger = await create_user(db_session)
    await block_user(db_session, blocker=user, blocked=stranger)
    await block_user(db_session, blocker=stranger, blocked=user)


async def _use_horse(rider, counterpart):
    client, path = rider.client, f"/horses/{rider.horse.id}"
    await counterpart.client.put(f"/users/{rider.user.id}/follow")
    await counterpart.client.put(f"{path}/follow")
    await client.patch(path, json={"photoId": await _upload_photo(rider)})
    await client.put(f"{path}/members/{counterpart.user.id}", json={"role": "rider"})
    await client.put(f"{path}/assessments/{uuid4()}", json=build_assessment_body())
    await client.delete(f"{path}/gait-calibration")
    await save_result(client, rider.horse, event=rider.marker)


async def _use_diary(rider, counterpart):
    client, counterpart_id = rider.client, str(counterpart.user.id)
    item = await save_plan_item(client, rider.horse, title=rider.marker, assigneeId=counterpart_id)
    await save_session(counterpart.client, rider.horse, planItemId=item["id"])
    await client.delete(f"/sessions/{(await save_session(client, rider.horse))['id']}")
    ride = await save_ride(
        client,
        rider.horse,
        notes=f"{rider.marker}-note",
        photoIds=[await _upload_photo(rider)],
        companionIds=[counterpart_id],
    )
    entry = {"sessionId": ride["id"], "horseId": str(counterpart.horse.id)}
    await counterpart.client.post("/companion-tags/confirm", json=entry)
    await put_share(client, counterpart.user, session_id=uuid4())


async def _use_feed(rider, counterpart):
    post = await save_post(
        rider.client,
        text=rider.marker,
        photoIds=[await _upload_photo(rider)],
        taggedUserIds=[str(counterpart.user.id)],
        taggedHorseIds=[str(counterpart.horse.id)],
    )
    await like_item(counterpart.client, post)
    comment_id = await save_comment(counterpart.client, post, text=counterpart.marker)
    await _report_target(rider, "comment", comment_id)
    await _report_target(counterpart, "item", post["id"])
    await _report_target(counterpart, "user", str(rider.user.id))


async def _report_target(rider, target_type, target_id):
    target = {"targetType": target_type, "targetId": target_id}
    await rider.client.post("/reports", json=target | {"reason": "spam", "note": rider.marker})


async def _use_community(rider, counterpart, stable):
    client = rider.client
    event_path = await create_event(client, title=rider.marker)
    await client.put(f"{event_path}/signup")
    await counterpart.client.put(f"{event_path}/signup")
    await client.put(event_path, json=build_event_body(title=rider.marker, location="Ekbacken"))
    await counterpart.client.delete(f"{event_path}/signup")
    await create_challenge(
        client, participants=[client], title=rider.marker, clubIds=[str(stable.id)]
    )
    await client.delete(f"/caches/{(await create_cache(client))['id']}")
    await post_find(counterpart.client, await create_cache(client, hint=f"{rider.marker}-hint"))
