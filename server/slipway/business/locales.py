"""The countries, currencies and time zones that a business can choose."""

from functools import cache
from importlib.resources import files
from typing import Annotated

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


def list_time_zones() -> list[str]:
    """Canonical names only: Hermes on iOS rejects aliases such as US/Eastern."""
    rows = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(["UTC", *(row.split("\t")[2] for row in rows if not row.startswith("#"))])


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
    return LocaleOptions(
        countries=sorted(countries, key=lambda country: country.name),
        currencies=currencies,
        time_zones=list_time_zones(),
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
