from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index

from slipway.core.tables import BusinessRecord, reference_field


class OnlineBooking(BusinessRecord, table=True):
    """What only a booking made in the widget has."""

    __tablename__ = "online_booking"
    __table_args__ = (
        Index(None, "business_id", "phone", "ends_at"),
        Index(None, "business_id", "client_address", "ends_at"),
    )

    booking_id: UUID = reference_field("booking", unique=True)
    # The amount that the customer was shown. Zero for a booking that is paid at the dock.
    deposit_amount: Decimal
    # The values at the time of booking, by which unpaid bookings are counted.
    phone: str
    client_address: str
    ends_at: datetime
