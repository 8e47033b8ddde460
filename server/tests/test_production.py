"""The production entry point on gunicorn and a Celery worker, with real SMTP."""

import json
import re
from types import SimpleNamespace

import httpx
import pytest
from pydantic import ValidationError

from dev.ai import AI_SETTINGS
from dev.billing import BILLING_SETTINGS
from dev.processes import launch_api, start_module, start_worker, stop_processes, wait_until
from maksab.config import Config
from tests.smtp_server import run_smtp_server
from tests.support import build_material


@pytest.fixture(scope="module")
def production(server_environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    log_path = directory / "server.log"
    with run_smtp_server(directory) as inbox, log_path.open("ab") as log_file:
        environment = {
            **server_environment,
            "REDIS_KEY_PREFIX": f"{server_environment['REDIS_KEY_PREFIX']}_production",
            **{name.upper(): str(value) for name, value in {**BILLING_SETTINGS, **AI_SETTINGS}.items()},
            **{f"SMTP_{name.upper()}": str(value) for name, value in inbox.settings.items()},
        }
        worker = start_worker(environment, "maksab.wsgi", log_file)
        try:
            api = launch_api(environment, "maksab.wsgi", log_file)
            with httpx.Client(base_url=api.url, timeout=30) as client:
                yield SimpleNamespace(client=client, inbox=inbox, log_path=log_path)
            stop_processes(api.process)
        finally:
            stop_processes(worker)


def receive_code(production, email):
    production.client.post("/auth/request-code", json={"email": email})
    [message] = wait_until(lambda: [item for item in production.inbox.messages if item["To"] == email], "the email")
    return re.search("[0-9]{6}", message.get_body(["plain"]).get_content()).group()


def sign_in(production, email):
    code = receive_code(production, email)
    token = production.client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    return code, token


def read_log_entries(production):
    return [json.loads(line) for line in production.log_path.read_text().splitlines()]


def test_code_from_the_worker_signs_in(production):
    _, token = sign_in(production, "first@example.com")

    assert production.client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_dev_login_does_not_work(production):
    receive_code(production, "owner@example.test")

    response = production.client.post("/auth/verify", json={"email": "owner@example.test", "code": "000000"})

    assert response.json()["code"] == "code_incorrect"


def test_browsers_get_no_cors_headers(production):
    response = production.client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "access-control-allow-origin" not in response.headers


def test_request_is_logged_as_json_with_its_id(production):
    request_id = production.client.get("/sync?since=cursor").headers["X-Request-Id"]

    [entry] = [entry for entry in read_log_entries(production) if entry.get("request_id") == request_id]

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/sync", 401)


def test_logs_hold_no_address_code_token_or_business_data(production):
    code, token = sign_in(production, "private@example.com")
    records = [build_material(name="Secret recipe"), build_material("invalid", name="Secret" * 30)]

    production.client.put("/sync", json={"records": records}, headers={"Authorization": f"Bearer {token}"})

    log_text = production.log_path.read_text()
    assert [text for text in ("private@", token, "Secret") if text in log_text] == []
    assert re.search(rf"(?<![\w.]){code}\b", log_text) is None


def test_failed_task_is_logged_without_its_arguments(production):
    production.inbox.failure_replies = ["550 No mailbox bounced@example.com"]

    production.client.post("/auth/request-code", json={"email": "bounced@example.com"})

    wait_until(lambda: "SMTPDataError" in production.log_path.read_text(), "the task's failure")
    assert "bounced@" not in production.log_path.read_text()


def test_server_refuses_to_start_without_its_secrets(tmp_path, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with (tmp_path / "output").open("wb") as output:
        exit_status = start_module(["maksab.wsgi"], {}, output).wait()

    assert exit_status == 1
    assert "secret_key" in (tmp_path / "output").read_text()


def test_short_secret_key_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="secret_key") as failure:
        Config(database_url="postgresql://", redis_url="redis://", secret_key="hunter2")

    assert "hunter2" not in str(failure.value)
