from datetime import UTC, date, datetime

import pytest

from hovtakt.notifications.kinds import NotificationCategory
from hovtakt.notifications.queries import set_category_enabled
from tests.api_client import list_item_values
from tests.factories.horses import add_member, create_horse
from tests.factories.plans import (
    NEXT_WEEK,
    build_plan_item,
    post_tick,
    put_week_plan,
    save_plan_item,
)
from tests.factories.records import mark_deleted

FRIDAY = 4


async def list_reminder_values(client, field):
    return list_item_values(await client.get("/reminders"), field)


async def test_plan_reminder_names_the_horse_and_the_days_items(client, horse):
    items = [
        build_plan_item(day=FRIDAY, title="Töltpass", durationMin=40),
        build_plan_item(day=FRIDAY, title="{Stretch}", durationMin=10),
    ]
    await put_week_plan(client, horse, items)

    response = await client.get("/reminders")

    assert response.json()["items"][0] == {
        "id": f"horse:{horse.id}:plan:2027-01-15",
        "date": "2027-01-15",
        "fireAt": "2027-01-15T07:00:00Z",
        "title": "Dagens pass med Hrafna",
        "body": "Töltpass, 40 min · {Stretch}, 10 min",
        "url": f"hovtakt://plan?horseId={horse.id}",
        "planItemIds": [item["id"] for item in items],
    }


async def test_reminder_whose_time_has_passed_is_not_listed(client, horse):
    await save_plan_item(client, horse, day=3)

    assert (await list_reminder_values(client, "date"))[:2] == ["2027-01-21", "2027-01-28"]


async def test_ticked_item_has_no_reminder_that_week(client, horse):
    item = await save_plan_item(client, horse, day=FRIDAY)

    await post_tick(client, item)

    assert (await list_reminder_values(client, "date"))[0] == "2027-01-22"


async def test_reminders_follow_a_later_change_of_plan(client, horse):
    await save_plan_item(client, horse, day=FRIDAY)

    await put_week_plan(client, horse, [], NEXT_WEEK)

    assert await list_reminder_values(client, "date") == ["2027-01-15"]


async def test_only_the_assignee_is_reminded(db_session, client, other_client, other_user, horse):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    await save_plan_item(client, horse, day=FRIDAY, assigneeId=str(other_user.id))

    assert await list_reminder_values(client, "date") == []
    assert (await list_reminder_values(other_client, "date"))[0] == "2027-01-15"


async def test_reminder_uses_the_members_language(client, horse):
    await save_plan_item(client, horse)

    await client.patch("/me", json={"language": "en"})

    assert (await list_reminder_values(client, "title"))[0] == "Today with Hrafna"


@pytest.mark.parametrize(
    ("now", "expected_times"),
    [
        (datetime(2027, 3, 26, tzinfo=UTC), ["2027-03-27T07:00:00Z", "2027-03-28T06:00:00Z"]),
        (datetime(2027, 10, 29, tzinfo=UTC), ["2027-10-30T06:00:00Z", "2027-10-31T07:00:00Z"]),
    ],
)
async def test_fire_time_stays_at_8_across_daylight_saving(
    create_client, client, user, horse, clock, now, expected_times
):
    await put_week_plan(client, horse, [build_plan_item(day=5), build_plan_item(day=6)])
    clock.now = now

    fire_times = await list_reminder_values(await create_client(user), "fireAt")

    assert fire_times[:2] == expected_times


async def test_shoeing_reminder_is_three_days_before_the_due_date(db_session, client, user):
    await create_horse(
        db_session, owner=user, last_shoeing_date=date(2027, 1, 1), shoeing_interval_days=49
    )

    assert await list_reminder_values(client, "fireAt") == ["2027-02-16T07:00:00Z"]


async def test_disabled_category_is_not_listed(db_session, client, user, horse):
    await save_plan_item(client, horse)

    await set_category_enabled(
        db_session, user_id=user.id, category=NotificationCategory.PLAN, is_enabled=False
    )
    await db_session.commit()

    assert await list_reminder_values(client, "date") == []


async def test_deleted_horse_has_no_reminders(db_session, client, horse):
    await save_plan_item(client, horse)

    await mark_deleted(db_session, horse)

    assert await list_reminder_values(client, "date") == []
