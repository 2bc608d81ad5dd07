"""Flowables that several documents share."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

from reportlab.lib.utils import ImageReader
from reportlab.platypus import Flowable, Image, Table

from slipway.documents.fonts import load_font
from slipway.documents.text import Text
from slipway.documents.theme import BODY, BODY_STRONG, BORDER, CAPTION, TextStyle

Cell = Flowable | list[Flowable]

MAX_CELL_LINE_COUNT = 14


def build_cell_text(text: str, style: TextStyle = BODY) -> Text:
    """Build users' text for a table. Rows do not split, so one must never outgrow a page."""
    return Text(text, style, max_line_count=MAX_CELL_LINE_COUNT)


def build_table(
    rows: Sequence[list[Cell]],
    column_widths: Sequence[float],
    row_padding: float = 0,
    style_commands: Sequence[tuple[Any, ...]] = (),
    header_row_count: int = 0,
) -> Table:
    """Build a top-aligned table without side padding. Header rows repeat on each page."""
    return Table(
        rows,
        colWidths=column_widths,
        repeatRows=header_row_count,
        style=[
            # Otherwise the table references Helvetica, which is not embedded.
            ("FONTNAME", (0, 0), (-1, -1), load_font("Inter-Regular").fontName),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), row_padding),
            ("BOTTOMPADDING", (0, 0), (-1, -1), row_padding),
            *style_commands,
        ],
    )


def build_detail_table(details: Sequence[tuple[str, str]], width: float) -> Table:
    """Build ruled `(label, value)` rows."""
    return build_table(
        [[Text(label, CAPTION), build_cell_text(value, BODY_STRONG)] for label, value in details],
        column_widths=[width * 0.3, width * 0.7],
        row_padding=6,
        style_commands=[("LINEBELOW", (0, 0), (-1, -1), 0.75, BORDER)],
    )


def build_image(image_content: bytes, max_width: float, max_height: float) -> Image:
    """Build a left-aligned image, scaled to fit the bounds with its aspect ratio kept."""
    width, height = ImageReader(BytesIO(image_content)).getSize()
    scale = min(max_width / width, max_height / height)
    return Image(BytesIO(image_content), width * scale, height * scale, hAlign="LEFT")
