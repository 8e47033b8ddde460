from datetime import datetime

import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def test_grant_gives_the_paid_tier_without_a_plan(device, run_command):
    run_command("grant-subscription", "owner@example.com", "--days", "30")

    assert device.pull()["entitlement"] == {
        "tier": "pro",
        "plan": None,
        "trialEndsAt": None,
        "expiresAt": "2027-02-09T09:00:00.000Z",
    }


def test_grant_normalizes_the_address(device, run_command):
    result = run_command("grant-subscription", " Owner@Example.com ", "--days", "1")

    assert result.output == "The account has the paid tier until 2027-01-11T09:00:00.000Z.\n"


def test_grant_does_not_hide_the_renewal_date_of_a_purchase(device, verify, run_command):
    verify(device)

    run_command("grant-subscription", "owner@example.com", "--days", "10")

    assert device.pull()["entitlement"]["expiresAt"] == "2027-02-10T09:00:00.000Z"


def test_grant_starts_after_an_active_purchase(device, verify, run_command, clock):
    verify(device)
    run_command("grant-subscription", "owner@example.com", "--days", "10")

    clock.move_to(datetime.fromisoformat("2027-02-11T09:00:00Z"))

    assert device.pull()["entitlement"]["expiresAt"] == "2027-02-20T09:00:00.000Z"


def test_grants_add_up(device, run_command):
    run_command("grant-subscription", "owner@example.com", "--days", "10")
    run_command("grant-subscription", "owner@example.com", "--days", "5")

    assert device.pull()["entitlement"]["expiresAt"] == "2027-01-25T09:00:00.000Z"


@pytest.mark.parametrize(
    ("email", "days", "expected_text"),
    [
        ("nobody@example.com", "30", "No account has the address nobody@example.com"),
        ("nobody", "30", "Invalid value for EMAIL"),
        ("owner@example.com", "0", "Invalid value for '--days'"),
    ],
)
def test_grant_names_the_cause_of_a_refusal(device, run_command, email, days, expected_text):
    result = run_command("grant-subscription", email, "--days", days)

    assert result.exit_code != 0
    assert expected_text in result.output


def test_revoke_ends_the_grant(device, run_command):
    run_command("grant-subscription", "owner@example.com", "--days", "30")

    run_command("revoke-subscription", "owner@example.com")

    assert device.pull()["entitlement"]["tier"] == "free"


def test_revoke_keeps_a_store_subscription(device, verify, run_command):
    verify(device)
    run_command("grant-subscription", "owner@example.com", "--days", "30")

    result = run_command("revoke-subscription", "owner@example.com")

    assert result.output == "The grant has ended. The store subscription continues until 2027-02-10T09:00:00.000Z.\n"


def test_revoke_without_a_grant_fails(device, run_command):
    result = run_command("revoke-subscription", "owner@example.com")

    assert (result.exit_code, result.output) == (1, "Error: The account of owner@example.com has no active grant.\n")
