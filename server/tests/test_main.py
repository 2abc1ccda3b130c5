import os
import secrets

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from hovtakt.main import create_production_app
from tests.api_client import create_api_client
from tests.certificates import encode_private_key

APPLE_ENVIRONMENT = {
    "APPLE_CLIENT_ID": "se.hovtakt.app",
    "APPLE_TEAM_ID": "TEAM1",
    "APPLE_KEY_ID": "TEAMKEY1",
    "APPLE_PRIVATE_KEY": encode_private_key(ec.generate_private_key(ec.SECP256R1())),
}


@pytest.fixture
def create_app(database_url, monkeypatch, tmp_path):
    """`create_app(**overrides)` runs the production entry in a minimal valid environment."""
    environment = {
        "DATABASE_URL": str(database_url),
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path),
        "PUBLIC_URL": "https://api.hovtakt.example",
        "MAIL_SENDER": "hej@example.com",
        "SMTP_HOST": "smtp.hovtakt.example",
    }

    def run_entry(**overrides):
        with monkeypatch.context() as patch:
            patch.setattr(os, "environ", environment | overrides)
            return create_production_app()

    return run_entry


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"SECRET_KEY": "short"}, "at least 32"),
        ({"SECRET_KEY": "ab" * 32}, "SECRET_KEY must be random"),
        ({"SECRET_KEY": "development-secret-key-not-for-production"}, "SECRET_KEY must be random"),
        ({"PUBLIC_URL": "http://api.hovtakt.example"}, "PUBLIC_URL must be https"),
        ({"SMTP_HOST": ""}, "smtp_host\n  Field required"),
        ({"SMTP_USERNAME": "hovtakt"}, "missing SMTP_PASSWORD"),
        (APPLE_ENVIRONMENT | {"APPLE_KEY_ID": ""}, "missing APPLE_KEY_ID"),
        (APPLE_ENVIRONMENT | {"APPLE_PRIVATE_KEY": "key.p8"}, "APPLE_PRIVATE_KEY must be"),
    ],
)
def test_invalid_setting_is_refused(create_app, overrides, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        create_app(**overrides)


def test_error_does_not_quote_a_secret(create_app):
    with pytest.raises(ValueError, match="missing SMTP_USERNAME") as error:
        create_app(SMTP_PASSWORD="smtp-1")

    assert "smtp-1" not in str(error.value)


@pytest.mark.parametrize(
    ("overrides", "expected_providers"),
    [
        ({"GOOGLE_CLIENT_ID": ""}, []),
        ({"GOOGLE_CLIENT_ID": "web-client"}, ["google"]),
        (APPLE_ENVIRONMENT, ["apple"]),
    ],
)
async def test_providers_follow_the_settings(create_app, overrides, expected_providers):
    response = await create_api_client(create_app(**overrides)).get("/auth/providers")

    assert response.json() == {"providers": expected_providers}


@pytest.mark.parametrize(("port", "expected_value"), [("465", True), ("587", False)])
def test_only_port_465_has_implicit_tls(create_app, port, expected_value):
    mailer = create_app(SMTP_PORT=port).state.resources.gateways.mailer

    assert mailer.has_implicit_tls is expected_value
