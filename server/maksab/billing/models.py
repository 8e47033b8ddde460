from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from maksab.database import Base


class EntitlementRow(Base):
    __tablename__ = "entitlements"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    plan: Mapped[Literal["monthly", "yearly"] | None] = mapped_column(Text)
    trial_ends_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
