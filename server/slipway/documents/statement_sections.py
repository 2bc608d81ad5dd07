"""The sections that invoices and receipts are composed of."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from reportlab.platypus import Flowable, Table

from slipway.core.dates import count_minutes
from slipway.core.formatting import RegionalFormatter, format_duration
from slipway.documents import theme
from slipway.documents.layout import Cell, build_cell_text, build_table
from slipway.documents.statement import ChargeItem, LedgerEntry, Statement
from slipway.documents.statement_flowables import TOTALS_WIDTH, BalanceBar, StatusMark
from slipway.documents.statement_rows import (
    AmountRow,
    describe_balance,
    describe_charge_item,
    list_charge_totals,
)
from slipway.documents.text import Text, shrink_to_fit
from slipway.documents.theme import BODY, BODY_STRONG, CAPTION, HEADLINE, TextStyle

COLUMN_GAP = 14
HEADLINE_WIDTH = 160
AMOUNT_WIDTH = 100
MIDDLE_COLUMN_WIDTH = 112


class StatementSections:
    def __init__(self, statement: Statement, formatter: RegionalFormatter, width: float) -> None:
        self._statement = statement
        self._formatter = formatter
        self._width = width

    def build_summary(
        self,
        customer_label: str,
        booking_notes: Sequence[str],
        headline: AmountRow,
        status_mark: StatusMark | None,
    ) -> Table:
        """Build the three columns under the header: customer, booking and headline amount."""
        customer = self._statement.customer
        phone = customer.phone and self._formatter.format_phone(customer.phone)
        customer_cell: list[Flowable] = [
            Text(customer_label, CAPTION, space_after=2),
            build_cell_text(customer.name, BODY_STRONG),
            *(build_cell_text(line) for line in (customer.email, phone) if line),
        ]
        booking_cell: list[Flowable] = [
            Text("Booking", CAPTION, space_after=2),
            Text(f"#{self._statement.booking_number}", BODY_STRONG),
            *(Text(note) for note in booking_notes),
        ]
        headline_cell: list[Flowable] = [
            Text(headline[0], CAPTION.align_right(), space_after=2),
            self._build_amount(headline[1], HEADLINE, HEADLINE_WIDTH),
            *([status_mark] if status_mark else []),
        ]
        text_width = self._width - HEADLINE_WIDTH
        return build_table(
            [[customer_cell, booking_cell, headline_cell]],
            column_widths=[text_width * 0.55, text_width * 0.45, HEADLINE_WIDTH],
            style_commands=[("RIGHTPADDING", (0, 0), (1, 0), COLUMN_GAP)],
        )

    def build_charge_table(self) -> Table:
        rows = [self._build_charge_row(item) for item in self._statement.charges.items]
        return self._build_ruled_table(("Item", "Duration"), rows)

    def build_ledger_table(self) -> Table:
        rows = [self._build_ledger_row(entry) for entry in self._statement.ledger_entries]
        return self._build_ruled_table(("Payment", "Date"), rows)

    def build_totals(self, rows_after_total: Sequence[AmountRow]) -> Table:
        charges = self._statement.charges
        styled_rows = [
            *((row, BODY) for row in list_charge_totals(charges, self._formatter)),
            (("Total", charges.total), BODY_STRONG),
            *((row, BODY) for row in rows_after_total),
        ]
        table = build_table(
            [
                [Text(label, style), self._build_amount(amount, style, AMOUNT_WIDTH)]
                for (label, amount), style in styled_rows
            ],
            column_widths=[TOTALS_WIDTH - AMOUNT_WIDTH, AMOUNT_WIDTH],
            row_padding=4,
        )
        table.hAlign = "RIGHT"
        return table

    def build_balance_bar(self) -> BalanceBar:
        balance = self._statement.balance
        label, amount = describe_balance(balance)
        return BalanceBar(label, self._formatter.format_money(amount), is_settled=balance <= 0)

    def _build_charge_row(self, item: ChargeItem) -> list[Cell]:
        duration = ""
        if item.starts_at and item.ends_at:
            duration = format_duration(count_minutes(item.starts_at, item.ends_at))
        detail = describe_charge_item(item, self._statement, self._formatter)
        return self._build_row(item.title, detail, duration, item.amount)

    def _build_ledger_row(self, entry: LedgerEntry) -> list[Cell]:
        date_text = self._formatter.format_date(entry.occurred_at)
        return self._build_row(entry.label, entry.reference, date_text, entry.amount)

    def _build_row(
        self, title: str, detail: str | None, middle_text: str, amount: Decimal
    ) -> list[Cell]:
        title_cell: list[Flowable] = [build_cell_text(title, BODY_STRONG)]
        if detail:
            title_cell.append(build_cell_text(" ".join(detail.split()), CAPTION))
        return [title_cell, Text(middle_text), self._build_amount(amount, BODY, AMOUNT_WIDTH)]

    def _build_ruled_table(self, headings: tuple[str, str], rows: list[list[Cell]]) -> Table:
        heading_row: list[Cell] = [Text(heading, BODY_STRONG) for heading in headings]
        heading_row.append(Text("Amount", BODY_STRONG.align_right()))
        style_commands: list[tuple[Any, ...]] = [
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("RIGHTPADDING", (0, 0), (0, -1), COLUMN_GAP),
            ("LINEBELOW", (0, 1), (-1, -1), 0.75, theme.BORDER),
            ("LINEBELOW", (0, 0), (-1, 0), 1, theme.NAVY),
        ]
        title_width = self._width - MIDDLE_COLUMN_WIDTH - AMOUNT_WIDTH
        return build_table(
            [heading_row, *rows],
            column_widths=[title_width, MIDDLE_COLUMN_WIDTH, AMOUNT_WIDTH],
            row_padding=6.5,
            style_commands=style_commands,
            header_row_count=1,
        )

    def _build_amount(self, amount: Decimal, style: TextStyle, max_width: float) -> Text:
        """Build an amount that shrinks instead of wrapping."""
        text = self._formatter.format_money(amount)
        return Text(text, shrink_to_fit(text, style.align_right(), max_width))
