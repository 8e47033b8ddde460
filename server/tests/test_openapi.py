import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.config import RELAXED_LIMITS
from dev.database import SERVER_DIRECTORY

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


def test_document_is_valid_openapi():
    schema = schemathesis.openapi.from_dict(DOCUMENT)

    assert schema.validate() is None


@pytest.mark.parametrize(("path", "method", "mode"), CASES)
def test_generated_request_gets_a_documented_answer_and_no_5xx(app, sign_in, path, method, mode):
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]

    @settings(max_examples=30, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(case=operation.as_strategy(generation_mode=schemathesis.GenerationMode(mode)))
    def check_response(case):
        response = case.call(app=app, headers=sign_in().headers)
        case.validate_response(
            response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
        )

    check_response()
