from slipway.adapters.errors import DeliveryRejectedError
from slipway.core.context import Context


async def send_sms(context: Context, recipient: str, text: str) -> None:
    """For outbox handlers: the `SmsSender` may have been removed since the message was queued."""
    if context.adapters.sms_sender is None:
        raise DeliveryRejectedError("no SmsSender is configured")
    await context.adapters.sms_sender.send_sms(recipient, text)
