from tests.factories.media import upload_photo


async def test_json_response_is_not_cacheable(client):
    assert (await client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_photo_stays_cacheable(client):
    response = await client.get((await upload_photo(client))["url"])

    assert response.headers["Cache-Control"] == "private, max-age=86400, immutable"
