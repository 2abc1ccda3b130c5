from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from hovtakt.geometry import calculate_distance_m
from hovtakt.treat_caches.circles import calculate_circle_center

POINTS = st.tuples(st.floats(-89, 89), st.floats(-180, 180))
ARGUMENTS = st.fixed_dictionaries(
    {
        "radius_m": st.integers(50, 500),
        "cache_id": st.uuids(),
        "privacy_seed": st.binary(min_size=16, max_size=16),
    }
)


def calculate_center(**overrides):
    defaults = {"radius_m": 150, "cache_id": UUID(int=1), "privacy_seed": b"a" * 16}
    return calculate_circle_center((60, 15), **defaults | overrides)


@settings(deadline=None, derandomize=True)
@given(POINTS, ARGUMENTS)
def test_offset_is_between_one_and_six_tenths_of_the_radius(point, arguments):
    center = calculate_circle_center(point, **arguments)

    assert 0.1 <= round(calculate_distance_m(point, center) / arguments["radius_m"], 6) <= 0.6


@settings(deadline=None, derandomize=True)
@given(POINTS, ARGUMENTS)
def test_center_is_stable(point, arguments):
    centers = {calculate_circle_center(point, **arguments) for _ in range(3)}

    assert len(centers) == 1


def test_center_depends_on_the_privacy_seed():
    assert calculate_center(privacy_seed=b"b" * 16) != calculate_center()


def test_caches_of_one_owner_are_offset_in_every_direction():
    centers = [calculate_center(cache_id=UUID(int=index)) for index in range(40)]

    assert len({(lat > 60, lng > 15) for lat, lng in centers}) == 4
