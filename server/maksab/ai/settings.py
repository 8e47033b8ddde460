from pydantic_settings import BaseSettings


class AiSettings(BaseSettings):
    """Settings of the AI features."""
