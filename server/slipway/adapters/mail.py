from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Attachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    sender_name: str | None = None
    reply_to: str | None = None
    attachments: Sequence[Attachment] = ()


class MailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise `DeliveryRejectedError` if the refusal is permanent."""
