from hovtakt.errors import RateLimitedError
from hovtakt.realtime.limits import MAX_MESSAGES_PER_SECOND


class MessageRateLimiter:
    """Counts one socket's messages in windows of a second."""

    def __init__(self) -> None:
        self._window_end_s = float("-inf")
        self._message_count = 0

    def count_message(self, monotonic_time_s: float) -> None:
        if monotonic_time_s >= self._window_end_s:
            self._window_end_s = monotonic_time_s + 1
            self._message_count = 0
        self._message_count += 1
        if self._message_count > MAX_MESSAGES_PER_SECOND:
            raise RateLimitedError(
                f"a socket may send at most {MAX_MESSAGES_PER_SECOND} messages a second",
                details={"maxMessagesPerSecond": MAX_MESSAGES_PER_SECOND},
            )
