from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings

from maksab.records.fields import MAX_NAME_LENGTH


class AiSettings(BaseSettings):
    """Settings of the AI features. They are off unless the four provider settings are given."""

    ai_base_url: str = ""
    ai_api_key: SecretStr = SecretStr("")
    ai_model: str = ""
    # Shown to the owner before they consent.
    ai_provider_name: str = Field(default="", max_length=MAX_NAME_LENGTH)

    # The app gives up on a call after 15 s.
    ai_response_deadline_seconds: float = Field(default=12, gt=0, le=12)
    ai_scan_timeout_seconds: float = Field(default=60, gt=0, le=150)

    @model_validator(mode="after")
    def validate_provider_settings(self) -> Self:
        values = (self.ai_base_url, self.ai_api_key.get_secret_value(), self.ai_model)
        if any(values) and not (all(values) and self.ai_provider_name):
            raise ValueError("AI_BASE_URL, AI_API_KEY, AI_MODEL and AI_PROVIDER_NAME must be set together")
        return self
