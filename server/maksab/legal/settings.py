from pydantic_settings import BaseSettings


class LegalSettings(BaseSettings):
    """Settings of the privacy and terms pages."""
