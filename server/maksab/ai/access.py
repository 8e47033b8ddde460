"""Decides whether an account's data may go to the provider."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from maksab.ai.provider import AiProvider
from maksab.billing.entitlements import is_entitled
from maksab.context import begin_transaction, get_services
from maksab.errors import ApiError
from maksab.records.payloads import AI_CONSENT_ID
from maksab.sync.repository import read_payload


def has_consent(session: Session, account_id: UUID) -> bool:
    consent = read_payload(session, account_id, "aiConsent", AI_CONSENT_ID)
    if consent is None or consent["granted"] is not True:
        return False
    provider = get_services().ai_provider
    return provider is None or consent["providerName"] == provider.name


def require_ai_access(account_id: UUID) -> None:
    with begin_transaction() as session:
        if not is_entitled(session, account_id, datetime.now(UTC)):
            raise ApiError(402, "subscription_required", "The account has no active subscription.")
        if not has_consent(session, account_id):
            raise ApiError(403, "consent_required", "No aiConsent record is granted for the current provider.")


def require_provider() -> AiProvider:
    provider = get_services().ai_provider
    if provider is None:
        raise ApiError(503, "ai_not_configured", "The server has no AI provider: AI_BASE_URL is not set.")
    return provider
