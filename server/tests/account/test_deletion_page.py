import pytest

from tests.support import get_error

EMAIL = "owner@example.com"


@pytest.fixture
def service_overrides():
    return {"generate_code": lambda email: "123456"}


def request_code(client, email=EMAIL, language="en"):
    return client.post(f"/account/delete?lang={language}", data={"email": email})


def confirm_deletion(client, code="123456"):
    return client.post("/account/delete/confirm?lang=en", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_tag"),
    [
        ("", "", '<html lang="ar" dir="rtl">'),
        ("", "en-GB,en;q=0.9", '<html lang="en" dir="ltr">'),
        ("?lang=ar", "en", '<html lang="ar" dir="rtl">'),
    ],
)
def test_page_follows_the_link_then_the_browser_language(client, query, accept_language, expected_tag):
    assert expected_tag in client.get(f"/account/delete{query}", headers={"Accept-Language": accept_language}).text


def test_emailed_code_deletes_the_account(client, device):
    request_code(client)

    response = confirm_deletion(client, "١٢٣٤٥٦")

    assert "We deleted the account" in response.text
    assert get_error(device.request("GET", "/sync")) == (401, "account_deleted")


def test_email_says_that_the_code_deletes_the_account(client, mailbox):
    request_code(client, language="ar")

    assert mailbox.mails[0].subject == "رمز حذف حسابك في مكسب"


def test_wrong_code_keeps_the_account_and_the_form(client, device):
    request_code(client)

    response = confirm_deletion(client, "000000")

    assert "That code is not right" in response.text
    assert 'name="code"' in response.text
    assert device.request("GET", "/sync").status_code == 200


def test_sign_in_code_cannot_delete(client, device):
    client.post("/auth/request-code", json={"email": EMAIL})

    assert confirm_deletion(client).status_code == 400
    assert device.request("GET", "/sync").status_code == 200


def test_deletion_code_cannot_sign_in(client):
    request_code(client)

    assert client.post("/auth/verify", json={"email": EMAIL, "code": "123456"}).status_code == 400


def test_page_does_not_reveal_an_account_before_the_code(client, device):
    known_page = request_code(client).text
    unknown_page = request_code(client, "other@example.com").text

    assert known_page == unknown_page.replace("other@", "owner@")


def test_address_without_an_account_is_told_so_after_the_code(client):
    request_code(client)

    assert "There is no account with this email" in confirm_deletion(client).text


def test_invalid_address_is_shown_again_as_text(client):
    response = request_code(client, '"><b>')

    assert "Enter an email such as" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_resend_says_how_long_to_wait(client):
    request_code(client)

    assert "Minutes to wait: 1" in request_code(client).text


@pytest.mark.parametrize("config_overrides", [{"code_requests_per_ip_per_hour": 1}])
def test_page_shares_the_ip_limit_with_the_api(client):
    client.post("/auth/request-code", json={"email": "other@example.com"})

    response = request_code(client)

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_oversized_form_gets_the_page_again(client):
    response = request_code(client, "a" * 100_000)

    assert (response.status_code, response.mimetype) == (413, "text/html")
