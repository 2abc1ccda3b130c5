from dev.demo.riders import DEMO_EMAIL, DEMO_PASSWORD
from dev.demo.seeding import seed_empty_database
from tests.api_client import create_api_client, list_item_values


async def test_demo_login_has_a_horse_in_each_role(app, anonymous_client, resources):
    await seed_empty_database(resources)

    response = await anonymous_client.post(
        "/auth/sign-in", json={"email": DEMO_EMAIL, "password": DEMO_PASSWORD}
    )

    client = create_api_client(app, response.json()["accessToken"])
    assert list_item_values(await client.get("/horses"), "role") == ["owner", "coowner", "rider"]


async def test_database_with_a_user_is_not_seeded(client, resources):
    await seed_empty_database(resources)

    assert list_item_values(await client.get("/users"), "id") == []
