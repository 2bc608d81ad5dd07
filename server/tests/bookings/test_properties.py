"""Seeded property tests of pricing and overlap."""

from datetime import timedelta
from decimal import Decimal
from fractions import Fraction
from math import floor
from types import SimpleNamespace
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from slipway.bookings.occupancy import Block, find_next_free_start, find_overlapping_blocks
from slipway.bookings.pricing import calculate_fee_totals, calculate_line_price, calculate_totals
from slipway.fleet.models import PricePreset
from tests.support.clock import get_local_time

FLEET_ITEM_ID = uuid4()
amounts = st.decimals(0, 100_000, places=2)
tax_rates = st.decimals(0, 100, places=3)
durations = st.integers(5, 43_200)
intervals = st.tuples(st.integers(0, 600), st.integers(5, 180))
buffers = st.integers(0, 60)


def get_time(minute):
    return get_local_time("00:00") + timedelta(minutes=minute)


def build_block(interval, buffer):
    start, length = interval
    return Block(
        FLEET_ITEM_ID, get_time(start), get_time(start + length), timedelta(minutes=buffer)
    )


def calculate_price(hourly_price, minutes, presets=()):
    price_list = SimpleNamespace(hourly_price=hourly_price, presets=presets)
    return calculate_line_price(price_list, minutes, "USD")


@given(amounts, amounts, tax_rates)
def test_total_equals_the_exact_value_rounded_half_up(subtotal, fee, tax_pct):
    exact_cents = Fraction(subtotal + fee) * (100 + Fraction(tax_pct))
    expected_total = Decimal(floor(exact_cents + Fraction(1, 2))) / 100
    assert calculate_totals(subtotal, fee, tax_pct, "USD").total == expected_total


@given(amounts, tax_rates)
def test_fee_splits_into_parts_that_add_up(fee, tax_pct):
    totals = calculate_fee_totals(fee, tax_pct, "USD")
    assert totals.subtotal + totals.tax == totals.total == fee


@given(amounts, st.integers(1, 700), st.integers(0, 29))
def test_started_half_hour_costs_as_much_as_a_whole_one(hourly_price, hour_count, saved_minutes):
    assert (
        calculate_price(hourly_price, hour_count * 60 - saved_minutes) == hourly_price * hour_count
    )


@given(amounts, amounts, durations)
def test_matching_preset_sets_the_price(hourly_price, preset_price, minutes):
    presets = [PricePreset(duration_minutes=minutes, price=preset_price)]
    assert calculate_price(hourly_price, minutes, presets) == preset_price


@given(intervals, intervals, buffers)
def test_lines_overlap_exactly_when_they_share_a_buffered_minute(first, second, buffer):
    first_minutes, second_minutes = (
        set(range(start, start + length + buffer)) for start, length in (first, second)
    )
    other = build_block(second, buffer)
    overlaps = build_block(first, buffer).overlaps(other.starts_at, other.ends_at)
    assert overlaps == bool(first_minutes & second_minutes)


@given(st.lists(st.tuples(intervals, buffers), max_size=8), intervals)
def test_next_free_start_is_the_first_minute_without_overlap(block_values, request):
    blocks = [build_block(*values) for values in block_values]
    start, length = request
    expected_start = next(
        get_time(minute)
        for minute in range(start, 2000)
        if not find_overlapping_blocks(
            blocks, FLEET_ITEM_ID, get_time(minute), get_time(minute + length)
        )
    )
    duration = timedelta(minutes=length)
    assert find_next_free_start(blocks, FLEET_ITEM_ID, get_time(start), duration) == expected_start
