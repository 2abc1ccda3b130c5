import math

from hovtakt.geometry import METRES_PER_DEGREE, calculate_distance_m
from hovtakt.tracks.codec import TrackPoint, encode_coordinates
from hovtakt.tracks.schemas import PreviewLine

MAX_SAMPLE_COUNT = 500
MIN_TOLERANCE_M = 3
# The tolerance is one point on a card with this diagonal.
CARD_DIAGONAL_PT = 450


def build_route_preview(lines: list[list[TrackPoint]]) -> list[PreviewLine]:
    """Simplify each line that has at least two points."""
    drawable_lines = [line for line in lines if len(line) > 1]
    if not drawable_lines:
        return []
    step = math.ceil(sum(map(len, drawable_lines)) / MAX_SAMPLE_COUNT)
    sampled_lines = [[*line[:-1:step], line[-1]] for line in drawable_lines]
    tolerance_m = max(_measure_diagonal_m(sampled_lines) / CARD_DIAGONAL_PT, MIN_TOLERANCE_M)
    return [_encode_line(_simplify_line(line, tolerance_m)) for line in sampled_lines]


def _measure_diagonal_m(lines: list[list[TrackPoint]]) -> float:
    lats, lngs = zip(*(point.coordinate for line in lines for point in line), strict=True)
    return calculate_distance_m((min(lats), min(lngs)), (max(lats), max(lngs)))


def _simplify_line(line: list[TrackPoint], tolerance_m: float) -> list[TrackPoint]:
    """Douglas-Peucker on time-synchronized distance, which keeps changes of speed as well."""
    first, *inner_points, last = line
    errors_m = [_measure_error_m(point, first, last) for point in inner_points]
    max_error_m = max(errors_m, default=0)
    if max_error_m <= tolerance_m:
        return [first, last]
    split_index = errors_m.index(max_error_m) + 1
    head = _simplify_line(line[: split_index + 1], tolerance_m)
    return head[:-1] + _simplify_line(line[split_index:], tolerance_m)


def _measure_error_m(point: TrackPoint, first: TrackPoint, last: TrackPoint) -> float:
    """Measure how far `point` is from a rider going from `first` to `last` at constant speed."""
    duration_s = last.offset_s - first.offset_s
    fraction = (point.offset_s - first.offset_s) / duration_s if duration_s else 0
    lat, lng = point.coordinate
    first_lat, first_lng = first.coordinate
    last_lat, last_lng = last.coordinate
    lat_error = first_lat + (last_lat - first_lat) * fraction - lat
    lng_error = first_lng + (last_lng - first_lng) * fraction - lng
    return METRES_PER_DEGREE * math.hypot(lat_error, lng_error * math.cos(math.radians(lat)))


def _encode_line(line: list[TrackPoint]) -> PreviewLine:
    return PreviewLine(
        polyline=encode_coordinates([point.coordinate for point in line]),
        offsets_s=[round(point.offset_s) for point in line],
    )
