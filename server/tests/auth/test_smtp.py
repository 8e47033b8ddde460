import smtplib
import ssl

import pytest

from dev.processes import find_free_port
from maksab.mail.mailer import Mail, TransientMailError
from maksab.mail.smtp import SmtpMailer, SmtpSettings
from tests.smtp_server import run_smtp_server

MAIL = Mail(recipient="owner@example.com", subject="Subject", text="Text", html="<p>Text</p>")


def build_mailer(inbox, **settings):
    return SmtpMailer(SmtpSettings(**{**inbox.settings, **settings}))


def request_code(build_app, inbox):
    app = build_app(services={"mailer": build_mailer(inbox), "generate_code": lambda email: "123456"})
    app.test_client().post("/auth/request-code", json={"email": "owner@example.com", "language": "ar"})


@pytest.fixture
def inbox(tmp_path):
    with run_smtp_server(tmp_path) as inbox:
        yield inbox


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_arabic_email_arrives_over_tls(build_app, tmp_path, security):
    with run_smtp_server(tmp_path, security) as inbox:
        request_code(build_app, inbox)

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == ("owner@example.com", "رمز الدخول إلى مكسب")
    assert "123456" in message.get_body(["plain"]).get_content()
    assert 'dir="rtl"' in message.get_body(["html"]).get_content()


def test_temporary_failures_are_retried(build_app, inbox):
    inbox.failure_replies = ["451 Try later", "451 Try later"]

    request_code(build_app, inbox)

    assert (inbox.attempt_count, len(inbox.messages)) == (3, 1)


def test_permanent_failure_is_not_retried(build_app, inbox):
    inbox.failure_replies = ["550 No such mailbox"]

    request_code(build_app, inbox)

    assert (inbox.attempt_count, len(inbox.messages)) == (1, 0)


def test_unreachable_server_is_a_transient_failure(inbox):
    with pytest.raises(TransientMailError):
        build_mailer(inbox, port=find_free_port()).send_mail(MAIL)


def test_untrusted_certificate_is_refused(inbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        build_mailer(inbox, ca_file=None).send_mail(MAIL)


def test_server_without_tls_is_refused(tmp_path):
    with run_smtp_server(tmp_path, security=None) as inbox, pytest.raises(smtplib.SMTPNotSupportedError):
        build_mailer(inbox).send_mail(MAIL)
