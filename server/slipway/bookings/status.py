from collections.abc import Collection, Sequence

from slipway.bookings.models import Booking, BookingLine
from slipway.core.errors import ConflictError


def require_status(booking: Booking, allowed_statuses: Collection[str]) -> None:
    if booking.status not in allowed_statuses:
        raise ConflictError(
            "invalid_booking_status",
            f"booking_id={booking.id} has status={booking.status}, not one of {allowed_statuses}",
            status=booking.status,
        )


def apply_lines(booking: Booking, lines: Sequence[BookingLine]) -> None:
    """Derive the booking's times and status after a change to `lines`."""
    booking.starts_at = min(line.starts_at for line in lines)
    booking.ends_at = max(line.ends_at for line in lines)
    booking.version += 1
    states = {line.state for line in lines}
    if states != {"reserved"}:
        booking.status = "completed" if states == {"returned"} else "checked_out"
        booking.expires_at = None
