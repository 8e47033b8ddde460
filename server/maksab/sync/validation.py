"""Validates a push. A fault in the request refuses all of it; a fault in a record rejects that record alone."""

from datetime import datetime, timedelta
from typing import Any

import orjson
from pydantic import ValidationError

from maksab.errors import ApiError, list_field_errors
from maksab.records.envelopes import SyncRecord
from maksab.schemas import FieldError, format_timestamp
from maksab.sync.repository import ValidRecord
from maksab.sync.schemas import MAX_PAGE_RECORDS, RejectedResult, RejectionCode

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_ECHOED_KEY_LENGTH = 255


def validate_push(body: object, now: datetime) -> list[ValidRecord | RejectedResult]:
    values = body.get("records") if isinstance(body, dict) else None
    if not isinstance(values, list):
        raise ApiError(400, "invalid_request", "records must be an array.")
    if len(values) > MAX_PAGE_RECORDS:
        raise ApiError(
            413, "payload_too_large", f"records has {len(values)} elements; the limit is {MAX_PAGE_RECORDS}."
        )
    if not all(isinstance(value, dict) for value in values):
        raise ApiError(400, "invalid_request", "Every element of records must be an object.")

    max_updated_at = format_timestamp(now + MAX_CLOCK_SKEW)
    return [validate_record(value, max_updated_at) for value in values]


def validate_record(value: dict[str, Any], max_updated_at: str) -> ValidRecord | RejectedResult:
    try:
        record_json = orjson.dumps(value)
    except orjson.JSONEncodeError as error:
        return build_rejection(value, "invalid_record", f"The record cannot be stored as JSON: {error}.")
    if has_nul_character(record_json):
        return build_rejection(value, "invalid_record", "Text must not contain U+0000.")

    try:
        record = SyncRecord.model_validate(value).root
    except ValidationError as error:
        if error.error_count() == 1 and error.errors()[0]["type"] == "union_tag_invalid":
            return build_rejection(value, "unknown_type", "type is not a known record type.")
        # Each location starts with the union's tag, which is not a field.
        fields = list_field_errors(error, skipped_path_parts=1)
        return build_rejection(value, "invalid_record", "The record does not match its schema.", fields)

    if record.updated_at > max_updated_at:
        return build_rejection(value, "clock_skew", f"updatedAt is later than {max_updated_at}.")
    return ValidRecord((record.type, record.id), (record.updated_at, record.device_id), value, record_json)


def has_nul_character(json: bytes) -> bool:
    """JSONB cannot store U+0000. Escaped backslashes are dropped first, since one can precede the text "u0000"."""
    return rb"\u0000" in json.replace(rb"\\", b"")


def build_rejection(
    value: dict[str, Any], code: RejectionCode, message: str, fields: list[FieldError] | None = None
) -> RejectedResult:
    return RejectedResult(
        type=get_key_part(value, "type"),
        id=get_key_part(value, "id"),
        status="rejected",
        code=code,
        message=message,
        fields=fields,
    )


def get_key_part(value: dict[str, Any], field_name: str) -> str:
    """Return an unvalidated record's type or id in a form that is safe to echo."""
    part = value.get(field_name)
    return part[:MAX_ECHOED_KEY_LENGTH].encode(errors="replace").decode() if isinstance(part, str) else ""
