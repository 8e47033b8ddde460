"""Settings, read from environment variables of the same names in upper case."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from maksab.ai.settings import AiSettings
from maksab.billing.settings import BillingSettings
from maksab.legal.settings import LegalSettings


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Config(AiSettings, BillingSettings, LegalSettings, DatabaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "maksab"
    trusted_proxy_count: int = Field(default=0, ge=0)
    task_visibility_timeout_seconds: int = Field(default=180, ge=1)

    session_idle_days: int = Field(default=365, ge=2)
    code_resend_seconds: int = Field(default=60, ge=0)
    codes_per_hour: int = Field(default=5, ge=1)
    # Mobile carriers put many subscribers behind one address, so these are far above one person's needs.
    code_requests_per_ip_per_hour: int = Field(default=30, ge=1)
    code_checks_per_ip_per_hour: int = Field(default=120, ge=1)
    max_records_per_account: int = Field(default=1_000_000, ge=1)
