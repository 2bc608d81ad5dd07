"""The invoice preview: the business's own details around an example rental."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from slipway.bookings.pricing import calculate_totals
from slipway.core.context import BusinessContext
from slipway.documents.statement import BilledCustomer, ChargeItem, Charges, Statement

SAMPLE_INVOICE_NUMBER = "SAMPLE"


def build_sample_statement(context: BusinessContext) -> Statement:
    business = context.business
    totals = calculate_totals(Decimal(100), Decimal(0), business.tax_pct, business.currency)
    starts_at = datetime.combine(context.today, time(11), ZoneInfo(business.time_zone))
    rental = ChargeItem(
        title="Example rental",
        amount=totals.subtotal,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=2),
    )
    return Statement(
        booking_number=1000,
        issued_at=context.now,
        customer=BilledCustomer(name="Your customer"),
        charges=Charges(
            items=(rental,),
            subtotal=totals.subtotal,
            delivery_fee=None,
            tax_pct=business.tax_pct,
            tax=totals.tax,
            total=totals.total,
        ),
        footer=business.invoice_footer,
    )
