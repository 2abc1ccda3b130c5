from tests.factories.sessions import save_ride, save_session
from tests.factories.tracks import build_track


async def get_public_route(client, training_session):
    return await client.get(f"/sessions/{training_session['id']}/public-route")


async def test_author_gets_the_preview_of_a_non_member(client, other_client, horse):
    ride = await save_ride(client, horse, visibility="public")
    non_member_ride = (await other_client.get(f"/sessions/{ride['id']}")).json()

    response = await get_public_route(client, ride)

    assert response.json()["lines"] == non_member_ride["routePreview"] != ride["routePreview"]


async def test_ride_that_stays_near_its_start_has_no_lines(client, horse):
    ride = await save_ride(client, horse, track=build_track([0, 50, 100]))

    assert (await get_public_route(client, ride)).json() == {"lines": []}


async def test_manual_session_has_no_lines(client, horse):
    training_session = await save_session(client, horse)

    assert (await get_public_route(client, training_session)).json() == {"lines": []}


async def test_hidden_ride_returns_404(client, other_client, horse):
    ride = await save_ride(client, horse, visibility="private")

    assert (await get_public_route(other_client, ride)).status_code == 404
