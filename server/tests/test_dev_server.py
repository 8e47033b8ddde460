import signal

import httpx
import psutil
import pytest

from dev.processes import find_free_port, is_api_ready, kill_process_tree, start_module, wait_until
from dev.services import generate_dev_code


def test_only_the_test_domain_gets_the_fixed_code():
    assert generate_dev_code("anyone@example.test") == "000000"
    assert {generate_dev_code("anyone@notexample.test") for _ in range(3)} != {"000000"}


def test_test_address_signs_in_twice_in_a_row(live_api, empty_stores):
    body = {"email": "owner@example.test", "code": "000000"}
    statuses = []
    for _ in range(2):
        httpx.post(f"{live_api.url}/auth/request-code", json=body)
        statuses.append(httpx.post(f"{live_api.url}/auth/verify", json=body).status_code)

    assert statuses == [200, 200]


@pytest.mark.parametrize(("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)])
def test_only_a_local_preview_gets_cors_headers(live_api, origin, is_allowed):
    response = httpx.get(f"{live_api.url}/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed


def test_unreachable_services_are_named_with_their_settings(tmp_path):
    port = find_free_port()
    environment = {
        "DATABASE_URL": f"postgresql://owner:hunter2@127.0.0.1:{port}/maksab",
        "REDIS_URL": f"redis://127.0.0.1:{port}/0",
    }

    with (tmp_path / "output").open("wb") as output:
        exit_status = start_module(["dev"], environment, output).wait()

    message = (tmp_path / "output").read_text()
    assert exit_status == 1
    assert f"postgresql://owner:***@127.0.0.1:{port}/maksab. Start it, or set DATABASE_URL." in message
    assert f"redis://127.0.0.1:{port}/0. Start it, or set REDIS_URL." in message


def test_sigterm_stops_the_api_and_the_worker(server_environment):
    port = find_free_port()
    process = start_module(["dev"], {**server_environment, "HOST": "127.0.0.1", "PORT": str(port)}, None)
    try:
        wait_until(lambda: is_api_ready(f"http://127.0.0.1:{port}"), "the dev API")
        children = psutil.Process(process.pid).children()
        process.send_signal(signal.SIGTERM)
        exit_status = process.wait(30)
    finally:
        kill_process_tree(process)

    assert exit_status == 0
    assert [child.is_running() for child in children] == [False, False]
