from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from hovtakt.media.jobs import delete_unused_photos
from hovtakt.media.service import reserve_photos
from tests.factories.feed import save_post
from tests.factories.media import list_stored_photo_ids, upload_photo
from tests.factories.sessions import save_session

PHOTO_ID = str(uuid4())


@pytest.fixture
def run_cleanup(resources, clock):
    """Runs the job after `day_count` days, and returns the ids of the remaining files."""

    async def run_job(day_count=0):
        clock.now += timedelta(days=day_count)
        await delete_unused_photos(resources)
        return list_stored_photo_ids(resources.settings.media_directory)

    return run_job


@pytest.fixture
async def detached_photo(client, horse):
    session = await save_session(client, horse, photoIds=[PHOTO_ID])
    await upload_photo(client, photo_id=PHOTO_ID)
    await client.delete(f"/sessions/{session['id']}")


async def test_photo_of_a_deleted_session_is_deleted(run_cleanup, detached_photo):
    assert await run_cleanup() == []


async def test_photo_being_attached_is_kept(resources, run_cleanup, detached_photo, user):
    async with resources.open_context() as context:
        await reserve_photos(context, uploader_id=user.id, photo_ids=[UUID(PHOTO_ID)])

        assert await run_cleanup() == [PHOTO_ID]


async def test_upload_waits_a_year_for_its_item(client, run_cleanup):
    await upload_photo(client, photo_id=PHOTO_ID)

    assert await run_cleanup(day_count=365) == [PHOTO_ID]


async def test_upload_without_an_item_is_deleted_after_a_year(client, run_cleanup):
    await upload_photo(client)

    assert await run_cleanup(day_count=366) == []


async def test_attached_photos_are_kept(client, run_cleanup, horse):
    photo_ids = [(await upload_photo(client))["id"] for _ in range(4)]
    await client.patch("/me", json={"photoId": photo_ids[0]})
    await client.patch(f"/horses/{horse.id}", json={"photoId": photo_ids[1]})
    await save_session(client, horse, photoIds=[photo_ids[2]])
    await save_post(client, photoIds=[photo_ids[3]])

    assert await run_cleanup(day_count=400) == sorted(photo_ids)


async def test_attachment_waits_for_a_late_upload(client, create_client, run_cleanup, horse, user):
    session = await save_session(client, horse, photoIds=[PHOTO_ID])
    await run_cleanup(day_count=400)

    client = await create_client(user)
    photo = await upload_photo(client, photo_id=PHOTO_ID)

    assert (await client.get(f"/sessions/{session['id']}")).json()["photos"] == [photo]
