from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from slipway.core.schemas import ApiModel, Name, RequiredShortText, ShortText
from slipway.payments.requests import CardInput
from slipway.waivers.links import LinkChannel
from slipway.waivers.signature import Strokes
from slipway.waivers.templates import TemplateText

MAX_MINOR_COUNT = 10


class WaiverPerson(ApiModel):
    name: Name
    date_of_birth: date


class WaiverParty(ApiModel):
    """An adult and the riders under 18 whom they sign for."""

    signer: WaiverPerson
    is_signer_riding: bool = True
    minors: list[WaiverPerson] = Field(default_factory=list, max_length=MAX_MINOR_COUNT)
    # The signer's relationship to `minors`, required if there are any.
    relationship: Name | None = None

    def list_riders(self) -> list[WaiverPerson]:
        return [self.signer, *self.minors] if self.is_signer_riding else self.minors


class WaiverCreate(WaiverParty):
    # Identifies the text that the signer was shown.
    agreement_sha256: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
    has_accepted: Literal[True]
    signature: Strokes
    id_photo_key: RequiredShortText
    card: CardInput | None = None


class WaiverVoid(ApiModel):
    reason: RequiredShortText


class WaiverLinkCreate(ApiModel):
    channel: LinkChannel
    # An email address or a phone number. Defaults to the booking's customer.
    recipient: ShortText | None = None


class WaiverTemplateDraft(ApiModel):
    text: TemplateText


class WaiverTemplateUpdate(WaiverTemplateDraft):
    # The version that the edit started from.
    base_version: int | None = None
