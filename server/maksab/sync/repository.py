"""The SQL of sync. A page travels to and from PostgreSQL as one JSON value, so no statement runs per record."""

from collections.abc import Collection, Sequence
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import text
from sqlalchemy.orm import Session

# (type, id)
RecordKey = tuple[str, str]
# (updatedAt, deviceId). The greater version wins; both parts are ASCII, so the app orders them in the same way.
RecordVersion = tuple[str, str]

UPDATED_AT_SQL = """to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
WIRE_COLUMNS_SQL = (
    f'type, id, {UPDATED_AT_SQL} AS "updatedAt", device_id AS "deviceId", is_deleted AS "isDeleted", payload'
)
# LIMIT keeps the subquery from being flattened into a join that could scan all of the account's records.
KEYED_RECORDS_SQL = """
    json_array_elements(CAST(:keys AS json)) AS key,
    LATERAL (
        SELECT * FROM records WHERE account_id = :account_id AND type = key ->> 0 AND id = key ->> 1 LIMIT 1
    ) AS record
"""

SELECT_VERSIONS = text(f"SELECT type, id, {UPDATED_AT_SQL}, device_id, byte_count FROM {KEYED_RECORDS_SQL}")

SELECT_RECORDS = text(f"SELECT {WIRE_COLUMNS_SQL} FROM {KEYED_RECORDS_SQL}")

SELECT_PAYLOAD = text(
    "SELECT payload FROM records WHERE account_id = :account_id AND type = :type AND id = :id AND NOT is_deleted"
)

UPSERT_RECORDS = text("""
    INSERT INTO records (account_id, type, id, revision, updated_at, device_id, is_deleted, byte_count, payload)
    SELECT :account_id, type, id, :previous_revision + ordinality, "updatedAt", "deviceId", "isDeleted",
        CAST(byte_count AS integer), payload
    FROM ROWS FROM (
        jsonb_to_recordset(CAST(:records AS jsonb))
            AS (type text, id text, "updatedAt" timestamptz, "deviceId" text, "isDeleted" boolean, payload jsonb),
        json_array_elements_text(CAST(:byte_counts AS json))
    ) WITH ORDINALITY AS pushed (type, id, "updatedAt", "deviceId", "isDeleted", payload, byte_count, ordinality)
    ON CONFLICT (account_id, type, id) DO UPDATE SET
        revision = excluded.revision, updated_at = excluded.updated_at, device_id = excluded.device_id,
        is_deleted = excluded.is_deleted, byte_count = excluded.byte_count, payload = excluded.payload
""")

# The first record is returned whatever its size, so that a pull always advances. The LIMIT is a subquery
# because the planner then reads the index in order even when it underestimates the account; with a constant it can
# choose to sort all of the account's records for every page.
SELECT_PAGE = text(f"""
    SELECT CAST(coalesce(json_agg(wire_record ORDER BY revision), '[]') AS text), max(revision)
    FROM (
        SELECT *, sum(byte_count) OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) AS total_byte_count
        FROM records WHERE account_id = :account_id AND revision > :since_revision AND revision > 0
        ORDER BY revision LIMIT (SELECT :max_records)
    ) AS page, LATERAL (SELECT {WIRE_COLUMNS_SQL}) AS wire_record
    WHERE total_byte_count <= :max_bytes OR total_byte_count = byte_count
""")


class ValidRecord(NamedTuple):
    key: RecordKey
    version: RecordVersion
    value: dict[str, Any]
    json: bytes


class StoredVersion(NamedTuple):
    version: RecordVersion
    byte_count: int


class RecordPage(NamedTuple):
    records_json: str
    last_revision: int


def build_key_parameters(account_id: UUID, keys: Collection[RecordKey]) -> dict[str, object]:
    return {"account_id": account_id, "keys": orjson.dumps(list(keys)).decode()}


def build_upsert_parameters(
    account_id: UUID, previous_revision: int, records: Sequence[ValidRecord]
) -> dict[str, object]:
    return {
        "account_id": account_id,
        "previous_revision": previous_revision,
        "records": orjson.dumps([orjson.Fragment(record.json) for record in records]).decode(),
        "byte_counts": orjson.dumps([len(record.json) for record in records]).decode(),
    }


def read_versions(session: Session, account_id: UUID, keys: Collection[RecordKey]) -> dict[RecordKey, StoredVersion]:
    rows = session.execute(SELECT_VERSIONS, build_key_parameters(account_id, keys)).all()
    return {
        (record_type, record_id): StoredVersion((updated_at, device_id), byte_count)
        for record_type, record_id, updated_at, device_id, byte_count in rows
    }


def read_records(session: Session, account_id: UUID, keys: Collection[RecordKey]) -> dict[RecordKey, dict[str, Any]]:
    rows = session.execute(SELECT_RECORDS, build_key_parameters(account_id, keys)).mappings().all()
    return {(row["type"], row["id"]): dict(row) for row in rows}


def write_records(session: Session, account_id: UUID, previous_revision: int, records: Sequence[ValidRecord]) -> None:
    """Store `records`, whose keys must be distinct, under the revisions that follow `previous_revision`."""
    session.execute(UPSERT_RECORDS, build_upsert_parameters(account_id, previous_revision, records))


def read_page(session: Session, account_id: UUID, since_revision: int, max_records: int, max_bytes: int) -> RecordPage:
    records_json, last_revision = session.execute(
        SELECT_PAGE,
        {
            "account_id": account_id,
            "since_revision": since_revision,
            "max_records": max_records,
            "max_bytes": max_bytes,
        },
    ).one()
    return RecordPage(records_json, last_revision or since_revision)


def read_payload(session: Session, account_id: UUID, record_type: str, record_id: str) -> dict[str, Any] | None:
    """Return a record's camelCase payload, or None if the record is absent or deleted."""
    parameters = {"account_id": account_id, "type": record_type, "id": record_id}
    payload: dict[str, Any] | None = session.scalar(SELECT_PAYLOAD, parameters)
    return payload
