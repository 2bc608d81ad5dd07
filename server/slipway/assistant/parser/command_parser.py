"""The default `AssistantModel`: a fixed grammar over the assistant's tools."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from babel.numbers import get_currency_precision
from pydantic import ValidationError

from slipway.adapters.assistant import AssistantTools, Conversation, ToolRefusedError
from slipway.assistant.parser import grammar
from slipway.assistant.parser.outcomes import (
    CommandDeclinedError,
    InvalidAnswerError,
    MissingValueError,
    UnrecognizedTextError,
)
from slipway.assistant.parser.quantities import remove_thousands_separators
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.utterance import Utterance, normalize_text
from slipway.assistant.parser.vocabulary import (
    CANCEL_PHRASE,
    CURRENCY_BY_PHRASE,
    POLITE_PREFIX,
    QUESTION_WORD,
)
from slipway.assistant.tool_arguments import ToolArguments

OWNER_ONLY_REPLY = (
    "Only an owner can ask me to change the fleet, prices, zones or the agreement. "
    "I can answer questions about bookings."
)
OUT_OF_RANGE_REPLY = "One of those numbers or dates is out of range. Check it and try again."
RETRY_PREFIX = "Sorry, I didn’t catch that. "


@dataclass(frozen=True)
class FollowUp:
    """A command that waits for the answer to `question`."""

    question: str
    command_text: str
    answers: tuple[str, ...]


Interpretation = ToolArguments | FollowUp | str


class CommandParser:
    async def generate_reply(self, conversation: Conversation, tools: AssistantTools) -> str:
        interpretation = interpret_conversation(conversation)
        if isinstance(interpretation, str):
            return interpretation
        if isinstance(interpretation, FollowUp):
            return interpretation.question
        try:
            result = await tools[interpretation.tool_name].run(interpretation)
        except ToolRefusedError as error:
            return error.reason
        return result.summary


def interpret_conversation(conversation: Conversation) -> Interpretation:
    """Interpret the last message, replaying the follow-up questions that led to it."""
    messages = conversation.messages
    first_index = len(messages) - 1
    while first_index >= 2 and "?" in messages[first_index - 1].text.partition("\n")[0]:
        first_index -= 2
    interpretation: Interpretation = ""
    for message in messages[first_index::2]:
        text = normalize_text(message.text)
        # "12,000" has only one reading in a currency without decimals.
        if get_currency_precision(conversation.currency) == 0:
            text = remove_thousands_separators(text)
        if isinstance(interpretation, FollowUp):
            interpretation = interpret_answer(interpretation, text, conversation)
        else:
            interpretation = interpret_command(text, (), conversation)
    return interpretation


def interpret_answer(follow_up: FollowUp, text: str, conversation: Conversation) -> Interpretation:
    if re.fullmatch(rf"(?:{CANCEL_PHRASE})\W*", text, re.IGNORECASE):
        return "OK, I’ve dropped that."
    try:
        return interpret_command(follow_up.command_text, (*follow_up.answers, text), conversation)
    except InvalidAnswerError:
        interpretation = interpret_command(text, (), conversation)
    if interpretation != format_unknown_reply(conversation):
        return interpretation
    question = RETRY_PREFIX + follow_up.question.removeprefix(RETRY_PREFIX)
    return FollowUp(question, follow_up.command_text, follow_up.answers)


def interpret_command(
    text: str, answers: tuple[str, ...], conversation: Conversation
) -> Interpretation:
    command_text = re.sub(rf"^{POLITE_PREFIX}", "", text, flags=re.IGNORECASE)
    if re.fullmatch(rf"(?:{grammar.HELP_PHRASE})\W*", command_text, re.IGNORECASE):
        return f"Here is what you can say:\n{format_examples(conversation)}"
    for pattern, reply in grammar.REPLY_BY_PHRASE.items():
        if Utterance(command_text).find(rf"^(?:{pattern})"):
            return reply
    try:
        return parse_command(command_text, answers, conversation)
    except MissingValueError as error:
        return FollowUp(error.question, text, answers)
    except CommandDeclinedError as error:
        return error.reply
    except UnrecognizedTextError:
        return format_unknown_reply(conversation)
    except ValidationError:
        return OUT_OF_RANGE_REPLY


def parse_command(text: str, answers: Sequence[str], conversation: Conversation) -> ToolArguments:
    if not Utterance(text).find(rf"^(?:{QUESTION_WORD})(?:'?s)?"):
        try:
            return parse_change(text, answers, conversation)
        except UnrecognizedTextError as error:
            if Utterance(text).find(rf"^(?:{grammar.CHANGE_VERB})"):
                raise CommandDeclinedError(format_unknown_change(error, conversation)) from error
    return parse_first_match(grammar.QUESTION_COMMANDS, text, answers, conversation)


def parse_change(text: str, answers: Sequence[str], conversation: Conversation) -> ToolArguments:
    try:
        arguments = parse_first_match(grammar.CHANGE_COMMANDS, text, answers, conversation)
    except MissingValueError as error:
        if conversation.is_owner:
            raise
        raise CommandDeclinedError(OWNER_ONLY_REPLY) from error
    if not conversation.is_owner:
        raise CommandDeclinedError(OWNER_ONLY_REPLY)
    for pattern, currency in CURRENCY_BY_PHRASE.items():
        is_mentioned = re.search(pattern, " ".join([text, *answers]), re.IGNORECASE)
        if is_mentioned and currency != conversation.currency:
            raise CommandDeclinedError(
                f"Your prices are in {conversation.currency}, and I can’t convert from {currency}."
            )
    return arguments


def parse_first_match(
    commands: Sequence[grammar.Command],
    text: str,
    answers: Sequence[str],
    conversation: Conversation,
) -> ToolArguments:
    unknown_words: Sequence[str] = ()
    for command in commands:
        utterance = Utterance(text)
        if not utterance.find(command.trigger):
            continue
        try:
            return command.parse(CommandRequest(utterance, iter(answers), conversation))
        except UnrecognizedTextError as error:
            unknown_words = unknown_words or error.words
    raise UnrecognizedTextError(unknown_words)


def format_examples(conversation: Conversation) -> str:
    if not conversation.is_owner:
        return grammar.QUESTION_EXAMPLES
    return f"{grammar.QUESTION_EXAMPLES}\n{grammar.CHANGE_EXAMPLES}"


def format_unknown_reply(conversation: Conversation) -> str:
    return f"I didn’t understand that. Try one of these:\n{format_examples(conversation)}"


def format_unknown_change(error: UnrecognizedTextError, conversation: Conversation) -> str:
    if not conversation.is_owner:
        return OWNER_ONLY_REPLY
    subject = f"“{' '.join(error.words[:6])}”" if error.words else "that"
    return (
        f"I didn’t understand {subject}, so I haven’t drafted anything. "
        f"Ask for one kind of change at a time, like:\n{grammar.CHANGE_EXAMPLES}"
    )
