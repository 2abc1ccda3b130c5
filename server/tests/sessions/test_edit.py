import pytest

from tests.api_client import get_error
from tests.factories.horses import add_member
from tests.factories.users import create_user

WRITE_REQUESTS = [
    ("PATCH", "", {"notes": "Ändrad"}),
    ("PUT", "/visibility", {"visibility": "public"}),
    ("PATCH", "/sections", {"sections": [{"idx": 0, "gait": "pace"}]}),
    ("DELETE", "", None),
]


async def test_editing_notes_changes_nothing_else(client, ride, ride_path):
    await client.patch(ride_path, json={"notes": " Mjuk i båda varven. "})

    assert (await client.get(ride_path)).json() == ride | {"notes": "Mjuk i båda varven."}


@pytest.mark.parametrize(
    "field", ["distanceM", "durationS", "startedAt", "sections", "track", "horseId", "visibility"]
)
async def test_edit_refuses_a_locked_field(client, ride, ride_path, field):
    response = await client.patch(ride_path, json={field: ride.get(field)})

    assert get_error(response) == (422, "validation_failed")


async def test_edit_replaces_the_companions(client, db_session, other_user, ride_path):
    kept_user = await create_user(db_session)
    await client.patch(ride_path, json={"companionIds": [str(other_user.id), str(kept_user.id)]})

    response = await client.patch(ride_path, json={"companionIds": [str(kept_user.id)]})

    assert [companion["id"] for companion in response.json()["companions"]] == [str(kept_user.id)]


async def test_changing_visibility_to_public_reveals_the_session(client, other_client, ride_path):
    await client.put(f"{ride_path}/visibility", json={"visibility": "public"})

    assert (await other_client.get(ride_path)).status_code == 200


@pytest.mark.parametrize(("method", "suffix", "body"), WRITE_REQUESTS)
async def test_write_returns_403_for_a_member_who_is_not_the_author(
    other_client, db_session, other_user, horse, ride_path, method, suffix, body
):
    await add_member(db_session, horse=horse, user=other_user, role="coowner")

    response = await other_client.request(method, ride_path + suffix, json=body)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("method", "suffix", "body"), WRITE_REQUESTS)
async def test_write_returns_404_for_a_hidden_session(
    other_client, ride_path, method, suffix, body
):
    response = await other_client.request(method, ride_path + suffix, json=body)

    assert get_error(response) == (404, "not_found")
