"""Holds every later release to the stored format of release 1.0."""

import json
from datetime import datetime
from pathlib import Path
from uuid import UUID

import psycopg
import pytest
import time_machine
from alembic import command

from dev.config import get_database_url
from dev.database import build_alembic_config, create_temporary_database, migrate_database
from tests.support import Device, build_material

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "database-1.0.json").read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def migrated_database_url():
    with create_temporary_database(get_database_url()) as url:
        with psycopg.connect(url) as connection:
            connection.execute((FIXTURE_DIRECTORY / "database-1.0.sql").read_text(encoding="utf-8"))
        migrate_database(url)
        yield url


@pytest.fixture
def stored_device(build_app, migrated_database_url):
    """A device that signed in before the upgrade."""
    app = build_app({"database_url": migrated_database_url, "secret_key": EXPECTED["secretKey"]})
    with time_machine.travel(datetime.fromisoformat(EXPECTED["now"])):
        yield Device(app, UUID(EXPECTED["accountId"]), EXPECTED["token"])


def test_migrations_produce_the_schema_of_the_models(database_url):
    assert command.check(build_alembic_config(database_url)) is None


def test_stored_database_migrates_to_the_schema_of_the_models(migrated_database_url):
    assert command.check(build_alembic_config(migrated_database_url)) is None


def test_stored_records_of_every_type_are_pulled_whole(stored_device):
    assert stored_device.pull(limit=16)["records"] == EXPECTED["records"]


def test_stored_records_are_still_valid(stored_device):
    assert {result["status"] for result in stored_device.push(*EXPECTED["records"])} == {"accepted"}


def test_stored_cursor_resumes(stored_device):
    page = stored_device.pull(since=EXPECTED["cursorAfterFiveRecords"], limit=11)

    assert (page["isReset"], page["records"]) == (False, EXPECTED["records"][5:])


def test_stored_account_accepts_a_new_record(stored_device):
    cursor = stored_device.pull()["cursor"]

    stored_device.push(build_material("new"))

    assert stored_device.pull(since=cursor)["records"] == [build_material("new")]


def test_stored_subscription_and_usage_are_kept(stored_device):
    page = stored_device.pull()

    assert (page["entitlement"]["tier"], page["entitlement"]["expiresAt"]) == ("pro", "2027-01-15T09:00:00.000Z")
    assert page["usage"] == {"date": "2026-01-15", "questions": 3, "scans": 1}


def test_stored_scan_returns_its_rows(stored_device):
    response = stored_device.request("POST", "/ai/scan", json={"id": EXPECTED["scanId"], "docType": "menu"})

    assert response.json["rows"] == EXPECTED["scanRows"]
