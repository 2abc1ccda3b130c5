"""Production entry: `uvicorn --factory hovtakt.main:create_production_app`."""

from fastapi import FastAPI

from hovtakt.app import create_app
from hovtakt.clock import SystemClock
from hovtakt.gateways import Gateways
from hovtakt.notifications.push import SocketPushGateway
from hovtakt.settings import Settings
from hovtakt.studbook.gateway import HttpStudbookGateway


def create_production_app() -> FastAPI:
    settings = Settings()
    gateways = Gateways(
        clock=SystemClock(),
        push=SocketPushGateway(),
        studbook=HttpStudbookGateway(settings.studbook_url),
    )
    return create_app(settings, gateways)
