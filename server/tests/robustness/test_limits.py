"""A request past a limit is refused before the work that the limit protects."""

from uuid import uuid4

import pytest

from slipway.main import MAX_BODY_BYTES, create_api
from slipway.media.uploads import MAX_UPLOAD_BYTES
from tests.robustness.request_generation import list_locations, list_operations
from tests.support.api import read_error

OPERATIONS = list_operations(create_api().openapi())
RANGE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "endDate" in operation.schema["properties"]["query"]["properties"]
]
CHUNK_BYTES = 64 * 1024
# The one query that a refused request may run.
AUTHENTICATION_QUERY_COUNT = 1


class EndlessBody:
    def __init__(self):
        self.sent_byte_count = 0

    async def __aiter__(self):
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while True:
            self.sent_byte_count += CHUNK_BYTES
            yield b"a" * CHUNK_BYTES


@pytest.mark.parametrize(
    ("path", "max_byte_count"), [("/customers", MAX_BODY_BYTES), ("/media", MAX_UPLOAD_BYTES)]
)
async def test_streamed_body_is_read_no_further_than_its_limit(owner, path, max_byte_count):
    body = EndlessBody()
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await owner.post(path, content=body, headers=headers)
    assert response.status_code == 413
    assert body.sent_byte_count <= max_byte_count + CHUNK_BYTES


async def test_declared_oversized_body_is_not_read(owner):
    body = EndlessBody()
    headers = {"Content-Length": str(MAX_BODY_BYTES + 1)}
    response = await owner.post("/customers", content=body, headers=headers)
    assert (response.status_code, body.sent_byte_count) == (413, 0)


def test_every_list_in_a_request_has_a_maximum_length():
    """A signature is exempt: its points are counted over all of its strokes."""
    unbounded_lists = [
        (operation.id, location)
        for operation in OPERATIONS
        for location, schema in list_locations(operation.schema)
        if "items" in schema and "maxItems" not in schema and "signature" not in location
    ]
    assert unbounded_lists == []


async def test_long_list_is_refused_before_its_records_are_read(owner, record_queries):
    body = {"bookingIds": [str(uuid4()) for _ in range(5000)]}
    with record_queries() as statements:
        response = await owner.post("/booking-cancellations", json=body)
    assert read_error(response) == (422, "validation_failed")
    assert len(statements) == AUTHENTICATION_QUERY_COUNT


@pytest.mark.parametrize("operation", RANGE_OPERATIONS, ids=lambda operation: operation.id)
async def test_long_date_range_is_refused_before_it_is_read(owner, operation, record_queries):
    path_values = {
        name: schema["enum"][0]
        for name, schema in operation.schema["properties"]["path"]["properties"].items()
    }
    query = {"startDate": "2027-01-01", "endDate": "2028-01-02"}
    with record_queries() as statements:
        response = await operation.send_request(
            owner, {"path": path_values, "query": query, "header": {}}
        )
    assert read_error(response) == (422, "invalid_date_range")
    assert len(statements) == AUTHENTICATION_QUERY_COUNT


async def test_rate_limited_request_sends_nothing_and_states_the_wait(anonymous, sender, clock):
    address = {"email": "elena@example.com"}
    for _ in range(5):
        await anonymous.post_json("/auth/codes", address)
    clock.advance(minutes=5)
    response = await anonymous.post("/auth/codes", json=address)
    assert read_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"
    assert len(sender.messages) == 5
