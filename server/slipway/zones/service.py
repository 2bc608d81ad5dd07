from uuid import UUID

from sqlalchemy import func
from sqlmodel import col

from slipway.business.locks import lock_business
from slipway.core.context import BusinessContext
from slipway.core.errors import InvalidFieldError
from slipway.core.money import normalize_amount
from slipway.zones.models import DeliveryZone
from slipway.zones.postcodes import index_zones_by_postcode, normalize_postcode
from slipway.zones.schemas import DeliveryZoneCreate, DeliveryZoneUpdate


async def list_zones(context: BusinessContext) -> list[DeliveryZone]:
    return await context.list_records(DeliveryZone, order_by=func.lower(DeliveryZone.name))


async def find_zone_by_postcode(context: BusinessContext, postcode: str) -> DeliveryZone | None:
    country = context.business.country
    zones = index_zones_by_postcode(await context.list_records(DeliveryZone), country)
    return zones.get(normalize_postcode(postcode, country))


async def create_zone(context: BusinessContext, request: DeliveryZoneCreate) -> DeliveryZone:
    context.require_owner()
    zone = context.add_record(DeliveryZone, **request.model_dump(by_alias=False))
    await normalize_zone(context, zone)
    return zone


async def update_zone(
    context: BusinessContext, zone_id: UUID, request: DeliveryZoneUpdate
) -> DeliveryZone:
    context.require_owner()
    zone = await context.get_record(DeliveryZone, zone_id)
    await normalize_zone(context, zone.sqlmodel_update(request.get_changes()))
    return zone


async def delete_zone(context: BusinessContext, zone_id: UUID) -> None:
    zone = await context.get_record(DeliveryZone, zone_id)
    zone.deleted_at = context.now


async def normalize_zone(context: BusinessContext, zone: DeliveryZone) -> None:
    """Drop blank and repeated postcodes, and refuse one that selects another zone."""
    country = context.business.country
    zone.fee = normalize_amount(zone.fee, context.business.currency, "fee")
    postcodes = {normalize_postcode(postcode, country): postcode for postcode in zone.postcodes}
    postcodes.pop("", None)
    zone.postcodes = list(postcodes.values())

    # The business's lock keeps two zones from taking one postcode at once.
    await lock_business(context)
    other_zones = await context.list_records(DeliveryZone, col(DeliveryZone.id) != zone.id)
    zones_by_postcode = index_zones_by_postcode(other_zones, country)
    for normalized_postcode, postcode in postcodes.items():
        if other_zone := zones_by_postcode.get(normalized_postcode):
            raise InvalidFieldError(
                "postcodes",
                "postcode_in_use",
                f"postcode={postcode} belongs to zone_id={other_zone.id}",
                postcode=postcode,
                zone_name=other_zone.name,
            )
