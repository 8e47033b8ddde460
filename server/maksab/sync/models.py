from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from maksab.database import Base


class Record(Base):
    __tablename__ = "records"
    # Every revision is above 0. The predicate keeps this index from lookups by key, for which the planner would choose
    # it for an account that is missing from the statistics, and then scan the whole account once per key.
    __table_args__ = (Index(None, "account_id", "revision", unique=True, postgresql_where="revision > 0"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    type: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    device_id: Mapped[str]
    is_deleted: Mapped[bool]
    # The size of the record as compact JSON. It bounds a response before any payload is read.
    byte_count: Mapped[int]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)


class SyncGeneration(Base):
    """One row, whose id is part of every cursor and is replaced after a database restore."""

    __tablename__ = "sync_generation"

    id: Mapped[UUID] = mapped_column(primary_key=True)
