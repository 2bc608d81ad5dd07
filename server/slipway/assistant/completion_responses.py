"""The parts of a chat-completions response that the client reads."""

import json
from typing import Any

from pydantic import BaseModel, Field

MAX_TOOL_CALLS_PER_ROUND = 8

JsonObject = dict[str, Any]


class FunctionCall(BaseModel):
    name: str
    # The protocol specifies a JSON string; some llama.cpp releases send an object.
    arguments: str | JsonObject = ""

    def serialize_arguments(self) -> str:
        if isinstance(self.arguments, str):
            return self.arguments.strip() or "{}"
        return json.dumps(self.arguments)


class ToolCall(BaseModel):
    id: str = ""
    function: FunctionCall


class CompletionMessage(BaseModel):
    content: str | None = None
    tool_calls: list[ToolCall] | None = Field(default=None, max_length=MAX_TOOL_CALLS_PER_ROUND)


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)
