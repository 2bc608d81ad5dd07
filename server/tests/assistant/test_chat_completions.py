import json
import socket

import pytest
from pydantic import ValidationError

from slipway.adapters.assistant import (
    AssistantModelError,
    AssistantTool,
    ConversationMessage,
    ToolRefusedError,
    ToolResult,
)
from slipway.assistant.chat_completions import MAX_ROUND_COUNT, ChatCompletionsModel
from slipway.assistant.model_factory import create_assistant_model
from slipway.assistant.parser.command_parser import CommandParser
from slipway.assistant.tool_arguments import ProposeFleetItems
from tests.assistant.completions_server import (
    NO_RESPONSE,
    create_text_response,
    create_tool_response,
    run_completions_server,
)
from tests.assistant.parser_support import create_conversation

TOOL_NAME = ProposeFleetItems.tool_name
ARGUMENTS = {"groups": [{"type": "kayak", "quantity": 2, "hourly_price": 22.1}]}
CONVERSATION = create_conversation(
    [
        ConversationMessage("user", "hello"),
        ConversationMessage("model", "Hi."),
        ConversationMessage("user", "two kayaks please"),
    ]
)


class RecordingTool:
    def __init__(self, refusal=None):
        self.calls = []
        self.refusal = refusal
        self.tools = {TOOL_NAME: AssistantTool(TOOL_NAME, "Adds.", ProposeFleetItems, self.run)}

    async def run(self, arguments):
        if self.refusal:
            raise ToolRefusedError(self.refusal)
        self.calls.append(arguments)
        return ToolResult("Drafted.", ["Kayak 2"])


async def generate_reply(base_url, tool=None, timeout_seconds=30):
    model = ChatCompletionsModel(
        base_url=base_url, model="local", api_key=None, timeout_seconds=timeout_seconds
    )
    return await model.generate_reply(CONVERSATION, (tool or RecordingTool()).tools)


def get_last_tool_result(server):
    return json.loads(server.requests[-1]["body"]["messages"][-1]["content"])


async def test_request_has_conversation_and_self_contained_tool_schemas():
    with run_completions_server(create_text_response("Hello.")) as server:
        assert await generate_reply(server.base_url) == "Hello."

    [request] = server.requests
    assert request["path"] == "/v1/chat/completions"
    assert "Authorization" not in request["headers"]
    roles = [message["role"] for message in request["body"]["messages"]]
    assert roles == ["system", "user", "assistant", "user"]
    parameters = request["body"]["tools"][0]["function"]["parameters"]
    assert parameters["properties"]["groups"]["items"]["required"] == ["type", "hourly_price"]
    assert not any(keyword in json.dumps(parameters) for keyword in ("$ref", "anyOf", "pattern"))


@pytest.mark.parametrize("arguments", [json.dumps(ARGUMENTS), ARGUMENTS])
async def test_tool_call_runs_and_its_result_is_sent_back(arguments):
    tool = RecordingTool()
    responses = create_tool_response(TOOL_NAME, arguments), create_text_response("Tap Apply.")
    with run_completions_server(*responses) as server:
        assert await generate_reply(server.base_url, tool) == "Tap Apply."

    assert str(tool.calls[0].groups[0].hourly_price) == "22.1"
    assert server.requests[1]["body"]["messages"][-1]["tool_call_id"] == "call_1"
    assert get_last_tool_result(server) == {"summary": "Drafted.", "details": ["Kayak 2"]}


@pytest.mark.parametrize(
    ("name", "arguments", "expected_error"),
    [
        (TOOL_NAME, '{"groups": [', "Invalid JSON"),
        (TOOL_NAME, "[]", "invalid arguments"),
        (TOOL_NAME, '{"groups": [{"type": "yacht", "hourly_price": 5}]}', "groups.0.type"),
        (TOOL_NAME, json.dumps(ARGUMENTS | {"apply": True}), "apply"),
        ("delete_bookings", "{}", "unknown tool"),
    ],
)
async def test_malformed_call_is_reported_to_the_model(name, arguments, expected_error):
    tool = RecordingTool()
    responses = create_tool_response(name, arguments), create_text_response("Sorry.")
    with run_completions_server(*responses) as server:
        await generate_reply(server.base_url, tool)

    assert tool.calls == []
    assert expected_error in get_last_tool_result(server)["error"]
    [echoed_call] = server.requests[1]["body"]["messages"][-2]["tool_calls"]
    assert isinstance(json.loads(echoed_call["function"]["arguments"]), dict)


async def test_tool_refusal_is_reported_to_the_model():
    responses = create_tool_response(TOOL_NAME, ARGUMENTS), create_text_response("Sorry.")
    with run_completions_server(*responses) as server:
        await generate_reply(server.base_url, RecordingTool(refusal="Too many."))

    assert get_last_tool_result(server) == {"error": "Too many."}


async def test_endless_tool_loop_stops_at_round_limit():
    with (
        run_completions_server(create_tool_response(TOOL_NAME, ARGUMENTS)) as server,
        pytest.raises(AssistantModelError, match="still calling tools"),
    ):
        await generate_reply(server.base_url)

    assert len(server.requests) == MAX_ROUND_COUNT


async def test_silent_server_times_out():
    with (
        run_completions_server(NO_RESPONSE) as server,
        pytest.raises(AssistantModelError, match="timeout_seconds"),
    ):
        await generate_reply(server.base_url, timeout_seconds=0.2)


async def test_refused_connection_raises_model_error():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        with pytest.raises(AssistantModelError, match="ConnectError"):
            await generate_reply(f"http://127.0.0.1:{bound_socket.getsockname()[1]}/v1")


@pytest.mark.parametrize(
    "response",
    [
        (500, {"error": "out of memory"}),
        (200, "<html>proxy</html>"),
        (200, {"choices": []}),
        create_text_response(None),
        create_text_response("<think>cut off"),
    ],
)
async def test_unusable_response_raises_model_error(response):
    with run_completions_server(response) as server, pytest.raises(AssistantModelError):
        await generate_reply(server.base_url)


async def test_reasoning_is_removed_from_reply():
    with run_completions_server(create_text_response("<think>hm</think>\nHello.")) as server:
        assert await generate_reply(server.base_url) == "Hello."


def test_factory_returns_command_parser_without_address(monkeypatch):
    monkeypatch.setenv("ASSISTANT_BASE_URL", "")
    assert isinstance(create_assistant_model(), CommandParser)


async def test_factory_configures_client_from_environment(monkeypatch):
    with run_completions_server(create_text_response("Hello.")) as server:
        monkeypatch.setenv("ASSISTANT_BASE_URL", server.base_url)
        monkeypatch.setenv("ASSISTANT_MODEL", "dock-model")
        monkeypatch.setenv("ASSISTANT_API_KEY", "secret")
        await create_assistant_model().generate_reply(CONVERSATION, {})

    assert server.requests[0]["body"]["model"] == "dock-model"
    assert server.requests[0]["headers"]["Authorization"] == "Bearer secret"


def test_factory_requires_model_name_with_address(monkeypatch):
    with run_completions_server(NO_RESPONSE) as server:
        monkeypatch.setenv("ASSISTANT_BASE_URL", server.base_url)
        monkeypatch.delenv("ASSISTANT_MODEL", raising=False)
        with pytest.raises(ValidationError, match="ASSISTANT_MODEL is required"):
            create_assistant_model()
