"""Colours and text styles of the PDFs. The colours are those of the app's light theme."""

from dataclasses import dataclass, replace
from typing import Literal, Self

from reportlab.lib.colors import Color, HexColor

from slipway.documents.fonts import FontWeight

NAVY = HexColor("#1A3C5E")
GOLD = HexColor("#E2B94B")
GOLD_TINT = HexColor("#FAF1DB")
WHITE = HexColor("#FFFFFF")
ON_NAVY_MUTED = HexColor("#CBD5DF")
FOREGROUND = HexColor("#0D1117")
MUTED = HexColor("#5B6673")
BORDER = HexColor("#E1E4E8")
SUCCESS = HexColor("#1A7F37")
SUCCESS_TINT = HexColor("#E6F4EA")


@dataclass(frozen=True)
class TextStyle:
    size: float = 10.5
    weight: FontWeight = "Regular"
    color: Color = FOREGROUND
    alignment: Literal["left", "right"] = "left"
    line_spacing: float = 1.4

    @property
    def leading(self) -> float:
        return self.size * self.line_spacing

    def align_right(self) -> Self:
        return replace(self, alignment="right")

    def with_color(self, color: Color) -> Self:
        return replace(self, color=color)


BODY = TextStyle()
BODY_STRONG = TextStyle(weight="SemiBold")
CAPTION = TextStyle(size=9.5, color=MUTED)
HEADING = TextStyle(size=13, weight="Bold", color=NAVY)
HEADLINE = TextStyle(size=24, weight="Bold", color=NAVY, line_spacing=1.25)
