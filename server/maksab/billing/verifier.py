from typing import Protocol

from maksab.billing.settings import BillingSettings


class PurchaseVerifier(Protocol):
    """Checks a purchase's evidence with the store that issued it."""


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier | None:
    """Return the production verifier, or None if there is none."""
    return None
