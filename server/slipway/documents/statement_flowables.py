"""The parts of a statement that draw their own shapes."""

from reportlab.platypus import Flowable

from slipway.documents import theme
from slipway.documents.text import draw_line, measure_text
from slipway.documents.theme import TextStyle

TOTALS_WIDTH = 260
HIGHLIGHT_OVERHANG = 10


class StatusMark(Flowable):
    """A right-aligned pill, such as the paid mark."""

    def __init__(self, label: str, is_positive: bool) -> None:
        super().__init__()
        self._label = label
        color = theme.SUCCESS if is_positive else theme.MUTED
        self._style = TextStyle(size=10, weight="Bold", color=color)
        self._fill_color = theme.SUCCESS_TINT if is_positive else theme.BORDER
        self.height = 22
        self.spaceBefore = 4

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width = available_width
        return self.width, self.height

    def draw(self) -> None:
        pill_width = measure_text(self._label, self._style) + self.height
        left = self.width - pill_width
        self.canv.setFillColor(self._fill_color)
        self.canv.roundRect(left, 0, pill_width, self.height, self.height / 2, stroke=0, fill=1)
        draw_line(self.canv, self._label, self._style, left + self.height / 2, 7.4)


class BalanceBar(Flowable):
    """The highlighted last row of the totals, which overhangs them on both sides."""

    def __init__(self, label: str, amount_text: str, is_settled: bool) -> None:
        super().__init__()
        self._label = label
        self._amount_text = amount_text
        self._fill_color = theme.SUCCESS_TINT if is_settled else theme.GOLD_TINT
        self.width, self.height = TOTALS_WIDTH, 34
        self.hAlign = "RIGHT"
        self.spaceBefore = 6

    def draw(self) -> None:
        style = TextStyle(size=11, weight="Bold")
        bar_width = self.width + 2 * HIGHLIGHT_OVERHANG
        self.canv.setFillColor(self._fill_color)
        self.canv.roundRect(-HIGHLIGHT_OVERHANG, 0, bar_width, self.height, 7, stroke=0, fill=1)
        draw_line(self.canv, self._label, style, 0, 13)
        draw_line(self.canv, self._amount_text, style.align_right(), self.width, 13)
