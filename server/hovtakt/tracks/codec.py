import gzip
from collections.abc import Sequence
from itertools import accumulate
from typing import NamedTuple

from pypolyline import cutil

from hovtakt.errors import InvalidFieldError
from hovtakt.geometry import Coordinate
from hovtakt.tracks.schemas import Track, TrackSegment, VisibleTrack

COORDINATE_PRECISION = 6
# Higher levels take several times as long for a few percent.
COMPRESSION_LEVEL = 4


class TrackPoint(NamedTuple):
    coordinate: Coordinate
    offset_s: float


def encode_coordinates(coordinates: Sequence[Coordinate]) -> str:
    # pypolyline puts the longitude first.
    positions = [(lng, lat) for lat, lng in coordinates]
    return cutil.encode_coordinates(positions, COORDINATE_PRECISION).decode()


def decode_points(segment: TrackSegment) -> list[TrackPoint]:
    """Return the points with their riding times. Raise a 422 for an inconsistent segment."""
    try:
        positions = cutil.decode_polyline(segment.polyline, COORDINATE_PRECISION)
    except RuntimeError as error:
        # The schema has checked the syntax, which leaves only the range.
        message = "latitudes must be within ±90 and longitudes within ±180"
        raise InvalidFieldError("track", message) from error
    if len(positions) != len(segment.time_deltas_ms):
        raise InvalidFieldError(
            "track",
            f"polyline has {len(positions)} points, timeDeltasMs {len(segment.time_deltas_ms)}",
        )
    return [
        TrackPoint((lat, lng), segment.start_s + time_ms / 1000)
        for (lng, lat), time_ms in zip(positions, accumulate(segment.time_deltas_ms), strict=True)
    ]


def compress_track(track: Track) -> bytes:
    """Return the gzipped JSON of an untrimmed `VisibleTrack`, which can be sent as it is stored.

    Speeds are rounded to 0.1 m/s and accuracies to 1 m; finer digits are incompressible noise.
    """
    segments = [
        segment.model_copy(
            update={
                "speeds_ms": [round(speed_ms * 10) / 10 for speed_ms in segment.speeds_ms],
                "accuracies_m": [round(accuracy_m) for accuracy_m in segment.accuracies_m],
            }
        )
        for segment in track.segments
    ]
    track_json = VisibleTrack(segments=segments, is_trimmed=False).model_dump_json()
    return gzip.compress(track_json.encode(), COMPRESSION_LEVEL, mtime=0)


def decompress_track(compressed_track: bytes) -> Track:
    return Track.model_validate_json(gzip.decompress(compressed_track), extra="ignore")
