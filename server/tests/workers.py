"""Runs the whole server, jobs included, in separate processes that share a test database."""

import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from datetime import datetime
from pathlib import Path

import httpx
import uvicorn

from dev.app import create_dev_settings, create_fake_gateways
from dev.fake_clock import FakeClock
from hovtakt.app import create_app

WORKER_COUNT = 2
START_TIMEOUT_S = 120
SERVER_DIRECTORY = Path(__file__).parent.parent


def open_server_socket():
    """Return a listening socket on a free port, and its URL."""
    server_socket = socket.create_server(("127.0.0.1", 0))
    return server_socket, f"http://127.0.0.1:{server_socket.getsockname()[1]}"


@contextmanager
def run_workers(settings, *, now):
    """Yield the URLs of two workers whose clocks are fixed at `now`."""
    with ExitStack() as stack:
        urls = [stack.enter_context(_run_worker(settings, now)) for _ in range(WORKER_COUNT)]
        for url in urls:
            # The request waits in the socket's backlog until the worker has started.
            httpx.get(f"{url}/health", timeout=START_TIMEOUT_S, trust_env=False).raise_for_status()
        yield urls


@contextmanager
def _run_worker(settings, now):
    server_socket, url = open_server_socket()
    with server_socket:
        descriptor = server_socket.fileno()
        arguments = [descriptor, settings.database_url, settings.media_directory, now]
        process = subprocess.Popen(
            [sys.executable, "-m", "tests.workers", *map(str, arguments)],
            cwd=SERVER_DIRECTORY,
            pass_fds=[descriptor],
        )
    with process:
        try:
            yield url
        finally:
            process.terminate()


def _serve_app(descriptor, database_url, media_directory, now):
    gateways = create_fake_gateways(FakeClock(datetime.fromisoformat(now)))
    app = create_app(create_dev_settings(database_url, media_directory), gateways)
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
    uvicorn.Server(config).run([socket.socket(fileno=int(descriptor))])


if __name__ == "__main__":
    _serve_app(*sys.argv[1:])
