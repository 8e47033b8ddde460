from pydantic import Field
from pydantic_settings import BaseSettings


class LegalSettings(BaseSettings):
    """Who runs this deployment, as the privacy and terms pages name them."""

    operator_name: str = Field(min_length=1)
    operator_email: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
