"""English counts and lists, for text that users read."""

from collections.abc import Sequence


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """`1 rental` or `2 rentals`. `plural` defaults to `singular` with an s."""
    return f"{count} {singular if count == 1 else plural or singular + 's'}"


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    """`Ana, Ben and Cleo`"""
    if len(words) < 2:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"
