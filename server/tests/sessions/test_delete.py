from tests.api_client import get_error
from tests.factories.sessions import build_ride_body


async def test_deleted_session_is_not_found(client, ride_path):
    await client.delete(ride_path)

    assert get_error(await client.get(ride_path)) == (404, "not_found")


async def test_repeated_delete_succeeds(client, ride_path):
    await client.delete(ride_path)

    assert (await client.delete(ride_path)).status_code == 204


async def test_late_retry_of_the_post_does_not_restore_the_session(client, horse, ride, ride_path):
    await client.delete(ride_path)

    response = await client.post("/sessions", json=build_ride_body(horse, id=ride["id"]))

    assert get_error(response) == (410, "session_deleted")


async def test_delete_that_overtakes_the_post_prevents_it(client, horse):
    body = build_ride_body(horse)
    await client.delete(f"/sessions/{body['id']}")

    assert get_error(await client.post("/sessions", json=body)) == (410, "session_deleted")


async def test_delete_by_another_user_does_not_prevent_the_post(client, other_client, horse):
    body = build_ride_body(horse)
    await other_client.delete(f"/sessions/{body['id']}")

    assert (await client.post("/sessions", json=body)).status_code == 201
