import json

import pytest

from tests.api_client import get_error
from tests.factories.media import upload_photo


async def test_update_trims_the_display_name(client):
    await client.patch("/me", json={"displayName": "  Elin L "})

    assert (await client.get("/me")).json()["displayName"] == "Elin L"


async def test_update_keeps_omitted_fields(client):
    account = (await client.patch("/me", json={"defaultVisibility": "private"})).json()

    assert (account["defaultVisibility"], account["displayName"]) == ("private", "Elin Lindqvist")


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": None},
        {"displayName": "   "},
        {"displayName": "x" * 101},
        {"displayName": "nul\x00"},
        {"displayName": "surrogate\ud83d"},
        {"surrogate\ud83d": 1},
        {"email": "other@example.com"},
    ],
)
async def test_update_refuses_invalid_input(client, body):
    response = await client.patch(
        "/me", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")


async def test_update_sets_the_photo(client):
    photo = await upload_photo(client)

    response = await client.patch("/me", json={"photoId": photo["id"]})

    assert response.json()["photo"] == photo


async def test_null_photo_id_removes_the_photo(client):
    await client.patch("/me", json={"photoId": (await upload_photo(client))["id"]})

    response = await client.patch("/me", json={"photoId": None})

    assert response.json()["photo"] is None


async def test_update_refuses_the_photo_of_another_user(client, other_client):
    photo = await upload_photo(other_client)

    response = await client.patch("/me", json={"photoId": photo["id"]})

    assert get_error(response) == (403, "forbidden")
