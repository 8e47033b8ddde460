from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from maksab.billing.entitlements import lock_entitlement
from maksab.billing.models import PurchaseRow
from maksab.billing.schemas import Store
from maksab.billing.verifier import VerifiedPurchase
from maksab.errors import ApiError


def upsert_purchase(session: Session, account_id: UUID, store: Store, purchase: VerifiedPurchase) -> None:
    values = {"plan": purchase.plan, "trial_ends_at": purchase.trial_ends_at, "expires_at": purchase.expires_at}
    statement = (
        insert(PurchaseRow)
        .values(account_id=account_id, store=store, id=purchase.id, **values)
        .on_conflict_do_update(
            index_elements=[PurchaseRow.store, PurchaseRow.id], set_=values, where=PurchaseRow.account_id == account_id
        )
        .returning(PurchaseRow.id)
    )
    if session.scalar(statement) is None:
        raise ApiError(409, "purchase_in_use", "The purchase belongs to another account.")


def record_purchase(
    session: Session, account_id: UUID, store: Store, purchase: VerifiedPurchase, now: datetime
) -> None:
    """Store the current state of `purchase` and update the entitlement. Repeating the call changes nothing."""
    entitlement = lock_entitlement(session, account_id)
    stored_purchase = session.get(PurchaseRow, (account_id, store, purchase.id))
    # The store can move the end of a trial while it runs.
    is_trial_running = bool(stored_purchase and stored_purchase.trial_ends_at and stored_purchase.trial_ends_at > now)
    upsert_purchase(session, account_id, store, purchase)

    if purchase.trial_ends_at is not None:
        if entitlement.trial_ends_at is None or is_trial_running:
            entitlement.trial_ends_at = purchase.trial_ends_at
        elif purchase.trial_ends_at > now:
            raise ApiError(409, "trial_already_used", "The account has already had a free trial.")

    entitlement.plan, entitlement.expires_at = session.execute(
        select(PurchaseRow.plan, PurchaseRow.expires_at)
        .where(PurchaseRow.account_id == account_id)
        .order_by(PurchaseRow.expires_at.desc())
        .limit(1)
    ).one()
