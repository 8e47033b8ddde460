"""Create purchases, and add operator grants to entitlements."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.add_column("entitlements", sa.Column("granted_until", TIMESTAMP))
    op.create_table(
        "purchases",
        sa.Column("account_id", sa.Uuid, sa.ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("store", sa.Text, primary_key=True),
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("plan", sa.Text, nullable=False),
        sa.Column("trial_ends_at", TIMESTAMP),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("store", "id"),
    )


def downgrade() -> None:
    op.drop_table("purchases")
    op.drop_column("entitlements", "granted_until")
