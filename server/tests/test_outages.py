import pytest

from dev.processes import find_free_port
from tests.support import build_material, create_device, get_error


@pytest.fixture
def app_without_redis(build_app):
    return build_app({"redis_url": f"redis://127.0.0.1:{find_free_port()}/0"}, run_tasks_inline=False)


@pytest.fixture
def app_without_postgresql(build_app):
    return build_app({"database_url": f"postgresql://127.0.0.1:{find_free_port()}/maksab"})


def test_server_is_ready_with_both_services(client):
    assert client.get("/ready").json == {"status": "ok"}


def test_server_without_redis_is_ready_but_degraded(app_without_redis):
    response = app_without_redis.test_client().get("/ready")

    assert (response.status_code, response.json) == (200, {"status": "degraded"})


def test_sync_works_without_redis(app_without_redis):
    device = create_device(app_without_redis, "owner@example.com")

    device.push(build_material())

    assert device.pull()["records"] == [build_material()]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revocation_works_without_redis(app_without_redis, method, path):
    device = create_device(app_without_redis, "owner@example.com")

    assert device.request(method, path).status_code == 204
    assert device.request("GET", "/sync").status_code == 401


def test_code_that_could_not_be_queued_does_not_count_as_sent(app_without_redis, build_app):
    body = {"email": "owner@example.com"}

    response = app_without_redis.test_client().post("/auth/request-code", json=body)

    assert get_error(response) == (503, "service_unavailable")
    assert build_app().test_client().post("/auth/request-code", json=body).status_code == 204


def test_server_without_postgresql_is_healthy_but_not_ready(app_without_postgresql):
    client = app_without_postgresql.test_client()

    assert client.get("/health").status_code == 200
    assert get_error(client.get("/ready")) == (503, "service_unavailable")


def test_database_outage_does_not_sign_a_device_out(device, app_without_postgresql):
    response = app_without_postgresql.test_client().get("/sync", headers=device.headers)

    assert get_error(response) == (503, "service_unavailable")
