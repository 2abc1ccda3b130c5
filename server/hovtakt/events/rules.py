from datetime import datetime, timedelta

# An event has no end time. It stays listed and open for sign-up for this long after its start.
ASSUMED_DURATION = timedelta(hours=6)


def is_event_past(start_at: datetime, now: datetime) -> bool:
    return start_at < now - ASSUMED_DURATION
