from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.events import build_event_body, create_event
from tests.factories.stables import create_stable, join_stable


async def list_titles(client, scope="upcoming"):
    return list_item_values(await client.get("/events", params={"scope": scope}), "title")


async def list_participant_names(client, path):
    return list_item_values(await client.get(f"{path}/participants"), "displayName")


async def test_upcoming_events_are_listed_soonest_first(client, other_client):
    await create_event(client, title="Later", startAt="2027-02-01T09:00:00Z")
    await create_event(client, title="Sooner")

    assert await list_titles(other_client) == ["Sooner", "Later"]


async def test_own_scope_omits_events_without_a_signup(client, other_client, event_path):
    await create_event(client, title="Clinic")

    assert await list_titles(other_client, "own") == ["Töltträning"]


async def test_stable_scope_omits_events_from_other_stables(client, other_client, user, db_session):
    await join_stable(db_session, stable=await create_stable(db_session), users=[user])
    await create_event(client)
    await create_event(other_client, title="Clinic")

    assert await list_titles(client, "stable") == ["Töltträning"]


@pytest.mark.parametrize(("scope", "expected"), [("upcoming", []), ("past", ["Töltträning"])])
async def test_event_moves_to_the_past_scope(
    create_client, user, clock, event_path, scope, expected
):
    clock.now += timedelta(days=3)

    assert await list_titles(await create_client(user), scope) == expected


@pytest.mark.parametrize(
    "overrides", [{"startAt": "2027-01-14T11:59:00Z"}, {"title": " "}, {"location": ""}]
)
async def test_invalid_field_is_named(client, overrides):
    response = await client.put(f"/events/{uuid4()}", json=build_event_body(**overrides))

    assert list(response.json()["details"]["fields"]) == list(overrides)


async def test_organizer_edits_the_event(client, event_path):
    await client.put(event_path, json=build_event_body(location="Ridhuset"))

    assert (await client.get(event_path)).json()["location"] == "Ridhuset"


async def test_participant_cannot_edit(other_client, event_path):
    response = await other_client.put(event_path, json=build_event_body())

    assert get_error(response) == (403, "forbidden")


async def test_participant_cannot_cancel(other_client, event_path):
    assert get_error(await other_client.post(f"{event_path}/cancel")) == (403, "forbidden")


async def test_repeated_signup_lists_the_rider_once(client, other_client, event_path):
    await other_client.put(f"{event_path}/signup")

    assert await list_participant_names(client, event_path) == ["Sara Nyberg"]


async def test_withdrawal_removes_the_participant(client, other_client, event_path):
    await other_client.delete(f"{event_path}/signup")

    assert await list_participant_names(client, event_path) == []


async def test_detail_describes_the_callers_signup(other_client, event_path):
    event = (await other_client.get(event_path)).json()

    assert (event["isSignedUp"], event["isOrganizer"], event["participantCount"]) == (
        True,
        False,
        1,
    )


async def test_cancelled_event_refuses_signups(client, event_path):
    await client.post(f"{event_path}/cancel")

    assert get_error(await client.put(f"{event_path}/signup")) == (409, "event_closed")


async def test_block_hides_the_organizers_event(client, other_client, user, other_user, db_session):
    path = await create_event(client)

    await block_user(db_session, blocker=user, blocked=other_user)

    assert get_error(await other_client.get(path)) == (404, "not_found")


async def test_block_hides_the_organizer_from_a_participant(
    other_client, user, other_user, db_session, event_path
):
    await block_user(db_session, blocker=other_user, blocked=user)

    assert (await other_client.get(event_path)).json()["organizer"] is None


async def test_account_deletion_keeps_only_events_with_other_participants(
    client, other_client, event_path
):
    await client.put(f"{await create_event(client, title='Clinic')}/signup")

    await client.delete("/me")

    assert await list_titles(other_client) == ["Töltträning"]


async def test_event_keeps_its_coordinate(client):
    event = (await client.get(await create_event(client, lat=59.93, lng=17.41))).json()

    assert (event["lat"], event["lng"]) == (59.93, 17.41)


async def test_latitude_without_longitude_is_a_422(client, event_path):
    response = await client.put(event_path, json=build_event_body(lat=59.93))

    assert get_error(response) == (422, "validation_failed")
