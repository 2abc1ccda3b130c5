from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from hovtakt.database import Base


class LinkPurpose(StrEnum):
    SIGN_IN = "signIn"
    VERIFICATION = "verification"
    PASSWORD_RESET = "passwordReset"


class EmailLink(Base):
    """Proves control of `email`. It names no account, so it cannot follow a change of address."""

    __tablename__ = "email_links"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[LinkPurpose]
    expires_at: Mapped[datetime]
