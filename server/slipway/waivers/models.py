from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from slipway.core.tables import BusinessRecord, reference_field

WaiverStatus = Literal["signed", "void"]


class Waiver(BusinessRecord, table=True):
    booking_id: UUID = reference_field("booking", index=True)
    rider_name: str
    date_of_birth: date
    status: WaiverStatus = Field(default="signed", sa_type=Text)
    signed_at: datetime
    guardian_name: str | None = None

    # The card on file, as saved with the card gateway.
    card_reference: str | None = None
    card_label: str | None = None
    cardholder_name: str | None = None
