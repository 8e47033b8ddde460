from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from maksab.billing.models import EntitlementRow
from maksab.billing.schemas import Entitlement
from maksab.schemas import format_timestamp


def read_entitlement(session: Session, account_id: UUID, now: datetime) -> Entitlement:
    row = session.get(EntitlementRow, account_id)
    if row is None or row.expires_at is None or row.expires_at <= now:
        return Entitlement(tier="free", plan=None, trial_ends_at=None, expires_at=None)
    return Entitlement(
        tier="pro",
        plan=row.plan,
        trial_ends_at=format_timestamp(row.trial_ends_at) if row.trial_ends_at else None,
        expires_at=format_timestamp(row.expires_at),
    )
