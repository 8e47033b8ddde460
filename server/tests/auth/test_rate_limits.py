from uuid import uuid4

import pytest

from tests.support import get_error


def build_client(build_app, trusted_proxy_count=0):
    config = {
        "code_requests_per_ip_per_hour": 1,
        "code_checks_per_ip_per_hour": 1,
        "trusted_proxy_count": trusted_proxy_count,
    }
    return build_app(config).test_client()


def request_code(client, peer_address="192.0.2.1", forwarded_for=""):
    return client.post(
        "/auth/request-code",
        json={"email": f"{uuid4().hex}@example.com"},
        headers={"X-Forwarded-For": forwarded_for},
        environ_base={"REMOTE_ADDR": peer_address},
    )


def test_code_requests_past_the_ip_limit_say_when_to_retry(build_app):
    client = build_client(build_app)
    request_code(client)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.json["retryAfterSeconds"] > 3000


def test_code_checks_are_limited_per_ip(build_app):
    client = build_client(build_app)
    client.post("/auth/verify", json={"email": "a@example.com", "code": "111111"})

    response = client.post("/auth/verify", json={"email": "b@example.com", "code": "111111"})

    assert get_error(response) == (429, "rate_limited")


def test_processes_share_the_count(build_app):
    request_code(build_client(build_app))

    assert request_code(build_client(build_app)).status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limit_counts_an_ipv4_address_or_an_ipv6_network(build_app, first_address, second_address, expected_status):
    client = build_client(build_app)
    request_code(client, first_address)

    assert request_code(client, second_address).status_code == expected_status


def test_forwarded_header_is_ignored_without_a_proxy(build_app):
    client = build_client(build_app)
    request_code(client, forwarded_for="198.51.100.1")

    assert request_code(client, forwarded_for="198.51.100.2").status_code == 429


def test_clients_behind_a_proxy_are_counted_apart(build_app):
    client = build_client(build_app, trusted_proxy_count=1)
    request_code(client, forwarded_for="198.51.100.1")

    assert request_code(client, forwarded_for="198.51.100.2").status_code == 204


def test_only_the_address_added_by_the_proxy_is_trusted(build_app):
    client = build_client(build_app, trusted_proxy_count=1)
    request_code(client, forwarded_for="203.0.113.1, 198.51.100.1")

    assert request_code(client, forwarded_for="203.0.113.2, 198.51.100.1").status_code == 429
