"""Development entry: `python -m dev` prepares a database with demo data and serves the API."""

import argparse
import asyncio
import os
import shutil
import signal
import sys
from pathlib import Path

import uvicorn
from pydantic import PostgresDsn

from dev.app import API_PORT, create_dev_app, create_dev_settings
from dev.databases import DatabaseUnavailableError, create_temporary_database, prepare_database
from dev.demo.riders import DEMO_EMAIL, DEMO_PASSWORD
from dev.demo.seeding import seed_empty_database
from hovtakt.realtime.limits import MAX_MESSAGE_BYTES

SERVER_DIRECTORY = Path(__file__).parent.parent
API_HOST = os.environ.get("API_HOST", "127.0.0.1")


def serve_api(database_url: PostgresDsn, media_directory: Path) -> None:
    app = create_dev_app(create_dev_settings(database_url, media_directory))
    asyncio.run(seed_empty_database(app.state.resources))
    print(
        f"API: http://{API_HOST}:{API_PORT}\nDemo login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True
    )
    uvicorn.run(
        app,
        host=API_HOST,
        port=API_PORT,
        log_level="warning",
        timeout_graceful_shutdown=2,
        ws_max_size=MAX_MESSAGE_BYTES,
    )


def serve_ephemeral_api() -> None:
    media_directory = SERVER_DIRECTORY / f".media-{API_PORT}"
    shutil.rmtree(media_directory, ignore_errors=True)
    try:
        with create_temporary_database(f"hovtakt_ephemeral_{API_PORT}") as database_url:
            serve_api(database_url, media_directory)
    finally:
        shutil.rmtree(media_directory, ignore_errors=True)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "--ephemeral", action="store_true", help="start with fresh demo data and drop it on exit"
    )
    arguments = parser.parse_args()
    # Uvicorn raises SIGTERM again after shutdown, and the default action would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        if arguments.ephemeral:
            serve_ephemeral_api()
        else:
            serve_api(prepare_database("hovtakt_dev"), SERVER_DIRECTORY / ".media")
    except DatabaseUnavailableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
