import asyncio
from collections import Counter
from collections.abc import Collection, Sequence
from itertools import cycle
from typing import Any
from uuid import uuid4

import httpx

# The same as the app's.
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAYS_SECONDS = (0.1, 0.2, 0.5, *[1.5] * 20)


class UnexpectedResponseError(Exception):
    pass


class RetryingClient:
    """Repeats a request on alternating servers, with one idempotency key, until it is answered."""

    def __init__(self, http_client: httpx.AsyncClient, server_urls: Sequence[str]) -> None:
        self.http_client = http_client
        self.server_urls = cycle(server_urls)
        self.answered_count = 0
        self.retry_counts: Counter[str] = Counter()

    async def send_request(
        self, method: str, path: str, body: object = None, allowed_codes: Collection[str] = ()
    ) -> httpx.Response:
        """Raise for a refusal unless its `code` is in `allowed_codes`."""
        headers = {"Idempotency-Key": uuid4().hex}
        for delay_seconds in RETRY_DELAYS_SECONDS:
            url = f"{next(self.server_urls)}{path}"
            try:
                response = await self.http_client.request(
                    method, url, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
                )
            except httpx.TransportError:
                self.retry_counts["no_response"] += 1
            else:
                if response.status_code != 503:
                    break
                self.retry_counts[response.json()["code"]] += 1
            await asyncio.sleep(delay_seconds)
        else:
            raise UnexpectedResponseError(f"{method} {path} was never answered")
        is_refused = response.is_client_error and response.json()["code"] in allowed_codes
        if not (response.is_success or is_refused):
            message = f"{method} {path} answered {response.status_code} {response.text}"
            raise UnexpectedResponseError(message)
        self.answered_count += 1
        return response

    async def post_json(self, path: str, body: object = None) -> Any:
        return (await self.send_request("POST", path, body)).json()
