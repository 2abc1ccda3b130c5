from datetime import datetime
from uuid import uuid4

from hovtakt.reminders.jobs import send_due_reminders
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.feed import list_notification_titles
from tests.factories.follows import follow_horse
from tests.factories.horses import add_member
from tests.factories.plans import save_plan_item
from tests.factories.sessions import save_session
from tests.factories.users import create_user


async def list_members(client, horse):
    response = await client.get(f"/horses/{horse.id}/members")
    return [(item["user"]["displayName"], item["role"]) for item in response.json()["items"]]


async def set_member(client, horse, user_id, role="rider"):
    return await client.put(f"/horses/{horse.id}/members/{user_id}", json={"role": role})


async def transfer_horse(client, horse, user):
    return await client.post(f"/horses/{horse.id}/transfer", json={"userId": str(user.id)})


async def test_members_are_listed_by_role(client, db_session, other_user, horse):
    await set_member(client, horse, (await create_user(db_session)).id)
    await set_member(client, horse, other_user.id, "coowner")

    assert await list_members(client, horse) == [
        ("Elin Lindqvist", "owner"),
        ("Sara Nyberg", "coowner"),
        ("Karin Berg", "rider"),
    ]


async def test_second_put_changes_the_role(client, other_client, other_user, horse):
    await set_member(client, horse, other_user.id)

    await set_member(client, horse, other_user.id, "coowner")

    assert list_item_values(await other_client.get("/horses"), "role") == ["coowner"]


async def test_owner_role_cannot_be_assigned(client, other_user, horse):
    response = await set_member(client, horse, other_user.id, "owner")

    assert get_error(response) == (422, "validation_failed")


async def test_unknown_user_cannot_be_added(client, horse):
    assert get_error(await set_member(client, horse, uuid4())) == (404, "not_found")


async def test_user_who_blocks_the_caller_cannot_be_added(
    client, db_session, user, other_user, horse
):
    await block_user(db_session, blocker=other_user, blocked=user)

    assert get_error(await set_member(client, horse, other_user.id)) == (404, "not_found")


async def test_member_number_51_is_refused(client, db_session, other_user, horse):
    for _ in range(49):
        await add_member(db_session, horse=horse, user=await create_user(db_session), role="rider")

    assert get_error(await set_member(client, horse, other_user.id)) == (422, "too_many_members")


async def test_owner_still_sees_a_member_after_a_block(client, db_session, user, other_user, horse):
    await set_member(client, horse, other_user.id)
    await block_user(db_session, blocker=other_user, blocked=user)

    assert ("Sara Nyberg", "rider") in await list_members(client, horse)


async def test_block_hides_the_owner_from_a_coowner(
    client, other_client, db_session, user, other_user, horse
):
    await set_member(client, horse, other_user.id, "coowner")
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await list_members(other_client, horse) == [("Sara Nyberg", "coowner")]


async def test_block_hides_a_member_from_a_non_member(
    client, other_client, db_session, other_user, horse
):
    rider = await create_user(db_session)
    await set_member(client, horse, rider.id)
    await block_user(db_session, blocker=rider, blocked=other_user)

    assert await list_members(other_client, horse) == [("Elin Lindqvist", "owner")]


async def test_removed_member_loses_access_to_private_sessions(
    client, other_client, other_user, horse
):
    await set_member(client, horse, other_user.id)
    training_session = await save_session(client, horse, visibility="private")

    await client.delete(f"/horses/{horse.id}/members/{other_user.id}")

    response = await other_client.get(f"/sessions/{training_session['id']}")
    assert get_error(response) == (404, "not_found")


async def test_transfer_makes_the_former_owner_a_coowner(client, other_user, horse):
    await set_member(client, horse, other_user.id)

    await transfer_horse(client, horse, other_user)

    assert await list_members(client, horse) == [
        ("Sara Nyberg", "owner"),
        ("Elin Lindqvist", "coowner"),
    ]


async def test_transfer_to_a_non_member_is_refused(client, other_user, horse):
    assert get_error(await transfer_horse(client, horse, other_user)) == (404, "not_found")


async def test_added_member_is_notified_once(client, gateways, other_user, horse):
    await set_member(client, horse, other_user.id)
    await set_member(client, horse, other_user.id)

    [message] = gateways.push.get_messages(other_user.id)
    assert (message.title, message.url) == (
        "Elin Lindqvist lade till dig som medryttare",
        f"hovtakt://horses/{horse.id}",
    )


async def test_new_owner_is_notified(client, gateways, db_session, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    await transfer_horse(client, horse, other_user)

    [message] = gateways.push.get_messages(other_user.id)
    assert message.title == "Elin Lindqvist överlät en häst till dig"


async def test_removal_withdraws_the_members_reminders(
    db_session, resources, clock, create_client, client, user, horse
):
    rider = await create_user(db_session)
    await add_member(db_session, horse=horse, user=rider, role="rider")
    await save_plan_item(client, horse, day=4)
    clock.now = datetime.fromisoformat("2027-01-15T08:00+01:00")
    await send_due_reminders(resources)

    await (await create_client(user)).delete(f"/horses/{horse.id}/members/{rider.id}")

    assert await list_notification_titles(await create_client(rider)) == []


async def test_transfer_ends_the_follow_of_a_rider_whom_the_new_owner_blocked(
    db_session, client, other_client, other_user, horse
):
    new_owner = await create_user(db_session)
    await add_member(db_session, horse=horse, user=new_owner, role="coowner")
    await follow_horse(db_session, follower=other_user, horse=horse)
    await block_user(db_session, blocker=new_owner, blocked=other_user)

    await client.post(f"/horses/{horse.id}/transfer", json={"userId": str(new_owner.id)})

    assert (await other_client.get("/me/follows")).json()["horseIds"] == []
