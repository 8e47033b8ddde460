"""The stand-in for the stores' purchase verification."""

from collections.abc import Mapping

from pydantic import AwareDatetime, Field, ValidationError

from maksab.billing.schemas import Plan, PurchaseEvidence
from maksab.billing.verifier import InvalidEvidenceError, PurchaseVerifier, VerifiedPurchase
from maksab.schemas import ApiModel

# Config fields that the dev server and the tests set unless the environment does.
BILLING_SETTINGS: Mapping[str, object] = {
    "operator_name": "Maksab (development)",
    "operator_email": "support@example.test",
}


class FakePurchase(ApiModel):
    """The token of the app's fake store is this object as JSON."""

    id: str = Field(pattern=r"^[A-Za-z0-9-]{1,64}$")
    plan: Plan
    trial_ends_at: AwareDatetime | None
    expires_at: AwareDatetime


class DevPurchaseVerifier:
    def verify_purchase(self, evidence: PurchaseEvidence) -> VerifiedPurchase:
        try:
            purchase = FakePurchase.model_validate_json(evidence.token)
        except ValidationError as error:
            raise InvalidEvidenceError from error
        return VerifiedPurchase(purchase.id, purchase.plan, purchase.trial_ends_at, purchase.expires_at)


def create_dev_purchase_verifier() -> PurchaseVerifier:
    return DevPurchaseVerifier()
