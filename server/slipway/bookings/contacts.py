"""A booking's customer in SQL: the details typed online, or else the joined `Customer`'s."""

from sqlalchemy import func

from slipway.bookings.models import Booking
from slipway.customers.models import Customer

CUSTOMER_NAME = func.coalesce(Booking.contact_name, Customer.name)
CUSTOMER_PHONE = func.coalesce(Booking.contact_phone, Customer.phone)
CUSTOMER_EMAIL = func.coalesce(Booking.contact_email, Customer.email)
