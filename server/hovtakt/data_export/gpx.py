import re
from datetime import timedelta

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment

from hovtakt.tracks.codec import decode_points
from hovtakt.tracks.schemas import Track, TrackSegment

# XML 1.0 cannot represent these, not even escaped.
INVALID_XML_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_gpx(track: Track, name: str) -> bytes:
    """Return GPX 1.1 with one `trkseg` per segment. Blocks."""
    gpx_track = GPXTrack(name=INVALID_XML_PATTERN.sub("", name) or None)
    gpx_track.segments = [_convert_segment(segment) for segment in track.segments]
    gpx = GPX()
    gpx.creator = "Hovtakt"
    gpx.tracks = [gpx_track]
    return gpx.to_xml(version="1.1").encode()


def _convert_segment(segment: TrackSegment) -> GPXTrackSegment:
    return GPXTrackSegment(
        [
            GPXTrackPoint(
                *point.coordinate,
                time=segment.started_at + timedelta(seconds=point.offset_s - segment.start_s),
            )
            for point in decode_points(segment)
        ]
    )
