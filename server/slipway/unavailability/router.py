from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.bookings.responses import BookingSummary
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.unavailability import batches, periods
from slipway.unavailability.models import UnavailabilityPeriod
from slipway.unavailability.schemas import (
    BookingBatch,
    CancellationResult,
    MoveRequest,
    MoveResult,
    PeriodScope,
    UnavailabilityPeriodDetail,
    UnavailabilityPeriodInput,
    UnavailabilityPeriodSummary,
)

router = APIRouter(tags=["unavailability"])


@router.get("/unavailability-periods")
async def list_unavailability_periods(context: StaffContext) -> list[UnavailabilityPeriodSummary]:
    """Periods that have not ended, in start order."""
    return await periods.list_upcoming_periods(context)


@router.post("/unavailability-periods", status_code=201)
async def create_unavailability_period(
    context: StaffContext, idempotency: Idempotency, body: UnavailabilityPeriodInput
) -> UnavailabilityPeriodDetail:
    async def write() -> UnavailabilityPeriodDetail:
        period = await periods.create_period(context, body)
        return await periods.build_period_detail(context, period)

    return await idempotency.run_once(context, body, UnavailabilityPeriodDetail, write)


@router.post("/unavailability-periods/preview")
async def preview_unavailability_period(
    context: StaffContext, body: PeriodScope
) -> list[BookingSummary]:
    """The bookings that such a period would affect. Writes nothing."""
    await periods.validate_scope(context, body)
    return await periods.list_affected_bookings(context, body)


@router.get("/unavailability-periods/{id}")
async def get_unavailability_period(
    context: StaffContext, period_id: RecordId
) -> UnavailabilityPeriodDetail:
    period = await context.get_record(UnavailabilityPeriod, period_id)
    return await periods.build_period_detail(context, period)


@router.put("/unavailability-periods/{id}")
async def update_unavailability_period(
    context: StaffContext, period_id: RecordId, body: UnavailabilityPeriodInput
) -> UnavailabilityPeriodDetail:
    period = await periods.update_period(context, period_id, body)
    return await periods.build_period_detail(context, period)


@router.delete("/unavailability-periods/{id}", status_code=204)
async def delete_unavailability_period(context: OwnerContext, period_id: RecordId) -> None:
    await periods.delete_period(context, period_id)


@router.post("/booking-moves/preview")
async def preview_booking_moves(context: StaffContext, body: MoveRequest) -> MoveResult:
    """What `POST /booking-moves` would do. Writes nothing."""
    return await batches.plan_moves(context, body, lock=False)


@router.post("/booking-moves")
async def move_bookings(
    context: StaffContext, idempotency: Idempotency, body: MoveRequest
) -> MoveResult:
    return await idempotency.run_once(
        context, body, MoveResult, lambda: batches.move_bookings(context, body)
    )


@router.post("/booking-cancellations")
async def cancel_bookings(
    context: StaffContext, idempotency: Idempotency, body: BookingBatch
) -> CancellationResult:
    return await idempotency.run_once(
        context, body, CancellationResult, lambda: batches.cancel_bookings(context, body)
    )
