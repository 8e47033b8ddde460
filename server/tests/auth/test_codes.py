import re
from datetime import timedelta

import pytest
from sqlalchemy import text

from maksab.auth.codes import generate_random_code
from tests.support import get_error, run_concurrently

EMAIL = "owner@example.com"
CODE = "123456"
WRONG_CODE = "654321"


@pytest.fixture
def service_overrides():
    return {"generate_code": lambda email: CODE}


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request-code", json={"email": email, **fields})


def verify_code(client, code=CODE, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def enter_wrong_codes(client, count):
    for _ in range(count):
        assert get_error(verify_code(client, WRONG_CODE)) == (400, "code_incorrect")


@pytest.mark.parametrize("service_overrides", [{}])
def test_emailed_code_gives_a_working_token(client, mailbox):
    request_code(client)

    token = verify_code(client, mailbox.read_code()).json["token"]

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_random_codes_have_six_digits_and_vary():
    codes = {generate_random_code("owner@example.test") for _ in range(200)}

    assert all(re.fullmatch("[0-9]{6}", code) for code in codes)
    assert len(codes) > 190


@pytest.mark.parametrize("email", [" Owner@Example.com ", "\u200fowner@example.com\u200e", "OWNER@EXAMPLE.COM\n"])
def test_address_as_typed_signs_in_to_the_same_account(client, device, email):
    request_code(client, email)

    assert verify_code(client, email=email).json["accountId"] == str(device.account_id)


@pytest.mark.parametrize("code", ["١٢٣٤٥٦", "۱۲۳۴۵۶", " 123 456 ", "\u202a123456\u202c"])
def test_code_as_typed_is_accepted(client, code):
    request_code(client)

    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "owner", "owner@example", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com", 7]
)
def test_invalid_address_is_a_field_error(client, mailbox, email):
    response = request_code(client, email)

    assert get_error(response) == (400, "invalid_request")
    assert response.json["fields"][0]["path"] == "email"
    assert mailbox.mails == []


@pytest.mark.parametrize(("language", "subject"), [("en", "Your Maksab sign-in code"), ("ar", "رمز الدخول إلى مكسب")])
def test_email_is_in_the_requested_language(client, mailbox, language, subject):
    request_code(client, language=language)

    assert mailbox.mails[0].subject == subject


def test_known_and_unknown_addresses_get_the_same_answers(client, device):
    def collect_answers(email):
        responses = [
            verify_code(client, email=email),
            request_code(client, email),
            verify_code(client, "000000", email),
        ]
        return [(response.status_code, response.text) for response in responses]

    assert collect_answers(EMAIL) == collect_answers("unknown@example.com")


def test_requesting_a_code_creates_no_account(client, engine):
    request_code(client)

    with engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM accounts")) == 0


def test_code_and_address_are_stored_only_as_digests(client, engine):
    request_code(client)

    with engine.connect() as connection:
        digests = connection.execute(text("SELECT email_digest, code_digest FROM sign_in_codes")).one()
    assert [len(digest) for digest in digests] == [32, 32]
    assert CODE.encode() not in digests.code_digest


def test_code_is_bound_to_the_secret_key(client, build_app):
    request_code(client)

    other_client = build_app({"secret_key": "another-secret-key-of-enough-length"}).test_client()

    assert get_error(verify_code(other_client)) == (400, "code_expired")


def test_code_does_not_work_for_another_address(client):
    request_code(client)

    assert get_error(verify_code(client, email="other@example.com")) == (400, "code_expired")


def test_code_works_once(client):
    request_code(client)
    verify_code(client)

    assert get_error(verify_code(client)) == (400, "code_expired")


def test_concurrent_uses_of_a_code_give_one_session(app):
    request_code(app.test_client())

    statuses = run_concurrently(lambda _: verify_code(app.test_client()).status_code, range(8))

    assert sorted(statuses) == [200] + [400] * 7


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(client, clock, age_seconds, expected_status):
    request_code(client)
    clock.shift(age_seconds)

    assert verify_code(client).status_code == expected_status


def test_new_code_replaces_the_previous_one(build_app, clock):
    codes = iter(["111111", "222222"])
    client = build_app(services={"generate_code": lambda email: next(codes)}).test_client()
    request_code(client)
    clock.shift(60)
    request_code(client)

    assert get_error(verify_code(client, "111111")) == (400, "code_incorrect")


def test_fifth_attempt_can_succeed(client):
    request_code(client)
    enter_wrong_codes(client, 4)

    assert verify_code(client).status_code == 200


def test_five_wrong_attempts_spend_the_code(client, clock):
    request_code(client)
    enter_wrong_codes(client, 5)
    clock.shift(30)

    assert get_error(verify_code(client)) == (400, "code_expired")


def test_concurrent_guesses_get_five_attempts(app):
    request_code(app.test_client())

    codes = run_concurrently(lambda _: verify_code(app.test_client(), WRONG_CODE).json["code"], range(12))

    assert codes.count("code_incorrect") == 5


def test_failure_delay_doubles_across_new_codes(client, clock):
    request_code(client)
    enter_wrong_codes(client, 5)
    delays = [verify_code(client).json["retryAfterSeconds"]]

    for _ in range(3):
        clock.shift(max(delays[-1], 60))
        request_code(client)
        enter_wrong_codes(client, 1)
        delays.append(verify_code(client).json["retryAfterSeconds"])

    assert delays == [30, 60, 120, 240]


def test_new_code_does_not_lift_the_failure_delay(client, clock):
    request_code(client)
    clock.shift(60)
    enter_wrong_codes(client, 5)
    request_code(client)

    assert get_error(verify_code(client)) == (429, "too_many_attempts")


def test_sign_in_resets_the_failure_count(client, clock):
    request_code(client)
    enter_wrong_codes(client, 4)
    verify_code(client)
    clock.shift(60)
    request_code(client)
    enter_wrong_codes(client, 4)

    assert verify_code(client).status_code == 200


def test_resend_within_a_minute_says_when_to_retry(client, clock):
    request_code(client)
    clock.shift(45)

    response = request_code(client)

    assert get_error(response) == (429, "resend_too_soon")
    assert (response.json["retryAfterSeconds"], response.headers["Retry-After"]) == (15, "15")


def test_concurrent_requests_send_one_email(app, mailbox):
    run_concurrently(lambda _: request_code(app.test_client()), range(8))

    assert len(mailbox.mails) == 1


def test_sixth_code_waits_until_the_first_is_an_hour_old(client, clock):
    for _ in range(5):
        request_code(client)
        clock.shift(60)

    response = request_code(client)
    clock.shift(3300)

    assert (response.json["code"], response.json["retryAfterSeconds"]) == ("too_many_codes", 3300)
    assert request_code(client).status_code == 204


def test_state_of_an_address_unused_for_a_week_is_deleted(client, clock, engine):
    request_code(client, "stale@example.com")
    clock.shift(timedelta(days=8))

    request_code(client)

    with engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM sign_in_codes")) == 1
