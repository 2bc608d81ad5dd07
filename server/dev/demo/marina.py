"""The demo business with its staff, fleet, zones and customers. Everyone in it is fictional."""

from decimal import Decimal
from itertools import product
from random import Random

from slipway.accounts.models import Account
from slipway.business.counters import add_counters
from slipway.business.models import Business
from slipway.core.context import BusinessContext, Context, bind_business
from slipway.customers.models import Customer
from slipway.customers.schemas import CustomerContact
from slipway.customers.service import create_customer
from slipway.fleet.models import FleetItem, FleetItemType, PricePreset
from slipway.staff.models import StaffMember, StaffRole
from slipway.zones.models import DeliveryZone

OWNER_EMAIL = "owner@example.com"
STAFF_EMAIL = "staff@example.com"

# Names, type, capacity, hourly price, and preset prices by minutes.
FLEET: list[tuple[list[str], FleetItemType, int, int, dict[int, int]]] = [
    (["Spark 1", "Spark 2", "Spark 3"], "jet_ski", 2, 95, {30: 60, 120: 170, 240: 320}),
    (["VX Cruiser"], "jet_ski", 3, 120, {30: 75, 120: 210, 240: 390}),
    (["Bennington 22"], "boat", 10, 140, {120: 260, 240: 440, 480: 720}),
    (["Sea Ray 19"], "boat", 7, 125, {120: 230, 240: 400}),
    (["Whaler 17"], "boat", 5, 110, {120: 200, 240: 350}),
    (["Tandem A", "Tandem B"], "kayak", 2, 35, {120: 60, 240: 90}),
    (["Kayak 1", "Kayak 2", "Kayak 3"], "kayak", 1, 25, {120: 40, 240: 60}),
    (["SUP 1", "SUP 2", "SUP 3", "SUP 4"], "paddleboard", 1, 25, {120: 40, 240: 65}),
]
MAINTENANCE_NAME = "Whaler 17"
ZONES = [
    ("North Beach", 20, ["33140", "33141"]),
    ("South Beach", 35, ["33109", "33139"]),
    ("Key Biscayne", 45, ["33149"]),
    ("Haulover Sandbar", 60, []),
]
FEATURED_NAMES = [
    "Marcus Webb",
    "Priya Raman",
    "Noah Brandt",
    "Elena Sousa",
    "Tom Okafor",
    "Dana Kowalski",
    "Ali Rahimi",
    "José Álvarez",
]
FIRST_NAMES = (
    "Ava Ben Chloé Diego Farah Grace Hugo Imani Jin Kai Lucía Mateo Nina Omar Ruby Sam Zoe"
)
LAST_NAMES = (
    "Baker Chen Duarte Fischer García Haddad Ito Lewis Moreau Nguyen Novak Park Reyes Walsh"
)


def add_business(context: Context) -> BusinessContext:
    business = Business(
        name="Biscayne Watersports",
        country="US",
        time_zone="America/New_York",
        currency="USD",
        tax_pct=Decimal(7),
        address="12 Marina Way, Miami, FL 33132",
        phone="+13055550100",
        email="hello@example.com",
        tax_id="12-3456789",
        invoice_footer="Thank you for riding with us. Pay by Zelle to hello@example.com.",
        cancellation_terms="Cancel up to 24 hours before your rental for a full refund. "
        "If we close for weather, you can rebook or get your money back.",
        fuel_quarter_fee=Decimal("15.00"),
        lost_vest_fee=Decimal("40.00"),
        created_at=context.now,
    )
    context.session.add(business)
    add_counters(context.session, business.id)
    return bind_business(context, business)


def add_staff_member(
    context: BusinessContext, name: str, email: str, role: StaffRole
) -> StaffMember:
    account = Account(email=email, created_at=context.now)
    context.session.add(account)
    return context.add_record(StaffMember, account_id=account.id, name=name, email=email, role=role)


def add_fleet(context: BusinessContext) -> list[FleetItem]:
    return [
        context.add_record(
            FleetItem,
            name=name,
            type=item_type,
            capacity=capacity,
            standard_vest_count=capacity,
            hourly_price=Decimal(f"{hourly_price}.00"),
            presets=[
                PricePreset(duration_minutes=minutes, price=Decimal(f"{price}.00"))
                for minutes, price in presets.items()
            ],
            status="maintenance" if name == MAINTENANCE_NAME else "active",
        )
        for names, item_type, capacity, hourly_price, presets in FLEET
        for name in names
    ]


def add_zones(context: BusinessContext) -> list[DeliveryZone]:
    return [
        context.add_record(DeliveryZone, name=name, fee=Decimal(f"{fee}.00"), postcodes=postcodes)
        for name, fee, postcodes in ZONES
    ]


def add_customers(context: BusinessContext, random: Random) -> list[Customer]:
    names = [" ".join(pair) for pair in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    random.shuffle(names)
    customers = []
    for index, name in enumerate(FEATURED_NAMES + names):
        # 555-0100 to 555-0199 are reserved for fiction in every area code.
        phone = f"+1{(305, 786, 954)[index // 99]}55501{index % 99 + 1:02}"
        mailbox = name.lower().replace(" ", ".")
        email = f"{mailbox}@example.com" if mailbox.isascii() else None
        customers.append(
            create_customer(context, CustomerContact(name=name, phone=phone, email=email))
        )
    return customers
