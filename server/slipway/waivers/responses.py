from datetime import date, datetime
from typing import Literal

from slipway.core.schemas import ApiModel
from slipway.fleet.models import FleetItemType
from slipway.waivers.summary import WaiverSummary

CardRequirement = Literal["required", "optional", "unavailable"]


class WaiverFleetItem(ApiModel):
    name: str
    type: FleetItemType


class WaiverForm(ApiModel):
    """All that a signer learns about the booking. It says nothing about any other person."""

    business_name: str
    country: str
    rental_day: str
    rental_time: str
    fleet_items: list[WaiverFleetItem]
    rider_count: int
    signed_waiver_count: int
    card_requirement: CardRequirement


class AgreementBlock(ApiModel):
    kind: Literal["heading", "paragraph", "bullet"]
    text: str


class Agreement(ApiModel):
    template_version: int
    sha256: str
    blocks: list[AgreementBlock]


class WaiverConfirmation(ApiModel):
    rider_names: list[str]
    # The signer's own PDF, behind a token that opens nothing else.
    copy_url: str
    # The state for the next rider.
    form: WaiverForm


class WaiverResponse(WaiverSummary):
    date_of_birth: date
    guardian_relationship: str | None
    template_version: int
    agreement_sha256: str
    ip_address: str
    staff_name: str | None
    signature_key: str
    id_photo_key: str
    voided_at: datetime | None
    void_reason: str | None


class WaiverLink(ApiModel):
    url: str


class Placeholder(ApiModel):
    # As typed in the template, braces included.
    text: str
    label: str


class WaiverTemplateResponse(ApiModel):
    version: int
    text: str
    max_length: int
    placeholders: list[Placeholder]
