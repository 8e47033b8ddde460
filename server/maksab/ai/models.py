import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from maksab.ai.schemas import DocType
from maksab.database import Base

JobKind = Literal["question", "scan"]
JobStatus = Literal["pending", "succeeded", "failed"]
FailureCode = Literal["unreadable_document", "provider_failed", "provider_timeout", "consent_required"]


class UsageRow(Base):
    __tablename__ = "usage"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    question_count: Mapped[int] = mapped_column(server_default="0")
    scan_count: Mapped[int] = mapped_column(server_default="0")
    question_attempt_count: Mapped[int] = mapped_column(server_default="0")
    scan_attempt_count: Mapped[int] = mapped_column(server_default="0")


class AiJob(Base):
    """One question or scan. While it is pending it reserves one unit of the quota of `usage_date`."""

    __tablename__ = "ai_jobs"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[JobKind] = mapped_column(Text, primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[JobStatus] = mapped_column(Text)
    usage_date: Mapped[datetime.date]
    # Past this time the row counts as absent, whatever its status.
    expires_at: Mapped[datetime.datetime] = mapped_column(index=True)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    failure_code: Mapped[FailureCode | None] = mapped_column(Text)

    # The remaining columns apply to scans only.
    doc_type: Mapped[DocType | None] = mapped_column(Text)
    image: Mapped[bytes | None] = mapped_column(deferred=True)
    run_count: Mapped[int] = mapped_column(server_default="0")
    # When the job was last enqueued or started by a worker.
    last_activity_at: Mapped[datetime.datetime]
