"""The stand-in for the stores' purchase verification."""

from collections.abc import Mapping

from maksab.billing.verifier import PurchaseVerifier

# Config fields that the dev server and the tests set unless the environment does.
BILLING_SETTINGS: Mapping[str, object] = {}


def create_dev_purchase_verifier() -> PurchaseVerifier | None:
    return None
