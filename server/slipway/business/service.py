from pydantic.alias_generators import to_camel

from slipway.accounts.dependencies import Caller
from slipway.accounts.membership import lock_account_without_business
from slipway.business.counters import INITIAL_VALUES, add_counters, read_counter
from slipway.business.models import Business
from slipway.business.schemas import BusinessCreate, BusinessUpdate
from slipway.core.context import BusinessContext, bind_business
from slipway.core.errors import ConflictError
from slipway.core.money import normalize_amount
from slipway.core.phone import normalize_phone
from slipway.media.lookup import require_media_keys
from slipway.staff.models import StaffMember

FEE_FIELD_NAMES = ("late_hourly_fee", "fuel_quarter_fee", "lost_vest_fee")


async def create_business(caller: Caller, request: BusinessCreate) -> BusinessContext:
    await lock_account_without_business(caller)
    business = Business(
        **request.model_dump(exclude={"owner_name"}, by_alias=False),
        email=caller.account.email,
        created_at=caller.context.now,
    )
    context = bind_business(caller.context, business)
    context.session.add(business)
    add_counters(context.session, business.id)
    context.staff_member = context.add_record(
        StaffMember,
        account_id=caller.account.id,
        role="owner",
        name=request.owner_name,
        email=caller.account.email,
        phone=caller.account.phone,
    )
    return context


async def update_business(context: BusinessContext, request: BusinessUpdate) -> Business:
    business = context.business
    changes = request.get_changes()
    currency = changes.get("currency", business.currency)
    if currency != business.currency:
        await require_no_bookings(context)
    if request.phone:
        changes["phone"] = normalize_phone(request.phone, changes.get("country", business.country))
    if request.logo_key is not None:
        await require_media_keys(context, [request.logo_key])
    if request.closed_dates:
        changes["closed_dates"] = sorted(set(request.closed_dates))
    for name in FEE_FIELD_NAMES:
        if changes.get(name) is not None:
            changes[name] = normalize_amount(changes[name], currency, to_camel(name))
    return business.sqlmodel_update(changes)


async def has_bookings(context: BusinessContext) -> bool:
    last_number = await read_counter(context.session, context.business.id, "booking_number")
    return last_number != INITIAL_VALUES["booking_number"]


async def require_no_bookings(context: BusinessContext) -> None:
    if await has_bookings(context):
        message = f"currency={context.business.currency} is fixed after the first booking"
        raise ConflictError("currency_fixed", message)
