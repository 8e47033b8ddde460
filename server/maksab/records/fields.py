"""Field types shared by the record payloads."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints

MAX_NAME_LENGTH = 120


def require_above(limit: int) -> AfterValidator:
    def validate_value(value: str) -> str:
        if Decimal(value) <= limit:
            raise ValueError(f"must be greater than {limit}")
        return value

    return AfterValidator(validate_value)


def require_below(limit: int) -> AfterValidator:
    def validate_value(value: str) -> str:
        if Decimal(value) >= limit:
            raise ValueError(f"must be less than {limit}")
        return value

    return AfterValidator(validate_value)


def require_at_least(minimum: int) -> AfterValidator:
    def validate_value(value: str) -> str:
        if Decimal(value) < minimum:
            raise ValueError(f"must be at least {minimum}")
        return value

    return AfterValidator(validate_value)


def require_at_most(maximum: int) -> AfterValidator:
    def validate_value(value: str) -> str:
        if Decimal(value) > maximum:
            raise ValueError(f"must be at most {maximum}")
        return value

    return AfterValidator(validate_value)


def validate_not_blank(value: str) -> str:
    if value.isspace():
        raise ValueError("must not be blank")
    return value


# Decimals are constrained strings: pydantic's Decimal also accepts JSON numbers and serializes with exponents.
Amount = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,12}(\.[0-9]{1,6})?$")]
SignedAmount = Annotated[str, StringConstraints(pattern=r"^-?[0-9]{1,12}(\.[0-9]{1,6})?$")]
PositiveAmount = Annotated[Amount, require_above(0)]
CommissionPct = Annotated[Amount, require_below(100)]
VatRate = Annotated[Amount, require_at_most(100)]

# The length is counted in Unicode code points.
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(validate_not_blank)]

# Excludes ":", which separates the parts of a derived id.
EntityId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.-]{1,64}$")]
MonthId = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$")]

BaseUnit = Literal["g", "ml", "piece"]
CommissionBase = Literal["price", "netPrice"]
Country = Literal["BH", "SA", "KW", "QA", "AE", "OM"]
Currency = Literal["BHD", "SAR", "KWD", "QAR", "AED", "OMR"]
