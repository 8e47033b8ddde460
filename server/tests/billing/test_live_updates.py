import pytest


@pytest.fixture
def clock():
    """Leaves the time alone, since the API's process validates tokens against the real time."""


def test_purchase_notifies_the_other_devices(device, sign_in, verify, connect_socket):
    listener = connect_socket(sign_in().token)

    verify(device)

    listener.wait_for_changes()
    assert listener.change_count == 1


def test_grant_and_revoke_notify_the_devices(app, device, connect_socket):
    listener = connect_socket(device.token)

    app.test_cli_runner().invoke(args=["grant-subscription", "owner@example.com", "--days", "1"])
    app.test_cli_runner().invoke(args=["revoke-subscription", "owner@example.com"])

    listener.wait_for_changes(2)
    assert listener.change_count == 2
