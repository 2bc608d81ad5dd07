from slipway.core.context import BusinessContext


async def lock_business(context: BusinessContext) -> None:
    """Serialize writes that check a business's rows, where row locks would miss an insert."""
    await context.session.refresh(context.business, with_for_update={"key_share": True})
