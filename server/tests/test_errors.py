import io
import json

import pytest

from tests.support import build_material, get_error

JSON_ROUTES = [("PUT", "/sync"), ("POST", "/auth/request-code"), ("POST", "/auth/verify")]
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"records": [',
    "not_utf8": b"\xff\xfe\xfd",
    "null": b"null",
    "array": b"[]",
    "wrong_types": b'{"records": {}, "email": []}',
    "non_object_record": b'{"records": [1]}',
    "huge_number": b'{"records": ' + b"9" * 10_000 + b"}",
    "lone_surrogate": rb'{"email": "\ud83d@example.com", "code": "\ud83d"}',
    "deep_arrays": b"[" * 30_000 + b"]" * 30_000,
    "deep_payload": b'{"records": [' + b'{"a":' * 5_000 + b"1" + b"}" * 5_000 + b"]}",
}


@pytest.mark.parametrize("body_name", MALFORMED_BODIES)
def test_malformed_body_is_a_400(device, body_name):
    errors = [get_error(device.request(*route, data=MALFORMED_BODIES[body_name])) for route in JSON_ROUTES]

    assert errors == [(400, "invalid_request")] * 3


@pytest.mark.parametrize(("byte_count", "expected_status"), [(4 * 1024 * 1024, 200), (4 * 1024 * 1024 + 1, 413)])
def test_push_body_is_limited_to_four_megabytes(device, byte_count, expected_status):
    assert device.request("PUT", "/sync", data=b'{"records": []}'.ljust(byte_count)).status_code == expected_status


def test_oversized_body_without_a_length_is_a_413(device):
    response = device.request(
        "PUT",
        "/sync",
        input_stream=io.BytesIO(b'{"records": []}'.ljust(5_000_000)),
        environ_overrides={"CONTENT_LENGTH": "", "wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


def test_push_of_1001_records_is_a_413(device):
    response = device.request("PUT", "/sync", json={"records": [build_material()] * 1001})

    assert get_error(response) == (413, "payload_too_large")


def test_body_of_too_many_values_is_a_413(device):
    response = device.request("PUT", "/sync", json={"records": [build_material(payload=[0] * 200_000)]})

    assert get_error(response) == (413, "payload_too_large")


def test_full_push_of_names_made_of_commas_is_accepted(device):
    results = device.push(*(build_material(f"material-{index}", "," * 120) for index in range(1000)))

    assert {result["status"] for result in results} == {"accepted"}


def test_oversized_sign_in_body_is_a_413(client):
    assert get_error(client.post("/auth/verify", data=b" " * 100_000)) == (413, "payload_too_large")


def test_record_with_many_errors_gets_a_short_answer(device):
    [result] = device.push(build_material(payload={f"field{index}": 1 for index in range(10_000)}))

    assert len(json.dumps(result)) < 500


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_wrong_method_names_the_allowed_ones(client):
    response = client.post("/sync")

    assert get_error(response) == (405, "method_not_allowed")
    assert "PUT" in response.headers["Allow"]


def test_unexpected_exception_reveals_nothing(build_app):
    def generate_code(email):
        raise RuntimeError("internal detail")

    client = build_app(services={"generate_code": generate_code}).test_client()

    response = client.post("/auth/request-code", json={"email": "owner@example.com"})

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "The server failed to handle the request."}


def test_each_response_has_its_own_request_id(client):
    assert client.get("/health").headers["X-Request-Id"] != client.get("/missing").headers["X-Request-Id"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-42", True), ('a" b', False), ("a" * 65, False)])
def test_well_formed_request_id_from_a_proxy_is_kept(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept
