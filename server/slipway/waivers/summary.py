from datetime import datetime
from uuid import UUID

from slipway.core.schemas import ApiModel
from slipway.waivers.models import WaiverStatus


class WaiverSummary(ApiModel):
    """A waiver in a booking's detail. Each field is read from the column of the same name."""

    id: UUID
    rider_id: UUID
    rider_name: str
    guardian_name: str | None
    status: WaiverStatus
    signed_at: datetime
    card_label: str | None
    cardholder_name: str | None
