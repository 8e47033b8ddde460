from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from maksab.database import Base


class Account(Base):
    """Every table that holds an account's data references this one with ON DELETE CASCADE."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # The highest revision among the account's records.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Includes tombstones.
    record_count: Mapped[int] = mapped_column(server_default="0")
