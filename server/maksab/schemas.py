"""Base classes and field types of the API's schemas."""

from datetime import UTC, datetime
from typing import Annotated, Literal, get_origin

from pydantic import AfterValidator, BaseModel, ConfigDict, FailFast, Field, StringConstraints
from pydantic.alias_generators import to_camel

Language = Literal["ar", "en"]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


class StrictModel(BaseModel):
    """Data that is stored exactly as it was received, so validation coerces, drops and renames nothing."""

    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True, strict=True, extra="forbid")

    @classmethod
    def __pydantic_init_subclass__(cls, **options: object) -> None:
        """Stop each list at its first invalid element. The errors of a long list take hundreds of MB to collect."""
        list_fields = [field for field in cls.model_fields.values() if get_origin(field.annotation) is list]
        for field in list_fields:
            field.metadata.append(FailFast())
        if list_fields:
            cls.model_rebuild(force=True)


def validate_timestamp(value: str) -> str:
    datetime.fromisoformat(value)
    return value


def format_timestamp(moment: datetime) -> str:
    return moment.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# The format of JavaScript's Date.toISOString(). Its width is fixed, so string order is chronological order.
Timestamp = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$"),
    AfterValidator(validate_timestamp),
]


class FieldError(ApiModel):
    path: str = Field(description="Dot-separated location of the invalid value.")
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    retry_after_seconds: int | None = None
    fields: list[FieldError] | None = None
