"""Embedded fonts, and the choice of a font for each character."""

import unicodedata
from collections.abc import Iterator
from functools import cache, lru_cache
from pathlib import Path
from typing import Literal

from anyascii import anyascii
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FontWeight = Literal["Regular", "SemiBold", "Bold"]

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REPLACEMENT_CHARACTER = "□"
# Fonts load on first use, in this order, so the large CJK fonts cost memory only when needed.
FALLBACK_FONT_NAMES = (
    "NotoSansArabic-Regular",
    "NotoSansHebrew-Regular",
    "NotoSansThai-Regular",
    "NotoSansDevanagari-Regular",
    "NotoSansBengali-Regular",
    "NotoSansTamil-Regular",
    "NotoSansArmenian-Regular",
    "NotoSansGeorgian-Regular",
    "NotoEmoji-Regular",
    "NotoSansKR-Regular",
    "NotoSansSC-Regular",
)


@cache
def load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf", asciiReadable=False)
    pdfmetrics.registerFont(font)
    return font


@lru_cache(maxsize=8192)
def find_font_name(character: str, weight: FontWeight) -> str | None:
    """Return the first font that has a glyph for `character`, or None."""
    for font_name in (f"Inter-{weight}", *FALLBACK_FONT_NAMES):
        if ord(character) in load_font(font_name).face.charToGlyph:
            return font_name
    return None


def split_by_font(text: str, weight: FontWeight) -> list[tuple[str, str]]:
    """Split one line into `(font_name, text)` runs, transliterating what no font has."""
    primary_font = load_font(f"Inter-{weight}")
    if text.isascii():
        return [(primary_font.fontName, text)]
    runs: list[tuple[str, str]] = []
    for font_name, character in _assign_fonts(text, weight):
        if runs and runs[-1][0] == font_name:
            runs[-1] = (font_name, runs[-1][1] + character)
        else:
            runs.append((font_name, character))
    return runs


def _assign_fonts(text: str, weight: FontWeight) -> Iterator[tuple[str, str]]:
    for character in text:
        font_name = find_font_name(character, weight)
        if font_name:
            yield font_name, character
        else:
            yield f"Inter-{weight}", anyascii(character) or REPLACEMENT_CHARACTER


def normalize_text(text: str) -> str:
    """Compose accents, use `\\n` and plain spaces, and drop characters that have no shape."""
    lines = unicodedata.normalize("NFC", text).replace("\t", " ").splitlines()
    return "\n".join("".join(filter(_is_visible, line)) for line in lines)


def _is_visible(character: str) -> bool:
    is_variation_selector = "\ufe00" <= character <= "\ufe0f"
    return not is_variation_selector and unicodedata.category(character) not in ("Cc", "Cf", "Cs")
