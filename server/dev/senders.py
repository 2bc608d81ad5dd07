"""Stand-ins that record messages instead of sending them."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from slipway.adapters.errors import DeliveryRejectedError
from slipway.adapters.mail import Attachment, Email

# Mail to this domain is rejected, to show how the app reports a wrong address.
REJECTED_DOMAIN = "@rejected.example.com"


@dataclass(frozen=True)
class SentMessage:
    channel: str
    recipient: str
    subject: str
    body: str
    html: str | None = None
    attachments: Sequence[Attachment] = ()
    data: Mapping[str, str] = field(default_factory=dict)


class RecordingSender:
    """A `MailSender`, `SmsSender` and `PushSender` in one."""

    def __init__(self, on_message: Callable[[SentMessage], None] = lambda message: None) -> None:
        self.messages: list[SentMessage] = []
        self.on_message = on_message

    def record_message(self, message: SentMessage) -> None:
        self.messages.append(message)
        self.on_message(message)

    async def send_email(self, email: Email) -> None:
        if email.recipient.endswith(REJECTED_DOMAIN):
            raise DeliveryRejectedError(f"recipient={email.recipient} does not exist")
        self.record_message(
            SentMessage(
                "email", email.recipient, email.subject, email.text, email.html, email.attachments
            )
        )

    async def send_sms(self, phone: str, text: str) -> None:
        self.record_message(SentMessage("sms", phone, "", text))

    async def send_notification(
        self, staff_id: UUID, title: str, body: str, data: Mapping[str, str]
    ) -> None:
        self.record_message(SentMessage("push", str(staff_id), title, body, data=data))
