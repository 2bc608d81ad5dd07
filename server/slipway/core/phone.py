import phonenumbers

from slipway.core.errors import InvalidFieldError


def normalize_phone(phone: str, country: str | None, path: str = "phone") -> str:
    """Return `phone` in E.164 format, reading a national number as one of `country`."""
    error = InvalidFieldError(
        path, "invalid_phone", f"{path} is not a possible phone number in country={country}"
    )
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException:
        raise error from None
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
