from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.bookings.responses import BookingSummary
from slipway.bookings.summaries import list_upcoming_bookings
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.fleet import reading, service
from slipway.fleet.models import FleetItem
from slipway.fleet.schemas import (
    FleetItemBatch,
    FleetItemBatchCreate,
    FleetItemCreate,
    FleetItemResponse,
    FleetItemUpdate,
)

router = APIRouter(prefix="/fleet-items", tags=["fleet"])


@router.get("")
async def list_fleet_items(context: StaffContext) -> list[FleetItemResponse]:
    return await reading.list_fleet_items(context)


@router.post("", status_code=201)
async def create_fleet_item(
    context: OwnerContext, idempotency: Idempotency, body: FleetItemCreate
) -> FleetItemResponse:
    async def write() -> FleetItemResponse:
        [fleet_item] = await service.create_fleet_items(context, body)
        return FleetItemResponse.from_record(fleet_item)

    return await idempotency.run_once(context, body, FleetItemResponse, write)


@router.post("/batch", status_code=201)
async def create_fleet_item_batch(
    context: OwnerContext, idempotency: Idempotency, body: FleetItemBatchCreate
) -> FleetItemBatch:
    async def write() -> FleetItemBatch:
        fleet_items = await service.create_fleet_items(context, body)
        return FleetItemBatch(fleet_items=list(map(FleetItemResponse.from_record, fleet_items)))

    return await idempotency.run_once(context, body, FleetItemBatch, write)


@router.patch("/{id}")
async def update_fleet_item(
    context: StaffContext, fleet_item_id: RecordId, body: FleetItemUpdate
) -> FleetItemResponse:
    await service.update_fleet_item(context, fleet_item_id, body)
    return await reading.read_fleet_item(context, fleet_item_id)


@router.delete("/{id}", status_code=204)
async def delete_fleet_item(context: OwnerContext, fleet_item_id: RecordId) -> None:
    await service.delete_fleet_item(context, fleet_item_id)


@router.get("/{id}/upcoming-bookings")
async def list_fleet_item_bookings(
    context: StaffContext, fleet_item_id: RecordId
) -> list[BookingSummary]:
    await context.get_record(FleetItem, fleet_item_id)
    return await list_upcoming_bookings(context, fleet_item_id)
