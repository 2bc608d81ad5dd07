from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from slipway.core.schemas import ApiModel
from slipway.core.tables import BusinessRecord, json_field, reference_field

InspectionPhase = Literal["out", "in"]
SuggestedChargeKind = Literal["late", "fuel", "lost_item"]


class SuggestedCharge(ApiModel):
    kind: SuggestedChargeKind
    amount: Decimal
    reason: str


class Inspection(BusinessRecord, table=True):
    booking_id: UUID = reference_field("booking", index=True)
    booking_line_id: UUID = reference_field("booking_line")
    staff_id: UUID | None = None
    phase: InspectionPhase = Field(sa_type=Text)
    fuel_pct: int | None = None
    vest_count: int
    notes: str = ""
    has_damage: bool = False
    photo_keys: list[str] = json_field(list[str], default_factory=list)
    occurred_at: datetime
    late_minutes: int = 0
    missing_vest_count: int = 0
    # Charges offered after a check-in, until staff add or skip them.
    suggested_charges: list[SuggestedCharge] = json_field(
        list[SuggestedCharge], default_factory=list
    )
