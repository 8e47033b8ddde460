from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from maksab.billing.schemas import Plan, Store
from maksab.database import Base


class EntitlementRow(Base):
    """Summarizes an account's purchases and grant, so that a pull reads one row."""

    __tablename__ = "entitlements"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    # `plan` and `expires_at` are those of the purchase that expires last.
    plan: Mapped[Plan | None] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    # Stays set after the trial, as the record that the account has had one.
    trial_ends_at: Mapped[datetime | None]
    granted_until: Mapped[datetime | None]


class PurchaseRow(Base):
    __tablename__ = "purchases"
    # Binds a purchase to one account.
    __table_args__ = (UniqueConstraint("store", "id"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    plan: Mapped[Plan] = mapped_column(Text)
    trial_ends_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
