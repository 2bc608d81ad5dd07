"""The log of who changed what on a booking."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.bookings.history_models import (
    BookingHistoryEntry,
    FieldChange,
    HistoryDetails,
    HistoryKind,
)
from slipway.bookings.models import Booking
from slipway.bookings.responses import HistoryEntryResponse
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.queries import get_schema_columns
from slipway.staff.names import select_staff_name


def record_history(
    context: BusinessContext,
    booking: Booking,
    kind: HistoryKind,
    *,
    amount: Decimal | None = None,
    category: str | None = None,
    subject_name: str | None = None,
    reason: str | None = None,
    changes: Sequence[FieldChange] = (),
) -> BookingHistoryEntry:
    details = HistoryDetails(
        amount=None if amount is None else str(amount),
        category=category,
        subject_name=subject_name,
        reason=reason,
        changes=list(changes),
    )
    return context.add_record(
        BookingHistoryEntry,
        booking_id=booking.id,
        staff_id=context.staff_id,
        kind=kind,
        details=details,
    )


async def list_history(context: BusinessContext, booking_id: UUID) -> list[HistoryEntryResponse]:
    """Newest first."""
    await context.get_record(Booking, booking_id)
    staff_name = select_staff_name(col(BookingHistoryEntry.staff_id))
    rows = await context.execute(
        select(
            *get_schema_columns(HistoryEntryResponse, BookingHistoryEntry, staff_name=staff_name)
        )
        .where(match_tenant(BookingHistoryEntry), col(BookingHistoryEntry.booking_id) == booking_id)
        .order_by(col(BookingHistoryEntry.sequence).desc())
    )
    return [HistoryEntryResponse.model_validate(row) for row in rows.mappings()]
