from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text
from sqlmodel import Field

from slipway.core.tables import DeletableRecord, reference_field

UnavailabilityReason = Literal["repair", "weather", "private_use"]


class UnavailabilityPeriod(DeletableRecord, table=True):
    __tablename__ = "unavailability_period"
    __table_args__ = (Index(None, "business_id", "ends_at"),)

    # None closes the whole fleet.
    fleet_item_id: UUID | None = reference_field("fleet_item", default=None)
    starts_at: datetime
    ends_at: datetime
    reason: UnavailabilityReason = Field(sa_type=Text)
    notes: str = ""
