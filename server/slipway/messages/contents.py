"""The words of each booking email, as pure functions of the booking's data."""

from dataclasses import dataclass
from decimal import Decimal
from typing import get_args

from slipway.bookings.models import CONFIRMED_STATUSES
from slipway.bookings.responses import BookingDetail
from slipway.business.models import Business
from slipway.core.formatting import RegionalFormatter
from slipway.documents.statement import Statement
from slipway.documents.statement_rows import (
    describe_balance,
    describe_charge_item,
    list_charge_totals,
    list_ledger_rows,
)
from slipway.messages.layout import Button, DetailRow, EmailContent, Highlight
from slipway.messages.schemas import BookingEmailKind

EMAIL_KINDS: tuple[str, ...] = get_args(BookingEmailKind)
# Checked when staff queue a message and again when it is sent. Other kinds suit any status.
ALLOWED_STATUSES = {
    "confirmation": CONFIRMED_STATUSES,
    "change": CONFIRMED_STATUSES,
    "cancellation": ("cancelled",),
}


@dataclass(frozen=True)
class BookingEmailWriter:
    business: Business
    booking: BookingDetail
    statement: Statement
    formatter: RegionalFormatter

    def write_invoice(self, invoice_number: str, replaced_number: str | None) -> EmailContent:
        text = f"Your invoice for booking #{self.booking.number} is attached."
        if replaced_number:
            text += f" It replaces {replaced_number}."
        label, amount = describe_balance(self.statement.balance)
        if self.statement.balance == 0:
            label, amount = "Paid in full", self.statement.charges.total
        return EmailContent(
            subject=f"Invoice {invoice_number} from {self.business.name}",
            heading=f"Invoice {invoice_number}",
            paragraphs=[self._write_greeting(), text],
            highlight=Highlight(label, self.formatter.format_money(amount)),
            detail_groups=[self._list_charge_rows(), self._list_total_rows()],
            notes=self._list_notes(self.statement.footer),
        )

    def write_receipt(self) -> EmailContent:
        text = f"Thank you. Your receipt for booking #{self.booking.number} is attached."
        paid_text = self.formatter.format_money(self.statement.paid_amount)
        return EmailContent(
            subject=f"Your receipt from {self.business.name} (booking #{self.booking.number})",
            heading="Your receipt",
            paragraphs=[self._write_greeting(), text],
            highlight=Highlight("Amount paid", paid_text),
            detail_groups=[self._list_charge_rows(), self._list_total_rows()],
            notes=self._list_notes(self.statement.footer),
        )

    def write_confirmation(self, waiver_url: str | None) -> EmailContent:
        day = self.formatter.format_weekday_date(self.booking.starts_at)
        return self._write_schedule(
            subject=f"Booking #{self.booking.number} is confirmed for {day}",
            heading="You’re booked",
            text=f"Your booking with {self.business.name} is confirmed. See you on the water.",
            waiver_url=waiver_url,
        )

    def write_change(self, waiver_url: str | None) -> EmailContent:
        return self._write_schedule(
            subject=f"Booking #{self.booking.number} with {self.business.name} has changed",
            heading="Your booking has changed",
            text="Here are the new details. They replace the ones we sent before.",
            waiver_url=waiver_url,
        )

    def write_cancellation(self) -> EmailContent:
        fleet_item_names = ", ".join(line.fleet_item_name for line in self.booking.lines)
        paragraphs = [self._write_greeting(), f"Your booking of {fleet_item_names} is cancelled."]
        balance = self.statement.balance
        amount_text = self.formatter.format_money(abs(balance))
        if balance > 0:
            paragraphs.append(f"{amount_text} of the cancellation fee is still due.")
        elif balance < 0:
            paragraphs.append(f"You have a credit of {amount_text} with us.")
        else:
            paragraphs.append("You have nothing to pay.")
        fee = self.statement.charges.total
        money_rows = [self._build_row("Cancellation fee", fee, True)] if fee else []
        if fee or self.statement.ledger_entries:
            money_rows += self._list_ledger_rows()
        return EmailContent(
            subject=f"Booking #{self.booking.number} with {self.business.name} is cancelled",
            heading="Your booking is cancelled",
            paragraphs=paragraphs,
            highlight=self._build_time_highlight(f"Cancelled booking #{self.booking.number}"),
            detail_groups=[money_rows],
            notes=self._list_notes(self.statement.footer if balance > 0 else ""),
        )

    def _write_schedule(
        self, subject: str, heading: str, text: str, waiver_url: str | None
    ) -> EmailContent:
        introduction = "Every rider signs a waiver. Sign now to save time at the dock."
        if self.booking.rider_count > 1:
            introduction += " The same link works for your whole group."
        return EmailContent(
            subject=subject,
            heading=heading,
            paragraphs=[self._write_greeting(), text],
            highlight=self._build_time_highlight(f"Booking #{self.booking.number}"),
            button=Button("Sign the waiver", waiver_url, introduction) if waiver_url else None,
            detail_groups=[self._list_charge_rows(), self._list_total_rows()],
            notes=self._list_notes(self.business.cancellation_terms),
        )

    def _write_greeting(self) -> str:
        return f"Hello {self.statement.customer.name},"

    def _build_time_highlight(self, label: str) -> Highlight:
        starts_at, ends_at = self.booking.starts_at, self.booking.ends_at
        return Highlight(
            label,
            self.formatter.format_weekday_date(starts_at),
            self.formatter.format_time_range(starts_at, ends_at),
        )

    def _build_row(self, label: str, amount: Decimal, is_emphasized: bool = False) -> DetailRow:
        return DetailRow(label, self.formatter.format_money(amount), is_emphasized=is_emphasized)

    def _list_charge_rows(self) -> list[DetailRow]:
        return [
            DetailRow(
                item.title,
                self.formatter.format_money(item.amount),
                caption=describe_charge_item(item, self.statement, self.formatter),
            )
            for item in self.statement.charges.items
        ]

    def _list_total_rows(self) -> list[DetailRow]:
        charges = self.statement.charges
        return [
            *(self._build_row(*row) for row in list_charge_totals(charges, self.formatter)),
            self._build_row("Total", charges.total, is_emphasized=True),
            *self._list_ledger_rows(),
        ]

    def _list_ledger_rows(self) -> list[DetailRow]:
        return [
            *(self._build_row(*row) for row in list_ledger_rows(self.statement, self.formatter)),
            self._build_row(*describe_balance(self.statement.balance), is_emphasized=True),
        ]

    def _list_notes(self, owner_text: str) -> list[str]:
        reply_note = "Questions? Just reply to this email." if self.business.email else ""
        return [note for note in (owner_text, reply_note) if note]
