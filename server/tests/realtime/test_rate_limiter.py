import pytest

from hovtakt.errors import RateLimitedError
from hovtakt.realtime.rate_limiter import MessageRateLimiter


def test_each_second_allows_10_messages():
    rate_limiter = MessageRateLimiter()
    for monotonic_time_s in [0.0] * 10 + [1.0] * 10:
        rate_limiter.count_message(monotonic_time_s)

    with pytest.raises(RateLimitedError, match="at most 10 messages a second"):
        rate_limiter.count_message(1.9)
