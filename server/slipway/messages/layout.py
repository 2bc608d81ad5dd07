"""The one email layout: the same content as branded HTML and as plain text."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from slipway.adapters.mail import Attachment, Email

_templates = Environment(
    loader=PackageLoader("slipway.messages"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class EmailBrand:
    """The sender: `name` is the sender name and `reply_to` the Reply-To address."""

    name: str
    reply_to: str | None = None
    contact_lines: Sequence[str] = ()
    logo_url: str | None = None


@dataclass(frozen=True)
class DetailRow:
    label: str
    value: str
    caption: str | None = None
    is_emphasized: bool = False


@dataclass(frozen=True)
class Highlight:
    """One large value, such as a balance or a sign-in code."""

    label: str
    value: str
    caption: str | None = None


@dataclass(frozen=True)
class Button:
    label: str
    url: str
    introduction: str | None = None


@dataclass(frozen=True)
class EmailContent:
    """Plain text throughout, in the order shown. Each detail group is a ruled block."""

    subject: str
    heading: str
    paragraphs: Sequence[str] = ()
    highlight: Highlight | None = None
    button: Button | None = None
    detail_groups: Sequence[Sequence[DetailRow]] = ()
    notes: Sequence[str] = ()


def build_email(
    recipient: str,
    brand: EmailBrand,
    content: EmailContent,
    attachments: Sequence[Attachment] = (),
) -> Email:
    return Email(
        recipient=recipient,
        subject=content.subject,
        text=_templates.get_template("email.txt").render(brand=brand, content=content),
        html=_templates.get_template("email.html").render(brand=brand, content=content),
        sender_name=brand.name,
        reply_to=brand.reply_to,
        attachments=tuple(attachments),
    )
