"""The stand-in for the AI provider."""

from collections.abc import Mapping

from maksab.ai.provider import AiProvider

# Config fields that the dev server and the tests set unless the environment does.
AI_SETTINGS: Mapping[str, object] = {}


def create_dev_ai_provider() -> AiProvider | None:
    return None
