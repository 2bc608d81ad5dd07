from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import TypeVar

from slipway.adapters.assistant import Conversation
from slipway.assistant.parser.outcomes import (
    InvalidAnswerError,
    MissingValueError,
    UnrecognizedTextError,
)
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import ANSWER_FILLER_WORDS

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class CommandRequest:
    """A command's text and the answers given so far to its follow-up questions."""

    utterance: Utterance
    answers: Iterator[str]
    conversation: Conversation

    def ask_user(self, question: str, take_value: Callable[[Utterance], ValueT | None]) -> ValueT:
        """Return the value in the next answer, or end the turn with `question`.

        The command is parsed again from the start after each answer, so a command function
        reads as if this call blocked.
        """
        answer = next(self.answers, None)
        if answer is None:
            raise MissingValueError(question)
        utterance = Utterance(answer)
        try:
            value = take_value(utterance)
            utterance.require_only(ANSWER_FILLER_WORDS)
        except UnrecognizedTextError as error:
            raise InvalidAnswerError(f"answer={answer!r} has unrecognized words") from error
        if value is None:
            raise InvalidAnswerError(f"answer={answer!r} has no value")
        return value
