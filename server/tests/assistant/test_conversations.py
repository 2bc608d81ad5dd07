import pytest

from slipway.assistant.chat_completions import ChatCompletionsModel
from slipway.assistant.completion_requests import build_tool_definition
from slipway.assistant.tool_arguments import ListRentalsOut
from tests.assistant.api_support import post_apply, send_message
from tests.assistant.completions_server import (
    create_text_response,
    create_tool_response,
    run_completions_server,
)
from tests.support.api import read_error

URL = "/assistant/messages"
NEW_KAYAKS = {"groups": [{"type": "kayak", "quantity": 2, "hourly_price": 22.5}]}


def connect_model(adapters, server):
    adapters.assistant_model = ChatCompletionsModel(
        base_url=server.base_url, model="local", api_key=None, timeout_seconds=30
    )


async def test_history_is_oldest_first_and_paged(owner):
    for text in ("help", "thanks"):
        await send_message(owner, text)

    latest = await owner.get_json(URL, limit=2)
    earlier = await owner.get_json(URL, limit=2, beforeSequence=latest[0]["sequence"])

    assert [message["role"] for message in earlier + latest] == ["user", "model"] * 2
    assert (earlier[0]["text"], latest[0]["text"]) == ("help", "thanks")


async def test_follow_up_answer_completes_the_stored_command(owner):
    question = await send_message(owner, "add 2 kayaks")
    message = await send_message(owner, "22,50")

    assert question["proposal"] is None
    assert [item["hourlyPrice"] for item in message["proposal"]["newFleetItems"]] == ["22.50"] * 2


async def test_conversation_is_private_to_its_author(owner, staff):
    message = await send_message(owner, "add a kayak at 20/h")

    assert await staff.get_json(URL) == []
    assert (await staff.post(f"{URL}/{message['id']}/discard")).status_code == 404


async def test_clearing_removes_only_the_callers_messages(owner, staff):
    message = await send_message(owner, "add a kayak at 20/h")
    await send_message(staff, "help")

    await owner.delete(URL)

    assert (len(await owner.get_json(URL)), len(await staff.get_json(URL))) == (0, 2)
    assert (await post_apply(owner, message)).status_code == 404


async def test_retry_with_the_same_key_stores_one_exchange(owner):
    request = {"json": {"text": "add a kayak at 20/h"}, "headers": {"Idempotency-Key": "key-1"}}

    first, second = [await owner.post(URL, **request) for _ in range(2)]

    assert first.json() == second.json()
    assert len(await owner.get_json(URL)) == 2


@pytest.mark.parametrize("text", ["   ", "x" * 1001, "help\0"])
async def test_invalid_text_is_rejected(owner, text):
    assert (await owner.post(URL, json={"text": text})).status_code == 422


async def test_remote_model_proposes_through_the_same_tools(owner, adapters):
    responses = create_tool_response("propose_fleet_items", NEW_KAYAKS), create_text_response("OK.")
    with run_completions_server(*responses) as server:
        connect_model(adapters, server)
        message = await send_message(owner, "two kayaks")

    assert await owner.get_json("/fleet-items") == []
    await post_apply(owner, message)
    assert [item["name"] for item in await owner.get_json("/fleet-items")] == ["Kayak 1", "Kayak 2"]


async def test_remote_model_cannot_propose_for_staff(staff, adapters):
    responses = create_tool_response("propose_fleet_items", NEW_KAYAKS), create_text_response("OK.")
    with run_completions_server(*responses) as server:
        connect_model(adapters, server)
        message = await send_message(staff, "two kayaks")

    names = [tool["function"]["name"] for tool in server.requests[0]["body"]["tools"]]
    assert not any(name.startswith("propose") for name in names)
    assert message["proposal"] is None


async def test_model_failure_stores_nothing(owner, adapters):
    with run_completions_server(create_tool_response("propose_fleet_items", NEW_KAYAKS)) as server:
        connect_model(adapters, server)
        response = await owner.post(URL, json={"text": "two kayaks"})

    assert read_error(response) == (503, "assistant_unavailable")
    assert await owner.get_json(URL) == []


async def test_no_connection_is_held_while_the_model_runs(owner, adapters, runtime):
    class PoolReportingModel:
        async def generate_reply(self, conversation, tools):
            count_before = runtime.engine.pool.checkedout()
            await tools[ListRentalsOut.tool_name].run(ListRentalsOut())
            return f"{count_before},{runtime.engine.pool.checkedout()}"

    adapters.assistant_model = PoolReportingModel()

    assert (await send_message(owner, "who is out"))["text"] == "0,0"


async def test_every_tool_has_a_description_and_a_flat_schema(owner, adapters):
    definitions = []

    class DefinitionRecordingModel:
        async def generate_reply(self, conversation, tools):
            definitions.extend(build_tool_definition(tool)["function"] for tool in tools.values())
            return "OK."

    adapters.assistant_model = DefinitionRecordingModel()
    await send_message(owner, "hello")

    assert all(definition["description"] for definition in definitions)
    assert not any(keyword in str(definitions) for keyword in ("$ref", "anyOf"))
