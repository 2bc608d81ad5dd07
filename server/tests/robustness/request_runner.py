"""Finds a valid request for each operation, sends variants of it and collects the failures."""

import traceback
from uuid import uuid4

from tests.robustness.extreme_values import WRONG_TYPES, list_extreme_values
from tests.robustness.request_generation import get_value, list_locations, replace_value

MAX_BASE_ATTEMPT_COUNT = 12


class RequestRunner:
    def __init__(self, client, random, record_ids, snapshot):
        self.client = client
        self.random = random
        self.record_ids = record_ids
        self.snapshot = snapshot
        # A request that succeeded, by operation ID.
        self.valid_requests = {}
        # Each is an operation, its base request and a request with every optional value.
        self.base_requests = []
        # Each is one of `base_requests`, followed by a location and a value for it.
        self.variants = []
        # One example request for each distinct failure.
        self.failures = {}

    async def send_request(self, operation, request, keep_changes=False):
        """Return whether the request succeeded, and record any answer that is a fault."""
        try:
            response = await operation.send_request(self.client, request)
            assert response.status_code < 500, response.text
            if response.is_client_error and response.status_code != 413:
                assert {"code", "message"} <= response.json().keys()
            is_success, is_limited = response.is_success, response.status_code == 429
        except Exception as error:
            frames = traceback.extract_tb(error.__traceback__)
            frame = [frames[0], *(item for item in frames if "/slipway/" in item.filename)][-1]
            cause = f"{type(error).__name__} at {frame.filename}:{frame.lineno}"
            example = f"{operation.id} {request!a:.700}: {str(error)!a:.300}"
            self.failures.setdefault(cause, example)
            is_success, is_limited = False, False
        if is_limited or (is_success and operation.method != "GET" and not keep_changes):
            await self.snapshot.restore()
        return is_success

    def list_similar_ids(self, record_id):
        return next((ids for ids in self.record_ids if record_id in ids), [record_id])

    async def find_base_request(self, operation, stated_parts, generator):
        """Return a request that succeeds if one is found, so that variants pass validation."""
        for index in range(MAX_BASE_ATTEMPT_COUNT):
            request = generator.generate_value(operation.schema, 0.3 if index > 1 else 0)
            request |= stated_parts if index % 2 == 0 else {"path": stated_parts["path"]}
            if index > 3:
                request["path"] = {
                    name: self.random.choice(self.list_similar_ids(value))
                    for name, value in request["path"].items()
                }
            request["header"] = {}
            if await self.send_request(operation, request):
                self.valid_requests[operation.id] = request
                break
        return request

    def list_values(self, operation, schema, current_value):
        values = list(list_extreme_values(schema, current_value))
        if schema.get("format") == "uuid":
            other_table_id = self.random.choice(self.record_ids)[0]
            values += [*self.list_similar_ids(current_value), other_table_id, str(uuid4())]
        return values if operation.is_multipart else values + self.random.sample(WRONG_TYPES, 2)

    async def add_variants(self, operation, stated_parts, generator):
        base_request = await self.find_base_request(operation, stated_parts, generator)
        complete_request = generator.generate_value(operation.schema, optional_probability=1)
        self.base_requests.append((operation, base_request, complete_request))
        for location, schema in list_locations(operation.schema):
            value = get_value(base_request, location) or get_value(complete_request, location)
            self.variants += [
                (operation, base_request, complete_request, location, extreme_value)
                for extreme_value in self.list_values(operation, schema, value)
            ]

    def sample_variants(self, request_count):
        sample = self.random.sample(self.variants, min(request_count, len(self.variants)))
        return [(operation, replace_value(*arguments)) for operation, *arguments in sample]

    def describe_failures(self):
        return "\n".join(f"{cause}\n  {example}" for cause, example in self.failures.items())
