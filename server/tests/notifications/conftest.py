import pytest

from slipway.notifications.jobs import JOBS


@pytest.fixture
def run_jobs(runtime):
    async def run():
        for job in JOBS:
            await job.run(runtime)

    return run


@pytest.fixture
def list_texts():
    """The title and body of each notification of one kind in a client's list."""

    async def list_for(client, kind):
        notifications = await client.get_json("/notifications")
        return [(item["title"], item["body"]) for item in notifications if item["kind"] == kind]

    return list_for


@pytest.fixture
def list_pushes(sender, dispatch_outbox):
    async def list_sent():
        await dispatch_outbox()
        return [message for message in sender.messages if message.channel == "push"]

    return list_sent
