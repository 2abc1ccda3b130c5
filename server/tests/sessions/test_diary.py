from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.horses import create_horse
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_ride, save_session


async def test_diary_is_ordered_by_start_with_the_newest_first(client, horse):
    for day in (11, 13, 12):
        await save_session(client, horse, startedAt=f"2027-01-{day}T09:00:00Z")

    response = await client.get(f"/horses/{horse.id}/sessions")

    assert list_item_values(response, "localDate") == ["2027-01-13", "2027-01-12", "2027-01-11"]


async def test_horse_diary_omits_other_horses(client, db_session, user, horse):
    await save_session(client, await create_horse(db_session, owner=user))

    assert list_item_values(await client.get(f"/horses/{horse.id}/sessions"), "id") == []


async def test_pages_hold_each_session_once_when_starts_are_equal(client, horse):
    session_ids = [(await save_session(client, horse))["id"] for _ in range(4)]
    path = f"/horses/{horse.id}/sessions"

    first_page = await client.get(path, params={"limit": 2})
    last_page = await client.get(
        path, params={"limit": 2, "cursor": first_page.json()["nextCursor"]}
    )

    listed_ids = list_item_values(first_page, "id") + list_item_values(last_page, "id")
    assert listed_ids == sorted(session_ids, reverse=True)
    assert last_page.json()["nextCursor"] is None


@pytest.mark.parametrize("params", [{"cursor": "ö"}, {"cursor": "W10="}, {"limit": 101}])
async def test_diary_refuses_invalid_page_parameters(client, horse, params):
    response = await client.get(f"/horses/{horse.id}/sessions", params=params)

    assert get_error(response) == (422, "validation_failed")


async def test_session_of_a_deleted_horse_stays_in_the_rider_diary(
    client, db_session, user, horse, ride
):
    await mark_deleted(db_session, horse)

    assert list_item_values(await client.get(f"/users/{user.id}/sessions"), "horse") == [None]


async def test_diary_of_an_unknown_rider_returns_404(client):
    assert get_error(await client.get(f"/users/{uuid4()}/sessions")) == (404, "not_found")


@pytest.mark.parametrize("session_count", [1, 5])
async def test_statement_count_does_not_depend_on_the_page_size(
    client, horse, sql_statements, session_count
):
    for _ in range(session_count):
        await save_ride(client, horse, photoIds=[str(uuid4())])
    sql_statements.clear()

    await client.get(f"/horses/{horse.id}/sessions")

    assert len(sql_statements) == 4
