"""Runs the scripts that docs/operations.md gives."""

import os
import re
import subprocess
import time

import pytest

from tests.factories.media import upload_photo
from tests.factories.sessions import save_ride
from tests.operations.production import build_environment, run_production_server, sign_in
from tests.workers import SERVER_DIRECTORY

MANUAL_PATH = SERVER_DIRECTORY.parent / "docs" / "operations.md"
DAY_S = 86_400


@pytest.fixture
def backup_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("backups")


def run_documented_script(heading, environment):
    pattern = rf"^### {heading}\n.*?^```sh\n(.*?)^```"
    script = re.search(pattern, MANUAL_PATH.read_text(), re.DOTALL | re.MULTILINE)[1]
    subprocess.run(["sh", "-c", script], env=environment, check=True)


def create_backup(settings, backup_directory):
    environment = build_environment(settings.database_url, settings.media_directory)
    run_documented_script("Back up", environment | {"BACKUP_DIRECTORY": backup_directory})


async def read_ride(client, ride):
    """Return the ride, its track and the bytes of its photo."""
    detail = (await client.get(f"/sessions/{ride['id']}")).json()
    track = (await client.get(f"/sessions/{ride['id']}/track")).raise_for_status().json()
    [photo] = detail.pop("photos")
    return detail, track, (await client.get(photo["url"])).raise_for_status().content


async def test_restored_backup_serves_the_same_ride_and_photo(
    client, settings, backup_directory, empty_database_url, tmp_path, horse, user
):
    ride = await save_ride(client, horse, photoIds=[(await upload_photo(client))["id"]])
    create_backup(settings, backup_directory)
    [backup_path] = backup_directory.iterdir()

    environment = build_environment(empty_database_url, tmp_path / "restored")
    run_documented_script("Restore", environment | {"BACKUP_PATH": backup_path})

    async with run_production_server(environment) as restored_client:
        await sign_in(restored_client, user)
        assert await read_ride(restored_client, ride) == await read_ride(client, ride)


def test_backup_deletes_those_that_are_21_days_old(settings, backup_directory):
    settings.media_directory.mkdir()
    for age_days in (20, 21):
        path = backup_directory / f"hovtakt-age-{age_days}"
        path.mkdir()
        os.utime(path, (0, time.time() - age_days * DAY_S - 60))

    create_backup(settings, backup_directory)

    assert [path.name for path in backup_directory.glob("*-age-*")] == ["hovtakt-age-20"]
