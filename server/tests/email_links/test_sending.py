from datetime import timedelta

import pytest
from sqlalchemy import select

from hovtakt.auth.tokens import hash_token
from hovtakt.email_links.models import EmailLink
from tests.api_client import get_error
from tests.auth.auth_requests import ACCOUNT_DEFAULTS, request_code, request_link

SIGN_UP_BODY = {"email": "new@example.com", "password": "long enough", **ACCOUNT_DEFAULTS}


@pytest.mark.parametrize(
    ("purpose", "language", "expected_subject"),
    [
        ("signIn", "sv", "Logga in i Hovtakt"),
        ("signIn", "en", "Sign in to Hovtakt"),
        ("verification", "en", "Confirm your address in Hovtakt"),
        ("passwordReset", "sv", "Välj ett nytt lösenord i Hovtakt"),
        ("passwordReset", "en", "Choose a new password in Hovtakt"),
    ],
)
async def test_mail_follows_purpose_and_language(
    anonymous_client, gateways, purpose, language, expected_subject
):
    await request_link(anonymous_client, purpose=purpose, language=language)

    assert gateways.mailer.mails[0].subject == expected_subject


async def test_link_uses_the_public_url_and_not_the_host_header(
    anonymous_client, gateways, settings
):
    settings.public_url = "https://api.hovtakt.example/"

    code = await request_code(anonymous_client, gateways)

    expected_link = f'href="https://api.hovtakt.example/open/email-link?code={code}"'
    assert expected_link in gateways.mailer.mails[0].html


async def test_code_is_stored_hashed(anonymous_client, db_session, gateways):
    code = await request_code(anonymous_client, gateways)

    assert await db_session.scalar(select(EmailLink.code_hash)) == hash_token(code)


async def test_request_does_the_same_work_with_and_without_an_account(
    anonymous_client, sql_statements, user
):
    results = []
    for email in (user.email, "nobody@example.com"):
        sql_statements.clear()
        response = await request_link(anonymous_client, email=email)
        results.append((response.status_code, list(sql_statements)))

    assert results[0] == results[1]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 204)])
async def test_address_gets_five_links_in_15_minutes(
    anonymous_client, clock, elapsed_minutes, expected_status
):
    for _ in range(5):
        (await request_link(anonymous_client)).raise_for_status()
    clock.now += timedelta(minutes=elapsed_minutes)

    response = await request_link(anonymous_client, email=" RIDER@example.com")

    assert response.status_code == expected_status


async def test_sign_ups_and_links_share_a_limit_per_ip(anonymous_client, settings):
    settings.max_mails_per_ip = 1
    await request_link(anonymous_client)

    response = await anonymous_client.post("/auth/sign-up", json=SIGN_UP_BODY)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    "email", ["a@example.com\r\nBcc: b@example.com", "=?utf-8?q?b=40example.org?=@example.com"]
)
async def test_address_with_header_syntax_returns_422(anonymous_client, email):
    response = await request_link(anonymous_client, email=email)

    assert get_error(response) == (422, "validation_failed")


async def test_failed_delivery_returns_503(anonymous_client, gateways):
    gateways.mailer.is_available = False

    assert get_error(await request_link(anonymous_client)) == (503, "mail_unavailable")


async def test_sign_up_sends_a_verification_link(anonymous_client, gateways):
    await anonymous_client.post("/auth/sign-up", json=SIGN_UP_BODY)

    assert [(mail.recipient, mail.subject) for mail in gateways.mailer.mails] == [
        ("new@example.com", "Bekräfta din adress i Hovtakt")
    ]


async def test_sign_up_succeeds_when_delivery_fails(anonymous_client, gateways):
    gateways.mailer.is_available = False

    response = await anonymous_client.post("/auth/sign-up", json=SIGN_UP_BODY)

    assert response.status_code == 201
