import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from maksab.schemas import ApiModel, Language

CODE_LENGTH = 6


def remove_format_characters(text: str) -> str:
    """Remove the direction marks and other invisible characters that come with text pasted from Arabic."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def convert_digits(text: str) -> str:
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def normalize_email(value: str) -> str:
    """Return the lower-case ASCII form of an address, which identifies its account."""
    text = convert_digits(remove_format_characters(value)).strip()
    # test_environment skips the DNS lookup and accepts the reserved top-level domain "test".
    address = validate_email(text, allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    code = "".join(convert_digits(remove_format_characters(value)).split())
    if len(code) != CODE_LENGTH or not code.isdecimal():
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return code


Email = Annotated[str, Field(max_length=320, examples=["owner@example.com"]), AfterValidator(normalize_email)]
Code = Annotated[str, Field(max_length=32, examples=["123456"]), AfterValidator(normalize_code)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Field(default="en", description="The language of the email.")


class VerifyRequest(ApiModel):
    email: Email
    code: Code


class VerifyResponse(ApiModel):
    token: str
    account_id: UUID
