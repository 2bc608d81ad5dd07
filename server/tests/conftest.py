from contextlib import AsyncExitStack, contextmanager
from uuid import UUID, uuid4

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text
from sqlmodel import SQLModel

from dev.databases import open_temporary_database
from dev.senders import RecordingSender
from slipway.adapters.media import DirectoryMediaStore
from slipway.assistant.model_factory import create_assistant_model
from slipway.core.context import open_business_context
from slipway.core.runtime import Adapters
from slipway.core.settings import Settings
from slipway.jobs import OUTBOX_JOBS
from slipway.main import create_app
from slipway.staff.models import StaffMember
from tests.support.api import ApiClient
from tests.support.card_gateway import FakeCardGateway
from tests.support.clock import FakeClock

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def create_fake_adapters(media_directory):
    sender = RecordingSender()
    return Adapters(
        clock=FakeClock(),
        mail_sender=sender,
        media_store=DirectoryMediaStore(media_directory),
        assistant_model=create_assistant_model(),
        sms_sender=sender,
        push_sender=sender,
        card_gateway=FakeCardGateway(),
    )


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database("slipway_test") as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key="test-secret-key-abcdefghijklmnopqrstuvwxyz",
        public_url="http://testserver",
    )
    app = create_app(settings, create_fake_adapters(tmp_path_factory.mktemp("media")))
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
async def app(shared_app, tmp_path):
    """The app with empty tables and new fakes. No job runs unless a test calls it."""
    runtime = shared_app.state.runtime
    runtime.adapters = create_fake_adapters(tmp_path / "media")
    statements = "".join(f'DELETE FROM "{name}";' for name in SQLModel.metadata.tables)
    async with runtime.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {statements} END $$"))
    return shared_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def adapters(runtime):
    """Assign to a field to replace or disconnect a service for one test."""
    return runtime.adapters


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def sender(adapters):
    return adapters.mail_sender


@pytest.fixture
def card_gateway(adapters):
    return adapters.card_gateway


@pytest.fixture
async def create_client(app, sender):
    async with AsyncExitStack() as stack:

        def create(client_address="127.0.0.1"):
            client = ApiClient(app, sender, client_address)
            stack.push_async_callback(client.aclose)
            return client

        yield create


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def create_owner(create_client):
    async def create(**business):
        client = create_client()
        await client.sign_in()
        await client.create_business(**business)
        return client

    return create


@pytest.fixture
async def owner(create_owner):
    """New York, USD, 10% tax, a 15-minute buffer; the clock reads 07:30 on `TEST_DATE`."""
    return await create_owner()


@pytest.fixture
async def other_owner(create_owner):
    return await create_owner(name="Other Marina")


@pytest.fixture
def open_context(runtime, owner):
    """`async with open_context() as context` gives a job's view of the owner's business."""
    return lambda: open_business_context(runtime, UUID(owner.business["id"]))


@pytest.fixture
async def staff(open_context, create_client):
    email = f"{uuid4().hex}@example.com"
    async with open_context() as context:
        invitation = context.add_record(StaffMember, name="Sam Staff", email=email, role="staff")
    client = create_client()
    await client.sign_in(email=email)
    await client.post_json(f"/invitations/{invitation.id}/accept")
    await client.load_session()
    return client


@pytest.fixture
async def jet_ski(owner):
    """Two riders, 50.00 an hour."""
    return await owner.create_fleet_item()


@pytest.fixture
async def booking(owner, jet_ski):
    """10:00 to 11:00 on `jet_ski`, 55.00 in total."""
    return await owner.create_booking(jet_ski)


@pytest.fixture
def dispatch_outbox(runtime):
    async def dispatch():
        for job in OUTBOX_JOBS:
            await job.run(runtime)

    return dispatch


@pytest.fixture
def record_queries(runtime):
    """`with record_queries() as statements` collects the SQL that runs inside the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(runtime.engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(runtime.engine.sync_engine, "before_cursor_execute", append_statement)

    return record
