"""Stops and starts a PostgreSQL cluster that the test creates in a temporary directory."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from hovtakt.migrations.runner import upgrade_database
from tests.api_client import get_error
from tests.operations.production import (
    build_environment,
    create_database_user,
    find_free_port,
    run_production_server,
    sign_in,
    wait_until_ready,
)

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else os.geteuid()


class Cluster:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://hovtakt@127.0.0.1:{self.port}/postgres"
        shutil.chown(data_directory, CLUSTER_USER)
        self.run_pg_ctl("initdb", "-o", "--username=hovtakt --auth=trust -E UTF8 --no-locale -N")

    def start(self):
        self.run_pg_ctl("start", "--log=server.log", "-o", f"-h 127.0.0.1 -p {self.port} -k ''")

    def stop(self):
        self.run_pg_ctl("stop")

    def restart(self, mode):
        self.run_pg_ctl("restart", "--log=server.log", f"--mode={mode}")

    def run_pg_ctl(self, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(binary_directory, "pg_ctl"), "-D", self.data_directory, *arguments]
        subprocess.run(command, cwd=self.data_directory, user=CLUSTER_USER, check=True)


@pytest.fixture(scope="module")
def cluster():
    # Another user cannot enter pytest's temporary directories.
    with TemporaryDirectory() as data_directory:
        cluster = Cluster(data_directory)
        cluster.start()
        try:
            upgrade_database(cluster.url)
            yield cluster
        finally:
            cluster.stop()


@pytest.fixture(scope="module")
async def server_client(cluster, tmp_path_factory):
    environment = build_environment(cluster.url, tmp_path_factory.mktemp("media"))
    async with run_production_server(environment) as client:
        yield client


@pytest.fixture
async def outage(cluster, server_client):
    cluster.stop()
    yield
    cluster.start()
    await wait_until_ready(server_client)


async def test_server_is_not_ready_during_an_outage(server_client, outage):
    assert get_error(await server_client.get("/ready")) == (503, "not_ready")


async def test_server_is_healthy_during_an_outage(server_client, outage):
    assert (await server_client.get("/health")).status_code == 200


@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_request_notifies_a_socket_after_a_restart(cluster, server_client, open_socket, mode):
    rider, follower = [await create_database_user(cluster.url) for _ in range(2)]
    access_token = await sign_in(server_client, rider)
    await sign_in(server_client, follower)

    cluster.restart(mode)
    await wait_until_ready(server_client)

    socket = await open_socket(str(server_client.base_url))
    await socket.exchange_message("authenticate", accessToken=access_token)
    await server_client.put(f"/users/{rider.id}/follow")
    assert (await socket.receive_message())["title"] == "Karin Berg följer dig nu"
