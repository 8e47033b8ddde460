import pytest

from tests.ai.support import RecordingProvider, push_consent


@pytest.fixture
def provider():
    return RecordingProvider()


@pytest.fixture
def service_overrides(provider):
    return {"ai_provider": provider}


@pytest.fixture
def subscribe(app, sign_in):
    """`subscribe(email)` returns a Device whose account has a subscription."""

    def create_subscriber(email="owner@example.com"):
        device = sign_in(email)
        result = app.test_cli_runner().invoke(args=["grant-subscription", email, "--days", "30"])
        assert result.exit_code == 0, result.output
        return device

    return create_subscriber


@pytest.fixture
def owner(subscribe):
    """A subscriber who has consented."""
    device = subscribe()
    push_consent(device)
    return device
