import pytest

from tests.factories.blocks import block_user
from tests.factories.feed import like_item, list_feed_ids, post_comment
from tests.factories.follows import follow_horse, follow_user
from tests.factories.horses import add_member
from tests.factories.media import upload_photo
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


async def save_ride_with_photo(client, horse, visibility):
    photo = await upload_photo(client)
    return await save_ride(client, horse, visibility=visibility, photoIds=[photo["id"]])


async def check_visibility_by_route(client, ride):
    horse_path = f"/horses/{ride['horse']['id']}"
    statistics = await client.get(f"{horse_path}/weekly-statistics")
    rider_diary = await client.get(f"/users/{ride['rider']['id']}/sessions")
    item_path = f"/feed/items/{ride['id']}"
    item = await client.get(item_path)
    detail = await client.get(f"/sessions/{ride['id']}")
    return {
        "feed": ride["id"] in await list_feed_ids(client),
        "feed item": item.is_success,
        "detail": detail.is_success,
        "photos": ride["photos"][0]["url"] in detail.text + item.text + rider_diary.text,
        "like": (await like_item(client, ride)).is_success,
        "likers": (await client.get(f"{item_path}/likes")).is_success,
        "comment": (await post_comment(client, ride)).is_success,
        "comments": (await client.get(f"{item_path}/comments")).is_success,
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
    ride = await save_ride_with_photo(client, horse, visibility)

    results = await check_visibility_by_route(await create_client(viewer), ride)

    is_visible = visibility in VISIBLE_LEVELS_BY_RELATION[relation]
    is_in_feed = is_visible and relation != "stranger"
    assert results == dict.fromkeys(results, is_visible) | {"feed": is_in_feed}


@pytest.mark.parametrize("relation", ["rider follower"])
@pytest.mark.parametrize(
    "path",
    [
        "/feed",
        "/feed/items/{id}",
        "/feed/items/{id}/likes",
        "/feed/items/{id}/comments",
        "/sessions/{id}",
        "/users/{rider[id]}/sessions",
        "/horses/{horse[id]}/sessions",
    ],
)
async def test_response_names_the_rider_without_an_email_address(
    client, create_client, viewer, ride, path
):
    await like_item(client, ride)
    await post_comment(client, ride)

    response = await (await create_client(viewer)).get(path.format_map(ride))

    assert "Elin Lindqvist" in response.text
    assert "@example.com" not in response.text


async def test_public_session_of_a_deleted_account_is_hidden(
    client, other_client, db_session, user, horse
):
    ride = await save_ride_with_photo(client, horse, "public")
    await mark_deleted(db_session, user)

    results = await check_visibility_by_route(other_client, ride)

    assert results == dict.fromkeys(results, False)


@pytest.mark.parametrize("relation", ["horse member", "horse follower"])
async def test_deleted_horse_grants_no_access(client, create_client, db_session, horse, viewer):
    ride = await save_ride_with_photo(client, horse, "followers")
    await mark_deleted(db_session, horse)

    results = await check_visibility_by_route(await create_client(viewer), ride)

    assert results == dict.fromkeys(results, False)
