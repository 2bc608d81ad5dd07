"""The countries, currencies and time zones that a business can choose."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from babel import Locale
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator

from slipway.core.schemas import ApiModel

ENGLISH = Locale("en")


class CountryOption(ApiModel):
    code: str
    name: str
    currency: str


class CurrencyOption(ApiModel):
    code: str
    name: str


class LocaleOptions(ApiModel):
    countries: list[CountryOption]
    currencies: list[CurrencyOption]
    time_zones: list[str]


@cache
def get_locale_options() -> LocaleOptions:
    currency_codes = {
        country: get_territory_currencies(country) for country in phonenumbers.SUPPORTED_REGIONS
    }
    countries = [
        CountryOption(code=country, name=ENGLISH.territories[country], currency=codes[0])
        for country, codes in currency_codes.items()
        if codes
    ]
    currencies = [
        CurrencyOption(code=code, name=ENGLISH.currencies.get(code, code))
        for code in sorted(set().union(*currency_codes.values()))
    ]
    time_zones = [
        name
        for name in sorted(available_timezones())
        if name == "UTC" or ("/" in name and not name.startswith("Etc/"))
    ]
    return LocaleOptions(
        countries=sorted(countries, key=lambda country: country.name),
        currencies=currencies,
        time_zones=time_zones,
    )


def validate_country(code: str) -> str:
    if code.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("value is not a supported ISO 3166 country code")
    return code.upper()


def validate_currency(code: str) -> str:
    if all(currency.code != code.upper() for currency in get_locale_options().currencies):
        raise ValueError("value is not a current ISO 4217 currency code")
    return code.upper()


def validate_time_zone(name: str) -> str:
    if name not in get_locale_options().time_zones:
        raise ValueError("value is not an IANA time zone name")
    return name


CountryCode = Annotated[str, AfterValidator(validate_country)]
CurrencyCode = Annotated[str, AfterValidator(validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
