from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.zones import service
from slipway.zones.schemas import DeliveryZoneCreate, DeliveryZoneResponse, DeliveryZoneUpdate

router = APIRouter(prefix="/delivery-zones", tags=["zones"])


@router.get("")
async def list_delivery_zones(context: StaffContext) -> list[DeliveryZoneResponse]:
    return [DeliveryZoneResponse.from_record(zone) for zone in await service.list_zones(context)]


@router.post("", status_code=201)
async def create_delivery_zone(
    context: OwnerContext, idempotency: Idempotency, body: DeliveryZoneCreate
) -> DeliveryZoneResponse:
    async def write() -> DeliveryZoneResponse:
        return DeliveryZoneResponse.from_record(await service.create_zone(context, body))

    return await idempotency.run_once(context, body, DeliveryZoneResponse, write)


@router.patch("/{id}")
async def update_delivery_zone(
    context: OwnerContext, zone_id: RecordId, body: DeliveryZoneUpdate
) -> DeliveryZoneResponse:
    return DeliveryZoneResponse.from_record(await service.update_zone(context, zone_id, body))


@router.delete("/{id}", status_code=204)
async def delete_delivery_zone(context: OwnerContext, zone_id: RecordId) -> None:
    await service.delete_zone(context, zone_id)
