import asyncio
import ssl
from contextlib import AsyncExitStack
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from hovtakt.mail.mailer import Mail, MailUnavailableError, SmtpMailer
from tests.certificates import create_certificate, encode_private_key, generate_rsa_key

MAIL = Mail(
    recipient="rider@example.com", subject="Välj lösenord", text="Öppna", html="<p>Öppna</p>"
)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"hovtakt", b"smtp-1"), handled=False)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    key = generate_rsa_key()
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    path.write_text(encode_private_key(key) + create_certificate(key))
    return path


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def create_mailer(certificate_path, handler):
    """`await create_mailer(tls_mode)` starts a local SMTP server and returns a mailer for it."""
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    server_context.load_cert_chain(certificate_path)

    async def start_server(tls_mode="starttls"):
        def create_protocol():
            return SMTP(
                handler,
                hostname="localhost",
                tls_context=server_context if tls_mode == "starttls" else None,
                authenticator=authenticate_client,
                auth_require_tls=False,
            )

        server = await asyncio.get_running_loop().create_server(
            create_protocol, "127.0.0.1", 0, ssl=server_context if tls_mode == "implicit" else None
        )
        await stack.enter_async_context(server)
        return SmtpMailer(
            sender="hej@example.com",
            host="127.0.0.1",
            port=server.sockets[0].getsockname()[1],
            has_implicit_tls=tls_mode == "implicit",
            username="hovtakt",
            password=SecretStr("smtp-1"),
            tls_context=ssl.create_default_context(cafile=certificate_path),
        )

    async with AsyncExitStack() as stack:
        yield start_server


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_mail_is_delivered_over_tls(create_mailer, handler, tls_mode):
    mailer = await create_mailer(tls_mode)

    await mailer.send_mail(MAIL)

    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.rcpt_tos == ["rider@example.com"]
    assert (message["From"], message["Subject"]) == ("Hovtakt <hej@example.com>", "Välj lösenord")
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


async def test_international_domain_is_sent_as_punycode(create_mailer, handler):
    mailer = await create_mailer()

    await mailer.send_mail(replace(MAIL, recipient="elin@häst.example.com"))

    assert handler.envelopes[0].rcpt_tos == ["elin@xn--hst-qla.example.com"]


async def test_server_without_tls_is_refused(create_mailer):
    mailer = await create_mailer(tls_mode=None)

    with pytest.raises(MailUnavailableError):
        await mailer.send_mail(MAIL)


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_untrusted_certificate_is_refused(create_mailer, tls_mode):
    mailer = replace(await create_mailer(tls_mode), tls_context=None)

    with pytest.raises(MailUnavailableError):
        await mailer.send_mail(MAIL)


async def test_rejected_password_is_reported_as_unavailable(create_mailer):
    mailer = replace(await create_mailer(), password=SecretStr("smtp-2"))

    with pytest.raises(MailUnavailableError):
        await mailer.send_mail(MAIL)
