from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.bookings import cancellation, creation, editing, planning
from slipway.bookings.details import list_range_details, read_booking_detail
from slipway.bookings.history import list_history
from slipway.bookings.idempotent_writes import write_booking_once
from slipway.bookings.requests import (
    BookingCreate,
    BookingUpdate,
    CancellationRequest,
    QuoteRequest,
)
from slipway.bookings.responses import (
    BookingConflictResponse,
    BookingDetail,
    BookingSummary,
    HistoryEntryResponse,
    Quote,
)
from slipway.bookings.summaries import encode_range_summaries
from slipway.core.dates import validate_date_range
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import EndDate, RecordId, StartDate

router = APIRouter(prefix="/bookings", tags=["bookings"])

MAX_SUMMARY_DAY_COUNT = 93
MAX_DETAIL_DAY_COUNT = 7
CONFLICT_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": BookingConflictResponse}}


@router.get("", response_model=list[BookingSummary])
async def list_bookings(
    context: StaffContext, start_date: StartDate, end_date: EndDate
) -> Response:
    """Bookings that touch these business dates. A range with today adds all that are out."""
    validate_date_range(start_date, end_date, MAX_SUMMARY_DAY_COUNT)
    content = await encode_range_summaries(context, start_date, end_date)
    return Response(content, media_type="application/json")


@router.get("/details")
async def list_booking_details(
    context: StaffContext, start_date: StartDate, end_date: EndDate
) -> list[BookingDetail]:
    """The same bookings as `GET /bookings` in full, for the app's offline cache."""
    validate_date_range(start_date, end_date, MAX_DETAIL_DAY_COUNT)
    return await list_range_details(context, start_date, end_date)


@router.post("", status_code=201, responses=CONFLICT_RESPONSES)
async def create_booking(
    context: StaffContext, idempotency: Idempotency, body: BookingCreate
) -> BookingDetail:
    async def write() -> UUID:
        return (await creation.create_booking(context, body, body.source)).id

    return await write_booking_once(context, idempotency, body, write)


@router.post("/quote")
async def quote_booking(context: StaffContext, body: QuoteRequest) -> Quote:
    return await planning.quote_booking(context, body, body.booking_id)


@router.get("/{id}")
async def get_booking(context: StaffContext, booking_id: RecordId) -> BookingDetail:
    return await read_booking_detail(context, booking_id)


@router.put("/{id}", responses=CONFLICT_RESPONSES)
async def update_booking(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: BookingUpdate
) -> BookingDetail:
    async def write() -> UUID:
        await editing.edit_booking(context, booking_id, body)
        return booking_id

    return await write_booking_once(context, idempotency, body, write)


@router.delete("/{id}", status_code=204)
async def delete_booking(context: OwnerContext, booking_id: RecordId) -> None:
    await cancellation.delete_booking(context, booking_id)


@router.post("/{id}/cancel")
async def cancel_booking(
    context: StaffContext, booking_id: RecordId, body: CancellationRequest | None = None
) -> BookingDetail:
    await cancellation.cancel_booking(context, booking_id, body.cancellation_fee if body else None)
    return await read_booking_detail(context, booking_id)


@router.post("/{id}/no-show")
async def mark_booking_no_show(
    context: StaffContext, booking_id: RecordId, body: CancellationRequest | None = None
) -> BookingDetail:
    await cancellation.mark_no_show(context, booking_id, body.cancellation_fee if body else None)
    return await read_booking_detail(context, booking_id)


@router.get("/{id}/history")
async def list_booking_history(
    context: StaffContext, booking_id: RecordId
) -> list[HistoryEntryResponse]:
    return await list_history(context, booking_id)
