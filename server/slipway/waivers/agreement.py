"""Turns a template into the text that one party signs."""

import re
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.dates import convert_to_utc
from slipway.core.formatting import RegionalFormatter
from slipway.core.phrases import join_words
from slipway.waivers.form import list_fleet_items
from slipway.waivers.placeholders import PlaceholderValues, fill_placeholders, validate_placeholders
from slipway.waivers.requests import WaiverParty
from slipway.waivers.responses import Agreement, AgreementBlock
from slipway.waivers.riders import validate_party
from slipway.waivers.templates import read_current_template

HEADING_PATTERN = re.compile(r"#+\s+(.+)")
BULLET_PATTERN = re.compile(r"[-*•]\s+(.+)")


@dataclass(frozen=True)
class FilledTemplate:
    version: int
    text: str
    blocks: list[AgreementBlock]

    @property
    def sha256(self) -> str:
        return sha256(self.text.encode()).hexdigest()

    def to_agreement(self) -> Agreement:
        return Agreement(template_version=self.version, sha256=self.sha256, blocks=self.blocks)


def parse_line(line: str, values: PlaceholderValues) -> AgreementBlock:
    """The markup is read before the values go in, so a rider's name is never markup."""
    if match := HEADING_PATTERN.fullmatch(line):
        return AgreementBlock(kind="heading", text=fill_placeholders(match[1], values))
    if match := BULLET_PATTERN.fullmatch(line):
        return AgreementBlock(kind="bullet", text=fill_placeholders(match[1], values))
    return AgreementBlock(kind="paragraph", text=fill_placeholders(line, values))


def parse_blocks(text: str, values: PlaceholderValues) -> list[AgreementBlock]:
    return [parse_line(line.strip(), values) for line in text.splitlines() if line.strip()]


def fill_template(version: int, text: str, values: PlaceholderValues) -> FilledTemplate:
    return FilledTemplate(version, fill_placeholders(text, values), parse_blocks(text, values))


def build_placeholder_values(
    context: BusinessContext, booking: Booking, fleet_item_names: list[str], party: WaiverParty
) -> PlaceholderValues:
    formatter = RegionalFormatter.for_business(context.business)
    rider_name = party.signer.name
    if party.minors:
        minor_names = join_words([minor.name for minor in party.minors])
        role = "also as guardian" if party.is_signer_riding else "as guardian"
        rider_name += f" ({role} of {minor_names})"
    return PlaceholderValues(
        business_name=context.business.name,
        rider_name=rider_name,
        craft=join_words(fleet_item_names),
        rental_date=formatter.format_date(booking.starts_at),
        rental_time=formatter.format_time_range(booking.starts_at, booking.ends_at),
        booking_number=f"#{booking.number}",
    )


async def prepare_agreement(
    context: BusinessContext, booking: Booking, party: WaiverParty
) -> FilledTemplate:
    """Check the party and fill the current template for it."""
    validate_party(context, booking, party)
    template = await read_current_template(context)
    fleet_item_names = [fleet_item.name for fleet_item in await list_fleet_items(context, booking)]
    values = build_placeholder_values(context, booking, fleet_item_names, party)
    return fill_template(template.version, template.text, values)


def preview_template(context: BusinessContext, text: str) -> list[AgreementBlock]:
    """Fill `text` with an example rental."""
    validate_placeholders(text)
    business = context.business
    formatter = RegionalFormatter.for_business(business)
    starts_at = convert_to_utc(context.today, business.weekly_hours[0].opens_at, business.time_zone)
    values = PlaceholderValues(
        business_name=business.name,
        rider_name="Alex Example",
        craft="Jet ski 1",
        rental_date=formatter.format_date(starts_at),
        rental_time=formatter.format_time_range(starts_at, starts_at + timedelta(hours=1)),
        booking_number="#1001",
    )
    return parse_blocks(text, values)
