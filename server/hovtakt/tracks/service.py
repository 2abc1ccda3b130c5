from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.tracks import queries
from hovtakt.tracks.codec import compress_track, decode_points, decompress_track
from hovtakt.tracks.models import StoredTrack
from hovtakt.tracks.preview import build_route_preview
from hovtakt.tracks.schemas import Track, VisibleTrack
from hovtakt.tracks.trimming import find_public_ranges, trim_track
from hovtakt.users.models import User


def build_stored_track(track: Track, privacy_seed: bytes) -> StoredTrack | None:
    """Derive all that reads need, or return None for a track without points. Blocks."""
    lines = [decode_points(segment) for segment in track.segments]
    if not any(lines):
        return None
    public_ranges = find_public_ranges(lines, privacy_seed)
    public_lines = [
        lines[point_range.segment_index][point_range.start_index : point_range.end_index]
        for point_range in public_ranges
    ]
    return StoredTrack(
        compressed_track=compress_track(track),
        public_ranges=public_ranges,
        full_preview=build_route_preview(lines),
        trimmed_preview=build_route_preview(public_lines),
    )


async def get_track(context: Context, *, user: User, session_id: UUID) -> VisibleTrack | bytes:
    """Return an untrimmed track as it is stored, in gzipped JSON."""
    row = await queries.find_track(context.db_session, viewer_id=user.id, session_id=session_id)
    if row is None:
        raise NotFoundError("session", session_id)
    compressed_track, public_ranges, has_full_access = row
    if compressed_track is None:
        return VisibleTrack(segments=[], is_trimmed=False)
    if has_full_access:
        return compressed_track
    track = decompress_track(compressed_track)
    return VisibleTrack(segments=trim_track(track, public_ranges), is_trimmed=True)
