from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from slipway.core.schemas import ApiModel
from slipway.fleet.models import FleetItemStatus, FleetItemType, PricePreset
from slipway.waivers.responses import AgreementBlock

MessageRole = Literal["user", "model"]
BadgeTone = Literal["muted", "info", "checkedOut", "warning", "error"]
ProposalStatus = Literal["pending", "applied", "discarded", "outdated"]


class ProposedFleetItem(ApiModel):
    name: str
    type: FleetItemType
    capacity: int
    standard_vest_count: int
    hourly_price: Decimal
    presets: list[PricePreset]
    status: FleetItemStatus
    show_online: bool


class FleetItemChange(ApiModel):
    fleet_item_id: UUID
    before: ProposedFleetItem
    after: ProposedFleetItem

    def list_changed_fields(self) -> list[str]:
        return [name for name, value in self.after if value != getattr(self.before, name)]


class ProposedZone(ApiModel):
    name: str
    fee: Decimal
    postcodes: list[str]


class AgreementChange(ApiModel):
    before_version: int
    after_text: str
    # Both texts as a rider would read them, filled in with an example rental.
    before_blocks: list[AgreementBlock]
    after_blocks: list[AgreementBlock]


class Proposal(ApiModel):
    currency: str
    new_fleet_items: list[ProposedFleetItem] = Field(default_factory=list)
    fleet_item_changes: list[FleetItemChange] = Field(default_factory=list)
    new_zones: list[ProposedZone] = Field(default_factory=list)
    agreement: AgreementChange | None = None

    @property
    def is_empty(self) -> bool:
        return self == Proposal(currency=self.currency)


class BookingLink(ApiModel):
    """A booking that an answer is about, described as it was when the answer was given."""

    booking_id: UUID
    customer_name: str
    description: str
    badge_label: str
    badge_tone: BadgeTone


class AssistantMessageCreate(ApiModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class AssistantMessageResponse(ApiModel):
    id: UUID
    sequence: int
    role: MessageRole
    text: str
    bookings: list[BookingLink]
    proposal: Proposal | None
    proposal_status: ProposalStatus | None
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def applied(self) -> bool:
        return self.proposal_status == "applied"
