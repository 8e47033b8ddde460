from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from maksab.schemas import format_timestamp
from maksab.sync.repository import SELECT_VERSIONS, build_key_parameters
from tests.support import build_material, run_concurrently

OLDER = "2025-01-01T09:59:59.999Z"
NEWER = "2025-01-01T10:00:00.001Z"


def list_statuses(results):
    return [result.get("code", result["status"]) for result in results]


def format_future_time(**offset):
    return format_timestamp(datetime.now(UTC) + timedelta(**offset))


def test_pushed_record_reaches_another_device_unchanged(sign_in):
    record = build_material(name='طحين "فاخر" \\u0000 🌾\'; --')

    results = sign_in().push(record)

    assert results == [{"type": "material", "id": "flour", "status": "accepted"}]
    assert sign_in().pull()["records"] == [record]


def test_newer_version_replaces_the_stored_one(device):
    device.push(build_material())

    device.push(build_material(name="Newer", updatedAt=NEWER))

    assert device.pull()["records"] == [build_material(name="Newer", updatedAt=NEWER)]


def test_older_version_is_answered_with_the_winner(device):
    device.push(build_material())

    results = device.push(build_material(name="Older", updatedAt=OLDER, deviceId="device-z"))

    assert results == [{"type": "material", "id": "flour", "status": "superseded", "record": build_material()}]
    assert device.pull()["records"] == [build_material()]


@pytest.mark.parametrize("device_ids", [("B", "a"), ("a", "B")])
def test_tie_goes_to_the_greater_device_id_by_code_unit(device, device_ids):
    for device_id in device_ids:
        device.push(build_material(deviceId=device_id))

    assert device.pull()["records"][0]["deviceId"] == "a"


def test_repeated_push_is_accepted_and_changes_nothing(device):
    device.push(build_material())
    cursor = device.pull()["cursor"]

    results = device.push(build_material())

    assert list_statuses(results) == ["accepted"]
    assert device.pull(since=cursor)["cursor"] == cursor


def test_other_content_under_the_stored_version_is_superseded(device):
    device.push(build_material())

    assert device.push(build_material(name="Other"))[0]["record"] == build_material()


def test_key_repeated_in_one_push_keeps_the_newest_version(device):
    newest = build_material(updatedAt=NEWER)

    results = device.push(build_material(), newest, build_material(updatedAt=OLDER), newest)

    assert list_statuses(results) == ["superseded", "accepted", "superseded", "accepted"]
    assert device.pull()["records"] == [newest]


def test_deleted_record_does_not_return_with_an_older_edit(device):
    tombstone = build_material(isDeleted=True, updatedAt=NEWER)
    device.push(tombstone)

    device.push(build_material(name="Edited offline"))

    assert device.pull()["records"] == [tombstone]


def test_later_edit_restores_a_deleted_record(device):
    device.push(build_material(isDeleted=True))

    device.push(build_material(updatedAt=NEWER))

    assert device.pull()["records"][0]["isDeleted"] is False


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(4, "accepted"), (6, "clock_skew")])
def test_timestamp_can_be_five_minutes_ahead(device, minutes_ahead, expected_status):
    results = device.push(build_material(updatedAt=format_future_time(minutes=minutes_ahead)))

    assert list_statuses(results) == [expected_status]


def test_future_timestamp_does_not_block_later_edits(device):
    device.push(build_material(name="Future", updatedAt=format_future_time(days=365)))

    device.push(build_material())

    assert device.pull()["records"] == [build_material()]


def test_invalid_record_blocks_no_other(device):
    results = device.push(build_material("a"), build_material("b", name=""), build_material("c"))

    assert list_statuses(results) == ["accepted", "invalid_record", "accepted"]
    assert [record["id"] for record in device.pull()["records"]] == ["a", "c"]


@pytest.mark.parametrize("record_type", ["entitlement", "usage"])
def test_push_cannot_write_what_the_server_owns(device, record_type):
    results = device.push(build_material(type=record_type, payload={"tier": "pro"}))

    assert list_statuses(results) == ["unknown_type"]
    assert device.pull()["entitlement"]["tier"] == "free"


@pytest.mark.parametrize("config_overrides", [{"max_records_per_account": 2}])
def test_new_records_past_the_account_limit_are_rejected(device):
    device.push(build_material("a"))

    results = device.push(build_material("b"), build_material("c"))

    assert list_statuses(results) == ["accepted", "record_limit"]


@pytest.mark.parametrize("config_overrides", [{"max_records_per_account": 1}])
def test_full_account_can_still_edit(device):
    device.push(build_material())

    assert list_statuses(device.push(build_material(updatedAt=NEWER))) == ["accepted"]


def test_accounts_with_the_same_record_id_do_not_see_each_other(device, sign_in):
    other_device = sign_in("other@example.com")
    device.push(build_material(name="Mine"))

    results = other_device.push(build_material(name="Theirs", updatedAt=OLDER))

    assert list_statuses(results) == ["accepted"]
    assert device.pull()["records"] == [build_material(name="Mine")]
    assert other_device.pull()["records"] == [build_material(name="Theirs", updatedAt=OLDER)]


def test_concurrent_pushes_of_one_record_keep_the_greatest_version(device):
    run_concurrently(lambda index: device.push(build_material(deviceId=f"device-{index}")), range(10))

    assert device.pull()["records"] == [build_material(deviceId="device-9")]


versions = st.builds(
    build_material,
    st.sampled_from(["a", "b", "c"]),
    updatedAt=st.sampled_from([OLDER, NEWER]),
    deviceId=st.sampled_from(["x", "Y", "z"]),
)


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(batches=st.lists(st.lists(versions, max_size=6), max_size=4))
def test_any_order_of_pushes_keeps_each_record_at_its_greatest_version(sign_in, batches):
    device = sign_in()
    for batch in batches:
        device.push(*batch)
    stored_records = device.pull()["records"]
    device.request("DELETE", "/account")

    ascending = sorted(
        (record for batch in batches for record in batch), key=lambda record: (record["updatedAt"], record["deviceId"])
    )
    assert {record["id"]: record for record in stored_records} == {record["id"]: record for record in ascending}


def test_account_missing_from_the_statistics_is_searched_by_primary_key(device, sign_in, engine):
    sign_in("other@example.com").push(*(build_material(f"material-{index}") for index in range(1000)))
    parameters = build_key_parameters(device.account_id, [("material", "flour")])

    with engine.connect() as connection:
        connection.execute(text("ANALYZE records"))
        plan = "\n".join(connection.scalars(text(f"EXPLAIN {SELECT_VERSIONS.text}"), parameters))

    assert "Index Scan using pk_records" in plan
