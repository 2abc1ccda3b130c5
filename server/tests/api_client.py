from httpx import ASGITransport, AsyncClient


def create_api_client(app, access_token=None):
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=headers)


def list_item_values(response, field):
    """Return `field` of each item in a page."""
    return [item[field] for item in response.raise_for_status().json()["items"]]


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json()["code"]
