from dataclasses import dataclass

from hovtakt.clock import Clock


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """Interfaces to everything outside the process. The entry point picks the implementations."""

    clock: Clock
