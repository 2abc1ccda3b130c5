import pytest

from tests.factories.blocks import block_user
from tests.factories.follows import follow_horse, follow_user
from tests.factories.horses import add_member
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_ride
from tests.factories.stables import create_stable

VISIBLE_LEVELS_BY_RELATION = {
    "author": {"private", "followers", "public"},
    "horse member": {"private", "followers", "public"},
    "rider follower": {"followers", "public"},
    "horse follower": {"followers", "public"},
    "stablemate": {"public"},
    "stranger": {"public"},
    "blocked": set(),
    "blocking member": set(),
}


@pytest.fixture
async def viewer(db_session, user, other_user, horse, relation):
    match relation:
        case "author":
            return user
        case "horse member":
            await add_member(db_session, horse=horse, user=other_user, role="rider")
        case "rider follower":
            await follow_user(db_session, follower=other_user, user=user)
        case "horse follower":
            await follow_horse(db_session, follower=other_user, horse=horse)
        case "stablemate":
            user.stable_id = other_user.stable_id = (await create_stable(db_session)).id
            await db_session.commit()
        case "blocked":
            await block_user(db_session, blocker=user, blocked=other_user)
        case "blocking member":
            await add_member(db_session, horse=horse, user=other_user, role="rider")
            await block_user(db_session, blocker=other_user, blocked=user)
    return other_user


async def check_visibility_by_route(client, ride):
    horse_path = f"/horses/{ride['horse']['id']}"
    statistics = await client.get(f"{horse_path}/weekly-statistics")
    rider_diary = await client.get(f"/users/{ride['rider']['id']}/sessions")
    return {
        "detail": (await client.get(f"/sessions/{ride['id']}")).is_success,
        "track": (await client.get(f"/sessions/{ride['id']}/track")).is_success,
        "horse diary": ride["id"] in (await client.get(f"{horse_path}/sessions")).text,
        "rider diary": ride["id"] in rider_diary.text,
        "statistics": statistics.is_success and statistics.json()["weeks"][-1]["sessionCount"] == 1,
    }


@pytest.mark.parametrize("visibility", ["private", "followers", "public"])
@pytest.mark.parametrize("relation", VISIBLE_LEVELS_BY_RELATION)
async def test_every_route_applies_the_same_visibility(
    client, create_client, horse, viewer, relation, visibility
):
    ride = await save_ride(client, horse, visibility=visibility)

    results = await check_visibility_by_route(await create_client(viewer), ride)

    assert results == dict.fromkeys(results, visibility in VISIBLE_LEVELS_BY_RELATION[relation])


async def test_public_session_of_a_deleted_account_is_hidden(
    client, other_client, db_session, user, horse
):
    ride = await save_ride(client, horse, visibility="public")
    await mark_deleted(db_session, user)

    results = await check_visibility_by_route(other_client, ride)

    assert results == dict.fromkeys(results, False)


@pytest.mark.parametrize("relation", ["horse member", "horse follower"])
async def test_deleted_horse_grants_no_access(create_client, db_session, horse, viewer, ride):
    await mark_deleted(db_session, horse)

    results = await check_visibility_by_route(await create_client(viewer), ride)

    assert results == dict.fromkeys(results, False)
