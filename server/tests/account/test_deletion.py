from sqlalchemy import func, inspect, select

from maksab.database import Base
from tests.support import build_material, get_error

TABLES_WITHOUT_ACCOUNT_DATA = {"alembic_version", "sync_generation"}


def test_deletion_leaves_no_row(client, device, engine):
    client.post("/auth/request-code", json={"email": "owner@example.com"})
    device.push(build_material(), build_material("sugar", isDeleted=True))

    assert device.request("DELETE", "/account").status_code == 204

    with engine.connect() as connection:
        non_empty_tables = [
            table.name
            for table in Base.metadata.sorted_tables
            if connection.scalar(select(func.count()).select_from(table))
        ]
    assert non_empty_tables == ["sync_generation"]


def test_every_table_of_account_data_cascades_from_accounts(engine):
    inspector = inspect(engine)
    cascading_tables = {
        table_name
        for table_name in inspector.get_table_names()
        for foreign_key in inspector.get_foreign_keys(table_name)
        if "account_id" in foreign_key["constrained_columns"] and foreign_key["options"].get("ondelete") == "CASCADE"
    }

    other_tables = set(inspector.get_table_names()) - cascading_tables - TABLES_WITHOUT_ACCOUNT_DATA

    assert other_tables == {"accounts", "sign_in_codes"}


def test_other_devices_learn_that_the_account_is_deleted(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.request("DELETE", "/account")

    assert get_error(tablet.request("GET", "/sync")) == (401, "account_deleted")


def test_repeated_deletion_reports_that_the_account_is_deleted(device):
    device.request("DELETE", "/account")

    assert get_error(device.request("DELETE", "/account")) == (401, "account_deleted")


def test_deletion_keeps_other_accounts(device, sign_in):
    other_device = sign_in("other@example.com")
    other_device.push(build_material())

    device.request("DELETE", "/account")

    assert other_device.pull()["records"] == [build_material()]


def test_same_address_gets_a_new_empty_account(device, sign_in):
    device.push(build_material())
    device.request("DELETE", "/account")

    new_device = sign_in()

    assert new_device.pull()["records"] == []
    assert get_error(device.request("GET", "/sync")) == (401, "account_deleted")
