"""Chooses the demo's rentals: a month on either side of today, and a busy dock right now."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from random import Random

from dev.demo.marina import FEATURED_NAMES
from slipway.bookings.occupancy import Block, find_overlapping_blocks
from slipway.core.context import BusinessContext
from slipway.core.dates import convert_to_utc
from slipway.customers.models import Customer
from slipway.fleet.models import FleetItem

DAY_OFFSETS = range(-31, 31)
RENTAL_COUNTS_BY_WEEKDAY = (20, 18, 20, 24, 32, 50, 44)
DURATIONS_BY_TYPE = {"jet_ski": (60, 60, 120), "boat": (120, 240, 240)}
DEFAULT_DURATIONS = (60, 120, 120, 240)

# Per featured customer: fleet items, start in minutes from now, and duration.
CURRENT_RENTALS = [
    (["Spark 1", "Spark 2"], -70, 60),
    (["Bennington 22"], -40, 240),
    (["VX Cruiser"], -25, 120),
    (["Tandem A"], 20, 120),
    (["SUP 1", "SUP 2", "SUP 3"], 50, 60),
    (["Spark 1"], 80, 60),
    (["Spark 3"], -100, 60),
    (["Kayak 1", "Kayak 2"], -160, 120),
]
FREE_FLEET_ITEM_NAMES = (
    "Spark 3",
    "Sea Ray 19",
    "Tandem B",
    "Kayak 1",
    "Kayak 2",
    "Kayak 3",
    "SUP 4",
)
OVERDUE_CUSTOMER_NAME = "Marcus Webb"
DELIVERY_CUSTOMER_NAMES = ("Priya Raman", "Elena Sousa")
FLAGGED_CUSTOMER_NAME = "José Álvarez"


@dataclass(frozen=True)
class Rental:
    customer: Customer
    fleet_items: list[FleetItem]
    starts_at: datetime
    duration_minutes: int
    has_delivery: bool = False
    is_overdue: bool = False
    is_flagged: bool = False
    is_cancelled: bool = False

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_minutes)


def choose_current_rentals(
    now: datetime, fleet_items: list[FleetItem], customers: list[Customer]
) -> list[Rental]:
    base_time = now.replace(minute=now.minute // 5 * 5, second=0, microsecond=0)
    return [
        Rental(
            customer,
            [fleet_item for fleet_item in fleet_items if fleet_item.name in names],
            base_time + timedelta(minutes=offset_minutes),
            duration_minutes,
            has_delivery=customer.name in DELIVERY_CUSTOMER_NAMES,
            is_overdue=customer.name == OVERDUE_CUSTOMER_NAME,
            is_flagged=customer.name == FLAGGED_CUSTOMER_NAME,
        )
        for customer, (names, offset_minutes, duration_minutes) in zip(
            customers[: len(FEATURED_NAMES)], CURRENT_RENTALS, strict=True
        )
    ]


def choose_random_rental(
    random: Random, day: date, time_zone: str, fleet_items: list[FleetItem], customer: Customer
) -> Rental:
    item_type = random.choice(fleet_items).type
    candidates = [fleet_item for fleet_item in fleet_items if fleet_item.type == item_type]
    duration_minutes = random.choice(DURATIONS_BY_TYPE.get(item_type, DEFAULT_DURATIONS))
    start_minute = random.randrange(8 * 60, 18 * 60 - duration_minutes + 1, 30)
    return Rental(
        customer,
        random.sample(candidates, 1 if item_type == "boat" else random.choice((1, 1, 2))),
        convert_to_utc(day, time(*divmod(start_minute, 60)), time_zone),
        duration_minutes,
        has_delivery=random.random() < 0.12,
        is_cancelled=random.random() < 0.03,
    )


def choose_rentals(
    context: BusinessContext,
    random: Random,
    fleet_items: list[FleetItem],
    customers: list[Customer],
) -> list[Rental]:
    business = context.business
    active_items = [fleet_item for fleet_item in fleet_items if fleet_item.status == "active"]
    candidates = choose_current_rentals(context.now, fleet_items, customers)
    for offset in DAY_OFFSETS:
        day = context.today + timedelta(days=offset)
        # Later days have had less time to fill up.
        count = round(RENTAL_COUNTS_BY_WEEKDAY[day.weekday()] * min(1, 1.1 - offset / 40))
        candidates += [
            choose_random_rental(random, day, business.time_zone, active_items, customer)
            for customer in random.sample(customers[len(FEATURED_NAMES) :], count)
        ]

    # Some of the fleet stays free, so that a walk-up can be booked at any hour.
    blocks = [
        Block(item.id, context.now, context.now + timedelta(hours=2), business.buffer)
        for item in fleet_items
        if item.name in FREE_FLEET_ITEM_NAMES
    ]
    rentals = []
    for rental in candidates:
        free_items = [
            item
            for item in rental.fleet_items
            if not find_overlapping_blocks(blocks, item.id, rental.starts_at, rental.ends_at)
        ]
        ends_at = rental.ends_at + timedelta(minutes=20 if rental.is_overdue else 0)
        blocks += [
            Block(item.id, rental.starts_at, ends_at, business.buffer) for item in free_items
        ]
        if free_items:
            rentals.append(replace(rental, fleet_items=free_items))
    return sorted(rentals, key=lambda rental: rental.starts_at)
