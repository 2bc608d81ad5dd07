from typing import Annotated
from uuid import UUID

from pydantic import Field

from slipway.bookings.requests import DeliveryInput
from slipway.core.money import Amount
from slipway.core.schemas import ApiModel, BusinessDate, EmailAddress, Timestamp
from slipway.customers.schemas import CustomerContact
from slipway.fleet.models import MIN_DURATION_MINUTES
from slipway.payments.requests import CardInput
from slipway.zones.schemas import Postcode

MAX_ONLINE_LINE_COUNT = 10
MAX_ONLINE_DURATION_MINUTES = 12 * 60

OnlineDuration = Annotated[int, Field(ge=MIN_DURATION_MINUTES, le=MAX_ONLINE_DURATION_MINUTES)]


class FleetSelection(ApiModel):
    # Repeat the parameter for fleet items that are booked together.
    fleet_item_id: Annotated[list[UUID], Field(min_length=1, max_length=MAX_ONLINE_LINE_COUNT)]


class SlotSearch(FleetSelection):
    date: BusinessDate
    duration_minutes: OnlineDuration


class WidgetLineInput(ApiModel):
    fleet_item_id: UUID
    duration_minutes: OnlineDuration


WidgetLines = Annotated[
    list[WidgetLineInput], Field(min_length=1, max_length=MAX_ONLINE_LINE_COUNT)
]


class WidgetDeliveryArea(ApiModel):
    postcode: Postcode | None = None
    zone_id: UUID | None = None


class WidgetQuoteRequest(ApiModel):
    lines: WidgetLines
    delivery: WidgetDeliveryArea | None = None


class OnlineContact(CustomerContact):
    email: EmailAddress


class OnlineBookingCreate(ApiModel):
    customer: OnlineContact
    starts_at: Timestamp
    lines: WidgetLines
    rider_count: Annotated[int, Field(ge=1)] | None = None
    delivery: DeliveryInput | None = None
    # The total that the customer saw. It sets no price: a different total refuses the booking.
    expected_total: Amount | None = None


class DepositCreate(ApiModel):
    card: CardInput
