from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field as PydanticField
from sqlalchemy import Index, Text
from sqlmodel import Field

from slipway.core.money import Amount
from slipway.core.schemas import ApiModel
from slipway.core.tables import DeletableRecord, json_field

FleetItemType = Literal["jet_ski", "boat", "kayak", "paddleboard", "other"]
FleetItemStatus = Literal["active", "maintenance", "retired"]

MIN_DURATION_MINUTES = 5
MAX_DURATION_MINUTES = 30 * 24 * 60
DurationMinutes = Annotated[int, PydanticField(ge=MIN_DURATION_MINUTES, le=MAX_DURATION_MINUTES)]


class PricePreset(ApiModel):
    duration_minutes: DurationMinutes
    price: Amount


class FleetItem(DeletableRecord, table=True):
    __tablename__ = "fleet_item"
    __table_args__ = (Index(None, "business_id"),)

    name: str
    type: FleetItemType = Field(sa_type=Text)
    capacity: int
    hourly_price: Decimal
    presets: list[PricePreset] = json_field(list[PricePreset], default_factory=list)
    status: FleetItemStatus = Field(default="active", sa_type=Text)
    show_online: bool = True
    standard_vest_count: int
