from datetime import timedelta
from uuid import uuid4

import pytest
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token

from tests.support import create_device, get_error


def pull_with_token(client, token):
    return client.get("/sync", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sync"), ("PUT", "/sync"), ("DELETE", "/account"), ("POST", "/auth/sign-out")]
)
def test_route_needs_a_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi", "Bearer a=b"])
def test_malformed_authorization_is_refused(client, header):
    assert get_error(client.get("/sync", headers={"Authorization": header})) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(client, build_app):
    other_app = build_app({"secret_key": "another-secret-key-of-enough-length"})

    response = pull_with_token(client, create_device(other_app, "owner@example.com").token)

    assert get_error(response) == (401, "unauthorized")


def test_token_of_another_type_is_refused(app, client, device):
    with app.app_context():
        claims = {"sid": decode_token(device.token)["sid"]}
        token = create_refresh_token(str(device.account_id), additional_claims=claims)

    assert get_error(pull_with_token(client, token)) == (401, "unauthorized")


def test_token_without_a_session_row_is_refused(app, client, device):
    with app.app_context():
        token = create_access_token(str(device.account_id), additional_claims={"sid": str(uuid4())})

    assert get_error(pull_with_token(client, token)) == (401, "unauthorized")


def test_sign_out_revokes_the_token(device):
    assert device.request("POST", "/auth/sign-out").status_code == 204

    assert get_error(device.request("GET", "/sync")) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(sign_in):
    phone, tablet = sign_in(), sign_in()

    phone.request("POST", "/auth/sign-out")

    assert tablet.request("GET", "/sync").status_code == 200


def test_active_session_never_expires(clock, device):
    statuses = []
    for _ in range(4):
        clock.shift(timedelta(days=300))
        statuses.append(device.request("GET", "/sync").status_code)

    assert statuses == [200, 200, 200, 200]


def test_session_idle_for_over_a_year_expires(clock, device):
    clock.shift(timedelta(days=366))

    assert get_error(device.request("GET", "/sync")) == (401, "unauthorized")
