from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.auth.sessions import AccountDeletedError
from maksab.billing.models import EntitlementRow
from maksab.billing.schemas import Entitlement
from maksab.schemas import format_timestamp


def read_entitlement(session: Session, account_id: UUID, now: datetime) -> Entitlement:
    """Return the account's entitlement at `now`, from its purchase while that runs and otherwise from its grant."""
    row = session.get(EntitlementRow, account_id) or EntitlementRow()
    has_active_purchase = row.expires_at is not None and row.expires_at > now
    last_end = max(filter(None, (row.expires_at, row.granted_until)), default=None)
    # The store bills again when a purchase's period ends, so a longer grant must not hide that date.
    expires_at = row.expires_at if has_active_purchase else last_end
    is_active = expires_at is not None and expires_at > now
    return Entitlement(
        tier="pro" if is_active else "free",
        plan=row.plan if has_active_purchase else None,
        trial_ends_at=format_timestamp(row.trial_ends_at) if row.trial_ends_at else None,
        expires_at=format_timestamp(expires_at) if expires_at else None,
    )


def is_entitled(session: Session, account_id: UUID, now: datetime) -> bool:
    return read_entitlement(session, account_id, now).tier == "pro"


def lock_entitlement(session: Session, account_id: UUID) -> EntitlementRow:
    """Return the account's row, creating it if necessary. Other writers wait until the transaction ends."""
    # The key-share lock keeps a concurrent account deletion from failing the foreign key.
    account_query = select(Account.id).where(Account.id == account_id).with_for_update(read=True, key_share=True)
    if session.scalar(account_query) is None:
        raise AccountDeletedError
    session.execute(insert(EntitlementRow).values(account_id=account_id).on_conflict_do_nothing())
    return session.get_one(EntitlementRow, account_id, with_for_update=True)
