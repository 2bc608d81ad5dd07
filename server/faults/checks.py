"""Compares the database with the clients' record, the gateway's ledger, the inbox and the logs."""

import re
from collections import Counter
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass

from faults.client import RetryingClient
from faults.deployment import Deployment
from faults.gateway_server import read_ledger
from faults.workload import Workload
from slipway.documents.models import format_invoice_number

SELECT_OVERLAPS = """
    SELECT first.id, second.id
    FROM booking_line first
    JOIN booking_line second ON second.fleet_item_id = first.fleet_item_id AND second.id > first.id
    JOIN business ON business.id = first.business_id
    WHERE first.state <> 'cancelled' AND second.state <> 'cancelled'
      AND first.starts_at < second.ends_at + make_interval(mins => business.buffer_minutes)
      AND second.starts_at < first.ends_at + make_interval(mins => business.buffer_minutes)
"""
SELECT_PAYMENTS = """
    SELECT CASE WHEN staff_id IS NULL THEN booking_id::text ELSE reference END, amount
    FROM payment WHERE status IN ('succeeded', 'refunded')
    UNION ALL SELECT reason, amount FROM refund WHERE status = 'succeeded'
"""
SELECT_TRANSFERS = """
    SELECT 'charge', id::text, processor_ref, amount
    FROM payment WHERE status IN ('succeeded', 'refunded') AND card_reference IS NOT NULL
    UNION ALL
    SELECT 'refund', id::text, processor_ref, amount FROM refund WHERE status = 'succeeded'
"""
SELECT_WRONG_BALANCES = """
    SELECT id FROM booking
    WHERE balance <> total - paid_amount OR paid_amount <>
      (SELECT coalesce(sum(amount), 0) FROM payment
       WHERE booking_id = booking.id AND status IN ('succeeded', 'refunded'))
      - (SELECT coalesce(sum(amount), 0) FROM refund
         WHERE booking_id = booking.id AND status = 'succeeded')
"""
SELECT_PAID_ONLINE_RECIPIENTS = """
    SELECT contact_email FROM booking WHERE source = 'online' AND paid_amount > 0
"""
SELECT_PENDING_ROWS = """
    SELECT 'payment', id FROM payment WHERE status = 'pending'
    UNION ALL SELECT 'refund', id FROM refund WHERE status = 'pending'
    UNION ALL SELECT 'outbox_message', id FROM outbox_message WHERE status = 'pending'
"""
# A message is sent again if a fault hits between its acceptance and the commit that records it.
# Each process sends one at a time: the mail and database outages hit two, and the kill hits one.
MAX_REPEATED_EMAIL_COUNT = 5


@dataclass(frozen=True)
class CheckResult:
    claim: str
    evidence: str
    problems: Sequence[str]


def list_differences(actual: Iterable[Hashable], expected: Iterable[Hashable]) -> list[str]:
    actual_counts, expected_counts = Counter(actual), Counter(expected)
    return [
        *(f"missing: {item}" for item in expected_counts - actual_counts),
        *(f"extra: {item}" for item in actual_counts - expected_counts),
        *([] if expected_counts else ["the workload produced nothing to compare"]),
    ]


async def check_bookings(deployment: Deployment, workload: Workload) -> CheckResult:
    acknowledged = workload.acknowledged
    stored_ids = [row[0] for row in await deployment.fetch_rows("SELECT id::text FROM booking")]
    overlaps = await deployment.fetch_rows(SELECT_OVERLAPS)
    return CheckResult(
        "No overlap, and no lost or doubled booking",
        f"{len(stored_ids)} bookings, {acknowledged.conflict_count} refused as already booked",
        [
            *(f"overlapping lines: {row}" for row in overlaps),
            *list_differences(stored_ids, acknowledged.booking_ids),
        ],
    )


async def check_payments(deployment: Deployment, workload: Workload) -> CheckResult:
    acknowledged = workload.acknowledged
    expected_amounts = acknowledged.payments | acknowledged.deposits | acknowledged.refunds
    ledger = [
        (transfer.kind, transfer.idempotency_key, transfer.reference, transfer.amount)
        for transfer in read_ledger(deployment.ledger_path)
    ]
    wrong_balances = await deployment.fetch_rows(SELECT_WRONG_BALANCES)
    stored_amounts = await deployment.fetch_rows(SELECT_PAYMENTS)
    return CheckResult(
        "No lost or doubled payment",
        f"{len(acknowledged.payments)} payments, {len(acknowledged.deposits)} deposits,"
        f" {len(acknowledged.refunds)} refunds; {len(ledger)} transfers in the gateway's ledger,"
        f" {acknowledged.pending_count} first answered as pending",
        [
            *list_differences(stored_amounts, expected_amounts.items()),
            *list_differences(await deployment.fetch_rows(SELECT_TRANSFERS), ledger),
            *(f"wrong balance: {row}" for row in wrong_balances),
        ],
    )


async def check_invoices(deployment: Deployment, workload: Workload) -> CheckResult:
    rows = await deployment.fetch_rows("SELECT id::text, number FROM invoice")
    invoices = [(invoice_id, format_invoice_number(number)) for invoice_id, number in rows]
    return CheckResult(
        "No gap in invoice numbers",
        f"{len(rows)} invoices",
        [
            *list_differences((number for _, number in rows), range(1, len(rows) + 1)),
            *list_differences(invoices, workload.acknowledged.invoices.items()),
        ],
    )


async def check_emails(deployment: Deployment, workload: Workload) -> CheckResult:
    online_rows = await deployment.fetch_rows(SELECT_PAID_ONLINE_RECIPIENTS)
    # A paid deposit sends a confirmation and a receipt.
    expected = [*workload.acknowledged.email_recipients, *[row[0] for row in online_rows] * 2]
    messages = deployment.mail_server.messages
    distinct_messages = {(str(message["To"]), str(message["Subject"])) for message in messages}
    repeated_count = len(messages) - len(distinct_messages)
    [(retried_count,)] = await deployment.fetch_rows(
        "SELECT count(*) FROM outbox_message WHERE attempt_count > 1"
    )
    problems = list_differences((recipient for recipient, _ in distinct_messages), expected)
    if repeated_count > MAX_REPEATED_EMAIL_COUNT:
        problems.append(f"repeated_count={repeated_count} exceeds {MAX_REPEATED_EMAIL_COUNT}")
    evidence = f"{len(expected)} emails, {retried_count} retried, {repeated_count} delivered twice"
    return CheckResult("No lost email", evidence, problems)


async def check_recovery(deployment: Deployment, workload: Workload) -> CheckResult:
    client = workload.client
    problems = [
        *workload.acknowledged.errors,
        *(f"still pending: {row}" for row in await deployment.fetch_rows(SELECT_PENDING_ROWS)),
    ]
    if deadlock_count := deployment.postgres.count_deadlocks():
        problems.append(f"PostgreSQL detected deadlock_count={deadlock_count}")
    for index, server in enumerate(deployment.servers):
        direct_client = RetryingClient(client.http_client, [server.url])
        await direct_client.post_json("/bookings", workload.build_booking(day_offset=200 + index))
        if direct_client.retry_counts:
            problems.append(f"{server.name} took a booking only after a retry")
    retries = ", ".join(f"{count} {cause}" for cause, count in client.retry_counts.most_common())
    evidence = f"{client.answered_count} requests answered; retries: {retries}"
    return CheckResult("Service resumed unaided", evidence, problems)


async def check_logs(deployment: Deployment, workload: Workload) -> CheckResult:
    log_text = "".join(server.log_path.read_text() for server in deployment.servers)
    secrets = workload.acknowledged.secrets
    # The boundaries keep a six-digit code from matching inside a record's ID.
    patterns = [rf"(?<![0-9a-f]){re.escape(secret)}(?![0-9a-f])" for secret in secrets]
    secret_pattern = re.compile("|".join([*patterns, "security_?code"]), re.IGNORECASE)
    lines = log_text.splitlines()
    return CheckResult(
        "No code, token or card number in the logs",
        f"{len(secrets)} secrets searched for in {len(lines)} lines",
        [line for line in lines if secret_pattern.search(line)],
    )


# `check_recovery` adds bookings, so it follows `check_bookings`.
CHECKS = (check_bookings, check_payments, check_invoices, check_emails, check_recovery, check_logs)
