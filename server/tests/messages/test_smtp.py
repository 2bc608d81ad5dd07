import smtplib
import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from slipway.adapters.errors import DeliveryRejectedError
from slipway.adapters.mail import Attachment, Email
from slipway.adapters.smtp import SmtpSettings
from tests.messages.smtp_server import run_smtp_server

EMAIL = Email(
    recipient="elena@example.com",
    subject="Invoice from Łódź Boats",
    text="Total 132,00 €",
    html="<p>Total 132,00 €</p>",
    sender_name='Łódź "Boats", Inc.',
    reply_to="hello@example.org",
    attachments=(Attachment("INV-000001.pdf", "application/pdf", b"%PDF\x00\xff"),),
)
CREDENTIALS = {"username": "slipway", "password": "correct"}


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def ca_file(certificate_authority, tmp_path):
    path = tmp_path / "ca.pem"
    certificate_authority.cert_pem.write_to_path(path)
    return path


def authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == b"correct", handled=False)


def run_secure_server(security, certificate_authority, hostname="127.0.0.1"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(hostname).configure_cert(context)
    options = {"authenticator": authenticate_client}
    if security == "tls":
        return run_smtp_server(context, auth_require_tls=False, **options)
    return run_smtp_server(
        tls_context=context, require_starttls=True, auth_required=True, **options
    )


async def test_message_arrives_with_both_bodies_attachment_and_business_headers():
    async with run_smtp_server() as inbox:
        await inbox.create_sender().send_email(EMAIL)

    [message] = inbox.messages
    [sender] = message["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (EMAIL.sender_name, "mail@example.com")
    assert message["Reply-To"] == EMAIL.reply_to
    assert message["Subject"] == EMAIL.subject
    assert message.get_body(["plain"]).get_content().strip() == EMAIL.text
    assert message.get_body(["html"]).get_content().strip() == EMAIL.html
    [attachment] = message.iter_attachments()
    assert attachment.get_filename() == "INV-000001.pdf"
    assert attachment.get_content() == b"%PDF\x00\xff"


async def test_line_breaks_in_a_name_or_subject_add_no_header():
    text = "Boats\r\nBcc: other@example.com"
    async with run_smtp_server() as inbox:
        await inbox.create_sender().send_email(replace(EMAIL, sender_name=text, subject=text))

    [message] = inbox.messages
    assert message["Bcc"] is None
    assert message["Subject"] == "Boats Bcc: other@example.com"


async def test_international_domain_is_sent_as_idna():
    async with run_smtp_server() as inbox:
        await inbox.create_sender().send_email(replace(EMAIL, recipient="jo@müller.de"))

    assert inbox.messages[0]["To"] == "jo@xn--mller-kva.de"


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_authenticated_delivery_over_tls(security, certificate_authority, ca_file):
    async with run_secure_server(security, certificate_authority) as inbox:
        sender = inbox.create_sender(security=security, ca_file=ca_file, **CREDENTIALS)
        await sender.send_email(EMAIL)

    assert len(inbox.messages) == 1


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(security, certificate_authority):
    async with run_secure_server(security, certificate_authority) as inbox:
        with pytest.raises(ssl.SSLCertVerificationError):
            await inbox.create_sender(security=security, **CREDENTIALS).send_email(EMAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_certificate_for_another_host_is_refused(security, certificate_authority, ca_file):
    async with run_secure_server(security, certificate_authority, "other.example.com") as inbox:
        with pytest.raises(ssl.SSLCertVerificationError, match="mismatch"):
            await inbox.create_sender(security=security, ca_file=ca_file).send_email(EMAIL)


async def test_starttls_never_falls_back_to_plain_text():
    async with run_smtp_server() as inbox:
        with pytest.raises(smtplib.SMTPNotSupportedError):
            await inbox.create_sender(security="starttls").send_email(EMAIL)


async def test_wrong_password_is_retryable(certificate_authority, ca_file):
    async with run_secure_server("starttls", certificate_authority) as inbox:
        sender = inbox.create_sender(
            security="starttls", ca_file=ca_file, username="slipway", password="wrong"
        )
        with pytest.raises(smtplib.SMTPAuthenticationError):
            await sender.send_email(EMAIL)


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 No such user", DeliveryRejectedError),
        ("451 Try again later", smtplib.SMTPRecipientsRefused),
        ("530 Authentication required", smtplib.SMTPRecipientsRefused),
    ],
)
async def test_only_a_permanent_recipient_refusal_is_a_rejection(reply, expected_error):
    async with run_smtp_server() as inbox:
        inbox.recipient_replies[EMAIL.recipient] = reply
        with pytest.raises(expected_error):
            await inbox.create_sender().send_email(EMAIL)


def test_settings_come_from_the_environment_and_default_to_starttls(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "smtp.example.com")
    monkeypatch.setenv("SMTP_SENDER_ADDRESS", "mail@example.com")

    settings = SmtpSettings()

    assert (settings.host, settings.security) == ("smtp.example.com", "starttls")


def test_settings_refuse_a_password_without_encryption():
    with pytest.raises(ValidationError, match="unencrypted") as error:
        SmtpSettings(host="h", sender_address="a@example.com", security="none", **CREDENTIALS)

    assert "correct" not in str(error.value)


@pytest.mark.parametrize(
    "name",
    [
        "Sun, Sea and Sand Watersports of Key Biscayne, Miami Beach and Fort Lauderdale, Inc.",
        "Водный спорт, катера и каяки <Сочи>, прокат на весь день и на каждый час",
        "=?utf-8?q?Boats=0ABcc=3A_other=40example=2Ecom?=",
    ],
)
async def test_any_business_name_stays_one_sender_and_one_subject(name):
    async with run_smtp_server() as inbox:
        await inbox.create_sender().send_email(replace(EMAIL, sender_name=name, subject=name))

    [message] = inbox.messages
    [sender] = message["From"].addresses
    assert sender.addr_spec == "mail@example.com"
    # Python's parser adds a space between the encoded words of a display name.
    assert sender.display_name.replace(" ", "") == name.replace(" ", "")
    assert (message["Subject"], message["Bcc"]) == (name, None)
