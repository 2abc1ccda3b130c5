from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # An HMAC of the limit's name and the subject, so that the table holds no e-mail address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
