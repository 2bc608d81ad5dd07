"""The labelled amounts that a statement's PDF and its email both show."""

from decimal import Decimal

from slipway.core.formatting import RegionalFormatter
from slipway.documents.statement import ChargeItem, Charges, Statement

AmountRow = tuple[str, Decimal]


def describe_balance(balance: Decimal) -> AmountRow:
    return ("Credit", -balance) if balance < 0 else ("Balance due", balance)


def list_charge_totals(charges: Charges, formatter: RegionalFormatter) -> list[AmountRow]:
    """Return the rows that add up to the total."""
    rows = [("Subtotal", charges.subtotal)]
    if charges.delivery_fee is not None:
        rows.append(("Delivery", charges.delivery_fee))
    if charges.tax_pct:
        rows.append((f"Tax {formatter.format_percent(charges.tax_pct)}", charges.tax))
    return rows


def describe_charge_item(
    item: ChargeItem, statement: Statement, formatter: RegionalFormatter
) -> str | None:
    if item.starts_at and item.ends_at:
        day = formatter.format_nearby_date(item.starts_at, statement.issued_at)
        return f"{day}, {formatter.format_time_range(item.starts_at, item.ends_at)}"
    return item.detail


def list_ledger_rows(statement: Statement, formatter: RegionalFormatter) -> list[AmountRow]:
    """Return each payment and refund as its effect on the balance."""
    issued_at = statement.issued_at
    return [
        (
            f"{entry.label}, {formatter.format_nearby_date(entry.occurred_at, issued_at)}",
            -entry.amount,
        )
        for entry in statement.ledger_entries
    ]
