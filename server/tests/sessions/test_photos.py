import asyncio
from uuid import uuid4

from tests.api_client import get_error
from tests.factories.media import upload_photo
from tests.factories.sessions import build_session_body, save_session


async def get_photos(client, session):
    return (await client.get(f"/sessions/{session['id']}")).json()["photos"]


async def test_photo_uploaded_before_the_session_is_attached(client, horse):
    photo = await upload_photo(client)

    session = await save_session(client, horse, photoIds=[photo["id"]])

    assert session["photos"] == [photo]


async def test_pending_photo_is_listed_by_id_only(client, horse):
    photo_id = str(uuid4())

    session = await save_session(client, horse, photoIds=[photo_id])

    assert (session["photoIds"], session["photos"]) == ([photo_id], [])


async def test_photo_uploaded_after_the_session_is_attached(client, horse):
    session = await save_session(client, horse, photoIds=[str(uuid4())])

    photo = await upload_photo(client, photo_id=session["photoIds"][0])

    assert await get_photos(client, session) == [photo]


async def test_photo_uploaded_concurrently_with_the_session_is_attached(client, horse):
    photo_id = str(uuid4())

    session, photo = await asyncio.gather(
        save_session(client, horse, photoIds=[photo_id]), upload_photo(client, photo_id=photo_id)
    )

    assert await get_photos(client, session) == [photo]


async def test_edit_replaces_the_photos_in_the_given_order(client, horse):
    first, second, third, fourth = (str(uuid4()) for _ in range(4))
    session = await save_session(client, horse, photoIds=[first, second, third])

    response = await client.patch(
        f"/sessions/{session['id']}", json={"photoIds": [third, fourth, first, third]}
    )

    assert response.json()["photoIds"] == [third, fourth, first]


async def test_late_upload_does_not_restore_a_removed_photo(client, horse):
    session = await save_session(client, horse, photoIds=[str(uuid4())])
    await client.patch(f"/sessions/{session['id']}", json={"photoIds": []})

    await upload_photo(client, photo_id=session["photoIds"][0])

    assert await get_photos(client, session) == []


async def test_only_the_uploader_can_attach_a_photo(client, other_client, horse):
    photo = await upload_photo(other_client)
    body = build_session_body(horse, photoIds=[photo["id"]])

    assert get_error(await client.post("/sessions", json=body)) == (403, "forbidden")


async def test_refused_photo_rolls_back_the_whole_edit(client, other_client, ride_path):
    photo = await upload_photo(other_client)

    await client.patch(ride_path, json={"notes": "Ändrad", "photoIds": [photo["id"]]})

    assert (await client.get(ride_path)).json()["notes"] == ""
