import json
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.config import RELAXED_LIMITS
from dev.database import SERVER_DIRECTORY
from tests.ai.support import push_consent

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
# Only an operation that takes input has invalid ("negative") requests.
CASES = [
    (path, method, mode)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    for mode in ("positive", "negative")
    if mode == "positive" or operation["parameters"] or "requestBody" in operation
]


@pytest.fixture
def config_overrides():
    return RELAXED_LIMITS


@pytest.fixture
def sign_in_subscriber(app, sign_in):
    """Signs in anew for each request, since one can sign out or delete the account. AI routes are unlocked."""

    def create_subscriber():
        email = f"{uuid4().hex}@example.com"
        device = sign_in(email)
        app.test_cli_runner().invoke(args=["grant-subscription", email, "--days", "1"])
        push_consent(device)
        return device

    return create_subscriber


def test_document_is_valid_openapi():
    schema = schemathesis.openapi.from_dict(DOCUMENT)

    assert schema.validate() is None


@pytest.mark.parametrize(("path", "method", "mode"), CASES)
def test_generated_request_gets_a_documented_answer_and_no_5xx(app, sign_in_subscriber, path, method, mode):
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]

    @settings(max_examples=20, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(case=operation.as_strategy(generation_mode=schemathesis.GenerationMode(mode)))
    def check_response(case):
        response = case.call(app=app, headers=sign_in_subscriber().headers)
        case.validate_response(
            response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
        )

    check_response()
