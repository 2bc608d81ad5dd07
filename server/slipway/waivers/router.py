from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.bookings.details import read_booking_detail
from slipway.bookings.idempotent_writes import write_booking_once
from slipway.bookings.models import Booking
from slipway.bookings.responses import BookingDetail
from slipway.core.dependencies import ClientAddress
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.core.rate_limits import enforce_rate_limit
from slipway.documents.schemas import PdfLink
from slipway.waivers import public_router, records, template_router
from slipway.waivers.agreement import prepare_agreement
from slipway.waivers.copies import STAFF_COPY_LIFETIME, build_copy_url, read_file_name
from slipway.waivers.form import read_waiver_form, require_open_booking
from slipway.waivers.link_requests import BUSINESS_LINK_LIMIT, request_waiver_link
from slipway.waivers.links import build_waiver_url, mark_waiver_link_sent, require_active_link
from slipway.waivers.models import Waiver
from slipway.waivers.requests import WaiverCreate, WaiverLinkCreate, WaiverParty, WaiverVoid
from slipway.waivers.responses import (
    Agreement,
    WaiverConfirmation,
    WaiverForm,
    WaiverLink,
    WaiverResponse,
)
from slipway.waivers.signing import sign_waiver_once

router = APIRouter(tags=["waivers"])
router.include_router(public_router.router)
router.include_router(template_router.router)


@router.get("/bookings/{id}/waiver-form")
async def get_waiver_form(context: StaffContext, booking_id: RecordId) -> WaiverForm:
    return await read_waiver_form(context, await context.get_record(Booking, booking_id))


@router.post("/bookings/{id}/waiver-agreement")
async def prepare_waiver_agreement(
    context: StaffContext, booking_id: RecordId, body: WaiverParty
) -> Agreement:
    booking = await context.get_record(Booking, booking_id)
    require_open_booking(booking)
    return (await prepare_agreement(context, booking, body)).to_agreement()


@router.post("/bookings/{id}/waivers", status_code=201)
async def create_waiver(
    context: StaffContext,
    idempotency: Idempotency,
    client_address: ClientAddress,
    booking_id: RecordId,
    body: WaiverCreate,
) -> WaiverConfirmation:
    booking = await context.get_record(Booking, booking_id)
    return await sign_waiver_once(context, idempotency, booking, body, client_address)


@router.get("/bookings/{id}/waiver-link")
async def get_waiver_link(context: StaffContext, booking_id: RecordId) -> WaiverLink:
    require_active_link(context, await context.get_record(Booking, booking_id))
    return WaiverLink(url=build_waiver_url(context, booking_id))


@router.post("/bookings/{id}/waiver-links", status_code=201)
async def send_waiver_link(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: WaiverLinkCreate
) -> BookingDetail:
    await enforce_rate_limit(context, BUSINESS_LINK_LIMIT, str(context.business.id))
    return await write_booking_once(
        context, idempotency, body, lambda: request_waiver_link(context, booking_id, body)
    )


@router.post("/bookings/{id}/waiver-link/mark-shared")
async def mark_waiver_link_shared(context: StaffContext, booking_id: RecordId) -> BookingDetail:
    """Record that staff passed the link on themselves. Safe to repeat."""
    require_active_link(context, await context.get_record(Booking, booking_id))
    await mark_waiver_link_sent(context, booking_id)
    return await read_booking_detail(context, booking_id)


@router.get("/waivers/{id}")
async def get_waiver(context: StaffContext, waiver_id: RecordId) -> WaiverResponse:
    return await records.read_waiver(context, waiver_id)


@router.get("/waivers/{id}/pdf-link")
async def get_waiver_pdf_link(context: StaffContext, waiver_id: RecordId) -> PdfLink:
    waiver = await context.get_record(Waiver, waiver_id)
    return PdfLink(
        pdf_url=build_copy_url(context, waiver.id, STAFF_COPY_LIFETIME),
        file_name=await read_file_name(context, waiver),
    )


@router.post("/waivers/{id}/void")
async def void_waiver(
    context: OwnerContext, waiver_id: RecordId, body: WaiverVoid
) -> BookingDetail:
    booking_id = await records.void_waiver(context, waiver_id, body.reason)
    return await read_booking_detail(context, booking_id)
