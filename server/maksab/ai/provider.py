from typing import Protocol

from maksab.ai.settings import AiSettings


class AiProvider(Protocol):
    """Answers questions and reads documents."""


def create_ai_provider(settings: AiSettings) -> AiProvider | None:
    """Return the configured provider, or None if there is none."""
    return None
