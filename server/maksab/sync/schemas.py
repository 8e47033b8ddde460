from typing import Annotated, Literal

from pydantic import Field

from maksab.ai.schemas import Usage
from maksab.billing.schemas import Entitlement
from maksab.records.envelopes import SyncRecord
from maksab.schemas import ApiModel, FieldError, Timestamp

MAX_PAGE_RECORDS = 1_000
MAX_PAGE_BYTES = 4 * 1024 * 1024

RejectionCode = Literal["invalid_record", "unknown_type", "clock_skew", "record_limit"]


class PushRequest(ApiModel):
    records: list[SyncRecord] = Field(max_length=MAX_PAGE_RECORDS)


class AcceptedResult(ApiModel):
    type: str
    id: str
    status: Literal["accepted"]


class SupersededResult(ApiModel):
    type: str
    id: str
    status: Literal["superseded"]
    record: SyncRecord = Field(description="The version that won.")


class RejectedResult(ApiModel):
    type: str
    id: str
    status: Literal["rejected"]
    code: RejectionCode
    message: str
    fields: list[FieldError] | None = None


class PushResponse(ApiModel):
    results: list[Annotated[AcceptedResult | SupersededResult | RejectedResult, Field(discriminator="status")]] = Field(
        description="One result per pushed record, in request order."
    )
    server_time: Timestamp


class PullQuery(ApiModel):
    since: str = Field(default="", max_length=128, description="The cursor of the previous page.")
    limit: int = Field(default=MAX_PAGE_RECORDS, ge=1, le=MAX_PAGE_RECORDS)


class PullResponse(ApiModel):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    is_reset: bool = Field(
        description="`since` belongs to another database generation, so this page starts from the first record."
    )
    server_time: Timestamp
    entitlement: Entitlement
    usage: Usage
