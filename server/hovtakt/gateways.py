from dataclasses import dataclass

from hovtakt.clock import Clock
from hovtakt.identities.providers import AppleGateway, GoogleGateway
from hovtakt.mail.mailer import Mailer
from hovtakt.notifications.push import PushGateway
from hovtakt.studbook.gateway import StudbookGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """Interfaces to everything outside the process. The entry point picks the implementations."""

    clock: Clock
    mailer: Mailer
    push: PushGateway
    studbook: StudbookGateway
    # None when the provider is not configured.
    apple: AppleGateway | None
    google: GoogleGateway | None
