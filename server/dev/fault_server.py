"""An API on a temporary database that the app's fault run can kill.

It prints its port, then reads one command a line from stdin until it closes: `kill` ends the
serving process with SIGKILL and starts another, and `expire` outdates every access token.
Each command is answered with one line.
"""

import multiprocessing
import os
import socket
import sys
import time
from ctypes import c_double
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from multiprocessing.process import BaseProcess
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import FastAPI

from dev.app import create_dev_settings, create_fake_gateways
from dev.databases import DatabaseUnavailableError, create_temporary_database
from hovtakt.app import create_app
from hovtakt.auth.tokens import ACCESS_TOKEN_LIFETIME

# Lets the request that was sent with a `kill` command reach its handler.
KILL_DELAY_S = 0.01


@dataclass(frozen=True)
class OffsetClock:
    """`offset_s` is shared memory, so the serving process sees changes at once."""

    offset_s: c_double

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.offset_s.value)


def start_worker(app: FastAPI, listener: socket.socket) -> BaseProcess:
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    worker = multiprocessing.get_context("fork").Process(target=server.run, args=([listener],))
    worker.start()
    return worker


def kill_worker(worker: BaseProcess) -> None:
    worker.kill()
    worker.join()


def serve_commands(app: FastAPI, clock: OffsetClock) -> None:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        worker = start_worker(app, listener)
        try:
            print(listener.getsockname()[1], flush=True)
            for command in map(str.strip, sys.stdin):
                if command == "kill":
                    time.sleep(KILL_DELAY_S)
                    kill_worker(worker)
                    worker = start_worker(app, listener)
                elif command == "expire":
                    clock.offset_s.value += ACCESS_TOKEN_LIFETIME.total_seconds()
                else:
                    raise ValueError(f"command must be kill or expire, got {command!r}")
                print("done", flush=True)
        finally:
            kill_worker(worker)


def main() -> None:
    clock = OffsetClock(multiprocessing.RawValue(c_double, 0))
    try:
        with (
            create_temporary_database(f"hovtakt_faults_{os.getpid()}") as database_url,
            TemporaryDirectory() as media_directory,
        ):
            settings = create_dev_settings(database_url, Path(media_directory))
            serve_commands(create_app(settings, create_fake_gateways(clock)), clock)
    except DatabaseUnavailableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
