from typing import Literal

from slipway.core.schemas import ApiModel, OptionalEmailAddress

BookingEmailKind = Literal["receipt", "invoice", "confirmation", "change", "cancellation"]


class EmailRecipient(ApiModel):
    # Defaults to the booking's own address.
    recipient_email: OptionalEmailAddress = None
    # Store `recipient_email` as the address for the booking's later messages.
    save_recipient: bool = False


class BookingEmailCreate(EmailRecipient):
    kind: BookingEmailKind
