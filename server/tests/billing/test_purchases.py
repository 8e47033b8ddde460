from datetime import datetime

import pytest

from maksab.billing.settings import BillingSettings
from maksab.billing.verifier import StoreUnreachableError, create_purchase_verifier
from tests.support import get_error, run_concurrently

FREE = {"tier": "free", "plan": None, "trialEndsAt": None, "expiresAt": None}
TRIAL = {"trialEndsAt": "2027-01-17T09:00:00.000Z", "expiresAt": "2027-01-17T09:00:00.000Z"}


class UnreachableVerifier:
    def verify_purchase(self, evidence):
        raise StoreUnreachableError


def get_entitlement(device):
    return device.request("GET", "/billing/entitlement").json


def test_new_account_is_on_the_free_tier(device):
    assert get_entitlement(device) == FREE


def test_verified_trial_grants_the_paid_tier(device, verify):
    assert verify(device, **TRIAL).json == {"tier": "pro", "plan": "monthly", **TRIAL}


def test_pull_on_another_device_has_the_entitlement(device, sign_in, verify):
    verify(device, **TRIAL)

    assert sign_in().pull()["entitlement"] == {"tier": "pro", "plan": "monthly", **TRIAL}


def test_purchase_does_not_entitle_another_account(device, sign_in, verify):
    verify(device)

    assert get_entitlement(sign_in("other@example.com")) == FREE


def test_entitlement_ends_at_expires_at_without_a_call(device, verify, clock):
    verify(device, **TRIAL)

    clock.move_to(datetime.fromisoformat("2027-01-17T09:00:00Z"))

    assert device.pull()["entitlement"] == {"tier": "free", "plan": None, **TRIAL}


def test_repeated_evidence_changes_nothing(device, verify):
    verify(device, **TRIAL)

    assert verify(device, **TRIAL).json == {"tier": "pro", "plan": "monthly", **TRIAL}


def test_renewal_extends_the_entitlement(device, verify):
    verify(device)

    assert verify(device, expiresAt="2027-03-10T09:00:00Z").json["expiresAt"] == "2027-03-10T09:00:00.000Z"


def test_refund_ends_the_entitlement(device, verify):
    verify(device)

    assert verify(device, expiresAt="2027-01-10T08:00:00Z").json["tier"] == "free"


def test_expired_purchase_does_not_shorten_an_active_one(device, verify):
    verify(device, plan="yearly", expiresAt="2028-01-10T09:00:00Z")

    entitlement = verify(device, id="p0", expiresAt="2026-06-01T00:00:00Z").json

    assert (entitlement["plan"], entitlement["expiresAt"]) == ("yearly", "2028-01-10T09:00:00.000Z")


def test_purchase_of_another_account_is_refused(device, sign_in, verify):
    other_device = sign_in("other@example.com")
    verify(device)

    assert get_error(verify(other_device)) == (409, "purchase_in_use")
    assert get_entitlement(other_device) == FREE


def test_concurrent_accounts_cannot_share_a_purchase(sign_in, verify):
    devices = [sign_in(f"owner{index}@example.com") for index in range(4)]

    responses = run_concurrently(verify, devices)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_purchase_of_a_deleted_account_can_be_restored_to_a_new_one(device, sign_in, verify):
    verify(device)
    device.request("DELETE", "/account")

    assert verify(sign_in()).json["tier"] == "pro"


def test_second_trial_is_refused(device, verify, clock):
    verify(device, **TRIAL)
    clock.move_to(datetime.fromisoformat("2027-01-20T09:00:00Z"))

    response = verify(device, id="p2", trialEndsAt="2027-01-27T09:00:00Z", expiresAt="2027-01-27T09:00:00Z")

    assert get_error(response) == (409, "trial_already_used")
    assert get_entitlement(device)["tier"] == "free"


def test_purchase_with_a_refused_trial_counts_once_it_is_paid(device, verify, clock):
    verify(device, **TRIAL)
    clock.move_to(datetime.fromisoformat("2027-01-28T09:00:00Z"))

    response = verify(device, id="p2", trialEndsAt="2027-01-27T09:00:00Z", expiresAt="2027-02-27T09:00:00Z")

    assert response.json["tier"] == "pro"


def test_purchase_cannot_start_a_second_trial_under_its_own_id(device, verify, clock):
    verify(device, **TRIAL)
    clock.move_to(datetime.fromisoformat("2027-01-20T09:00:00Z"))

    response = verify(device, trialEndsAt="2027-01-27T09:00:00Z", expiresAt="2027-01-27T09:00:00Z")

    assert get_error(response) == (409, "trial_already_used")


def test_unrecognized_evidence_is_refused(device):
    response = device.request("POST", "/billing/verify", json={"store": "appStore", "token": "not a purchase"})

    assert get_error(response) == (422, "invalid_evidence")


def test_entitlement_in_place_of_evidence_is_refused(device):
    response = device.request("POST", "/billing/verify", json={"tier": "pro", "plan": "yearly", **TRIAL})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(("method", "path"), [("POST", "/billing/verify"), ("GET", "/billing/entitlement")])
def test_billing_requires_sign_in(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize("service_overrides", [{"purchase_verifier": UnreachableVerifier()}])
def test_unreachable_store_asks_for_a_retry(device, verify):
    assert get_error(verify(device)) == (503, "service_unavailable")


@pytest.mark.parametrize("service_overrides", [{"purchase_verifier": create_purchase_verifier(BillingSettings())}])
def test_production_verifier_never_accepts_the_fake_evidence(device, verify):
    assert get_error(verify(device)) == (503, "billing_not_configured")
    assert get_entitlement(device) == FREE
