from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Settings of subscriptions."""
