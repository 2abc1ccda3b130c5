from hovtakt.live_shares.positions import handle_positions
from hovtakt.live_shares.schemas import RiderPositionMessage
from hovtakt.realtime.batching import ReceivedMessage
from tests.factories.follows import follow_user
from tests.factories.users import create_user

SESSION_ID = "5e551011-0000-4000-8000-000000000001"
SHARE_PATH = f"/live-shares/{SESSION_ID}"


async def create_contact(db_session, rider):
    contact = await create_user(db_session)
    await follow_user(db_session, follower=contact, user=rider)
    return contact


async def put_share(client, *viewers, revision=1, session_id=SESSION_ID):
    body = {"revision": revision, "viewerIds": [str(viewer.id) for viewer in viewers]}
    return await client.put(f"/live-shares/{session_id}", json=body)


async def end_share(client, *, revision=2, reason="rideEnded"):
    return await client.post(f"{SHARE_PATH}/end", json={"revision": revision, "reason": reason})


def build_position(**overrides):
    return {"sessionId": SESSION_ID, "lat": 59.92, "lng": 17.53, "t": 1000} | overrides


def build_received_position(sender, **overrides):
    message = RiderPositionMessage.model_validate(build_position(**overrides))
    return ReceivedMessage(sender_id=sender.id, message=message)


async def handle_position_batch(resources, *batch):
    async with resources.open_context() as context:
        await handle_positions(context, list(batch))
