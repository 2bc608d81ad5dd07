from dataclasses import replace
from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlmodel import col

from dev.demo import marina
from dev.demo.bookings import add_rental
from dev.demo.closures import seed_closures
from dev.demo.documents import seed_documents
from dev.demo.notifications import seed_notifications
from dev.demo.schedule import choose_rentals
from dev.demo.waivers import seed_waivers
from slipway.accounts.models import Account
from slipway.business.counters import INITIAL_VALUES
from slipway.business.models import BusinessCounter
from slipway.core.context import open_context
from slipway.core.runtime import Runtime


async def seed_demo_once(runtime: Runtime) -> None:
    async with open_context(runtime) as base_context:
        session = base_context.session
        if await session.scalar(select(Account).where(col(Account.email) == marina.OWNER_EMAIL)):
            return
        random = Random(1)
        context = marina.add_business(base_context)
        team = [
            marina.add_staff_member(context, "Maya Torres", marina.OWNER_EMAIL, "owner"),
            marina.add_staff_member(context, "Leo Grant", marina.STAFF_EMAIL, "staff"),
        ]
        context.staff_member = team[0]
        fleet_items = marina.add_fleet(context)
        zones = marina.add_zones(context)
        customers = marina.add_customers(context, random)

        for customer in customers:
            customer.last_active_at -= timedelta(days=60)

        number = INITIAL_VALUES["booking_number"]
        for rental in choose_rentals(context, random, fleet_items, customers):
            number += 1
            staff_context = replace(context, staff_member=random.choice(team))
            add_rental(staff_context, random, rental, number, zones)
        await session.flush()
        counter = await session.get_one(BusinessCounter, (context.business.id, "booking_number"))
        counter.value = number

        for seed_feature in (seed_waivers, seed_documents, seed_closures, seed_notifications):
            await seed_feature(context)
