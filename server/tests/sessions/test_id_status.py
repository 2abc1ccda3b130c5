from uuid import uuid4


async def get_status(client, session_id):
    return (await client.get(f"/sessions/{session_id}/status")).json()["status"]


async def test_unknown_id_is_unused(client):
    assert await get_status(client, uuid4()) == "unused"


async def test_saved_id_is_stored(client, ride):
    assert await get_status(client, ride["id"]) == "stored"


async def test_id_is_deleted_after_its_session(client, ride, ride_path):
    await client.delete(ride_path)

    assert await get_status(client, ride["id"]) == "deleted"


async def test_id_of_another_rider_is_reported_as_unused(other_client, ride):
    assert await get_status(other_client, ride["id"]) == "unused"
