import asyncio

import pytest

from slipway.adapters.errors import DeliveryRejectedError
from slipway.outbox.dispatcher import dispatch_messages
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import MessageObsoleteError, enqueue_message


class ScriptedHandler:
    """Raises each of `errors` in turn, then succeeds."""

    def __init__(self, *errors):
        self.errors = list(errors)
        self.delivery_count = 0

    async def __call__(self, context, message):
        await asyncio.sleep(0.01)
        if self.errors:
            raise self.errors.pop(0)
        self.delivery_count += 1


@pytest.fixture
async def dispatch_message(open_context, runtime):
    """Queues one message; each call runs the dispatcher and returns the message's status."""
    async with open_context() as context:
        message = enqueue_message(context, "email", "test", "elena@example.com")

    async def run(handler):
        await dispatch_messages(runtime, "email", {"test": handler})
        async with open_context() as context:
            return (await context.get_record(OutboxMessage, message.id)).status

    return run


async def test_concurrent_dispatchers_deliver_once(dispatch_message):
    handler = ScriptedHandler()
    await asyncio.gather(*(dispatch_message(handler) for _ in range(3)))
    assert handler.delivery_count == 1


async def test_failure_is_retried_after_a_doubling_delay(dispatch_message, clock):
    handler = ScriptedHandler(OSError(), OSError())
    statuses = []
    for seconds in (0, 5, 9, 1):
        clock.advance(seconds=seconds)
        statuses.append(await dispatch_message(handler))
    assert statuses == ["pending", "pending", "pending", "sent"]


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(DeliveryRejectedError(), "failed"), (MessageObsoleteError(), "cancelled")],
)
async def test_permanent_error_ends_the_retries(dispatch_message, error, expected_status):
    assert await dispatch_message(ScriptedHandler(error)) == expected_status


async def test_message_fails_after_a_week_of_retries(dispatch_message, clock):
    clock.advance(days=8)
    assert await dispatch_message(ScriptedHandler(OSError())) == "failed"


async def test_sender_that_never_answers_is_retried(dispatch_message, clock, monkeypatch):
    async def wait_forever(context, message):
        await asyncio.Event().wait()

    with monkeypatch.context() as patch:
        patch.setattr("slipway.outbox.dispatcher.DELIVERY_TIMEOUT_SECONDS", 0)
        assert await dispatch_message(wait_forever) == "pending"
    clock.advance(seconds=5)
    assert await dispatch_message(ScriptedHandler()) == "sent"
