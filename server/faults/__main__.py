"""Injects faults into a deployment of its own under load, and checks that nothing is lost."""

import asyncio
import shutil
import sys
from argparse import ArgumentParser
from pathlib import Path
from signal import SIGTERM

import httpx

from faults.checks import CHECKS, SELECT_PENDING_ROWS, CheckResult
from faults.client import RetryingClient
from faults.deployment import Deployment, run_deployment
from faults.injection import inject_faults, print_progress
from faults.processes import wait_until
from faults.workload import CLIENT_COUNT, Workload

SETTLEMENT_TIMEOUT_SECONDS = 60
RUN_TIMEOUT_SECONDS = 300
MAX_PRINTED_PROBLEM_COUNT = 10


async def run_workload_under_faults(deployment: Deployment, workload: Workload) -> None:
    await workload.create_business(deployment.mail_server)
    print_progress(f"{CLIENT_COUNT} clients started on {len(deployment.servers)} servers")
    stopped = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(workload.run_clients(stopped))
        await inject_faults(deployment)
        stopped.set()
    print_progress("Clients finished; waiting for pending payments and emails")

    async def is_settled() -> bool:
        return not await deployment.fetch_rows(SELECT_PENDING_ROWS)

    await wait_until(is_settled, SETTLEMENT_TIMEOUT_SECONDS, interval_seconds=1)


async def run_checks(seed: int, log_directory: Path | None) -> list[CheckResult]:
    # Cancelling the task, as Ctrl-C does, stops the child processes.
    main_task = asyncio.current_task()
    assert main_task
    asyncio.get_running_loop().add_signal_handler(SIGTERM, main_task.cancel)
    async with (
        asyncio.timeout(RUN_TIMEOUT_SECONDS),
        run_deployment() as deployment,
        httpx.AsyncClient(trust_env=False) as http_client,
    ):
        client = RetryingClient(http_client, [server.url for server in deployment.servers])
        workload = Workload(client, seed)
        try:
            await run_workload_under_faults(deployment, workload)
            return [await check(deployment, workload) for check in CHECKS]
        finally:
            if log_directory:
                for server in deployment.servers:
                    shutil.copy(server.log_path, log_directory)


def main() -> None:
    parser = ArgumentParser(prog="python -m faults", description=__doc__)
    parser.add_argument("--seed", type=int, default=1, help="seeds the clients' choices")
    parser.add_argument("--log-directory", type=Path, help="receives the servers' logs")
    arguments = parser.parse_args()
    if arguments.log_directory:
        arguments.log_directory.mkdir(parents=True, exist_ok=True)
    results = asyncio.run(run_checks(arguments.seed, arguments.log_directory))
    print_progress("Finished\n")
    for result in results:
        print(f"{'FAIL' if result.problems else 'PASS'}  {result.claim}\n      {result.evidence}")
        for problem in result.problems[:MAX_PRINTED_PROBLEM_COUNT]:
            print(f"      - {problem}")
    sys.exit(any(result.problems for result in results))


if __name__ == "__main__":
    main()
