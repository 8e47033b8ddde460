from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maksab.database import Base


class DeviceSession(Base):
    """One sign-in. A token is valid only while its row exists."""

    __tablename__ = "sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class CodeState(Base):
    """The current one-time code and the throttling state of one address, whether or not it has an account."""

    __tablename__ = "sign_in_codes"

    email_digest: Mapped[bytes] = mapped_column(primary_key=True)
    # Null once the code is used or its attempts are spent.
    code_digest: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    send_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)), server_default="{}")
    # Wrong codes since the last correct one. A new code does not reset it.
    failure_count: Mapped[int] = mapped_column(server_default="0")
    blocked_until: Mapped[datetime | None]
