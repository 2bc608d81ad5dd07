"""Price arithmetic. Nothing here reads the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from typing import Protocol

from slipway.bookings.models import Booking
from slipway.core.errors import InvalidInputError
from slipway.core.money import round_money
from slipway.fleet.models import PricePreset


class PriceList(Protocol):
    @property
    def hourly_price(self) -> Decimal: ...

    @property
    def presets(self) -> Sequence[PricePreset]: ...


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    delivery_fee: Decimal
    tax: Decimal
    total: Decimal


def calculate_hourly_price(hourly_price: Decimal, duration_minutes: int, currency: str) -> Decimal:
    """Time is charged in started half hours."""
    return round_money(hourly_price * ceil(duration_minutes / 30) / 2, currency)


def calculate_line_price(price_list: PriceList, duration_minutes: int, currency: str) -> Decimal:
    for preset in price_list.presets:
        if preset.duration_minutes == duration_minutes:
            return round_money(preset.price, currency)
    return calculate_hourly_price(price_list.hourly_price, duration_minutes, currency)


def find_cheaper_preset(
    price_list: PriceList, duration_minutes: int, price: Decimal
) -> PricePreset | None:
    presets = [
        preset
        for preset in price_list.presets
        if preset.duration_minutes > duration_minutes and preset.price < price
    ]
    return min(presets, key=lambda preset: preset.price, default=None)


def calculate_totals(
    subtotal: Decimal, delivery_fee: Decimal, tax_pct: Decimal, currency: str
) -> Totals:
    if subtotal < 0:
        raise InvalidInputError("subtotal_negative", f"subtotal={subtotal} is below zero")
    subtotal = round_money(subtotal, currency)
    delivery_fee = round_money(delivery_fee, currency)
    total = round_money((subtotal + delivery_fee) * (100 + tax_pct) / 100, currency)
    return Totals(subtotal, delivery_fee, total - subtotal - delivery_fee, total)


def calculate_fee_totals(fee: Decimal, tax_pct: Decimal, currency: str) -> Totals:
    """Split a cancellation fee, which includes tax."""
    total = round_money(fee, currency)
    subtotal = round_money(total * 100 / (100 + tax_pct), currency)
    return Totals(subtotal, round_money(0, currency), total - subtotal, total)


def apply_totals(booking: Booking, totals: Totals) -> None:
    booking.subtotal = totals.subtotal
    booking.delivery_fee = totals.delivery_fee
    booking.tax = totals.tax
    booking.total = totals.total
    booking.balance = totals.total - booking.paid_amount
