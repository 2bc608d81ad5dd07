"""The navy band at the top of a document's first page."""

from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from slipway.core.formatting import RegionalFormatter
from slipway.documents.text import Text, measure_text
from slipway.documents.theme import GOLD, NAVY, ON_NAVY_MUTED, WHITE, TextStyle

PAGE_MARGIN = 44
BAND_PADDING = 32
GOLD_RULE_HEIGHT = 4
COLUMN_GAP = 16
LOGO_TILE_HEIGHT = 60
LOGO_TILE_MAX_WIDTH = 110
LOGO_PADDING = 6
TITLE_MAX_WIDTH = 170

NAME_STYLE = TextStyle(size=17, weight="Bold", color=WHITE, line_spacing=1.25)
CONTACT_STYLE = TextStyle(size=10, color=ON_NAVY_MUTED, line_spacing=1.5)
TITLE_STYLE = TextStyle(size=24, weight="Bold", color=WHITE, alignment="right", line_spacing=1.15)
REFERENCE_STYLE = TextStyle(color=ON_NAVY_MUTED, alignment="right")


@dataclass(frozen=True)
class Letterhead:
    """The issuing business. `phone` is E.164; `logo` is the output of `prepare_logo`."""

    name: str
    formatter: RegionalFormatter
    address: str | None = None
    phone: str | None = None
    email: str | None = None
    tax_id: str | None = None
    logo: bytes | None = None

    def list_contact_lines(self) -> list[str]:
        address_parts = (line.strip(" ,") for line in (self.address or "").splitlines())
        phone = self.phone and self.formatter.format_phone(self.phone)
        lines = [
            ", ".join(filter(None, address_parts)),
            " · ".join(filter(None, [phone, self.email])),
            self.tax_id and f"Tax ID {self.tax_id}",
        ]
        return [line for line in lines if line]


class HeaderBand:
    """Measures itself on construction, so that the page can start below `height`."""

    def __init__(
        self, letterhead: Letterhead, title: str, reference: str, page_width: float
    ) -> None:
        self._page_width = page_width
        self._logo = ImageReader(BytesIO(letterhead.logo)) if letterhead.logo else None
        self._business_x = PAGE_MARGIN + (self._measure_logo() + COLUMN_GAP if self._logo else 0)

        self._title_texts = [Text(title, TITLE_STYLE), Text(reference, REFERENCE_STYLE)]
        widest_title = max(measure_text(text.text, text.style) for text in self._title_texts)
        title_width = min(widest_title + 1, TITLE_MAX_WIDTH)
        self._title_x = page_width - PAGE_MARGIN - title_width

        self._business_texts = [Text(letterhead.name, NAME_STYLE, space_after=3)]
        self._business_texts += [
            Text(line, CONTACT_STYLE) for line in letterhead.list_contact_lines()
        ]
        business_width = self._title_x - COLUMN_GAP - self._business_x

        self._title_height = _wrap_column(self._title_texts, title_width)
        self._business_height = _wrap_column(self._business_texts, business_width)
        content_height = max(self._title_height, self._business_height, LOGO_TILE_HEIGHT)
        self.height = content_height + 2 * BAND_PADDING + GOLD_RULE_HEIGHT

    def draw(self, canvas: Canvas, page_height: float) -> None:
        bottom = page_height - self.height
        canvas.setFillColor(NAVY)
        canvas.rect(0, bottom, self._page_width, self.height, stroke=0, fill=1)
        canvas.setFillColor(GOLD)
        canvas.rect(0, bottom, self._page_width, GOLD_RULE_HEIGHT, stroke=0, fill=1)

        middle = bottom + (self.height + GOLD_RULE_HEIGHT) / 2
        if self._logo:
            self._draw_logo(canvas, self._logo, middle - LOGO_TILE_HEIGHT / 2)
        business_top = middle + self._business_height / 2
        _draw_column(canvas, self._business_texts, self._business_x, business_top)
        _draw_column(canvas, self._title_texts, self._title_x, middle + self._title_height / 2)

    def _measure_logo(self) -> float:
        width, height = self._logo.getSize() if self._logo else (1, 1)
        scaled_width = (LOGO_TILE_HEIGHT - 2 * LOGO_PADDING) * width / height + 2 * LOGO_PADDING
        return float(min(max(scaled_width, LOGO_TILE_HEIGHT), LOGO_TILE_MAX_WIDTH))

    def _draw_logo(self, canvas: Canvas, logo: ImageReader, bottom: float) -> None:
        """Draw the logo on a white tile, where a dark logo is as legible as a light one."""
        tile_width = self._measure_logo()
        canvas.setFillColor(WHITE)
        canvas.roundRect(PAGE_MARGIN, bottom, tile_width, LOGO_TILE_HEIGHT, 10, stroke=0, fill=1)
        canvas.drawImage(
            logo,
            PAGE_MARGIN + LOGO_PADDING,
            bottom + LOGO_PADDING,
            tile_width - 2 * LOGO_PADDING,
            LOGO_TILE_HEIGHT - 2 * LOGO_PADDING,
            preserveAspectRatio=True,
        )


def _wrap_column(texts: list[Text], width: float) -> float:
    return sum(text.wrap(width, 0)[1] + text.spaceAfter for text in texts)


def _draw_column(canvas: Canvas, texts: list[Text], x: float, top: float) -> None:
    for text in texts:
        text.drawOn(canvas, x, top - text.height)
        top -= text.height + text.spaceAfter
