import pytest
from sqlalchemy import text

from dev.processes import wait_until
from maksab.sockets import notify_account
from tests.support import build_material


def test_push_notifies_another_device_through_another_process(sign_in, connect_socket):
    phone, tablet = sign_in(), sign_in()
    tablet_socket = connect_socket(tablet.token)

    phone.push(build_material())

    tablet_socket.wait_for_changes()
    assert tablet_socket.change_count == 1


@pytest.fixture
def flush_events(sign_in, connect_socket):
    """Returns once every earlier event is delivered: Redis and the API both keep events in order."""
    device = sign_in("marker@example.com")
    listener = connect_socket(device.token)

    def flush():
        expected_count = listener.change_count + 1
        device.push(build_material(f"marker-{expected_count}"))
        listener.wait_for_changes(expected_count)

    return flush


def test_push_does_not_notify_another_account(sign_in, connect_socket, flush_events):
    other_socket = connect_socket(sign_in("other@example.com").token)

    sign_in().push(build_material())

    flush_events()
    assert other_socket.change_count == 0


def test_push_without_changes_notifies_nobody(device, sign_in, connect_socket, flush_events):
    device.push(build_material())
    flush_events()
    own_socket = connect_socket(device.token)
    other_socket = connect_socket(sign_in("other@example.com").token)

    device.push(build_material())

    flush_events()
    assert (own_socket.change_count, other_socket.change_count) == (0, 0)


def test_notify_account_reaches_its_devices(app, device, connect_socket):
    listener = connect_socket(device.token)

    with app.app_context():
        notify_account(device.account_id)

    listener.wait_for_changes()
    assert listener.change_count == 1


@pytest.mark.parametrize("token", [None, "", "not-a-token", 42, {"nested": []}, "\ud83d"])
def test_socket_with_invalid_token_is_refused(connect_socket, token):
    assert connect_socket(token).refusal == {"message": "unauthorized"}


def test_socket_of_signed_out_session_is_refused(device, connect_socket):
    device.request("POST", "/auth/sign-out")

    assert connect_socket(device.token).refusal == {"message": "unauthorized"}


def test_socket_of_deleted_account_is_refused(device, connect_socket):
    device.request("DELETE", "/account")

    assert connect_socket(device.token).refusal == {"message": "account_deleted"}


def test_sign_out_disconnects_only_that_session(sign_in, connect_socket):
    phone, tablet = sign_in(), sign_in()
    phone_socket, tablet_socket = connect_socket(phone.token), connect_socket(tablet.token)

    phone.request("POST", "/auth/sign-out")
    tablet.push(build_material())

    tablet_socket.wait_for_changes()
    assert wait_until(lambda: phone_socket.disconnect_reason, "the disconnection") == "server disconnect"
    assert tablet_socket.disconnect_reason is None


def test_account_deletion_disconnects_other_devices(sign_in, connect_socket):
    tablet_socket = connect_socket(sign_in().token)

    sign_in().request("DELETE", "/account")

    assert wait_until(lambda: tablet_socket.disconnect_reason, "the disconnection") == "server disconnect"


def test_revoked_session_that_is_still_connected_receives_nothing(sign_in, connect_socket, engine, flush_events):
    revoked_device = sign_in()
    revoked_socket = connect_socket(revoked_device.token)
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM sessions WHERE account_id = :id"), {"id": revoked_device.account_id})

    sign_in().push(build_material())

    flush_events()
    assert revoked_socket.change_count == 0
