from sqlmodel import col

from slipway.bookings.models import Booking, Delivery
from slipway.bookings.requests import DeliveryQuoteInput
from slipway.bookings.responses import DeliveryResponse
from slipway.core.context import BusinessContext
from slipway.core.errors import InvalidFieldError
from slipway.core.money import round_money
from slipway.zones.models import DeliveryZone
from slipway.zones.service import find_zone_by_postcode


async def select_zone(context: BusinessContext, request: DeliveryQuoteInput) -> DeliveryZone:
    """Staff can choose any zone. A customer can choose only one that has no postcodes."""
    chosen_zone = request.zone_id and await context.get_record(DeliveryZone, request.zone_id)
    if chosen_zone and context.staff_member:
        return chosen_zone
    if request.postcode and (zone := await find_zone_by_postcode(context, request.postcode)):
        return zone
    if chosen_zone and not chosen_zone.postcodes:
        return chosen_zone
    if request.postcode:
        message = f"postcode={request.postcode} matches no delivery zone"
        raise InvalidFieldError("delivery.postcode", "outside_delivery_area", message)
    raise InvalidFieldError("delivery.zoneId", "zone_required", "delivery needs postcode or zoneId")


async def plan_delivery(
    context: BusinessContext, request: DeliveryQuoteInput | None, stored: Delivery | None
) -> DeliveryResponse | None:
    if request is None:
        return None
    typed_values = {
        "kind": request.kind,
        "address": request.address,
        "postcode": request.postcode or "",
    }
    # A booking keeps its fee while its zone is the same, even if that zone has been deleted.
    if stored and request.zone_id == stored.zone_id:
        return DeliveryResponse.from_record(stored).model_copy(update=typed_values)
    zone = await select_zone(context, request)
    fee = stored.fee if stored and stored.zone_id == zone.id else zone.fee
    return DeliveryResponse.model_validate(
        typed_values
        | {
            "zone_id": zone.id,
            "zone_name": zone.name,
            "fee": round_money(fee, context.business.currency),
        }
    )


async def load_delivery(context: BusinessContext, booking: Booking) -> Delivery | None:
    deliveries = await context.list_records(Delivery, col(Delivery.booking_id) == booking.id)
    return deliveries[0] if deliveries else None


async def save_delivery(
    context: BusinessContext,
    booking: Booking,
    planned: DeliveryResponse | None,
    stored: Delivery | None,
) -> None:
    if planned and stored:
        stored.sqlmodel_update(planned)
    elif planned:
        context.add_record(Delivery, booking_id=booking.id, **planned.model_dump(by_alias=False))
    elif stored:
        await context.session.delete(stored)
