from dataclasses import dataclass

from hovtakt.clock import Clock
from hovtakt.notifications.push import PushGateway
from hovtakt.studbook.gateway import StudbookGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """Interfaces to everything outside the process. The entry point picks the implementations."""

    clock: Clock
    push: PushGateway
    studbook: StudbookGateway
