from dataclasses import dataclass
from datetime import datetime


@dataclass
class FakeClock:
    """Stands still until `now` is assigned."""

    now: datetime

    def get_current_time(self) -> datetime:
        return self.now
