"""Page size, header, footer and page numbers around a list of flowables."""

import threading
from collections.abc import Callable, Sequence
from io import BytesIO

from reportlab import rl_config
from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Spacer

from slipway.documents.fonts import load_font, normalize_text
from slipway.documents.letterhead import PAGE_MARGIN, HeaderBand, Letterhead
from slipway.documents.text import Text, draw_line, shrink_to_fit
from slipway.documents.theme import BODY_STRONG, BORDER, CAPTION, GOLD, NAVY, WHITE

# The countries whose CLDR paper size is US-Letter.
LETTER_COUNTRIES = frozenset(
    {"BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"}
)
CONTENT_GAP = 28
RUNNING_HEADER_HEIGHT = 44
FOOTER_BOTTOM = 28
FOOTER_GAP = 10
MAX_FOOTER_LINE_COUNT = 4
PAGE_NUMBER_WIDTH = 90

# Binary streams are a fifth smaller than ASCII85 ones.
rl_config.useA85 = 0
# ReportLab's font objects are shared, and subsetting moves their read position.
_render_lock = threading.Lock()


def get_page_size(country: str) -> tuple[float, float]:
    return LETTER if country in LETTER_COUNTRIES else A4


def render_pdf(
    letterhead: Letterhead,
    title: str,
    reference: str,
    build_content: Callable[[float], Sequence[Flowable]],
    footer: str = "",
) -> bytes:
    """Render a document. `build_content` receives the content width in points.

    `footer` repeats on every page; one too long for that follows the content instead.
    This blocks for several milliseconds, so async code calls it in a thread.
    """
    with _render_lock:
        return _Document(letterhead, title, reference, footer).render(build_content)


class _NumberedCanvas(Canvas):
    """Defines each page's number as a form on save, when the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"PageNumber{page_number}")
            label = f"Page {page_number} of {page_count}"
            draw_line(self, label, CAPTION.align_right(), PAGE_NUMBER_WIDTH, CAPTION.size)
            self.endForm()
        super().save()


class _Document:
    def __init__(self, letterhead: Letterhead, title: str, reference: str, footer: str) -> None:
        self._letterhead = letterhead
        self._label = f"{title} · {reference}"
        self._page_width, self._page_height = get_page_size(letterhead.formatter.country)
        self._content_width = self._page_width - 2 * PAGE_MARGIN
        self._header_band = HeaderBand(letterhead, title, reference, self._page_width)
        self._footer = self._wrap_footer(footer)
        self._closing_content: list[Flowable] = []
        if len(self._footer.lines) > MAX_FOOTER_LINE_COUNT:
            self._closing_content = [Spacer(0, CONTENT_GAP), Text(footer, CAPTION)]
            self._footer = self._wrap_footer("")

    def render(self, build_content: Callable[[float], Sequence[Flowable]]) -> bytes:
        output = BytesIO()
        first_page = PageTemplate(
            "first",
            [self._build_frame(self._header_band.height)],
            onPage=self._draw_first_page,
            autoNextPageTemplate="later",
        )
        later_page = PageTemplate(
            "later", [self._build_frame(RUNNING_HEADER_HEIGHT)], onPage=self._draw_later_page
        )
        template = BaseDocTemplate(
            output,
            pagesize=(self._page_width, self._page_height),
            pageTemplates=[first_page, later_page],
            title=self._label,
            author=self._letterhead.name,
            subject="",
            creator="Slipway",
            lang="en",
            initialFontName=load_font("Inter-Regular").fontName,
        )
        content = [*build_content(self._content_width), *self._closing_content]
        template.build(content, canvasmaker=_NumberedCanvas)
        return output.getvalue()

    def _wrap_footer(self, footer: str) -> Text:
        text = Text(footer, CAPTION)
        text.wrap(self._content_width - PAGE_NUMBER_WIDTH, 0)
        return text

    def _build_frame(self, header_height: float) -> Frame:
        bottom = FOOTER_BOTTOM + self._footer.height + 2 * FOOTER_GAP
        height = self._page_height - header_height - CONTENT_GAP - bottom
        return Frame(PAGE_MARGIN, bottom, self._content_width, height, 0, 0, 0, 0)

    def _draw_first_page(self, canvas: Canvas, _template: BaseDocTemplate) -> None:
        self._header_band.draw(canvas, self._page_height)
        self._draw_footer(canvas)

    def _draw_later_page(self, canvas: Canvas, _template: BaseDocTemplate) -> None:
        bottom = self._page_height - RUNNING_HEADER_HEIGHT
        canvas.setFillColor(NAVY)
        canvas.rect(0, bottom, self._page_width, RUNNING_HEADER_HEIGHT, stroke=0, fill=1)
        canvas.setFillColor(GOLD)
        canvas.rect(0, bottom, self._page_width, 2, stroke=0, fill=1)
        style = BODY_STRONG.with_color(WHITE)
        for text, text_style, x, width_fraction in (
            (self._letterhead.name, style, PAGE_MARGIN, 0.58),
            (self._label, style.align_right(), self._page_width - PAGE_MARGIN, 0.38),
        ):
            line = normalize_text(text).replace("\n", " ")
            fitted_style = shrink_to_fit(line, text_style, self._content_width * width_fraction)
            draw_line(canvas, line, fitted_style, x, bottom + 18)
        self._draw_footer(canvas)

    def _draw_footer(self, canvas: Canvas) -> None:
        top = FOOTER_BOTTOM + self._footer.height
        right = self._page_width - PAGE_MARGIN
        canvas.setStrokeColor(BORDER)
        canvas.setLineWidth(0.75)
        canvas.line(PAGE_MARGIN, top + FOOTER_GAP, right, top + FOOTER_GAP)
        self._footer.drawOn(canvas, PAGE_MARGIN, FOOTER_BOTTOM)
        canvas.saveState()
        canvas.translate(right - PAGE_NUMBER_WIDTH, top - CAPTION.leading - CAPTION.size + 3.2)
        canvas.doForm(f"PageNumber{canvas.getPageNumber()}")
        canvas.restoreState()
