"""An `AssistantModel` that calls a chat-completions server with tools."""

import asyncio
import json
import re

import httpx
from pydantic import ValidationError

from slipway.adapters.assistant import (
    AssistantModelError,
    AssistantTools,
    Conversation,
    ToolRefusedError,
)
from slipway.assistant.completion_requests import (
    build_messages,
    build_tool_call_message,
    build_tool_definition,
)
from slipway.assistant.completion_responses import (
    Completion,
    CompletionMessage,
    FunctionCall,
    JsonObject,
)

MAX_ROUND_COUNT = 6
MAX_COMPLETION_TOKENS = 2048
# Servers without a reasoning parser leave a model's reasoning in `content`.
REASONING_BLOCK = re.compile(r"<think>.*?(?:</think>|\Z)", re.DOTALL)


class ChatCompletionsModel:
    def __init__(
        self, *, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    async def generate_reply(self, conversation: Conversation, tools: AssistantTools) -> str:
        try:
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx.AsyncClient(
                    headers=self._headers, timeout=None, verify=self._ssl_context
                ) as client,
            ):
                return await self._run_tool_loop(client, conversation, tools)
        except TimeoutError as error:
            raise AssistantModelError(
                f"no reply within timeout_seconds={self._timeout_seconds}"
            ) from error

    async def _run_tool_loop(
        self, client: httpx.AsyncClient, conversation: Conversation, tools: AssistantTools
    ) -> str:
        messages = build_messages(conversation)
        definitions = [build_tool_definition(tool) for tool in tools.values()]
        for _ in range(MAX_ROUND_COUNT):
            message = await self._request_completion(client, messages, definitions)
            if not message.tool_calls:
                return extract_reply_text(message)
            messages.append(build_tool_call_message(message.tool_calls))
            for call in message.tool_calls:
                result = await run_tool_call(call.function, tools)
                messages.append(
                    {"role": "tool", "tool_call_id": call.id, "content": json.dumps(result)}
                )
        raise AssistantModelError(f"still calling tools after round_count={MAX_ROUND_COUNT}")

    async def _request_completion(
        self, client: httpx.AsyncClient, messages: list[JsonObject], definitions: list[JsonObject]
    ) -> CompletionMessage:
        body = {
            "model": self._model,
            "messages": messages,
            "tools": definitions,
            "temperature": 0,
            "max_tokens": MAX_COMPLETION_TOKENS,
            "stream": False,
        }
        try:
            response = await client.post(self._url, json=body)
        except httpx.HTTPError as error:
            raise AssistantModelError(f"request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise AssistantModelError(
                f"status_code={response.status_code} body={response.text[:300]!r}"
            )
        try:
            return Completion.model_validate_json(response.content).choices[0].message
        except ValidationError as error:
            raise AssistantModelError(
                f"invalid completion: {format_validation_error(error)}"
            ) from error


async def run_tool_call(call: FunctionCall, tools: AssistantTools) -> JsonObject:
    """Run one call. A failure becomes its result, so that the model can correct the call."""
    tool = tools.get(call.name)
    if tool is None:
        return {"error": f"unknown tool name={call.name!r}; available: {', '.join(tools)}"}
    try:
        arguments = tool.arguments_type.model_validate_json(call.serialize_arguments())
    except ValidationError as error:
        return {"error": f"invalid arguments: {format_validation_error(error)}"}
    try:
        result = await tool.run(arguments)
    except ToolRefusedError as error:
        return {"error": error.reason}
    return {"summary": result.summary, "details": list(result.details)}


def extract_reply_text(message: CompletionMessage) -> str:
    text = REASONING_BLOCK.sub("", message.content or "").replace("\0", "").strip()
    if not text:
        raise AssistantModelError("completion has neither content nor tool_calls")
    return text


def format_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
    )
