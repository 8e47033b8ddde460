from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from maksab.context import begin_transaction
from maksab.sync.push import apply_push
from maksab.sync.schemas import PullResponse, PushResponse
from maksab.sync.validation import validate_push
from tests.support import build_material, get_error

NEWER = "2025-01-01T11:00:00.000Z"


def list_ids(page):
    return [record["id"] for record in page["records"]]


def pull_pages(device, **query):
    pages = [device.pull(**query)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull(**{**query, "since": pages[-1]["cursor"]}))
    return pages


def set_byte_counts(engine, byte_count):
    with engine.begin() as connection:
        connection.execute(text("UPDATE records SET byte_count = :byte_count"), {"byte_count": byte_count})


def test_responses_match_the_published_schemas(device):
    device.push(build_material(updatedAt=NEWER))
    records = [build_material(), build_material("sugar"), build_material("salt", name="")]

    push_body = device.request("PUT", "/sync", json={"records": records}).json
    pull_body = device.pull()

    assert PushResponse.model_validate(push_body).model_dump(mode="json", exclude_unset=True) == push_body
    assert PullResponse.model_validate(pull_body).model_dump(mode="json") == pull_body


def test_cursor_of_an_empty_account_returns_later_records(device):
    cursor = device.pull()["cursor"]
    device.push(build_material())

    page = device.pull(since=cursor)

    assert (list_ids(page), page["isReset"]) == (["flour"], False)


def test_pull_with_nothing_new_keeps_the_cursor(device):
    device.push(build_material())
    cursor = device.pull()["cursor"]

    page = device.pull(since=cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_paging_returns_records_with_equal_timestamps_once_each(device):
    device.push(*(build_material(record_id) for record_id in "edcba"))

    assert [list_ids(page) for page in pull_pages(device, limit=2)] == [["e", "d"], ["c", "b"], ["a"]]


def test_edits_between_pages_skip_no_record(device):
    device.push(*(build_material(record_id) for record_id in "abcd"))
    cursor = device.pull(limit=2)["cursor"]
    device.push(build_material("a", updatedAt=NEWER), build_material("c", updatedAt=NEWER))

    assert [list_ids(page) for page in pull_pages(device, since=cursor, limit=2)] == [["d", "a"], ["c"]]


def test_record_from_a_slow_clock_is_pulled(device):
    device.push(build_material("recent", updatedAt=NEWER))
    cursor = device.pull()["cursor"]

    device.push(build_material("backdated", updatedAt="1970-01-01T00:00:00.000Z"))

    assert list_ids(device.pull(since=cursor)) == ["backdated"]


def test_page_holds_at_most_a_thousand_records(device):
    device.push(*(build_material(f"material-{index}") for index in range(1000)))
    device.push(build_material())

    assert [len(page["records"]) for page in pull_pages(device)] == [1000, 1]


@pytest.mark.parametrize(("byte_count", "expected_sizes"), [(1_000_000, [2, 1]), (3_000_000, [1, 1, 1])])
def test_large_records_are_split_over_pages(device, engine, byte_count, expected_sizes):
    device.push(*(build_material(record_id) for record_id in "abc"))
    set_byte_counts(engine, byte_count)

    assert [len(page["records"]) for page in pull_pages(device)] == expected_sizes


def test_push_whose_winners_exceed_a_page_writes_nothing(device, engine):
    device.push(build_material("a", updatedAt=NEWER), build_material("b", updatedAt=NEWER))
    set_byte_counts(engine, 3_000_000)

    response = device.request("PUT", "/sync", json={"records": [build_material(record_id) for record_id in "abc"]})

    assert get_error(response) == (413, "payload_too_large")
    assert [list_ids(page) for page in pull_pages(device)] == [["a"], ["b"]]


def test_push_cannot_commit_ahead_of_an_earlier_one(app, device, engine):
    def count_blocked_queries():
        with engine.connect() as connection:
            return connection.scalar(
                text(
                    "SELECT count(*) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
                )
            )

    with ThreadPoolExecutor(1) as executor, app.app_context():
        with begin_transaction() as session:
            entries = validate_push({"records": [build_material("slow")]}, datetime.now(UTC))
            apply_push(session, device.account_id, entries, max_record_count=10)
            fast_push = executor.submit(device.push, build_material("fast"))
            wait_until(lambda: fast_push.done() or count_blocked_queries(), "the second push")
            page_during_push = device.pull()
        fast_push.result()

    assert list_ids(page_during_push) == []
    assert list_ids(device.pull(since=page_during_push["cursor"])) == ["slow", "fast"]


def test_pulls_during_concurrent_pushes_miss_no_record(device):
    pulled_ids = []
    page = {"cursor": "", "hasMore": True}
    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(device.push, build_material(f"m{index}")) for index in range(40)]
        are_pushes_done = False
        while page["hasMore"] or not are_pushes_done:
            are_pushes_done = all(push.done() for push in pushes)
            page = device.pull(since=page["cursor"], limit=3)
            pulled_ids += list_ids(page)

    assert sorted(pulled_ids) == sorted(f"m{index}" for index in range(40))


def test_cursor_of_another_account_reveals_nothing(device, sign_in):
    device.push(build_material("a"), build_material("b"))

    assert sign_in("other@example.com").pull(since=device.pull(limit=1)["cursor"])["records"] == []


def test_rotating_the_generation_restarts_every_cursor(app, device):
    device.push(build_material("a"), build_material("b"))
    cursor = device.pull()["cursor"]

    app.test_cli_runner().invoke(args=["rotate-generation"])

    pages = pull_pages(device, since=cursor, limit=1)
    assert [(list_ids(page), page["isReset"]) for page in pages] == [(["a"], True), (["b"], False)]


def test_cursor_ahead_of_the_database_is_reset(device, engine):
    device.push(build_material("a"), build_material("b"))
    cursor = device.pull()["cursor"]
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM records WHERE id = 'b'"))
        connection.execute(text("UPDATE accounts SET revision = 1"))

    page = device.pull(since=cursor)

    assert (list_ids(page), page["isReset"]) == (["a"], True)


def test_unreadable_cursor_is_reset(device):
    assert device.pull(since="2025-01-01")["isReset"] is True


@pytest.mark.parametrize("limit", ["0", "-1", "1001", "many"])
def test_invalid_limit_is_refused(device, limit):
    assert get_error(device.request("GET", f"/sync?limit={limit}")) == (400, "invalid_request")
