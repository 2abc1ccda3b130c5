import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl, PostgresDsn, SecretStr

from dev.fake_push_gateway import FakePushGateway
from dev.fake_studbook import FakeStudbookGateway
from hovtakt.app import create_app
from hovtakt.clock import Clock, SystemClock
from hovtakt.gateways import Gateways
from hovtakt.settings import Settings

API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_settings(database_url: PostgresDsn, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}")),
        secret_key=SecretStr("development-secret-key-not-for-production"),
    )


def create_fake_gateways(clock: Clock) -> Gateways:
    """Build the stand-ins that development and tests share."""
    return Gateways(
        clock=clock,
        push=FakePushGateway(),
        studbook=FakeStudbookGateway(),
    )


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_fake_gateways(SystemClock()))
    # Only the browser preview is subject to CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
