"""Removes the points near a ride's start and end, which would show where the horse lives."""

import math
from dataclasses import dataclass
from datetime import timedelta
from itertools import groupby

from hovtakt.geometry import Coordinate, is_within_radius, move_coordinate
from hovtakt.tracks.codec import TrackPoint, encode_coordinates
from hovtakt.tracks.schemas import ENCODED_POINT_PATTERN, Track, TrackSegment

HIDDEN_RADIUS_M = 400
MAX_CENTER_OFFSET_M = 200


@dataclass(frozen=True, kw_only=True)
class PointRange:
    """Consecutive points of one segment. `end_index` is exclusive."""

    segment_index: int
    start_index: int
    end_index: int
    first_coordinate: Coordinate


def calculate_hidden_center(endpoint: Coordinate, privacy_seed: bytes) -> Coordinate:
    """Shift `endpoint` by the rider's constant offset, which many rides cannot average out."""
    area_fraction = int.from_bytes(privacy_seed[:8]) / 2**64
    turn_fraction = int.from_bytes(privacy_seed[8:16]) / 2**64
    return move_coordinate(
        endpoint,
        distance_m=MAX_CENTER_OFFSET_M * math.sqrt(area_fraction),
        bearing_rad=math.tau * turn_fraction,
    )


def find_public_ranges(lines: list[list[TrackPoint]], privacy_seed: bytes) -> list[PointRange]:
    """Find the points outside both hidden circles. `lines` holds at least one point."""
    populated_lines = [line for line in lines if line]
    start_center = calculate_hidden_center(populated_lines[0][0].coordinate, privacy_seed)
    end_center = calculate_hidden_center(populated_lines[-1][-1].coordinate, privacy_seed)

    def is_public(point: TrackPoint) -> bool:
        return not (
            is_within_radius(point.coordinate, start_center, HIDDEN_RADIUS_M)
            or is_within_radius(point.coordinate, end_center, HIDDEN_RADIUS_M)
        )

    ranges = []
    for segment_index, line in enumerate(lines):
        start_index = 0
        for is_group_public, points in groupby(line, is_public):
            end_index = start_index + len(list(points))
            if is_group_public:
                ranges.append(
                    PointRange(
                        segment_index=segment_index,
                        start_index=start_index,
                        end_index=end_index,
                        first_coordinate=line[start_index].coordinate,
                    )
                )
            start_index = end_index
    return ranges


def trim_track(track: Track, ranges: list[PointRange]) -> list[TrackSegment]:
    """Return one segment per range."""
    encoded_points = [ENCODED_POINT_PATTERN.findall(segment.polyline) for segment in track.segments]
    return [
        _slice_segment(
            track.segments[point_range.segment_index],
            encoded_points[point_range.segment_index],
            point_range,
        )
        for point_range in ranges
    ]


def _slice_segment(
    segment: TrackSegment, encoded_points: list[str], point_range: PointRange
) -> TrackSegment:
    start, end = point_range.start_index, point_range.end_index
    skipped_s = sum(segment.time_deltas_ms[: start + 1]) / 1000
    time_deltas_ms = [0, *segment.time_deltas_ms[start + 1 : end]]
    # Each encoded point is relative to its predecessor, so only the first needs encoding again.
    first_point = encode_coordinates([point_range.first_coordinate])
    return TrackSegment.model_construct(
        started_at=segment.started_at + timedelta(seconds=skipped_s),
        start_s=segment.start_s + skipped_s,
        duration_s=sum(time_deltas_ms) / 1000,
        polyline=first_point + "".join(encoded_points[start + 1 : end]),
        time_deltas_ms=time_deltas_ms,
        speeds_ms=segment.speeds_ms[start:end],
        accuracies_m=segment.accuracies_m[start:end],
    )
