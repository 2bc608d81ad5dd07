from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from slipway.core.tables import BusinessRecord, reference_field

WaiverStatus = Literal["signed", "void"]


class Waiver(BusinessRecord, table=True):
    """One rider's signed agreement. Only `status` and the void fields ever change.

    The waivers that a guardian signs together share their text, images and PDF.
    """

    booking_id: UUID = reference_field("booking", index=True)
    # Shared by the booking's waivers that have the same name and date of birth.
    rider_id: UUID
    rider_name: str
    date_of_birth: date
    guardian_name: str | None = None
    guardian_relationship: str | None = None
    status: WaiverStatus = Field(default="signed", sa_type=Text)

    agreement_text: str
    agreement_sha256: str
    template_version: int
    signed_at: datetime
    ip_address: str
    # The staff member whose device was used. None for the web link.
    staff_id: UUID | None = None
    signature_key: str
    id_photo_key: str
    pdf_key: str

    # The card on file, as saved with the card gateway.
    card_reference: str | None = None
    card_label: str | None = None
    cardholder_name: str | None = None

    voided_at: datetime | None = None
    void_reason: str | None = None
