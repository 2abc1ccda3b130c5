import asyncio
import json
from dataclasses import replace

import pytest
from pydantic import HttpUrl

from hovtakt.studbook.gateway import HttpStudbookGateway
from tests.api_client import get_error

HORSE_REPLY = {"registryId": "IS2015187654", "name": "Fálki frá Litla-Hvammi", "sireDam": "Ugla"}


class LocalStudbook:
    """An HTTP server on the loopback interface that sends one configurable reply."""

    def __init__(self):
        self.status = 200
        self.body = json.dumps(HORSE_REPLY)
        self.is_stalled = False
        self.request_lines = []
        self.request_received = asyncio.Event()

    async def handle_connection(self, reader, writer):
        request = await reader.readuntil(b"\r\n\r\n")
        self.request_lines.append(request.decode().splitlines()[0])
        self.request_received.set()
        writer.write(f"HTTP/1.1 {self.status} \r\nConnection: close\r\n\r\n{self.body}".encode())
        if self.is_stalled:
            await reader.read()
        writer.close()


@pytest.fixture
def studbook():
    return LocalStudbook()


@pytest.fixture
async def studbook_server(studbook):
    async with await asyncio.start_server(studbook.handle_connection, "127.0.0.1", 0) as server:
        yield server


@pytest.fixture
def gateway_options():
    return {}


@pytest.fixture
def gateways(gateways, studbook_server, gateway_options):
    host, port = studbook_server.sockets[0].getsockname()
    options = {"base_url": HttpUrl(f"http://{host}:{port}/v1")} | gateway_options
    return replace(gateways, studbook=HttpStudbookGateway(**options))


async def import_horse(client, registry_id="IS2015187654"):
    return await client.post("/horses/import", json={"registryId": registry_id})


async def test_found_horse_is_returned(client):
    horse = (await import_horse(client)).json()

    assert (horse["name"], horse["sireDam"]) == ("Fálki frá Litla-Hvammi", "Ugla")


async def test_lookup_uses_the_normalized_id(client, studbook):
    await import_horse(client, "is 2015.1.87-654")

    assert studbook.request_lines == ["GET /v1/horses/IS2015187654 HTTP/1.1"]


async def test_invalid_id_is_not_looked_up(client, studbook):
    response = await import_horse(client, "Fálki")

    assert (response.status_code, studbook.request_lines) == (422, [])


async def test_unknown_horse_returns_404(client, studbook):
    studbook.status = 404

    assert get_error(await import_horse(client)) == (404, "not_found")


async def test_studbook_error_returns_503(client, studbook):
    studbook.status = 500

    assert get_error(await import_horse(client)) == (503, "studbook_unavailable")


@pytest.mark.parametrize(
    "body", ["<html>", "{}", json.dumps(HORSE_REPLY | {"registryId": "IS2015187655"})]
)
async def test_malformed_reply_returns_503(client, studbook, body):
    studbook.body = body

    assert get_error(await import_horse(client)) == (503, "studbook_unavailable")


@pytest.mark.parametrize("gateway_options", [{"timeout_s": 0.2}])
async def test_slow_reply_returns_503(client, studbook):
    studbook.is_stalled = True

    assert get_error(await import_horse(client)) == (503, "studbook_unavailable")


async def test_unreachable_studbook_returns_503(client, studbook_server):
    studbook_server.close()

    assert get_error(await import_horse(client)) == (503, "studbook_unavailable")


@pytest.mark.parametrize("gateway_options", [{"base_url": None}])
async def test_unset_address_has_its_own_error_code(client):
    assert get_error(await import_horse(client)) == (503, "studbook_not_configured")


async def test_lookup_holds_no_database_connection(client, engine, studbook):
    lookup = asyncio.create_task(import_horse(client))
    await studbook.request_received.wait()

    connection_count = engine.pool.checkedout()

    await lookup
    assert connection_count == 0
