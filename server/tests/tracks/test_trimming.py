import pytest
from hypothesis import given, settings, strategies

from hovtakt.geometry import calculate_distance_m
from hovtakt.tracks.trimming import calculate_hidden_center
from tests.api_client import list_item_values
from tests.factories.follows import follow_user
from tests.factories.horses import add_member
from tests.factories.sessions import save_ride
from tests.factories.tracks import build_track, decode_distances_m
from tests.factories.users import create_user

# An area fraction of 9/16 and a bearing of 0: the circles are shifted 150 m north.
PRIVACY_SEED = b"\x90" + bytes(15)


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, privacy_seed=PRIVACY_SEED)


@pytest.fixture
async def public_ride(client, horse):
    return await save_ride(client, horse, visibility="public")


async def get_segments(client, ride):
    return (await client.get(f"/sessions/{ride['id']}/track")).json()["segments"]


async def test_non_member_receives_no_point_inside_the_shifted_circles(other_client, public_ride):
    [segment] = await get_segments(other_client, public_ride)

    assert decode_distances_m(segment) == list(range(600, 1701, 100))


async def test_trimmed_segment_starts_at_the_time_of_its_first_point(other_client, public_ride):
    [segment] = await get_segments(other_client, public_ride)

    assert (segment["startedAt"], segment["startS"]) == ("2027-01-14T09:03:30Z", 210)
    assert segment["timeDeltasMs"] == [0] + [30_000] * 11


async def test_detail_preview_is_trimmed_for_a_non_member(other_client, public_ride):
    response = await other_client.get(f"/sessions/{public_ride['id']}")

    assert decode_distances_m(response.json()["routePreview"][0]) == [600, 1700]


async def test_diary_preview_is_trimmed_for_a_non_member(other_client, horse, public_ride):
    response = await other_client.get(f"/horses/{horse.id}/sessions")

    [[line]] = list_item_values(response, "routePreview")
    assert decode_distances_m(line) == [600, 1700]


async def test_feed_preview_is_trimmed_for_a_follower(
    db_session, other_client, user, other_user, public_ride
):
    await follow_user(db_session, follower=other_user, user=user)

    [session] = list_item_values(await other_client.get("/feed"), "session")

    assert decode_distances_m(session["routePreview"][0]) == [600, 1700]


async def test_member_receives_the_whole_track(
    other_client, db_session, other_user, horse, public_ride
):
    await add_member(db_session, horse=horse, user=other_user, role="rider")

    [segment] = await get_segments(other_client, public_ride)

    assert decode_distances_m(segment) == list(range(0, 2001, 100))


async def test_passing_the_start_mid_ride_splits_the_segment(client, other_client, horse):
    track = build_track([0, 600, 700, 100, -300, -400, 0])
    ride = await save_ride(client, horse, visibility="public", track=track)

    segments = await get_segments(other_client, ride)

    assert [decode_distances_m(segment) for segment in segments] == [[600, 700], [-300, -400]]


async def test_ride_inside_the_circles_has_no_route_for_a_non_member(client, other_client, horse):
    ride = await save_ride(client, horse, visibility="public", track=build_track([0, 100, 0]))

    detail = (await other_client.get(f"/sessions/{ride['id']}")).json()

    assert (detail["routePreview"], await get_segments(other_client, ride)) == (None, [])


@settings(deadline=None, derandomize=True)
@given(
    lat=strategies.floats(-90, 90),
    lng=strategies.floats(-180, 180),
    privacy_seed=strategies.binary(min_size=16, max_size=16),
)
def test_circle_center_is_within_200_m_of_the_endpoint(lat, lng, privacy_seed):
    center = calculate_hidden_center((lat, lng), privacy_seed)

    assert round(calculate_distance_m((lat, lng), center)) <= 200
