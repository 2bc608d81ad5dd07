from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import phonenumbers
import pytest

from slipway.core.formatting import RegionalFormatter, format_duration

NEW_YORK = RegionalFormatter("US", "America/New_York", "USD")
BERLIN = RegionalFormatter("DE", "Europe/Berlin", "EUR")
INSTANT = datetime(2027, 6, 12, 15, tzinfo=UTC)


@pytest.mark.parametrize(
    ("country", "currency", "amount", "expected_text"),
    [
        ("US", "USD", "1082.50", "$1,082.50"),
        ("US", "USD", "-50.00", "−$50.00"),
        ("DE", "EUR", "1082.50", "1.082,50\u00a0€"),
        ("BR", "BRL", "1082.50", "R$\u00a01.082,50"),
        ("JP", "JPY", "1082", "¥1,082"),
        ("KW", "KWD", "1.250", "KWD1.250"),
    ],
)
def test_format_money_follows_country_and_currency(country, currency, amount, expected_text):
    formatter = RegionalFormatter(country, "UTC", currency)

    assert formatter.format_money(Decimal(amount)) == expected_text


def test_every_country_formats_with_latin_digits():
    for country in phonenumbers.SUPPORTED_REGIONS:
        formatter = RegionalFormatter(country, "UTC", "USD")

        assert "82" in formatter.format_money(Decimal(82))
        assert formatter.format_time(INSTANT) in ("3:00 PM", "15:00")
        assert "June" in formatter.format_weekday_date(INSTANT)


def test_time_range_uses_the_business_time_zone_and_clock():
    ends_at = INSTANT + timedelta(hours=2)

    assert NEW_YORK.format_date_time_range(INSTANT, ends_at) == "June 12, 11:00 AM – 1:00 PM"
    assert BERLIN.format_date_time_range(INSTANT, ends_at) == "12 June, 17:00 – 19:00"


def test_time_range_across_midnight_names_the_end_date():
    text = NEW_YORK.format_time_range(INSTANT, INSTANT + timedelta(hours=14))

    assert text == "11:00 AM – June 13, 1:00 AM"


def test_format_date_converts_instants_but_not_dates():
    assert NEW_YORK.format_date(datetime(2027, 6, 12, 1, tzinfo=UTC)) == "June 11, 2027"
    assert NEW_YORK.format_date(date(2027, 6, 12)) == "June 12, 2027"


@pytest.mark.parametrize(
    ("minutes", "expected_text"),
    [(30, "30 min"), (120, "2 h"), (90, "1 h 30 min"), (1440, "1 day"), (3120, "2 days 4 h")],
)
def test_format_duration(minutes, expected_text):
    assert format_duration(minutes) == expected_text


def test_format_phone_is_national_only_for_the_business_country():
    assert NEW_YORK.format_phone("+13055550100") == "(305) 555-0100"
    assert NEW_YORK.format_phone("+442079460958") == "+44 20 7946 0958"
