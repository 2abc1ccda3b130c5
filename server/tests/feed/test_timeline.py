from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.feed import like_item, list_feed_ids, save_comment, save_post, save_result
from tests.factories.follows import follow_horse, follow_user
from tests.factories.media import upload_photo
from tests.factories.merits import build_assessment_body
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_ride, save_session
from tests.factories.stables import create_stable
from tests.factories.users import create_user


@pytest.fixture
async def follower_client(db_session, user, other_user, other_client):
    await follow_user(db_session, follower=other_user, user=user)
    return other_client


@pytest.fixture
async def horse_follower_client(db_session, horse, other_user, other_client):
    await follow_horse(db_session, follower=other_user, horse=horse)
    return other_client


@pytest.fixture
async def stablemate_client(db_session, user, other_user, other_client):
    user.stable_id = other_user.stable_id = (await create_stable(db_session)).id
    await db_session.commit()
    return other_client


async def list_page_texts(client, limit):
    pages, params = [], {"limit": limit}
    while not pages or params["cursor"]:
        page = (await client.get("/feed", params=params)).json()
        pages.append([item["post"]["text"] for item in page["items"]])
        params["cursor"] = page["nextCursor"]
    return pages


async def test_pages_interleave_more_riders_than_fit_on_a_page(
    db_session, create_client, client, clock, user
):
    authors = [await create_user(db_session) for _ in range(5)]
    for author in authors:
        await follow_user(db_session, follower=user, user=author)
    for text, author_index in zip("abcdefgh", [0, 1, 2, 3, 4, 0, 0, 2], strict=True):
        clock.now += timedelta(seconds=1)
        await save_post(await create_client(authors[author_index]), text=text)

    pages = await list_page_texts(client, limit=2)

    assert pages == [["h", "g"], ["f", "e"], ["d", "c"], ["b", "a"]]


async def test_items_with_equal_times_are_paged_once_each(client):
    for text in "abc":
        await save_post(client, text=text)

    assert sorted(await list_page_texts(client, limit=1)) == [["a"], ["b"], ["c"]]


async def test_malformed_cursor_is_a_422(client):
    assert get_error(await client.get("/feed?cursor=abc")) == (422, "validation_failed")


@pytest.mark.usefixtures("horse_follower_client", "stablemate_client")
async def test_session_from_three_sources_is_listed_once(client, follower_client, horse):
    session = await save_session(client, horse, visibility="public")

    assert await list_feed_ids(follower_client) == [session["id"]]


async def test_session_made_private_leaves_a_followers_feed(client, follower_client, horse):
    session = await save_session(client, horse)

    await client.put(f"/sessions/{session['id']}/visibility", json={"visibility": "private"})

    assert await list_feed_ids(follower_client) == []


async def test_private_sessions_do_not_displace_an_older_item(client, follower_client, horse):
    shared = await save_session(client, horse, startedAt="2020-01-01T09:00:00Z")
    for _ in range(3):
        await save_session(client, horse, visibility="private")

    response = await follower_client.get("/feed?limit=1")

    assert list_item_values(response, "id") == [shared["id"]]


async def test_deleted_session_leaves_the_feed(client, horse):
    session = await save_session(client, horse)

    await client.delete(f"/sessions/{session['id']}")

    assert await list_feed_ids(client) == []


@pytest.mark.parametrize(
    ("started_at", "expected"),
    [
        ("2025-05-01T09:00:00Z", "2025-05-01T09:45:00Z"),
        ("2027-01-15T09:00:00Z", "2027-01-14T12:00:00Z"),
    ],
)
async def test_session_is_listed_at_its_end_but_never_in_the_future(
    client, horse, started_at, expected
):
    await save_session(client, horse, startedAt=started_at)

    assert list_item_values(await client.get("/feed"), "publishedAt") == [expected]


@pytest.mark.parametrize(
    ("date", "expected"),
    [("2027-01-10", "2027-01-14T12:00:00Z"), ("2026-06-01", "2026-06-01T12:00:00Z")],
)
async def test_only_a_recent_result_is_listed_as_new(client, horse, date, expected):
    item = await save_result(client, horse, date=date)

    assert item["publishedAt"] == expected


async def test_horse_follower_gets_results_and_assessments(client, horse_follower_client, horse):
    await save_result(client, horse)
    await client.put(f"/horses/{horse.id}/assessments/{uuid4()}", json=build_assessment_body())

    result, assessment = (await horse_follower_client.get("/feed")).json()["items"]

    assert (result["result"]["score"], assessment["assessment"]["total"]) == (6.43, 8.46)


async def test_result_is_hidden_from_a_rider_blocked_by_the_owner(
    db_session, client, horse_follower_client, user, other_user, horse
):
    await save_result(client, horse)
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await list_feed_ids(horse_follower_client) == []


async def test_deleted_result_leaves_the_feed(client, horse):
    item = await save_result(client, horse)

    await client.delete(f"/horses/{horse.id}/results/{item['id']}")

    assert await list_feed_ids(client) == []


async def test_session_on_a_deleted_horse_stays_without_the_horse(db_session, client, horse):
    await save_session(client, horse)
    await mark_deleted(db_session, horse)

    assert list_item_values(await client.get("/feed"), "horse") == [None]


async def test_stablemate_gets_a_post(client, stablemate_client):
    post = await save_post(client)

    assert await list_feed_ids(stablemate_client) == [post["id"]]


async def test_riders_without_a_stable_are_not_stablemates(client, other_client):
    await save_post(client)

    assert await list_feed_ids(other_client) == []


@pytest.mark.parametrize("item_count", [1, 20])
async def test_page_takes_five_statements(client, other_user, horse, sql_statements, item_count):
    photo_ids = [(await upload_photo(client))["id"]]
    tags = {"taggedUserIds": [str(other_user.id)], "taggedHorseIds": [str(horse.id)]}
    creators = [
        lambda: save_result(client, horse),
        lambda: save_ride(client, horse, photoIds=photo_ids),
        lambda: save_post(client, photoIds=photo_ids, **tags),
    ]
    for index in range(item_count):
        item = await creators[index % len(creators)]()
        await like_item(client, item)
        await save_comment(client, item)
    sql_statements.clear()

    item_ids = await list_feed_ids(client)

    assert (len(item_ids), len(sql_statements)) == (item_count, 5)
