from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class TransientMailError(Exception):
    """Delivery failed for a reason that a retry can overcome."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`. Raises TransientMailError if it is worth retrying."""
