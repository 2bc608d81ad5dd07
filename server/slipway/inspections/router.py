from fastapi import APIRouter
from sqlalchemy import true
from sqlmodel import col

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.bookings.details import read_booking_detail
from slipway.bookings.idempotent_writes import write_booking_once
from slipway.bookings.models import Booking
from slipway.bookings.responses import BookingDetail, BookingSummary
from slipway.bookings.summaries import list_summaries
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.inspections import check_in, check_out, reviews, swaps
from slipway.inspections.schemas import (
    ChargeDecision,
    InspectionCreate,
    LineSwapCreate,
    ReviewResolution,
)
from slipway.inspections.suggested_charges import decide_charges

router = APIRouter(tags=["inspections"])


@router.post("/booking-lines/{id}/inspections", status_code=201)
async def create_inspection(
    context: StaffContext, idempotency: Idempotency, line_id: RecordId, body: InspectionCreate
) -> BookingDetail:
    inspect_line = check_out.check_out_line if body.phase == "out" else check_in.check_in_line
    return await write_booking_once(
        context, idempotency, body, lambda: inspect_line(context, line_id, body)
    )


@router.post("/booking-lines/{id}/swaps", status_code=201)
async def swap_booking_line(
    context: StaffContext, idempotency: Idempotency, line_id: RecordId, body: LineSwapCreate
) -> BookingDetail:
    return await write_booking_once(
        context, idempotency, body, lambda: swaps.swap_line(context, line_id, body)
    )


@router.post("/inspections/{id}/charges")
async def decide_suggested_charges(
    context: StaffContext, inspection_id: RecordId, body: ChargeDecision
) -> BookingDetail:
    booking_id = await decide_charges(context, inspection_id, body.kinds)
    return await read_booking_detail(context, booking_id)


@router.get("/flagged-bookings")
async def list_flagged_bookings(context: StaffContext) -> list[BookingSummary]:
    """Bookings of any date that await the owner's review."""
    return await list_summaries(context, col(Booking.review_flag) == true())


@router.post("/bookings/{id}/resolve-review")
async def resolve_booking_review(
    context: OwnerContext, booking_id: RecordId, body: ReviewResolution
) -> BookingDetail:
    await reviews.resolve_review(context, booking_id, body.notes)
    return await read_booking_detail(context, booking_id)
