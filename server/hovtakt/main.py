"""Builds the production application, which `python -m hovtakt` serves."""

import gc

import jwt
from fastapi import FastAPI

from hovtakt.app import create_app
from hovtakt.clock import SystemClock
from hovtakt.gateways import Gateways
from hovtakt.identities.apple import APPLE_ISSUER, CLIENT_SECRET_ALGORITHM, HttpAppleGateway
from hovtakt.identities.google import GOOGLE_CERTIFICATES_URL, HttpGoogleGateway
from hovtakt.mail.mailer import SmtpMailer
from hovtakt.notifications.push import SocketPushGateway
from hovtakt.settings import ProductionSettings
from hovtakt.studbook.gateway import HttpStudbookGateway

IMPLICIT_TLS_PORT = 465


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    gateways = Gateways(
        clock=SystemClock(),
        mailer=_create_mailer(settings),
        push=SocketPushGateway(),
        studbook=HttpStudbookGateway(settings.studbook_url),
        apple=_create_apple_gateway(settings),
        google=_create_google_gateway(settings),
    )
    # Imported objects live as long as the worker, and scanning them stalls every full collection.
    gc.freeze()
    return create_app(settings, gateways)


def _create_mailer(settings: ProductionSettings) -> SmtpMailer:
    return SmtpMailer(
        sender=settings.mail_sender,
        host=settings.smtp_host,
        port=settings.smtp_port,
        has_implicit_tls=settings.smtp_port == IMPLICIT_TLS_PORT,
        username=settings.smtp_username,
        password=settings.smtp_password,
    )


def _create_apple_gateway(settings: ProductionSettings) -> HttpAppleGateway | None:
    if settings.apple_private_key is None:
        return None
    try:
        key = jwt.Key.load(settings.apple_private_key.get_secret_value(), CLIENT_SECRET_ALGORITHM)
    except jwt.InvalidKeyError as error:
        raise ValueError("APPLE_PRIVATE_KEY must be the PEM text of a .p8 file") from error
    return HttpAppleGateway(
        client_id=settings.apple_client_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=key,
        base_url=APPLE_ISSUER,
    )


def _create_google_gateway(settings: ProductionSettings) -> HttpGoogleGateway | None:
    if settings.google_client_id is None:
        return None
    return HttpGoogleGateway(
        client_id=settings.google_client_id, certificates_url=GOOGLE_CERTIFICATES_URL
    )
