"""`other_user` rides and tags `user`, who is the only participant of the challenge."""

from asyncio import gather
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.challenges import create_challenge, get_total
from tests.factories.horses import add_member, create_horse
from tests.factories.sessions import save_ride, save_session
from tests.factories.users import create_user


@pytest.fixture
async def path(client):
    return await create_challenge(client, participants=[client])


@pytest.fixture
async def ride(other_client, other_horse, user):
    """A private GPS ride of 2 km, from 09:00:00 to 09:11:40."""
    return await save_ride(
        other_client, other_horse, companionIds=[str(user.id)], visibility="private"
    )


async def confirm_tag(client, ride, horse, url="/companion-tags/confirm"):
    return await client.post(url, json={"sessionId": ride["id"], "horseId": str(horse.id)})


async def set_companions(client, ride, *users):
    body = {"companionIds": [str(user.id) for user in users]}
    (await client.patch(f"/sessions/{ride['id']}", json=body)).raise_for_status()


async def list_pending_distances(client):
    return list_item_values(await client.get("/companion-tags"), "distanceM")


async def get_week_distance(client, horse):
    response = await client.get(f"/horses/{horse.id}/weekly-statistics")
    return response.json()["weeks"][-1]["distanceM"]


async def test_prompt_reveals_only_rider_date_and_distance(client, ride):
    [tag] = (await client.get("/companion-tags")).json()["items"]

    assert sorted(tag) == ["distanceM", "localDate", "rider", "sessionId"]


async def test_confirmation_does_not_reveal_a_private_session(client, ride, horse):
    await confirm_tag(client, ride, horse)

    assert get_error(await client.get(f"/sessions/{ride['id']}")) == (404, "not_found")


async def test_export_does_not_reveal_a_private_sessions_start(client, ride, horse):
    await confirm_tag(client, ride, horse)

    archive = ZipFile(BytesIO((await client.get("/me/export")).content))

    assert [name for name in archive.namelist() if b"09:00:00" in archive.read(name)] == []


async def test_pending_kilometres_do_not_count(client, path, ride):
    assert await get_total(client, path) == 0


async def test_entry_raises_the_total(client, path, ride, horse):
    await confirm_tag(client, ride, horse, f"{path}/entries")

    assert await get_total(client, path) == 2000


async def test_entry_counts_only_for_its_rider(client, other_client, path, ride, horse):
    await other_client.put(f"{path}/participation")

    await confirm_tag(client, ride, horse)

    assert await get_total(client, path) == 4000


async def test_confirmation_ends_the_prompt(client, ride, horse):
    await confirm_tag(client, ride, horse)

    assert await list_pending_distances(client) == []


async def test_concurrent_confirmations_count_once(client, path, ride, horse):
    await gather(*(confirm_tag(client, ride, horse) for _ in range(3)))

    assert await get_total(client, path) == 2000


async def test_edit_that_keeps_the_tag_keeps_the_kilometres(
    client, other_client, user, path, ride, horse
):
    await confirm_tag(client, ride, horse)

    await set_companions(other_client, ride, user)

    assert await get_total(client, path) == 2000


async def test_untagging_removes_the_kilometres(client, other_client, path, ride, horse):
    await confirm_tag(client, ride, horse)

    await set_companions(other_client, ride)

    assert await get_total(client, path) == 0


async def test_retagged_ride_counts_once(client, other_client, user, path, ride, horse):
    await confirm_tag(client, ride, horse)
    await set_companions(other_client, ride)
    await set_companions(other_client, ride, user)

    await confirm_tag(client, ride, horse)

    assert await get_total(client, path) == 2000


async def test_deleting_the_session_removes_the_kilometres(client, other_client, path, ride, horse):
    await confirm_tag(client, ride, horse)

    await other_client.delete(f"/sessions/{ride['id']}")

    assert await get_total(client, path) == 0


async def test_declining_removes_the_companion(client, other_client, ride):
    await client.delete(f"/companion-tags/{ride['id']}")

    assert (await other_client.get(f"/sessions/{ride['id']}")).json()["companions"] == []


async def test_untagged_rider_cannot_confirm(client, other_client, horse, other_horse):
    ride = await save_ride(other_client, other_horse, visibility="public")

    assert get_error(await confirm_tag(client, ride, horse)) == (404, "not_found")


async def test_another_riders_horse_cannot_be_chosen(client, ride, other_horse):
    assert get_error(await confirm_tag(client, ride, other_horse)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("save_own_session", "start_time", "expected"),
    [
        (save_ride, "08:48:20", 4000),
        (save_ride, "08:48:21", 2000),
        (save_ride, "09:11:39", 2000),
        (save_ride, "09:11:40", 4000),
        (save_session, "09:00:00", 8000),
    ],
)
async def test_only_an_overlapping_gps_ride_replaces_the_entry(
    client, path, ride, horse, save_own_session, start_time, expected
):
    await confirm_tag(client, ride, horse)

    await save_own_session(client, horse, startedAt=f"2027-01-14T{start_time}Z")

    assert await get_total(client, path) == expected


async def test_own_recording_ends_the_prompt(client, ride, horse):
    await save_ride(client, horse)

    assert await list_pending_distances(client) == []


@pytest.mark.parametrize(("start_time", "expected"), [("09:01:00", []), ("10:00:00", [2000])])
async def test_second_recording_of_a_confirmed_ride_has_no_prompt(
    client, other_client, user, ride, horse, other_horse, start_time, expected
):
    started_at = f"2027-01-14T{start_time}Z"
    await save_ride(other_client, other_horse, startedAt=started_at, companionIds=[str(user.id)])

    await confirm_tag(client, ride, horse)

    assert await list_pending_distances(client) == expected


async def test_block_ends_the_prompt(client, user, other_user, db_session, ride):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await list_pending_distances(client) == []


async def test_kilometres_count_in_the_chosen_horses_statistics(client, ride, horse):
    await confirm_tag(client, ride, horse)

    assert await get_week_distance(client, horse) == 2000


async def test_choosing_the_sessions_horse_adds_nothing_to_it(
    client, user, db_session, ride, other_horse
):
    await add_member(db_session, horse=other_horse, user=user, role="rider")

    await confirm_tag(client, ride, other_horse)

    assert await get_week_distance(client, other_horse) == 2000


async def test_retagging_notifies_once(other_client, user, gateways, ride):
    await set_companions(other_client, ride)
    await set_companions(other_client, ride, user)

    titles = [message.title for message in gateways.push.get_messages(user.id)]
    assert titles == ["Sara Nyberg taggade dig på en ritt"]


async def test_untagging_withdraws_the_notification(client, other_client, ride):
    await set_companions(other_client, ride)

    assert list_item_values(await client.get("/notifications"), "title") == []


async def test_imported_ride_sends_no_notification(other_client, other_horse, user, gateways):
    await save_ride(other_client, other_horse, companionIds=[str(user.id)], isImported=True)

    assert gateways.push.get_messages(user.id) == []


async def test_two_riders_recordings_of_one_ride_count_once(
    db_session, create_client, client, user, path, ride, horse
):
    third_rider = await create_user(db_session)
    second_recording = await save_ride(
        await create_client(third_rider),
        await create_horse(db_session, owner=third_rider),
        companionIds=[str(user.id)],
    )

    await gather(confirm_tag(client, ride, horse), confirm_tag(client, second_recording, horse))

    assert await get_total(client, path) == 2000


@pytest.mark.parametrize(
    ("visibility", "expected"),
    [("public", ["Sara Nyberg taggade dig på ett pass"]), ("private", [])],
)
async def test_tag_without_distance_notifies_only_a_companion_who_may_open_the_session(
    client, other_client, other_horse, user, visibility, expected
):
    await save_session(
        other_client, other_horse, distanceM=0, visibility=visibility, companionIds=[str(user.id)]
    )

    assert list_item_values(await client.get("/notifications"), "title") == expected


async def test_hiding_a_session_without_distance_withdraws_its_tag_notification(
    client, other_client, other_horse, user
):
    session = await save_session(
        other_client, other_horse, distanceM=0, visibility="public", companionIds=[str(user.id)]
    )

    await other_client.put(f"/sessions/{session['id']}/visibility", json={"visibility": "private"})

    assert list_item_values(await client.get("/notifications"), "title") == []
