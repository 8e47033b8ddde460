"""The dev server's settings. Environment variables override these defaults."""

import os
from collections.abc import Mapping
from typing import Any

from dev.ai import AI_SETTINGS
from dev.billing import BILLING_SETTINGS
from maksab.config import Config
from maksab.database import parse_database_url

DEV_SECRET_KEY = "dev-secret-key-that-protects-nothing"

# End-to-end tests sign one address in on several devices, and create many accounts from one IP address.
RELAXED_LIMITS: Mapping[str, object] = {
    "code_resend_seconds": 0,
    "codes_per_hour": 1_000,
    "code_requests_per_ip_per_hour": 100_000,
    "code_checks_per_ip_per_hour": 100_000,
}


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///maksab_dev")


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def load_dev_config() -> Config:
    defaults: dict[str, Any] = {
        "database_url": get_database_url(),
        "database_pool_size": 5,
        "redis_url": get_redis_url(),
        # Dev servers on different databases must not take each other's tasks or events.
        "redis_key_prefix": parse_database_url(get_database_url()).database,
        "secret_key": DEV_SECRET_KEY,
        **RELAXED_LIMITS,
        **BILLING_SETTINGS,
        **AI_SETTINGS,
    }
    return Config(**{name: value for name, value in defaults.items() if name.upper() not in os.environ})
