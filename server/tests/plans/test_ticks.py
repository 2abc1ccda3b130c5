import pytest

from tests.factories.blocks import block_user
from tests.factories.horses import add_member, create_horse
from tests.factories.plans import (
    CURRENT_WEEK,
    NEXT_WEEK,
    delete_tick,
    get_week,
    post_tick,
    put_week_plan,
    save_plan_item,
)
from tests.factories.records import NOW
from tests.factories.sessions import save_session


@pytest.fixture
async def item(client, horse):
    return await save_plan_item(client, horse)


async def list_tick_fields(client, field="itemId", week_start=CURRENT_WEEK):
    return [tick[field] for tick in (await get_week(client, week_start))["ticks"]]


async def test_tick_applies_to_its_week_only(client, item):
    await post_tick(client, item)

    assert await list_tick_fields(client) == [item["id"]]
    assert await list_tick_fields(client, week_start=NEXT_WEEK) == []


async def test_repeated_tick_is_stored_once(client, item):
    await post_tick(client, item)
    await post_tick(client, item)

    assert await list_tick_fields(client) == [item["id"]]


async def test_untick_removes_manual_and_session_ticks(client, horse, item):
    await post_tick(client, item)
    await save_session(client, horse, planItemId=item["id"])

    await delete_tick(client, item)

    assert await list_tick_fields(client) == []


async def test_tick_survives_an_edit_of_the_week(client, horse, item):
    await post_tick(client, item)

    await put_week_plan(client, horse, [item | {"day": 5}])

    assert await list_tick_fields(client) == [item["id"]]


async def test_tick_of_a_removed_item_is_ignored(client, horse, item):
    await put_week_plan(client, horse, [])

    response = await post_tick(client, item)

    assert response.status_code == 204
    assert await list_tick_fields(client) == []


@pytest.mark.parametrize("send_request", [post_tick, delete_tick])
@pytest.mark.parametrize(
    ("role", "expected_status"), [("coowner", 204), ("rider", 403), (None, 403)]
)
async def test_manual_tick_depends_on_the_role(
    db_session, other_client, other_user, horse, item, send_request, role, expected_status
):
    if role:
        await add_member(db_session, horse=horse, user=other_user, role=role)

    response = await send_request(other_client, item)

    assert response.status_code == expected_status


async def test_session_of_a_fellow_rider_ticks_its_item(
    db_session, client, other_client, other_user, horse, item
):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    saved = await save_session(other_client, horse, planItemId=item["id"], visibility="private")

    assert await list_tick_fields(client, "session") == [
        {"id": saved["id"], "durationS": 2700, "distanceM": 6000}
    ]


async def test_tick_hides_the_session_of_a_blocked_rider(
    db_session, client, user, other_client, other_user, horse, item
):
    await add_member(db_session, horse=horse, user=other_user, role="rider")
    await save_session(other_client, horse, planItemId=item["id"])

    await block_user(db_session, blocker=other_user, blocked=user)

    assert await list_tick_fields(client, "session") == [None]


async def test_sunday_session_sent_on_monday_ticks_its_own_week(
    create_client, user, horse, item, clock
):
    clock.now = NOW.replace(day=18)
    client = await create_client(user)

    await save_session(client, horse, planItemId=item["id"], startedAt="2027-01-17T15:00:00Z")

    assert await list_tick_fields(client, week_start=CURRENT_WEEK) == [item["id"]]


async def test_session_ticks_the_week_that_it_names(client, horse, item):
    await save_session(client, horse, planItemId=item["id"], planWeekStart=NEXT_WEEK)

    assert await list_tick_fields(client, week_start=NEXT_WEEK) == [item["id"]]


async def test_session_with_a_removed_item_is_saved_and_ticks_nothing(client, horse, item):
    await put_week_plan(client, horse, [])

    await save_session(client, horse, planItemId=item["id"])

    assert await list_tick_fields(client) == []


async def test_session_on_another_horse_ticks_nothing(db_session, client, user, item):
    other_horse = await create_horse(db_session, owner=user)

    await save_session(client, other_horse, planItemId=item["id"])

    assert await list_tick_fields(client) == []


async def test_deleting_the_session_unticks_its_item(client, horse, item):
    saved = await save_session(client, horse, planItemId=item["id"])

    await client.delete(f"/sessions/{saved['id']}")

    assert await list_tick_fields(client) == []


async def test_item_stays_ticked_while_a_second_session_remains(client, horse, item):
    first_session = await save_session(client, horse, planItemId=item["id"])
    await save_session(client, horse, planItemId=item["id"])

    await client.delete(f"/sessions/{first_session['id']}")

    assert await list_tick_fields(client) == [item["id"]]
