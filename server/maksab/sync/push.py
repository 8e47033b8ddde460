"""Merges pushed records into an account: per record, the greater (updatedAt, deviceId) wins."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from maksab.account.models import Account
from maksab.auth.sessions import AccountDeletedError
from maksab.errors import ApiError
from maksab.sync import repository
from maksab.sync.repository import RecordKey, StoredVersion, ValidRecord
from maksab.sync.schemas import MAX_PAGE_BYTES, RejectedResult
from maksab.sync.validation import build_rejection


class PushOutcome(NamedTuple):
    # The `results` of PushResponse, as plain values.
    results: list[dict[str, Any]]
    has_changes: bool


def apply_push(
    session: Session, account_id: UUID, entries: Sequence[ValidRecord | RejectedResult], max_record_count: int
) -> PushOutcome:
    # The lock is held until the commit, so an account's revisions become visible in order and a pull skips none.
    account = session.get(Account, account_id, with_for_update={"key_share": True})
    if account is None:
        raise AccountDeletedError

    records = [entry for entry in entries if isinstance(entry, ValidRecord)]
    stored_versions = repository.read_versions(session, account_id, {record.key for record in records})
    winners = select_winners(records, stored_versions, max_record_count - account.record_count)

    if winners:
        repository.write_records(session, account_id, account.revision, list(winners.values()))
        account.revision += len(winners)
        account.record_count += len(winners.keys() - stored_versions.keys())

    unwritten_keys = [record.key for record in records if winners.get(record.key) is not record]
    check_response_size(unwritten_keys, winners, stored_versions)
    current_records = repository.read_records(session, account_id, set(unwritten_keys)) if unwritten_keys else {}

    return PushOutcome([build_result(entry, winners, current_records) for entry in entries], bool(winners))


def select_winners(
    records: Sequence[ValidRecord], stored_versions: Mapping[RecordKey, StoredVersion], remaining_capacity: int
) -> dict[RecordKey, ValidRecord]:
    """Return the records to write, one per key. A new key needs capacity; an existing record can always change."""
    winners: dict[RecordKey, ValidRecord] = {}
    for record in records:
        current = winners.get(record.key) or stored_versions.get(record.key)
        if current is None and remaining_capacity > 0:
            remaining_capacity -= 1
            winners[record.key] = record
        elif current is not None and record.version > current.version:
            winners[record.key] = record
    return winners


def check_response_size(
    unwritten_keys: Sequence[RecordKey],
    winners: Mapping[RecordKey, ValidRecord],
    stored_versions: Mapping[RecordKey, StoredVersion],
) -> None:
    """Refuse a push whose superseded records would be answered with more than one page of winning versions."""
    byte_count = 0
    for key in unwritten_keys:
        if key in winners:
            byte_count += len(winners[key].json)
        elif key in stored_versions:
            byte_count += stored_versions[key].byte_count
    if byte_count > MAX_PAGE_BYTES:
        message = f"The winning records total {byte_count} bytes; the limit is {MAX_PAGE_BYTES}. Push fewer records."
        raise ApiError(413, "payload_too_large", message)


def build_result(
    entry: ValidRecord | RejectedResult,
    winners: Mapping[RecordKey, ValidRecord],
    current_records: Mapping[RecordKey, dict[str, Any]],
) -> dict[str, Any]:
    if not isinstance(entry, ValidRecord):
        return entry.model_dump(exclude_none=True)

    record_type, record_id = entry.key
    current_record = current_records.get(entry.key)
    if winners.get(entry.key) is entry or current_record == entry.value:
        return {"type": record_type, "id": record_id, "status": "accepted"}
    if current_record is not None:
        return {"type": record_type, "id": record_id, "status": "superseded", "record": current_record}
    rejection = build_rejection(entry.value, "record_limit", "The account holds the maximum number of records.")
    return rejection.model_dump(exclude_none=True)
