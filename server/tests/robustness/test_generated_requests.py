"""Sends every route of the OpenAPI description requests with one value replaced.

GENERATION_SEED and GENERATION_REQUEST_COUNT select another, or a larger, sample.
"""

import asyncio
import os
from random import Random

import pytest
from sqlalchemy import select

from slipway.jobs import JOBS
from slipway.outbox.models import OutboxMessage
from tests.robustness.records import (
    FOREIGN_NAME,
    DatabaseSnapshot,
    convert_access_case,
    create_foreign_records,
    create_records,
    dump_business_rows,
    list_record_ids,
)
from tests.robustness.request_generation import (
    ValueGenerator,
    list_locations,
    list_operations,
    replace_value,
)
from tests.robustness.request_runner import RequestRunner

SEED = int(os.environ.get("GENERATION_SEED", 1))
REQUEST_COUNT = int(os.environ.get("GENERATION_REQUEST_COUNT", 1200))
# Signing in, creating a business and the like cannot succeed for a signed-in owner.
MIN_SUCCEEDING_OPERATION_SHARE = 0.9


def is_reference(location, schema):
    is_media_key = any(str(name).endswith(("Key", "Keys")) for name in location)
    is_in_query_or_body = location[0] in ("query", "body") and "items" not in schema
    return is_in_query_or_body and (schema.get("format") == "uuid" or is_media_key)


@pytest.fixture
async def foreign_references(other_owner):
    return await create_foreign_records(other_owner)


@pytest.fixture
async def runner(app, runtime, owner, jet_ski, booking, foreign_references):
    random = Random(SEED)
    generator = ValueGenerator(random)
    cases = await create_records(owner, jet_ski, booking, generator)
    async with DatabaseSnapshot(runtime) as snapshot:
        runner = RequestRunner(
            owner, random, await list_record_ids(runtime, owner.business["id"]), snapshot
        )
        for operation in list_operations(app.openapi()):
            stated_parts = convert_access_case(operation, cases[operation.id])
            await runner.add_variants(operation, stated_parts, generator)
        yield runner


async def test_no_request_with_an_extreme_value_causes_a_server_error(app, runner):
    for operation, request in runner.sample_variants(REQUEST_COUNT):
        await runner.send_request(operation, request)

    assert not runner.failures, runner.describe_failures()
    operation_ids = {operation.id for operation in list_operations(app.openapi())}
    succeeding_share = len(runner.valid_requests) / len(operation_ids)
    assert succeeding_share >= MIN_SUCCEEDING_OPERATION_SHARE, (
        operation_ids - runner.valid_requests.keys()
    )


async def test_stored_extreme_values_break_no_later_request_or_job(app, runtime, runner):
    reads = [
        (operation, runner.valid_requests[operation.id])
        for operation in list_operations(app.openapi())
        if operation.method == "GET" and operation.id in runner.valid_requests
    ]
    for operation, request in runner.sample_variants(REQUEST_COUNT // 2):
        is_write = operation.method not in ("GET", "DELETE")
        if is_write and await runner.send_request(operation, request, keep_changes=True):
            await runner.send_request(*runner.random.choice(reads))
    for operation, request in reads:
        await runner.send_request(operation, request)
    for job in JOBS:
        await job.run(runtime)

    assert not runner.failures, runner.describe_failures()
    async with runtime.create_session() as session:
        unsent = select(OutboxMessage.last_error).where(OutboxMessage.status == "pending")
        assert set(await session.scalars(unsent)) <= {None}


async def test_no_request_reveals_or_stores_a_record_of_another_business(
    runtime, owner, foreign_references, runner
):
    requests = [
        (operation, replace_value(base_request, complete_request, location, reference))
        for operation, base_request, complete_request in runner.base_requests
        for location, schema in list_locations(operation.schema)
        if is_reference(location, schema)
        for reference in foreign_references
    ]
    assert requests

    accepted_requests = []
    for operation, request in requests:
        response = await operation.send_request(owner, request)
        assert FOREIGN_NAME not in response.text, (operation.id, request)
        if response.is_success and operation.method != "GET":
            rows = await dump_business_rows(runtime, owner.business["id"])
            rows += (await owner.get("/business")).text
            if any(reference in rows for reference in foreign_references):
                accepted_requests.append((operation.id, request))
            await runner.snapshot.restore()
    assert accepted_requests == []


async def test_concurrent_writes_of_every_kind_cause_no_deadlock(runner, clock):
    """A deadlock is answered with 503, which the runner records."""
    writes = [
        (operation, base_request)
        for operation, base_request, _ in runner.base_requests
        if operation.method != "GET"
    ]
    for _ in range(max(REQUEST_COUNT // 500, 1)):
        clock.advance(seconds=1)
        runner.random.shuffle(writes)
        await asyncio.gather(*(runner.send_request(*write, keep_changes=True) for write in writes))
        await runner.snapshot.restore()
    assert not runner.failures, runner.describe_failures()
