from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from slipway.bookings.models import DeliveryKind
from slipway.core.dates import truncate_to_minute
from slipway.core.money import Amount
from slipway.core.schemas import ApiModel, LongText, RequiredShortText, ShortText, Timestamp
from slipway.customers.schemas import CustomerContact
from slipway.fleet.models import DurationMinutes
from slipway.zones.schemas import Postcode

MAX_LINE_COUNT = 60

# The availability check compares whole minutes.
StartTime = Annotated[Timestamp, AfterValidator(truncate_to_minute)]


class BookingLineInput(ApiModel):
    # Names the stored line that an edit keeps or changes.
    id: UUID | None = None
    fleet_item_id: UUID
    duration_minutes: DurationMinutes
    # Defaults to the booking's `starts_at`.
    starts_at: StartTime | None = None
    # Keeps the stored price when only the fleet item changes, as in a swap.
    keep_price: bool = False


class DeliveryQuoteInput(ApiModel):
    kind: DeliveryKind
    address: ShortText = ""
    postcode: Postcode | None = None
    zone_id: UUID | None = None


class DeliveryInput(DeliveryQuoteInput):
    address: RequiredShortText


class RentalInput(ApiModel):
    """What a booking's price and availability depend on."""

    # Defaults to the current minute, as for a walk-up.
    starts_at: StartTime | None = None
    lines: Annotated[list[BookingLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    delivery: DeliveryQuoteInput | None = None


class QuoteRequest(RentalInput):
    # Quotes an edit of this booking.
    booking_id: UUID | None = None


class BookingInput(RentalInput):
    customer_id: UUID | None = None
    customer: CustomerContact | None = None
    delivery: DeliveryInput | None = None
    rider_count: Annotated[int, Field(ge=1)] | None = None
    notes: LongText | None = None

    @model_validator(mode="after")
    def require_one_customer(self) -> Self:
        if (self.customer_id is None) == (self.customer is None):
            raise ValueError("exactly one of customerId and customer is required")
        return self


class BookingCreate(BookingInput):
    source: Literal["manual", "walkup"] = "manual"


class BookingUpdate(BookingInput):
    """Replaces the lines and the delivery. A reserved line that is left out is dropped."""

    version: int


class CancellationRequest(ApiModel):
    # Tax included. Defaults to nothing for a cancellation and to the amount paid for a no-show.
    cancellation_fee: Amount | None = None
