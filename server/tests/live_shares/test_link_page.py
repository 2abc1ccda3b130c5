from tests.api_client import get_error
from tests.factories.live_shares import SESSION_ID

PAGE_PATH = f"/open/live/{SESSION_ID}"


async def test_page_links_to_the_live_view_without_a_token(anonymous_client):
    response = await anonymous_client.get(PAGE_PATH)

    assert f'<a href="hovtakt://live/{SESSION_ID}">Öppna Hovtakt</a>' in response.text


async def test_page_is_english_for_an_english_browser(anonymous_client):
    response = await anonymous_client.get(PAGE_PATH, headers={"Accept-Language": "en-GB,en;q=0.9"})

    assert "<h1>Follow the ride live</h1>" in response.text


async def test_malformed_id_returns_422(anonymous_client):
    assert get_error(await anonymous_client.get("/open/live/abc")) == (422, "validation_failed")
