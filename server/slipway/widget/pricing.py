from collections.abc import Sequence
from decimal import Decimal

from slipway.bookings.delivery import select_zone
from slipway.bookings.pricing import calculate_line_price, calculate_totals
from slipway.bookings.requests import DeliveryQuoteInput
from slipway.core.context import BusinessContext
from slipway.core.money import round_money
from slipway.fleet.models import FleetItem
from slipway.widget.durations import validate_duration
from slipway.widget.requests import OnlineBookingCreate, WidgetQuoteRequest
from slipway.widget.responses import WidgetQuote, WidgetQuoteLine


def get_deposit_pct(context: BusinessContext) -> Decimal:
    """Without a card gateway, everything is paid at the dock."""
    return context.business.deposit_pct if context.card_gateway else Decimal(0)


async def build_quote(
    context: BusinessContext,
    request: WidgetQuoteRequest | OnlineBookingCreate,
    fleet_items: Sequence[FleetItem],
) -> WidgetQuote:
    """`fleet_items` are those of `request.lines`, in the same order."""
    currency, tax_pct = context.business.currency, context.business.tax_pct
    lines = []
    for line, fleet_item in zip(request.lines, fleet_items, strict=True):
        validate_duration(fleet_item, line.duration_minutes)
        price = calculate_line_price(fleet_item, line.duration_minutes, currency)
        lines.append(
            WidgetQuoteLine(
                fleet_item_name=fleet_item.name, fleet_item_type=fleet_item.type, price=price
            )
        )

    zone = None
    if area := request.delivery:
        # The kind of delivery has no effect on its fee.
        delivery = DeliveryQuoteInput(kind="dropoff", postcode=area.postcode, zone_id=area.zone_id)
        zone = await select_zone(context, delivery)

    subtotal = sum((line.price for line in lines), Decimal(0))
    totals = calculate_totals(subtotal, zone.fee if zone else Decimal(0), tax_pct, currency)
    deposit_amount = round_money(totals.total * get_deposit_pct(context) / 100, currency)
    return WidgetQuote(
        lines=lines,
        delivery_zone_name=zone.name if zone else None,
        subtotal=totals.subtotal,
        delivery_fee=totals.delivery_fee,
        tax_pct=tax_pct,
        tax=totals.tax,
        total=totals.total,
        deposit_amount=deposit_amount,
        dock_amount=totals.total - deposit_amount,
    )
