import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from maksab.mail.mailer import Mail, TransientMailError

TIMEOUT_SECONDS = 15


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr
    ca_file: Path | None = None


class SmtpMailer:
    """Sends mail over TLS with a verified certificate, never in plain text."""

    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.tls_context = ssl.create_default_context(cafile=settings.ca_file)

    def send_mail(self, mail: Mail) -> None:
        try:
            with self.open_connection() as connection:
                if self.settings.security == "starttls":
                    connection.starttls(context=self.tls_context)
                if self.settings.username:
                    connection.login(self.settings.username, self.settings.password.get_secret_value())
                connection.send_message(self.build_message(mail), to_addrs=[mail.recipient])
        except OSError as error:
            if is_permanent_failure(error):
                raise
            raise TransientMailError(f"SMTP delivery failed with {type(error).__name__}") from error

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.host, self.settings.port
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=self.tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def build_message(self, mail: Mail) -> EmailMessage:
        sender = Address("Maksab", addr_spec=self.settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message


def is_permanent_failure(error: OSError) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPResponseException):
        return error.smtp_code >= 500
    return isinstance(error, (ssl.SSLCertVerificationError, smtplib.SMTPNotSupportedError))
