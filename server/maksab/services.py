"""Everything that touches the outside world, chosen by the entry point."""

from collections.abc import Callable
from dataclasses import dataclass

from maksab.ai.provider import AiProvider
from maksab.billing.verifier import PurchaseVerifier
from maksab.mail.mailer import Mailer


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    # Returns the one-time code for a normalized email address.
    generate_code: Callable[[str], str]
    purchase_verifier: PurchaseVerifier | None
    ai_provider: AiProvider | None
