import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maksab.database import Base


class UsageRow(Base):
    __tablename__ = "usage"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    question_count: Mapped[int] = mapped_column(server_default="0")
    scan_count: Mapped[int] = mapped_column(server_default="0")
