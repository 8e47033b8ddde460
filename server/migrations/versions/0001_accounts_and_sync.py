"""Create accounts, sessions, sign-in codes, records, entitlements and usage."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def build_account_id_column() -> sa.Column[UUID]:
    return sa.Column("account_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("record_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "sessions",
        build_account_id_column(),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("last_used_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_digest", sa.LargeBinary, primary_key=True),
        sa.Column("code_digest", sa.LargeBinary),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("send_times", sa.ARRAY(TIMESTAMP), nullable=False, server_default="{}"),
        sa.Column("failure_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("blocked_until", TIMESTAMP),
    )
    op.create_table(
        "records",
        build_account_id_column(),
        sa.Column("type", sa.Text(collation="C"), primary_key=True),
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("device_id", sa.Text, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("byte_count", sa.Integer, nullable=False),
        sa.Column("payload", JSONB, nullable=False),
    )
    op.create_index(
        "ix_records_account_id_revision",
        "records",
        ["account_id", "revision"],
        unique=True,
        postgresql_where="revision > 0",
    )
    op.create_table("sync_generation", sa.Column("id", sa.Uuid, primary_key=True))
    op.execute("INSERT INTO sync_generation (id) VALUES (gen_random_uuid())")
    op.create_table(
        "entitlements",
        build_account_id_column(),
        sa.Column("plan", sa.Text),
        sa.Column("trial_ends_at", TIMESTAMP),
        sa.Column("expires_at", TIMESTAMP),
    )
    op.create_table(
        "usage",
        build_account_id_column(),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("question_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("scan_count", sa.Integer, nullable=False, server_default="0"),
    )


def downgrade() -> None:
    for table_name in ("usage", "entitlements", "sync_generation", "records", "sign_in_codes", "sessions", "accounts"):
        op.drop_table(table_name)
