import csv
import json
import os
import tracemalloc
from io import BytesIO, StringIO
from zipfile import ZipFile

import gpxpy
import pytest

from hovtakt.data_export.archive import stream_archive
from hovtakt.models import metadata
from tests.api_client import get_error
from tests.factories.activity import create_active_riders
from tests.factories.horses import create_horse
from tests.factories.media import upload_photo
from tests.factories.sessions import save_ride, save_session
from tests.factories.tracks import build_track

UNEXPORTED_TABLE_NAMES = {
    # Credentials.
    "auth_sessions",
    "email_links",
    "push_tokens",
    # Internal state.
    "rate_limit_counters",
    "reminder_runs",
    "session_tombstones",
    "treat_cache_tombstones",
    # Not about a user.
    "challenge_clubs",
}


@pytest.fixture
async def full_archive(db_session, create_client):
    riders = await create_active_riders(db_session, create_client)
    return await download_archive(riders[0].client)


async def download_archive(client):
    return ZipFile(BytesIO((await client.get("/me/export")).raise_for_status().content))


async def download_csv_rows(client, delimiter=";"):
    text = (await download_archive(client)).read("sessions.csv").decode()
    return list(csv.reader(StringIO(text), delimiter=delimiter))


async def download_gpx_track(client, ride):
    archive = await download_archive(client)
    return gpxpy.parse(archive.read(f"rides/2027-01-14-{ride['id']}.gpx").decode()).tracks[0]


def read_rows(archive, table_name):
    return json.loads(archive.read(f"data/{table_name}.json"))


async def test_every_table_with_user_data_is_exported(full_archive):
    exported_names = {
        path.split("/")[1].removesuffix(".json")
        for path in full_archive.namelist()
        if path.startswith("data/") and json.loads(full_archive.read(path))
    }

    assert set(metadata.tables) - exported_names == UNEXPORTED_TABLE_NAMES


async def test_no_secret_or_private_text_of_another_user_is_exported(full_archive):
    content = b"".join(map(full_archive.read, full_archive.namelist()))

    secrets = [b"bcrypt", b"privacySeed", b"apple-token", b"sara-marker-", b"sara-marker@"]
    assert [secret for secret in secrets if secret in content] == []


async def test_followed_rider_is_named(full_archive):
    assert [row["displayName"] for row in read_rows(full_archive, "user_follows")] == [
        "sara-marker"
    ]


async def test_json_holds_the_sections_of_a_ride(client, horse):
    ride = await save_ride(client, horse)

    [row] = read_rows(await download_archive(client), "training_sessions")

    assert row["sections"] == ride["sections"]


async def test_photo_is_exported_in_full_size(client):
    photo = await upload_photo(client)

    archive = await download_archive(client)

    assert archive.read(f"photos/{photo['id']}.jpg") == (await client.get(photo["url"])).content


async def test_gpx_has_the_untrimmed_points_with_clock_times(client, horse):
    ride = await save_ride(client, horse, track=build_track([0, 100], startS=600))

    [segment] = (await download_gpx_track(client, ride)).segments

    assert [(point.latitude, point.time.isoformat()) for point in segment.points] == [
        (59.9, "2027-01-14T09:00:30+00:00"),
        (59.900899, "2027-01-14T09:01:00+00:00"),
    ]


async def test_gpx_is_valid_xml_for_any_horse_name(client, db_session, user):
    ride = await save_ride(
        client, await create_horse(db_session, owner=user, name="<Þór>\x01 & Co")
    )

    assert (await download_gpx_track(client, ride)).name == "<Þór> & Co"


async def test_csv_starts_with_a_byte_order_mark(client):
    assert (await download_archive(client)).read("sessions.csv").startswith(b'\xef\xbb\xbf"Datum";')


async def test_swedish_csv_has_local_times_and_decimal_commas(client, horse):
    await save_session(client, horse, distanceM=6500)

    [_, row] = await download_csv_rows(client)

    assert row[:6] == ["2027-01-14", "10:00", "Hrafna", "Ridning", "6,50", "45,00"]


async def test_english_csv_has_decimal_points(client, horse):
    await client.patch("/me", json={"language": "en"})
    await save_ride(client, horse)

    [_, row] = await download_csv_rows(client, delimiter=",")

    assert row[4:11] == ["2.00", "11.67", "3.33", "5.00", "3.33", "0.00", "0.00"]


@pytest.mark.parametrize("notes", ["=1+1", "+46", '-5;\n"kallt"', "@Sara"])
async def test_csv_escapes_a_formula(client, horse, notes):
    await save_session(client, horse, notes=notes)

    [_, row] = await download_csv_rows(client)

    assert row[-1] == f"'{notes}"


async def test_40_megabytes_of_photos_need_less_than_10_of_memory(client, resources, user):
    for _ in range(40):
        await upload_photo(client)
    for path in resources.settings.media_directory.rglob("*-full.jpg"):
        path.write_bytes(os.urandom(1_000_000))

    tracemalloc.start()
    archive_bytes = sum([len(chunk) async for chunk in stream_archive(resources, user)])
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_bytes > 40_000_000
    assert peak_bytes < 10_000_000


async def test_waiting_download_holds_no_database_connection(client, resources, horse, user):
    await save_ride(client, horse)

    counts = {resources.engine.pool.checkedout() async for _ in stream_archive(resources, user)}

    assert counts == {0}


async def test_sixth_export_in_an_hour_returns_429(client):
    for _ in range(5):
        await download_archive(client)

    assert get_error(await client.get("/me/export")) == (429, "rate_limited")
