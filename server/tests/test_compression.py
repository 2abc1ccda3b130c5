from tests.factories.media import build_image, upload_photo
from tests.factories.sessions import save_session


async def test_large_json_response_is_gzipped(client, horse):
    await save_session(client, horse, notes="Tölt. " * 300)

    response = await client.get("/feed")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_photo_is_not_compressed_again(client):
    photo = await upload_photo(client, content=build_image((800, 600)))

    response = await client.get(photo["url"])

    assert (response.status_code, response.headers.get("Content-Encoding")) == (200, None)
