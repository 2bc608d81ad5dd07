"""The interface between the assistant endpoints and whatever interprets the user's text."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, Literal, Protocol, TypeVar

from pydantic import BaseModel

ArgumentsT = TypeVar("ArgumentsT", bound=BaseModel)


@dataclass(frozen=True)
class ConversationMessage:
    role: Literal["user", "model"]
    text: str


@dataclass(frozen=True)
class FleetItemSummary:
    name: str
    type: str


@dataclass(frozen=True)
class Conversation:
    """`messages` are oldest first and end with the user message to answer."""

    messages: Sequence[ConversationMessage]
    business_name: str
    currency: str
    local_now: datetime
    fleet_items: Sequence[FleetItemSummary]
    is_owner: bool


@dataclass(frozen=True)
class ToolResult:
    """`summary` is a complete answer in the user's words; `details` has one line per record."""

    summary: str
    details: Sequence[str] = ()


class ToolRefusedError(Exception):
    """A tool rejected well-formed arguments. `reason` is written for the user."""

    def __init__(self, reason: str) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class AssistantTool(Generic[ArgumentsT]):
    """Reads data or drafts a proposal on behalf of the caller. No tool writes."""

    name: str
    description: str
    arguments_type: type[ArgumentsT]
    run: Callable[[ArgumentsT], Awaitable[ToolResult]]


AssistantTools = Mapping[str, AssistantTool[Any]]


class AssistantModelError(Exception):
    """The model timed out, was unreachable or produced no usable reply."""


class AssistantModel(Protocol):
    async def generate_reply(self, conversation: Conversation, tools: AssistantTools) -> str:
        """Return the reply text, or raise `AssistantModelError`.

        `tools` is keyed by name and holds only the tools that the caller's role allows.
        """
        ...
