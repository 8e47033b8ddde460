import pytest
from pydantic import ValidationError

from maksab.ai.openai_provider import create_ai_provider
from maksab.ai.settings import AiSettings
from tests.ai.support import post_question, post_scan, push_consent, withdraw_consent
from tests.support import get_error

for_each_call = pytest.mark.parametrize("post", [post_question, post_scan])


@pytest.mark.parametrize(("method", "path"), [("POST", "/ai/ask"), ("POST", "/ai/scan"), ("GET", "/ai/provider")])
def test_call_without_token_is_unauthorized(client, method, path):
    assert client.open(path, method=method, json={}).status_code == 401


@for_each_call
def test_free_account_does_not_reach_provider(device, provider, post):
    push_consent(device)

    assert get_error(post(device)) == (402, "subscription_required")
    assert provider.calls == []


@for_each_call
def test_account_without_consent_does_not_reach_provider(subscribe, provider, post):
    assert get_error(post(subscribe())) == (403, "consent_required")
    assert provider.calls == []


@for_each_call
def test_account_that_withdrew_consent_does_not_reach_provider(owner, provider, post):
    withdraw_consent(owner)

    assert get_error(post(owner)) == (403, "consent_required")
    assert provider.calls == []


@for_each_call
def test_consent_for_another_provider_does_not_reach_provider(owner, provider, post):
    push_consent(owner, provider_name="Another AI", updatedAt="2025-01-02T10:00:00.000Z")

    assert get_error(post(owner)) == (403, "consent_required")
    assert provider.calls == []


def test_provider_is_named_before_consent_without_being_called(device, provider):
    assert device.request("GET", "/ai/provider").json == {"name": "Sample AI"}
    assert provider.calls == []


@for_each_call
@pytest.mark.parametrize("service_overrides", [{"ai_provider": None}])
def test_server_without_provider_says_so(owner, post):
    assert get_error(post(owner)) == (503, "ai_not_configured")


@pytest.mark.parametrize("service_overrides", [{"ai_provider": None}])
def test_server_without_provider_has_no_provider_name(device):
    assert device.request("GET", "/ai/provider").json == {"name": None}


def test_there_is_no_default_provider():
    assert create_ai_provider(AiSettings()) is None


def test_partial_provider_settings_are_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        AiSettings(ai_api_key="key", ai_model="model", ai_provider_name="Provider")
