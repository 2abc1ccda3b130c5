import shutil
from datetime import timedelta

import pytest

from tests.api_client import get_error
from tests.factories.media import upload_photo


@pytest.fixture
async def photo(client):
    return await upload_photo(client)


@pytest.mark.parametrize(("age_hours", "expected_status"), [(24, 200), (48, 403)])
async def test_url_expires_within_two_days(
    anonymous_client, clock, photo, age_hours, expected_status
):
    clock.now += timedelta(hours=age_hours)

    assert (await anonymous_client.get(photo["url"])).status_code == expected_status


async def test_url_is_constant_within_a_day(create_client, clock, user, photo):
    clock.now += timedelta(hours=11)

    later_photo = await upload_photo(await create_client(user), photo_id=photo["id"])

    assert later_photo["url"] == photo["url"]


async def test_signature_is_valid_for_one_photo_only(client, photo):
    other_photo = await upload_photo(client)

    response = await client.get(photo["url"].replace(photo["id"], other_photo["id"]))

    assert get_error(response) == (403, "forbidden")


async def test_signature_covers_the_expiry(client, photo):
    response = await client.get(photo["url"].replace("expires=", "expires=9"))

    assert get_error(response) == (403, "forbidden")


async def test_url_of_a_removed_file_returns_404(client, settings, photo):
    shutil.rmtree(settings.media_directory)

    assert get_error(await client.get(photo["url"])) == (404, "not_found")
