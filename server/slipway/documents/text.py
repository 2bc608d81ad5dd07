"""A flowable for wrapped plain text. It parses no markup, so users' text needs no escaping."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import replace
from typing import Self

from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfbase.ttfonts import shapeStr
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from slipway.documents.fonts import normalize_text, split_by_font
from slipway.documents.theme import BODY, TextStyle

# Scripts whose glyphs join, stack or run right to left.
SHAPED_FONT_PATTERN = re.compile("Arabic|Hebrew|Thai|Devanagari|Bengali|Tamil")
INTER_CAP_HEIGHT_EM = 0.727

FontRun = tuple[str, str]


def _is_right_to_left(text: str) -> bool:
    return any(unicodedata.bidirectional(character) in ("R", "AL") for character in text)


def order_runs_visually(runs: list[FontRun]) -> list[FontRun]:
    """Reverse each sequence of right-to-left runs, with the spaces and digits between them."""
    ordered_runs: list[FontRun] = []
    reversed_runs: list[FontRun] = []
    neutral_runs: list[FontRun] = []
    for font_name, text in runs:
        if _is_right_to_left(text):
            reversed_runs = [(font_name, text), *reversed(neutral_runs), *reversed_runs]
            neutral_runs = []
        elif reversed_runs and not any(character.isalpha() for character in text):
            neutral_runs += [(font_name, token) for token in re.findall(r" +|[^ ]+", text)]
        else:
            ordered_runs += [*reversed_runs, *neutral_runs, (font_name, text)]
            reversed_runs, neutral_runs = [], []
    return ordered_runs + reversed_runs + neutral_runs


def _shape_run(font_name: str, text: str, size: float) -> str:
    return shapeStr(text, font_name, size) if SHAPED_FONT_PATTERN.search(font_name) else text


def measure_text(text: str, style: TextStyle) -> float:
    """Return the width of one line, in points."""
    return sum(
        stringWidth(_shape_run(font_name, run_text, style.size), font_name, style.size)
        for font_name, run_text in split_by_font(text, style.weight)
    )


def shrink_to_fit(text: str, style: TextStyle, max_width: float) -> TextStyle:
    """Return `style`, with a smaller size if `text` would be wider than `max_width`."""
    width = measure_text(text, style)
    return (
        style if width <= max_width else replace(style, size=style.size * max_width / width - 0.1)
    )


def _split_long_word(word: str, style: TextStyle, max_width: float) -> Iterator[str]:
    fragment, fragment_width = "", 0.0
    for character in word:
        character_width = measure_text(character, style)
        is_combining = unicodedata.category(character).startswith("M")
        if fragment and not is_combining and fragment_width + character_width > max_width:
            yield fragment
            fragment, fragment_width = "", 0.0
        fragment += character
        fragment_width += character_width
    yield fragment


def wrap_line(line: str, style: TextStyle, max_width: float) -> list[str]:
    """Break `line` at spaces, and inside any word that is wider than `max_width`."""
    if measure_text(line, style) <= max_width:
        return [line]
    space_width = measure_text(" ", style)
    lines: list[str] = []
    line_width = 0.0
    for word in line.split(" "):
        word_width = measure_text(word, style)
        if lines and line_width + space_width + word_width <= max_width:
            lines[-1] += f" {word}"
            line_width += space_width + word_width
        else:
            lines += _split_long_word(word, style, max_width) if word_width > max_width else [word]
            line_width = measure_text(lines[-1], style)
    return lines


def draw_line(canvas: Canvas, line: str, style: TextStyle, x: float, baseline: float) -> None:
    """Draw one line. `x` is its left edge, or its right edge if `style` is right-aligned."""
    if style.alignment == "right":
        x -= measure_text(line, style)
    text_object = canvas.beginText(x, baseline)
    text_object.setFillColor(style.color)
    runs = split_by_font(line, style.weight)
    for font_name, text in order_runs_visually(runs):
        text_object.setFont(font_name, style.size)
        text_object.textOut(_shape_run(font_name, text, style.size))
    if any(SHAPED_FONT_PATTERN.search(font_name) for font_name, _ in runs):
        # Shaped glyphs do not map back to characters, so copying needs the original text.
        canvas.addLiteral(f"/Span <</ActualText <feff{line.encode('utf-16-be').hex()}>>> BDC")
        canvas.drawText(text_object)
        canvas.addLiteral("EMC")
    else:
        canvas.drawText(text_object)


class Text(Flowable):
    """Plain text that wraps to the available width and continues across pages."""

    def __init__(
        self,
        text: str,
        style: TextStyle = BODY,
        space_after: float = 0,
        max_line_count: int | None = None,
    ) -> None:
        super().__init__()
        self.text = normalize_text(text)
        self.style = style
        self.spaceAfter = space_after
        self.max_line_count = max_line_count
        self.lines: list[str] = []
        self.width = -1

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        if available_width != self.width:
            self.lines = [
                wrapped_line
                for line in self.text.split("\n")
                for wrapped_line in wrap_line(line, self.style, available_width)
            ]
            if self.max_line_count and len(self.lines) > self.max_line_count:
                self.lines[self.max_line_count - 1 :] = ["…"]
            self.width = available_width
            self.height = len(self.lines) * self.style.leading
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        line_count = int(available_height // self.style.leading)
        if line_count < 2:
            return []
        return [
            self._copy_with_lines(self.lines[:line_count], space_after=0),
            self._copy_with_lines(self.lines[line_count:], space_after=self.spaceAfter),
        ]

    def draw(self) -> None:
        style = self.style
        x = self.width if style.alignment == "right" else 0
        baseline = self.height - (style.leading + style.size * INTER_CAP_HEIGHT_EM) / 2
        for line in self.lines:
            draw_line(self.canv, line, style, x, baseline)
            baseline -= style.leading

    def _copy_with_lines(self, lines: list[str], space_after: float) -> Self:
        return type(self)("\n".join(lines), self.style, space_after)
