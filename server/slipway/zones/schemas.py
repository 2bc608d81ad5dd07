from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from slipway.core.money import Amount
from slipway.core.schemas import ApiModel, Name, PatchModel, collapse_whitespace, unchanged_field

Postcode = Annotated[
    str, StringConstraints(max_length=20, to_upper=True), AfterValidator(collapse_whitespace)
]
Postcodes = Annotated[list[Postcode], Field(max_length=500)]


class DeliveryZoneCreate(ApiModel):
    name: Name
    fee: Amount
    postcodes: Postcodes = Field(default_factory=list)


class DeliveryZoneUpdate(PatchModel):
    name: Name = unchanged_field()
    fee: Amount = unchanged_field()
    postcodes: Postcodes = unchanged_field()


class DeliveryZoneResponse(ApiModel):
    id: UUID
    name: str
    fee: Decimal
    postcodes: list[str]
