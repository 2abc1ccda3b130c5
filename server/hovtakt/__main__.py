"""`python -m hovtakt` serves the production application."""

import argparse
import os
import sys

import uvicorn
from pydantic import ValidationError

from hovtakt.logs.config import LOG_CONFIG
from hovtakt.realtime.limits import MAX_MESSAGE_BYTES
from hovtakt.settings import ProductionSettings

# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_S = 130
SHUTDOWN_TIMEOUT_S = 20
# The default of 5 s kills a worker that is only slow to start on a busy host.
WORKER_HEALTHCHECK_TIMEOUT_S = 60
# glibc returns larger blocks to the system when they are freed. Its default threshold grows until
# a worker keeps the memory of decoded photos.
MMAP_THRESHOLD_BYTES = 1024 * 1024


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m hovtakt", formatter_class=argparse.ArgumentDefaultsHelpFormatter
    )
    parser.add_argument("--host", default="127.0.0.1", help="address to listen on")
    parser.add_argument("--port", type=int, default=8000, help="port to listen on")
    parser.add_argument("--workers", type=int, default=2, help="number of worker processes")
    return parser.parse_args()


def validate_settings() -> None:
    """Exit with one line per invalid setting, before any worker starts."""
    try:
        ProductionSettings()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in violation["loc"]), violation["msg"]])
            for violation in error.errors()
        ]
        sys.exit("\n".join(lines))


def main() -> None:
    arguments = parse_arguments()
    validate_settings()
    # glibc reads this at process start, so it has no effect with --workers 1.
    os.environ.setdefault("MALLOC_MMAP_THRESHOLD_", str(MMAP_THRESHOLD_BYTES))
    uvicorn.run(
        "hovtakt.main:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        proxy_headers=True,
        server_header=False,
        # Uvicorn's access log has query strings, which hold codes, signatures and coordinates.
        access_log=False,
        log_config=LOG_CONFIG,
        ws_max_size=MAX_MESSAGE_BYTES,
        # Messages are too small to justify a compression context per socket.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_S,
    )


if __name__ == "__main__":
    main()
