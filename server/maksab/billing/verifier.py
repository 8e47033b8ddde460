from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from maksab.billing.schemas import Plan, PurchaseEvidence
from maksab.billing.settings import BillingSettings


@dataclass(frozen=True)
class VerifiedPurchase:
    """The current state of a subscription, according to its store."""

    # Identifies the subscription within its store, and stays the same across renewals.
    id: str
    plan: Plan
    trial_ends_at: datetime | None
    # For a refunded or revoked purchase, the time of the revocation.
    expires_at: datetime


class InvalidEvidenceError(Exception):
    """The store does not recognize the evidence as a purchase of this app."""


class StoreUnreachableError(Exception):
    """The store gave no answer, so the same evidence can be submitted again."""


class PurchaseVerifier(Protocol):
    """Checks a purchase's evidence with the store that issued it."""

    def verify_purchase(self, evidence: PurchaseEvidence) -> VerifiedPurchase:
        """Raise InvalidEvidenceError or StoreUnreachableError if the store does not confirm `evidence`."""


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier | None:
    """Return the production verifier. There is none without a store adapter: see docs/subscriptions.md."""
    return None
