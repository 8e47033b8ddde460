from types import SimpleNamespace

import pytest
from pydantic import ValidationError

from maksab.legal.settings import LegalSettings

PAGE_PATHS = ["/privacy?lang=en", "/privacy?lang=ar", "/terms?lang=en", "/terms?lang=ar"]


@pytest.fixture
def config_overrides():
    return {"operator_name": "Pearl & Palm <W.L.L.>", "operator_email": "privacy@example.com"}


@pytest.mark.parametrize(
    ("path", "expected_heading"),
    list(zip(PAGE_PATHS, ["Privacy policy", "سياسة الخصوصية", "Terms of use", "شروط الاستخدام"], strict=True)),
)
def test_page_opens_without_sign_in_in_the_requested_language(client, path, expected_heading):
    assert f"<h1>{expected_heading}</h1>" in client.get(path).text


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_names_the_operator_as_text(client, path):
    html = client.get(path).text

    assert "Pearl &amp; Palm &lt;W.L.L.&gt;" in html
    assert 'href="mailto:privacy@example.com"' in html


@pytest.mark.parametrize("language", ["en", "ar"])
@pytest.mark.parametrize("service_overrides", [{"ai_provider": SimpleNamespace(name="Example AI")}])
def test_privacy_policy_names_the_ai_provider(client, language):
    assert "<bdi>Example AI</bdi>" in client.get(f"/privacy?lang={language}").text


@pytest.mark.parametrize("service_overrides", [{"ai_provider": None}])
def test_privacy_policy_says_when_there_is_no_ai_provider(client):
    assert "nothing is sent to an AI provider" in client.get("/privacy?lang=en").text


def test_operator_details_are_required(monkeypatch):
    monkeypatch.delenv("OPERATOR_NAME", raising=False)

    with pytest.raises(ValidationError, match="operator_name"):
        LegalSettings(operator_email="privacy@example.com")
