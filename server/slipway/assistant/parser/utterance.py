import re
import unicodedata
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from itertools import pairwise

from slipway.assistant.parser.outcomes import UnrecognizedTextError

CONSUMED = "\0"
CONNECTOR = re.compile(r"\b(?:and|plus|also)\b|[,;&]|\.\s", re.IGNORECASE)
WORD = re.compile(r"[^\s\0,;:.!?&\"()=@–—]+")
QUOTE_TRANSLATION = str.maketrans("‘’“”", "''\"\"", CONSUMED)


def normalize_text(text: str) -> str:
    lines = unicodedata.normalize("NFKC", text).translate(QUOTE_TRANSLATION).splitlines()
    return "; ".join(" ".join(line.split()) for line in lines if line.strip())


@dataclass
class Utterance:
    """Text from which phrases are consumed. Consumed characters are masked, so offsets hold."""

    text: str

    def find(self, pattern: str) -> re.Match[str] | None:
        return re.search(rf"(?<!\w)(?:{pattern})(?!\w)", self.text, re.IGNORECASE)

    def take(self, pattern: str) -> re.Match[str] | None:
        """Consume the first whole-word match of `pattern`, ignoring case."""
        match = self.find(pattern)
        if match:
            self.text = (
                self.text[: match.start()] + CONSUMED * len(match[0]) + self.text[match.end() :]
            )
        return match

    def take_all(self, pattern: str) -> list[re.Match[str]]:
        matches = []
        while match := self.take(pattern):
            matches.append(match)
        return matches

    def list_words(self, start: int = 0, end: int | None = None) -> list[str]:
        return [word for word in WORD.findall(self.text[start:end]) if word != "-"]

    def require_only(self, filler_words: Collection[str]) -> None:
        """Raise `UnrecognizedTextError` if any word outside `filler_words` is unconsumed."""
        unknown_words = [word for word in self.list_words() if word.lower() not in filler_words]
        if unknown_words:
            raise UnrecognizedTextError(unknown_words)

    def split_clauses(self, subject_spans: Sequence[tuple[int, int]]) -> list["Utterance"]:
        """Return one clause per subject, cut at the last connector before the next subject."""
        offsets = [0]
        for (_, previous_end), (next_start, _) in pairwise(subject_spans):
            connectors = list(CONNECTOR.finditer(self.text, previous_end, next_start))
            offsets.append(connectors[-1].start() if connectors else next_start)
        return [
            Utterance(CONSUMED * start + self.text[start:end])
            for start, end in pairwise([*offsets, len(self.text)])
        ]
