import math

EARTH_RADIUS_M = 6_371_000
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)

# Latitude and longitude in degrees.
Coordinate = tuple[float, float]


def calculate_distance_m(start: Coordinate, end: Coordinate) -> float:
    """Return the haversine distance."""
    start_lat, end_lat = math.radians(start[0]), math.radians(end[0])
    lng_delta = math.radians(end[1] - start[1])
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def is_within_radius(point: Coordinate, center: Coordinate, radius_m: float) -> bool:
    # Latitude alone rules out most points of a track, at a fraction of the cost.
    if abs(point[0] - center[0]) * METRES_PER_DEGREE > radius_m:
        return False
    return calculate_distance_m(point, center) <= radius_m


def move_coordinate(origin: Coordinate, *, distance_m: float, bearing_rad: float) -> Coordinate:
    """Return the point `distance_m` from `origin`. The bearing runs clockwise from north."""
    origin_lat, angle = math.radians(origin[0]), distance_m / EARTH_RADIUS_M
    sin_lat = math.sin(origin_lat) * math.cos(angle)
    sin_lat += math.cos(origin_lat) * math.sin(angle) * math.cos(bearing_rad)
    lng_delta = math.atan2(
        math.sin(bearing_rad) * math.sin(angle) * math.cos(origin_lat),
        math.cos(angle) - math.sin(origin_lat) * sin_lat,
    )
    lat = math.degrees(math.asin(max(-1, min(sin_lat, 1))))
    return lat, math.remainder(origin[1] + math.degrees(lng_delta), 360)
