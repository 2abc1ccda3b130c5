from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.horses import add_member, create_horse
from tests.factories.media import upload_photo
from tests.factories.sessions import save_session

BODY = {"name": "Glói", "sex": "gelding"}


async def test_creator_becomes_the_owner(client):
    response = await client.post("/horses", json=BODY)

    assert (response.status_code, response.json()["role"]) == (201, "owner")


async def test_repeated_create_stores_one_horse(client):
    body = BODY | {"id": str(uuid4())}
    await client.post("/horses", json=body)

    response = await client.post("/horses", json=body)

    assert response.status_code == 201
    assert list_item_values(await client.get("/horses"), "id") == [body["id"]]


async def test_create_refuses_the_id_of_another_horse(other_client, horse):
    response = await other_client.post("/horses", json=BODY | {"id": str(horse.id)})

    assert get_error(response) == (409, "conflict")


async def test_create_normalizes_the_registry_id(client):
    response = await client.post("/horses", json=BODY | {"registryId": " is 1986.1.86-055"})

    assert response.json()["registryId"] == "IS1986186055"


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("birthYear", 2028), ("registryId", "IS1986386055")]
)
async def test_create_names_the_invalid_field(client, field, value):
    response = await client.post("/horses", json=BODY | {field: value})

    assert list(response.json()["details"]["fields"]) == [field]


async def test_list_holds_only_horses_with_a_role(client, db_session, user, other_user, horse):
    shared_horse = await create_horse(db_session, owner=other_user, name="Stjarna")
    await add_member(db_session, horse=shared_horse, user=user, role="rider")
    await create_horse(db_session, owner=other_user, name="Vindur")

    assert list_item_values(await client.get("/horses"), "name") == ["Hrafna", "Stjarna"]


async def test_deleted_horse_is_hidden_from_its_owner(client, horse):
    await client.delete(f"/horses/{horse.id}")

    assert list_item_values(await client.get("/horses"), "id") == []
    assert get_error(await client.get(f"/horses/{horse.id}")) == (404, "not_found")


async def test_non_member_has_no_role_or_permission(other_client, horse):
    profile = (await other_client.get(f"/horses/{horse.id}")).json()

    assert (profile["role"], profile["permissions"]) == (None, [])


async def test_horse_is_hidden_from_a_user_blocked_by_its_owner(
    other_client, db_session, user, other_user, horse
):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert get_error(await other_client.get(f"/horses/{horse.id}")) == (404, "not_found")


async def test_update_clears_null_fields_and_keeps_omitted_ones(client, db_session, user):
    horse = await create_horse(db_session, owner=user, sire="Orri", dam="Nótt")

    profile = (await client.patch(f"/horses/{horse.id}", json={"sire": None})).json()

    assert (profile["sire"], profile["dam"]) == (None, "Nótt")


async def test_coowner_can_resubmit_the_photo_of_the_owner(
    client, other_client, db_session, other_user, horse
):
    await add_member(db_session, horse=horse, user=other_user, role="coowner")
    photo = await upload_photo(client)
    await client.patch(f"/horses/{horse.id}", json={"photoId": photo["id"]})

    response = await other_client.patch(f"/horses/{horse.id}", json={"photoId": photo["id"]})

    assert response.json()["photo"] == photo


async def test_rider_keeps_own_session_after_the_horse_is_deleted(
    client, other_client, db_session, other_user, horse
):
    await add_member(db_session, horse=horse, user=other_user, role="rider")
    training_session = await save_session(other_client, horse)

    await client.delete(f"/horses/{horse.id}")

    response = await other_client.get(f"/sessions/{training_session['id']}")
    assert (response.status_code, response.json()["horse"]) == (200, None)
