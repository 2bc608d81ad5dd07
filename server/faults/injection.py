"""The faults, in the order in which they are injected."""

import asyncio
from signal import SIGCONT, SIGSTOP
from time import monotonic

from faults.deployment import Deployment
from faults.processes import UvicornProcess, wait_until

OUTAGE_SECONDS = 2
RECOVERY_SECONDS = 2
TRIGGER_TIMEOUT_SECONDS = 30

SELECT_WRITING_SESSIONS = """
    SELECT pid FROM pg_stat_activity
    WHERE application_name = %s AND backend_xid IS NOT NULL AND state = 'idle in transaction'
"""
STARTED_AT = monotonic()


def print_progress(text: str) -> None:
    print(f"{monotonic() - STARTED_AT:5.1f} s  {text}", flush=True)


async def kill_gateway_mid_transfer(deployment: Deployment) -> None:
    """Kill it between recording a transfer and answering the request for it."""
    ledger_size = deployment.ledger_path.stat().st_size

    async def has_new_transfer() -> bool:
        return deployment.ledger_path.stat().st_size > ledger_size

    if not await wait_until(has_new_transfer, TRIGGER_TIMEOUT_SECONDS, interval_seconds=0.01):
        raise TimeoutError(f"gateway made no transfer in {TRIGGER_TIMEOUT_SECONDS} seconds")
    deployment.gateway.kill()
    print_progress("SIGKILL to the card gateway, after a transfer and before its response")


async def kill_server_mid_write(deployment: Deployment, server: UvicornProcess) -> None:
    """Suspend `server` to inspect its transactions, so that the kill cannot miss the write."""

    async def suspend_if_writing() -> bool:
        server.send_signal(SIGSTOP)
        is_writing = bool(await deployment.fetch_rows(SELECT_WRITING_SESSIONS, server.name))
        if not is_writing:
            server.send_signal(SIGCONT)
        return is_writing

    if not await wait_until(suspend_if_writing, TRIGGER_TIMEOUT_SECONDS):
        raise TimeoutError(f"{server.name} wrote nothing in {TRIGGER_TIMEOUT_SECONDS} seconds")
    server.kill()
    print_progress(f"SIGKILL to {server.name}, with a write uncommitted")


async def inject_faults(deployment: Deployment) -> None:
    """Only the killed server is started again. The other must recover by itself."""
    await asyncio.sleep(RECOVERY_SECONDS)
    await kill_gateway_mid_transfer(deployment)
    deployment.mail_server.stop()
    print_progress("Mail server stopped")
    await asyncio.sleep(OUTAGE_SECONDS)
    await asyncio.gather(deployment.gateway.start(), deployment.mail_server.start())
    print_progress("Card gateway and mail server started")

    await asyncio.sleep(RECOVERY_SECONDS)
    server = deployment.servers[0]
    await kill_server_mid_write(deployment, server)
    await server.start()
    print_progress(f"{server.name} started")

    await asyncio.sleep(RECOVERY_SECONDS)
    await asyncio.to_thread(deployment.postgres.crash)
    print_progress("PostgreSQL stopped without a checkpoint")
    await asyncio.sleep(OUTAGE_SECONDS)
    await asyncio.to_thread(deployment.postgres.start)
    print_progress("PostgreSQL started")
    await asyncio.sleep(RECOVERY_SECONDS)
