from slipway.core.context import BusinessContext


async def seed_waivers(context: BusinessContext) -> None:
    """Runs as the owner, after the demo's bookings are stored."""
