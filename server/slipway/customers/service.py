from uuid import UUID

from sqlmodel import col

from slipway.bookings.models import OPEN_STATUSES, Booking
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.core.phone import normalize_phone
from slipway.core.search import build_search_text, normalize_search_text
from slipway.customers.models import Customer
from slipway.customers.schemas import CustomerContact, CustomerUpdate


def create_customer(
    context: BusinessContext, contact: CustomerContact, notes: str = ""
) -> Customer:
    phone = normalize_phone(contact.phone, context.business.country)
    return context.add_record(
        Customer,
        name=contact.name,
        phone=phone,
        email=contact.email,
        notes=notes,
        search_text=build_search_text(contact.name, phone, contact.email),
        last_active_at=context.now,
    )


async def find_or_create_customer(context: BusinessContext, contact: CustomerContact) -> Customer:
    """Reuse a customer with this phone and name: people in one household may share a phone.

    `contact.phone` is in E.164 format. Only staff add an email address to a stored customer.
    """
    name = normalize_search_text(contact.name)
    customers = await context.list_records(
        Customer, col(Customer.phone) == contact.phone, order_by=col(Customer.id), lock=True
    )
    for customer in customers:
        if normalize_search_text(customer.name) == name:
            if context.staff_member and contact.email:
                change_customer(context, customer, CustomerUpdate(email=contact.email))
            return customer
    return create_customer(context, contact)


def change_customer(context: BusinessContext, customer: Customer, request: CustomerUpdate) -> None:
    customer.sqlmodel_update(request.get_changes())
    customer.phone = normalize_phone(customer.phone, context.business.country)
    customer.search_text = build_search_text(customer.name, customer.phone, customer.email)


async def update_customer(
    context: BusinessContext, customer_id: UUID, request: CustomerUpdate
) -> None:
    change_customer(context, await context.get_record(Customer, customer_id, lock=True), request)


async def delete_customer(context: BusinessContext, customer_id: UUID) -> None:
    customer = await context.get_record(Customer, customer_id, lock=True)
    bookings = await context.list_records(
        Booking, col(Booking.customer_id) == customer_id, col(Booking.status).in_(OPEN_STATUSES)
    )
    if bookings:
        message = f"customer_id={customer_id} has booking_count={len(bookings)} open bookings"
        raise ConflictError("customer_in_use", message, booking_count=len(bookings))
    customer.deleted_at = context.now
