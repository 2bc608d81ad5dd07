"""Text for customers: English words, with the number and clock conventions of a country."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Protocol, Self
from zoneinfo import ZoneInfo

import phonenumbers
from babel import Locale, dates, localedata, numbers
from babel.core import get_global

from slipway.core.schemas import ApiModel

MINUS_SIGN = "−"
INTERNATIONAL_ENGLISH = "en_001"


def _get_main_language(country: str) -> str:
    likely_locale: str = get_global("likely_subtags").get(f"und_{country}", "en")
    return likely_locale.split("_")[0]


def _find_regional_locale(country: str) -> Locale | None:
    """Return the English locale of `country`, or else the locale of its main language."""
    for language in ("en", _get_main_language(country)):
        if localedata.exists(f"{language}_{country}"):
            return Locale(language, country)
    return None


@cache
def _get_number_locale(country: str) -> Locale:
    locale = _find_regional_locale(country)
    # Right-to-left currency patterns contain direction marks that reorder English text.
    if locale is None or locale.text_direction == "rtl":
        return Locale.parse(INTERNATIONAL_ENGLISH)
    return locale


@cache
def _get_date_locale(country: str) -> Locale:
    identifier = f"en_{country}"
    return Locale.parse(identifier if localedata.exists(identifier) else INTERNATIONAL_ENGLISH)


@cache
def _get_time_pattern(country: str) -> str:
    locale = _find_regional_locale(country) or _get_date_locale(country)
    return "HH:mm" if "H" in locale.time_formats["short"].pattern else "h:mm a"


class RegionalConventions(ApiModel):
    """What a web page needs to format as `RegionalFormatter` does. Locales are BCP 47 tags."""

    number_locale: str
    date_locale: str
    has_meridiem: bool


def get_regional_conventions(country: str) -> RegionalConventions:
    """Browsers lack most regional English locales, such as en-DE, so these name common ones."""
    is_regional = _get_number_locale(country).territory == country
    is_month_first = _get_date_locale(country).date_formats["long"].pattern.startswith("M")
    return RegionalConventions(
        number_locale=f"{_get_main_language(country)}-{country}" if is_regional else "en-GB",
        date_locale="en-US" if is_month_first else "en-GB",
        has_meridiem="a" in _get_time_pattern(country),
    )


def format_duration(duration_minutes: int) -> str:
    """Return, for example, `30 min`, `2 h`, `1 h 30 min` or `2 days 4 h`."""
    hour_count, minute_count = divmod(duration_minutes, 60)
    day_count, hour_count = divmod(hour_count, 24)
    parts = [
        (day_count, "day" if day_count == 1 else "days"),
        (hour_count, "h"),
        (minute_count, "min"),
    ]
    return " ".join(f"{count} {unit}" for count, unit in parts if count) or "0 min"


class Region(Protocol):
    country: str
    time_zone: str
    currency: str


@dataclass(frozen=True)
class RegionalFormatter:
    """Formats values for one business. The examples are for US, America/New_York and USD."""

    country: str
    time_zone: str
    currency: str

    @classmethod
    def for_business(cls, business: Region) -> Self:
        return cls(business.country, business.time_zone, business.currency)

    def format_money(self, amount: Decimal) -> str:
        """`$1,082.00` or `−$50.00`. `amount` must be rounded to the currency's precision."""
        locale = _get_number_locale(self.country)
        text = numbers.format_currency(abs(amount), self.currency, locale=locale)
        return MINUS_SIGN + text if amount < 0 else text

    def format_percent(self, percent: Decimal) -> str:
        """`7.25%`"""
        locale = _get_number_locale(self.country)
        return numbers.format_decimal(percent, "0.####", locale=locale) + "%"

    def format_date(self, value: date) -> str:
        """`June 12, 2027`. A datetime is converted to the time zone; a date is not."""
        locale = _get_date_locale(self.country)
        return dates.format_date(self._get_local_date(value), "long", locale=locale)

    def format_month_day(self, value: date) -> str:
        """`June 12`"""
        locale = _get_date_locale(self.country)
        pattern = locale.datetime_skeletons["MMMMd"].pattern
        return dates.format_date(self._get_local_date(value), pattern, locale=locale)

    def format_nearby_date(self, value: date, reference: date) -> str:
        """`June 12`, with the year only if it is not that of `reference`."""
        is_same_year = self._get_local_date(value).year == self._get_local_date(reference).year
        return self.format_month_day(value) if is_same_year else self.format_date(value)

    def format_weekday_date(self, value: date) -> str:
        """`Saturday, June 12`"""
        weekday = dates.format_date(self._get_local_date(value), "EEEE", locale="en")
        return f"{weekday}, {self.format_month_day(value)}"

    def format_time(self, instant: datetime) -> str:
        """`1:00 PM`, or `13:00` in a country with a 24-hour clock."""
        return dates.format_datetime(
            instant, _get_time_pattern(self.country), ZoneInfo(self.time_zone), locale="en"
        )

    def format_date_time(self, instant: datetime) -> str:
        """`June 12, 2027, 1:00 PM`"""
        return f"{self.format_date(instant)}, {self.format_time(instant)}"

    def format_time_range(self, starts_at: datetime, ends_at: datetime) -> str:
        """`11:00 AM – 1:00 PM`, or `11:00 PM – June 13, 1:00 AM` if it ends on a later day."""
        end_text = self.format_time(ends_at)
        if self._get_local_date(ends_at) != self._get_local_date(starts_at):
            end_text = f"{self.format_month_day(ends_at)}, {end_text}"
        return f"{self.format_time(starts_at)} – {end_text}"

    def format_date_time_range(self, starts_at: datetime, ends_at: datetime) -> str:
        """`June 12, 11:00 AM – 1:00 PM`"""
        return f"{self.format_month_day(starts_at)}, {self.format_time_range(starts_at, ends_at)}"

    def format_phone(self, e164_number: str) -> str:
        """`(305) 555-0100`, or `+44 20 7946 0958` for a number with another calling code."""
        number = phonenumbers.parse(e164_number)
        is_domestic = number.country_code == phonenumbers.country_code_for_region(self.country)
        formats = phonenumbers.PhoneNumberFormat
        return phonenumbers.format_number(
            number, formats.NATIONAL if is_domestic else formats.INTERNATIONAL
        )

    def _get_local_date(self, value: date) -> date:
        if isinstance(value, datetime):
            return value.astimezone(ZoneInfo(self.time_zone)).date()
        return value
