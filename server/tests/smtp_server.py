"""A loopback SMTP server that requires TLS and a password."""

import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import find_free_port

USERNAME = "mailer"
PASSWORD = "smtp-password"


class SmtpInbox:
    def __init__(self):
        self.settings = {}
        self.messages = []
        self.attempt_count = 0
        # The replies to the next deliveries, before they start to be accepted.
        self.failure_replies = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.attempt_count += 1
        if self.failure_replies:
            return self.failure_replies.pop(0)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@contextmanager
def run_smtp_server(directory, security="starttls"):
    """Yield an inbox whose `settings` are the SmtpSettings that reach it. `security` None offers no TLS."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "ca.pem")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    options = {
        "starttls": {"tls_context": tls_context, "require_starttls": True, "auth_required": True},
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
        None: {"auth_require_tls": False},
    }[security]

    inbox = SmtpInbox()
    port = find_free_port()
    inbox.settings = {
        "host": "127.0.0.1",
        "port": port,
        "security": security or "starttls",
        "username": USERNAME,
        "password": PASSWORD,
        "sender": "no-reply@example.com",
        "ca_file": directory / "ca.pem",
    }
    controller = Controller(inbox, "127.0.0.1", port, ready_timeout=30, authenticator=check_credentials, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
