from datetime import UTC, datetime

from flask import Blueprint

from maksab.auth.sessions import authenticate_request
from maksab.billing.commands import grant_subscription, revoke_subscription
from maksab.billing.entitlements import read_entitlement
from maksab.billing.purchases import record_purchase
from maksab.billing.schemas import Entitlement, PurchaseEvidence
from maksab.billing.verifier import InvalidEvidenceError, StoreUnreachableError, VerifiedPurchase
from maksab.context import begin_transaction, get_services
from maksab.errors import ApiError
from maksab.openapi import document_operation
from maksab.parsing import parse_json_body
from maksab.sockets import notify_account

blueprint = Blueprint("billing", __name__, url_prefix="/billing", cli_group=None)
blueprint.cli.add_command(grant_subscription)
blueprint.cli.add_command(revoke_subscription)


def verify_with_store(evidence: PurchaseEvidence) -> VerifiedPurchase:
    verifier = get_services().purchase_verifier
    if verifier is None:
        raise ApiError(503, "billing_not_configured", "This server has no purchase verifier.")
    try:
        return verifier.verify_purchase(evidence)
    except InvalidEvidenceError as error:
        raise ApiError(422, "invalid_evidence", "The store does not recognize the purchase.") from error
    except StoreUnreachableError as error:
        raise ApiError(503, "service_unavailable", "The store is unreachable. Retry the request.") from error


@blueprint.get("/entitlement")
@document_operation(responses={200: Entitlement})
def get_entitlement() -> Entitlement:
    """Return the account's current entitlement."""
    account_id = authenticate_request().account_id
    with begin_transaction() as session:
        return read_entitlement(session, account_id, datetime.now(UTC))


@blueprint.post("/verify")
@document_operation(json=PurchaseEvidence, responses={200: Entitlement}, errors=(409, 422))
def verify_purchase() -> Entitlement:
    """Verify a purchase with its store, bind it to the account and return the resulting entitlement."""
    account_id = authenticate_request().account_id
    evidence = parse_json_body(PurchaseEvidence)
    purchase = verify_with_store(evidence)
    now = datetime.now(UTC)
    with begin_transaction() as session:
        record_purchase(session, account_id, evidence.store, purchase, now)
        entitlement = read_entitlement(session, account_id, now)
    notify_account(account_id)
    return entitlement
