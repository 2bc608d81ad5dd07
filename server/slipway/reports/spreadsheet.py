"""CSV in the dialect that Excel expects in a business's country."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale, UnknownLocaleError
from babel.numbers import get_decimal_symbol

Cell = str | int | Decimal | datetime | None

FORMULA_START = r"[\s\"]*[=+\-@＝＋－＠]"
# Excel may split a cell at another country's delimiter, so a formula is escaped there too.
FORMULA_POSITION = re.compile(rf"(?:^|(?<=[,;\t]))(?={FORMULA_START})|^(?=[\t\r\n])")
# Excel drops a leading zero and rounds a long number.
NUMERIC_IDENTIFIER = re.compile(r"0\d+|\d{12,}")


def escape_text(text: str) -> str:
    """Prefix an apostrophe wherever a spreadsheet would evaluate or alter `text`."""
    if NUMERIC_IDENTIFIER.fullmatch(text):
        return f"'{text}"
    return FORMULA_POSITION.sub("'", text)


def uses_decimal_comma(country: str) -> bool:
    try:
        return get_decimal_symbol(Locale.parse(f"und_{country}")) == ","
    except UnknownLocaleError:
        return False


class SpreadsheetWriter:
    def __init__(self, country: str, time_zone: str) -> None:
        self._decimal_symbol, self._delimiter = (
            (",", ";") if uses_decimal_comma(country) else (".", ",")
        )
        self._time_zone = ZoneInfo(time_zone)
        # Without the byte order mark, Excel reads UTF-8 as the system's legacy code page.
        self._chunks = [codecs.BOM_UTF8]

    def write_rows(self, rows: Iterable[Sequence[Cell]]) -> None:
        buffer = io.StringIO()
        writer = csv.writer(buffer, delimiter=self._delimiter)
        writer.writerows([self._format_cell(cell) for cell in row] for row in rows)
        self._chunks.append(buffer.getvalue().encode())

    def get_content(self) -> bytes:
        return b"".join(self._chunks)

    def _format_cell(self, cell: Cell) -> str | int | None:
        if isinstance(cell, str):
            return escape_text(cell)
        if isinstance(cell, Decimal):
            return f"{cell:f}".replace(".", self._decimal_symbol)
        if isinstance(cell, datetime):
            return f"{cell.astimezone(self._time_zone):%Y-%m-%d %H:%M}"
        return cell
