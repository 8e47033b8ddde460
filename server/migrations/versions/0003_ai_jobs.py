"""Create AI jobs, and count attempts beside usage."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.add_column("usage", sa.Column("question_attempt_count", sa.Integer, nullable=False, server_default="0"))
    op.add_column("usage", sa.Column("scan_attempt_count", sa.Integer, nullable=False, server_default="0"))
    op.create_table(
        "ai_jobs",
        sa.Column("account_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("kind", sa.Text, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("usage_date", sa.Date, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("result", JSONB),
        sa.Column("failure_code", sa.Text),
        sa.Column("doc_type", sa.Text),
        sa.Column("image", sa.LargeBinary),
        sa.Column("run_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("last_activity_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ai_jobs")
    op.drop_column("usage", "scan_attempt_count")
    op.drop_column("usage", "question_attempt_count")
