import os
from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl, PostgresDsn, SecretStr

from dev.demo.live_rider import live_rider_router
from dev.fake_identity_providers import FakeAppleGateway, FakeGoogleGateway
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.fake_studbook import FakeStudbookGateway
from hovtakt.app import create_app
from hovtakt.clock import Clock, SystemClock
from hovtakt.gateways import Gateways
from hovtakt.mail.mailer import Mail
from hovtakt.settings import Settings

API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_settings(database_url: PostgresDsn, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}")),
        secret_key=SecretStr("development-secret-key-not-for-production"),
        # The end-to-end tests create all their accounts from one address.
        max_mails_per_ip=100_000,
    )


def create_fake_gateways(clock: Clock) -> Gateways:
    """Build the stand-ins that development and tests share."""
    return Gateways(
        clock=clock,
        mailer=FakeMailer(),
        push=FakePushGateway(),
        studbook=FakeStudbookGateway(),
        apple=FakeAppleGateway(),
        google=FakeGoogleGateway(),
    )


async def list_sent_mails(request: Request) -> list[Mail]:
    """Serve the fake mailer's content to the preview and the end-to-end tests."""
    return list(request.app.state.resources.gateways.mailer.mails)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_fake_gateways(SystemClock()))
    app.include_router(live_rider_router)
    app.add_api_route("/dev/mails", list_sent_mails)
    # Only the browser preview is subject to CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
