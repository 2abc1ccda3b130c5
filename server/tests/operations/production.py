"""Runs the production commands as subprocesses."""

import asyncio
import os
import subprocess
import sys
from contextlib import asynccontextmanager, suppress

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.database import create_database_engine
from tests.factories.users import PASSWORD, create_user
from tests.workers import SERVER_DIRECTORY, START_TIMEOUT_S, open_server_socket

POLL_INTERVAL_S = 0.1


def find_free_port():
    server_socket, _ = open_server_socket()
    with server_socket:
        return server_socket.getsockname()[1]


def build_environment(database_url, media_directory):
    """The tests send no mail, so SMTP_HOST is never contacted."""
    return os.environ | {
        "DATABASE_URL": str(database_url),
        "MEDIA_DIRECTORY": str(media_directory),
        "SECRET_KEY": "0123456789abcdef" * 4,
        "PUBLIC_URL": "https://localhost",
        "SMTP_HOST": "localhost",
        "MAIL_SENDER": "hovtakt@example.com",
    }


async def wait_until_ready(client):
    async with asyncio.timeout(START_TIMEOUT_S):
        while True:
            with suppress(httpx.TransportError):
                if (await client.get("/ready")).is_success:
                    return
            await asyncio.sleep(POLL_INTERVAL_S)


async def create_database_user(database_url):
    """Create a user in a database that the shared fixtures do not manage."""
    engine = create_database_engine(database_url)
    async with AsyncSession(engine, expire_on_commit=False) as db_session:
        user = await create_user(db_session)
    await engine.dispose()
    return user


async def sign_in(client, user):
    """Add the user's token to the headers of `client`, and return it."""
    response = await client.post("/auth/sign-in", json={"email": user.email, "password": PASSWORD})
    access_token = response.raise_for_status().json()["accessToken"]
    client.headers["Authorization"] = f"Bearer {access_token}"
    return access_token


@asynccontextmanager
async def run_production_server(
    environment, *, worker_count=1, cwd=SERVER_DIRECTORY, stdout=subprocess.DEVNULL
):
    """Yield an HTTP client of `python -m hovtakt` once the server is ready."""
    port = find_free_port()
    arguments = ["-m", "hovtakt", f"--port={port}", f"--workers={worker_count}"]
    process = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, cwd=cwd, env=environment, stdout=stdout
    )
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=START_TIMEOUT_S, trust_env=False
        ) as client:
            await wait_until_ready(client)
            yield client
    finally:
        process.terminate()
        await process.wait()
