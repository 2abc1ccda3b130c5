"""Reads every GET route with every stored id, so that a new route is covered as well."""

import pytest
from sqlalchemy import select

from hovtakt.challenges.models import Challenge
from hovtakt.events.models import Event
from hovtakt.feed.models import FeedItem
from hovtakt.horses.models import Horse
from hovtakt.live_shares.models import LiveShare
from hovtakt.sessions.models import TrainingSession
from hovtakt.stables.models import Stable
from hovtakt.treat_caches.models import TreatCache
from hovtakt.users.models import User
from tests.factories.activity import create_active_riders
from tests.factories.sessions import save_ride

ID_COLUMNS_BY_PREFIX = {
    "/caches/": TreatCache.id,
    "/challenges/": Challenge.id,
    "/events/": Event.id,
    "/feed/items/": FeedItem.id,
    "/horses/": Horse.id,
    "/live-shares/": LiveShare.session_id,
    "/sessions/": TrainingSession.id,
    "/stables/": Stable.id,
    "/users/": User.id,
}
BINARY_ROUTES = {"/media/{id}/{variant}", "/me/export"}
REQUIRED_PARAMS = {"firstDate": "2027-01-01", "lastDate": "2027-01-31"}


@pytest.fixture
async def riders(db_session, create_client):
    return await create_active_riders(db_session, create_client)


@pytest.fixture
def find_disclosing_routes(app, db_session, create_client):
    """`await find_disclosing_routes(viewer, value)` returns the routes that serve `value`."""

    async def list_paths(route):
        prefix, placeholder, _ = route.partition("{id}")
        if not placeholder:
            return [route]
        record_ids = await db_session.scalars(select(ID_COLUMNS_BY_PREFIX[prefix]))
        return [route.format(id=record_id) for record_id in record_ids]

    async def find_routes(viewer, value):
        client = await create_client(viewer.user)
        routes = {route for route, methods in app.openapi()["paths"].items() if "get" in methods}
        disclosing_routes = set()
        for route in routes - BINARY_ROUTES:
            for path in await list_paths(route):
                response = await client.get(path, params=REQUIRED_PARAMS)
                if response.is_success and str(value) in response.text:
                    disclosing_routes.add(route)
        return disclosing_routes

    return find_routes


async def test_no_route_discloses_another_riders_email_address(riders, find_disclosing_routes):
    rider, viewer = riders

    assert await find_disclosing_routes(viewer, rider.user.email) == set()


async def test_only_a_shared_horse_discloses_a_blocker(riders, find_disclosing_routes):
    rider, viewer = riders

    await rider.client.put(f"/me/blocks/{viewer.user.id}")

    assert await find_disclosing_routes(viewer, rider.user.id) == {"/horses/{id}/members", "/plans"}


async def test_no_route_discloses_a_deleted_rider_before_erasure(riders, find_disclosing_routes):
    rider, viewer = riders

    await rider.client.delete("/me")

    assert await find_disclosing_routes(viewer, rider.user.id) == set()


async def test_no_route_discloses_a_deleted_horse_before_erasure(riders, find_disclosing_routes):
    rider, viewer = riders

    await rider.client.delete(f"/horses/{rider.horse.id}")

    assert await find_disclosing_routes(viewer, rider.horse.id) == set()


async def test_only_the_prompt_discloses_a_private_ride_to_a_companion(
    riders, find_disclosing_routes
):
    rider, viewer = riders
    await rider.client.delete(f"/horses/{rider.horse.id}/members/{viewer.user.id}")

    ride = await save_ride(
        rider.client,
        rider.horse,
        startedAt="2027-01-13T09:00:00Z",
        visibility="private",
        companionIds=[str(viewer.user.id)],
    )

    assert await find_disclosing_routes(viewer, ride["id"]) == {"/companion-tags"}
