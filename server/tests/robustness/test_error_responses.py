import httpx
import pytest
from sqlalchemy import event, text

from tests.support.api import CUSTOMER, read_error


@pytest.fixture
async def network_client(app):
    """Receives the response to an unexpected exception, which other test clients raise."""
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


def run_at_next_begin(runtime, statement):
    def run_statement(connection):
        connection.connection.cursor().execute(statement)

    event.listen(runtime.engine.sync_engine, "begin", run_statement, once=True)


async def test_unexpected_exception_uses_the_error_format(network_client, clock):
    clock.now = None
    response = await network_client.get("/health")
    assert read_error(response) == (500, "internal_error")
    assert "astimezone" not in response.text


async def test_permanent_database_error_is_not_reported_as_an_outage(network_client, runtime):
    run_at_next_begin(runtime, "SET LOCAL search_path = pg_catalog")
    response = await network_client.get("/public/widgets/key")
    assert read_error(response) == (500, "internal_error")


async def test_write_behind_a_stuck_lock_is_refused_and_can_be_repeated(owner, runtime):
    async with runtime.engine.begin() as stuck_connection:
        assert await stuck_connection.scalar(text("SHOW lock_timeout")) == "10s"
        await stuck_connection.execute(text("SELECT * FROM business_counter FOR UPDATE"))
        run_at_next_begin(runtime, "SET LOCAL lock_timeout = 1")
        response = await owner.post("/customers", json=CUSTOMER)
    assert read_error(response) == (503, "database_unavailable")
    await owner.post_json("/customers", CUSTOMER)
    assert len(await owner.get_json("/customers")) == 1


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe", b"[" * 100_000, b'{"name": ' + b"9" * 100_000 + b"}"],
    ids=["empty", "truncated", "not_utf8", "deeply_nested", "long_number"],
)
@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
@pytest.mark.parametrize("path", ["/customers", "/media"])
async def test_malformed_body_is_a_client_error(owner, path, content_type, content):
    response = await owner.post(path, content=content, headers={"Content-Type": content_type})
    assert read_error(response) in [(400, "bad_request"), (422, "validation_failed")]
