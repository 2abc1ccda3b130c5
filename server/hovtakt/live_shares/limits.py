from datetime import timedelta

MAX_VIEWER_COUNT = 30
# Counted from the last message of the rider's phone.
RETENTION_PERIOD = timedelta(hours=12)
# An open Live view sends `watching` every 10 s.
WATCHING_TIMEOUT = timedelta(seconds=25)

RIDING_ALERT_DELAY = timedelta(minutes=5)
PAUSED_ALERT_DELAY = timedelta(minutes=20)


def get_alert_delay(*, is_paused: bool) -> timedelta:
    """Return how long a standstill, or a lack of positions, lasts before viewers are alerted."""
    return PAUSED_ALERT_DELAY if is_paused else RIDING_ALERT_DELAY
