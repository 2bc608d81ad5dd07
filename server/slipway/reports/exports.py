import asyncio
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from operator import attrgetter
from typing import Any

from sqlalchemy import Executable, Row, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_EMAIL, CUSTOMER_NAME, CUSTOMER_PHONE
from slipway.bookings.models import Booking, BookingLine, Delivery
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.core.formatting import RegionalFormatter
from slipway.core.queries import inline_text
from slipway.customers.models import Customer
from slipway.fleet.models import FleetItem
from slipway.reports.ledger import SELECT_ENTRIES
from slipway.reports.periods import match_period
from slipway.reports.schemas import ExportKind
from slipway.reports.spreadsheet import Cell, SpreadsheetWriter

BATCH_ROW_COUNT = 2000
LABEL_BY_VALUE = {"manual": "Staff", "walkup": "Walk-up", "no_show": "No-show"}

CellReader = Callable[[Row[Any]], Cell]

FLEET_ITEM_NAMES = (
    select(
        func.string_agg(
            col(FleetItem.name), aggregate_order_by(inline_text(", "), col(BookingLine.position))
        )
    )
    .select_from(BookingLine)
    .join(FleetItem, col(FleetItem.id) == BookingLine.fleet_item_id)
    .where(col(BookingLine.booking_id) == Booking.id, col(BookingLine.deleted_at).is_(None))
    .scalar_subquery()
)
SELECT_BOOKINGS = (
    select(
        col(Booking.number),
        col(Booking.status),
        col(Booking.source),
        col(Booking.starts_at),
        col(Booking.ends_at),
        col(Booking.rider_count),
        col(Booking.notes),
        col(Booking.subtotal),
        col(Booking.delivery_fee),
        col(Booking.tax),
        col(Booking.total),
        col(Booking.paid_amount),
        col(Booking.balance),
        CUSTOMER_NAME.label("customer_name"),
        CUSTOMER_PHONE.label("phone"),
        CUSTOMER_EMAIL.label("email"),
        FLEET_ITEM_NAMES.label("fleet_item_names"),
        col(Delivery.zone_name),
    )
    .select_from(Booking)
    .join(Customer, col(Customer.id) == Booking.customer_id)
    .outerjoin(Delivery, col(Delivery.booking_id) == Booking.id)
    .where(match_tenant(Booking), match_period(col(Booking.starts_at)))
    .order_by(col(Booking.starts_at), col(Booking.number))
)
SELECT_CUSTOMERS = (
    select(
        col(Customer.name),
        col(Customer.phone),
        col(Customer.email),
        col(Customer.notes),
        col(Customer.created_at),
    )
    .where(match_tenant(Customer))
    .order_by(col(Customer.name))
)


@dataclass(frozen=True)
class Export:
    statement: Executable
    readers_by_heading: Mapping[str, CellReader]


def create_label_reader(column_name: str) -> CellReader:
    def read_label(row: Row[Any]) -> str:
        value: str = getattr(row, column_name)
        return LABEL_BY_VALUE.get(value) or value.replace("_", " ").capitalize()

    return read_label


def define_exports(formatter: RegionalFormatter) -> dict[ExportKind, Export]:
    format_phone = lru_cache(maxsize=10_000)(formatter.format_phone)

    def read_phone(row: Row[Any]) -> str:
        return format_phone(row.phone)

    booking_readers: dict[str, CellReader] = {
        "Booking": attrgetter("number"),
        "Status": create_label_reader("status"),
        "Source": create_label_reader("source"),
        "Start": attrgetter("starts_at"),
        "End": attrgetter("ends_at"),
        "Customer": attrgetter("customer_name"),
        "Phone": read_phone,
        "Email": attrgetter("email"),
        "Craft": attrgetter("fleet_item_names"),
        "Riders": attrgetter("rider_count"),
        "Delivery zone": attrgetter("zone_name"),
        "Subtotal": attrgetter("subtotal"),
        "Delivery fee": attrgetter("delivery_fee"),
        "Tax": attrgetter("tax"),
        "Total": attrgetter("total"),
        "Paid": attrgetter("paid_amount"),
        "Balance": attrgetter("balance"),
        "Currency": lambda _: formatter.currency,
        "Notes": attrgetter("notes"),
    }
    payment_readers: dict[str, CellReader] = {
        "Date": attrgetter("occurred_at"),
        "Type": create_label_reader("kind"),
        "Method": create_label_reader("method"),
        "Amount": attrgetter("amount"),
        "Currency": lambda _: formatter.currency,
        "Booking": attrgetter("booking_number"),
        "Customer": attrgetter("customer_name"),
        "Staff member": attrgetter("staff_name"),
        "Reference": attrgetter("reference"),
        "Recorded": attrgetter("received_at"),
    }
    customer_readers: dict[str, CellReader] = {
        "Name": attrgetter("name"),
        "Phone": read_phone,
        "Email": attrgetter("email"),
        "Notes": attrgetter("notes"),
        "Added": attrgetter("created_at"),
    }
    return {
        "bookings": Export(SELECT_BOOKINGS, booking_readers),
        "payments": Export(SELECT_ENTRIES, payment_readers),
        "customers": Export(SELECT_CUSTOMERS, customer_readers),
    }


async def export_csv(
    context: BusinessContext, kind: ExportKind, start_date: date, end_date: date
) -> bytes:
    """The customer export ignores the dates."""
    business = context.business
    export = define_exports(RegionalFormatter.for_business(business))[kind]
    readers = export.readers_by_heading.values()
    writer = SpreadsheetWriter(business.country, business.time_zone)
    writer.write_rows([list(export.readers_by_heading)])
    starts_at, ends_at = get_date_bounds(start_date, end_date, business.time_zone)
    parameters = {"tenant_id": business.id, "starts_at": starts_at, "ends_at": ends_at}
    result = await context.session.stream(export.statement, parameters)
    async for rows in result.partitions(BATCH_ROW_COUNT):
        cells = ([read_cell(row) for read_cell in readers] for row in rows)
        await asyncio.to_thread(writer.write_rows, cells)
    return writer.get_content()
