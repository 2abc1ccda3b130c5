import subprocess
import sys

import pytest

from tests.operations.production import (
    build_environment,
    create_database_user,
    run_production_server,
    sign_in,
)
from tests.workers import SERVER_DIRECTORY


@pytest.fixture
def install_directory(tmp_path):
    """Holds the installed wheel. `python -m` searches its working directory before the checkout."""
    subprocess.run(
        ["poetry", "-C", SERVER_DIRECTORY, "build", "--format=wheel", f"--output={tmp_path}"],
        check=True,
    )
    [wheel_path] = tmp_path.glob("*.whl")
    options = ["--no-deps", "--no-index", f"--target={tmp_path / 'packages'}"]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, wheel_path], check=True)
    return tmp_path / "packages"


@pytest.fixture
def migrated_environment(empty_database_url, install_directory, tmp_path):
    environment = build_environment(empty_database_url, tmp_path)
    command = [sys.executable, "-m", "hovtakt.migrations"]
    subprocess.run(command, cwd=install_directory, env=environment, check=True)
    return environment


async def test_installed_wheel_migrates_and_serves(migrated_environment, install_directory):
    user = await create_database_user(migrated_environment["DATABASE_URL"])

    async with run_production_server(
        migrated_environment, worker_count=2, cwd=install_directory
    ) as client:
        await sign_in(client, user)

        assert (await client.get("/me")).json()["displayName"] == "Karin Berg"


def test_invalid_setting_ends_the_command_with_one_line(database_url, tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "hovtakt"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_url, tmp_path) | {"SMTP_HOST": ""},
        capture_output=True,
        text=True,
    )

    assert (result.returncode, result.stderr) == (1, "SMTP_HOST: Field required\n")
