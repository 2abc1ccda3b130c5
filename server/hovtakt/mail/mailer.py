import logging
from contextlib import suppress
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from ssl import SSLContext
from typing import Protocol

import aiosmtplib
from email_validator import validate_email
from pydantic import SecretStr

from hovtakt.errors import ApiError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 10


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `MailUnavailableError` unless the mail server accepts `mail`."""


@dataclass(frozen=True, kw_only=True)
class SmtpMailer:
    """Requires TLS with a valid certificate: STARTTLS, unless `has_implicit_tls`."""

    sender: str
    host: str
    port: int
    has_implicit_tls: bool
    username: str | None = None
    password: SecretStr | None = None
    tls_context: SSLContext | None = None

    async def send_mail(self, mail: Mail) -> None:
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=self.host,
                port=self.port,
                username=self.username,
                password=self.password.get_secret_value() if self.password else None,
                use_tls=self.has_implicit_tls,
                start_tls=not self.has_implicit_tls,
                tls_context=self.tls_context,
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's own text can hold the recipient's address.
            message = f"delivery to {self.host}:{self.port} failed with {type(error).__name__}"
            logger.warning(message)
            raise MailUnavailableError("the mail server did not accept the message") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = _encode_domain(self.sender)
        message = EmailMessage()
        message["From"] = formataddr(("Hovtakt", sender))
        message["To"] = _encode_domain(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message


async def send_optional_mail(mailer: Mailer, mail: Mail) -> None:
    """Send `mail` for a request that succeeds without it. The mailer logs a failure."""
    with suppress(MailUnavailableError):
        await mailer.send_mail(mail)


def _encode_domain(address: str) -> str:
    """With its domain in Punycode, an address at åsgården.se needs no SMTPUTF8 support."""
    return validate_email(address, check_deliverability=False).ascii_email or address
