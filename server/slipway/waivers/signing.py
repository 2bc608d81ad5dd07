"""Signs a waiver. The staff routes and the public routes both call this."""

import asyncio
from uuid import uuid4

from sqlmodel import col

from slipway.adapters.cards import CardDeclinedError, SavedCard
from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, InvalidFieldError
from slipway.core.idempotency import IdempotentWrite
from slipway.core.phrases import join_words
from slipway.documents.branding import load_letterhead
from slipway.media.lookup import require_media_keys
from slipway.media.storage import read_media, store_media
from slipway.notifications.publishing import publish_event
from slipway.payments.gateway import format_card_label, save_card
from slipway.payments.requests import CardInput
from slipway.waivers.agreement import FilledTemplate, prepare_agreement
from slipway.waivers.copies import SIGNER_COPY_LIFETIME, build_copy_url
from slipway.waivers.form import read_card_requirement, read_waiver_form, require_open_booking
from slipway.waivers.models import Waiver
from slipway.waivers.pdf import SignedAgreement, render_waiver_pdf
from slipway.waivers.requests import WaiverCreate
from slipway.waivers.responses import WaiverConfirmation
from slipway.waivers.riders import count_signed_riders, identify_rider
from slipway.waivers.signature import render_signature

MAX_BOOKING_WAIVER_COUNT = 300


async def list_waivers(context: BusinessContext, booking: Booking) -> list[Waiver]:
    return await context.list_records(Waiver, col(Waiver.booking_id) == booking.id)


async def save_card_on_file(
    context: BusinessContext, booking: Booking, card: CardInput | None
) -> SavedCard | None:
    requirement = await read_card_requirement(context, booking)
    if card is None and requirement == "required":
        message = f"booking_id={booking.id} has no card on file yet"
        raise InvalidFieldError("card", "card_required", message)
    if card is None or requirement == "unavailable":
        return None
    try:
        return await save_card(context, card)
    except CardDeclinedError as error:
        raise InvalidFieldError("card", "card_declined", str(error), reason=error.reason) from None


async def store_documents(
    context: BusinessContext,
    booking: Booking,
    request: WaiverCreate,
    agreement: FilledTemplate,
    ip_address: str,
    saved_card: SavedCard | None,
) -> tuple[str, str]:
    """Return the media keys of the signature image and the PDF."""
    signature = await asyncio.to_thread(render_signature, request.signature)
    signed = SignedAgreement(
        booking_number=booking.number,
        party=request,
        agreement=agreement,
        signed_at=context.now,
        ip_address=ip_address,
        staff_name=context.staff_member.name if context.staff_member else None,
        card_label=format_card_label(saved_card) if saved_card else None,
        signature_image=signature.content,
        id_photo=(await read_media(context, request.id_photo_key)).content,
    )
    pdf = await asyncio.to_thread(render_waiver_pdf, await load_letterhead(context), signed)
    return await store_media(context, signature), await store_media(context, pdf)


async def add_waivers(
    context: BusinessContext, booking: Booking, request: WaiverCreate, **shared_values: object
) -> list[Waiver]:
    """Add one waiver for each rider to the locked `booking`."""
    existing_waivers = await list_waivers(context, booking)
    if len(existing_waivers) >= MAX_BOOKING_WAIVER_COUNT:
        message = f"booking_id={booking.id} has max_waiver_count={MAX_BOOKING_WAIVER_COUNT} waivers"
        raise ConflictError("too_many_waivers", message)
    rider_ids = {
        identify_rider(waiver.rider_name, waiver.date_of_birth): waiver.rider_id
        for waiver in existing_waivers
    }
    waivers = []
    for rider in request.list_riders():
        is_minor = rider is not request.signer
        waiver = context.add_record(
            Waiver,
            booking_id=booking.id,
            rider_id=rider_ids.get(identify_rider(rider.name, rider.date_of_birth), uuid4()),
            rider_name=rider.name,
            date_of_birth=rider.date_of_birth,
            guardian_name=request.signer.name if is_minor else None,
            guardian_relationship=request.relationship if is_minor else None,
            **shared_values,
        )
        waivers.append(waiver)
        record_history(context, booking, "waiver_signed", subject_name=rider.name)
    booking.signed_waiver_count = count_signed_riders([*existing_waivers, *waivers])
    return waivers


async def sign_waiver(
    context: BusinessContext, booking: Booking, request: WaiverCreate, ip_address: str
) -> WaiverConfirmation:
    require_open_booking(booking)
    agreement = await prepare_agreement(context, booking, request)
    if agreement.sha256 != request.agreement_sha256:
        message = f"agreement_sha256={request.agreement_sha256} is not that of the current text"
        raise ConflictError("agreement_changed", message, agreement=agreement.to_agreement())
    await require_media_keys(context, [request.id_photo_key])

    # The gateway call and the rendering are slow, so they precede the booking lock.
    saved_card = await save_card_on_file(context, booking, request.card)
    signature_key, pdf_key = await store_documents(
        context, booking, request, agreement, ip_address, saved_card
    )

    booking = await lock_booking(context, booking.id)
    require_open_booking(booking)
    waivers = await add_waivers(
        context,
        booking,
        request,
        agreement_text=agreement.text,
        agreement_sha256=agreement.sha256,
        template_version=agreement.version,
        signed_at=context.now,
        ip_address=ip_address,
        staff_id=context.staff_id,
        signature_key=signature_key,
        id_photo_key=request.id_photo_key,
        pdf_key=pdf_key,
    )
    if saved_card and request.card:
        waivers[0].card_reference = saved_card.reference
        waivers[0].card_label = format_card_label(saved_card)
        waivers[0].cardholder_name = request.card.holder_name
    rider_names = [waiver.rider_name for waiver in waivers]
    await publish_event(context, "waiver_signed", booking, join_words(rider_names))
    return WaiverConfirmation(
        rider_names=rider_names,
        copy_url=build_copy_url(context, waivers[0].id, SIGNER_COPY_LIFETIME),
        form=await read_waiver_form(context, booking),
    )


async def sign_waiver_once(
    context: BusinessContext,
    idempotency: IdempotentWrite,
    booking: Booking,
    request: WaiverCreate,
    ip_address: str,
) -> WaiverConfirmation:
    return await idempotency.run_once(
        context,
        request,
        WaiverConfirmation,
        lambda: sign_waiver(context, booking, request, ip_address),
    )
