"""Who may sign for whom, and when two waivers are the same rider's."""

import unicodedata
from collections.abc import Iterable
from datetime import date

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.dates import get_local_date
from slipway.core.errors import InvalidFieldError
from slipway.waivers.models import Waiver
from slipway.waivers.requests import WaiverParty

ADULT_AGE_YEARS = 18
MAX_AGE_YEARS = 120


def calculate_age(date_of_birth: date, on_date: date) -> int:
    is_before_birthday = (on_date.month, on_date.day) < (date_of_birth.month, date_of_birth.day)
    return on_date.year - date_of_birth.year - is_before_birthday


def identify_rider(name: str, date_of_birth: date) -> tuple[str, date]:
    """Equal for names that differ only in case, accents, spacing or punctuation."""
    characters = unicodedata.normalize("NFKD", name).casefold()
    letters = "".join(
        character
        for character in characters
        if unicodedata.category(character)[0] not in "PZC" and not unicodedata.combining(character)
    )
    return letters, date_of_birth


def count_signed_riders(waivers: Iterable[Waiver]) -> int:
    return len({waiver.rider_id for waiver in waivers if waiver.status == "signed"})


def validate_party(context: BusinessContext, booking: Booking, party: WaiverParty) -> None:
    rental_date = get_local_date(booking.starts_at, context.business.time_zone)

    def is_adult(path: str, date_of_birth: date) -> bool:
        if not 0 <= calculate_age(date_of_birth, context.today) <= MAX_AGE_YEARS:
            message = f"{path} is in the future or over max_age_years={MAX_AGE_YEARS} ago"
            raise InvalidFieldError(path, "invalid_date_of_birth", message)
        return calculate_age(date_of_birth, rental_date) >= ADULT_AGE_YEARS

    if not is_adult("signer.dateOfBirth", party.signer.date_of_birth):
        message = f"signer is under {ADULT_AGE_YEARS} on rental_date={rental_date}"
        raise InvalidFieldError("signer.dateOfBirth", "guardian_required", message)
    identities = [identify_rider(minor.name, minor.date_of_birth) for minor in party.minors]
    for index, minor in enumerate(party.minors):
        path = f"minors.{index}.dateOfBirth"
        if is_adult(path, minor.date_of_birth):
            message = f"minors.{index} is at least {ADULT_AGE_YEARS} on rental_date={rental_date}"
            raise InvalidFieldError(path, "rider_is_adult", message)
        if identities[index] in identities[:index]:
            message = f"minors.{index} repeats an earlier entry"
            raise InvalidFieldError(f"minors.{index}.name", "duplicate_rider", message)
    if party.minors and party.relationship is None:
        raise InvalidFieldError(
            "relationship", "relationship_required", "minors need a relationship"
        )
    if not party.list_riders():
        raise InvalidFieldError("minors", "rider_required", "isSignerRiding=false needs minors")
