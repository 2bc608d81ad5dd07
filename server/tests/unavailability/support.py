from tests.support.clock import TEST_DATE, get_iso_time


def build_period(fleet_item=None, start="09:00", end="13:00", day=TEST_DATE, **overrides):
    return {
        "fleetItemId": fleet_item["id"] if fleet_item else None,
        "startsAt": get_iso_time(start, day),
        "endsAt": get_iso_time(end, day),
        "reason": "weather",
        **overrides,
    }


async def create_period(client, fleet_item=None, **options):
    return await client.post_json("/unavailability-periods", build_period(fleet_item, **options))
