"""Holds one file at a time, and no database connection while it waits for the client."""

import codecs
from collections.abc import AsyncIterator, Iterator
from contextlib import suppress
from functools import partial
from tempfile import TemporaryFile
from typing import IO, NamedTuple
from zipfile import ZIP_DEFLATED, ZIP_STORED

from anyio import CapacityLimiter, to_thread
from starlette.concurrency import iterate_in_threadpool
from zipstream import ZipStream

from hovtakt.context import Resources
from hovtakt.data_export import queries
from hovtakt.data_export.gpx import build_gpx
from hovtakt.data_export.json_rows import write_json_rows
from hovtakt.data_export.sessions_csv import write_sessions_csv
from hovtakt.data_export.tables import build_table_statements
from hovtakt.media.schemas import PhotoVariant
from hovtakt.media.storage import get_photo_path
from hovtakt.tracks.codec import decompress_track
from hovtakt.users.models import User

CHUNK_BYTES = 64 * 1024

# gpxpy holds an object for each of up to 100,000 points, so a worker converts one ride at a time.
_gpx_limiter = CapacityLimiter(1)


class ArchiveEntry(NamedTuple):
    path: str
    content: bytes | Iterator[bytes]
    # Without it, an iterator is stored as ZIP64, which some unzip tools cannot read.
    size_bytes: int | None = None
    compression: int = ZIP_DEFLATED


async def stream_archive(resources: Resources, user: User) -> AsyncIterator[bytes]:
    archive = ZipStream()
    for generate_entries in (_generate_csv, _generate_tables, _generate_rides, _generate_photos):
        async for entry in generate_entries(resources, user):
            archive.add(
                entry.content, entry.path, size=entry.size_bytes, compress_type=entry.compression
            )
            async for chunk in iterate_in_threadpool(archive.all_files()):
                yield chunk
    yield b"".join(archive.footer())


async def _generate_csv(resources: Resources, user: User) -> AsyncIterator[ArchiveEntry]:
    with TemporaryFile() as file:
        async with resources.open_context() as context:
            # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
            await write_sessions_csv(context.db_session, user, codecs.getwriter("utf-8-sig")(file))
        yield _build_file_entry("sessions.csv", file)


async def _generate_tables(resources: Resources, user: User) -> AsyncIterator[ArchiveEntry]:
    for table_name, statement in build_table_statements(user).items():
        with TemporaryFile() as file:
            async with resources.open_context() as context:
                await write_json_rows(context.db_session, statement, file)
            yield _build_file_entry(f"data/{table_name}.json", file)


async def _generate_rides(resources: Resources, user: User) -> AsyncIterator[ArchiveEntry]:
    async with resources.open_context() as context:
        session_ids = await queries.list_ride_ids(context.db_session, rider_id=user.id)
    for session_id in session_ids:
        async with resources.open_context() as context:
            ride = await queries.find_ride(context.db_session, session_id=session_id)
        # The ride may have been deleted during the download.
        if ride:
            local_date, horse_name, compressed_track = ride
            track = await to_thread.run_sync(decompress_track, compressed_track)
            gpx = await to_thread.run_sync(build_gpx, track, horse_name, limiter=_gpx_limiter)
            yield ArchiveEntry(f"rides/{local_date}-{session_id}.gpx", gpx)
            # GPX has no elements for speed and accuracy.
            yield ArchiveEntry(f"data/tracks/{session_id}.json", track.model_dump_json().encode())


async def _generate_photos(resources: Resources, user: User) -> AsyncIterator[ArchiveEntry]:
    async with resources.open_context() as context:
        photo_ids = await queries.list_photo_ids(context.db_session, uploader_id=user.id)
    for photo_id in photo_ids:
        path = get_photo_path(resources.settings.media_directory, photo_id, PhotoVariant.FULL)
        # The photo may have been deleted during the download.
        with suppress(FileNotFoundError):
            jpeg = await to_thread.run_sync(path.read_bytes)
            yield ArchiveEntry(f"photos/{photo_id}.jpg", jpeg, compression=ZIP_STORED)


def _build_file_entry(path: str, file: IO[bytes]) -> ArchiveEntry:
    size_bytes = file.tell()
    file.seek(0)
    return ArchiveEntry(path, iter(partial(file.read, CHUNK_BYTES), b""), size_bytes)
