from typing import Annotated

from fastapi import APIRouter, Query

from slipway.core.dependencies import ClientAddress
from slipway.core.idempotency import CreatedRecord, Idempotency
from slipway.core.rate_limits import get_client_network
from slipway.widget import availability, catalog, creation, deposits
from slipway.widget.abandonment import delete_abandoned_booking
from slipway.widget.dependencies import WidgetReadContext, WidgetWriteContext
from slipway.widget.details import get_online_booking, read_online_booking_detail
from slipway.widget.durations import list_priced_durations
from slipway.widget.models import OnlineBooking
from slipway.widget.pricing import build_quote
from slipway.widget.requests import (
    DepositCreate,
    FleetSelection,
    OnlineBookingCreate,
    SlotSearch,
    WidgetQuoteRequest,
)
from slipway.widget.responses import (
    OnlineBookingDetail,
    WidgetAlternatives,
    WidgetConfig,
    WidgetDuration,
    WidgetFleetItem,
    WidgetQuote,
    WidgetSlot,
)

router = APIRouter(prefix="/public/widgets/{widgetKey}")


@router.get("")
async def get_widget_config(context: WidgetReadContext) -> WidgetConfig:
    return await catalog.build_config(context)


@router.get("/fleet-items")
async def list_widget_fleet_items(context: WidgetReadContext) -> list[WidgetFleetItem]:
    return await catalog.list_widget_items(context)


@router.get("/durations")
async def list_widget_durations(
    context: WidgetReadContext, selection: Annotated[FleetSelection, Query()]
) -> list[WidgetDuration]:
    fleet_items = await catalog.load_selected_items(context, selection.fleet_item_id)
    return list_priced_durations(context.business, fleet_items)


@router.get("/slots")
async def list_widget_slots(
    context: WidgetReadContext, search: Annotated[SlotSearch, Query()]
) -> list[WidgetSlot]:
    """The start times at which every requested fleet item is free."""
    start_times = await availability.list_slots(context, search)
    return [WidgetSlot(starts_at=starts_at) for starts_at in start_times]


@router.get("/alternatives")
async def get_widget_alternatives(
    context: WidgetReadContext, search: Annotated[SlotSearch, Query()]
) -> WidgetAlternatives:
    return await availability.find_alternatives(context, search)


@router.post("/quote")
async def quote_online_booking(context: WidgetReadContext, body: WidgetQuoteRequest) -> WidgetQuote:
    fleet_item_ids = [line.fleet_item_id for line in body.lines]
    fleet_items = await catalog.load_selected_items(context, fleet_item_ids)
    return await build_quote(context, body, fleet_items)


@router.post("/bookings", status_code=201)
async def create_online_booking(
    context: WidgetWriteContext,
    idempotency: Idempotency,
    client_address: ClientAddress,
    body: OnlineBookingCreate,
) -> OnlineBookingDetail:
    """The booking is pending if it needs a deposit, and otherwise confirmed."""
    online_booking: OnlineBooking | None = None

    async def write() -> CreatedRecord:
        nonlocal online_booking
        online_booking = await creation.create_online_booking(
            context, body, get_client_network(client_address)
        )
        return CreatedRecord(id=online_booking.id)

    created = await idempotency.run_once(context, body, CreatedRecord, write)
    # A replay answers with the booking's current state, since it may have expired or been paid.
    online_booking = online_booking or await context.get_record(OnlineBooking, created.id)
    return await read_online_booking_detail(context, online_booking)


@router.get("/bookings/{token}")
async def read_online_booking(context: WidgetReadContext, token: str) -> OnlineBookingDetail:
    return await read_online_booking_detail(context, await get_online_booking(context, token))


@router.post("/bookings/{token}/deposit")
async def pay_online_deposit(
    context: WidgetWriteContext, token: str, body: DepositCreate
) -> OnlineBookingDetail:
    """Safe to repeat. 402 `card_declined` can be retried; 409 `booking_released` cannot."""
    online_booking = await get_online_booking(context, token)
    await deposits.pay_deposit(context, online_booking, body.card)
    return await read_online_booking_detail(context, online_booking)


@router.post("/bookings/{token}/release")
async def release_online_booking(context: WidgetWriteContext, token: str) -> OnlineBookingDetail:
    """A booking that this releases is deleted, so later requests for it get 404."""
    online_booking = await get_online_booking(context, token)
    await deposits.release_booking(context, online_booking)
    detail = await read_online_booking_detail(context, online_booking)
    await delete_abandoned_booking(context, online_booking.booking_id)
    return detail
