"""The PDF of a signed agreement."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime
from functools import partial

from reportlab.platypus import CondPageBreak, Flowable, KeepTogether, Spacer

from slipway.core.formatting import RegionalFormatter
from slipway.documents.layout import build_detail_table, build_image, build_table
from slipway.documents.letterhead import Letterhead
from slipway.documents.pdf import render_pdf
from slipway.documents.text import Text
from slipway.documents.theme import BODY, BODY_STRONG, CAPTION, HEADING
from slipway.media.images import EncodedFile
from slipway.waivers.agreement import FilledTemplate
from slipway.waivers.requests import WaiverParty, WaiverPerson
from slipway.waivers.responses import AgreementBlock

ACCEPTANCE_TEXT = "I have read the agreement and agree to sign it electronically."
SECTION_GAP = 18
BULLET_INDENT = 14
# A longer bullet is drawn as a paragraph, because a table row cannot continue on the next page.
MAX_INDENTED_BULLET_LENGTH = 600
# A heading starts a new page unless this much space remains for it and its first lines.
MIN_SECTION_HEIGHT = 70
SECTION_HEADING = replace(HEADING, size=11.5)


@dataclass(frozen=True)
class SignedAgreement:
    booking_number: int
    party: WaiverParty
    agreement: FilledTemplate
    signed_at: datetime
    ip_address: str
    staff_name: str | None
    card_label: str | None
    signature_image: bytes
    id_photo: bytes


def build_block(block: AgreementBlock, width: float) -> list[Flowable]:
    if block.kind == "heading":
        heading = Text(block.text, SECTION_HEADING, space_after=4)
        return [CondPageBreak(MIN_SECTION_HEIGHT), Spacer(0, 8), heading]
    if block.kind == "paragraph":
        return [Text(block.text, space_after=6)]
    if len(block.text) > MAX_INDENTED_BULLET_LENGTH:
        return [Text(f"• {block.text}", space_after=6)]
    columns = [BULLET_INDENT, width - BULLET_INDENT]
    return [build_table([[Text("•"), Text(block.text)]], columns), Spacer(0, 3)]


def list_party_details(party: WaiverParty, formatter: RegionalFormatter) -> list[tuple[str, str]]:
    def describe_person(person: WaiverPerson) -> str:
        return f"{person.name}, born {formatter.format_date(person.date_of_birth)}"

    details = [("Rider", describe_person(party.signer))] if party.is_signer_riding else []
    details += [("Rider under 18", describe_person(minor)) for minor in party.minors]
    if party.minors:
        details.append(("Parent or guardian", f"{party.signer.name} ({party.relationship})"))
    return details


def list_audit_details(
    signed: SignedAgreement, formatter: RegionalFormatter
) -> list[tuple[str, str]]:
    local_time = f"{formatter.format_date_time(signed.signed_at)} ({formatter.time_zone})"
    device = f"Staff device, with {signed.staff_name}" if signed.staff_name else "Web link"
    card = [("Card on file", signed.card_label)] if signed.card_label else []
    return [
        ("Signed", f"{local_time}\n{signed.signed_at.astimezone(UTC):%Y-%m-%d %H:%M:%S} UTC"),
        ("Signed on", device),
        ("IP address", signed.ip_address),
        *card,
        ("Agreement version", str(signed.agreement.version)),
    ]


def build_evidence(signed: SignedAgreement, formatter: RegionalFormatter, width: float) -> Flowable:
    column_width = width / 2
    signature = [
        Text("Signature", CAPTION, space_after=6),
        build_image(signed.signature_image, column_width - SECTION_GAP, 90),
        Spacer(0, 6),
        Text(signed.party.signer.name, BODY_STRONG),
        Text(formatter.format_date_time(signed.signed_at), CAPTION),
    ]
    id_photo = [
        Text("Photo ID", CAPTION, space_after=6),
        build_image(signed.id_photo, column_width, 220),
    ]
    return KeepTogether(
        [
            Text(ACCEPTANCE_TEXT, BODY_STRONG, space_after=12),
            build_table([[signature, id_photo]], [column_width, column_width]),
        ]
    )


def build_content(
    signed: SignedAgreement, formatter: RegionalFormatter, width: float
) -> list[Flowable]:
    audit_record = [
        Text("Signing record", SECTION_HEADING, space_after=4),
        build_detail_table(list_audit_details(signed, formatter), width),
        Spacer(0, 6),
        Text("SHA-256 of the agreement text", CAPTION),
        Text(signed.agreement.sha256, BODY),
    ]
    return [
        build_detail_table(list_party_details(signed.party, formatter), width),
        Spacer(0, SECTION_GAP),
        *(flowable for block in signed.agreement.blocks for flowable in build_block(block, width)),
        Spacer(0, SECTION_GAP),
        build_evidence(signed, formatter, width),
        Spacer(0, SECTION_GAP),
        KeepTogether(audit_record),
    ]


def render_waiver_pdf(letterhead: Letterhead, signed: SignedAgreement) -> EncodedFile:
    """Call it in a thread."""
    content = render_pdf(
        letterhead,
        "Waiver",
        f"Booking #{signed.booking_number}",
        partial(build_content, signed, letterhead.formatter),
        f"Signed electronically by {signed.party.signer.name}",
    )
    return EncodedFile(content, "application/pdf")
