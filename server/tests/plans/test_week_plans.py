import asyncio
from datetime import UTC, datetime

import pytest

from tests.api_client import get_error
from tests.factories.blocks import block_user
from tests.factories.horses import add_member, create_horse
from tests.factories.plans import (
    CURRENT_WEEK,
    NEXT_WEEK,
    PREVIOUS_WEEK,
    build_plan_item,
    get_week,
    put_week_plan,
    save_plan_item,
)
from tests.factories.records import mark_deleted


async def list_item_fields(client, field, week_start=CURRENT_WEEK):
    week_plans = (await get_week(client, week_start))["weekPlans"]
    return [item[field] for week_plan in week_plans for item in week_plan["items"]]


async def test_week_repeats_in_later_weeks(client, horse):
    await save_plan_item(client, horse, title="Töltpass")

    assert await list_item_fields(client, "title", "2027-06-07") == ["Töltpass"]


async def test_change_leaves_earlier_weeks_unchanged(client, horse):
    item = await save_plan_item(client, horse, title="Töltpass")

    await save_plan_item(client, horse, NEXT_WEEK, id=item["id"], title="Dressyr")

    assert await list_item_fields(client, "title", PREVIOUS_WEEK) == []
    assert await list_item_fields(client, "title", CURRENT_WEEK) == ["Töltpass"]
    assert await list_item_fields(client, "title", "2027-01-25") == ["Dressyr"]


async def test_change_keeps_a_later_week_that_has_its_own_plan(client, horse):
    await save_plan_item(client, horse, NEXT_WEEK, title="Programträning")

    await save_plan_item(client, horse, CURRENT_WEEK, title="Skrittur")

    assert await list_item_fields(client, "title", NEXT_WEEK) == ["Programträning"]


async def test_empty_week_ends_the_repetition(client, horse):
    await save_plan_item(client, horse)

    await put_week_plan(client, horse, [], NEXT_WEEK)

    assert await list_item_fields(client, "title", "2027-01-25") == []


async def test_items_are_ordered_by_day_and_then_as_sent(client, horse):
    items = [
        build_plan_item(day=4, title="Uteritt"),
        build_plan_item(day=4, title="Stretching"),
        build_plan_item(day=0, title="Tömkörning"),
    ]

    response = await put_week_plan(client, horse, items)

    [week_plan] = response.json()["weekPlans"]
    assert [item["title"] for item in week_plan["items"]] == ["Tömkörning", "Uteritt", "Stretching"]


async def test_calendar_has_the_plan_in_effect_and_later_ones(create_client, user, horse, clock):
    for week_start in [CURRENT_WEEK, NEXT_WEEK, "2027-09-06"]:
        await save_plan_item(await create_client(user), horse, week_start)
    clock.now = datetime(2027, 6, 9, tzinfo=UTC)

    calendar = (await (await create_client(user)).get("/plans")).json()

    assert calendar["firstWeekStart"] == "2027-05-10"
    assert [plan["weekStart"] for plan in calendar["weekPlans"]] == ["2027-01-18", "2027-09-06"]


async def test_week_that_has_ended_in_the_users_time_zone_is_refused(
    create_client, user, horse, clock
):
    clock.now = datetime(2027, 1, 17, 23, 30, tzinfo=UTC)

    response = await put_week_plan(await create_client(user), horse, [], CURRENT_WEEK)

    assert get_error(response) == (409, "plan_week_ended")


async def test_stale_revision_is_refused(client, horse):
    await save_plan_item(client, horse)

    response = await put_week_plan(client, horse, [], baseRevision=None)

    assert get_error(response) == (409, "plan_changed")


async def test_one_of_two_concurrent_edits_is_refused(client, horse):
    responses = await asyncio.gather(
        put_week_plan(client, horse, [build_plan_item()], baseRevision=None),
        put_week_plan(client, horse, [build_plan_item()], baseRevision=None),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("role", "expected_status"), [("coowner", 200), ("rider", 403), (None, 403)]
)
async def test_edit_depends_on_the_role(
    db_session, other_client, other_user, horse, role, expected_status
):
    if role:
        await add_member(db_session, horse=horse, user=other_user, role=role)

    response = await put_week_plan(other_client, horse, [build_plan_item()])

    assert response.status_code == expected_status


@pytest.mark.parametrize(("role", "expected_titles"), [("rider", ["Töltpass"]), (None, [])])
async def test_only_members_see_the_plan(
    db_session, client, other_client, other_user, horse, role, expected_titles
):
    if role:
        await add_member(db_session, horse=horse, user=other_user, role=role)
    await save_plan_item(client, horse, title="Töltpass")

    assert await list_item_fields(other_client, "title") == expected_titles


async def test_deleted_horse_has_no_plan(db_session, client, horse):
    await save_plan_item(client, horse)

    await mark_deleted(db_session, horse)

    assert await list_item_fields(client, "title") == []


async def test_item_names_its_assignee(db_session, client, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    await save_plan_item(client, horse, assigneeId=str(other_user.id))

    assert await list_item_fields(client, "assigneeName") == ["Sara Nyberg"]


async def test_blocked_assignee_has_no_name(db_session, client, user, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")
    await save_plan_item(client, horse, assigneeId=str(other_user.id))

    await block_user(db_session, blocker=other_user, blocked=user)

    assert await list_item_fields(client, "assigneeName") == [None]


async def test_item_is_unassigned_when_its_assignee_leaves(db_session, client, other_user, horse):
    member = await add_member(db_session, horse=horse, user=other_user, role="rider")
    await save_plan_item(client, horse, assigneeId=str(other_user.id))

    await db_session.delete(member)
    await db_session.commit()

    assert await list_item_fields(client, "assigneeId") == [None]


async def test_assignee_must_be_a_member(client, other_user, horse):
    response = await put_week_plan(client, horse, [build_plan_item(assigneeId=str(other_user.id))])

    assert list(response.json()["details"]["fields"]) == ["items.0.assigneeId"]


async def test_item_id_of_another_horse_is_refused(db_session, client, user, horse):
    item = await save_plan_item(client, horse)
    other_horse = await create_horse(db_session, owner=user)

    response = await put_week_plan(client, other_horse, [item])

    assert get_error(response) == (409, "conflict")


@pytest.mark.parametrize(
    "items",
    [
        pytest.param([build_plan_item(day=7)], id="day"),
        pytest.param([build_plan_item(title=" ")], id="blank title"),
        pytest.param([build_plan_item(durationMin=0)], id="duration"),
        pytest.param([build_plan_item()] * 2, id="duplicate id"),
        pytest.param([build_plan_item() for _ in range(36)], id="item count"),
    ],
)
async def test_invalid_items_are_refused(client, horse, items):
    response = await put_week_plan(client, horse, items)

    assert get_error(response) == (422, "validation_failed")


async def test_week_start_must_be_a_monday(client, horse):
    response = await client.put(
        f"/horses/{horse.id}/plans/2027-01-12", json={"baseRevision": None, "items": []}
    )

    assert get_error(response) == (422, "validation_failed")
