from datetime import timedelta
from uuid import uuid4

import pytest

from hovtakt.challenges.queries import release_challenges
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.challenges import build_challenge_body, create_challenge
from tests.factories.sessions import save_session
from tests.factories.stables import create_stable


async def list_values(client, scope, field="title"):
    return list_item_values(await client.get("/challenges", params={"scope": scope}), field)


@pytest.mark.parametrize(("scope", "expected"), [("own", ["Joined"]), ("open", ["Open"])])
async def test_scope_selects_challenges(client, other_client, db_session, scope, expected):
    club = await create_stable(db_session)
    await create_challenge(client, title="Joined", participants=[other_client])
    await create_challenge(client, title="Open")
    await create_challenge(client, title="For another club", clubIds=[str(club.id)])

    assert await list_values(other_client, scope) == expected


async def test_own_distance_follows_each_challenges_period(client, horse):
    await create_challenge(client)
    await create_challenge(client, startDate="2027-02-01", endDate="2027-02-28")

    await save_session(client, horse)

    assert await list_values(client, "own", "ownDistanceM") == [6000, 0]


@pytest.mark.parametrize(
    "period", [{"startDate": "2027-02-01"}, {"endDate": "2027-01-13"}, {"endDate": "2028-01-02"}]
)
async def test_invalid_period_is_refused(client, period):
    response = await client.put(f"/challenges/{uuid4()}", json=build_challenge_body(**period))

    assert get_error(response) == (422, "challenge_period_invalid")


async def test_unknown_club_is_refused(client):
    body = build_challenge_body(clubIds=[str(uuid4())])

    response = await client.put(f"/challenges/{uuid4()}", json=body)

    assert list(response.json()["details"]["fields"]) == ["clubIds"]


async def test_edit_replaces_the_clubs(client, db_session):
    old_club = await create_stable(db_session)
    new_club = await create_stable(db_session, name="Ekbacken")
    path = await create_challenge(client, clubIds=[str(old_club.id)])

    await client.put(path, json=build_challenge_body(clubIds=[str(new_club.id)]))

    assert [club["name"] for club in (await client.get(path)).json()["clubs"]] == ["Ekbacken"]


async def test_past_start_is_locked_once_others_have_joined(client, other_client):
    path = await create_challenge(client, participants=[other_client])

    response = await client.put(path, json=build_challenge_body(startDate="2026-12-31"))

    assert get_error(response) == (409, "challenge_period_locked")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_participant_cannot_change_the_challenge(client, other_client, method):
    path = await create_challenge(client, participants=[other_client])

    response = await other_client.request(method, path, json=build_challenge_body())

    assert get_error(response) == (403, "forbidden")


async def test_organizer_deletes_the_challenge(client, other_client):
    path = await create_challenge(client, participants=[other_client])

    await client.delete(path)

    assert await list_values(other_client, "own") == []


async def test_rider_outside_the_clubs_cannot_join(client, other_client, db_session):
    path = await create_challenge(client, clubIds=[str((await create_stable(db_session)).id)])

    assert get_error(await other_client.put(f"{path}/participation")) == (403, "club_not_admitted")


async def test_ended_challenge_cannot_be_joined(client, create_client, user, clock):
    path = await create_challenge(client)
    clock.now += timedelta(days=18)

    response = await (await create_client(user)).put(f"{path}/participation")

    assert get_error(response) == (409, "challenge_ended")


async def test_block_hides_the_organizers_challenge(
    client, other_client, user, other_user, db_session
):
    path = await create_challenge(client)

    await block_user(db_session, blocker=user, blocked=other_user)

    assert get_error(await other_client.get(f"{path}/leaderboard")) == (404, "not_found")


async def test_release_keeps_only_challenges_with_other_participants(
    client, other_client, user, db_session
):
    await create_challenge(client, participants=[client, other_client])
    await create_challenge(client, title="Alone", participants=[client])

    await release_challenges(db_session, organizer_id=user.id)
    await db_session.commit()

    assert await list_values(client, "own") == ["Januarimilen"]
