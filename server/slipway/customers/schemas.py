from decimal import Decimal
from uuid import UUID

from slipway.bookings.responses import BookingSummary
from slipway.core.schemas import (
    ApiModel,
    LongText,
    Name,
    OptionalEmailAddress,
    PatchModel,
    PhoneText,
    unchanged_field,
)


class CustomerContact(ApiModel):
    name: Name
    phone: PhoneText
    email: OptionalEmailAddress = None


class CustomerCreate(CustomerContact):
    notes: LongText = ""


class CustomerUpdate(PatchModel):
    name: Name = unchanged_field()
    phone: PhoneText = unchanged_field()
    email: OptionalEmailAddress = unchanged_field()
    notes: LongText = unchanged_field()


class CustomerSummary(ApiModel):
    id: UUID
    name: str
    phone: str
    email: str | None
    notes: str
    # Bookings that were not cancelled.
    rental_count: int


class CustomerDetail(CustomerSummary):
    # Sums over all of the customer's bookings. A negative balance is a credit.
    balance: Decimal
    paid_amount: Decimal
    # The latest bookings, newest first.
    bookings: list[BookingSummary]
