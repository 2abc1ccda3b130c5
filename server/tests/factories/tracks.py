import polyline

from hovtakt.geometry import METRES_PER_DEGREE

START_COORDINATE = (59.9, 17.6)


def build_coordinates(distances_m):
    """Return the points at `distances_m` due north of START_COORDINATE."""
    lat, lng = START_COORDINATE
    return [(round(lat + distance_m / METRES_PER_DEGREE, 6), lng) for distance_m in distances_m]


def decode_distances_m(line):
    """The inverse of build_coordinates, for a track segment or a preview line."""
    coordinates = polyline.decode(line["polyline"], 6)
    return [round((lat - START_COORDINATE[0]) * METRES_PER_DEGREE) for lat, _ in coordinates]


def build_segment(coordinates, **overrides):
    """Build a segment with a point every 30 s, the first at 30 s."""
    point_count = len(coordinates)
    return {
        "startedAt": "2027-01-14T09:00:00Z",
        "startS": 0,
        "durationS": 30 * point_count,
        "polyline": polyline.encode(coordinates, 6) if coordinates else "",
        "timeDeltasMs": [30_000] * point_count,
        "speedsMs": [3.3] * point_count,
        "accuraciesM": [5] * point_count,
    } | overrides


def build_track(distances_m=range(0, 2001, 100), **segment_overrides):
    return {"segments": [build_segment(build_coordinates(distances_m), **segment_overrides)]}
