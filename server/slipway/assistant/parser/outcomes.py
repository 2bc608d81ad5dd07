"""The ways in which parsing a command ends without tool arguments."""

from collections.abc import Sequence


class UnrecognizedTextError(Exception):
    """The text does not fit the command; the next command in the grammar is tried."""

    def __init__(self, words: Sequence[str] = ()) -> None:
        super().__init__(f"unrecognized words={list(words)}")
        self.words = words


class CommandDeclinedError(Exception):
    """The command was recognized but cannot be carried out. `reply` is for the user."""

    def __init__(self, reply: str) -> None:
        super().__init__(reply)
        self.reply = reply


class MissingValueError(Exception):
    """The command needs a value. `question` is for the user."""

    def __init__(self, question: str) -> None:
        super().__init__(question)
        self.question = question


class InvalidAnswerError(Exception):
    """The reply to a follow-up question does not hold the requested value."""
