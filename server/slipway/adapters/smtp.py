import asyncio
import re
import smtplib
import ssl
from contextlib import closing, suppress
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Literal, Self

from email_validator import EmailNotValidError, validate_email
from pydantic import EmailStr, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from slipway.adapters.errors import DeliveryRejectedError
from slipway.adapters.mail import Email

DEFAULT_SENDER_NAME = "Slipway"
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}
AUTHENTICATION_REQUIRED_CODE = 530
PLAIN_HEADER_TEXT = re.compile(r"[A-Za-z0-9 #&'!-]*")


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    sender_address: EmailStr
    security: Literal["starttls", "tls", "none"] = "starttls"
    port: int | None = None
    username: str | None = None
    password: SecretStr | None = None
    ca_file: Path | None = None
    timeout_seconds: float = 20

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.username and self.security == "none":
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted")
        return self


def _encode_header_text(text: str) -> str:
    """Return `text` as it is if it is plain words, and otherwise as RFC 2047 encoded words.

    `EmailMessage` would decode any encoded word inside users' text, line breaks included, and
    drops the quotes of a long display name when it folds one, which splits it at its commas.
    """
    text = " ".join(text.split())
    if PLAIN_HEADER_TEXT.fullmatch(text):
        return text
    return Header(text, "utf-8").encode(maxlinelen=64)


def _encode_address(address: str) -> str:
    """Return `address` with an IDNA domain, unless its local part needs SMTPUTF8 anyway."""
    if address.isascii():
        return address
    return validate_email(address, check_deliverability=False).ascii_email or address


def build_mime_message(email: Email, sender_address: str) -> EmailMessage:
    # 7-bit transfer encodings pass through relays that lack 8BITMIME.
    message = EmailMessage(policy.SMTP.clone(cte_type="7bit", refold_source="none"))
    sender_name = _encode_header_text(email.sender_name or DEFAULT_SENDER_NAME)
    message.set_raw("From", f"{sender_name} <{sender_address}>")
    message["To"] = _encode_address(email.recipient)
    if email.reply_to:
        message["Reply-To"] = _encode_address(email.reply_to)
    message.set_raw("Subject", _encode_header_text(email.subject))
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text)
    if email.html:
        message.add_alternative(email.html, subtype="html")
    for attachment in email.attachments:
        main_type, subtype = attachment.content_type.split("/")
        message.add_attachment(
            attachment.content, maintype=main_type, subtype=subtype, filename=attachment.filename
        )
    return message


def _raise_if_permanent(reply_code: int, reply_text: bytes | str) -> None:
    if reply_code >= 500 and reply_code != AUTHENTICATION_REQUIRED_CODE:
        text = reply_text.decode(errors="replace") if isinstance(reply_text, bytes) else reply_text
        raise DeliveryRejectedError(f"SMTP server replied {reply_code} {text}")


class SmtpMailSender:
    """Sends each email on its own connection.

    A permanent refusal of the recipient or the content raises `DeliveryRejectedError`.
    Connection, certificate and authentication failures raise their own errors, so that the
    outbox keeps retrying while an operator corrects the settings.
    """

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_email(self, email: Email) -> None:
        await asyncio.to_thread(self._deliver_email, email)

    def _deliver_email(self, email: Email) -> None:
        try:
            message = build_mime_message(email, self._settings.sender_address)
        except EmailNotValidError as error:
            raise DeliveryRejectedError(f"Invalid email address: {error}") from error
        with closing(self._open_connection()) as connection:
            self._start_session(connection)
            try:
                connection.send_message(message, from_addr=self._settings.sender_address)
            except smtplib.SMTPRecipientsRefused as error:
                _raise_if_permanent(*next(iter(error.recipients.values())))
                raise
            except smtplib.SMTPDataError as error:
                _raise_if_permanent(error.smtp_code, error.smtp_error)
                raise
            except smtplib.SMTPNotSupportedError as error:
                raise DeliveryRejectedError("The recipient address requires SMTPUTF8") from error
            # The server has accepted the message, so a failed QUIT must not cause a second send.
            with suppress(OSError):
                connection.quit()

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        port = settings.port or DEFAULT_PORTS[settings.security]
        if settings.security == "tls":
            return smtplib.SMTP_SSL(
                settings.host, port, timeout=settings.timeout_seconds, context=self._tls_context
            )
        return smtplib.SMTP(settings.host, port, timeout=settings.timeout_seconds)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.security == "starttls":
            connection.starttls(context=self._tls_context)
        if settings.username and settings.password:
            connection.login(settings.username, settings.password.get_secret_value())
