"""Invoice and receipt PDFs, as pure functions of their data."""

from reportlab.platypus import Flowable, KeepTogether, Spacer

from slipway.documents.letterhead import Letterhead
from slipway.documents.pdf import render_pdf
from slipway.documents.statement import InvoiceNumbers, Statement
from slipway.documents.statement_flowables import StatusMark
from slipway.documents.statement_rows import describe_balance, list_ledger_rows
from slipway.documents.statement_sections import StatementSections

SECTION_GAP = 22
TOTALS_GAP = 10


def _build_paid_mark(statement: Statement) -> StatusMark | None:
    is_paid = statement.charges.total > 0 and statement.balance <= 0
    return StatusMark("✓ PAID", is_positive=True) if is_paid else None


def render_invoice(letterhead: Letterhead, statement: Statement, numbers: InvoiceNumbers) -> bytes:
    formatter = letterhead.formatter
    notes = [f"Issued {formatter.format_date(statement.issued_at)}"]
    if numbers.replaced_number:
        notes.append(f"Replaces {numbers.replaced_number}")
    ledger_rows = list_ledger_rows(statement, formatter)

    def build_content(width: float) -> list[Flowable]:
        sections = StatementSections(statement, formatter, width)
        totals: list[Flowable]
        if numbers.replacement_number:
            # Nothing is owed on a replaced invoice, so it shows neither payments nor a balance.
            mark = StatusMark(f"Replaced by {numbers.replacement_number}", is_positive=False)
            headline = ("Total", statement.charges.total)
            summary = sections.build_summary("Billed to", notes, headline, mark)
            totals = [sections.build_totals([])]
        else:
            headline = describe_balance(statement.balance)
            summary = sections.build_summary(
                "Billed to", notes, headline, _build_paid_mark(statement)
            )
            totals = [sections.build_totals(ledger_rows), sections.build_balance_bar()]
        return [
            summary,
            Spacer(0, SECTION_GAP),
            sections.build_charge_table(),
            KeepTogether([Spacer(0, TOTALS_GAP), *totals]),
        ]

    return render_pdf(letterhead, "Invoice", numbers.number, build_content, statement.footer)


def render_receipt(letterhead: Letterhead, statement: Statement) -> bytes:
    formatter = letterhead.formatter
    notes = [f"Issued {formatter.format_date(statement.issued_at)}"]

    def build_content(width: float) -> list[Flowable]:
        sections = StatementSections(statement, formatter, width)
        headline = ("Amount paid", statement.paid_amount)
        totals = sections.build_totals([("Paid", -statement.paid_amount)])
        return [
            sections.build_summary("Received from", notes, headline, _build_paid_mark(statement)),
            Spacer(0, SECTION_GAP),
            sections.build_charge_table(),
            KeepTogether([Spacer(0, TOTALS_GAP), totals, sections.build_balance_bar()]),
            KeepTogether([Spacer(0, SECTION_GAP), sections.build_ledger_table()]),
        ]

    reference = f"Booking #{statement.booking_number}"
    return render_pdf(letterhead, "Receipt", reference, build_content, statement.footer)
